import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import { dayOf, type Instant } from '@/domain/time';
import { useToday, useWords } from '@/stores/hooks';

export function LastSeenChip({ at }: { at: Instant | undefined }): ReactNode {
  const { t, clock, date, zone } = useWords();
  const today = useToday();
  if (at === undefined) return null;
  const day = dayOf(at, zone);
  const time = day === today ? clock(at) : `${date(day, 'numeric')} ${clock(at)}`;
  return <Chip icon="cloud-off-outline" label={t('friends.people.lastSeen', { time })} />;
}

import type { ComponentProps } from 'react';
import { STATUS_TONES, type Chip } from '@/components/Chip';
import { STATUS_ICONS } from '@/components/Icon';
import { dayOf, type Day, type Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';
import type { Companion } from '@/services/friends/companions';

export type ChipProps = ComponentProps<typeof Chip>;

const ANSWER_ICONS = {
  pending: 'email-outline',
  accepted: 'account-check-outline',
  declined: 'close',
} as const;

/** Their status once they have one, and until then their answer. */
export function companionChip({ answer = 'pending', status }: Companion, { t }: Words): ChipProps {
  return status === 'idle'
    ? { icon: ANSWER_ICONS[answer], label: t(`friends.people.${answer}`) }
    : {
        icon: STATUS_ICONS[status],
        tone: STATUS_TONES[status],
        label: t(`common.status.${status}`),
      };
}

export function lastSeenChip(at: Instant, today: Day, { t, clock, date, zone }: Words): ChipProps {
  const day = dayOf(at, zone);
  const time = day === today ? clock(at) : `${date(day, 'numeric')} ${clock(at)}`;
  return { icon: 'cloud-off-outline', label: t('friends.people.lastSeen', { time }) };
}

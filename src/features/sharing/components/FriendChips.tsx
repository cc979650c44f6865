import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import type { Occurrence } from '@/domain/occurrences';
import { STATUSES } from '@/domain/status';
import { useToday, useWords } from '@/stores/hooks';
import { useFontScale } from '@/theme/ThemeProvider';
import { lastSeenChip, timelineChip } from '../chips';
import { countThatFit, REST_WIDTH, type Room } from '../fit';
import { useCompany } from '../hooks/useCompany';

const HOUR_LONG_BLOCK: Room = { width: 280, rows: 1 };

interface Props {
  occurrence: Occurrence;
  room?: Room;
}

/** Chips for a timeline block's own row, with those furthest along first. */
export function FriendChips({ occurrence, room = HOUR_LONG_BLOCK }: Props): ReactNode {
  const words = useWords();
  const fontScale = useFontScale();
  const today = useToday();
  const { companions, lastSeenAt } = useCompany(occurrence);
  const stale = lastSeenAt ? lastSeenChip(lastSeenAt, today, words) : undefined;
  const chips = companions
    .filter(({ answer }) => answer !== 'declined')
    .sort((a, b) => STATUSES.indexOf(b.status) - STATUSES.indexOf(a.status))
    .map((companion) => timelineChip(companion, stale, words));
  const shown = countThatFit(
    chips.map(({ label }) => label),
    room,
  );
  const widthAt = (index: number): number =>
    room.width - (index === shown - 1 && chips.length > shown ? REST_WIDTH : 0);
  return (
    <>
      {chips.slice(0, shown).map((chip, index) => (
        <Chip key={index} maxWidth={widthAt(index) * fontScale} {...chip} />
      ))}
      {chips.length > shown && <Chip label={`+${chips.length - shown}`} />}
    </>
  );
}

import type { ReactNode } from 'react';
import { Chip } from '@/components/Chip';
import type { Occurrence } from '@/domain/occurrences';
import { STATUSES } from '@/domain/status';
import { useCompany } from '../hooks/useCompany';
import { CompanionChip } from './CompanionChip';
import { LastSeenChip } from './LastSeenChip';

const SHOWN = 3;

/** Chips for a timeline block's own row, with those furthest along first. */
export function FriendChips({ occurrence }: { occurrence: Occurrence }): ReactNode {
  const { companions, lastSeenAt } = useCompany(occurrence);
  const coming = companions
    .filter(({ answer }) => answer !== 'declined')
    .sort((a, b) => STATUSES.indexOf(b.status) - STATUSES.indexOf(a.status));
  return (
    <>
      {coming.slice(0, SHOWN).map((companion) => (
        <CompanionChip key={companion.id} companion={companion} named />
      ))}
      {coming.length > SHOWN && <Chip label={`+${coming.length - SHOWN}`} />}
      {coming.some(({ status }) => status !== 'idle') && <LastSeenChip at={lastSeenAt} />}
    </>
  );
}

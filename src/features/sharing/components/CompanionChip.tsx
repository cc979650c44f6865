import type { ReactNode } from 'react';
import { Chip, STATUS_TONES } from '@/components/Chip';
import { STATUS_ICONS } from '@/components/Icon';
import type { Companion } from '@/services/friends/companions';
import { useWords } from '@/stores/hooks';

const ANSWER_ICONS = {
  pending: 'email-outline',
  accepted: 'account-check-outline',
  declined: 'close',
} as const;

/** Their status once they have one, and until then their answer. `named` is for the timeline. */
export function CompanionChip({
  companion: { name, answer, status, eta },
  named,
}: {
  companion: Companion;
  named?: boolean;
}): ReactNode {
  const { t, clock } = useWords();
  if (status === 'idle') {
    const icon = answer ? ANSWER_ICONS[answer] : 'account-outline';
    if (named) return <Chip icon={icon} label={name} />;
    return answer && <Chip icon={icon} label={t(`friends.people.${answer}`)} />;
  }
  const doing = t(`common.status.${status}`);
  const label = named ? [name, doing, ...(eta ? [clock(eta)] : [])].join(' · ') : doing;
  return <Chip icon={STATUS_ICONS[status]} tone={STATUS_TONES[status]} label={label} />;
}

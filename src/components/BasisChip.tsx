import type { ReactNode } from 'react';
import { hasNoJourney, isEstimate, type Plan } from '@/domain/plan';
import { useWords } from '@/stores/hooks';
import { Chip } from './Chip';

const LOOKS = {
  realtime: { icon: 'access-point', tone: 'success' },
  timetable: { icon: 'check-decagram', tone: 'success' },
  typical: { icon: 'clock-outline', tone: 'accent' },
  estimate: { icon: 'approximately-equal', tone: 'warning' },
  typed: { icon: 'pencil', tone: 'neutral' },
} as const;

/** Says how far a plan's travel time can be trusted. */
export function BasisChip({ plan }: { plan: Plan }): ReactNode {
  const { t } = useWords();
  if (hasNoJourney(plan)) return null;
  const basis = plan.route?.basis ?? 'typed';
  const shown = isEstimate(plan) || basis === 'distance' ? 'estimate' : basis;
  return <Chip label={t(`common.basis.${shown}`)} {...LOOKS[shown]} />;
}

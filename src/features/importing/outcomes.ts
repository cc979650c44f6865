import type { IconName } from '@/components/Icon';
import type { Outcome, Step } from '@/domain/importing/plan';
import type { ToneName } from '@/theme/palette';

/** In the order in which they are counted on screen. */
export const OUTCOME_LOOKS: Record<Outcome, { icon: IconName; tone: ToneName }> = {
  added: { icon: 'plus', tone: 'success' },
  updated: { icon: 'pencil', tone: 'accent' },
  removed: { icon: 'minus', tone: 'danger' },
  waiting: { icon: 'map-marker-question', tone: 'warning' },
  hidden: { icon: 'map-marker-off', tone: 'neutral' },
  deleted: { icon: 'delete-outline', tone: 'neutral' },
  unchanged: { icon: 'check', tone: 'neutral' },
};

export type Counts = Partial<Record<Outcome, number>>;

export function countOutcomes(steps: Step[]): Counts {
  const counts: Counts = {};
  for (const { outcome } of steps) if (outcome) counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

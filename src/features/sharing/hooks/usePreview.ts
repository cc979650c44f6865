import { useMemo } from 'react';
import type { Level } from '@/domain/appointment';
import type { Occurrence } from '@/domain/occurrences';
import { planFor, type Plan } from '@/domain/plan';
import { MODES, type Mode } from '@/domain/travel';
import { useAnswersFor, useLoadedSpan, usePlanInputs } from '@/stores/planHooks';

/** The plan that the user would have in each mode if they accepted, from their own origin. */
export function usePreview(
  { appointment, originalDay, start }: Occurrence,
  level: Level,
): (mode: Mode) => { plan?: Plan; isLoading: boolean } {
  const inputs = usePlanInputs();
  useLoadedSpan(start, start);
  const plans = useMemo(
    () =>
      MODES.map((mode) => {
        const choices = { ...appointment.choices, mode, level };
        return planFor(inputs, { ...appointment, choices }, originalDay);
      }),
    [inputs, appointment, originalDay, level],
  );
  const isWaitingFor = useAnswersFor(plans.map((plan) => plan?.trip));
  return (mode) => {
    const plan = plans[MODES.indexOf(mode)];
    return { plan, isLoading: isWaitingFor(plan?.trip ?? null) };
  };
}

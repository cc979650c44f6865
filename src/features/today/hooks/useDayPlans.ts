import { plansBetween, type Plan, type PlanInputs } from '@/domain/plan';
import { remembered } from '@/domain/remembered';
import { spanOfDay, type Day } from '@/domain/time';
import { useLoadedSpan } from '@/stores/planHooks';

/** Shared, so that the header need not work out again a day that was drawn ahead. */
const planners = new WeakMap<PlanInputs, (day: Day) => Plan[]>();

function plansOn(inputs: PlanInputs, day: Day): Plan[] {
  const planner =
    planners.get(inputs) ??
    remembered((it: Day) => plansBetween(inputs, ...spanOfDay(it, inputs.zone)));
  planners.set(inputs, planner);
  return planner(day);
}

export function useDayPlans(inputs: PlanInputs, day: Day): Plan[] {
  useLoadedSpan(...spanOfDay(day, inputs.zone));
  return plansOn(inputs, day);
}

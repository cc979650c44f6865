import { hasNoJourney, type Plan } from './plan';
import type { Status } from './status';
import { MINUTE, type Instant } from './time';

export interface NextStep {
  plan: Plan;
  status: Status;
  phase: 'waiting' | 'getReady' | 'preparing' | 'leave' | 'moving';
}

/** Someone who said nothing is taken to be there by the start. Others may still be running late. */
const LATE_GRACE = 60 * MINUTE;

function phaseOf(plan: Plan, status: Status, now: Instant): NextStep['phase'] {
  if (status === 'moving') return 'moving';
  if (now >= plan.leaveAt) return 'leave';
  if (status === 'preparing') return 'preparing';
  return now >= plan.prepStartAt ? 'getReady' : 'waiting';
}

/** The one thing to do next, from plans in order of start. */
export function nextStep(
  plans: Plan[],
  statusOf: (plan: Plan) => Status,
  now: Instant,
): NextStep | undefined {
  const upcoming = plans.find((it) => now < it.occurrence.start && statusOf(it) !== 'arrived');
  const runningLate = plans.findLast((it) => {
    const lateBy = now - it.occurrence.start;
    return lateBy >= 0 && lateBy < LATE_GRACE && ['preparing', 'moving'].includes(statusOf(it));
  });
  const plan = runningLate && !(upcoming && now >= upcoming.prepStartAt) ? runningLate : upcoming;
  if (!plan) return undefined;
  const status = statusOf(plan);
  return { plan, status, phase: phaseOf(plan, status, now) };
}

/** A trip that the user is looking at. One who overslept has said nothing, and still needs help. */
export function stepOf(plan: Plan, status: Status, now: Instant): NextStep | undefined {
  const { start, end } = plan.occurrence;
  const until = status === 'idle' && hasNoJourney(plan) ? start : Math.min(end, start + LATE_GRACE);
  if (status === 'arrived' || now >= until) return undefined;
  return { plan, status, phase: phaseOf(plan, status, now) };
}

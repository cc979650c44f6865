import { hasCrossedMark, RECOMPUTE_MARKS, tripKey, type TripQuery } from '@/domain/answers';
import type { Plan } from '@/domain/plan';
import { hasReached } from '@/domain/status';
import { MINUTE } from '@/domain/time';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import { ASKED_AT_ONCE, type Routes } from './routes';

/** The editor asked this recently, so the save need not ask again. */
const FRESH_AT_SAVE = 2 * MINUTE;

/** The trips that a plan's alerts rest on. */
export function tripsOf({ trip, lastTrain, occurrence }: Plan): TripQuery[] {
  const home = occurrence.choices.lastTrainAlert ? lastTrain?.trip : undefined;
  return [trip, home].filter((it) => !!it);
}

interface Refining {
  routes: Routes;
  statuses: Statuses;
  /** Brings the phone up to date, and returns the plans in the alert window. */
  applied(): Promise<Plan[]>;
  refresh: boolean;
}

export interface Refinement {
  /** Fetches each answer that is missing or due, soonest first, until none is left or none comes. */
  run(): Promise<Plan[]>;
  /** It is asking about this plan's trip, or is about to. */
  awaits(plan: Plan): boolean;
}

export function createRefinement(
  base: Base,
  { routes, statuses, applied, refresh }: Refining,
): Refinement {
  const asked = new Set<string>();

  function isDue(plan: Plan, trip: TripQuery): boolean {
    const now = base.platform.clock.now();
    const { start, appointment } = plan.occurrence;
    const isBehind =
      trip === plan.trip && (now >= start || hasReached(statuses.of(plan), 'moving'));
    if (isBehind || asked.has(tripKey(trip))) return false;
    const answer = routes.answers.getState().exact(trip);
    if (!answer || answer.outdated || hasCrossedMark(answer, now)) return true;
    const isNear = Date.parse(answer.route.leaveAt) - now <= RECOMPUTE_MARKS[0];
    const { savedAt } = appointment;
    return isNear && (refresh || (answer.computedAt < savedAt - FRESH_AT_SAVE && savedAt <= now));
  }

  async function run(): Promise<Plan[]> {
    for (;;) {
      const plans = await applied();
      if (!base.device.getState().online) return plans;
      const due = plans.flatMap((plan) => tripsOf(plan).filter((trip) => isDue(plan, trip)));
      const batch = due.slice(0, ASKED_AT_ONCE);
      if (batch.length === 0) return plans;

      const failed = await routes.fetch(batch);
      for (const trip of batch) asked.add(tripKey(trip));
      const isServerDown = failed.length === batch.length;
      await routes.markOutdated(isServerDown ? due : failed);
      if (isServerDown) return plans;
    }
  }

  return { run, awaits: (plan) => !!plan.trip && isDue(plan, plan.trip) };
}

import { createStore, type StoreApi } from 'zustand/vanilla';
import type { AlertWindow } from '@/domain/alerts';
import type { Answers } from '@/domain/answers';
import { plansBetween, type Plan } from '@/domain/plan';
import { DAY, HOUR } from '@/domain/time';
import type { Alerts } from '../alerts/alerts';
import type { Appointments } from '../appointments/appointments';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import { coalesce } from '../serial';
import type { Plans } from './plans';
import { createRefinement, tripsOf, type Refinement } from './refine';
import type { Routes } from './routes';

export interface Planner {
  /** The plans in the alert window, in order of start. Null until the first run. */
  window: StoreApi<{ plans: Plan[] | null }>;
  /** Makes the phone hold what the records call for, without the network. */
  apply(): Promise<void>;
  /** Applies, then asks the server for what is missing or due. `refresh` also asks about near trips. */
  run(options?: { refresh: boolean }): Promise<void>;
}

interface Parts {
  appointments: Appointments;
  routes: Routes;
  plans: Plans;
  statuses: Statuses;
  alerts: Alerts;
  /** The widget and the geofences. */
  mirrors: ((window: AlertWindow) => Promise<void>)[];
}

/** The window widens until it fills the phone, so a lone appointment months away gets its alerts. */
const WIDEST_WINDOW = 400 * DAY;
/** A night summary lists the whole of the next day. */
const SUMMARY_REACH = 27 * HOUR;
/** The last train can go hours after its appointment ends. */
const LOOK_BACK = 9 * HOUR;

export function createPlanner(base: Base, parts: Parts): Planner {
  const { appointments, routes, plans, statuses, alerts, mirrors } = parts;
  const window = createStore<{ plans: Plan[] | null }>(() => ({ plans: null }));

  let width = DAY;
  /** All that the last step worked out, which reaches beyond the window. */
  let considered: Plan[] = [];
  const refinements = new Set<Refinement>();
  /** An answer or an overdue alert is waiting for a refinement's next step. */
  let isWaiting = false;

  function awaitsAnswer(plan: Plan): boolean {
    const awaits = [...refinements].some((it) => it.awaits(plan));
    isWaiting ||= awaits;
    return awaits;
  }

  const apply = coalesce(async () => {
    for (; ; width = Math.min(WIDEST_WINDOW, width * 4)) {
      const now = base.platform.clock.now();
      const horizon = now + width;
      const span = [now - LOOK_BACK, horizon + SUMMARY_REACH] as const;
      await Promise.all([plans.load(...span), statuses.table.loadBetween(now - 7 * DAY, span[1])]);
      isWaiting = false;
      considered = plansBetween(plans.inputs.getState(), ...span);
      const decision = alerts.decide(considered, horizon, awaitsAnswer);
      if (!decision.isFull && width < WIDEST_WINDOW) continue;
      if (decision.isFull)
        width = 1.25 * (decision.upcoming[decision.upcoming.length - 1].fireAt - now) + HOUR;

      window.setState({ plans: decision.plans });
      await alerts.apply(decision);
      await Promise.all(mirrors.map((mirror) => base.track(mirror(decision))));
      return;
    }
  });

  async function run({ refresh } = { refresh: false }): Promise<void> {
    const applied = async (): Promise<Plan[]> => {
      await apply();
      return window.getState().plans ?? [];
    };
    const refinement = createRefinement(base, { routes, statuses, applied, refresh });
    refinements.add(refinement);
    const planned = await refinement.run().finally(() => refinements.delete(refinement));
    if (isWaiting) await apply();
    await Promise.all([routes.prune(planned.flatMap(tripsOf)), appointments.purge()]);
  }

  /** An answer about a far day matters only while a near trip borrows its time from others. */
  const bearsOnAlerts = (next: Answers, before: Answers): boolean =>
    considered
      .flatMap(({ trip, lastTrain }) => [trip, lastTrain?.trip])
      .some((trip) => trip && next.exact(trip) !== before.exact(trip)) ||
    !window.getState().plans?.every(({ trip, route }) => !trip || route);

  // Loading at start-up changes every store, and the first run follows it anyway.
  const whenOpen = (step: () => Promise<void>) => (): void => {
    if (base.db.state.getState().phase === 'open') void base.track(step());
  };
  statuses.table.store.subscribe(
    (next, before) => next.values !== before.values && whenOpen(run)(),
  );
  plans.inputs.subscribe((next, before) => {
    if (next.answers === before.answers) whenOpen(run)();
    else if (refinements.size > 0) isWaiting = true;
    else if (bearsOnAlerts(next.answers, before.answers)) whenOpen(apply)();
  });

  return { window, apply, run };
}

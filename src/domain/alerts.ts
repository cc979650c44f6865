import { z } from 'zod';
import { tripKey } from './answers';
import { groupBy } from './groupBy';
import { hasNoJourney, lastTrainLeaveAt, type Plan } from './plan';
import type { Settings } from './settings';
import { hasReached, type Status } from './status';
import { DAY, dayOf, instantAt, MINUTE, shiftDay, type Day, type Instant } from './time';

type Stage = 'prep' | 'leave5' | 'leave';
export type TripAlertKind =
  Stage | 'prepAgain' | 'leaveAgain' | 'earlier' | 'onTheWay' | 'lastTrain';
export interface TripAlert {
  id: string;
  fireAt: Instant;
  kind: TripAlertKind;
  plan: Plan;
}
export type Alert =
  | TripAlert
  | { id: string; fireAt: Instant; kind: 'night'; day: Day; plans: Plan[] }
  | { id: string; fireAt: Instant; kind: 'reopen' };

export const ledgerSchema = z.object({
  /** When each alert fires or fired. Null where its time passed and it was let go. */
  alerts: z.record(z.string(), z.number().nullable()),
  /** The leaving time that the user last had reason to believe, by trip. */
  told: z.record(z.string(), z.object({ leaveAt: z.number(), since: z.number() })),
});
export type Ledger = z.infer<typeof ledgerSchema>;

interface AlertInputs {
  plans: Plan[];
  statusOf(plan: Plan): Status;
  /** The server is being asked about this trip, so its times may be about to change. */
  awaitsAnswer(plan: Plan): boolean;
  settings: Pick<Settings, 'nightReminder' | 'remindAgain'>;
  ledger: Ledger;
  zone: string;
  now: Instant;
  /** `plans` holds all that can cause an alert before this. */
  horizon: Instant;
  /** How many alerts may be pending, besides the closing notice. */
  budget: number;
}

export interface AlertWindow {
  /** The plans as far as the pending alerts reach. */
  plans: Plan[];
  /** More alerts are wanted than the budget holds. */
  isFull: boolean;
}

export interface AlertDecision extends AlertWindow {
  upcoming: Alert[];
  immediate: Alert[];
  /** Alerts that have fired and still hold, so they may stay in the tray. */
  standing: Set<string>;
  ledger: Ledger;
}

export const LEAVE_WARNING = 5 * MINUTE;
const LAST_TRAIN_WARNING = 10 * MINUTE;
const NIGHT_MINUTE = 22 * 60;
/** Long enough for the server's answer to a save, which the user is watching. */
const JUST_SAVED = 30_000;
const WORTH_TELLING = 5 * MINUTE;
const REMINDER_DELAYS = [3 * MINUTE, 6 * MINUTE];
/** Reminders for every trip would crowd later trips out of the phone's budget. */
const REMINDED_TRIPS = 4;

/** With the start in it, so that a fired kind fires again only when the start is edited. */
function tripAlert(plan: Plan, kind: TripAlertKind, fireAt: Instant, suffix = ''): TripAlert {
  const { id, start } = plan.occurrence;
  return { id: `${id}/${start}/${kind}${suffix}`, kind, fireAt, plan };
}

export function plansIn(alert: Alert): Plan[] {
  if (alert.kind === 'reopen') return [];
  return alert.kind === 'night' ? alert.plans : [alert.plan];
}

class Decider {
  readonly decision: AlertDecision = {
    upcoming: [],
    immediate: [],
    standing: new Set(),
    ledger: { alerts: {}, told: {} },
    isFull: false,
    plans: [],
  };

  constructor(private readonly inputs: AlertInputs) {}

  /** A date that a split has moved to a new series keeps what the ledger says of it. */
  recorded(alert: Alert): Instant | null | undefined {
    const { alerts } = this.inputs.ledger;
    if (alert.id in alerts || !('plan' in alert)) return alerts[alert.id];
    const { id, splitFrom } = alert.plan.occurrence.appointment;
    return splitFrom ? alerts[splitFrom + alert.id.slice(id.length)] : undefined;
  }

  /** Carries a fired alert over, or queues a future one. */
  want(alert: Alert, stillHolds = true): 'fired' | 'upcoming' | 'missed' {
    const { now } = this.inputs;
    const firedAt = this.recorded(alert);
    if (typeof firedAt === 'number' && firedAt <= now) {
      this.decision.ledger.alerts[alert.id] = firedAt;
      if (stillHolds) this.decision.standing.add(alert.id);
      return 'fired';
    }
    if (alert.fireAt <= now) return 'missed';
    if (stillHolds) this.decision.upcoming.push(alert);
    return 'upcoming';
  }

  fireNow(alert: Alert): void {
    const { now } = this.inputs;
    this.decision.immediate.push({ ...alert, fireAt: now });
    this.decision.standing.add(alert.id);
    this.decision.ledger.alerts[alert.id] = now;
  }

  isJustSaved({ occurrence }: Plan): boolean {
    return Math.abs(this.inputs.now - occurrence.appointment.savedAt) < JUST_SAVED;
  }

  stages(plan: Plan, status: Status): void {
    const stages = [
      ...(plan.prepMinutes > 0 ? [tripAlert(plan, 'prep', plan.prepStartAt)] : []),
      tripAlert(plan, 'leave5', plan.leaveAt - LEAVE_WARNING),
      tripAlert(plan, 'leave', plan.leaveAt),
    ].sort((a, b) => a.fireAt - b.fireAt);
    let overdue: TripAlert | undefined;
    for (const alert of stages) {
      const ahead = !hasReached(status, alert.kind === 'prep' ? 'preparing' : 'moving');
      const outcome = this.want(alert, ahead);
      if (outcome === 'upcoming') continue;
      const isNews = outcome === 'missed' && this.recorded(alert) !== null;
      // Fired on a guess, it would not fire again at the true time.
      if (isNews && !this.isJustSaved(plan) && this.inputs.awaitsAnswer(plan)) continue;
      if (outcome === 'missed') this.decision.ledger.alerts[alert.id] = null;
      overdue = isNews && ahead ? alert : undefined;
    }
    const canStillHelp = this.inputs.now < plan.occurrence.start;
    if (overdue && canStillHelp && !this.isJustSaved(plan)) this.fireNow(overdue);
  }

  /** Repeats the trip's next unanswered alert, and says whether any repeat is still to come. */
  reminders(plan: Plan, status: Status): boolean {
    const repeat = (stage: 'prep' | 'leave', dueAt: Instant, until: Instant): boolean => {
      const firedAt = this.decision.ledger.alerts[tripAlert(plan, stage, dueAt).id];
      if (firedAt === null) return false;
      return REMINDER_DELAYS.map((delay, index) =>
        tripAlert(plan, `${stage}Again`, (firedAt ?? dueAt) + delay, `${index + 1}`),
      )
        .filter(({ fireAt }) => fireAt < until)
        .map((alert) => this.want(alert))
        .includes('upcoming');
    };
    if (hasReached(status, 'moving')) return false;
    return (
      (status === 'idle' && repeat('prep', plan.prepStartAt, plan.leaveAt - LEAVE_WARNING)) ||
      (!hasNoJourney(plan) && repeat('leave', plan.leaveAt, plan.occurrence.end))
    );
  }

  earlierLeaving(plan: Plan): void {
    if (!plan.trip) return;
    const { now, ledger } = this.inputs;
    const { leaveAt, occurrence } = plan;
    if (leaveAt > now + 3 * DAY || now >= occurrence.start) return;
    const key = `${occurrence.id}/${tripKey(plan.trip)}`;
    const told = ledger.told[key] ?? { leaveAt, since: now };
    const isWatched = now - told.since < JUST_SAVED || this.isJustSaved(plan);
    const needsNoTelling = isWatched || leaveAt >= told.leaveAt || leaveAt > now + DAY;
    // A guess that stands only until the server answers is neither told nor remembered.
    const isFleeting = leaveAt !== told.leaveAt && this.inputs.awaitsAnswer(plan);
    const tell = !isFleeting && !needsNoTelling && told.leaveAt - leaveAt >= WORTH_TELLING;
    const alert = tripAlert(plan, 'earlier', now, `${leaveAt}`);
    if (tell) this.fireNow(alert);
    else this.want(alert);
    const isBelieved = tell || (needsNoTelling && !isFleeting);
    this.decision.ledger.told[key] = isBelieved ? { ...told, leaveAt } : told;
  }

  onTheWay(plan: Plan): void {
    const alert = tripAlert(plan, 'onTheWay', this.inputs.now);
    if (this.want(alert) === 'missed') this.fireNow(alert);
  }

  lastTrain(plan: Plan): void {
    const leaveAt = lastTrainLeaveAt(plan);
    if (!plan.occurrence.choices.lastTrainAlert || !leaveAt || leaveAt <= this.inputs.now) return;
    const alert = tripAlert(plan, 'lastTrain', leaveAt - LAST_TRAIN_WARNING);
    if (this.want(alert) === 'missed') this.fireNow(alert);
  }

  nightSummaries(): void {
    const { plans, zone, now } = this.inputs;
    const ahead = plans.filter(({ occurrence }) => occurrence.start > now);
    const byDay = groupBy(ahead, ({ occurrence }) => dayOf(occurrence.start, zone));
    for (const [day, dayPlans] of byDay) {
      const fireAt = instantAt(shiftDay(day, -1), NIGHT_MINUTE, zone);
      this.want({ id: `night/${day}`, kind: 'night', fireAt, day, plans: dayPlans });
    }
  }

  /** Keeps the soonest, and ends a full window with a notice to open the app. */
  fitBudget(): void {
    const { horizon, budget, plans } = this.inputs;
    const wanted = this.decision.upcoming
      .filter(({ fireAt }) => fireAt < horizon)
      .sort((a, b) => a.fireAt - b.fireAt);
    const kept = wanted.slice(0, budget);
    for (const { id, fireAt } of kept) this.decision.ledger.alerts[id] = fireAt;
    Object.assign(this.decision, { upcoming: kept, plans, isFull: wanted.length > budget });
    if (!this.decision.isFull) return;
    const mentioned = new Set(kept.flatMap(plansIn));
    this.decision.plans = plans.slice(0, plans.findLastIndex((plan) => mentioned.has(plan)) + 1);
    const fireAt = Math.min(wanted[budget - 1].fireAt + MINUTE, wanted[budget].fireAt);
    kept.push({ id: `reopen/${fireAt}`, kind: 'reopen', fireAt });
  }
}

/** What the phone should hold and show now. Deciding again from its ledger changes nothing. */
export function decideAlerts(inputs: AlertInputs): AlertDecision {
  const decider = new Decider(inputs);
  let remindedTrips = inputs.settings.remindAgain ? 0 : REMINDED_TRIPS;
  for (const plan of inputs.plans) {
    decider.lastTrain(plan);
    if (plan.occurrence.end <= inputs.now) continue;
    const status = inputs.statusOf(plan);
    decider.stages(plan, status);
    if (remindedTrips < REMINDED_TRIPS && decider.reminders(plan, status)) remindedTrips++;
    if (status === 'moving') decider.onTheWay(plan);
    if (!hasReached(status, 'moving')) decider.earlierLeaving(plan);
  }
  if (inputs.settings.nightReminder) decider.nightSummaries();
  decider.fitBudget();
  return decider.decision;
}

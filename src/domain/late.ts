import type { Answers, TripQuery } from './answers';
import { LEVELS, type Level } from './appointment';
import { firstRide, hasNoJourney, type Plan } from './plan';
import type { Settings } from './settings';
import { floorToMinute, MINUTE, type Instant } from './time';
import { MODES, straightLineMinutes, type Mode, type Route } from './travel';

/** Counts as the two clock faces would, ignoring seconds. */
export function minutesBetween(from: Instant, to: Instant): number {
  return (floorToMinute(to) - floorToMinute(from)) / MINUTE;
}

/** The most thorough level that fits in the minutes left. */
export function levelThatFits(
  levelMinutes: Settings['levelMinutes'],
  minutesLeft: number,
): Level | undefined {
  return LEVELS.filter((level) => levelMinutes[level] <= minutesLeft).sort(
    (a, b) => levelMinutes[b] - levelMinutes[a],
  )[0];
}

/** What to ask the server about leaving at `time`. Typed minutes need no asking. */
export function leavingAt(
  plan: Plan,
  time: Instant,
  mode = plan.occurrence.choices.mode,
): TripQuery | null {
  const { origin, occurrence, source } = plan;
  if (hasNoJourney(plan) || (source === 'typed' && mode === occurrence.choices.mode)) return null;
  return {
    origin,
    destination: occurrence.place,
    mode,
    anchor: 'departAt',
    time: floorToMinute(time),
  };
}

/** A plan meets its train on the dot, which someone who has missed that train will not. */
const WAIT_FOR_NEXT_RIDE = 5 * MINUTE;
const RECENT_ANSWER_MINUTES = 15;

/** The planned trip, moved to start now. */
export function arrivalIfLeaving(plan: Plan, now: Instant): Instant {
  const hasMissedRide = floorToMinute(now) > plan.leaveAt && !!firstRide(plan.route);
  return (
    floorToMinute(now) + plan.arriveAt - plan.leaveAt + (hasMissedRide ? WAIT_FOR_NEXT_RIDE : 0)
  );
}

/** The answer for this minute, or a recent one whose train can still be caught. */
function catchableRoute(answers: Answers, trip: TripQuery): Route | undefined {
  for (let ago = 0; ago <= RECENT_ANSWER_MINUTES; ago++) {
    const route = answers.exact({ ...trip, time: trip.time - ago * MINUTE })?.route;
    if (route) return ago === 0 || Date.parse(route.leaveAt) >= trip.time ? route : undefined;
  }
  return undefined;
}

export interface Departure {
  mode: Mode;
  arriveAt: Instant;
  minutesLate: number;
  /** Absent when the arrival is an estimate. */
  route?: Route;
}

export function departureNow(
  plan: Plan,
  answers: Answers,
  now: Instant,
  mode = plan.occurrence.choices.mode,
): Departure {
  const { origin, occurrence } = plan;
  const trip = leavingAt(plan, now, mode);
  const route = trip ? catchableRoute(answers, trip) : undefined;
  const estimate = (): Instant => {
    if (!trip || mode === occurrence.choices.mode) return arrivalIfLeaving(plan, now);
    const known = answers.nearest(trip) ?? answers.nearest({ ...trip, anchor: 'arriveBy' });
    const minutes =
      known?.route.travelMinutes ?? straightLineMinutes(origin, occurrence.place, mode);
    return trip.time + minutes * MINUTE;
  };
  const arriveAt = route ? Date.parse(route.arriveAt) : estimate();
  return {
    mode,
    route,
    arriveAt,
    minutesLate: Math.max(0, minutesBetween(occurrence.start, arriveAt)),
  };
}

const WORTH_SWITCHING_MINUTES = 5;

/** Another mode that would make it, or at least be clearly less late. */
export function fasterDeparture(plan: Plan, answers: Answers, now: Instant): Departure | undefined {
  const own = departureNow(plan, answers, now);
  if (own.minutesLate === 0) return undefined;
  const [best] = MODES.filter((mode) => mode !== own.mode)
    .map((mode) => departureNow(plan, answers, now, mode))
    .filter(({ route }) => route?.caveat !== 'noService' && route?.caveat !== 'noRoad')
    .sort((a, b) => a.arriveAt - b.arriveAt);
  const helps =
    best &&
    (best.minutesLate === 0 || own.minutesLate - best.minutesLate >= WORTH_SWITCHING_MINUTES);
  return helps ? best : undefined;
}

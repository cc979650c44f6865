import { pathKey, type Answers, type TripQuery } from './answers';
import { isAttending, type Appointment } from './appointment';
import { metersBetween } from './geo';
import { occurrenceOn, occurrencesBetween, type Occurrence } from './occurrences';
import type { Place } from './place';
import type { Settings } from './settings';
import {
  DAY,
  dayOf,
  HOUR,
  instantAt,
  MINUTE,
  MINUTES_PER_DAY,
  type Day,
  type Instant,
} from './time';
import { straightLineMinutes, type Leg, type Route } from './travel';

export interface PlanInputs {
  appointments: readonly Appointment[];
  settings: Settings;
  answers: Answers;
  zone: string;
  online: boolean;
}

interface Travel {
  /** What to ask the server. Null when the minutes are typed or there is nowhere to go. */
  trip: TripQuery | null;
  /** Only an answer for this very trip, never one borrowed from another time. */
  route?: Route;
  travelMinutes: number;
  /** `outOfReach` is across the sea or over a day away, where any minutes would be made up. */
  source: Route['source'] | 'typed' | 'samePlace' | 'outOfReach';
}

export interface Plan extends Travel {
  occurrence: Occurrence;
  origin: Place;
  fromHome: boolean;
  previous?: Occurrence;
  /** The gap after `previous` is long enough to have gone home in. */
  longGap: boolean;
  /** Names the origin, place and mode that typed minutes must match. */
  path: string;
  prepMinutes: number;
  prepStartAt: Instant;
  leaveAt: Instant;
  arriveAt: Instant;
  /** The earlier appointment that is still going on at `leaveAt`. */
  conflict?: Occurrence;
  lastTrain?: { trip: TripQuery; route?: Route };
}

const LONG_GAP = 3 * HOUR;
const SAME_PLACE_METERS = 30;
const EVENING_MINUTE = 20 * 60;
/** From 20:00 until trains run again. */
const NIGHT_LENGTH = 9 * HOUR;

const isSamePlace = (a: Place, b: Place): boolean => metersBetween(a, b) < SAME_PLACE_METERS;

function endsLatest(occurrences: Occurrence[]): Occurrence | undefined {
  return occurrences.reduce<Occurrence | undefined>(
    (latest, next) => (latest && latest.end > next.end ? latest : next),
    undefined,
  );
}

function bestKnownTravel(trip: TripQuery, { answers, online }: PlanInputs): Travel {
  const exact = answers.exact(trip);
  if (exact) {
    const { route } = exact;
    const source = online && !exact.outdated ? route.source : 'cached';
    return { trip, route, travelMinutes: route.travelMinutes, source };
  }
  const nearest = answers.nearest(trip);
  if (nearest) return { trip, travelMinutes: nearest.route.travelMinutes, source: 'cached' };
  const travelMinutes = straightLineMinutes(trip.origin, trip.destination, trip.mode);
  return { trip, travelMinutes, source: 'estimate' };
}

export function lookUpTravel(trip: TripQuery, inputs: PlanInputs): Travel {
  const travel = bestKnownTravel(trip, inputs);
  const isOutOfReach =
    travel.travelMinutes > MINUTES_PER_DAY ||
    (travel.route ?? inputs.answers.nearest(trip)?.route)?.caveat === 'noRoad';
  return isOutOfReach ? { trip, travelMinutes: 0, source: 'outOfReach' } : travel;
}

function lastTrainHome(last: Occurrence, home: Place, inputs: PlanInputs): Plan['lastTrain'] {
  const time = instantAt(dayOf(last.start, inputs.zone), EVENING_MINUTE, inputs.zone);
  const endsAtNight = last.end > time && last.end < time + NIGHT_LENGTH;
  const { mode } = last.choices;
  if (!endsAtNight || mode !== 'transit' || isSamePlace(last.place, home)) return undefined;
  const trip: TripQuery = {
    origin: last.place,
    destination: home,
    mode,
    anchor: 'lastTrain',
    time,
  };
  return { trip, route: inputs.answers.exact(trip)?.route };
}

function planOne(
  occurrence: Occurrence,
  earlier: Occurrence[],
  home: Place,
  inputs: PlanInputs,
): Plan {
  const { start, place, choices } = occurrence;
  const { settings, zone } = inputs;
  const midnight = instantAt(dayOf(start, zone), 0, zone);
  const previous = endsLatest(
    earlier.filter((it) => it.end <= start && (it.start >= midnight || start - it.end <= LONG_GAP)),
  );
  const away = previous && !isSamePlace(previous.place, home) ? previous : undefined;
  const longGap = !!away && start - away.end >= LONG_GAP;
  const origin = away && !(longGap && choices.startFrom === 'home') ? away.place : home;
  const fromHome = origin === home;

  const staysPut = isSamePlace(origin, place);
  const arriveBy = start - (staysPut ? 0 : settings.arriveEarlyMinutes * MINUTE);
  const way = { origin, destination: place, mode: choices.mode };
  const path = pathKey(way);
  const travel: Travel =
    choices.typedTravel?.path === path
      ? { trip: null, travelMinutes: choices.typedTravel.minutes, source: 'typed' }
      : staysPut
        ? { trip: null, travelMinutes: 0, source: 'samePlace' }
        : lookUpTravel({ ...way, anchor: 'arriveBy', time: arriveBy }, inputs);

  const leaveAt = arriveBy - travel.travelMinutes * MINUTE;
  const prepMinutes =
    choices.alreadyOut && !fromHome
      ? 0
      : (choices.prepMinutes ?? settings.levelMinutes[choices.level]);
  // Spreading `travel` into an object this large is slow.
  return {
    trip: travel.trip,
    route: travel.route,
    travelMinutes: travel.travelMinutes,
    source: travel.source,
    occurrence,
    origin,
    fromHome,
    previous,
    longGap,
    path,
    prepMinutes,
    prepStartAt: leaveAt - prepMinutes * MINUTE,
    leaveAt,
    arriveAt: travel.route ? Date.parse(travel.route.arriveAt) : arriveBy,
    conflict: endsLatest(earlier.filter(({ end }) => end > leaveAt)),
  };
}

/** How far around a window other appointments can bear on a plan. A day can last 25 hours. */
export const PLAN_CONTEXT = DAY + HOUR;

/** Plans whose preparation, travel or appointment overlaps `[from, to)`, in order of start. */
export function plansBetween(inputs: PlanInputs, from: Instant, to: Instant): Plan[] {
  const { home } = inputs.settings;
  if (!home) return [];
  const around = occurrencesBetween(inputs.appointments, from - PLAN_CONTEXT, to + PLAN_CONTEXT);
  const occurrences = around.filter(({ appointment }) => isAttending(appointment));
  const plans: Plan[] = [];
  let earlier: Occurrence[] = [];
  const endsDay = new Map<Day, Occurrence>();
  for (const occurrence of occurrences) {
    const day = dayOf(occurrence.start, inputs.zone);
    if (occurrence.end >= (endsDay.get(day)?.end ?? 0)) endsDay.set(day, occurrence);
  }
  const lastOfDay = new Set(endsDay.values());
  occurrences.forEach((occurrence) => {
    if (occurrence.end > from) {
      earlier = earlier.filter(({ end }) => end > occurrence.start - PLAN_CONTEXT);
      const plan = planOne(occurrence, earlier, home, inputs);
      if (lastOfDay.has(occurrence)) {
        plan.lastTrain = lastTrainHome(occurrence, home, inputs);
      }
      if (plan.prepStartAt < to) plans.push(plan);
    }
    earlier.push(occurrence);
  });
  return plans;
}

/** The plan for one date of an appointment, which may be a draft or an unanswered invitation. */
export function planFor(
  inputs: PlanInputs,
  appointment: Appointment,
  originalDay: Day,
): Plan | undefined {
  const occurrence = occurrenceOn(appointment, originalDay);
  if (!occurrence) return undefined;
  const others = inputs.appointments.filter(({ id }) => id !== appointment.id);
  const appointments = [...others, { ...appointment, invite: null }];
  const plans = plansBetween({ ...inputs, appointments }, occurrence.start, occurrence.start + 1);
  const plan = plans.find((it) => it.occurrence.id === occurrence.id);
  return plan && { ...plan, occurrence };
}

/** There is no journey to time, so the plan counts back from the start alone. */
export function hasNoJourney({ source }: Travel): boolean {
  return source === 'samePlace' || source === 'outOfReach';
}

export function isEstimate({ source, route }: Travel): boolean {
  return source === 'cached' || source === 'estimate' || route?.basis === 'distance';
}

/** A bus leg with no line is a stretch that the server could only estimate. */
export function isRide({ kind, line }: Leg): boolean {
  return kind === 'rail' || (kind === 'bus' && line !== undefined);
}

/** The first train or bus to catch. */
export function firstRide(route: Route | undefined): Leg | undefined {
  return route?.legs.find(isRide);
}

/** When to leave for the last train home, if one is known. */
export function lastTrainLeaveAt({ lastTrain }: Plan): Instant | undefined {
  return lastTrain?.route && firstRide(lastTrain.route) && Date.parse(lastTrain.route.leaveAt);
}

import { metersBetween } from '@/domain/geo';
import { seoulIso, type Instant } from '@/domain/time';
import type { Dataset, Route, Waypoint } from '@/domain/travel';
import { toRoute, tripEnds } from '../answer';
import type { Trip, Walker } from '../types';
import type { Access } from './access';
import { reachesIntoNight, SECOND } from './calendar';
import type { TransitPack } from './pack';
import { headwayStep, runStep, type RideStep, type Step } from './rideLeg';
import type { Journey } from './router';
import type { LiveDays } from './timeline';

export interface Ends {
  origins: Access[];
  destinations: Access[];
}

interface Setting extends Ends {
  pack: TransitPack;
  walker: Walker;
  live?: LiveDays;
}

/** The rides, with the walks between them. */
function middleSteps({ pack, live }: Setting, journey: Journey): [RideStep[], Step[]] {
  const rides: RideStep[] = [];
  const steps: Step[] = [];
  for (const ride of journey.rides) {
    const { link, ready } = ride.approach;
    const before = steps.at(-1);
    const walk = link === undefined ? 0 : pack.arrays.onwardSeconds[link];
    const next = ride.headway
      ? headwayStep(pack, ride, before ? before.arrive + walk : ready)
      : runStep(pack, ride, journey.midnight, live);

    if (before && link !== undefined && walk > 0) {
      const door = pack.meta.doors[pack.arrays.onwardDoor[link]];
      if (door) before.boardAt = door;
      const { to: from, arrive: depart } = before;
      steps.push({ kind: 'walk', from, to: next.step.from, depart, arrive: depart + walk });
    }
    rides.push(next);
    steps.push(next.step);
  }
  return [rides, steps];
}

function endStep(
  walker: Walker,
  access: Access,
  from: Waypoint,
  to: Waypoint,
  depart: number,
): Step {
  const step = { from, to, depart, arrive: depart + access.seconds };
  if (access.unmapped) {
    return { ...step, kind: 'bus', approximate: true, meters: Math.round(metersBetween(from, to)) };
  }
  const { meters, path, approximate } = walker.between(from, to);
  return {
    ...step,
    kind: 'walk',
    meters: Math.round(meters),
    path,
    ...(approximate && { approximate }),
  };
}

function atGate(stop: Waypoint, { gate }: Access): Waypoint {
  return { ...stop, lat: gate.lat, lng: gate.lng, exit: gate.exit };
}

/** An answer is only as sure as its least sure part. */
function basisOf(journey: Journey, steps: Step[], unmapped: boolean): Route['basis'] {
  if (unmapped) return 'distance';
  if (steps.some((step) => step.delaySeconds !== undefined)) return 'realtime';
  return journey.rides.some((ride) => ride.headway) ? 'typical' : 'timetable';
}

export function describeJourney(setting: Setting, trip: Trip, journey: Journey): Route {
  const { walker, origins, destinations } = setting;
  const { from, to } = tripEnds(trip);
  const instant = (seconds: number): Instant => journey.midnight + seconds * SECOND;
  const [rides, middle] = middleSteps(setting, journey);
  const [first, last] = [rides[0], rides.at(-1)!];
  const access = origins.find(({ stop }) => stop === first.fromStop)!;
  const egress = destinations.find(({ stop }) => stop === last.toStop)!;
  const steps = [
    endStep(walker, access, from, atGate(first.step.from, access), journey.leave),
    ...middle,
    endStep(walker, egress, atGate(last.step.to, egress), to, last.step.arrive),
  ];
  const unmapped = access.unmapped || egress.unmapped;
  const byNightBus =
    middle.every((step) => step.kind !== 'rail') &&
    reachesIntoNight(instant(first.step.depart), instant(last.step.arrive));

  return toRoute(trip, {
    leaveAt: instant(journey.leave),
    arriveAt: instant(last.step.arrive + egress.seconds),
    trainDeparture: first.step.approximate ? undefined : instant(journey.rides[0].board),
    basis: basisOf(journey, steps, unmapped),
    ...(byNightBus && { caveat: 'nightBus' }),
    ...(unmapped && { caveat: 'farFromStop' }),
    legs: steps.map(({ depart, arrive, ...leg }) => ({
      ...leg,
      departAt: seoulIso(instant(depart)),
      arriveAt: seoulIso(instant(arrive)),
    })),
    datasets: [...new Set<Dataset>(rides.map((ride) => ride.dataset))],
  });
}

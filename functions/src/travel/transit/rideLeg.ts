import { subMonths } from 'date-fns/subMonths';
import { dateToDay, DAY, dayOf, dayToDate, SEOUL, type Instant } from '@/domain/time';
import type { Dataset, Leg, Named, Waypoint } from '@/domain/travel';
import { bisect } from '../../bisect';
import { SLOW_BUS_FACTOR } from './allowances';
import { DAY_SECONDS } from './calendar';
import type { TransitPack } from './pack';
import type { Ride } from './rides';
import type { LiveDays } from './timeline';

const TRUSTED_MONTHS = 18;

/** A leg whose expected times are still seconds from the journey's midnight. */
export interface Step extends Omit<Leg, 'departAt' | 'arriveAt'> {
  depart: number;
  arrive: number;
}

export interface RideStep {
  step: Step;
  dataset: Dataset;
  fromStop: number;
  toStop: number;
}

const namedOf = ({ name, nameEn }: Named): Named => ({ name, nameEn });

function describe(
  pack: TransitPack,
  lineIndex: number,
  nodes: number[],
): Omit<RideStep, 'dataset' | 'step'> & { leg: Omit<Step, 'depart' | 'arrive'> } {
  const line = pack.meta.lines[lineIndex];
  // A train that takes a new number lists that station twice.
  const indexes = nodes
    .map((node) => pack.arrays.nodeStop[node])
    .filter((stop, at, all) => stop !== all[at - 1]);
  const stops = indexes.map((stop): Waypoint => {
    const { id, ...waypoint } = pack.meta.stops[stop];
    return waypoint;
  });
  return {
    fromStop: indexes[0],
    toStop: indexes.at(-1)!,
    leg: {
      kind: line.kind,
      from: stops[0],
      to: stops.at(-1)!,
      line: line.name,
      lineEn: line.nameEn,
      color: line.color,
      towards: namedOf(stops[1] ?? stops[0]),
      stops: stops.length - 1,
      path: stops.map(({ lat, lng }) => [lat, lng]),
    },
  };
}

/** `atStop` is when the rider is expected there. They wait half a headway on a usual day. */
export function headwayStep(pack: TransitPack, ride: Ride, atStop: number): RideStep {
  const { visitRoute, visitNode, visitOffset, routeLine, routeDataset } = pack.arrays;
  const route = visitRoute[ride.from];
  const nodes = [...visitNode.subarray(ride.from, ride.to + 1)];
  const { leg, ...ends } = describe(pack, routeLine[route], nodes);
  const waitsForFirstBus = ride.board > ride.approach.ready;
  const depart = (waitsForFirstBus ? ride.board : atStop) + Math.floor(ride.headway / 2);
  const seconds = Math.floor((visitOffset[ride.to] - visitOffset[ride.from]) / SLOW_BUS_FACTOR);
  return {
    ...ends,
    dataset: pack.meta.datasets[routeDataset[route]],
    step: { ...leg, depart, arrive: depart + seconds, approximate: true },
  };
}

function runOf({ arrays: { runFirstCall } }: TransitPack, call: number): number {
  return bisect(0, runFirstCall.length, (run) => runFirstCall[run] > call) - 1;
}

/** A train that goes on under a new number, or ends where it began, shows no last stop. */
function boundOf({ arrays, meta }: TransitPack, run: number): Named | undefined {
  const { runFirstCall, runContinues, callNode, nodeStop } = arrays;
  const first = nodeStop[callNode[runFirstCall[run]]];
  const last = nodeStop[callNode[runFirstCall[run + 1] - 1]];
  return runContinues[run + 1] || first === last ? undefined : namedOf(meta.stops[last]);
}

export function runStep(
  pack: TransitPack,
  ride: Ride,
  midnight: Instant,
  liveDays: LiveDays | undefined,
): RideStep {
  const { runLine, runDataset, runExpress, callNode, callDeparture, callArrival } = pack.arrays;
  const daysAway = Math.round((ride.board - callDeparture[ride.from]) / DAY_SECONDS);
  const serviceDay = dayOf(midnight + daysAway * DAY, SEOUL);
  const live = liveDays?.get(serviceDay);
  const expected = live ?? pack.arrays;

  const run = runOf(pack, ride.from);
  const nodes = [...callNode.subarray(ride.from, ride.to + 1)].filter(
    (_, index) => !live?.skippedCalls.has(ride.from + index),
  );
  const { leg, ...ends } = describe(pack, runLine[run], nodes);
  const dataset = pack.meta.datasets[runDataset[run]];
  const outdated = dataset.date < dateToDay(subMonths(dayToDate(serviceDay), TRUSTED_MONTHS));
  const lateLeaving = expected.callDeparture[ride.from] - callDeparture[ride.from];
  const lateArriving = expected.callArrival[ride.to] - callArrival[ride.to];
  const predicted = live?.predictedCalls.has(ride.from) || live?.predictedCalls.has(ride.to);

  return {
    ...ends,
    dataset,
    step: {
      ...leg,
      depart: expected.callDeparture[ride.from] + daysAway * DAY_SECONDS,
      arrive: expected.callArrival[ride.to] + daysAway * DAY_SECONDS,
      bound: boundOf(pack, runOf(pack, ride.to)),
      ...(runExpress[run] === 1 && { express: true }),
      ...((outdated || leg.kind === 'bus') && { approximate: true }),
      ...(predicted && { delaySeconds: lateLeaving || lateArriving }),
    },
  };
}

import { metersBetween, type Point } from '@/domain/geo';
import type { Instant } from '@/domain/time';
import { estimateDrive } from '../road/estimate';
import { seaLiesBetween } from '../road/sea';
import type { Walker } from '../types';
import { HOUR_SECONDS } from './calendar';
import { nearbyFinder } from './nearby';
import type { Gate, TransitPack } from './pack';
import type { StopTime } from './router';

/** With no station close by, the nearest stop may have only a rare bus, so one walks farther. */
const BUS_STOP_METERS = { nearStation: 600, otherwise: 1200 };
/** Stations this near are always worth a look, and so are those little farther than the nearest. */
const STATION_METERS = { always: 1000, beyondNearest: 500, farthest: 2000 };
const UNMAPPED_METERS = { always: 0, beyondNearest: 2000, farthest: 20_000 };
/** A walk that takes longer than this for each straight-line metre is round a river or a hill. */
const SLOWEST_SECONDS_PER_METER = 1.3;

/** Seoul's buses also reach a few streets of towns whose own buses the data lacks. */
const BUS_COVERAGE = { stops: 25, meters: 1200 };

/** How one end of a trip joins a stop. */
export interface Access extends StopTime {
  gate: Gate;
  /** Too far to walk, and no known route serves it. */
  unmapped: boolean;
}

interface Surroundings {
  /** The stops within a walk or, where there are none, the nearest stations however far. */
  nearest: Access[];
  /** The same, with far stations added where only bus stops are within a walk. */
  wider(): Access[];
}

export interface AccessFinder {
  around(point: Point, time: Instant): Surroundings;
  lacksBuses(point: Point): boolean;
}

/** By buses or trains that the data lacks: twice the drive, but at most an hour more. */
export function unmappedSeconds(from: Point, to: Point, time: Instant): number {
  const { expected, badDay } = estimateDrive(from, to, time);
  return Math.ceil(Math.max(badDay, expected + Math.min(expected, HOUR_SECONDS)));
}

function quickestByStop(gates: Gate[], streetSeconds: number[], unmapped: boolean): Access[] {
  const quickest = new Map<number, Access>();
  gates.forEach((gate, index) => {
    const seconds = Math.ceil(streetSeconds[index]) + gate.seconds;
    if (seconds < (quickest.get(gate.stop)?.seconds ?? Infinity)) {
      quickest.set(gate.stop, { stop: gate.stop, seconds, gate, unmapped });
    }
  });
  return [...quickest.values()];
}

export function createAccess(pack: TransitPack, walker: Walker): AccessFinder {
  const railGatesNear = nearbyFinder(pack.meta.railGates);
  const busGatesNear = nearbyFinder(pack.meta.busGates);

  function stationsAround(point: Point, reach: typeof STATION_METERS): Gate[] {
    const gates = railGatesNear(point, reach.farthest);
    if (gates.length === 0) return [];
    const meters = Math.max(reach.always, metersBetween(point, gates[0]) + reach.beyondNearest);
    return gates.filter((gate) => metersBetween(point, gate) <= meters);
  }

  function around(point: Point, time: Instant): Surroundings {
    const stations = stationsAround(point, STATION_METERS);
    const nearStation = stations.some(
      (gate) => metersBetween(point, gate) <= STATION_METERS.always,
    );
    const busStops = busGatesNear(
      point,
      BUS_STOP_METERS[nearStation ? 'nearStation' : 'otherwise'],
    );
    const gates = [...stations, ...busStops];
    const meters = Math.max(
      STATION_METERS.always,
      ...gates.map((gate) => metersBetween(point, gate)),
    );
    const walks = walker.secondsToEach(point, gates, meters * SLOWEST_SECONDS_PER_METER);
    const onFoot = quickestByStop(gates, walks, false);

    function withFarStations(): Access[] {
      if (walks.slice(0, stations.length).some(Number.isFinite)) return onFoot;
      const far = stationsAround(point, UNMAPPED_METERS).filter(
        (gate) => !seaLiesBetween(point, gate),
      );
      const rides = far.map((gate) => unmappedSeconds(point, gate, time));
      return [...onFoot, ...quickestByStop(far, rides, true)];
    }

    if (onFoot.length > 0) return { nearest: onFoot, wider: withFarStations };
    const nearest = withFarStations();
    return { nearest, wider: () => nearest };
  }

  return {
    around,
    lacksBuses: (point) =>
      busGatesNear(point, BUS_COVERAGE.meters, BUS_COVERAGE.stops).length < BUS_COVERAGE.stops,
  };
}

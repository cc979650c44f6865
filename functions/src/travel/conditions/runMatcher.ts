import type { transit_realtime as gtfs } from 'gtfs-realtime-bindings';
import { groupBy } from '@/domain/groupBy';
import { DAY, dayOf, instantAt, SEOUL, type Day, type Instant } from '@/domain/time';
import { runsOn, SECOND } from '../transit/calendar';
import type { TransitPack } from '../transit/pack';

/** The pack's ids may carry a `prefix:` that keeps two publishers' ids apart. */
export function isSameId(packId: string, feedId: string): boolean {
  return packId === feedId || packId.endsWith(`:${feedId}`);
}

/** When a run leaves its first stop and reaches its last, by the timetable. */
export function runSpan(pack: TransitPack, run: number, day: Day): [Instant, Instant] {
  const { runFirstCall, callDeparture, callArrival } = pack.arrays;
  const midnight = instantAt(day, 0, SEOUL);
  return [
    midnight + callDeparture[runFirstCall[run]] * SECOND,
    midnight + callArrival[runFirstCall[run + 1] - 1] * SECOND,
  ];
}

/** Finds the run and service day that a feed means, or nothing if it could mean two lines. */
export function runMatcher(
  pack: TransitPack,
): (trip: gtfs.ITripDescriptor, now: Instant) => { run: number; day: Day } | undefined {
  const { lines, services, runIds } = pack.meta;
  const { runLine, runService } = pack.arrays;
  const runsById = groupBy(runIds.keys(), (run) => runIds[run]);

  return ({ tripId, routeId, startDate }, now) => {
    const days = [now - DAY, now, now + DAY]
      .map((instant) => dayOf(instant, SEOUL))
      .filter((day) => !startDate || day.replaceAll('-', '') === startDate);
    const candidates = (runsById.get(tripId ?? '') ?? [])
      .filter((run) => !routeId || isSameId(lines[runLine[run]].id, routeId))
      .flatMap((run) => days.map((day) => ({ run, day })))
      .filter(({ run, day }) => runsOn(services[runService[run]], day));
    if (new Set(candidates.map(({ run }) => runLine[run])).size !== 1) return undefined;

    const distance = ({ run, day }: { run: number; day: Day }): number => {
      const [start, end] = runSpan(pack, run, day);
      return Math.max(start - now, now - end);
    };
    return candidates.sort((a, b) => distance(a) - distance(b))[0];
  };
}

import type { transit_realtime as gtfs } from 'gtfs-realtime-bindings';
import { DAY, dayOf, SEOUL, type Day, type Instant } from '@/domain/time';
import { runsOn } from '../transit/calendar';
import type { TransitPack } from '../transit/pack';
import { runSpan } from '../transit/runsAround';

/** The pack's ids may carry a `prefix:` that keeps two publishers' ids apart. */
export function isSameId(packId: string, feedId: string): boolean {
  return packId === feedId || packId.endsWith(`:${feedId}`);
}

/** Finds the run and service day that a feed means, or nothing if it could mean two lines. */
export function runMatcher(
  pack: TransitPack,
): (trip: gtfs.ITripDescriptor, now: Instant) => { run: number; day: Day } | undefined {
  const { lines, services, runIds } = pack.meta;
  const { runLine, runService } = pack.arrays;
  const runsById = new Map<string, number[]>();
  runIds.forEach((id, run) => runsById.set(id, [...(runsById.get(id) ?? []), run]));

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

import { DAY, dayOf, SEOUL, shiftDay, type Instant } from '@/domain/time';
import { runSpan } from '../../functions/src/travel/conditions/runMatcher';
import { runsOn } from '../../functions/src/travel/transit/calendar';
import type { TransitPack } from '../../functions/src/travel/transit/pack';

/** The runs of a line that are under way between two times, as GTFS-Realtime names them. */
export function runsAround(
  pack: TransitPack,
  lineName: string,
  from: Instant,
  until: Instant,
): { tripId: string; routeId: string; startDate: string }[] {
  const { lines, services, runIds } = pack.meta;
  const trips = [];
  for (let day = dayOf(from - DAY, SEOUL); day <= dayOf(until, SEOUL); day = shiftDay(day, 1)) {
    const running = services.map((service) => runsOn(service, day));
    for (const [run, tripId] of runIds.entries()) {
      const line = lines[pack.arrays.runLine[run]];
      if (line.name !== lineName || !running[pack.arrays.runService[run]]) continue;
      const [start, end] = runSpan(pack, run, day);
      if (start > until || end < from) continue;
      trips.push({ tripId, routeId: line.id, startDate: day.replaceAll('-', '') });
    }
  }
  return trips;
}

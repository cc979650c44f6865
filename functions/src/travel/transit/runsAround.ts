import { DAY, dayOf, instantAt, SEOUL, shiftDay, type Day, type Instant } from '@/domain/time';
import { runsOn, SECOND } from './calendar';
import type { TransitPack } from './pack';

/** When a run leaves its first stop and reaches its last, by the timetable. */
export function runSpan(pack: TransitPack, run: number, day: Day): [Instant, Instant] {
  const { runFirstCall, callDeparture, callArrival } = pack.arrays;
  const midnight = instantAt(day, 0, SEOUL);
  return [
    midnight + callDeparture[runFirstCall[run]] * SECOND,
    midnight + callArrival[runFirstCall[run + 1] - 1] * SECOND,
  ];
}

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

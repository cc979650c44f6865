import { groupBy } from '@/domain/groupBy';
import { parseClock, parseNumber } from '../../read/values';
import type { HeadwayRoute, Run, Timetable } from '../timetable';
import type { Feed } from './feed';

const SHORTEST_HEADWAY_SECONDS = 30;

function startingAt(run: Run, start: number): Run {
  const shift = start - run.calls[0].departure;
  const calls = run.calls.map((call) => ({
    ...call,
    arrival: Math.max(start, call.arrival + shift),
    departure: call.departure + shift,
  }));
  // Under one id, a realtime update for one departure would move them all.
  return { ...run, id: `${run.id}@${start}`, calls };
}

/** A trip in frequencies.txt is a pattern: for exact departures, or for a service by headway. */
export function applyFrequencies(
  feed: Feed,
  trips: Run[],
): Pick<Timetable, 'runs' | 'headwayRoutes'> {
  const frequencies = groupBy(
    feed.rows(
      'frequencies',
      ['trip_id', 'start_time', 'end_time', 'headway_secs'],
      ['exact_times'],
    ),
    (row) => row.trip_id,
  );
  const runs = trips.filter(({ id }) => !frequencies.has(id));
  const headwayRoutes: HeadwayRoute[] = [];
  for (const trip of trips) {
    for (const row of frequencies.get(trip.id) ?? []) {
      const [first, end] = [parseClock(row.start_time), parseClock(row.end_time)];
      const headway = parseNumber(row.headway_secs) ?? 0;
      if (first === undefined || !end || end <= first || headway < SHORTEST_HEADWAY_SECONDS) {
        feed.drop('frequencies', 'no usable period or headway');
      } else if (Number(row.exact_times) === 1) {
        for (let start = first; start < end; start += headway) runs.push(startingAt(trip, start));
      } else {
        const { lineId, dataset, service, calls } = trip;
        const period = { first, last: end, headway };
        headwayRoutes.push({
          lineId,
          dataset,
          service,
          stopIds: calls.map(({ stopId }) => stopId),
          offsets: calls.map(({ departure }) => departure - calls[0].departure),
          periods: { weekday: period, saturday: period, holiday: period },
        });
      }
    }
  }
  return { runs, headwayRoutes };
}

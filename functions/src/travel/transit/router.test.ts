import fc from 'fast-check';
import { expect, test } from 'vitest';
import { instantAt, SEOUL, shiftDay } from '@/domain/time';
import { expectBestJourney } from '../../../../test/support/checkJourney';
import { exhaustiveSearch } from '../../../../test/support/exhaustiveSearch';
import { TEST_DATASET, timetableOf } from '../../../../test/support/timetables';
import { buildTransitPack } from '../../../../tools/transit/pack/build';
import { predictDay } from '../conditions/predictions';
import { createRouter } from './router';

const { stops } = timetableOf([]);
/** Friday to Tuesday, with a public holiday on the Monday. */
const DAYS = ['2027-02-26', '2027-02-27', '2027-02-28', '2027-03-01', '2027-03-02'];

const halfMinutes = (min, max) => fc.integer({ min, max }).map((count) => count * 30);
const many = (item, minLength, maxLength) => fc.array(item, { minLength, maxLength, size: 'max' });
const stopId = fc.constantFrom(...stops.map(({ id }) => id));
const maybe = (item) => fc.option(item, { nil: undefined, freq: 2 });
// Everything happens around midnight, where two service days meet.
const startTime = fc.oneof(halfMinutes(23 * 120, 25 * 120), halfMinutes(0, 120));

const service = fc.oneof(
  fc.record({ dayTypes: fc.subarray(['weekday', 'saturday', 'holiday'], { minLength: 2 }) }),
  fc.record({
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 5 }),
    from: fc.constantFrom('2027-01-01', DAYS[1]),
    until: fc.constantFrom(DAYS[3], '2027-12-31'),
    added: fc.subarray(DAYS, { maxLength: 1 }),
    removed: fc.subarray(DAYS, { maxLength: 1 }),
  }),
);

const only = fc.oneof(
  { arbitrary: fc.constant(undefined), weight: 9 },
  fc.constantFrom('on', 'off'),
);
const hops = many(
  fc.record({ stopId, ride: halfMinutes(0, 8), dwell: halfMinutes(0, 2), only }),
  1,
  3,
);

/** One vehicle, which may take new numbers on its way. */
const vehicle = fc
  .record({
    lineId: fc.constantFrom('red', 'blue', 'red', 'bus'),
    start: startTime,
    first: stopId,
    legs: many(fc.record({ service, hops }), 1, 3),
  })
  .map(({ lineId, start, first, legs }) => {
    let last = { stopId: first, arrival: start, departure: start };
    const runs = legs.map(({ service, hops }) => {
      const calls = [{ ...last, arrival: last.departure + 30, departure: last.departure + 30 }];
      for (const { stopId, ride, dwell, only } of hops) {
        const arrival = calls.at(-1).departure + ride;
        calls.push((last = { stopId, only, arrival, departure: arrival + dwell }));
      }
      return { id: 'any', lineId, service, dataset: TEST_DATASET, calls };
    });
    runs.forEach((run, index) => (run.continuesAs = runs[index + 1]));
    return runs;
  });

const period = fc
  .record({ first: startTime, span: halfMinutes(0, 120), headway: halfMinutes(4, 30) })
  .map(({ first, span, headway }) => ({ first, last: first + span, headway }));

const headwayRoute = fc
  .record({
    stopIds: many(stopId, 2, 5),
    gap: halfMinutes(1, 12),
    service: maybe(service),
    periods: fc.record({ weekday: period, saturday: maybe(period), holiday: period }),
  })
  .map(({ gap, ...route }) => ({
    ...route,
    lineId: 'bus',
    dataset: TEST_DATASET,
    offsets: route.stopIds.map((_, index) => index * gap),
  }));

const transfer = fc
  .record({
    fromStopId: stopId,
    platform: fc.constantFrom('', '2'),
    elsewhere: fc.oneof({ arbitrary: fc.constant(undefined), weight: 9 }, stopId),
    seconds: halfMinutes(0, 14),
    fromNextStopId: maybe(stopId),
    toNextStopId: maybe(stopId),
  })
  .map(({ platform, elsewhere, ...row }) => ({
    ...row,
    toStopId: elsewhere ?? row.fromStopId[0] + platform,
  }));

const timetable = fc
  .record({
    vehicles: many(vehicle, 10, 90),
    headwayRoutes: many(headwayRoute, 0, 12),
    transfers: many(transfer, 0, 30),
  })
  .map(({ vehicles, ...rest }) => timetableOf(vehicles.flat(), rest));

const end = fc.uniqueArray(fc.record({ stop: fc.nat(stops.length - 1), seconds: fc.nat(400) }), {
  selector: ({ stop }) => stop,
  minLength: 1,
  maxLength: 2,
});

const query = fc.record({
  origins: end,
  destinations: end,
  anchor: fc.constantFrom('arriveBy', 'departAt'),
  time: fc
    .tuple(fc.constantFrom(...DAYS), fc.integer({ min: -4000, max: 6000 }))
    .map(([day, seconds]) => instantAt(day, 0, SEOUL) + seconds * 1000),
  withinSeconds: fc.constantFrom(1800, 3 * 3600, 6 * 3600),
  railOnly: fc.boolean(),
});

test('the router agrees with an exhaustive search on random timetables', () => {
  const seen = { none: 0, direct: 0, withTransfer: 0, byHeadway: 0 };
  fc.assert(
    fc.property(fc.noBias(timetable), fc.noBias(many(query, 15, 15)), (timetable, queries) => {
      const route = createRouter(buildTransitPack(timetable));
      const search = exhaustiveSearch(timetable);
      for (const query of queries) {
        const journey = route(query);
        expectBestJourney(search, stops, query, journey);
        seen[!journey ? 'none' : journey.rides.length > 1 ? 'withTransfer' : 'direct']++;
        if (journey?.rides.some((ride) => ride.headway)) seen.byHeadway++;
      }
    }),
    { seed: 20270309, numRuns: 300, endOnFailure: true },
  );
  for (const count of Object.values(seen)) expect(count).toBeGreaterThan(100);
});

test('runs that a feed cancels or confirms count as absent or unchanged', () => {
  fc.assert(
    fc.property(fc.noBias(timetable), fc.noBias(many(query, 10, 10)), (timetable, queries) => {
      const states = ['cancelled', 'on time', 'unknown', 'unknown', 'unknown'];
      timetable.runs.forEach((run, index) => (run.id = states[index % states.length]));
      const pack = buildTransitPack(timetable);
      const updates = new Map();
      pack.meta.runIds.forEach((state, run) => {
        if (state === 'cancelled') updates.set(run, { trip: { scheduleRelationship: 3 } });
        if (state === 'on time') updates.set(run, { trip: {}, delay: 0 });
      });
      const days = [shiftDay(DAYS[0], -1), ...DAYS];
      const live = new Map(days.map((day) => [day, predictDay(pack, day, updates)]));
      for (const run of timetable.runs) if (run.id === 'cancelled') run.service = { dayTypes: [] };

      const [route, search] = [createRouter(pack), exhaustiveSearch(timetable)];
      for (const query of queries)
        expectBestJourney(search, stops, query, route({ ...query, live }));
    }),
    { seed: 3, numRuns: 60, endOnFailure: true },
  );
});

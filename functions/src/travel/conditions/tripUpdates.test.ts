import fc from 'fast-check';
import { transit_realtime as gtfs } from 'gtfs-realtime-bindings';
import { expect, test, vi } from 'vitest';
import { MINUTE } from '@/domain/time';
import { runsAround } from '../../../../dev/functions/runsAround';
import { at, plannerFor, ridesOf } from '../../../../test/support/planner';
import { run, timetableOf } from '../../../../test/support/timetables';
import { buildTransitPack } from '../../../../tools/transit/pack/build';

const NOW = Date.parse(at('13:30'));
const BY_THREE = { arriveBy: at('15:00') };

function timetable() {
  const onward = run('4', 'C 14:51, D 15:00');
  return timetableOf([
    run('1', 'A 14:20, B 14:25, C 14:30'),
    run('2', 'A 14:30, B 14:35, C 14:40'),
    run('3', 'A 14:40, B 14:45, C 14:50', { continuesAs: onward }),
    onward,
    run('night', 'A 24:20, B 24:25, C 24:30'),
    run('1', 'H 14:20, I 14:30', { lineId: 'blue' }),
  ]);
}

function encode(updates, producedAt = NOW) {
  const message = gtfs.FeedMessage.fromObject({
    header: { gtfsRealtimeVersion: '2.0', timestamp: producedAt / 1000 },
    entity: updates.map((tripUpdate, id) => ({ id: String(id), tripUpdate })),
  });
  return gtfs.FeedMessage.encode(message).finish();
}

const plannerWith = (body, now = NOW) =>
  plannerFor(timetable(), { now: () => now, tripUpdates: async () => ({ body, readAt: now }) });
const late = (tripId, delay) => ({ trip: { tripId }, delay });
const atStops = (tripId, ...stopTimeUpdate) => ({ trip: { tripId }, stopTimeUpdate });
const cancelled = (tripId) => ({ trip: { tripId, scheduleRelationship: 'CANCELED' } });

test.each([
  ['is late', late('3', 300)],
  ['is late from a stop on', atStops('3', { stopId: 'B', arrival: { delay: 300 } })],
  ['is late from a numbered stop on', atStops('3', { stopSequence: 2, departure: { delay: 300 } })],
  [
    'is due later',
    atStops('3', { stopId: 'C', arrival: { time: Date.parse(at('14:55')) / 1000 } }),
  ],
  ['is cancelled', cancelled('3')],
  ['skips the first stop', atStops('3', { stopId: 'A', scheduleRelationship: 'SKIPPED' })],
  ['skips the last stop', atStops('3', { stopId: 'C', scheduleRelationship: 'SKIPPED' })],
])('when the usual train %s, the one before is chosen', async (_, update) => {
  const route = await plannerWith(encode([update]))('A', 'C', BY_THREE);
  expect(route).toMatchObject({ trainDeparture: at('14:30'), basis: 'realtime' });
});

test('a late train that is still in time is met at its usual minute', async () => {
  const route = await plannerWith(encode([late('3', 180)]))('A', 'C', BY_THREE);
  expect(route).toMatchObject({
    leaveAt: at('14:37'),
    trainDeparture: at('14:40'),
    arriveAt: at('14:55'),
    basis: 'realtime',
  });
  expect(route.legs[1]).toMatchObject({ departAt: at('14:43'), delaySeconds: 180 });
});

test('an early train is met early', async () => {
  const route = await plannerWith(encode([late('3', -120)]))('A', 'C', BY_THREE);
  expect(route).toMatchObject({ leaveAt: at('14:35'), trainDeparture: at('14:38') });
});

test('a train rides through a stop that it skips', async () => {
  const update = atStops('3', { stopId: 'B', scheduleRelationship: 'SKIPPED' });
  const route = await plannerWith(encode([update]))('A', 'C', BY_THREE);
  expect(route.legs[1]).toMatchObject({ departAt: at('14:40'), stops: 1 });
});

test('a delay stays with a train when it takes a new number', async () => {
  const route = await plannerWith(encode([late('3', 300)]))('A', 'D', { departAt: at('14:35') });
  expect(ridesOf(route)).toEqual(['A 14:45 → D 15:04']);
});

test("after midnight, an update with no date is about yesterday's service", async () => {
  const now = Date.parse(at('00:05'));
  const plan = plannerWith(encode([late('night', 120)], now), now);
  expect(ridesOf(await plan('A', 'C', { departAt: at('00:05') }))).toEqual(['A 00:22 → C 00:32']);
});

test.each([
  ['is over five minutes old', encode([cancelled('3')], NOW - 6 * MINUTE)],
  ['has no time', encode([cancelled('3')], 0)],
  ['measured the delay long ago', encode([{ ...late('3', 600), timestamp: NOW / 1000 - 900 }])],
  ['is about other trains', encode([late('2', 60), cancelled('unknown')])],
  ['is about tomorrow', encode([{ trip: { tripId: '3', startDate: '20270310' }, delay: 600 }])],
  ['is about another line', encode([{ trip: { tripId: '3', routeId: 'blue' }, delay: 600 }])],
  ['knows nothing', encode([atStops('3', { stopId: 'A', scheduleRelationship: 'NO_DATA' })])],
  ['is a web page', Buffer.from('<html>Service unavailable</html>')],
  ['is cut short', encode([cancelled('3')]).slice(0, -3)],
  ['is empty', new Uint8Array()],
])('a feed that %s changes nothing and is not called live', async (_, body) => {
  vi.spyOn(console, 'warn').mockImplementation(() => {});
  const usual = await plannerFor(timetable())('A', 'C', BY_THREE);
  expect(await plannerWith(body)('A', 'C', BY_THREE)).toEqual(usual);
});

test('a number that two lines use needs its line', async () => {
  const basisWith = async (update) =>
    (await plannerWith(encode([update]))('H', 'I', BY_THREE)).basis;
  expect(await basisWith(late('1', 60))).toBe('timetable');
  expect(await basisWith({ trip: { tripId: '1', routeId: 'blue' }, delay: 60 })).toBe('realtime');
});

test('runsAround names the runs of a line as a feed must', () => {
  const around = (from, until) =>
    runsAround(
      buildTransitPack(timetable()),
      '빨강선',
      Date.parse(at(from)),
      Date.parse(at(until)),
    );
  expect(around('14:31', '14:45').map((trip) => trip.tripId)).toEqual(['2', '3']);
  expect(around('00:00', '01:00')).toEqual([
    { tripId: 'night', routeId: 'red', startDate: '20270308' },
  ]);
});

test('whatever a feed says, nobody is told to leave later, or to arrive late', async () => {
  let body;
  const plan = plannerFor(timetable(), { tripUpdates: async () => ({ body, readAt: NOW }) });
  const event = fc.option(fc.record({ delay: fc.integer({ min: -600, max: 1200 }) }));
  const stopUpdate = fc.record({
    stopId: fc.constantFrom(...'ABCD'),
    arrival: event,
    departure: event,
    scheduleRelationship: fc.constantFrom('SCHEDULED', 'SCHEDULED', 'SKIPPED', 'NO_DATA'),
  });
  const update = fc.record({
    trip: fc.record({ tripId: fc.constantFrom(...'1234'), routeId: fc.constant('red') }),
    delay: fc.option(fc.oneof(fc.integer({ min: -600, max: 1200 }), fc.integer())),
    stopTimeUpdate: fc.array(stopUpdate, { maxLength: 3 }),
  });

  await fc.assert(
    fc.asyncProperty(fc.array(update, { maxLength: 4 }), async (updates) => {
      body = encode(updates);
      const route = await plan('A', 'C', BY_THREE);
      fc.pre(route.caveat !== 'noService');
      const times = route.legs.flatMap((leg) => [leg.departAt, leg.arriveAt]);
      expect(times).toEqual([...times].sort());
      expect(route.leaveAt <= at('14:37') && route.arriveAt <= at('14:56')).toBe(true);
    }),
    { seed: 1330, numRuns: 500 },
  );
});

import { expect, test } from 'vitest';
import { at, plannerFor, ridesOf } from '../../../test/support/planner';
import { run, stop, timetableOf } from '../../../test/support/timetables';
import { buildTransitPack } from './build';
import { column } from './tables';

test.each([
  [run('1', 'A 14:00, Z 14:05'), 'no stop "Z"'],
  [run('1', 'A 14:00, B 14:05', { lineId: 'green' }), 'no line "green"'],
  [run('K1', 'A 14:05, B 14:00'), 'run "K1" go backwards'],
])('a timetable that contradicts itself is refused (%#)', (wrong, cause) => {
  expect(() => buildTransitPack(timetableOf([wrong]))).toThrow(cause);
});

test.each([
  [300, ['A 14:00 → B 14:05', 'B 14:20 → D 14:30']],
  [500, []],
])('stations %i m apart are joined by the street if that is near', async (meters, rides) => {
  const timetable = timetableOf([
    run('1', 'A 14:00, B 14:05'),
    run('2', 'B3 14:15, D 14:25'),
    run('3', 'B3 14:20, D 14:30'),
  ]);
  timetable.stops.push({ ...stop('B3'), stationId: undefined, lat: 37.5 + meters / 111_195 });
  expect(ridesOf(await plannerFor(timetable)('A', 'D', { departAt: at('13:50') }))).toEqual(rides);
});

test('a timetable with nothing in it covers nothing', async () => {
  const route = await plannerFor(timetableOf([]))('A', 'D', { departAt: at('13:50') });
  expect(route.caveat).toBe('uncovered');
});

test.each([255, 256, 65_535, 65_536, -1])('a column keeps %i', (value) => {
  expect([...column([0, value])]).toEqual([0, value]);
});

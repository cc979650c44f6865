import { expect, test } from 'vitest';
import { levelThatFits } from './late';
import { paceSamples, proposalFrom, punctuality } from './pace';
import { DEFAULT_SETTINGS } from './settings';
import { DAY, MINUTE } from './time';

const { levelMinutes } = DEFAULT_SETTINGS;
let days = 0;

/** Taps, in minutes from the appointment's start. */
function trip(taps: Record<string, number>) {
  const start = ++days * DAY;
  const reachedAt = Object.fromEntries(
    Object.entries(taps).map(([step, at]) => [step, start + at * MINUTE]),
  );
  return { start, reachedAt, level: 'L2', plannedPrepMinutes: 30 };
}
const took = (minutes: number) => trip({ preparing: -20 - minutes, moving: -20, arrived: 0 });
const proposal = (history, declined = {}) =>
  proposalFrom(paceSamples(history), levelMinutes, declined);

test('41, 44 and 47 minutes at a 30-minute level propose 44', () => {
  expect(proposal([41, 44].map(took))).toBeUndefined();
  expect(proposal([41, 44, 47].map(took))).toEqual({ level: 'L2', minutes: 44 });
});

test('a pace close to the setting, or one already turned down, is not proposed', () => {
  expect(proposal([31, 33, 34].map(took))).toBeUndefined();
  expect(proposal([41, 45, 47].map(took), { L2: 44 })).toBeUndefined();
});

test.each([
  ['never tapped leaving', { preparing: -50, arrived: 0 }],
  ['never tapped preparing', { moving: -20, arrived: 0 }],
  ['tapped both at the door', { preparing: -21, moving: -20 }],
  ['tapped leaving on arrival', { preparing: -50, moving: -1, arrived: 0 }],
  ['tapped leaving hours later', { preparing: -50, moving: 120 }],
])('someone who %s gives no sample', (_, taps) => {
  expect(paceSamples([trip(taps)])).toEqual([]);
});

test('the on-time share leaves out arrivals that were never or belatedly tapped', () => {
  const history = [
    { arrived: -3 },
    { arrived: 0.5 },
    { arrived: 7 },
    { arrived: 55 },
    { moving: -20 },
  ].map(trip);
  expect(punctuality(history)).toEqual({ onTime: 2, arrivals: 3 });
});

test('the level that fits is the most thorough one within the minutes left', () => {
  expect([9, 10, 49, 200].map((left) => levelThatFits(levelMinutes, left))).toEqual([
    undefined,
    'L1',
    'L2',
    'L4',
  ]);
});

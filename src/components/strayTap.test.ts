import { expect, test } from 'vitest';
import { isStrayTap } from './strayTap';

let now = 0;
const tap = (currentTarget: string, after: number, pageX = 300, repeats = false) =>
  isStrayTap(
    { currentTarget, timeStamp: (now += after), nativeEvent: { pageX, pageY: 780 } },
    repeats,
  );

test.each([
  ['a control that appeared under the thumb', 'all dates', 150, 304, true],
  ['the same control', 'save', 150, 300, true],
  ['a control somewhere else', 'all dates', 150, 200, false],
  ['a control that there was time to read', 'all dates', 600, 300, false],
  ['a control that a screen reader pressed', 'all dates', 150, NaN, false],
])('a second tap on %s', (_, control, after, x, isStray) => {
  tap('save', 5000);
  expect(tap(control, after, x)).toBe(isStray);
});

test('a stepper takes every tap, unless it has only just appeared under the thumb', () => {
  tap('done', 5000);
  expect([150, 600, 150].map((after) => tap('more', after, 300, true))).toEqual([
    true,
    false,
    false,
  ]);
});

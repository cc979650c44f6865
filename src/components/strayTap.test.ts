import { expect, test } from 'vitest';
import { isStrayTap } from './strayTap';

let now = 0;
const tap = (currentTarget: string, after: number, pageX = 300) =>
  isStrayTap({ currentTarget, timeStamp: (now += after), nativeEvent: { pageX, pageY: 780 } });

test.each([
  ['a control that appeared under the thumb', 'all dates', 150, 304, true],
  ['the same control, as on a stepper', 'save', 150, 300, false],
  ['a control somewhere else', 'all dates', 150, 200, false],
  ['a control that there was time to read', 'all dates', 600, 300, false],
  ['a control that a screen reader pressed', 'all dates', 150, NaN, false],
])('a second tap on %s', (_, control, after, x, isStray) => {
  tap('save', 5000);
  expect(tap(control, after, x)).toBe(isStray);
});

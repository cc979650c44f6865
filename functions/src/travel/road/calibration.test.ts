import { expect, test } from 'vitest';
import { calibrate } from './calibration';

test.each([
  [1.1, 1.18],
  [1.45, 1.5],
  [1.7, 1.7],
])(
  'a route whose slow time is %d of its usual one is allowed %d of the expected time',
  (slow, allowed) => {
    const { expected, badDay } = calibrate(
      { usualSeconds: 3000, slowSeconds: 3000 * slow },
      Date.parse('2027-03-09T18:00+09:00'),
    );
    expect(badDay / expected).toBeCloseTo(allowed);
  },
);

import { expect, test } from 'vitest';
import { advance } from './feeds';

const SECOND = 1_000_000;
const stampedAt = (seconds: number) => [{ path: 'a/b', version: seconds * SECOND, data: {} }];

test('a write stamped just before the newest, and committed after it, is not missed', () => {
  expect(advance(undefined, stampedAt(100), true).after).toBeLessThan(99.5 * SECOND);
});

test('a second look that finds nothing new ends the overlap', () => {
  const first = advance(undefined, stampedAt(100), false);
  expect(advance(first, [], false)).toEqual(first);
  const second = advance(first, stampedAt(100), true);
  expect(second.after).toBe(100 * SECOND);
  expect(advance(second, stampedAt(100.1), false).after).toBe(100 * SECOND);
});

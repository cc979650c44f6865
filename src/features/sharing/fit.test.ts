import { expect, test } from 'vitest';
import { countThatFit } from './fit';

const LABELS = ['Jun · Arrived', '민아 · 가는 중', 'Sora', '도윤'];

test.each([
  [{ width: 60, rows: 1 }, 1],
  [{ width: 260, rows: 1 }, 1],
  [{ width: 300, rows: 1 }, 2],
  [{ width: 260, rows: 2 }, 4],
])('%j holds %i chips and a count of the rest', (room, count) => {
  expect(countThatFit(LABELS, room)).toBe(count);
});

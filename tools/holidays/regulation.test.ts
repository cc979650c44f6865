import { y2026, y2027 } from '@hyunbinseo/holidays-kr/all';
import { expect, test } from 'vitest';
import { holidaysByRegulation } from './regulation';

test('the regulation gives the announced years exactly', () => {
  expect(holidaysByRegulation(2026)).toEqual(y2026);
  expect(holidaysByRegulation(2027)).toEqual(y2027);
});

test('two holidays on one weekday earn one substitute', () => {
  const names = holidaysByRegulation(2028);
  expect(names['2028-10-03']).toEqual(['개천절', '추석']);
  expect(names['2028-10-05']).toEqual(['대체공휴일(추석)']);
  expect(names['2028-10-06']).toBeUndefined();
});

import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import bundled from '@/domain/holidays.json';
import { hasReference, referenceFile } from './data';

it.skipIf(!hasReference)('the bundled holidays fall on the dates of the reference list', () => {
  const datesOf = (holidays: { date: string }[]) =>
    [...new Set(holidays.map(({ date }) => date))].sort();
  const expected = datesOf(JSON.parse(readFileSync(referenceFile('holidays.json'), 'utf8')));
  const years = new Set(expected.map((date) => date.slice(0, 4)));
  expect([...years]).toEqual(['2025', '2026', '2027', '2028']);
  expect(datesOf(bundled).filter((date) => years.has(date.slice(0, 4)))).toEqual(expected);
});

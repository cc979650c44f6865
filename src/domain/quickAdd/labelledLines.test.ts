import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { minuteText, SEOUL } from '../time';
import { parseQuickAdd } from './parse';

const now = Date.parse('2027-03-09T12:00+09:00');
const labelled = readFileSync(new URL('labelledLines.txt', import.meta.url), 'utf8')
  .trim()
  .split('\n')
  .slice(1)
  .map((row) => row.split('|').map((cell) => cell.trim()));

it('gets date, time and place right on 90% of the model-labelled lines', () => {
  const wrong = labelled.flatMap(([line, ...label]) => {
    const { day, startMinute, placeQuery } = parseQuickAdd(line, { now, zone: SEOUL });
    const found = [
      day?.value.replace('2027-', ''),
      startMinute && minuteText(startMinute.value),
      placeQuery?.value,
    ].join();
    return found === label.join() ? [] : [`${line} gave ${found}`];
  });
  expect(labelled).toHaveLength(200);
  expect(wrong.length, wrong.join('\n')).toBeLessThanOrEqual(20);
});

import fc from 'fast-check';
import { expect, test } from 'vitest';
import { blankDraft, checkDraft, draftErrors, durationUntil, parseThings } from './draft';
import { DEFAULT_SETTINGS } from './settings';
import { SEOUL } from './time';

const blank = blankDraft(
  '2027-03-09',
  DEFAULT_SETTINGS,
  Date.parse('2027-03-09T12:10+09:00'),
  SEOUL,
);
const good = {
  ...blank,
  title: ' Lunch ',
  place: { name: 'Hall', address: '', lat: 37.5, lng: 127 },
};
const weekly = { rule: 'weekly' as const, weekdays: [5], until: null, skipHolidays: false };

test.each([
  [{ title: '  ' }, { title: 'titleMissing' }],
  [{ title: '가'.repeat(60) }, {}],
  [{ title: '가'.repeat(61) }, { title: 'titleTooLong' }],
  [{ place: null }, { place: 'placeMissing' }],
  [{ when: { ...good.when, durationMinutes: 0 } }, { time: 'endNotAfterStart' }],
  [{ repeat: { ...weekly, weekdays: [] } }, { weekdays: 'weekdayMissing' }],
  [{ repeat: { ...weekly, until: '2027-03-11' } }, { until: 'untilTooEarly' }],
  [{ repeat: { ...weekly, until: '2027-03-12' } }, {}],
  [{ choices: { ...good.choices, prepMinutes: 240 } }, {}],
  [{ choices: { ...good.choices, prepMinutes: 241 } }, { prep: 'prepOutOfRange' }],
])('%j gives %j', (changes, errors) => {
  expect(draftErrors({ ...good, ...changes })).toEqual(errors);
  expect(!!checkDraft({ ...good, ...changes })).toBe(Object.keys(errors).length === 0);
});

test('an end before the start is the next morning, unless that would be most of a day', () => {
  const from = (hour: number) => ({ ...good.when, startMinute: hour * 60 });
  expect([durationUntil(from(23), 7 * 60), durationUntil(from(20), 0)]).toEqual([480, 240]);
  expect([durationUntil(from(15), 14 * 60), durationUntil(from(15), 15 * 60)]).toEqual([-60, 0]);
});

test('things are listed once each, however they are separated', () => {
  expect(parseThings(' 지갑,우산 ; 보조 배터리、우산,,')).toEqual(['지갑', '우산', '보조 배터리']);
  fc.assert(
    fc.property(
      fc.string(),
      (text) => void expect(parseThings(parseThings(text).join(', '))).toEqual(parseThings(text)),
    ),
    { seed: 4 },
  );
});

test.each([
  ['12:10', '2027-03-09', 15],
  ['21:30', '2027-03-09', 23],
  ['23:30', '2027-03-10', 0],
])('a new appointment at %s starts in the future', (time, day, hour) => {
  const now = Date.parse(`2027-03-09T${time}+09:00`);
  expect(blankDraft('2027-03-09', DEFAULT_SETTINGS, now, SEOUL).when).toMatchObject({
    day,
    startMinute: hour * 60,
  });
});

import fc from 'fast-check';
import ICAL from 'ical.js';
import { expect, it } from 'vitest';
import { DAY } from '../time';
import { WEEKDAY_CODES } from './event';
import { expandRule } from './recurrence';
import { readRule } from './values';

const ruleOf = (text) => readRule(ICAL.parse.property(`RRULE:${text}`)[3]);
const wall = (text) => Date.parse(`${text}Z`);
const after = (text, start, years = 10) =>
  expandRule(ruleOf(text), wall(start), wall(start), wall(start) + years * 366 * DAY).map((it) =>
    new Date(it).toISOString().slice(0, 16),
  );

it.each([
  ['FREQ=MONTHLY;COUNT=3', '2027-01-31', ['2027-03-31', '2027-05-31']],
  ['FREQ=YEARLY;COUNT=3', '2028-02-29', ['2032-02-29', '2036-02-29']],
  ['FREQ=MONTHLY;BYMONTHDAY=-1;COUNT=3', '2027-01-31', ['2027-02-28', '2027-03-31']],
  [
    'FREQ=MONTHLY;BYDAY=MO,TU,WE,TH,FR;BYSETPOS=-1;COUNT=3',
    '2027-01-29',
    ['2027-02-26', '2027-03-31'],
  ],
  ['FREQ=MONTHLY;BYDAY=FR;BYMONTHDAY=13;COUNT=2', '2027-08-13', ['2028-10-13']],
  ['FREQ=YEARLY;BYMONTH=11;BYDAY=3TH;COUNT=2', '2027-11-18', ['2028-11-16']],
  ['FREQ=YEARLY;BYDAY=2MO;COUNT=2', '2027-01-11', ['2028-01-10']],
  ['FREQ=YEARLY;BYYEARDAY=60;COUNT=2', '2027-03-01', ['2028-02-29']],
  ['FREQ=YEARLY;BYWEEKNO=1;BYDAY=TH;COUNT=3', '2027-01-07', ['2028-01-06', '2029-01-04']],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=MO;COUNT=3',
    '2027-03-09',
    ['2027-03-14', '2027-03-23'],
  ],
  [
    'FREQ=WEEKLY;INTERVAL=2;BYDAY=TU,SU;WKST=SU;COUNT=3',
    '2027-03-09',
    ['2027-03-21', '2027-03-23'],
  ],
  ['FREQ=DAILY;BYMONTH=2;BYMONTHDAY=30', '2027-03-09', []],
  ['FREQ=YEARLY;INTERVAL=99999999', '2027-03-09', []],
])('%s from %s', (rule, day, days) => {
  expect(after(rule, `${day}T09:00`)).toEqual(days.map((it) => `${it}T09:00`));
});

it('repeats within a day', () => {
  expect(after('FREQ=DAILY;BYHOUR=18,9;COUNT=3', '2027-03-09T09:30')).toEqual([
    '2027-03-09T18:30',
    '2027-03-10T09:30',
  ]);
  expect(after('FREQ=HOURLY;INTERVAL=8;COUNT=3', '2027-03-09T09:30')).toEqual([
    '2027-03-09T17:30',
    '2027-03-10T01:30',
  ]);
});

it.each(['FREQ=SECONDLY', 'FREQ=MINUTELY;BYMONTH=2;BYMONTHDAY=30', 'FREQ=HOURLY;COUNT=999999999'])(
  'gives up on %s',
  (rule) => {
    expect(() => after(rule, '2027-03-09T09:00')).toThrow('tooFrequent');
  },
);

const weekdays = fc.subarray(WEEKDAY_CODES, { minLength: 1 }).map(String);
const usualRule = fc
  .tuple(
    fc.oneof(
      fc.constantFrom('DAILY', 'WEEKLY', 'MONTHLY', 'YEARLY'),
      weekdays.map((days) => `WEEKLY;BYDAY=${days}`),
      fc
        .tuple(fc.constantFrom(1, 2, 3, 4, -1), fc.constantFrom(...WEEKDAY_CODES))
        .map((it) => `MONTHLY;BYDAY=${it.join('')}`),
    ),
    fc.integer({ min: 1, max: 4 }),
  )
  .map(([rule, interval]) => `FREQ=${rule};INTERVAL=${interval}`);

it("agrees with ical.js's own iterator on the usual rules, wherever the window begins", () => {
  fc.assert(
    fc.property(usualRule, fc.nat(364), fc.nat(500), (rule, offset, skip) => {
      const start = wall('2027-01-01T09:00') + offset * DAY;
      const [from, to] = [start + skip * DAY, start + (skip + 200) * DAY];
      const iterator = ICAL.Recur.fromString(rule).iterator(
        ICAL.Time.fromJSDate(new Date(start), true),
      );
      const theirs = [];
      for (let time; (time = iterator.next().toUnixTime() * 1000) <= to;) {
        if (time > start && time >= from) theirs.push(time);
      }
      expect(expandRule(ruleOf(rule), start, from, to)).toEqual(theirs);
    }),
    { seed: 3, numRuns: 400 },
  );
});

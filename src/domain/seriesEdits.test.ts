import fc from 'fast-check';
import { expect, test } from 'vitest';
import { appointmentSchema, newAppointment, REPEAT_RULES, type Appointment } from './appointment';
import { holidayOn } from './holidays';
import { occurrencesBetween } from './occurrences';
import { applyDelete, applyEdit, SCOPES, scopesFor, undoDelete } from './seriesEdits';
import { DEFAULT_SETTINGS, defaultChoices } from './settings';
import { DAY, shiftDay } from './time';

const [FROM, TO] = [Date.parse('2027-01-01'), Date.parse('2027-08-01')];
const expand = (...records: Appointment[]) =>
  occurrencesBetween(
    records.filter(({ deleted }) => !deleted),
    FROM,
    TO,
  );

const series = fc
  .record({
    rule: fc.constantFrom(...REPEAT_RULES),
    weekdays: fc.uniqueArray(fc.integer({ min: 1, max: 7 }), { minLength: 1 }),
    skipHolidays: fc.boolean(),
    offset: fc.nat(60),
    length: fc.integer({ min: 21, max: 70 }),
    startMinute: fc.nat(1439),
    durationMinutes: fc.integer({ min: 1, max: 3000 }),
    zone: fc.constantFrom('Asia/Seoul', 'America/Los_Angeles'),
  })
  .map(({ rule, weekdays, skipHolidays, offset, length, ...when }) => {
    const day = shiftDay('2027-02-01', offset);
    const repeat = { rule, weekdays, skipHolidays, until: shiftDay(day, length) };
    const place = { name: 'Hall', address: '', lat: 37.5, lng: 127 };
    return newAppointment(
      'a',
      { title: 'Old', place, when: { ...when, day }, repeat },
      defaultChoices(DEFAULT_SETTINGS),
    );
  });

const check = (property) => fc.assert(property, { seed: 3, numRuns: 150 });
const isIn = (scope, index, chosen) =>
  scope === 'this' ? index === chosen : scope === 'all' || index >= chosen;

test('a series has exactly the dates that its rule names', () => {
  check(
    fc.property(series, (record) => {
      const { when, repeat } = record.event;
      const allowed = {
        daily: [1, 2, 3, 4, 5, 6, 7],
        weekdays: [1, 2, 3, 4, 5],
        weekly: repeat!.weekdays,
      }[repeat!.rule];
      const dates = [];
      for (let time = Date.parse(when.day); time <= Date.parse(repeat!.until!); time += DAY) {
        const date = new Date(time).toISOString().slice(0, 10);
        if (
          allowed.includes(new Date(time).getUTCDay() || 7) &&
          !(repeat!.skipHolidays && holidayOn(date))
        )
          dates.push(date);
      }
      expect(expand(record).map(({ when }) => when.day)).toEqual(dates);
    }),
  );
});

test('any window shows just the occurrences that overlap it', () => {
  check(
    fc.property(
      series,
      fc.integer({ min: FROM + 30 * DAY, max: FROM + 150 * DAY }),
      fc.nat(3 * DAY),
      (record, from, length) => {
        const overlapping = expand(record).filter(
          ({ start, end }) => start < from + length && end > from,
        );
        expect(occurrencesBetween([record], from, from + length)).toEqual(overlapping);
      },
    ),
  );
});

test('an edit changes its scope and nothing else', () => {
  check(
    fc.property(series, fc.nat(), fc.constantFrom(...SCOPES), (record, pick, scope) => {
      const before = expand(record);
      const chosen = pick % before.length;
      const when = { ...before[chosen].when, startMinute: 615 };
      const records = applyEdit(
        record,
        before[chosen],
        { event: { title: 'New', when }, choices: { level: 'L4' } },
        scope,
        'b',
      );
      const summary = ({ when, title, choices }) => [
        when.day,
        when.startMinute,
        title,
        choices.level,
      ];
      expect(expand(...records.map((it) => appointmentSchema.parse(it))).map(summary)).toEqual(
        before.map((it, index) =>
          isIn(scope, index, chosen) ? [it.when.day, 615, 'New', 'L4'] : summary(it),
        ),
      );
    }),
  );
});

test('a delete removes its scope, and undo restores it', () => {
  check(
    fc.property(series, fc.nat(), fc.constantFrom(...SCOPES), (record, pick, scope) => {
      const days = expand(record).map(({ originalDay }) => originalDay);
      const chosen = pick % days.length;
      const deleted = applyDelete(record, days[chosen], scope);
      expect(expand(deleted).map(({ originalDay }) => originalDay)).toEqual(
        days.filter((_, index) => !isIn(scope, index, chosen)),
      );
      expect(undoDelete(deleted, record, days[chosen], scope)).toEqual(record);
      const repeat = { ...record.event.repeat, until: '2020-01-01' };
      const endedElsewhere = { ...deleted, event: { ...deleted.event, repeat } };
      expect(undoDelete(endedElsewhere, record, days[chosen], scope).event.repeat).toEqual(repeat);
    }),
  );
});

test.each([
  ['daily', [], '03-10', '03-08', ['this']],
  ['weekdays', [], '03-10', '03-13', ['this']],
  ['weekdays', [], '03-12', '03-13', ['this']],
  ['weekly', [1, 3], '03-08', '03-10', ['this']],
  ['weekly', [1, 3], '03-10', '03-07', ['this']],
  ['weekly', [1, 3], '03-10', '03-11', SCOPES],
  ['weekly', [1, 3], '03-10', '03-09', SCOPES],
  ['weekdays', [], '03-01', '03-08', SCOPES],
  ['weekdays', [], '03-10', '03-10', SCOPES],
] as const)('%s %j: moving %s to %s can apply to %j', (rule, weekdays, from, to, scopes) => {
  const [record] = fc.sample(series, { seed: 3, numRuns: 1 });
  const when = { ...record.event.when, day: '2027-03-01' };
  const repeat = { rule, weekdays: [...weekdays], until: null, skipHolidays: false };
  const dates = expand({ ...record, event: { ...record.event, when, repeat } });
  const moved = dates.find(({ originalDay }) => originalDay === `2027-${from}`)!;
  const edit = { event: { when: { ...when, day: `2027-${to}` } }, choices: {} };
  expect(scopesFor(moved, edit)).toEqual(scopes);
});

test('a date that was moved off its day changes its time alone, so that it stays moved', () => {
  const [record] = fc.sample(series, { seed: 3, numRuns: 1 });
  const [first] = expand(record);
  const when = { ...first.when, day: shiftDay(first.originalDay, -1) };
  const [moved] = expand(
    ...applyEdit(record, first, { event: { when }, choices: {} }, 'this', 'b'),
  );
  const retimed = { event: { when: { ...when, startMinute: 600 } }, choices: {} };
  expect(scopesFor(moved, retimed)).toEqual(['this']);
  expect(scopesFor(moved, { event: { title: 'New' }, choices: {} })).toEqual(SCOPES);
});

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { ImportRefusal } from '@/domain/importing/limits';
import { calendar, meeting, vevent } from '../../test/support/icsText';
import { listIcs } from './ics';

const list = (...parts) => listIcs(Buffer.from(calendar(...parts)), '2027-01-01', '2028-01-01');
const starts = (...parts) => list(...parts).rows.map(({ start }) => start.slice(5, 16));

const CUSTOM_ZONE = `BEGIN:VTIMEZONE
TZID:Office
BEGIN:STANDARD
DTSTART:16010101T020000
TZOFFSETFROM:-0400
TZOFFSETTO:-0500
RRULE:FREQ=YEARLY;BYDAY=1SU;BYMONTH=11
END:STANDARD
BEGIN:DAYLIGHT
DTSTART:16010101T020000
TZOFFSETFROM:-0500
TZOFFSETTO:-0400
RRULE:FREQ=YEARLY;BYDAY=2SU;BYMONTH=3
END:DAYLIGHT
END:VTIMEZONE`;

it('lists events in order, in Seoul time, and all-day ones by date', () => {
  const { rows } = list(
    vevent('SUMMARY:저녁\\, 민지', 'DTSTART:20270309T100000Z', 'DURATION:PT1H30M'),
    vevent('SUMMARY:생일', 'DTSTART;VALUE=DATE:20270309'),
    meeting('Next year', '20280101T0000', ''),
  );
  expect(rows).toEqual([
    { title: '생일', start: '2027-03-09', end: '2027-03-10' },
    { title: '저녁, 민지', start: '2027-03-09T19:00:00+09:00', end: '2027-03-09T20:30:00+09:00' },
  ]);
});

describe('zones', () => {
  it.each([
    ['Korea Standard Time', '07-01T09:00'],
    ['대한민국 표준시', '07-01T09:00'],
    ['(UTC+09:00) 서울', '07-01T09:00'],
    ['Eastern Standard Time', '07-01T22:00'],
    ['(UTC-05:00) Eastern Time (US & Canada)', '07-01T22:00'],
    ['/mozilla.org/20070129_1/Europe/Berlin', '07-01T16:00'],
    ['Office', '07-01T22:00'],
  ])('reads 09:00 in %s', (zone, start) => {
    expect(starts(vevent(`DTSTART;TZID="${zone}":20270701T090000`), CUSTOM_ZONE)).toEqual([start]);
  });

  it.each(['013000', '023000'])(
    "follows a file's own zone through both changes of the clocks at %s",
    (time) => {
      const daily = (zone) =>
        starts(CUSTOM_ZONE, vevent(`DTSTART;TZID=${zone}:20270101T${time}`, 'RRULE:FREQ=DAILY'));
      expect(daily('Office')).toEqual(daily('America/New_York'));
    },
  );
});

describe('a series', () => {
  const weekly = (...more) =>
    meeting('Class', '20270301T0830', '', 'RRULE:FREQ=WEEKLY;COUNT=4', ...more);

  it('loses dates excluded in UTC or by date, and gains added ones', () => {
    expect(
      starts(
        weekly('EXDATE:20270307T233000Z', 'EXDATE;VALUE=DATE:20270315', 'RDATE:20270401T100000'),
      ),
    ).toEqual(['03-01T08:30', '03-22T08:30', '04-01T10:00']);
  });

  it('takes changes in any order, to one date or to all that follow', () => {
    const later = meeting(
      'Class',
      '20270316T0900',
      '',
      'RECURRENCE-ID;RANGE=THISANDFUTURE:20270315T083000',
    );
    const cancelled = meeting(
      'Class',
      '20270308T0830',
      '',
      'RECURRENCE-ID:20270308T083000',
      'STATUS:CANCELLED',
    );
    expect(starts(later, weekly(), cancelled)).toEqual([
      '03-01T08:30',
      '03-16T09:00',
      '03-23T09:00',
    ]);
  });
});

it('keeps the newest revision of an event, and different events that share a UID', () => {
  expect(
    starts(
      meeting('A', '20270309T1600', '', 'SEQUENCE:10'),
      meeting('A', '20270309T1500', '', 'SEQUENCE:9'),
    ),
  ).toEqual(['03-09T16:00']);
  expect(starts(meeting('A', '20270309T1600', ''), meeting('A', '20270310T1500', ''))).toHaveLength(
    2,
  );
});

it("does not take an alarm's fields for the event's", () => {
  const alarm = 'BEGIN:VALARM\r\nSUMMARY:Alarm\r\nDURATION:PT5M\r\nEND:VALARM';
  expect(list(vevent(alarm, 'SUMMARY:Lunch', 'DTSTART:20270309T120000')).rows).toMatchObject([
    { title: 'Lunch', end: '2027-03-09T12:00:00+09:00' },
  ]);
});

it.each([
  ['time', vevent('SUMMARY:Bad', 'DTSTART:20270230T090000')],
  ['time', vevent('SUMMARY:Bad', 'DTSTART:tomorrow')],
  ['time', vevent('SUMMARY:Bad')],
  ['time', vevent('SUMMARY:Bad', 'DTSTART:20270309T090000', 'DTEND:20270308T090000')],
  ['zone', vevent('SUMMARY:Bad', 'DTSTART;TZID=Nowhere:20270309T090000')],
  ['rule', vevent('SUMMARY:Bad', 'DTSTART:20270309T090000', 'RRULE:FREQ=SOMETIMES')],
  ['rule', vevent('SUMMARY:Bad', 'DTSTART:20270309T090000', 'RRULE:RSCALE=DANGI;FREQ=YEARLY')],
  ['tooFrequent', vevent('SUMMARY:Bad', 'DTSTART:20270309T090000', 'RRULE:FREQ=SECONDLY')],
  ['cutOff', 'BEGIN:VEVENT\r\nSUMMARY:Bad\r\nDTSTART:20270309T090000'],
])('reports a fault of %s, and reads the events around it', (fault, bad) => {
  const { rows, broken } = list(
    meeting('A', '20270309T1500', ''),
    bad,
    meeting('B', '20270310T1500', ''),
  );
  expect(rows.map(({ title }) => title)).toEqual(['A', 'B']);
  expect(broken).toEqual([{ title: 'Bad', fault }]);
});

describe('a file as it was really saved', () => {
  const clean = calendar(
    CUSTOM_ZONE,
    meeting('수업 시간', '20270301T0830', '신촌', 'DURATION:PT1H', 'RRULE:FREQ=WEEKLY;COUNT=4'),
    vevent('DTSTART;TZID=Office:20270701T090000'),
  );
  const read = (text) => listIcs(Buffer.from(text), '2027-01-01', '2028-01-01');

  it.each([
    ['a byte-order mark', `\uFEFF${clean}`],
    ['bare carriage returns', clean.replace(/\r?\n/g, '\r')],
    ['empty lines', clean.replace(/\r?\n/g, '\r\n\r\n')],
    ['trailing spaces', clean.replace(/\r?\n/g, ' \n')],
    [
      'folded lines',
      clean.replace('수업 시간', '수업 \r\n 시간').replace('WEEKLY', 'WEE\r\n\tKLY'),
    ],
    ['lower-case names', clean.replace(/^[A-Z]+/gm, (name) => name.toLowerCase())],
    ['a stray line', clean.replace('LOCATION', 'see you there\r\nLOCATION')],
    ['two copies', clean + clean],
  ])('reads the same with %s', (_, text) => expect(read(text)).toEqual(read(clean)));

  it('is refused when it is no calendar', () =>
    expect(() => read('title,start\nA,B')).toThrow(ImportRefusal));

  it('never throws, whatever part of it is damaged', () => {
    const damage = fc.tuple(
      fc.integer({ min: 20, max: clean.length }),
      fc.nat(12),
      fc.constantFrom('', '9', '0000', '99999999999', '\n', ';', ':', '"', '-', '=', ','),
    );
    fc.assert(
      fc.property(fc.array(damage, { maxLength: 4 }), (edits) => {
        const text = edits.reduce(
          (it, [at, length, put]) => it.slice(0, at) + put + it.slice(at + length),
          clean,
        );
        for (const { start, end } of read(text).rows) expect(end >= start).toBe(true);
      }),
      { seed: 4, numRuns: 1000 },
    );
  });
});

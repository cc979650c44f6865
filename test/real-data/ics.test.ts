import { existsSync, readFileSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { newAppointment } from '@/domain/appointment';
import { readIcs } from '@/domain/ics/read';
import { batchFromIcs } from '@/domain/importing/fromIcs';
import { finish } from '@/domain/importing/job';
import { windowAt } from '@/domain/importing/source';
import { occurrencesBetween } from '@/domain/occurrences';
import { dayOf, SEOUL, seoulIso } from '@/domain/time';
import { listIcs } from '../../tools/query/ics';
import { referenceFile } from './data';

const read = (name) => readFileSync(referenceFile(`ics/${name}`));
const hasFiles = existsSync(referenceFile('ics/expected.json'));
const files = Object.entries(hasFiles ? JSON.parse(read('expected.json')) : {});

/** Where ical.js and node-ical differ: the one that is right, and the starts that both of them lack. */
const DECIDED = {
  // A TZID names its zone even when the file does not define it.
  'apple__tentative-apple-calendar': ['node-ical'],
  'google__example-rrule': ['node-ical'],
  'google__google-recurrence-order': ['node-ical'],
  outlook__issue_27_t1: ['node-ical'],
  thunderbird__issue_107_omitting_last_event: ['node-ical'],
  // A date that lacks VALUE=DATE is still a date.
  'apple__mixed-timezone-handling': ['node-ical'],
  'google__biweekly-exdate-until': ['node-ical'],
  // RFC 5545 3.8.4.4: a changed occurrence replaces its original, with its own value type.
  apple__Australian32Holidays: ['node-ical'],
  thunderbird__recurring_events_changed_duration: ['ical.js'],
  // 3.8.5.1: EXDATE applies in the file's own zone.
  'outlook__outlook-custom-tz-exdate': ['ical.js'],
  // 3.8.5.3: DTSTART is the first instance, even off the rule's weekdays.
  'outlook__Office-2012-owa': ['node-ical', '2020-11-03T03:30+09:00'],
  // 3.3.10: UNTIL is inclusive, whether it is a date or the author's midnight in UTC.
  other__issue_75_range_parameter: ['ical.js', '2025-09-21T23:22+09:00'],
  outlook__exchange_whole_day_moved_recurrence: ['node-ical', '2026-08-18'],
  outlook__issue_28_rrule_with_UTC_endinginZ: ['node-ical', '2020-09-17', '2020-09-24'],
};

describe.skipIf(!hasFiles)("other calendars' files", () => {
  it('are all there', () => expect(files).toHaveLength(40));

  it.each(files)('reads %s', (name, answer) => {
    const [parser, ...lacking] = answer.agree ? ['starts'] : DECIDED[name.replace('.ics', '')];
    const { rows, broken } = listIcs(read(name), answer.from, answer.toExclusive);
    expect(broken).toEqual([]);
    expect(rows.map(({ start }) => start.replace(/:\d\d\+/, '+'))).toEqual(
      [...answer[parser], ...lacking].sort(),
    );
  });

  it.each(files)('makes appointments at the times in %s', (name, answer) => {
    const first = listIcs(read(name), answer.from, answer.toExclusive).rows[0].start;
    const window = windowAt(Date.parse(first), SEOUL);
    const { items } = finish(
      batchFromIcs(finish(readIcs(read(name), SEOUL)), {
        ...window,
        untitled: '?',
        lastSeen: () => undefined,
      }),
    );
    const appointments = items.map(({ key, event }) => ({
      ...newAppointment(key, event, {}),
      exceptions: event.exceptions,
      skipped: event.skipped,
    }));
    const { rows } = listIcs(read(name), window.today, dayOf(window.to, SEOUL));
    expect(
      occurrencesBetween(appointments, window.from, window.to).map(({ start }) =>
        seoulIso(start).slice(0, 16),
      ),
    ).toEqual(
      rows.filter(({ start }) => start.includes('T')).map(({ start }) => start.slice(0, 16)),
    );
  });
});

import ICAL from 'ical.js';
import {
  isAttending,
  type Appointment,
  type EventFields,
  type Repeat,
  type When,
} from '../appointment';
import { holidayOn } from '../holidays';
import type { Job } from '../importing/job';
import { uidOfAppointment } from '../importing/keys';
import { backupSchema } from '../importing/source';
import { firstRepeatDay, occurrenceOn } from '../occurrences';
import type { Place } from '../place';
import { DAY, instantAt, MINUTE, minuteText, shiftDay, type Day, type Instant } from '../time';
import type { Property } from './blocks';
import { RECORD_PROPERTY, WEEKDAY_CODES, type Wall } from './event';
import { dayAt, namedZone } from './zones';

type Component = [name: string, properties: Property[], children: Component[]];

/** How far ahead holidays and changes of offset are spelt out for other calendars. */
const YEARS_AHEAD = 10 * 366 * DAY;
const LINE_END = '\r\n';

const wallText = (wall: Wall): string => new Date(wall).toISOString().slice(0, 19);
const utcText = (instant: Instant): string => `${wallText(instant)}Z`;
const text = (name: string, value: string): Property => [name, {}, 'text', value];

function timeOn(name: string, day: Day, { startMinute, zone }: When): Property {
  return [name, { tzid: zone }, 'date-time', `${day}T${minuteText(startMinute)}:00`];
}

export function locationOf({ name, address }: Place): string {
  return address && address !== name ? `${name}, ${address}` : name;
}

function describe({ title, place, when }: Omit<EventFields, 'repeat'>): Property[] {
  const zone = namedZone(when.zone);
  const end = instantAt(when.day, when.startMinute, when.zone) + when.durationMinutes * MINUTE;
  // An hour that the clocks repeat can be named only in UTC.
  const isPlain = zone.toInstant(zone.toWall(end)) === end;
  return [
    text('summary', title),
    timeOn('dtstart', when.day, when),
    isPlain
      ? ['dtend', { tzid: when.zone }, 'date-time', wallText(zone.toWall(end))]
      : ['dtend', {}, 'date-time', utcText(end)],
    text('location', locationOf(place)),
    ['geo', {}, 'float', [place.lat, place.lng]],
  ];
}

function ruleOf({ rule, weekdays, until }: Repeat, when: When): Property {
  const byday = (rule === 'weekly' ? weekdays : [1, 2, 3, 4, 5]).map(
    (weekday) => WEEKDAY_CODES[weekday - 1],
  );
  const ending = until && { until: utcText(instantAt(until, when.startMinute, when.zone)) };
  return [
    'rrule',
    {},
    'recur',
    { ...(rule === 'daily' ? { freq: 'DAILY' } : { freq: 'WEEKLY', byday }), ...ending },
  ];
}

/** The dates that the user deleted, and the holidays that the series skips. */
function excludedDays({ event, skipped }: Appointment, plain: Repeat, now: Instant): Day[] {
  const days = new Set(Object.keys(skipped));
  const last = dayAt(now + YEARS_AHEAD);
  let day = event.repeat?.skipHolidays ? firstRepeatDay(plain, event.when.day) : undefined;
  for (; day && day <= last; day = firstRepeatDay(plain, shiftDay(day, 1))) {
    if (holidayOn(day)) days.add(day);
  }
  return [...days].sort();
}

function eventsOf(appointment: Appointment, now: Instant): Component[] {
  const { event } = appointment;
  const { when } = event;
  const vevent = (...properties: Property[]): Component => [
    'vevent',
    [
      text('uid', uidOfAppointment(appointment.id)),
      ['dtstamp', {}, 'date-time', utcText(now)],
      ...properties,
    ],
    [],
  ];
  const record = text(RECORD_PROPERTY, JSON.stringify(backupSchema.parse(appointment)));
  if (!event.repeat) return [vevent(...describe(event), record)];

  const plain = { ...event.repeat, skipHolidays: false };
  // To other calendars DTSTART is an occurrence, whatever the rule says.
  const day = firstRepeatDay(plain, when.day);
  if (!day) return [];
  const excluded = excludedDays(appointment, plain, now).map((date) =>
    timeOn('exdate', date, when),
  );
  const changed = Object.keys(appointment.exceptions).flatMap(
    (date) => occurrenceOn(appointment, date) ?? [],
  );
  return [
    vevent(
      ...describe({ ...event, when: { ...when, day } }),
      ruleOf(plain, when),
      ...excluded,
      record,
    ),
    ...changed.map((occurrence) =>
      vevent(timeOn('recurrence-id', occurrence.originalDay, when), ...describe(occurrence)),
    ),
  ];
}

function zoneDefinition(name: string, from: Instant, to: Instant): Component {
  const zone = namedZone(name);
  const offsetAt = (instant: Instant): number => zone.toWall(instant) - instant;
  const offset = (property: string, value: number): Property => [
    property,
    {},
    'utc-offset',
    `${value < 0 ? '-' : '+'}${minuteText(Math.abs(value) / MINUTE)}`,
  ];
  const observance = (at: Instant): Component => {
    const [before, after] = [offsetAt(at - MINUTE), offsetAt(at)];
    return [
      after > before ? 'daylight' : 'standard',
      [
        ['dtstart', {}, 'date-time', wallText(at + before)],
        offset('tzoffsetfrom', before),
        offset('tzoffsetto', after),
      ],
      [],
    ];
  };
  const observances = [observance(from)];
  for (let week = from; week < to; week += 7 * DAY) {
    let [early, late] = [week, week + 7 * DAY];
    if (offsetAt(early) === offsetAt(late)) continue;
    while (late - early > MINUTE) {
      const middle = early + Math.floor((late - early) / 2 / MINUTE) * MINUTE;
      if (offsetAt(middle) === offsetAt(early)) early = middle;
      else late = middle;
    }
    observances.push(observance(late));
  }
  return ['vtimezone', [text('tzid', name)], observances];
}

/**
 * The appointments that the user attends, as iCalendar text. Any calendar can read the events, and
 * each also carries its whole record, with the user's choices, for this app to read back.
 */
export function* writeIcs(appointments: readonly Appointment[], now: Instant): Job<string> {
  const write = (component: Component): string =>
    ICAL.stringify.component(component, ICAL.design.icalendar);
  const events: string[] = [];
  const firstUse = new Map<string, Instant>();
  let done = 0;
  for (const appointment of appointments) {
    yield done++ / appointments.length;
    if (!isAttending(appointment)) continue;
    events.push(...eventsOf(appointment, now).map(write));
    for (const { when } of [appointment.event, ...Object.values(appointment.exceptions)]) {
      if (when)
        firstUse.set(
          when.zone,
          Math.min(firstUse.get(when.zone) ?? Infinity, Date.parse(when.day) - DAY),
        );
    }
  }
  const zones = [...firstUse].map(([name, from]) =>
    write(zoneDefinition(name, from, now + YEARS_AHEAD)),
  );
  return [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Seulseul//Calendar//KO',
    ...zones,
    ...events,
    'END:VCALENDAR',
    '',
  ].join(LINE_END);
}

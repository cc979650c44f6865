import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { getISODay } from 'date-fns/getISODay';

/** Epoch milliseconds. */
export type Instant = number;
/** A calendar date, `2027-03-09`. Dates compare as strings. */
export type Day = string;

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;
export const MINUTES_PER_DAY = 1440;
export const SEOUL = 'Asia/Seoul';

const SEOUL_OFFSET = 9 * HOUR;
/** Every zone changes its offset on a quarter hour. */
const OFFSET_STEP = 15 * MINUTE;

interface ZoneReader {
  format: Intl.DateTimeFormat;
  offsets: Map<number, number>;
}
const zoneReaders = new Map<string, ZoneReader>();

function readerFor(zone: string): ZoneReader {
  let reader = zoneReaders.get(zone);
  if (!reader) {
    const format = new Intl.DateTimeFormat('en-US', {
      timeZone: zone,
      hour12: false,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
    });
    reader = { format, offsets: new Map() };
    zoneReaders.set(zone, reader);
  }
  return reader;
}

// Reads the wall clock, because Hermes lacks the `longOffset` format that @date-fns/tz needs.
function offsetAt(instant: Instant, zone: string): number {
  if (zone === SEOUL) return SEOUL_OFFSET;
  const { format, offsets } = readerFor(zone);
  const step = Math.floor(instant / OFFSET_STEP) * OFFSET_STEP;
  let offset = offsets.get(step);
  if (offset === undefined) {
    const [month, day, year, hour, minute] = format.format(step).split(/\D+/).map(Number);
    offset = Date.UTC(year, month - 1, day, hour % 24, minute) - step;
    offsets.set(step, offset);
  }
  return offset;
}

export function isZone(zone: string): boolean {
  try {
    return Number.isFinite(offsetAt(0, zone));
  } catch {
    return false;
  }
}

const pad = (value: number, width = 2): string => String(value).padStart(width, '0');
const joinDay = (year: number, monthIndex: number, date: number): Day =>
  `${pad(year, 4)}-${pad(monthIndex + 1)}-${pad(date)}`;

export function dayOf(instant: Instant, zone: string): Day {
  const wall = new Date(instant + offsetAt(instant, zone));
  return joinDay(wall.getUTCFullYear(), wall.getUTCMonth(), wall.getUTCDate());
}

export function minuteOfDay(instant: Instant, zone: string): number {
  const wall = new Date(instant + offsetAt(instant, zone));
  return wall.getUTCHours() * 60 + wall.getUTCMinutes();
}

/** As in RFC 5545, a skipped wall time moves forward and a repeated one means its first. */
export function instantAt(day: Day, minute: number, zone: string): Instant {
  const wall = Date.parse(day) + minute * MINUTE;
  const before = offsetAt(wall - DAY, zone);
  if (offsetAt(wall - before, zone) === before) return wall - before;
  const after = offsetAt(wall + DAY, zone);
  return offsetAt(wall - after, zone) === after ? wall - after : wall - before;
}

/** From its midnight to the next. */
export function spanOfDay(day: Day, zone: string): [Instant, Instant] {
  return [instantAt(day, 0, zone), instantAt(day, MINUTES_PER_DAY, zone)];
}

export function minuteText(minute: number): string {
  return `${pad(Math.floor(minute / 60) % 24)}:${pad(minute % 60)}`;
}

/** `14:05` */
export function clockText(instant: Instant, zone: string): string {
  return minuteText(minuteOfDay(instant, zone));
}

/** `2027-03-09T14:05:00+09:00` */
export function seoulIso(instant: Instant): string {
  return `${new Date(instant + SEOUL_OFFSET).toISOString().slice(0, 19)}+09:00`;
}

export function floorToMinute(instant: Instant): Instant {
  return Math.floor(instant / MINUTE) * MINUTE;
}

/** Noon of that date on the computer's own calendar, which is what date-fns works on. */
export function dayToDate(day: Day): Date {
  const [year, month, date] = day.split('-').map(Number);
  return new Date(year, month - 1, date, 12);
}

export function dateToDay(date: Date): Day {
  return joinDay(date.getFullYear(), date.getMonth(), date.getDate());
}

export function shiftDay(day: Day, days: number): Day {
  return dateToDay(addDays(dayToDate(day), days));
}

export function daysBetween(from: Day, to: Day): number {
  return differenceInCalendarDays(dayToDate(to), dayToDate(from));
}

/** Monday is 1 and Sunday is 7. */
export function weekdayOf(day: Day): number {
  return getISODay(dayToDate(day));
}

import ICAL from 'ical.js';
import { z } from 'zod';
import {
  EventError,
  WEEKDAY_CODES,
  type IcsEvent,
  type Rule,
  type Stamp,
  type Zone,
} from './event';

export const UTC: Zone = { name: 'UTC', toInstant: (wall) => wall, toWall: (instant) => instant };

/** ical.js leaves `T::` after a date that is not marked as one. */
const STAMP = /^(\d{4})-(\d\d)-(\d\d)(?:T::|T([01]\d|2[0-4]):([0-5]\d):([0-6]\d)?(Z)?)?$/;

export function readStamp(value: unknown): Stamp {
  const match = STAMP.exec(String(value));
  if (!match) throw new EventError('time');
  const midnight = Date.UTC(+match[1], +match[2] - 1, +match[3]);
  if (new Date(midnight).getUTCMonth() !== +match[2] - 1) throw new EventError('time');
  if (!match[4]) return { wall: midnight, isDate: true };
  const seconds = +match[4] * 3600 + +match[5] * 60 + Number(match[6] ?? 0);
  return { wall: midnight + seconds * 1000, zone: match[7] ? UTC : undefined, isDate: false };
}

export function readDuration(value: unknown): IcsEvent['length'] {
  try {
    const { weeks, days, hours, minutes, seconds } = ICAL.Duration.fromString(String(value));
    return { days: weeks * 7 + days, milliseconds: (hours * 3600 + minutes * 60 + seconds) * 1000 };
  } catch {
    throw new EventError('time');
  }
}

const listOf = <T>(item: z.ZodType<T>) =>
  z.preprocess((value) => [...new Set([value].flat())], z.array(item)).optional();
const numbers = listOf(z.number()).transform((list) => list?.sort((a, b) => a - b));

const ruleSchema = z.object({
  freq: z.string(),
  interval: z.number().min(1).default(1),
  count: z.number().min(0).optional(),
  until: z.string().optional(),
  /** ical.js counts from Sunday. */
  wkst: z.number().default(2),
  // A lunar birthday read as a solar one would fall on the wrong day.
  rscale: z.literal('GREGORIAN').optional(),
  byday: listOf(z.string()),
  bymonth: numbers,
  bymonthday: numbers,
  byyearday: numbers,
  byweekno: numbers,
  byhour: numbers,
  byminute: numbers,
  bysetpos: numbers,
});

export function readRule(value: unknown): Rule {
  const { data } = ruleSchema.safeParse(value);
  if (!data) throw new EventError('rule');
  return {
    freq: data.freq,
    interval: data.interval,
    count: data.count || undefined,
    until: data.until ? readStamp(data.until) : undefined,
    weekStart: data.wkst - 1 || 7,
    byDay: data.byday?.map((code) => ({
      weekday: WEEKDAY_CODES.indexOf(code.slice(-2)) + 1,
      nth: Number(code.slice(0, -2)),
    })),
    byMonth: data.bymonth,
    byMonthDay: data.bymonthday,
    byYearDay: data.byyearday,
    byWeekNo: data.byweekno,
    byHour: data.byhour,
    byMinute: data.byminute,
    bySetPos: data.bysetpos,
  };
}

import { MAX_TITLE, type Repeat } from '../appointment';
import { firstRepeatDay } from '../occurrences';
import { MAX_PLACE_NAME } from '../place';
import { clipText } from '../importing/text';
import {
  dayOf,
  minuteOfDay,
  MINUTES_PER_DAY,
  shiftDay,
  weekdayOf,
  type Day,
  type Instant,
} from '../time';
import { takeDate } from './dates';
import { GAP, guessed, Line, type Reading } from './line';
import { takePlaceAndTitle } from './placeAndTitle';
import { takeRepeat } from './repeats';
import { takeTimes } from './times';

export const MAX_LINE_LENGTH = 300;
const NOON = MINUTES_PER_DAY / 2;

/** What a line says. Whatever it leaves open is absent. */
export interface QuickAdd {
  title?: Reading<string>;
  day?: Reading<Day>;
  startMinute?: Reading<number>;
  durationMinutes?: Reading<number>;
  repeat?: Reading<Repeat>;
  placeQuery?: Reading<string>;
  /** The line asks for a repeat that appointments cannot have, such as every other week. */
  unsupportedRepeat?: boolean;
}

interface Context {
  now: Instant;
  zone: string;
  /** Whether a word names a place that the user has been to. */
  isKnownPlace?: (name: string) => boolean;
}

function tidy(text: string): string {
  return (
    text
      .normalize('NFC')
      .replace(/[！-～]/g, (wide) => wide.normalize('NFKC'))
      // A copied KakaoTalk message begins with its sender and the time it was sent.
      .replace(/^\[[^\]\n]*\] \[[^\]\n]*\d:\d\d[^\]\n]*\]/gm, '')
      .replace(/https?:\/\/\S+|[\r\n]+/g, ` ${GAP} `)
      // In "7시 말고 8시", the first is what was turned down.
      .replace(/[^\s¦]+(?: 반)? ?(?:말고|아니고) /g, '')
      .replace(/[–—∼〜]/g, '~')
      .replace(/’/g, "'")
      .replace(/\s+/g, ' ')
  );
}

function clipped(
  reading: Reading<string> | undefined,
  length: number,
): Reading<string> | undefined {
  return reading && { ...reading, value: clipText(reading.value, length) };
}

/** Reads one line of Korean or English. A line over `MAX_LINE_LENGTH` gives nothing. */
export function parseQuickAdd(
  text: string,
  { now, zone, isKnownPlace = () => false }: Context,
): QuickAdd {
  if (text.length > MAX_LINE_LENGTH) return {};
  const [today, nowMinute] = [dayOf(now, zone), minuteOfDay(now, zone)];
  const line = new Line(tidy(text));

  const times = takeTimes(line, nowMinute);
  const rule = takeRepeat(line, today);
  let repeat = rule === 'unsupported' ? undefined : rule;
  let { start } = times;
  const earliest = (): Day => (start && start.value < nowMinute ? shiftDay(today, 1) : today);
  let day = takeDate(line, today, earliest());

  // At noon, "9 o'clock today" is in the evening.
  const mayBeToday = !repeat && (day === undefined || day?.value === today);
  if (start && times.eitherHalf && mayBeToday && start.value < Math.min(nowMinute, NOON)) {
    if (start.value + NOON >= nowMinute) start = guessed(start.value + NOON);
  }
  if (day === undefined && (start || repeat))
    day = { value: earliest(), sure: !!times.fromNow || !!repeat?.sure };

  const daysOver = Math.floor((start?.value ?? 0) / MINUTES_PER_DAY);
  if (day && repeat) {
    const { rule: kind, weekdays: named } = repeat.value;
    const weekdays = (kind === 'weekly' && !named.length ? [weekdayOf(day.value)] : named)
      .map((weekday) => ((weekday + daysOver - 1) % 7) + 1)
      .sort();
    repeat = { ...repeat, value: { ...repeat.value, weekdays } };
  }
  if (day) {
    const from = shiftDay(day.value, daysOver);
    day = { ...day, value: (repeat && firstRepeatDay(repeat.value, from)) ?? from };
  }

  const { title, placeQuery } = takePlaceAndTitle(line, isKnownPlace);
  return {
    title: clipped(title, MAX_TITLE),
    day: day ?? undefined,
    startMinute: start && { ...start, value: start.value % MINUTES_PER_DAY },
    durationMinutes: times.length,
    repeat,
    placeQuery: clipped(placeQuery, MAX_PLACE_NAME),
    unsupportedRepeat: rule === 'unsupported',
  };
}

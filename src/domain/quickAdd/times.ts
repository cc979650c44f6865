import { MINUTES_PER_DAY } from '../time';
import {
  ENGLISH_NUMBER,
  GAP,
  KOREAN_NUMBER,
  numberFrom,
  pattern,
  sure,
  WORD_START,
  type Line,
  type Reading,
} from './line';
import { ENGLISH_WEEKDAY } from './weekdays';

const HALF_DAY = MINUTES_PER_DAY / 2;

const KOREAN_PERIOD = '오전|오후|아침|점심|저녁|새벽|낮|밤';
const ENGLISH_PERIOD = String.raw`[ap]\.?m\b\.?|(?:in the|this) (?:morning|afternoon|evening)|at night`;
const KOREAN_CLOCK = String.raw`(?:\d\d?|${KOREAN_NUMBER})\s?시(?!간|청|장|험)(?:\s?반(?![가-힣])|\s?반(?=에|쯤|까지|부터|경)|\s?\d\d?\s?분|\s?[0-5]\d(?![\d가-힣/.:a-z]))?`;
/** What shows that a number after "저녁" or "~" is no hour. */
const COUNTED = String.raw`[/.]\d|[명인번층호차월일개분]|\s?시간`;
const CLOCK = String.raw`(?:(?:${KOREAN_PERIOD}|\b[ap]m)\s?)?(?:${KOREAN_CLOCK}|(?:(?:half past|quarter (?:past|to))\s)?(?:\d\d?(?::\d\d){1,2}|\d\d?\.\d\d(?=\s?[ap]m)|\d\d?(?!${COUNTED})|\b(?:${ENGLISH_NUMBER})\b)(?!\d)(?:\s?o'?clock|-?ish\b)?(?:\s?(?:${ENGLISH_PERIOD}))?|정오|자정|\bnoon\b|\bmidnight\b)`;
const LEAD = String.raw`(\b(?:at|from|around|by)\s|@\s?)?(?<![\d:/])(?<!\d[.-])`;
const TAIL = String.raw`(?:\s?(?:까지|부터|쯤에?|경에?|정각에?|에는?|엔)(?![가-힣])|\ssharp\b)?`;
const RANGE = pattern`${LEAD}(${CLOCK})\s?(?:[~-]|부터|에서|to|until|till?)\s?(?:(?:익일|다음\s?날)\s?)?(${CLOCK})(?!\s?시간)${TAIL}`;
const SINGLE = pattern`${LEAD}(${CLOCK})${TAIL}`;

const KOREAN_SPAN = String.raw`(?:(\d\d?(?:\.5)?|${KOREAN_NUMBER})\s?시간(?:\s?(반)|\s?(\d\d?)\s?분)?|(\d{1,3})\s?분)`;
const ENGLISH_SPAN = String.raw`(?:(\d\d?(?:\.\d+)?|an?|${ENGLISH_NUMBER})\s?(?:hours?|hrs?|h)(?:( and a half)|\s?(\d\d?)\s?(?:minutes?|mins?|m))?|(\d{1,3})\s?(?:minutes?|mins?))\b`;
const FROM_NOW = [
  pattern`${WORD_START}${KOREAN_SPAN}\s?(?:뒤|후)에?`,
  pattern`\bin\s${ENGLISH_SPAN}`,
];
const LENGTH = [
  pattern`${WORD_START}${KOREAN_SPAN}(?:\s?(?:동안|정도|간))?(?![가-힣])`,
  pattern`\b(?:for\s|(?=\d))${ENGLISH_SPAN}`,
];
const LOOSE_PERIOD = pattern`${WORD_START}(오전|오후|새벽|밤|낮|(?:this |in the )?(?:morning|afternoon|evening)|(?<=(?:day|tomorrow)\s)night)에?(?=\s*(?:${GAP}|$))`;
const HOUR = new RegExp(String.raw`\d+|${KOREAN_NUMBER}|\b(?:${ENGLISH_NUMBER})\b`, 'i');
const BARE_NUMBER = new RegExp(String.raw`^(?:\d+|${ENGLISH_NUMBER})$`, 'i');
/** What may follow "at 7" when that is a time, and not the start of "at 7 Eleven". */
const AFTER_BARE_HOUR =
  /^\s*(?:$|[,.!?@¦]|(?:at|in|on|near|with|for|to|this|next|every|tmr|mon|tue|wed|thu|fri|sat|sun))/i;

const BEFORE_BARE_HOUR = new RegExp(
  String.raw`\b(?:${ENGLISH_WEEKDAY}|today|tonight|tomorrow)\s$`,
  'i',
);
const STARTS_DATE = /^(?:\S|\s(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec))/i;

type Period = 'am' | 'pm' | 'midday' | 'night';
const PERIOD_WORDS: [Period, RegExp][] = [
  ['am', /오전|아침|새벽|(?<![a-z])a\.?m\b|morning/i],
  ['night', /밤|night/i],
  ['pm', /오후|저녁|(?<![a-z])p\.?m\b|afternoon|evening/i],
  ['midday', /점심|낮/],
];
const PERIOD_HINTS: [Period, RegExp][] = [
  ['am', /조찬|조식|조조|출근|등교|등산|breakfast|hik(?:e|ing)/i],
  [
    'pm',
    /회식|(?<![가-힣])술|맥주|치맥|한잔|뒤풀이|야식|심야|퇴근|송년회|파티|dinner|drinks|beer|party/i,
  ],
  [
    'midday',
    /브런치|수업|강의|시험|검진|회의|미팅|비행기|평일|lunch|brunch|class|exam|meeting|flight|weekday/i,
  ],
];
const periodIn = (text: string, words = PERIOD_WORDS): Period | undefined =>
  words.find(([, search]) => search.test(text))?.[0];

const SPOKEN_MINUTES: [RegExp, number][] = [
  [/반|half past/i, 30],
  [/quarter past/i, 15],
  [/quarter to/i, -15],
];

interface Clock {
  minute: number;
  period?: Period;
  /** Written on the 24-hour clock, so it needs no morning or evening. */
  exact: boolean;
}

function readClock(text: string): Clock | undefined {
  if (/정오|\bnoon/i.test(text)) return { minute: HALF_DAY, exact: true };
  if (/자정|midnight/i.test(text)) return { minute: MINUTES_PER_DAY, exact: true };
  const written = HOUR.exec(text);
  if (!written) return undefined;
  const hour = numberFrom(written[0]);
  const after = text.slice(written.index + written[0].length);
  const spoken = SPOKEN_MINUTES.find(([search]) => search.test(text));
  const minutes = spoken?.[1] ?? Number(/\d+/.exec(after) ?? 0);
  if (hour > 24 || minutes > 59 || hour * 60 + minutes < 0) return undefined;
  const period = periodIn(text);
  const exact = hour > 12 || (!period && written[0].startsWith('0'));
  return { minute: hour * 60 + minutes, period, exact };
}

/** Passes the end of the day for the small hours of that day's night. */
function inPeriod({ minute, exact }: Clock, period: Period | undefined): number {
  if (exact) return minute;
  const morning = minute % HALF_DAY;
  if (period === 'am') return morning;
  if (period === 'pm') return morning + HALF_DAY;
  if (period === 'night') return morning + (morning < 5 * 60 ? MINUTES_PER_DAY : HALF_DAY);
  // People meet at 8 in the evening, and have classes and flights at 8 in the morning.
  return morning < (period === 'midday' ? 8 : 9) * 60 ? morning + HALF_DAY : morning;
}

/** Minutes from `start` until the clock next reads `end`. */
function minutesUntil(start: number, end: Clock): number {
  const cycle = end.exact || end.period ? MINUTES_PER_DAY : HALF_DAY;
  return (inPeriod(end, end.period) - start + 2 * MINUTES_PER_DAY) % cycle || cycle;
}

function takeSpan(line: Line, [korean, english]: RegExp[]): number | undefined {
  const read = ([, hours = '0', half, minutes, onlyMinutes]: string[]): number | undefined =>
    Math.round(numberFrom(hours) * 60) + (half ? 30 : Number(minutes ?? onlyMinutes ?? 0)) ||
    undefined;
  return line.take(korean, read) ?? line.take(english, read);
}

function takeClocks(line: Line): { from: Clock; to?: Clock } | undefined {
  return (
    line.take(RANGE, ([, lead, first, second]) => {
      if (!lead && BARE_NUMBER.test(first) && BARE_NUMBER.test(second)) return undefined;
      const [from, to] = [readClock(first), readClock(second)];
      return from && to && { from, to };
    }) ??
    line.take(SINGLE, ([, , text]) => {
      const from = BARE_NUMBER.test(text) ? undefined : readClock(text);
      return from && { from };
    }) ??
    line.take(SINGLE, ({ 0: whole, 1: lead, 2: text, index, input }) => {
      const [before, after] = [input.slice(0, index), input.slice(index + whole.length)];
      const isHour = BEFORE_BARE_HOUR.test(before)
        ? !!lead || (+text <= 12 && !STARTS_DATE.test(after))
        : !!lead && AFTER_BARE_HOUR.test(after);
      const from = isHour ? readClock(text) : undefined;
      return from && { from };
    })
  );
}

export interface Times {
  /** Minutes from the start of the named day, so "Friday night at 1" is past 24 hours. */
  start?: Reading<number>;
  length?: Reading<number>;
  /** Nothing in the line says whether the hour is before or after noon. */
  eitherHalf?: boolean;
  fromNow?: boolean;
}

export function takeTimes(line: Line, nowMinute: number): Times {
  const clocks = takeClocks(line);
  const wait = clocks ? undefined : takeSpan(line, FROM_NOW);
  const span = clocks?.to ? undefined : takeSpan(line, LENGTH);
  const length = span ? sure(span) : undefined;
  if (!clocks) return wait ? { start: sure(nowMinute + wait), length, fromNow: true } : { length };

  const { from, to } = clocks;
  const stated =
    line.take(LOOSE_PERIOD, ([, word]) => from.period ?? periodIn(word)) ??
    from.period ??
    (/\btonight\b/i.test(line.rest) ? 'night' : undefined);
  const period = stated ?? periodIn(line.rest) ?? periodIn(line.rest, PERIOD_HINTS);
  let start = { value: inPeriod(from, period), sure: from.exact || !!stated };
  if (!start.sure && to && (to.period || to.exact)) {
    // In "7-9pm" the start is the last 7 o'clock before the end.
    const end = inPeriod(to, to.period);
    const before = (end - from.minute + MINUTES_PER_DAY) % HALF_DAY || HALF_DAY;
    start = sure((end - before + MINUTES_PER_DAY) % MINUTES_PER_DAY);
  }
  return {
    start,
    length: to ? { value: minutesUntil(start.value, to), sure: start.sure } : length,
    eitherHalf: !start.sure && !period,
  };
}

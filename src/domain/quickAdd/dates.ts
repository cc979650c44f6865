import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { dateToDay, dayToDate, daysBetween, shiftDay, weekdayOf, type Day } from '../time';
import {
  ENGLISH_NUMBER,
  guessed,
  numberFrom,
  pattern,
  sure,
  WORD_END,
  WORD_START,
  type Line,
  type Reading,
} from './line';
import { ENGLISH_WEEKDAY, KOREAN_FULL_WEEKDAY, KOREAN_WEEKDAY, weekdaysIn } from './weekdays';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
const ON = String.raw`(?:\b(?:on|from|starting)\s)?`;
const PARTICLE = '(?:날)?(?:에는|에|엔|은|는|부터)?(?![가-힣])';

const FULL_DATE = pattern`${ON}(?<!\d)(20\d\d|\d\d)\s?[-./년]\s?(\d\d?)\s?[-./월]\s?(\d\d?)(?!\d)(?:\s?일${PARTICLE}|\.)?`;
const KOREAN_DATE = pattern`(?:(내년|올해)\s?)?(?<!\d)(\d\d?)\s?월\s?(\d\d?)(?!\d)(?:\s?일(?!요일))?(?:${PARTICLE})?`;
const NUMERIC_DATE = pattern`${ON}(?<![\d./a-z])(\d\d?)(?:/|\.\s?)(\d\d?)(?:[/.](20\d\d))?\.?(?:${PARTICLE})?(?:${WORD_END}|(?=${KOREAN_WEEKDAY}))`;
const MONTH_FIRST = pattern`${ON}\b${MONTH}\.?\s?(\d\d?)(?:st|nd|rd|th)?\b(?:,?\s(20\d\d)\b)?`;
const DAY_FIRST = pattern`${ON}\b(?:the\s)?(\d\d?)(?:st|nd|rd|th)?\s?(?:of\s)?${MONTH}\b(?:,?\s(20\d\d)\b)?`;
const DATE_ALONE = pattern`(?:(이번\s?달|다음\s?달|담달)\s?|(?<![\d가-힣])(?<!박\s))(\d\d?)일${PARTICLE}`;
const NTH = ['첫', '둘', '셋', '넷', '다섯'];
const NTH_WEEKDAY = pattern`(?:(\d\d?)\s?월\s?|(이번|다음|담)\s?달\s?|${WORD_START})(${NTH.join('|')}|마지막)째?\s?주?\s?(${KOREAN_FULL_WEEKDAY})(?:${PARTICLE})?`;
const ENGLISH_NTH = ['first', 'second', 'third', 'fourth', 'fifth'];
const ENGLISH_NTH_WEEKDAY = pattern`${ON}\b(?:the\s)?(${ENGLISH_NTH.join('|')}|last)\s(${ENGLISH_WEEKDAY})\s(?:of|in)\s${MONTH}\b`;
const ORDINAL_ALONE = pattern`${ON}\bthe\s(\d\d?)(?:st|nd|rd|th)\b(?!\sfloor)`;
const KOREAN_AHEAD = pattern`${WORD_START}(?:(\d{1,3})\s?(일|주일?)|(하루|이틀|사흘|나흘|일주일))\s?(?:뒤|후)${PARTICLE}`;
const ENGLISH_AHEAD = pattern`\bin\s(\d{1,3}|a|${ENGLISH_NUMBER})\s(day|week)s?\b`;
const SPAN_DAYS: Record<string, number> = { 하루: 1, 이틀: 2, 사흘: 3, 나흘: 4, 일주일: 7 };

const NAMED_DAYS = (
  [
    ['(?:내일|낼)?\\s?모레|(?:the\\s)?day after tomorrow', 2],
    ['글피', 3],
    ['내일|낼|명일|tomorrow|tmrw?|tmw', 1],
    ['오늘|금일|이따가?|today|tonight', 0],
  ] as const
).map(([names, ahead]) => ({
  search: pattern`(?<![가-힣a-z])(?:${names})${PARTICLE}(?![a-z])`,
  ahead,
}));

const WEEK = pattern`${WORD_START}(?:(이번|요번|금|다다음|다담|다음|담|차)\s?주(?!말)|(this|next)\sweek\b)(?:\s?(${KOREAN_FULL_WEEKDAY}|${KOREAN_WEEKDAY}))?${PARTICLE}`;
const WEEKEND = pattern`${WORD_START}(?:(이번|다음|담|this|next)\s?(?:주\s)?)?(?:주말${PARTICLE}|weekend\b)`;
const WEEKDAY = pattern`${ON}(?:(이번|다음|오는|돌아오는|this coming|this|next|coming)\s?)?(${KOREAN_FULL_WEEKDAY}|\b${ENGLISH_WEEKDAY}\b)\.?(?:${PARTICLE})?`;
const SHORT_WEEKDAY = pattern`${WORD_START}(${KOREAN_WEEKDAY})${WORD_END}`;
/** A date that is further off than this only because this year's has passed may be a slip. */
const SURE_ROLLOVER_DAYS = 180;

function dayFrom(year: number, month: number, date: number): Day | undefined {
  return isExists(year, month - 1, date)
    ? dateToDay(new Date(year, month - 1, date, 12))
    : undefined;
}

function dated(today: Day, month: number, date: number, year?: number): Reading<Day> | null {
  const thisYear = dayToDate(today).getFullYear();
  const day = dayFrom(year || thisYear, month, date);
  if (year) return day ? sure(day) : null;
  if (day && day >= today) return sure(day);
  const next = dayFrom(thisYear + 1, month, date);
  return next ? { value: next, sure: daysBetween(today, next) <= SURE_ROLLOVER_DAYS } : null;
}

function inMonth(today: Day, monthsAhead: number, date: number): Day | undefined {
  const month = addMonths(dayToDate(today), monthsAhead);
  return dayFrom(month.getFullYear(), month.getMonth() + 1, date);
}

function nextWithDate(today: Day, date: number): Reading<Day> | undefined {
  const days = [0, 1, 2].map((ahead) => inMonth(today, ahead, date));
  const day = days.find((candidate) => candidate && candidate >= today);
  return day ? { value: day, sure: day === days[0] } : undefined;
}

/** A guess, since people count a month's weeks in more than one way. An index of -1 is the last. */
function nthWeekday(
  today: Day,
  monthsAhead: number[],
  index: number,
  weekday: number,
): Reading<Day> | null {
  const day = monthsAhead
    .map((ahead) =>
      Array.from({ length: 31 }, (_, date) => inMonth(today, ahead, date + 1))
        .filter((it) => it && weekdayOf(it) === weekday)
        .at(index),
    )
    .find((it) => it && it >= today);
  return day ? guessed(day) : null;
}

/** Null for a date that does not exist, such as 2/30. */
export function takeCalendarDate(line: Line, today: Day): Reading<Day> | null | undefined {
  const monthNumber = (name: string): number => MONTHS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
  const thisYear = dayToDate(today).getFullYear();
  const monthsUntil = (month: number): number => (month + 11 - dayToDate(today).getMonth()) % 12;
  const readers: [RegExp, (match: string[]) => Reading<Day> | null | undefined][] = [
    [
      FULL_DATE,
      ([, year, month, date]) =>
        +year <= 12
          ? dated(today, +year, +month, 2000 + +date)
          : dated(today, +month, +date, 2000 + (+year % 100)),
    ],
    [
      NTH_WEEKDAY,
      ([, month, which, nth, name]) => {
        const months = month ? [monthsUntil(+month)] : which ? [Number(which !== '이번')] : [0, 1];
        return nthWeekday(today, months, NTH.indexOf(nth), weekdaysIn(name)[0]);
      },
    ],
    [
      ENGLISH_NTH_WEEKDAY,
      ([, nth, name, month]) => {
        const index = ENGLISH_NTH.indexOf(nth.toLowerCase());
        return nthWeekday(today, [monthsUntil(monthNumber(month))], index, weekdaysIn(name)[0]);
      },
    ],
    [
      KOREAN_DATE,
      ([, year, month, date]) =>
        dated(today, +month, +date, year ? thisYear + Number(year === '내년') : undefined),
    ],
    [MONTH_FIRST, ([, month, date, year]) => dated(today, monthNumber(month), +date, +year)],
    [DAY_FIRST, ([, date, month, year]) => dated(today, monthNumber(month), +date, +year)],
    [
      NUMERIC_DATE,
      ([, first, second, year]) =>
        +first > 12 ? dated(today, +second, +first, +year) : dated(today, +first, +second, +year),
    ],
    [
      DATE_ALONE,
      ([, month, date]) => {
        if (!month) return nextWithDate(today, +date);
        const day = inMonth(today, month.startsWith('이번') ? 0 : 1, +date);
        return day ? sure(day) : null;
      },
    ],
    [ORDINAL_ALONE, ([, date]) => nextWithDate(today, +date)],
  ];
  for (const [search, read] of readers) {
    const day = line.take(search, read);
    if (day !== undefined) return day;
  }
  return undefined;
}

function takeDaysAhead(line: Line): number | undefined {
  return (
    line.take(
      KOREAN_AHEAD,
      ([, count, unit, word]) => SPAN_DAYS[word] ?? +count * (unit === '일' ? 1 : 7),
    ) ??
    line.take(
      ENGLISH_AHEAD,
      ([, count, unit]) => numberFrom(count) * (/day/i.test(unit) ? 1 : 7),
    ) ??
    NAMED_DAYS.find(({ search }) => line.drop(search))?.ahead
  );
}

function weeksAhead(word = ''): number {
  if (/^다[다담]/.test(word)) return 2;
  return /^(다음|담|차|next)/i.test(word) ? 1 : 0;
}

interface NamedWeekday {
  weekday: number;
  weeks: number;
  sure: boolean;
}

function takeWeekday(line: Line): NamedWeekday | undefined {
  return (
    line.take(WEEKDAY, ([, which, name]) => {
      // People disagree on which Friday "next Friday" is.
      const weeks = weeksAhead(which);
      return { weekday: weekdaysIn(name)[0], weeks, sure: weeks === 0 };
    }) ??
    line.take(WEEKEND, ([, which]) => ({ weekday: 6, weeks: weeksAhead(which), sure: false })) ??
    line.take(SHORT_WEEKDAY, ({ 1: name, index, input }) => {
      // After other words, 일 and 금 are more likely work and gold than days.
      const isDay =
        input[index - 1] === '(' ||
        !/[가-힣a-z]/i.test(input.slice(0, index)) ||
        /^\s*¦/.test(input.slice(index + 1));
      return isDay ? { weekday: weekdaysIn(name)[0], weeks: 0, sure: true } : undefined;
    })
  );
}

/**
 * The date that the line names: undefined if it names none, and null if that date does not exist.
 * `earliest` is today, or tomorrow once the line's time has passed. Weeks begin on Monday.
 */
export function takeDate(line: Line, today: Day, earliest: Day): Reading<Day> | null | undefined {
  const inWeekOf = (day: Day, weekday: number): Day => shiftDay(day, weekday - weekdayOf(day));
  const ahead = takeDaysAhead(line);
  const written = takeCalendarDate(line, today);
  const week = line.take(WEEK, ([, korean, english, name = '']) => ({
    day: shiftDay(today, 7 * weeksAhead(korean ?? english)),
    weekday: weekdaysIn(name).at(0),
  }));
  const named = week?.weekday ? { weekday: week.weekday, weeks: 0, sure: true } : takeWeekday(line);

  if (written === null) return null;
  const stated = written ?? (ahead === undefined ? undefined : sure(shiftDay(today, ahead)));
  if (!named) return stated ?? (week ? null : undefined);
  if (stated && !written && ahead && ahead % 7 === 0)
    return sure(inWeekOf(stated.value, named.weekday));
  if (stated) return { value: stated.value, sure: weekdayOf(stated.value) === named.weekday };

  const coming = shiftDay(earliest, (named.weekday - weekdayOf(earliest) + 7) % 7);
  if (!week && !named.weeks)
    return { value: coming, sure: named.sure && named.weekday !== weekdayOf(today) };
  const day = inWeekOf(week?.day ?? shiftDay(today, 7 * named.weeks), named.weekday);
  // On a Sunday, "next week" depends on the day that the speaker's week begins.
  return day < today ? guessed(coming) : { value: day, sure: named.sure && weekdayOf(today) !== 7 };
}

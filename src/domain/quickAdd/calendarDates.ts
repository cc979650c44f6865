import { addMonths } from 'date-fns/addMonths';
import { isExists } from 'date-fns/isExists';
import { dateToDay, dayToDate, daysBetween, weekdayOf, type Day } from '../time';
import { guessed, pattern, sure, WORD_END, WORD_START, type Line, type Reading } from './line';
import { ENGLISH_WEEKDAY, KOREAN_FULL_WEEKDAY, KOREAN_WEEKDAY, weekdaysIn } from './weekdays';

const MONTHS = 'jan feb mar apr may jun jul aug sep oct nov dec'.split(' ');
const MONTH =
  '(jan(?:uary)?|feb(?:ruary)?|mar(?:ch)?|apr(?:il)?|may|june?|july?|aug(?:ust)?|sep(?:t|tember)?|oct(?:ober)?|nov(?:ember)?|dec(?:ember)?)';
export const ON = String.raw`(?:\b(?:on|from|starting)\s)?`;
export const PARTICLE = '(?:날)?(?:에는|에|엔|은|는|부터)?(?![가-힣])';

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

import { shiftDay, weekdayOf, type Day } from '../time';
import { ON, PARTICLE, takeCalendarDate } from './calendarDates';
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

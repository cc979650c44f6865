import { endOfMonth } from 'date-fns/endOfMonth';
import type { Repeat } from '../appointment';
import { dateToDay, dayToDate, type Day } from '../time';
import { takeCalendarDate } from './calendarDates';
import { Line, pattern, WORD_START, type Reading } from './line';
import { ENGLISH_FULL_WEEKDAY, ENGLISH_WEEKDAY, KOREAN_WEEKDAY, weekdaysIn } from './weekdays';

const KOREAN_DAY = `${KOREAN_WEEKDAY}(?:요일|욜)?`;
const KOREAN_LIST = String.raw`${KOREAN_DAY}(?:(?:\s?[,/·~-]|과|이랑)?\s?${KOREAN_DAY}){0,6}`;
const ENGLISH_LIST = String.raw`${ENGLISH_WEEKDAY}s?(?:(?:\s?[,/&~-]\s?|,?\s(?:and|to|through)\s|\s)${ENGLISH_WEEKDAY}s?){0,6}\b`;
const LIST = `(${KOREAN_LIST}|${ENGLISH_LIST})`;

const UNSUPPORTED = pattern`${WORD_START}(?:격주로?|격일로?|매달|매월|매년|\d\s?주마다|every (?:other|second)(?: week| day)?|every (?:\d|two) weeks|every (?:month|year)|biweekly|monthly|yearly)(?![가-힣a-z])`;
const WEEKDAYS = pattern`${WORD_START}(?:(?:매주|매일)\s?)?(?:평일|주중|(?:every|on) weekdays?|weekdays)(?:마다|에는?|\s?매일)?(?![가-힣a-z])`;
const DAILY = pattern`${WORD_START}(?:매일|날마다|every\s?day|daily|every(?=\s+(?:¦|morning|evening|night)))(?![가-힣a-z])`;
const WEEKENDS = pattern`${WORD_START}(?:매\s?주말|매주\s주말|주말마다|every weekend|(?:on )?weekends)`;
const LISTED = pattern`${WORD_START}(매주\s?|every\s)?(?:on\s)?(?!금일)${LIST}(\s?마다)?에?(?![가-힣])`;
const WEEKLY = pattern`${WORD_START}(?:매주|every week\b|weekly\b)`;
const SKIP_HOLIDAYS = pattern`공?휴일은?\s?(?:제외|빼고)|\b(?:except|skip|not on)(?: on)?(?: public)? holidays\b`;
const PLURAL = new RegExp(`${ENGLISH_FULL_WEEKDAY}s`, 'i');

const UNTIL_MONTH = pattern`(?<!\d)(\d\d?)월\s?말?\s?까지`;
const UNTIL_DATE = pattern`((?:\d{4}[-./년]\s?)?\d\d?(?:[-./]|월\s?)\d\d?일?)\s?까지|\b(?:until|till|through)\s([\d/.-]{3,10}|[a-z]{3,9}\.?\s\d\d?(?:st|nd|rd|th)?\b|\d\d?(?:st|nd|rd|th)?\s[a-z]{3,9})`;

function takeUntil(line: Line, today: Day): Day | undefined {
  return (
    line.take(
      UNTIL_DATE,
      ([, korean, english]) => takeCalendarDate(new Line(korean ?? english), today)?.value,
    ) ??
    line.take(UNTIL_MONTH, ([, month]) => {
      if (+month < 1 || +month > 12) return undefined;
      const now = dayToDate(today);
      const year = now.getFullYear() + Number(+month <= now.getMonth());
      return dateToDay(endOfMonth(new Date(year, +month - 1)));
    })
  );
}

function takeRule(line: Line): (Pick<Repeat, 'rule' | 'weekdays'> & { sure: boolean }) | undefined {
  if (line.drop(WEEKDAYS)) return { rule: 'weekdays', weekdays: [], sure: true };
  if (line.drop(WEEKENDS)) return { rule: 'weekly', weekdays: [6, 7], sure: true };
  const saysWeekly = line.rest.search(WEEKLY) >= 0;
  const listed = line.take(LISTED, ([, every, list, each]) => {
    const weekdays = weekdaysIn(list);
    const sure = !!every || !!each || saysWeekly || PLURAL.test(list);
    return sure || weekdays.length > 1 ? { weekdays, sure } : undefined;
  });
  const weekly = line.drop(WEEKLY);
  if (listed?.weekdays.join('') === '12345')
    return { rule: 'weekdays', weekdays: [], sure: listed.sure };
  if (listed || weekly) return { rule: 'weekly', weekdays: [], sure: false, ...listed };
  return line.drop(DAILY) ? { rule: 'daily', weekdays: [], sure: true } : undefined;
}

/** A weekly rule comes back without weekdays when the line names none. */
export function takeRepeat(line: Line, today: Day): Reading<Repeat> | 'unsupported' | undefined {
  if (line.drop(UNSUPPORTED)) return 'unsupported';
  const found = takeRule(line);
  if (!found) return undefined;
  const { sure, ...rule } = found;
  const until = takeUntil(line, today) ?? null;
  return { value: { ...rule, until, skipHolidays: line.drop(SKIP_HOLIDAYS) }, sure };
}

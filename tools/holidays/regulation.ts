import KoreanLunarCalendar from 'korean-lunar-calendar';
import { dateToDay, shiftDay, weekdayOf, type Day } from '@/domain/time';

export type NamesByDay = Record<Day, readonly string[]>;

interface Observance {
  days: [Day, string][];
  /** It earns a substitute day when it falls on one of these weekdays, or on another holiday. */
  replacedOn: number[];
}

const WEEKEND = [6, 7];
const SUNDAY = [7];

/** The dates that the Public Official Election Act sets for terms that end on time. */
const ELECTIONS: [Day, string][] = [
  ['2026-06-03', '전국동시지방선거'],
  ['2028-04-12', '국회의원선거'],
  ['2030-03-27', '대통령선거'],
  ['2030-06-12', '전국동시지방선거'],
];

function lunar(year: number, month: number, day: number): Day {
  const calendar = new KoreanLunarCalendar();
  calendar.setLunarDate(year, month, day, false);
  const solar = calendar.getSolarCalendar();
  return dateToDay(new Date(solar.year, solar.month - 1, solar.day));
}

function observances(year: number): Observance[] {
  const single = (day: Day, name: string, replacedOn = WEEKEND): Observance => ({
    days: [[day, name]],
    replacedOn,
  });
  const threeDays = (day: Day, name: string): Observance => ({
    days: [
      [shiftDay(day, -1), `${name} 전날`],
      [day, name],
      [shiftDay(day, 1), `${name} 다음 날`],
    ],
    replacedOn: SUNDAY,
  });
  return [
    single(`${year}-01-01`, '1월 1일', []),
    single(`${year}-06-06`, '현충일', []),
    ...ELECTIONS.filter(([day]) => day.startsWith(`${year}`)).map((row) => single(...row, [])),
    single(`${year}-03-01`, '3ㆍ1절'),
    single(`${year}-05-01`, '노동절'),
    single(`${year}-05-05`, '어린이날'),
    single(`${year}-07-17`, '제헌절'),
    single(`${year}-08-15`, '광복절'),
    single(`${year}-10-03`, '개천절'),
    single(`${year}-10-09`, '한글날'),
    single(`${year}-12-25`, '기독탄신일'),
    single(lunar(year, 4, 8), '부처님 오신 날'),
    threeDays(lunar(year, 1, 1), '설날'),
    threeDays(lunar(year, 8, 15), '추석'),
  ];
}

/** A year's public holidays under the regulation in force since 2026. */
export function holidaysByRegulation(year: number): NamesByDay {
  const names: NamesByDay = {};
  const owed: [Day, string][] = [];
  for (const { days, replacedOn } of observances(year)) {
    const isLost = ([day]: [Day, string]): boolean =>
      replacedOn.includes(weekdayOf(day)) || (day in names && !WEEKEND.includes(weekdayOf(day)));
    if (days.some(isLost)) owed.push(days[Math.floor(days.length / 2)]);
    for (const [day, name] of days) names[day] = [...(names[day] ?? []), name];
  }
  for (const [day, name] of owed) {
    let substitute = day;
    while (substitute in names || WEEKEND.includes(weekdayOf(substitute))) {
      substitute = shiftDay(substitute, 1);
    }
    names[substitute] = [`대체공휴일(${name})`];
  }
  return names;
}

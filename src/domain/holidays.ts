import holidays from './holidays.json';
import type { Day } from './time';

export interface Holiday {
  date: Day;
  name: string;
  nameEn: string;
  /** Worked out from the regulation, for a year that the government has not yet announced. */
  provisional?: boolean;
}

const byDay = new Map<Day, Holiday>(holidays.map((holiday) => [holiday.date, holiday]));

export function holidayOn(day: Day): Holiday | undefined {
  return byDay.get(day);
}

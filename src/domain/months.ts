import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { dateToDay, dayToDate, shiftDay, weekdayOf, type Day } from './time';

/** A month is named by its first day. */
export function monthOf(day: Day): Day {
  return `${day.slice(0, 8)}01`;
}

export function shiftMonth(month: Day, months: number): Day {
  return dateToDay(addMonths(dayToDate(month), months));
}

/** Sunday to Saturday. */
export function weekOf(day: Day): Day[] {
  const sinceSunday = weekdayOf(day) % 7;
  return Array.from({ length: 7 }, (_, index) => shiftDay(day, index - sinceSunday));
}

export function daysOfMonth(month: Day): Day[] {
  const length = getDaysInMonth(dayToDate(month));
  return Array.from({ length }, (_, index) => month.slice(0, 8) + `${index + 1}`.padStart(2, '0'));
}

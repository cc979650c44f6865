import { addMonths } from 'date-fns/addMonths';
import { getWeeksInMonth } from 'date-fns/getWeeksInMonth';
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

/** Days of other months are null. */
export function weeksOfMonth(month: Day): (Day | null)[][] {
  return Array.from({ length: getWeeksInMonth(dayToDate(month)) }, (_, week) =>
    weekOf(shiftDay(month, week * 7)).map((day) => (monthOf(day) === month ? day : null)),
  );
}

import { holidayOn } from '@/domain/holidays';
import type { Day } from '@/domain/time';
import type { Words } from '@/i18n/words';

/** Korean calendars start on Sunday. */
export const WEEK = [7, 1, 2, 3, 4, 5, 6];

/** Sundays and holidays are red, and Saturdays blue. */
export function dayColor(
  weekday: number,
  day: Day | undefined,
  colors: { red: string; blue: string; plain: string },
): string {
  if (weekday === 7 || (day && holidayOn(day))) return colors.red;
  return weekday === 6 ? colors.blue : colors.plain;
}

/** The date in full, with its holiday. */
export function dayTitle(day: Day, words: Words): string {
  const holiday = holidayOn(day);
  const date = words.date(day, 'long');
  return holiday ? `${date} · ${words.name(holiday)}` : date;
}

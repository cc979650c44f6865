import type { Day } from '@/domain/time';
import { parseDay, parseNumber } from '../../read/values';
import type { Service } from '../timetable';
import type { Feed } from './feed';

export type Calendar = Extract<Service, { weekdays: number[] }>;

const WEEKDAYS = [
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
  'saturday',
  'sunday',
] as const;

/** Services by id, from calendar.txt, calendar_dates.txt or both. */
export function readCalendars(feed: Feed): Map<string, Calendar> {
  function day(table: string, text: string): Day {
    const parsed = parseDay(text);
    if (parsed) return parsed;
    throw feed.error(table, `"${text}" is not a date such as 20260901`);
  }

  function isOne(table: string, text: string, otherwise: number): boolean {
    const value = parseNumber(text);
    if (value === 1 || value === otherwise) return value === 1;
    throw feed.error(table, `"${text}" stands where 1 or ${otherwise} must`);
  }

  const calendars = new Map<string, Calendar>();
  for (const row of feed.rows('calendar', ['service_id', 'start_date', 'end_date', ...WEEKDAYS])) {
    calendars.set(row.service_id, {
      weekdays: WEEKDAYS.flatMap((name, index) =>
        isOne('calendar', row[name], 0) ? index + 1 : [],
      ),
      from: day('calendar', row.start_date),
      until: day('calendar', row.end_date),
      added: [],
      removed: [],
    });
  }
  for (const row of feed.rows('calendar_dates', ['service_id', 'date', 'exception_type'])) {
    const date = day('calendar_dates', row.date);
    const calendar = calendars.get(row.service_id) ?? {
      weekdays: [],
      from: date,
      until: date,
      added: [],
      removed: [],
    };
    calendars.set(row.service_id, calendar);
    calendar[isOne('calendar_dates', row.exception_type, 2) ? 'added' : 'removed'].push(date);
  }
  if (calendars.size === 0)
    throw feed.error('calendar', 'it is missing or empty, and so is calendar_dates.txt');
  return calendars;
}

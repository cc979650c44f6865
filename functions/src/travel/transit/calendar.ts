import { holidayOn } from '@/domain/holidays';
import {
  DAY,
  dayOf,
  HOUR,
  instantAt,
  SEOUL,
  weekdayOf,
  type Day,
  type Instant,
} from '@/domain/time';
import type { DayType, Service } from './pack';

export const SECOND = 1000;
export const HOUR_SECONDS = 3600;
export const DAY_SECONDS = 24 * HOUR_SECONDS;

const NO_TRAINS = { from: HOUR, until: 5 * HOUR };

/** Whether a stretch of time reaches into the hours between the last train and the first. */
export function reachesIntoNight(from: Instant, until: Instant): boolean {
  const midnight = instantAt(dayOf(from - NO_TRAINS.until, SEOUL), 0, SEOUL) + DAY;
  return until > midnight + NO_TRAINS.from;
}

export function dayTypeOf(day: Day): DayType {
  const weekday = weekdayOf(day);
  if (weekday === 7 || holidayOn(day)) return 'holiday';
  return weekday === 6 ? 'saturday' : 'weekday';
}

export function runsOn(service: Service, day: Day): boolean {
  if ('dayTypes' in service) return service.dayTypes.includes(dayTypeOf(day));
  if (service.added.includes(day)) return true;
  if (day < service.from || day > service.until || service.removed.includes(day)) return false;
  return service.weekdays.includes(weekdayOf(day));
}

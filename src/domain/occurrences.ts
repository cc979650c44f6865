import type { Appointment, Choices, Repeat, When } from './appointment';
import { holidayOn } from './holidays';
import type { Place } from './place';
import {
  DAY,
  dayOf,
  daysBetween,
  instantAt,
  MINUTE,
  MINUTES_PER_DAY,
  SEOUL,
  shiftDay,
  weekdayOf,
  type Day,
  type Instant,
} from './time';

export interface Occurrence {
  /** `appointment id@original date` */
  id: string;
  appointment: Appointment;
  originalDay: Day;
  title: string;
  place: Place;
  when: When;
  start: Instant;
  end: Instant;
  choices: Choices;
}

function occurrenceId(appointmentId: string, originalDay: Day): string {
  return `${appointmentId}@${originalDay}`;
}

export function splitOccurrenceId(id: string): { appointmentId: string; originalDay: Day } {
  const [appointmentId, originalDay = ''] = id.split('@');
  return { appointmentId, originalDay };
}

function ruleIncludes(repeat: Repeat, firstDay: Day, day: Day, weekday: number): boolean {
  const { rule, weekdays, until, skipHolidays } = repeat;
  const isItsWeekday =
    rule === 'weekly' ? weekdays.includes(weekday) : rule === 'daily' || weekday <= 5;
  return (
    isItsWeekday && day >= firstDay && day <= (until ?? day) && !(skipHolidays && holidayOn(day))
  );
}

/** No weekday is a holiday five weeks running. */
const LONGEST_WAIT_DAYS = 35;

export function firstRepeatDay(repeat: Repeat, from: Day): Day | undefined {
  for (let offset = 0; offset < LONGEST_WAIT_DAYS; offset++) {
    const day = shiftDay(from, offset);
    if (ruleIncludes(repeat, from, day, weekdayOf(day))) return day;
  }
  return undefined;
}

function repeatsOn({ event, skipped }: Appointment, day: Day, weekday = weekdayOf(day)): boolean {
  return (
    !!event.repeat && !skipped[day] && ruleIncludes(event.repeat, event.when.day, day, weekday)
  );
}

function build(appointment: Appointment, originalDay: Day): Occurrence {
  const { event } = appointment;
  const exception = event.repeat ? appointment.exceptions[originalDay] : undefined;
  const dayChoices = event.repeat ? appointment.dayChoices[originalDay] : undefined;
  const when = exception?.when ?? { ...event.when, day: originalDay };
  const start = instantAt(when.day, when.startMinute, when.zone);
  return {
    id: occurrenceId(appointment.id, originalDay),
    appointment,
    originalDay,
    title: exception?.title ?? event.title,
    place: exception?.place ?? event.place,
    when,
    start,
    end: start + when.durationMinutes * MINUTE,
    choices: dayChoices ? { ...appointment.choices, ...dayChoices } : appointment.choices,
  };
}

/** A single appointment answers for any date, so a link to it outlives a move. */
export function occurrenceOn(appointment: Appointment, originalDay: Day): Occurrence | undefined {
  if (!appointment.event.repeat) return build(appointment, appointment.event.when.day);
  return repeatsOn(appointment, originalDay) ? build(appointment, originalDay) : undefined;
}

export function byStart(a: Occurrence, b: Occurrence): number {
  return a.start - b.start || a.end - b.end || (a.id < b.id ? -1 : 1);
}

/** No zone's date is more than a day from Seoul's. */
const ZONE_SLACK = DAY;

function listDays(first: Day, last: Day): [Day, number][] {
  const weekday = weekdayOf(first);
  return Array.from({ length: daysBetween(first, last) + 1 }, (_, offset) => [
    shiftDay(first, offset),
    ((weekday + offset - 1) % 7) + 1,
  ]);
}

/** Every occurrence that overlaps `[from, to)`, in order of start. */
export function occurrencesBetween(
  appointments: readonly Appointment[],
  from: Instant,
  to: Instant,
): Occurrence[] {
  const earliestDay = (minutes: number): Day => dayOf(from - minutes * MINUTE - ZONE_SLACK, SEOUL);
  const firstDay = earliestDay(MINUTES_PER_DAY);
  const lastDay = dayOf(to + ZONE_SLACK, SEOUL);
  const days = listDays(firstDay, lastDay);
  const isLong = (when: When): boolean => when.durationMinutes > MINUTES_PER_DAY;
  const isNear = (when: When): boolean =>
    when.day <= lastDay && (when.day >= firstDay || isLong(when));

  const found: Occurrence[] = [];
  for (const appointment of appointments) {
    const { when, repeat } = appointment.event;
    if (!repeat) {
      if (isNear(when)) found.push(build(appointment, when.day));
      continue;
    }
    const seriesDays = isLong(when) ? listDays(earliestDay(when.durationMinutes), lastDay) : days;
    for (const [day, weekday] of seriesDays) {
      if (repeatsOn(appointment, day, weekday) && !appointment.exceptions[day]?.when) {
        found.push(build(appointment, day));
      }
    }
    for (const [day, moved] of Object.entries(appointment.exceptions)) {
      if (moved.when && isNear(moved.when) && repeatsOn(appointment, day)) {
        found.push(build(appointment, day));
      }
    }
  }
  return found.filter(({ start, end }) => start < to && end > from).sort(byStart);
}

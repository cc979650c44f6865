import {
  choicesSchema,
  eventSchema,
  MAX_DURATION_MINUTES,
  type Choices,
  type EventFields,
  type When,
} from './appointment';
import { firstRepeatDay, type Occurrence } from './occurrences';
import type { Place } from './place';
import { defaultChoices, type Settings } from './settings';
import { dayOf, minuteOfDay, MINUTES_PER_DAY, shiftDay, type Day, type Instant } from './time';

/** What the editor holds. Any of it may be unfinished. */
export interface Draft extends Omit<EventFields, 'place'> {
  place: Place | null;
  choices: Choices;
  /** Where the series begins, when `when` is one of its later dates. */
  seriesFrom?: Day;
}

export interface CheckedDraft {
  event: EventFields;
  choices: Choices;
}

export interface DraftErrors {
  title?: 'titleMissing' | 'titleTooLong';
  place?: 'placeMissing';
  time?: 'endNotAfterStart' | 'tooLong';
  weekdays?: 'weekdayMissing';
  until?: 'untilTooEarly';
  prep?: 'prepOutOfRange';
  travel?: 'travelOutOfRange';
  bring?: 'tooManyThings';
}

const NOON = 12;
/** A new appointment today starts late enough to get ready and travel. */
const HEAD_START_HOURS = 2;

export function blankDraft(day: Day, settings: Settings, now: Instant, zone: string): Draft {
  const isToday = day === dayOf(now, zone);
  const nextHour = Math.floor(minuteOfDay(now, zone) / 60) + 1;
  const hour = isToday ? Math.max(nextHour, Math.min(23, nextHour + HEAD_START_HOURS)) : NOON;
  return {
    title: '',
    place: null,
    when: {
      day: shiftDay(day, Math.floor(hour / 24)),
      startMinute: (hour % 24) * 60,
      durationMinutes: 60,
      zone,
    },
    repeat: null,
    choices: defaultChoices(settings),
  };
}

export function draftOf({ title, place, when, choices, appointment }: Occurrence): Draft {
  const { repeat, when: first } = appointment.event;
  return { title, place, when, choices, repeat, ...(repeat && { seriesFrom: first.day }) };
}

/** Longer than this, an end before the start is more likely a slip than a night shift. */
const LONGEST_NIGHT_MINUTES = 16 * 60;

/** The duration that an end time means. It is not positive where that end makes no sense. */
export function durationUntil({ startMinute, durationMinutes }: When, endMinute: number): number {
  const sameDay = endMinute - startMinute;
  if (durationMinutes > MINUTES_PER_DAY) {
    return (
      sameDay + Math.floor((startMinute + durationMinutes) / MINUTES_PER_DAY) * MINUTES_PER_DAY
    );
  }
  const overnight = sameDay + MINUTES_PER_DAY;
  return overnight <= LONGEST_NIGHT_MINUTES ? overnight : sameDay;
}

/** Things to bring, as people list them on one line. */
export function parseThings(text: string): string[] {
  const things = text.split(/[,;、，·\n]/).map((thing) => thing.trim());
  return [...new Set(things.filter((thing) => thing !== ''))];
}

export function areThingsWithinLimits(things: string[]): boolean {
  return choicesSchema.shape.bring.safeParse(things).success;
}

export function draftErrors(draft: Draft): DraftErrors {
  const { title, place, when, repeat, choices, seriesFrom = when.day } = draft;
  const errors: DraftErrors = {};
  if (title.trim() === '') errors.title = 'titleMissing';
  else if (!eventSchema.shape.title.safeParse(title).success) errors.title = 'titleTooLong';
  if (!place) errors.place = 'placeMissing';
  if (when.durationMinutes <= 0) errors.time = 'endNotAfterStart';
  if (when.durationMinutes > MAX_DURATION_MINUTES) errors.time = 'tooLong';
  if (repeat?.rule === 'weekly' && repeat.weekdays.length === 0) errors.weekdays = 'weekdayMissing';
  else if (repeat && !firstRepeatDay(repeat, seriesFrom)) errors.until = 'untilTooEarly';
  const { prepMinutes, typedTravel } = choicesSchema.shape;
  if (!prepMinutes.safeParse(choices.prepMinutes).success) errors.prep = 'prepOutOfRange';
  if (!typedTravel.safeParse(choices.typedTravel).success) errors.travel = 'travelOutOfRange';
  if (!areThingsWithinLimits(choices.bring)) errors.bring = 'tooManyThings';
  return errors;
}

export function checkDraft(draft: Draft): CheckedDraft | undefined {
  const { choices, place, title, when, repeat } = draft;
  if (!place || Object.keys(draftErrors(draft)).length > 0) return undefined;
  return { event: { title: title.trim(), place, when, repeat }, choices };
}

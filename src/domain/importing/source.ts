import { z } from 'zod';
import {
  appointmentSchema,
  daySchema,
  eventSchema,
  exceptionSchema,
  type Choices,
} from '../appointment';
import type { BrokenEvent } from '../ics/event';
import { placeSchema, type Place } from '../place';
import { dayOf, instantAt, MINUTE, shiftDay, type Day, type Instant } from '../time';
import { HORIZON_DAYS } from './limits';

/** An event as another calendar has it, in this app's terms. Its location is still text. */
const sourceEventSchema = eventSchema.omit({ place: true }).extend({
  location: z.string(),
  exceptions: z.record(daySchema, exceptionSchema),
  skipped: appointmentSchema.shape.skipped,
});
export type SourceEvent = z.infer<typeof sourceEventSchema>;

export const FILE_ORIGIN = 'file';

/** What the last import saw of one event. It tells the source's changes from the user's own. */
export const linkSchema = z.object({
  key: z.string(),
  /** Shared by all that comes from one repeating event. */
  group: z.string(),
  /** `FILE_ORIGIN`, or the id of one of the phone's calendars. */
  origin: z.string(),
  event: sourceEventSchema,
  /** Shared by the events that one answer to "Where is this?" settles. */
  placeKey: z.string(),
  /** Null until the event has a place. It outlives the appointment, so a delete is remembered. */
  appointmentId: z.string().nullable(),
  needsPlace: z.boolean(),
});
export type Link = z.infer<typeof linkSchema>;

/** What became of a location: a place, or none because no search found it or the user hid it. */
export const placeMemorySchema = z.object({
  place: placeSchema.nullable(),
  hidden: z.boolean(),
  decidedAt: z.number(),
});
export type PlaceMemory = z.infer<typeof placeMemorySchema>;

/** All of an appointment that an export carries. */
export const backupSchema = appointmentSchema.pick({
  event: true,
  exceptions: true,
  skipped: true,
  choices: true,
  dayChoices: true,
  savedAt: true,
});
export type Backup = z.infer<typeof backupSchema>;

/** One appointment to be. */
export interface Item extends Omit<Link, 'appointmentId' | 'needsPlace'> {
  /** Known when the source gives coordinates. */
  place?: Place;
  choices?: Choices;
  /** Present when this app exported the event and nothing has changed it since. */
  backup?: Backup;
}

/** All that was read from a file, or from the phone's calendars. */
export interface Batch {
  items: Item[];
  /** Origins, groups and keys that were read in full, so what is missing from them was removed. */
  covered: Set<string>;
  allDay: number;
  past: number;
  broken: BrokenEvent[];
}

export function emptyBatch(): Batch {
  return { items: [], covered: new Set(), allDay: 0, past: 0, broken: [] };
}

/** Imports begin with today. Repeats are read up to `to`. */
export interface Window {
  today: Day;
  from: Instant;
  to: Instant;
}

export function windowAt(now: Instant, zone: string): Window {
  const today = dayOf(now, zone);
  return {
    today,
    from: instantAt(today, 0, zone),
    to: instantAt(shiftDay(today, HORIZON_DAYS), 0, zone),
  };
}

export interface SourceContext extends Window {
  /** The title for an event that has none. */
  untitled: string;
  lastSeen(key: string): SourceEvent | undefined;
}

export function endsAfter({ when, repeat, exceptions }: SourceEvent, instant: Instant): boolean {
  const lastDay = repeat ? repeat.until : when.day;
  if (!lastDay) return true;
  return [
    { ...when, day: lastDay },
    ...Object.values(exceptions).flatMap((it) => it.when ?? []),
  ].some(
    (it) => instantAt(it.day, it.startMinute, it.zone) + it.durationMinutes * MINUTE > instant,
  );
}

import { z } from 'zod';
import { placeSchema } from './place';
import { isZone, MINUTES_PER_DAY } from './time';
import { modeSchema } from './travel';

export const MAX_TITLE = 60;
export const MAX_PREP_MINUTES = 240;
export const MAX_TRAVEL_MINUTES = 720;
export const MAX_DURATION_MINUTES = 366 * MINUTES_PER_DAY;
export const MAX_THINGS = 20;
export const MAX_THING_LENGTH = 30;
/** How long a delete can be undone. Nothing is uploaded or erased before then. */
export const UNDO_WINDOW = 8000;

export const LEVELS = ['L1', 'L2', 'L3', 'L4'] as const;
export const levelSchema = z.enum(LEVELS);
export type Level = z.infer<typeof levelSchema>;

export const daySchema = z.iso.date();
export const colorSchema = z.string().regex(/^#[0-9A-Fa-f]{6}$/);
export const prepMinutesSchema = z.number().int().min(0).max(MAX_PREP_MINUTES);

/** Wall time and zone, so that a series keeps its hour wherever the phone goes. */
const whenSchema = z.object({
  day: daySchema,
  startMinute: z.number().int().min(0).lt(MINUTES_PER_DAY),
  durationMinutes: z.number().int().min(1).max(MAX_DURATION_MINUTES),
  zone: z.string().max(64).refine(isZone),
});
export type When = z.infer<typeof whenSchema>;

export const REPEAT_RULES = ['daily', 'weekdays', 'weekly'] as const;
const repeatSchema = z.object({
  rule: z.enum(REPEAT_RULES),
  /** For the weekly rule. Monday is 1. */
  weekdays: z.array(z.number().int().min(1).max(7)).max(7),
  until: daySchema.nullable(),
  skipHolidays: z.boolean(),
});
export type Repeat = z.infer<typeof repeatSchema>;

/** What the owner decides and guests see. */
export const eventSchema = z.object({
  title: z.string().trim().min(1).max(MAX_TITLE),
  place: placeSchema,
  when: whenSchema,
  repeat: repeatSchema.nullable(),
});
export type EventFields = z.infer<typeof eventSchema>;

export const exceptionSchema = eventSchema.omit({ repeat: true }).partial();

/** What each participant decides alone, and no friend sees. */
export const choicesSchema = z.object({
  mode: modeSchema,
  level: levelSchema,
  /** Null follows the level's minutes in Settings. */
  prepMinutes: prepMinutesSchema.nullable(),
  color: colorSchema,
  /** The user's own minutes, which hold only for the origin, place and mode that `path` names. */
  typedTravel: z
    .object({ minutes: z.number().int().min(0).max(MAX_TRAVEL_MINUTES), path: z.string() })
    .nullable(),
  /** The answer to "From there, or from home?" after a long gap. */
  startFrom: z.enum(['home', 'previous']).nullable(),
  /** No preparation when the trip starts at an earlier appointment. */
  alreadyOut: z.boolean(),
  bring: z.array(z.string().min(1).max(MAX_THING_LENGTH)).max(MAX_THINGS),
  lastTrainAlert: z.boolean(),
});
export type Choices = z.infer<typeof choicesSchema>;

export const inviteStateSchema = z.enum(['pending', 'accepted', 'declined']);

/** One appointment or a whole series. Its maps are keyed by an occurrence's original date. */
export const appointmentSchema = z.object({
  id: z.string().regex(/^[\w-]{1,64}$/),
  event: eventSchema,
  exceptions: z.record(daySchema, exceptionSchema),
  /** Apart from `exceptions`, so that an edit on another phone cannot bring one back. */
  skipped: z.record(daySchema, z.literal(true)),
  choices: choicesSchema,
  dayChoices: z.record(daySchema, choicesSchema.partial()),
  /** Null for the user's own appointments. */
  invite: z
    .object({ state: inviteStateSchema, ownerId: z.string(), ownerName: z.string() })
    .nullable(),
  /** The series that this one continues, whose guests it inherits. */
  splitFrom: z.string().nullable(),
  deleted: z.boolean(),
  /** When the user last changed it on this phone. */
  savedAt: z.number(),
});
export type Appointment = z.infer<typeof appointmentSchema>;

export function newAppointment(id: string, event: EventFields, choices: Choices): Appointment {
  return {
    id,
    event,
    exceptions: {},
    skipped: {},
    choices,
    dayChoices: {},
    invite: null,
    splitFrom: null,
    deleted: false,
    savedAt: 0,
  };
}

export function isAttending({ deleted, invite }: Appointment): boolean {
  return !deleted && (invite === null || invite.state === 'accepted');
}

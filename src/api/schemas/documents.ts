import { z } from 'zod';
import {
  appointmentSchema,
  choicesSchema,
  daySchema,
  eventSchema,
  inviteStateSchema,
} from '@/domain/appointment';
import { splitSchema } from '@/domain/seriesParts';
import { settingsSchema } from '@/domain/settings';
import { statusSchema } from '@/domain/status';

// Every document also carries `updatedAt`, the server's time of its last write. A phone asks each
// collection for what is newer than the last one it saw.

export const paths = {
  profile: (uid: string): string => `profiles/${uid}`,
  /** Holds `settings`, `push` and `blocked`. */
  private: (uid: string): string => `profiles/${uid}/private`,
  settings: (uid: string): string => `profiles/${uid}/private/settings`,
  push: (uid: string): string => `profiles/${uid}/private/push`,
  blocked: (uid: string): string => `profiles/${uid}/private/blocked`,
  plans: (uid: string): string => `profiles/${uid}/plans`,
  plan: (uid: string, appointmentId: string): string => `profiles/${uid}/plans/${appointmentId}`,
  notices: (uid: string): string => `profiles/${uid}/notices`,
  friendships: 'friendships',
  friendship: (a: string, b: string): string => `friendships/${[a, b].sort().join('_')}`,
  appointments: 'appointments',
  appointment: (id: string): string => `appointments/${id}`,
  /** The collection group, for one user's places in every appointment. */
  allParticipants: 'participants',
  participants: (id: string): string => `appointments/${id}/participants`,
  participant: (id: string, uid: string): string => `appointments/${id}/participants/${uid}`,
};

/** Display names by uid. */
const namesSchema = z.record(z.string(), z.string()).default({});

export const profileDocSchema = z.object({ displayName: z.string(), friendCode: z.string() });
export type ProfileDoc = z.infer<typeof profileDocSchema>;

export const settingsDocSchema = settingsSchema.partial();

export const blockedDocSchema = z.object({ names: namesSchema });

/** One user's own choices for an appointment, from which each of their phones works out the plan. */
export const planDocSchema = z.object({
  choices: choicesSchema.partial().default({}),
  dayChoices: appointmentSchema.shape.dayChoices.default({}),
  /** The private half of the appointment's `split`. */
  split: splitSchema.pick({ edited: true, merged: true }).optional(),
});

/** `guestIds` and `names` are the server's. Those who declined, left or were removed are in neither. */
const membersSchema = z.object({
  ownerId: z.string(),
  guestIds: z.array(z.string()).default([]),
  names: namesSchema,
});

export const appointmentDocSchema = z.discriminatedUnion('deleted', [
  membersSchema.extend({
    deleted: z.literal(false),
    event: eventSchema,
    exceptions: appointmentSchema.shape.exceptions.default({}),
    skipped: appointmentSchema.shape.skipped.default({}),
    splitFrom: z.string().nullable().default(null),
    split: splitSchema.optional(),
  }),
  membersSchema.extend({ deleted: z.literal(true) }),
]);
export type AppointmentDoc = z.infer<typeof appointmentDocSchema>;

export const participantDocSchema = z.object({
  profileId: z.string(),
  name: z.string(),
  role: z.enum(['owner', 'guest']),
  /** Leaving is declining. Only the server writes `removed`, and only a new invite undoes either. */
  invite: z.enum([...inviteStateSchema.options, 'removed']),
  status: statusSchema,
  statusAt: z.number(),
  /** The original date and the start of the occurrence that the status is about. */
  day: daySchema.nullable(),
  start: z.number().nullable(),
  eta: z.number().nullable(),
});
export type ParticipantDoc = z.infer<typeof participantDocSchema>;

/** An ended one stays, without names, so that the other phone learns of it. */
export const friendshipDocSchema = z.object({
  memberIds: z.array(z.string()),
  names: namesSchema,
  state: z.enum(['pending', 'accepted', 'ended']),
  requestedBy: z.string().nullable(),
});
export type FriendshipDoc = z.infer<typeof friendshipDocSchema>;

const senderSchema = z.object({ fromId: z.string(), fromName: z.string() });

export const noticeDocSchema = z.discriminatedUnion('kind', [
  senderSchema.extend({ kind: z.enum(['friendRequest', 'friendAccepted']) }),
  senderSchema.extend({
    kind: z.enum(['invited', 'changed', 'cancelled', 'ended', 'removed']),
    appointmentId: z.string(),
    /** The original date that it concerns. For `ended` and `removed`, a series' last day. */
    day: daySchema.nullable(),
    changes: z.array(z.enum(['time', 'place'])),
    /** As they now stand. */
    ...eventSchema.omit({ repeat: true }).shape,
  }),
]);
export type NoticeDoc = z.infer<typeof noticeDocSchema>;

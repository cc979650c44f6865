import { z } from 'zod';
import { appointmentSchema } from '@/domain/appointment';

export const MAX_DISPLAY_NAME = 20;
export const MAX_FRIENDS = 300;
export const MAX_GUESTS = 30;

export const FRIEND_CODE_LENGTH = 8;
/** Without 0, 1, I, L and O, which are misread. */
export const FRIEND_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const FRIEND_CODE = new RegExp(`^[${FRIEND_CODE_ALPHABET}]{${FRIEND_CODE_LENGTH}}$`);

/** Takes a code in any case or width, with spaces or dashes. */
export function normalizeFriendCode(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\s\u200B\u2010-\u2015\u2212-]/g, '')
    .toUpperCase();
}

export const displayNameSchema = z.string().trim().normalize().min(1).max(MAX_DISPLAY_NAME);
const uidSchema = z.string().regex(/^[A-Za-z0-9-]{1,128}$/);

export const friendsRequestSchema = z.discriminatedUnion('action', [
  /** Answers with the profile. One that exists is left as it is. */
  z.object({ action: z.literal('createProfile'), displayName: displayNameSchema }),
  z.object({ action: z.literal('add'), code: z.string().max(64) }),
  /** Each can be repeated. `decline` and `cancel` end only a request, never a friendship. */
  z.object({
    action: z.enum(['accept', 'decline', 'cancel', 'remove', 'block', 'unblock']),
    friendId: uidSchema,
  }),
]);
export type FriendsRequest = z.infer<typeof friendsRequestSchema>;

export const addFriendResponseSchema = z.object({
  /**
   * `accepted`: they had asked too. `blocked`: the caller has blocked them. Someone who has
   * blocked the caller is an `unknownCode`.
   */
  outcome: z.enum([
    'requested',
    'accepted',
    'alreadyRequested',
    'alreadyFriends',
    'ownCode',
    'unknownCode',
    'blocked',
    'tooManyFriends',
  ]),
  name: z.string().optional(),
});
export type AddFriendResponse = z.infer<typeof addFriendResponseSchema>;

const appointmentId = appointmentSchema.shape.id;

/** For the owner. A guest answers by writing `invite` in their own participant document. */
export const sharingRequestSchema = z.discriminatedUnion('action', [
  z.object({
    action: z.literal('invite'),
    appointmentId,
    friendIds: z.array(uidSchema).min(1).max(MAX_GUESTS),
  }),
  z.object({ action: z.literal('uninvite'), appointmentId, friendId: uidSchema }),
]);
export type SharingRequest = z.infer<typeof sharingRequestSchema>;

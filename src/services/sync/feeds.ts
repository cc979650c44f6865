import { z } from 'zod';
import { paths } from '@/api/schemas/documents';
import type { User } from '../auth/session';
import type { Doc, Feed } from './cloud';

/** All that can change for a user. Choices come first, since a split series inherits them. */
export function feedsOf({ uid, provider }: User): Record<string, Feed> {
  return {
    private: { collection: paths.private(uid) },
    ...(provider && { plans: { collection: paths.plans(uid) } }),
    owned: { collection: paths.appointments, where: ['ownerId', '==', uid] },
    invited: { collection: paths.appointments, where: ['guestIds', 'array-contains', uid] },
    answers: { collection: paths.allParticipants, isGroup: true, where: ['profileId', '==', uid] },
    friendships: { collection: paths.friendships, where: ['memberIds', 'array-contains', uid] },
    notices: { collection: paths.notices(uid) },
  };
}

/** How far a feed has been stored. */
export const cursorSchema = z.object({
  /** Where to ask from next time. */
  after: z.number(),
  newest: z.number(),
  /** Held back at a document that could not be read, so that the next connection gets it again. */
  isHeld: z.boolean().optional(),
});
export type Cursor = z.infer<typeof cursorSchema>;

/** In microseconds. A write is stamped before it commits, so an older stamp can show up later. */
const COMMIT_LAG = 2_000_000;

export function cursorPast(docs: Doc[]): Cursor {
  const newest = docs.reduce((latest, { version }) => Math.max(latest, version), 0);
  return { after: newest, newest };
}

/** Stays a little behind the newest document, until a later connection has looked there again. */
export function advance(
  cursor: Cursor | undefined,
  docs: Doc[],
  isFirstAnswer: boolean,
  unread: Doc[] = [],
): Cursor {
  const { after = 0, newest: seen = 0, isHeld } = cursor ?? {};
  const newest = Math.max(seen, cursorPast(docs).newest);
  const isQuiet = isFirstAnswer && newest === seen;
  const next = isQuiet ? newest : Math.max(after, newest - COMMIT_LAG);
  const holds = [
    ...unread.map(({ version }) => version - 1),
    ...(isHeld && !isFirstAnswer ? [after] : []),
  ];
  if (holds.length === 0) return { newest, after: next };
  return { newest, after: holds.reduce((a, b) => Math.min(a, b), next), isHeld: true };
}

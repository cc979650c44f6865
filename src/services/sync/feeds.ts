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

/** How far a feed has been stored: where to ask from next time, and the newest version seen. */
export const cursorSchema = z.object({ after: z.number(), newest: z.number() });
export type Cursor = z.infer<typeof cursorSchema>;

/** In microseconds. A write is stamped before it commits, so an older stamp can show up later. */
const COMMIT_LAG = 2_000_000;

/** Stays a little behind the newest document, until a later connection has looked there again. */
export function advance(cursor: Cursor | undefined, docs: Doc[], isFirstAnswer: boolean): Cursor {
  const { after = 0, newest: seen = 0 } = cursor ?? {};
  const newest = docs.reduce((latest, { version }) => Math.max(latest, version), seen);
  const isQuiet = isFirstAnswer && newest === seen;
  return { newest, after: isQuiet ? newest : Math.max(after, newest - COMMIT_LAG) };
}

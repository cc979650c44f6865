import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import {
  blockedDocSchema,
  friendshipDocSchema,
  paths,
  type FriendshipDoc,
} from '@/api/schemas/documents';
import { db, stamped } from '../store';

export function friendshipsOf(uid: string): Query {
  return db().collection(paths.friendships).where('memberIds', 'array-contains', uid);
}

export async function readFriendship(
  transaction: Transaction,
  a: string,
  b: string,
): Promise<FriendshipDoc | undefined> {
  const snapshot = await transaction.get(db().doc(paths.friendship(a, b)));
  return friendshipDocSchema.optional().parse(snapshot.data());
}

export function writeFriendship(transaction: Transaction, friendship: FriendshipDoc): void {
  const [a, b] = friendship.memberIds;
  transaction.set(db().doc(paths.friendship(a, b)), stamped(friendship));
}

export function endedFriendship(memberIds: string[]): FriendshipDoc {
  return { memberIds, names: {}, state: 'ended', requestedBy: null };
}

/** The names of those whom `uid` has blocked. Kept under the profile, so that they cannot tell. */
export async function readBlocked(
  transaction: Transaction,
  uid: string,
): Promise<Map<string, string>> {
  const snapshot = await transaction.get(db().doc(paths.blocked(uid)));
  return new Map(Object.entries(blockedDocSchema.parse(snapshot.data() ?? {}).names));
}

/** A null name unblocks. */
export function writeBlock(
  transaction: Transaction,
  uid: string,
  otherId: string,
  name: string | null,
): void {
  const names = { [otherId]: name ?? FieldValue.delete() };
  transaction.set(db().doc(paths.blocked(uid)), stamped({ names }), { merge: true });
}

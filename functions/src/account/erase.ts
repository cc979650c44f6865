import type { Query } from 'firebase-admin/firestore';
import type { DeleteResponse } from '@/api/schemas/account';
import { friendshipDocSchema, paths } from '@/api/schemas/documents';
import { DAY } from '@/domain/time';
import { endedFriendship, friendshipsOf, readBlocked, writeBlock } from '../social/friendships';
import { appointmentsOwnedBy, sharedAppointmentIds, writeParticipant } from '../social/members';
import { noticesFrom } from '../social/notices';
import {
  auth,
  CLOSED_ACCOUNTS,
  db,
  expiresIn,
  forEachOf,
  FRIEND_CODES,
  MERGE_TICKETS,
  stamped,
  WRONG_GUESSES,
} from '../store';
import { revokeGrant, type Grant, type ProviderAccess } from './providers';
import { appleSubjectOf, linksOf } from './signIn';

/** Stops the user's phones from adding anything, for longer than their ID tokens last. */
export async function closeAccount(uid: string): Promise<void> {
  await db().collection(CLOSED_ACCOUNTS).doc(uid).set(expiresIn(DAY));
}

async function deleteAll(query: Query): Promise<void> {
  await forEachOf((await query.select().get()).docs, ({ ref }) => ref.delete());
}

async function eraseAppointments(uid: string): Promise<void> {
  const owned = await appointmentsOwnedBy(uid).select('guestIds').get();
  await forEachOf(owned.docs, (appointment) => {
    const guestIds: string[] | undefined = appointment.get('guestIds');
    // Guests' phones need something to tell them that it is gone.
    return guestIds
      ? appointment.ref.set(stamped({ ownerId: '', guestIds, deleted: true }))
      : appointment.ref.delete();
  });
  await forEachOf(await sharedAppointmentIds(uid), (id) =>
    db().runTransaction(async (transaction) => writeParticipant(transaction, id, uid, null)),
  );
}

async function eraseFriendships(uid: string): Promise<void> {
  await forEachOf((await friendshipsOf(uid).select().get()).docs, ({ ref }) =>
    db().runTransaction(async (transaction) => {
      const friendship = friendshipDocSchema.optional().parse((await transaction.get(ref)).data());
      const otherId = friendship?.memberIds.find((id) => id !== uid);
      if (!otherId) return transaction.delete(ref);
      const blocked = await readBlocked(transaction, otherId);
      if (blocked.has(uid)) writeBlock(transaction, otherId, uid, null);
      return transaction.set(ref, stamped(endedFriendship([otherId])));
    }),
  );
}

/** Each step can be repeated, and the user goes last so that they can ask again after a failure. */
export async function eraseAccount(uid: string): Promise<void> {
  await closeAccount(uid);
  await eraseFriendships(uid);
  await eraseAppointments(uid);
  await Promise.all([
    deleteAll(noticesFrom(uid)),
    deleteAll(db().collection(FRIEND_CODES).where('uid', '==', uid)),
    db().collection(WRONG_GUESSES).doc(uid).delete(),
    db().recursiveDelete(db().doc(paths.profile(uid))),
  ]);
  await deleteAll(linksOf(uid));
  await auth()
    .deleteUser(uid)
    .catch((error: { code?: string }) => {
      if (error.code !== 'auth/user-not-found') throw error;
    });
}

export async function deleteAccount(uid: string, access: ProviderAccess): Promise<DeleteResponse> {
  const grants = (await linksOf(uid).get()).docs.map((link) => link.data() as Grant);
  if (!grants.some(({ provider }) => provider === 'apple') && (await appleSubjectOf(uid))) {
    return { outcome: 'needsApple' };
  }
  for (const grant of grants) await revokeGrant(access, grant);
  for (const side of ['fromId', 'intoId']) {
    await deleteAll(db().collection(MERGE_TICKETS).where(side, '==', uid));
  }
  await eraseAccount(uid);
  return { outcome: 'deleted' };
}

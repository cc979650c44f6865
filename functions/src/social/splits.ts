import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { appointmentDocSchema, paths, type AppointmentDoc } from '@/api/schemas/documents';
import { db } from '../store';
import { newsOfSplit } from './changes';
import { readFriendship } from './friendships';
import {
  appointmentsOwnedBy,
  isMember,
  NO_STATUS,
  readParticipants,
  writeParticipant,
} from './members';
import type { Notify } from './notices';

export async function continuationsOf(
  id: string,
  ownerId: string,
): Promise<QueryDocumentSnapshot[]> {
  return (await appointmentsOwnedBy(ownerId).where('splitFrom', '==', id).get()).docs;
}

/** Gives a series the members of the one it was split from, each with the answer they gave. */
export async function carryMembersOver(
  fromId: string,
  toId: string,
  notify: Notify,
): Promise<void> {
  const carried = await db().runTransaction(async (transaction) => {
    const read = async (id: string): Promise<AppointmentDoc | undefined> => {
      const snapshot = await transaction.get(db().doc(paths.appointment(id)));
      return appointmentDocSchema.safeParse(snapshot.data()).data;
    };
    const [earlier, later] = await Promise.all([read(fromId), read(toId)]);
    if (!earlier?.guestIds.length || later?.deleted !== false) return undefined;
    const { ownerId, guestIds } = earlier;
    if (later.ownerId !== ownerId) return undefined;

    const [members, present, ...friendships] = await Promise.all([
      readParticipants(transaction, fromId),
      readParticipants(transaction, toId),
      ...guestIds.map((uid) => readFriendship(transaction, ownerId, uid)),
    ]);
    const names = new Map(
      friendships.flatMap((friendship) =>
        friendship?.state === 'accepted' ? Object.entries(friendship.names) : [],
      ),
    );
    const newGuestIds: string[] = [];
    for (const [uid, member] of members) {
      const name = names.get(uid);
      if (!name || !isMember(member) || present.has(uid)) continue;
      writeParticipant(transaction, toId, uid, { ...member, ...NO_STATUS, name });
      if (uid !== ownerId) newGuestIds.push(uid);
    }
    const news = earlier.deleted ? [] : newsOfSplit(earlier.event, later.event);
    return { ownerId, ownerName: names.get(ownerId) ?? '', newGuestIds, news };
  });
  if (!carried?.newGuestIds.length) return;

  const { ownerId, ownerName, newGuestIds } = carried;
  for (const news of carried.news) {
    const notice = { ...news, appointmentId: toId, fromId: ownerId, fromName: ownerName };
    await notify(newGuestIds, `${toId}-split`, notice);
  }
  // Triggers come in any order, so a later split may have found this series still without guests.
  for (const { id } of await continuationsOf(toId, ownerId))
    await carryMembersOver(toId, id, notify);
}

import { randomUUID } from 'node:crypto';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { paths } from '@/api/schemas/documents';
import { MAX_GUESTS, sharingRequestSchema } from '@/api/schemas/social';
import { eventSchema } from '@/domain/appointment';
import { parseRequest, requireUser, type Caller } from '../http/callable';
import { db } from '../store';
import { aboutWhole } from './changes';
import { readFriendship } from './friendships';
import { isMember, NO_STATUS, readParticipants, writeParticipant } from './members';
import type { Notifying, Tell } from './notices';
import { removeGuest } from './removals';

async function readOwnAppointment(
  transaction: Transaction,
  id: string,
  uid: string,
): Promise<DocumentSnapshot> {
  const appointment = await transaction.get(db().doc(paths.appointment(id)));
  if (!appointment.exists || appointment.get('deleted')) {
    throw new HttpsError('not-found', 'There is no such appointment.');
  }
  if (appointment.get('ownerId') !== uid) {
    throw new HttpsError('permission-denied', 'Only the owner chooses the guests.');
  }
  return appointment;
}

async function invite(
  transaction: Transaction,
  tell: Tell,
  id: string,
  ownerId: string,
  friendIds: string[],
): Promise<void> {
  const appointment = await readOwnAppointment(transaction, id, ownerId);
  const event = parseRequest(eventSchema, appointment.get('event'));
  const [participants, ...friendships] = await Promise.all([
    readParticipants(transaction, id),
    ...friendIds.map((friendId) => readFriendship(transaction, ownerId, friendId)),
  ]);
  const names: Record<string, string> = {};
  for (const friendship of friendships) {
    if (friendship?.state !== 'accepted') {
      throw new HttpsError('permission-denied', 'Only friends can be invited.');
    }
    Object.assign(names, friendship.names);
  }

  const invited = [...new Set(friendIds)].filter((uid) => !isMember(participants.get(uid)));
  if (new Set([...(appointment.get('guestIds') ?? []), ...invited]).size > MAX_GUESTS) {
    throw new HttpsError('failed-precondition', `At most ${MAX_GUESTS} guests can be invited.`);
  }
  const ownerName = names[ownerId];
  await tell(invited, randomUUID(), {
    ...aboutWhole('invited', event),
    appointmentId: id,
    fromId: ownerId,
    fromName: ownerName,
  });
  if (!participants.has(ownerId)) {
    writeParticipant(transaction, id, ownerId, {
      ...NO_STATUS,
      name: ownerName,
      role: 'owner',
      invite: 'accepted',
    });
  }
  for (const uid of invited) {
    writeParticipant(transaction, id, uid, {
      ...NO_STATUS,
      name: names[uid],
      role: 'guest',
      invite: 'pending',
    });
  }
}

export function handleSharing(data: unknown, caller: Caller, notifying: Notifying): Promise<void> {
  const { uid } = requireUser(caller);
  const request = parseRequest(sharingRequestSchema, data);
  const { appointmentId: id } = request;
  return notifying(async (transaction, tell) => {
    if (request.action === 'invite') return invite(transaction, tell, id, uid, request.friendIds);
    await readOwnAppointment(transaction, id, uid);
    return removeGuest(transaction, id, request.friendId, tell);
  });
}

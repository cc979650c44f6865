import type { Transaction } from 'firebase-admin/firestore';
import { friendshipDocSchema, paths, type ParticipantDoc } from '@/api/schemas/documents';
import {
  endedFriendship,
  friendshipsOf,
  readBlocked,
  readFriendship,
  writeBlock,
  writeFriendship,
} from '../social/friendships';
import {
  appointmentsOwnedBy,
  readParticipant,
  sharedAppointmentIds,
  writeParticipant,
} from '../social/members';
import { noticesFrom } from '../social/notices';
import { readProfile } from '../social/profiles';
import { separate } from '../social/removals';
import { db, forEachOf, FRIEND_CODES, stamped } from '../store';

interface Move {
  fromId: string;
  intoId: string;
  /** The account's display name. */
  name: string;
}

/** The account keeps its own name and code, and takes the anonymous user's only if it has none. */
async function moveProfile(
  transaction: Transaction,
  fromId: string,
  intoId: string,
): Promise<string> {
  const kept = await readProfile(transaction, intoId);
  const moved = await readProfile(transaction, fromId);
  if (!kept && moved) {
    transaction.set(db().doc(paths.profile(intoId)), stamped(moved));
    transaction.set(db().collection(FRIEND_CODES).doc(moved.friendCode), { uid: intoId });
  }
  return (kept ?? moved)?.displayName ?? '';
}

/** The account's own friendships and blocks stand. Otherwise a block on either side follows the move. */
async function moveFriendship(
  transaction: Transaction,
  { fromId, intoId, name }: Move,
  otherId: string,
): Promise<void> {
  const [moved, kept, byOther, byAnonymous, byAccount] = await Promise.all([
    readFriendship(transaction, fromId, otherId),
    readFriendship(transaction, intoId, otherId),
    readBlocked(transaction, otherId),
    readBlocked(transaction, fromId),
    readBlocked(transaction, intoId),
  ]);
  if (!moved || kept?.state === 'accepted' || byOther.has(intoId) || byAccount.has(otherId)) return;

  const memberIds = [intoId, otherId];
  if (moved.state === 'ended') {
    const [myName, theirName] = [byOther.get(fromId), byAnonymous.get(otherId)];
    if (myName) writeBlock(transaction, otherId, intoId, myName);
    if (theirName) writeBlock(transaction, intoId, otherId, theirName);
    if (myName || theirName) writeFriendship(transaction, endedFriendship(memberIds));
    return;
  }
  const requestedBy = moved.requestedBy === fromId ? intoId : otherId;
  const bothAsked = kept?.state === 'pending' && kept.requestedBy !== requestedBy;
  writeFriendship(transaction, {
    memberIds,
    names: { [intoId]: name, [otherId]: moved.names[otherId] },
    state: bothAsked ? 'accepted' : moved.state,
    requestedBy,
  });
}

const ANSWERS_WEAKEST_FIRST: ParticipantDoc['invite'][] = [
  'removed',
  'declined',
  'pending',
  'accepted',
];

function standing(participant: ParticipantDoc | undefined): number {
  if (!participant) return -1;
  return participant.role === 'owner'
    ? Infinity
    : ANSWERS_WEAKEST_FIRST.indexOf(participant.invite);
}

async function moveAppointment(
  transaction: Transaction,
  { fromId, intoId, name }: Move,
  id: string,
): Promise<void> {
  const [appointment, moved, kept] = await Promise.all([
    transaction.get(db().doc(paths.appointment(id))),
    readParticipant(transaction, id, fromId),
    readParticipant(transaction, id, intoId),
  ]);
  if (appointment.get('ownerId') === fromId)
    transaction.update(appointment.ref, stamped({ ownerId: intoId }));
  if (!moved) return;
  writeParticipant(transaction, id, fromId, null);
  if (standing(moved) > standing(kept)) {
    writeParticipant(transaction, id, intoId, { ...moved, name: moved.name && name });
  }
}

async function copyUnlessPresent(
  transaction: Transaction,
  from: string,
  to: string,
): Promise<void> {
  const [moved, kept] = await transaction.getAll(db().doc(from), db().doc(to));
  if (moved.exists && !kept.exists) transaction.create(kept.ref, stamped({ ...moved.data() }));
}

/** Gives an account what an anonymous user had, without duplicates. Safe to repeat from any point. */
export async function moveRecords(fromId: string, intoId: string): Promise<void> {
  const each = <T>(
    items: T[],
    work: (transaction: Transaction, item: T) => Promise<void>,
  ): Promise<void> =>
    forEachOf(items, (item) => db().runTransaction((transaction) => work(transaction, item)));

  const name = await db().runTransaction((transaction) => moveProfile(transaction, fromId, intoId));
  const move = { fromId, intoId, name };

  const otherIds = (await friendshipsOf(fromId).get()).docs
    .flatMap((friendship) => friendshipDocSchema.parse(friendship.data()).memberIds)
    .filter((uid) => uid !== fromId && uid !== intoId);
  await each(otherIds, (transaction, otherId) => moveFriendship(transaction, move, otherId));

  const owned = (await appointmentsOwnedBy(fromId).select().get()).docs.map(({ id }) => id);
  const ids = new Set([...owned, ...(await sharedAppointmentIds(fromId))]);
  await each([...ids], (transaction, id) => moveAppointment(transaction, move, id));
  await forEachOf(otherIds, async (otherId) => {
    const friendship = await db().doc(paths.friendship(intoId, otherId)).get();
    if (friendship.get('state') === 'ended') await separate(intoId, otherId);
  });

  await forEachOf((await noticesFrom(fromId).select().get()).docs, ({ ref }) =>
    ref.update({ fromId: intoId }),
  );

  const plans = await db().collection(paths.plans(fromId)).select().get();
  const copies = plans.docs.map(({ id }) => [paths.plan(fromId, id), paths.plan(intoId, id)]);
  copies.push([paths.settings(fromId), paths.settings(intoId)]);
  await each(copies, (transaction, [from, to]) => copyUnlessPresent(transaction, from, to));
}

import type { Query, Transaction } from 'firebase-admin/firestore';
import { holdsNothing } from '@/domain/seriesParts';
import { newsOfSplit } from './changes';
import { readFriendship } from './friendships';
import {
  appointmentsOwnedBy,
  isMember,
  NO_STATUS,
  readAppointment,
  readParticipants,
  writeParticipant,
} from './members';
import type { Tell } from './notices';

export function continuationsOf(id: string, ownerId: string): Query {
  return appointmentsOwnedBy(ownerId).where('splitFrom', '==', id);
}

/** Gives a series the members of the one it was split from, each with the answer they gave. */
export async function carryMembersOver(
  transaction: Transaction,
  tell: Tell,
  id: string,
): Promise<void> {
  const later = await readAppointment(transaction, id);
  if (later?.deleted !== false || !later.splitFrom || holdsNothing(later)) return;
  const earlier = await readAppointment(transaction, later.splitFrom);
  if (!earlier?.guestIds.length || earlier.ownerId !== later.ownerId) return;
  const { ownerId, guestIds } = earlier;

  const [members, present, ...friendships] = await Promise.all([
    readParticipants(transaction, later.splitFrom),
    readParticipants(transaction, id),
    ...guestIds.map((uid) => readFriendship(transaction, ownerId, uid)),
  ]);
  const names = new Map(
    friendships.flatMap((friendship) =>
      friendship?.state === 'accepted' ? Object.entries(friendship.names) : [],
    ),
  );
  const carried = [...members].flatMap(([uid, member]) => {
    const name = names.get(uid);
    return name && isMember(member) && !present.has(uid) ? { ...member, ...NO_STATUS, name } : [];
  });
  const [news] = earlier.deleted ? [] : newsOfSplit(earlier.event, later.event);
  if (news) {
    await tell(
      carried.map(({ profileId }) => profileId).filter((uid) => uid !== ownerId),
      `${id}-split`,
      { ...news, appointmentId: id, fromId: ownerId, fromName: names.get(ownerId) ?? '' },
    );
  }
  for (const member of carried) writeParticipant(transaction, id, member.profileId, member);
}

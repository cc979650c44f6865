import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { db, forEachOf } from '../store';
import { newsOfRemoval } from './changes';
import {
  appointmentsOwnedBy,
  isMember,
  NO_STATUS,
  readAppointment,
  readParticipant,
  writeParticipant,
} from './members';
import type { Notifying, Tell } from './notices';

/** The participant document stays, so that the guest's phones learn that they are out. */
const REMOVED_GUEST = { ...NO_STATUS, name: '', role: 'guest', invite: 'removed' } as const;

/** Without `tell` it is the guest's own doing, which needs no notice. */
export async function removeGuest(
  transaction: Transaction,
  appointmentId: string,
  uid: string,
  tell?: Tell,
): Promise<void> {
  const [guest, appointment] = await Promise.all([
    readParticipant(transaction, appointmentId, uid),
    readAppointment(transaction, appointmentId),
  ]);
  if (guest?.role !== 'guest' || guest.invite === 'removed') return;
  if (isMember(guest) && appointment?.deleted === false) {
    const { ownerId: fromId, names, event } = appointment;
    const about = { appointmentId, fromId, fromName: names[fromId] ?? '' };
    await tell?.([uid], randomUUID(), { ...newsOfRemoval(event), ...about });
  }
  writeParticipant(transaction, appointmentId, uid, REMOVED_GUEST);
}

async function removeFromAll(
  ownerId: string,
  guestId: string,
  notifying?: Notifying,
): Promise<void> {
  const shared = appointmentsOwnedBy(ownerId).where('guestIds', 'array-contains', guestId);
  await forEachOf((await shared.select().get()).docs, ({ id }) => {
    const remove = (transaction: Transaction, tell?: Tell): Promise<void> =>
      removeGuest(transaction, id, guestId, tell);
    return notifying ? notifying(remove) : db().runTransaction(remove);
  });
}

/** Takes two people out of each other's appointments. With `notifying`, the other one is told. */
export async function separate(uid: string, otherId: string, notifying?: Notifying): Promise<void> {
  await removeFromAll(uid, otherId, notifying);
  await removeFromAll(otherId, uid);
}

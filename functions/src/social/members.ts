import { FieldValue, type Query, type Transaction } from 'firebase-admin/firestore';
import {
  appointmentDocSchema,
  participantDocSchema,
  paths,
  type AppointmentDoc,
  type ParticipantDoc,
} from '@/api/schemas/documents';
import { db, stamped } from '../store';

export const NO_STATUS = {
  status: 'idle',
  statusAt: 0,
  day: null,
  start: null,
  eta: null,
} as const;

export function isMember(participant: ParticipantDoc | undefined): boolean {
  return participant?.invite === 'pending' || participant?.invite === 'accepted';
}

export function appointmentsOwnedBy(uid: string): Query {
  return db().collection(paths.appointments).where('ownerId', '==', uid);
}

/** Every appointment that this user has shared or was ever invited to. */
export async function sharedAppointmentIds(uid: string): Promise<string[]> {
  const places = db().collectionGroup(paths.allParticipants).where('profileId', '==', uid);
  return (await places.select().get()).docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
}

export async function readAppointment(
  transaction: Transaction,
  id: string,
): Promise<AppointmentDoc | undefined> {
  const snapshot = await transaction.get(db().doc(paths.appointment(id)));
  return appointmentDocSchema.safeParse(snapshot.data()).data;
}

export async function readParticipant(
  transaction: Transaction,
  appointmentId: string,
  uid: string,
): Promise<ParticipantDoc | undefined> {
  const snapshot = await transaction.get(db().doc(paths.participant(appointmentId, uid)));
  return participantDocSchema.optional().parse(snapshot.data());
}

export async function readParticipants(
  transaction: Transaction,
  appointmentId: string,
): Promise<Map<string, ParticipantDoc>> {
  const { docs } = await transaction.get(db().collection(paths.participants(appointmentId)));
  return new Map(docs.map((doc) => [doc.id, participantDocSchema.parse(doc.data())]));
}

/**
 * Writes a participant, or erases them with null, together with the appointment's own list of
 * members, which is what the rules and the guests' query read.
 */
export function writeParticipant(
  transaction: Transaction,
  appointmentId: string,
  uid: string,
  participant: Omit<ParticipantDoc, 'profileId'> | null,
): void {
  const ref = db().doc(paths.participant(appointmentId, uid));
  const written = participant && { ...participant, profileId: uid };
  if (written) transaction.set(ref, stamped(written));
  else transaction.delete(ref);

  const member = written && isMember(written) ? written : undefined;
  transaction.update(
    db().doc(paths.appointment(appointmentId)),
    stamped({
      guestIds: member?.role === 'guest' ? FieldValue.arrayUnion(uid) : FieldValue.arrayRemove(uid),
      [`names.${uid}`]: member?.name || FieldValue.delete(),
    }),
  );
}

/** Ends the access of a guest who declined or left, unless they were invited again meanwhile. */
export function releaseGuest(appointmentId: string, uid: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const guest = await readParticipant(transaction, appointmentId, uid);
    if (guest?.invite !== 'declined') return;
    writeParticipant(transaction, appointmentId, uid, { ...guest, ...NO_STATUS });
  });
}

import type { DocumentReference } from 'firebase-admin/firestore';
import { paths } from '@/api/schemas/documents';
import { db, forEachOf, stamped } from '../store';
import { friendshipsOf } from './friendships';
import { sharedAppointmentIds } from './members';
import { readProfile } from './profiles';

/** Copies a user's present name to every document that shows it to others. */
export async function spreadName(uid: string): Promise<void> {
  // Each copy reads the profile again, because the triggers of two renames can overtake each other.
  const copyTo = (holder: DocumentReference, participant?: DocumentReference): Promise<void> =>
    db().runTransaction(async (transaction) => {
      const name = (await readProfile(transaction, uid))?.displayName;
      const shown: string | undefined = (await transaction.get(holder)).get(`names.${uid}`);
      if (!name || !shown || shown === name) return;
      transaction.update(holder, stamped({ [`names.${uid}`]: name }));
      if (participant) transaction.update(participant, stamped({ name }));
    });

  await forEachOf((await friendshipsOf(uid).select().get()).docs, ({ ref }) => copyTo(ref));
  await forEachOf(await sharedAppointmentIds(uid), (id) =>
    copyTo(db().doc(paths.appointment(id)), db().doc(paths.participant(id, uid))),
  );
}

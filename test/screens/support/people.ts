import { randomUUID } from 'node:crypto';
import { paths } from '@/api/schemas/documents';
import { DEFAULT_SETTINGS } from '@/domain/settings';
import { draftFrom, type Sketch } from '../../../dev/demo/drafts';
import { db, stamped } from '../../../functions/src/store';
import { sessionOf } from '../../browser/support/friends';
import type { BrowserPhone } from '../../browser/support/phone';
import { newPerson } from '../../emulator/server/people';

/** Someone else, who needs no screen and so only calls the server. */
type Person = Awaited<ReturnType<typeof newPerson>>;

export const takeName = (phone: BrowserPhone, name: string) =>
  phone.core((core, it) => core.social.profile.setName(it), name);

export async function newFriend(phone: BrowserPhone, name: string) {
  const person = await newPerson(name, undefined);
  await phone.core((core, code) => core.social.friends.add(code), person.code);
  await person.friends('accept', { friendId: (await sessionOf(phone)).uid });
  return person;
}

/** Has a friend invite the phone's user. Returns the appointment's id. */
export async function invitationFrom(owner: Person, phone: BrowserPhone, sketch: Sketch) {
  const appointmentId = randomUUID();
  const { event } = draftFrom(sketch, DEFAULT_SETTINGS);
  await db()
    .doc(paths.appointment(appointmentId))
    .set(stamped({ ownerId: owner.uid, deleted: false, event }));
  await owner.sharing('invite', { appointmentId, friendIds: [(await sessionOf(phone)).uid] });
  return appointmentId;
}

/** Writes what a guest's phone would: an answer, or a status. */
export const guestSays = (guest: Person, appointmentId: string, fields: object) =>
  db().doc(paths.participant(appointmentId, guest.uid!)).update(stamped(fields));

import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import { appointmentDocSchema, paths, type AppointmentDoc } from '@/api/schemas/documents';
import { db } from '../store';
import { aboutWhole, lastDayOf, newsOfEdit, type News } from './changes';
import { NO_STATUS, readParticipants, writeParticipant } from './members';
import type { Notify } from './notices';
import { carryMembersOver, continuationsOf } from './splits';

/** Leaves of a deleted appointment only who may learn that it is gone. */
function clearTraces(id: string, ownerId: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const participants = await readParticipants(transaction, id);
    for (const [uid, participant] of participants) {
      writeParticipant(transaction, id, uid, { ...participant, ...NO_STATUS, name: '' });
    }
    for (const uid of new Set([ownerId, ...participants.keys()])) {
      transaction.delete(db().doc(paths.plan(uid, id)));
    }
  });
}

async function newsOfWrite(
  id: string,
  before: AppointmentDoc,
  after: AppointmentDoc,
): Promise<News[]> {
  if (before.deleted) return [];
  if (after.deleted) return [aboutWhole('cancelled', before.event)];
  const news = newsOfEdit(before, after);
  if (!news.some(({ kind }) => kind === 'ended')) return news;

  // A series that another takes over from has not ended, as its guests see it.
  const oldEnd = lastDayOf(before.event);
  const goesOn = (await continuationsOf(id, after.ownerId)).some(
    (later) => !later.get('deleted') && later.get('event.when.day') <= oldEnd,
  );
  return goesOn ? news.filter(({ kind }) => kind !== 'ended') : news;
}

export async function handleAppointmentWritten(
  change: { before: DocumentSnapshot; after: DocumentSnapshot },
  notify: Notify,
): Promise<void> {
  const { id } = change.after;
  const before = appointmentDocSchema.safeParse(change.before.data()).data;
  const after = appointmentDocSchema.safeParse(change.after.data()).data;
  if (!after) return;

  if (!after.deleted && after.splitFrom && after.splitFrom !== change.before.get('splitFrom')) {
    await carryMembersOver(after.splitFrom, id, notify);
  }
  if (after.deleted && change.before.get('deleted') === false) {
    await clearTraces(id, change.before.get('ownerId'));
  }
  if (before?.ownerId !== after.ownerId || after.guestIds.length === 0) return;

  const revision = (change.after.get('updatedAt') as Timestamp).valueOf();
  const sender = { fromId: before.ownerId, fromName: before.names[before.ownerId] ?? '' };
  for (const [index, news] of (await newsOfWrite(id, before, after)).entries()) {
    await notify(after.guestIds, `${id}-${revision}-${index}`, {
      ...news,
      ...sender,
      appointmentId: id,
    });
  }
}

import type { DocumentSnapshot, Timestamp } from 'firebase-admin/firestore';
import {
  appointmentDocSchema,
  paths,
  planDocSchema,
  type AppointmentDoc,
} from '@/api/schemas/documents';
import { changedFields } from '@/domain/seriesParts';
import { db } from '../store';
import { aboutWhole, lastDayOf, newsOfEdit, NO_LAST_DAY, type News } from './changes';
import { NO_STATUS, readParticipants, writeParticipant } from './members';
import type { Notifying } from './notices';
import { dayIn } from './rivalParts';
import { settleLateWrite, settleNewPart } from './settleParts';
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

type Living = Extract<AppointmentDoc, { deleted: false }>;

/** A later end is no news if settling the series has taken it back. */
async function withoutUndoneEnd(id: string, before: Living, after: Living): Promise<Living> {
  const [until, { repeat }] = [lastDayOf(before.event), after.event];
  if (!repeat || lastDayOf(after.event) <= until) return after;
  const settled = await db().doc(paths.appointment(id)).get();
  if (settled.get('event.repeat.until') !== until) return after;
  return { ...after, event: { ...after.event, repeat: { ...repeat, until } } };
}

async function newsOfWrite(
  id: string,
  before: AppointmentDoc,
  after: AppointmentDoc,
): Promise<News[]> {
  if (before.deleted) return [];
  if (after.deleted) return [aboutWhole('cancelled', before.event)];
  const news = newsOfEdit(before, await withoutUndoneEnd(id, before, after));
  if (!news.some(({ kind }) => kind === 'ended')) return news;

  // A series that another takes over from has not ended, as its guests see it.
  const oldEnd = lastDayOf(before.event);
  const goesOn = (await continuationsOf(id, after.ownerId).get()).docs.some(
    (later) => !later.get('deleted') && later.get('event.when.day') <= oldEnd,
  );
  return goesOn ? news.filter(({ kind }) => kind !== 'ended') : news;
}

async function welcomePart(
  id: string,
  ownerId: string,
  notifying: Notifying,
  seen = [id],
): Promise<void> {
  await settleNewPart(id, ownerId);
  await notifying((transaction, tell) => carryMembersOver(transaction, tell, id));
  // Writes and triggers come in any order, so a later part may have found this one missing or bare.
  for (const later of (await continuationsOf(id, ownerId).select().get()).docs) {
    if (!seen.includes(later.id))
      await welcomePart(later.id, ownerId, notifying, [...seen, later.id]);
  }
}

export async function handleAppointmentWritten(
  change: { before: DocumentSnapshot; after: DocumentSnapshot },
  notifying: Notifying,
): Promise<void> {
  const { id } = change.after;
  const before = appointmentDocSchema.safeParse(change.before.data()).data;
  const after = appointmentDocSchema.safeParse(change.after.data()).data;
  if (!after) return;

  if (!after.deleted && after.splitFrom && !change.before.get('splitFrom')) {
    await welcomePart(id, after.ownerId, notifying);
  }
  if (before?.deleted === false && !after.deleted && after.event.repeat) {
    // A phone that sets the last day knows that the dates after it are gone.
    const written = changedFields(before, after);
    const lastDay = written.includes('event.until') ? lastDayOf(after.event) : NO_LAST_DAY;
    await settleLateWrite(
      id,
      after.ownerId,
      written.filter((field) => (dayIn(field) ?? '') <= lastDay),
    );
  }
  if (after.deleted && change.before.get('deleted') === false) {
    await clearTraces(id, change.before.get('ownerId'));
  }
  if (before?.ownerId !== after.ownerId || after.guestIds.length === 0) return;

  const revision = (change.after.get('updatedAt') as Timestamp).valueOf();
  const sender = { fromId: before.ownerId, fromName: before.names[before.ownerId] ?? '' };
  for (const [index, news] of (await newsOfWrite(id, before, after)).entries()) {
    const notice = { ...news, ...sender, appointmentId: id };
    await notifying((_, tell) => tell(after.guestIds, `${id}-${revision}-${index}`, notice));
  }
}

export async function handlePlanUpdated(
  change: { before: DocumentSnapshot; after: DocumentSnapshot },
  uid: string,
): Promise<void> {
  const before = planDocSchema.safeParse(change.before.data()).data;
  const after = planDocSchema.safeParse(change.after.data()).data;
  if (before && after) await settleLateWrite(change.after.id, uid, changedFields(before, after));
}

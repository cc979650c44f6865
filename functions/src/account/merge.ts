import { randomBytes } from 'node:crypto';
import type { DocumentReference, Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { PrepareMergeResponse } from '@/api/schemas/account';
import { DAY } from '@/domain/time';
import type { User } from '../http/callable';
import { requireOpen } from '../social/profiles';
import { db, expiresIn, hasExpired, hashedId, MERGE_TICKETS } from '../store';
import { closeAccount, eraseAccount } from './erase';
import { moveRecords } from './moveRecords';
import { appleSubjectOf, isAnonymous, linksOf } from './signIn';

/** An ID token would prove the same, but a phone that is offline for an hour would lose its friends. */
const TICKET_LIFE = 30 * DAY;

interface Ticket {
  fromId: string;
  intoId: string | null;
  expiresAt: Timestamp;
}

function ticketRef(ticket: string): DocumentReference {
  return db().collection(MERGE_TICKETS).doc(hashedId(ticket));
}

const refusal = (): HttpsError =>
  new HttpsError(
    'permission-denied',
    'Only an anonymous user can be merged, into their own account.',
  );

export async function prepareMerge(user: User): Promise<PrepareMergeResponse> {
  if (!isAnonymous(user)) throw refusal();
  const ticket = randomBytes(32).toString('base64url');
  const stored: Ticket = { fromId: user.uid, intoId: null, ...expiresIn(TICKET_LIFE) };
  await ticketRef(ticket).create(stored);
  return { ticket };
}

/** The first account to present a ticket keeps it, and may present it again. */
function claimTicket(ticket: string, intoId: string): Promise<string> {
  return db().runTransaction(async (transaction) => {
    await requireOpen(transaction, intoId);
    const stored = (await transaction.get(ticketRef(ticket))).data() as Ticket | undefined;
    if (!stored || hasExpired(stored) || (stored.intoId ?? intoId) !== intoId) throw refusal();
    transaction.update(ticketRef(ticket), { intoId });
    return stored.fromId;
  });
}

export async function merge(ticket: string, user: User): Promise<void> {
  if (isAnonymous(user)) throw refusal();
  const fromId = await claimTicket(ticket, user.uid);
  if (fromId === user.uid) return;
  // The ticket's user may have become an account of their own since.
  if (!(await linksOf(fromId).get()).empty || (await appleSubjectOf(fromId))) throw refusal();

  await closeAccount(fromId);
  await moveRecords(fromId, user.uid);
  await eraseAccount(fromId);
}

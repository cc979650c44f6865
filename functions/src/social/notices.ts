import type { DocumentReference, Query, Transaction } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { paths, type NoticeDoc } from '@/api/schemas/documents';
import type { PushGateway, PushPayload } from '@/api/schemas/push';
import { DAY } from '@/domain/time';
import { CLOSED_ACCOUNTS, db, expiresIn, stamped } from '../store';

const NOTICE_LIFE = 30 * DAY;

/**
 * Tells each person once per `id`, however often a trigger repeats. It reads and then writes, so it
 * goes between a transaction's other reads and its other writes.
 */
export type Tell = (profileIds: string[], id: string, notice: NoticeDoc) => Promise<void>;

/** Runs a transaction that stores its notices with its changes, so that no failure parts them. */
export type Notifying = <T>(
  work: (transaction: Transaction, tell: Tell) => Promise<T>,
) => Promise<T>;

export function noticesFrom(uid: string): Query {
  return db().collectionGroup('notices').where('fromId', '==', uid);
}

const noticeRef = (profileId: string, id: string): DocumentReference =>
  db().collection(paths.notices(profileId)).doc(id);

async function isDue(
  transaction: Transaction,
  profileId: string,
  { id, notice }: PushPayload,
): Promise<boolean> {
  const closed = [profileId, notice.fromId].map((uid) => db().collection(CLOSED_ACCOUNTS).doc(uid));
  const obstacles = await transaction.getAll(noticeRef(profileId, id), ...closed);
  return !obstacles.some(({ exists }) => exists);
}

export function createNotifier(push?: PushGateway): Notifying {
  return async (work) => {
    const { result, stored } = await db().runTransaction(async (transaction) => {
      const stored: [profileId: string, payload: PushPayload][] = [];
      const result = await work(transaction, async (profileIds, id, notice) => {
        const payload = { id, notice };
        const due = await Promise.all(profileIds.map((it) => isDue(transaction, it, payload)));
        for (const profileId of profileIds.filter((_, index) => due[index])) {
          transaction.create(
            noticeRef(profileId, id),
            stamped({ ...notice, ...expiresIn(NOTICE_LIFE) }),
          );
          stored.push([profileId, payload]);
        }
      });
      return { result, stored };
    });
    // The stored notice still arrives when the app next runs.
    await Promise.all(
      stored.map((it) => push?.send(...it).catch(() => warn('A push was not sent'))),
    );
    return result;
  };
}

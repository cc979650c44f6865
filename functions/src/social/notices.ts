import type { Query } from 'firebase-admin/firestore';
import { warn } from 'firebase-functions/logger';
import { paths, type NoticeDoc } from '@/api/schemas/documents';
import type { PushGateway } from '@/api/schemas/push';
import { DAY } from '@/domain/time';
import { CLOSED_ACCOUNTS, db, expiresIn, stamped } from '../store';

const NOTICE_LIFE = 30 * DAY;

/** Tells each person once per `id`, however often a trigger repeats. */
export type Notify = (profileIds: string[], id: string, notice: NoticeDoc) => Promise<void>;

export function noticesFrom(uid: string): Query {
  return db().collectionGroup('notices').where('fromId', '==', uid);
}

function storeOnce(profileId: string, id: string, notice: NoticeDoc): Promise<boolean> {
  const ref = db().collection(paths.notices(profileId)).doc(id);
  const closed = [profileId, notice.fromId].map((uid) => db().collection(CLOSED_ACCOUNTS).doc(uid));
  return db().runTransaction(async (transaction) => {
    const obstacles = await transaction.getAll(ref, ...closed);
    if (obstacles.some(({ exists }) => exists)) return false;
    transaction.create(ref, stamped({ ...notice, ...expiresIn(NOTICE_LIFE) }));
    return true;
  });
}

export function createNotifier(push?: PushGateway): Notify {
  return async (profileIds, id, notice) => {
    await Promise.all(
      profileIds.map(async (profileId) => {
        if (!(await storeOnce(profileId, id, notice))) return;
        // The stored notice still arrives when the app next runs.
        await push?.send(profileId, { id, notice }).catch(() => warn('A push was not sent'));
      }),
    );
  };
}

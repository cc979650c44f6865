import type { Timestamp } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { FRIEND_CODE, normalizeFriendCode } from '@/api/schemas/social';
import { HOUR } from '@/domain/time';
import { db, expiresIn, FRIEND_CODES, hasExpired, hashedId, WRONG_GUESSES } from '../store';

const WRONG_PER_USER = 10;
/** Anonymous users cost nothing to make, so the address has a limit too. */
const WRONG_PER_ADDRESS = 300;

interface Tally {
  count: number;
  expiresAt: Timestamp;
}

/** Whose code this is. Wrong guesses are counted by the hour in Firestore, across all instances. */
export function findCodeOwner(
  typed: string,
  uid: string,
  address: string,
): Promise<string | undefined> {
  const code = normalizeFriendCode(typed);
  const limits: [string, number][] = [
    [uid, WRONG_PER_USER],
    [hashedId(address), WRONG_PER_ADDRESS],
  ];
  return db().runTransaction(async (transaction) => {
    const tallies = await Promise.all(
      limits.map(async ([key, limit]) => {
        const ref = db().collection(WRONG_GUESSES).doc(key);
        const stored = (await transaction.get(ref)).data() as Tally | undefined;
        const tally = stored && !hasExpired(stored) ? stored : { count: 0, ...expiresIn(HOUR) };
        return { ref, limit, ...tally };
      }),
    );
    if (tallies.some(({ count, limit }) => count >= limit)) {
      throw new HttpsError('resource-exhausted', 'Too many wrong codes. Try again in an hour.');
    }
    if (FRIEND_CODE.test(code)) {
      const entry = await transaction.get(db().collection(FRIEND_CODES).doc(code));
      if (entry.exists) return entry.get('uid') as string;
    }
    for (const { ref, count, expiresAt } of tallies) {
      transaction.set(ref, { count: count + 1, expiresAt });
    }
    return undefined;
  });
}

import { randomInt } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import { paths, profileDocSchema, type ProfileDoc } from '@/api/schemas/documents';
import { FRIEND_CODE_ALPHABET, FRIEND_CODE_LENGTH } from '@/api/schemas/social';
import { CLOSED_ACCOUNTS, db, FRIEND_CODES, stamped } from '../store';

function randomFriendCode(): string {
  const letter = (): string => FRIEND_CODE_ALPHABET[randomInt(FRIEND_CODE_ALPHABET.length)];
  return Array.from({ length: FRIEND_CODE_LENGTH }, letter).join('');
}

/** An ID token outlives its deleted user by up to an hour, and must not bring data back. */
export async function isClosed(transaction: Transaction, uid: string): Promise<boolean> {
  return (await transaction.get(db().collection(CLOSED_ACCOUNTS).doc(uid))).exists;
}

export async function requireOpen(transaction: Transaction, uid: string): Promise<void> {
  if (await isClosed(transaction, uid)) {
    throw new HttpsError('unauthenticated', 'This account was deleted.');
  }
}

export async function readProfile(
  transaction: Transaction,
  uid: string,
): Promise<ProfileDoc | undefined> {
  const snapshot = await transaction.get(db().doc(paths.profile(uid)));
  return profileDocSchema.optional().parse(snapshot.data());
}

export function createProfile(uid: string, displayName: string): Promise<ProfileDoc> {
  const codes = db().collection(FRIEND_CODES);
  return db().runTransaction(async (transaction) => {
    await requireOpen(transaction, uid);
    const existing = await readProfile(transaction, uid);
    if (existing) return existing;

    let friendCode = randomFriendCode();
    while ((await transaction.get(codes.doc(friendCode))).exists) friendCode = randomFriendCode();
    transaction.create(codes.doc(friendCode), { uid });
    transaction.create(db().doc(paths.profile(uid)), stamped({ displayName, friendCode }));
    return { displayName, friendCode };
  });
}

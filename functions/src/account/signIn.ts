import { randomUUID } from 'node:crypto';
import type { DocumentReference, Query } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { SignInResponse } from '@/api/schemas/account';
import type { User } from '../http/callable';
import { isClosed } from '../social/profiles';
import { auth, db, hashedId, PROVIDER_LINKS } from '../store';
import type { Grant } from './providers';

export function isAnonymous({ token }: User): boolean {
  return token.firebase.sign_in_provider === 'anonymous';
}

export function linksOf(uid: string): Query {
  return db().collection(PROVIDER_LINKS).where('uid', '==', uid);
}

/** Apple's id for this user. Apple signs in with Firebase directly, which is what knows it. */
export async function appleSubjectOf(uid: string): Promise<string | undefined> {
  const { users } = await auth().getUsers([{ uid }]);
  return users[0]?.providerData.find(({ providerId }) => providerId === 'apple.com')?.uid;
}

function linkRef({ provider, subject }: Grant): DocumentReference {
  return db()
    .collection(PROVIDER_LINKS)
    .doc(`${provider}-${hashedId(subject)}`);
}

/** A new identity takes over the anonymous caller's uid, and with it their friends. */
export async function signIn(grant: Grant, caller: User | undefined): Promise<SignInResponse> {
  const uid = await db().runTransaction(async (transaction) => {
    const linked: string | undefined = (await transaction.get(linkRef(grant))).get('uid');
    const keepsUid = caller && isAnonymous(caller) && !(await isClosed(transaction, caller.uid));
    const uid = linked ?? (keepsUid ? caller.uid : randomUUID());
    transaction.set(linkRef(grant), { ...grant, uid });
    return uid;
  });
  return { uid, customToken: await auth().createCustomToken(uid, { provider: grant.provider }) };
}

export async function keepAppleGrant(grant: Grant, uid: string): Promise<void> {
  if (grant.subject !== (await appleSubjectOf(uid))) {
    throw new HttpsError('permission-denied', 'This account uses another Apple Account.');
  }
  await linkRef(grant).set({ ...grant, uid });
}

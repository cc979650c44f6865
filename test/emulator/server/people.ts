import { randomUUID } from 'node:crypto';
import { deleteApp } from 'firebase/app';
import { OAuthProvider, signInAnonymously, signInWithCustomToken } from 'firebase/auth';
import { doc, getDoc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { onTestFinished } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { appleCredential } from '../../../dev/providers/logins';
import { db } from '../../../functions/src/store';
import { newClient, stack } from '../../support/stack';
import { consent } from './consent';
import { EVENT } from './records';
import { allowed } from './rulesWorld';

setLogLevel('silent');

/** A callable's result, or `{ error: 'NOT_FOUND' }`. */
export async function post(name, data, headers = {}) {
  const response = await fetch(`${stack().functionsUrl}/${name}`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', ...headers },
    body: JSON.stringify({ data }),
  });
  const { result, error } = await response.json();
  return error ? { error: error.status } : result;
}

/** A signed-out phone at an address of its own. */
export function newPhone(address = randomUUID()) {
  const { auth, firestore } = newClient();
  onTestFinished(() => deleteApp(auth.app));
  const call = (name) => async (action, fields) => {
    const token = await auth.currentUser?.getIdToken();
    const headers = {
      'x-forwarded-for': address,
      ...(token && { authorization: `Bearer ${token}` }),
    };
    return post(name, { action, ...fields }, headers);
  };
  return {
    auth,
    get uid() {
      return auth.currentUser?.uid;
    },
    friends: call('friends'),
    sharing: call('sharing'),
    account: call('account'),
    write: (path, fields) =>
      setDoc(doc(firestore, path), { ...fields, updatedAt: serverTimestamp() }, { merge: true }),
    mayRead: (path) => allowed(getDoc(doc(firestore, path))),
  };
}

/** Someone who has opened Friends: an anonymous user with a profile. */
export async function newPerson(displayName, address) {
  const phone = newPhone(address);
  await signInAnonymously(phone.auth);
  const { friendCode } = await phone.friends('createProfile', { displayName });
  return Object.assign(phone, { code: friendCode });
}

export async function befriend(a, b) {
  await a.friends('add', { code: b.code });
  await b.friends('accept', { friendId: a.uid });
}

export async function newFriendOf(person, displayName) {
  const friend = await newPerson(displayName);
  await befriend(person, friend);
  return friend;
}

export async function newAppointment(owner, guests = [], fields = {}) {
  const appointmentId = randomUUID();
  await owner.write(paths.appointment(appointmentId), {
    ownerId: owner.uid,
    deleted: false,
    event: EVENT,
    ...fields,
  });
  const friendIds = guests.map(({ uid }) => uid);
  if (guests.length > 0) await owner.sharing('invite', { appointmentId, friendIds });
  return appointmentId;
}

export const answer = (guest, id, invite) =>
  guest.write(paths.participant(id, guest.uid), { invite });

export const stored = async (path) => (await db().doc(path).get()).data();

export const inviteOf = async (id, { uid }) => (await stored(paths.participant(id, uid)))?.invite;

export const friendshipOf = (a, b) => stored(paths.friendship(a.uid, b.uid));

export async function noticesOf({ uid }, kinds) {
  const { docs } = await db().collection(paths.notices(uid)).orderBy('updatedAt').get();
  return docs.map((notice) => notice.data()).filter(({ kind }) => kinds.includes(kind));
}

export async function signIn(phone, provider, login) {
  const { customToken } = await phone.account('signIn', consent(provider, login));
  await signInWithCustomToken(phone.auth, customToken);
  return phone;
}

export const appleSignIn = (login) =>
  new OAuthProvider('apple.com').credential({ idToken: appleCredential(login).identityToken });

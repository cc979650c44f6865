import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { doc, serverTimestamp, setDoc, setLogLevel } from 'firebase/firestore';
import { DEFAULT_SETTINGS, defaultChoices } from '@/domain/settings';
import { NO_STATUS } from '../../../functions/src/social/members';
import { PLACE, SERIES } from './records';

export const ROLES = ['owner', 'friend', 'guest', 'former', 'stranger', 'signedOut'];

export const participant = (profileId, invite, role = 'guest') => ({
  profileId,
  name: profileId,
  role,
  invite,
  ...NO_STATUS,
});

export const friendship = (other, state) => ({
  memberIds: ['owner', other],
  names: {},
  state,
  requestedBy: other,
});

/** The owner has a friend, a friend who is a guest, and a former friend who was one. */
export const DOCUMENTS = {
  'profiles/owner': { displayName: '주인', friendCode: 'ABCD2345' },
  'profiles/owner/private/settings': { ...DEFAULT_SETTINGS, home: PLACE },
  'profiles/owner/private/push': { token: 'token' },
  'profiles/owner/private/blocked': { names: { former: 'former' } },
  'profiles/owner/plans/shared': { choices: defaultChoices(DEFAULT_SETTINGS), dayChoices: {} },
  'profiles/owner/notices/one': { kind: 'friendRequest', fromId: 'friend', fromName: 'friend' },
  'friendships/friend_owner': friendship('friend', 'accepted'),
  'friendships/guest_owner': friendship('guest', 'accepted'),
  'friendships/former_owner': friendship('former', 'ended'),
  'appointments/shared': {
    ownerId: 'owner',
    guestIds: ['guest'],
    names: { owner: '주인', guest: 'guest' },
    deleted: false,
    event: SERIES,
    skipped: { '2027-03-11': true },
  },
  'appointments/shared/participants/owner': participant('owner', 'accepted', 'owner'),
  'appointments/shared/participants/guest': participant('guest', 'pending'),
  'appointments/shared/participants/former': participant('former', 'removed'),
  'appointments/alone': { ownerId: 'owner', deleted: false, event: SERIES },
  'friendCodes/ABCD2345': { uid: 'owner' },
  'providerLinks/kakao': { uid: 'owner' },
  'mergeTickets/ticket': { fromId: 'owner' },
  'wrongGuesses/owner': { count: 1 },
  'closedAccounts/someone': { expiresAt: new Date() },
};

/** Whether the rules let it through. Any other failure is a fault of the test. */
export const allowed = (request) =>
  request.then(
    () => true,
    (error) => (error.code === 'permission-denied' ? false : Promise.reject(error)),
  );

/** A project of its own, where no trigger runs. */
export async function openRulesWorld() {
  setLogLevel('silent');
  const projectId = `demo-rules-${randomUUID().slice(0, 8)}`;
  const rules = readFileSync('firestore.rules', 'utf8');
  const environment = await initializeTestEnvironment({ projectId, firestore: { rules } });
  const app = initializeApp({ projectId }, projectId);
  const server = getFirestore(app);
  const contextOf = (role) =>
    role === 'signedOut'
      ? environment.unauthenticatedContext()
      : environment.authenticatedContext(role);
  const as = Object.fromEntries(ROLES.map((role) => [role, contextOf(role).firestore()]));

  return {
    as,
    server,
    mayWrite: (role, path, fields) =>
      allowed(
        setDoc(doc(as[role], path), { updatedAt: serverTimestamp(), ...fields }, { merge: true }),
      ),
    async reset() {
      const batch = server.batch();
      for (const [path, fields] of Object.entries(DOCUMENTS)) {
        batch.set(server.doc(path), { ...fields, updatedAt: new Date() });
      }
      await batch.commit();
    },
    close: () => Promise.all([environment.cleanup(), deleteApp(app)]),
  };
}

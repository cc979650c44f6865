import { dirname } from 'node:path/posix';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  orderBy,
  query,
  where,
} from 'firebase/firestore';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { allowed, DOCUMENTS, friendship, openRulesWorld, ROLES } from './rulesWorld';

let world;
beforeAll(async () => void (world = await openRulesWorld()));
beforeEach(() => world.reset());
afterAll(() => world.close());

async function whoMay(attempt) {
  const roles = [];
  for (const role of ROLES) if (await attempt(role)) roles.push(role);
  return roles;
}

const whoMayList = (build) => whoMay((role) => allowed(getDocs(build(world.as[role]))));

const OWNER = ['owner'];
const MEMBERS = ['owner', 'guest'];
const NOBODY = { get: [], list: [], create: [], update: [], delete: [] };
const OWNER_READS = { get: OWNER, list: OWNER };
const OWNER_WRITES = { ...OWNER_READS, create: OWNER, update: OWNER };

describe('who may get, list, create, update and delete', () => {
  it.each(
    Object.entries({
      'profiles/owner': { get: ['owner', 'friend', 'guest'], update: OWNER },
      'profiles/owner/private/settings': OWNER_WRITES,
      'profiles/owner/private/push': OWNER_WRITES,
      'profiles/owner/private/blocked': OWNER_READS,
      'profiles/owner/plans/shared': OWNER_WRITES,
      'profiles/owner/notices/one': OWNER_READS,
      'friendships/friend_owner': { get: ['owner', 'friend'] },
      'appointments/alone': { get: OWNER, create: OWNER, update: OWNER },
      'appointments/shared': { get: MEMBERS, update: OWNER },
      'appointments/shared/participants/owner': { get: MEMBERS, list: MEMBERS, update: OWNER },
      'appointments/shared/participants/guest': { get: MEMBERS, list: MEMBERS, update: ['guest'] },
      'appointments/shared/participants/former': { get: [...MEMBERS, 'former'], list: MEMBERS },
      'friendCodes/ABCD2345': NOBODY,
      'providerLinks/kakao': NOBODY,
      'mergeTickets/ticket': NOBODY,
      'wrongGuesses/owner': NOBODY,
      'closedAccounts/someone': NOBODY,
    }),
  )('%s', async (path, expected) => {
    const write = (role) => world.mayWrite(role, path, DOCUMENTS[path]);
    expect({
      get: await whoMay((role) => allowed(getDoc(doc(world.as[role], path)))),
      list: await whoMayList((db) => collection(db, dirname(path))),
      update: await whoMay(write),
      delete: await whoMay((role) => allowed(deleteDoc(doc(world.as[role], path)))),
      create: await whoMay(async (role) => {
        await world.server.doc(path).delete();
        return write(role);
      }),
    }).toEqual({ ...NOBODY, ...expected });
  });
});

describe("a user's changes since their last visit are theirs alone to ask for", () => {
  it.each([
    ['appointments', 'ownerId', '==', collection],
    ['friendships', 'memberIds', 'array-contains', collection],
    ['appointments', 'guestIds', 'array-contains', collection],
    ['participants', 'profileId', '==', collectionGroup],
  ])('%s by %s', async (name, field, operator, source) => {
    for (const uid of ['owner', 'former']) {
      const since = [where('updatedAt', '>', new Date(0)), orderBy('updatedAt')];
      const feed = (db) => query(source(db, name), where(field, operator, uid), ...since);
      expect(await whoMayList(feed)).toEqual([uid]);
    }
  });
});

describe('privacy', () => {
  it.each(['private', 'plans', 'notices', 'participants'])(
    "nobody lists everyone's %s",
    async (name) => {
      expect(await whoMayList((db) => collectionGroup(db, name))).toEqual([]);
    },
  );

  it('nobody finds a profile by its code', async () => {
    const byCode = (db) => query(collection(db, 'profiles'), where('friendCode', '==', 'ABCD2345'));
    expect(await whoMayList(byCode)).toEqual([]);
  });

  it('a friend reads a name and a code, and no home', async () => {
    const read = (path) => getDoc(doc(world.as.friend, path));
    const profile = await read('profiles/owner');
    expect(Object.keys(profile.data()).sort()).toEqual(['displayName', 'friendCode', 'updatedAt']);
    expect(await allowed(read('profiles/owner/private/settings'))).toBe(false);
  });

  it('asking to be a friend opens no profile', async () => {
    await world.server.doc('friendships/friend_owner').set(friendship('friend', 'pending'));
    expect(await allowed(getDoc(doc(world.as.friend, 'profiles/owner')))).toBe(false);
  });
});

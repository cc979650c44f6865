import { randomUUID } from 'node:crypto';
import { linkWithCredential } from 'firebase/auth';
import { describe, expect, it } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { appleCredential } from '../../../dev/providers/logins';
import { standInSignIn } from '../../../dev/providers/signIn';
import { deleteAccount } from '../../../functions/src/account/erase';
import { auth, db } from '../../../functions/src/store';
import {
  appleSignIn,
  friendshipOf,
  newAppointment,
  newFriendOf,
  newPerson,
  newPhone,
  signIn,
  stored,
} from './people';
import { EVENT, PLACE } from './records';

const COLLECTIONS = [
  'profiles',
  'private',
  'plans',
  'notices',
  'friendships',
  'appointments',
  'participants',
  'friendCodes',
  'providerLinks',
  'mergeTickets',
];

async function documentsHolding(texts) {
  const groups = await Promise.all(COLLECTIONS.map((name) => db().collectionGroup(name).get()));
  return groups
    .flatMap(({ docs }) => docs)
    .filter((doc) => texts.some((text) => JSON.stringify(doc.data()).includes(text)))
    .map(({ ref }) => ref.path);
}

const DELETED = { outcome: 'deleted' };

describe('deleting an account', () => {
  it("erases the user everywhere, lets friends' phones find out, and can be repeated", async () => {
    const [mark, login] = [randomUUID().slice(0, 18), randomUUID()];
    const mina = await newPerson(mark);
    await mina.account('prepareMerge');
    const { uid } = await signIn(mina, 'naver', login);
    const [jun, blocker] = [await newFriendOf(mina, '준'), await newFriendOf(mina, '차단')];
    await blocker.friends('block', { friendId: uid });
    const marked = { event: { ...EVENT, title: mark } };
    const [hosted, attended] = [
      await newAppointment(mina, [jun], marked),
      await newAppointment(jun, [mina]),
    ];
    await newAppointment(mina, [], marked);
    await mina.write(paths.settings(uid), { home: { ...PLACE, name: mark } });
    await mina.write(paths.plan(uid, attended), { choices: { bring: [mark] } });
    const traces = [uid, mark, login, mina.code];
    expect((await documentsHolding(traces)).length).toBeGreaterThan(12);

    expect([await mina.account('delete'), await mina.account('delete')]).toEqual([
      DELETED,
      DELETED,
    ]);

    expect(await mina.friends('createProfile', { displayName: mark })).toEqual({
      error: 'UNAUTHENTICATED',
    });
    expect(await documentsHolding(traces)).toEqual([]);
    expect((await auth().getUsers([{ uid }])).users).toEqual([]);
    expect(await stored(paths.appointment(hosted))).toMatchObject({
      deleted: true,
      guestIds: [jun.uid],
    });
    expect(await stored(paths.appointment(attended))).toMatchObject({
      deleted: false,
      guestIds: [],
    });
    expect(await friendshipOf({ uid }, jun)).toMatchObject({
      state: 'ended',
      memberIds: [jun.uid],
    });
    expect((await signIn(newPhone(), 'naver', login)).uid).not.toBe(uid);
  });

  it('erases nothing while the provider is down, and unlinks it on the next try', async () => {
    const login = randomUUID();
    const { uid } = await signIn(await newPerson('민아'), 'kakao', login);
    const down = { ...standInSignIn, fetch: async () => new Response(null, { status: 503 }) };
    await expect(deleteAccount(uid, down)).rejects.toMatchObject({ code: 'unavailable' });
    expect(await stored(paths.profile(uid))).toBeDefined();

    const unlinked = [];
    const fetch = (url, init) => {
      unlinked.push(init.body.get('target_id'));
      return standInSignIn.fetch(url, init);
    };
    expect(await deleteAccount(uid, { ...standInSignIn, fetch })).toEqual(DELETED);
    expect(unlinked).toEqual([`kakao-${login}`]);
  });

  it("asks for the user's own Apple grant before it deletes an Apple account", async () => {
    const [mina, login] = [await newPerson('민아'), randomUUID()];
    await linkWithCredential(mina.auth.currentUser, appleSignIn(login));
    const link = (who) =>
      mina.account('linkApple', { code: appleCredential(who).authorizationCode });
    expect(await link(randomUUID())).toEqual({ error: 'PERMISSION_DENIED' });
    expect(await mina.account('delete')).toEqual({ outcome: 'needsApple' });
    expect(await link(login)).toEqual({});
    expect(await mina.account('delete')).toEqual(DELETED);
  });
});

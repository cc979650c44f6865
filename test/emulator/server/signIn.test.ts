import { randomUUID } from 'node:crypto';
import { signInWithCredential } from 'firebase/auth';
import { describe, expect, it } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { auth } from '../../../functions/src/store';
import { consent } from './consent';
import {
  answer,
  appleSignIn,
  befriend,
  friendshipOf,
  inviteOf,
  newAppointment,
  newFriendOf,
  newPerson,
  newPhone,
  noticesOf,
  signIn,
  stored,
} from './people';
import { OTHER_PLACE, PLACE } from './records';

const REFUSED = { error: 'PERMISSION_DENIED' };

describe.each(['kakao', 'naver'])('signing in with %s', (provider) => {
  it('keeps the anonymous uid, and finds it again on a new phone', async () => {
    const [mina, login] = [await newPerson('민아'), randomUUID()];
    const { uid } = mina;
    await signIn(mina, provider, login);
    expect(mina.uid).toBe(uid);
    expect((await mina.auth.currentUser.getIdTokenResult()).claims.provider).toBe(provider);
    expect((await signIn(newPhone(), provider, login)).uid).toBe(uid);
    expect((await signIn(mina, provider, randomUUID())).uid).not.toBe(uid);
  });

  it('refuses a token issued to another app', async () => {
    expect(
      await newPhone().account('signIn', consent(provider, randomUUID(), 'other-app')),
    ).toEqual(REFUSED);
  });
});

describe('signing in to an existing account', () => {
  async function accountAndAnonymous() {
    const login = randomUUID();
    const account = await signIn(await newPerson('민아'), 'kakao', login);
    const phone = await newPerson('새 폰');
    const { ticket } = await phone.account('prepareMerge');
    const merge = async () => (await signIn(phone, 'kakao', login)).account('merge', { ticket });
    return { account, phone, anonymous: { uid: phone.uid }, ticket, merge };
  }

  it('merges both, without duplicates, and can be repeated', async () => {
    const { account, phone, anonymous, merge } = await accountAndAnonymous();
    const [jun, common] = [await newFriendOf(phone, '준'), await newFriendOf(phone, '공통')];
    await befriend(account, common);
    await befriend(account, phone);
    const hosted = await newAppointment(phone, [jun, account]);
    const attended = await newAppointment(common, [phone, account]);
    const own = await newAppointment(account, [phone]);
    await answer(phone, attended, 'accepted');
    await account.write(paths.settings(account.uid), { home: PLACE });
    await phone.write(paths.settings(phone.uid), { home: OTHER_PLACE });
    await phone.write(paths.plan(phone.uid, hosted), { choices: { mode: 'car' } });

    expect([await merge(), await merge()]).toEqual([{}, {}]);

    const { uid } = account;
    expect(await stored(paths.profile(uid))).toMatchObject({
      displayName: '민아',
      friendCode: account.code,
    });
    expect((await stored(paths.settings(uid))).home).toEqual(PLACE);
    expect((await stored(paths.plan(uid, hosted))).choices).toEqual({ mode: 'car' });
    expect(await friendshipOf(account, jun)).toMatchObject({
      state: 'accepted',
      names: { [uid]: '민아' },
    });
    for (const other of [jun, common, account]) {
      expect((await friendshipOf(anonymous, other)).state).toBe('ended');
    }
    const appointment = (id) => stored(paths.appointment(id));
    expect(await appointment(hosted)).toMatchObject({
      ownerId: uid,
      guestIds: [jun.uid],
      deleted: false,
    });
    expect((await appointment(hosted)).names).toEqual({ [uid]: '민아', [jun.uid]: '준' });
    expect((await stored(paths.participant(hosted, uid))).role).toBe('owner');
    expect((await appointment(attended)).guestIds).toEqual([uid]);
    expect(await inviteOf(attended, account)).toBe('accepted');
    expect(await noticesOf(jun, ['invited'])).toMatchObject([{ fromId: uid }]);
    expect((await appointment(own)).guestIds).toEqual([]);
    expect(await jun.friends('add', { code: phone.code })).toEqual({ outcome: 'unknownCode' });
    expect((await auth().getUsers([anonymous])).users).toEqual([]);
  });

  it('is no way round a block', async () => {
    const { account, phone, merge } = await accountAndAnonymous();
    const [before, after] = [await newFriendOf(account, '전'), await newFriendOf(phone, '후')];
    await before.friends('block', { friendId: account.uid });
    await befriend(phone, before);
    const [theirs, mine] = [
      await newAppointment(before, [phone]),
      await newAppointment(phone, [before]),
    ];
    await after.friends('block', { friendId: phone.uid });
    await merge();
    for (const { code } of [before, after]) {
      expect(await account.friends('add', { code })).toEqual({ outcome: 'unknownCode' });
    }
    expect(await account.mayRead(paths.appointment(theirs))).toBe(false);
    expect(await inviteOf(mine, before)).toBe('removed');
  });

  it('gives an Apple account that never used Friends the anonymous name and code', async () => {
    const phone = await newPerson('민아');
    const jun = await newFriendOf(phone, '준');
    const { ticket } = await phone.account('prepareMerge');
    await signInWithCredential(phone.auth, appleSignIn(randomUUID()));
    await phone.account('merge', { ticket });
    expect(await jun.friends('add', { code: phone.code })).toEqual({
      outcome: 'alreadyFriends',
      name: '민아',
    });
    expect((await friendshipOf(phone, jun)).state).toBe('accepted');
  });

  it('needs proof of both users', async () => {
    const { account, phone, ticket, merge } = await accountAndAnonymous();
    const other = await newPerson('남');
    expect(await account.account('prepareMerge')).toEqual(REFUSED);
    expect(await account.account('merge', { ticket: phone.uid })).toEqual(REFUSED);
    expect(await other.account('merge', { ticket })).toEqual(REFUSED);

    const outgrown = await other.account('prepareMerge');
    await signIn(other, 'naver', randomUUID());
    expect(await account.account('merge', outgrown)).toEqual(REFUSED);

    expect(await merge()).toEqual({});
    expect(await other.account('merge', { ticket })).toEqual(REFUSED);
  });
});

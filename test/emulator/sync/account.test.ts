import { randomUUID } from 'node:crypto';
import { setTimeout } from 'node:timers/promises';
import { collection, getDocs, query, where } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { runChaos } from '../../support/sync/chaos';
import {
  eventually,
  namedPhone,
  newPhone,
  OVER_GRPC,
  twoFriends,
} from '../../support/sync/emulatorPhones';
import { share } from '../../support/sync/syncPhone';

async function signedIn(login: string) {
  const user = newPhone();
  await user.signIn(login);
  return user;
}

async function ownedOnServer({ client, uid }: ReturnType<typeof newPhone>) {
  const owned = query(
    collection(client.firestore, paths.appointments),
    where('ownerId', '==', uid),
  );
  return (await getDocs(owned)).docs.map(({ id }) => id);
}

describe('accounts', OVER_GRPC, () => {
  test('a save in airplane mode does not wait, and is one document after a kill', async () => {
    const user = await signedIn(randomUUID());
    user.phone.setAirplane(true);
    const id = await user.add();
    await user.restart();
    expect(await ownedOnServer(user)).toEqual([]);
    user.phone.setAirplane(false);
    await user.phone.settled();
    expect(await ownedOnServer(user)).toEqual([id]);
  });

  test('a date deleted offline and replayed stays deleted, in one series, on both phones', async () => {
    const login = randomUUID();
    const first = await signedIn(login);
    const id = await first.add({ repeat: { rule: 'daily' } });
    await first.phone.settled();
    first.phone.setAirplane(true);
    await first.core.appointments.remove(first.occurrence(id, '2027-03-10'), 'this');
    first.wire.fault = () => 'sentTwice';
    first.phone.setAirplane(false);
    await first.reopen();

    for (const user of [first, await signedIn(login)]) {
      expect(Object.values(await user.records())).toMatchObject([
        { id, skipped: { '2027-03-10': true } },
      ]);
    }
  });

  test.each([
    ['kakao', 'ios'],
    ['naver', 'android'],
    ['apple', 'ios'],
    ['apple', 'android'],
  ] as const)(
    '%s on %s keeps the first phone’s user, and merges the second’s',
    async (provider, os) => {
      const login = randomUUID();
      const old = await namedPhone('Sora', '성수', { os });
      const { uid, code } = old;
      const earlier = await old.add({ title: 'Earlier', mode: 'walk' });
      await old.signIn(login, provider);
      expect(old.session).toMatchObject({ uid, provider, profile: { friendCode: code } });

      const { mina, jun } = await twoFriends({ os });
      const [own, hosted, joined] = [await mina.add(), await mina.add(), await jun.add()];
      await share(hosted, mina, jun);
      await share(joined, jun, mina);
      await mina.edit(joined, { choices: { level: 'L4' } });
      await mina.signIn(login, provider);

      expect(mina.session).toMatchObject({ uid, provider, profile: { displayName: 'Sora' } });
      expect(mina.core.settings.get().home?.name).toBe('성수역');
      const merged = await mina.records();
      expect(Object.keys(merged).sort()).toEqual([earlier, own, hosted, joined].sort());
      expect(merged).toMatchObject({
        [earlier]: { choices: { mode: 'walk' } },
        [hosted]: { invite: null },
        [joined]: { invite: { state: 'accepted' }, choices: { level: 'L4' } },
      });
      await expect.poll(() => old.records()).toEqual(merged);
      await expect
        .poll(() => [old, mina, jun].map((user) => user.contacts()))
        .toEqual([['Jun friend'], ['Jun friend'], ['Sora friend']]);
      await expect.poll(() => jun.record(hosted)?.invite).toMatchObject({ ownerId: uid });
    },
  );

  test('a sign-in that is refused, or cut off at any step, loses nothing', async () => {
    const login = randomUUID();
    const { uid } = await signedIn(login);
    const { mina } = await twoFriends();
    const id = await mina.add();
    const before = mina.session;
    const failCall = (nth: number) =>
      (mina.wire.fault = () => (--nth <= 0 ? 'answerLost' : undefined));

    await expect(mina.signIn(null)).rejects.toMatchObject({ status: 'CANCELLED' });
    for (const nth of [1, 2]) {
      failCall(nth);
      await expect(mina.signIn(login)).rejects.toMatchObject({ status: 'UNREACHABLE' });
      expect(mina.session).toEqual(before);
    }
    failCall(3);
    await mina.signIn(login);
    mina.wire.fault = () => undefined;
    await mina.restart();
    expect(mina.session).toMatchObject({ uid, mergeTicket: null, profile: before.profile });
    expect(mina.contacts()).toEqual(['Jun friend']);
    expect(await ownedOnServer(mina)).toEqual([id]);
  });

  test.each(['kakao', 'apple', null] as const)(
    'deleting an account (%s) can be repeated, and takes it from friends too',
    async (provider) => {
      const { mina, jun } = await twoFriends();
      const login = randomUUID();
      // Apple's grant never reaches the server, so deleting has to ask for it again.
      if (provider === 'apple') mina.wire.fault = () => 'requestLost';
      if (provider) await mina.signIn(login, provider);
      mina.wire.fault = () => undefined;
      const id = await mina.add();
      await share(id, mina, jun);

      for (const fault of ['requestLost', 'answerLost'] as const) {
        mina.wire.fault = () => fault;
        await expect(mina.social.account.deleteEverything()).rejects.toThrow();
        expect(mina.core.settings.get().home).not.toBeNull();
      }
      mina.wire.fault = () => undefined;
      await mina.social.account.deleteEverything();
      expect(mina.session.uid).toBeNull();
      await expect.poll(() => [jun.record(id), jun.contacts()]).toEqual([undefined, []]);
      await mina.signIn(login, provider ?? 'naver');
      expect([await mina.records(), mina.core.settings.get().home]).toEqual([{}, null]);
    },
  );

  test('a phone that Firebase has signed out keeps its data for the next sign-in', async () => {
    const user = await signedIn(randomUUID());
    await user.add();
    await user.phone.settled();
    await user.client.auth.signOut();
    await user.restart();
    expect(user.social.sync.connection.state.getState().phase).toBe('signedOut');

    await user.signIn(randomUUID());
    const records = Object.values(await user.records());
    expect(records).toMatchObject([{ event: { title: 'Dinner' } }]);
    expect(await ownedOnServer(user)).toEqual([records[0].id]);
  });

  test.each([1, 2, 3])('two phones converge on the real rules (seed %i)', async (seed) => {
    const login = randomUUID();
    const first = await signedIn(login);
    await first.core.settings.change({ nightReminder: false });
    await first.phone.settled();
    const pause = () => setTimeout(4);
    const records = await runChaos([first, await signedIn(login)], {
      seed,
      steps: 80,
      pause,
      eventually,
    });
    expect(await (await signedIn(login)).records()).toEqual(records);
  });
});

import { randomUUID } from 'node:crypto';
import { signInAnonymously } from 'firebase/auth';
import { describe, expect, it } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { db, hashedId, WRONG_GUESSES } from '../../../functions/src/store';
import {
  friendshipOf,
  inviteOf,
  newAppointment,
  newFriendOf,
  newPerson,
  newPhone,
  noticesOf,
  stored,
} from './people';

const add = async (person, code) => {
  const { outcome, error } = await person.friends('add', { code });
  return outcome ?? error;
};
const stateOf = async (a, b) => (await friendshipOf(a, b))?.state;

describe('adding by code', () => {
  it('gives each user one lasting code', async () => {
    const mina = await newPerson(' 민아 ');
    expect(mina.code).toMatch(/^[2-9A-Z]{8}$/);
    expect(await mina.friends('createProfile', { displayName: '다른 이름' })).toEqual({
      displayName: '민아',
      friendCode: mina.code,
    });
  });

  it('has an outcome for each case, however the code is typed', async () => {
    const [mina, jun] = [await newPerson('민아'), await newPerson('준')];
    const [head, tail] = [jun.code.slice(0, 4), jun.code.slice(4)];
    expect(await add(mina, mina.code)).toBe('ownCode');
    for (const code of ['22222222', '', '../profiles'])
      expect(await add(mina, code)).toBe('unknownCode');
    expect(await mina.friends('add', { code: jun.code })).toEqual({
      outcome: 'requested',
      name: '준',
    });
    for (const code of [`${head}-${tail}`.toLowerCase(), ` ${head} ${tail}\n`, `${head}–${tail}`]) {
      expect(await add(mina, code)).toBe('alreadyRequested');
    }
    expect(await mina.friends('accept', { friendId: jun.uid })).toEqual({ error: 'NOT_FOUND' });
    expect(await jun.friends('accept', { friendId: mina.uid })).toEqual({});
    expect(await jun.friends('accept', { friendId: mina.uid })).toEqual({});
    expect(await add(jun, mina.code)).toBe('alreadyFriends');
    expect(await noticesOf(jun, ['friendRequest'])).toMatchObject([{ fromName: '민아' }]);
    expect(await noticesOf(mina, ['friendAccepted'])).toMatchObject([{ fromName: '준' }]);
  });

  it('makes friends of two who ask at once', async () => {
    const [mina, jun] = [await newPerson('민아'), await newPerson('준')];
    const outcomes = await Promise.all([add(mina, jun.code), add(jun, mina.code)]);
    expect(outcomes.sort()).toEqual(['accepted', 'requested']);
    expect(await stateOf(mina, jun)).toBe('accepted');
  });

  it('needs a display name first', async () => {
    const [nameless, jun] = [newPhone(), await newPerson('준')];
    await signInAnonymously(nameless.auth);
    expect(await nameless.friends('createProfile', { displayName: ' ' })).toEqual({
      error: 'INVALID_ARGUMENT',
    });
    expect(await add(nameless, jun.code)).toBe('FAILED_PRECONDITION');
  });

  it('stops a guesser after ten wrong codes, and their address much later', async () => {
    const address = randomUUID();
    const [guesser, neighbour] = [await newPerson('하나', address), await newPerson('둘', address)];
    for (let guess = 0; guess < 10; guess++)
      expect(await add(guesser, '22222222')).toBe('unknownCode');
    expect(await add(guesser, neighbour.code)).toBe('RESOURCE_EXHAUSTED');
    expect(await add(neighbour, '22222222')).toBe('unknownCode');

    const tally = db().collection(WRONG_GUESSES).doc(hashedId(address));
    await tally.update({ count: 300 });
    expect(await add(neighbour, guesser.code)).toBe('RESOURCE_EXHAUSTED');
    await tally.update({ expiresAt: new Date(0) });
    expect(await add(neighbour, guesser.code)).toBe('requested');
  });
});

describe('ending', () => {
  it('lets the asked decline and the asker cancel, and neither ends a friendship', async () => {
    const [mina, jun, stranger] = [
      await newPerson('민아'),
      await newPerson('준'),
      await newPerson('남'),
    ];
    const decline = () => jun.friends('decline', { friendId: mina.uid });
    const cancel = () => mina.friends('cancel', { friendId: jun.uid });
    for (const end of [decline, cancel]) {
      expect(await add(mina, jun.code)).toBe('requested');
      await end();
      expect(await friendshipOf(mina, jun)).toMatchObject({ state: 'ended', requestedBy: null });
      expect(await jun.friends('accept', { friendId: mina.uid })).toEqual({ error: 'NOT_FOUND' });
    }
    await add(mina, jun.code);
    expect(await stranger.friends('accept', { friendId: mina.uid })).toEqual({
      error: 'NOT_FOUND',
    });
    await jun.friends('accept', { friendId: mina.uid });
    await decline();
    await cancel();
    for (const action of ['remove', 'block'])
      await stranger.friends(action, { friendId: mina.uid });
    expect(await stateOf(mina, jun)).toBe('accepted');
    expect(await stored(paths.blocked(stranger.uid))).toBeUndefined();
  });

  it.each(['remove', 'block'])("%s takes each out of the other's appointments", async (action) => {
    const mina = await newPerson('민아');
    const jun = await newFriendOf(mina, '준');
    const [hers, his] = [await newAppointment(mina, [jun]), await newAppointment(jun, [mina])];
    await mina.friends(action, { friendId: jun.uid });
    expect([await inviteOf(hers, jun), await inviteOf(his, mina)]).toEqual(['removed', 'removed']);
    expect(await jun.mayRead(paths.appointment(hers))).toBe(false);
    expect(await jun.mayRead(paths.profile(mina.uid))).toBe(false);
  });

  it('hides a block from the blocked, until it is lifted', async () => {
    const [mina, jun] = [await newPerson('민아'), await newPerson('준')];
    await add(jun, mina.code);
    await mina.friends('block', { friendId: jun.uid });
    expect((await stored(paths.blocked(mina.uid))).names).toEqual({ [jun.uid]: '준' });
    await jun.friends('unblock', { friendId: mina.uid });
    expect(await jun.friends('add', { code: mina.code })).toEqual({ outcome: 'unknownCode' });
    expect(await add(mina, jun.code)).toBe('blocked');
    await mina.friends('unblock', { friendId: jun.uid });
    expect(await add(jun, mina.code)).toBe('requested');
  });
});

it('shows a new name to friends and guests, and not to former friends', async () => {
  const mina = await newPerson('민아');
  const [jun, former] = [await newFriendOf(mina, '준'), await newFriendOf(mina, '전')];
  const id = await newAppointment(mina, [jun]);
  await mina.friends('remove', { friendId: former.uid });
  await mina.write(paths.profile(mina.uid), { displayName: '김민아' });
  await expect
    .poll(() => stored(paths.participant(id, mina.uid)))
    .toMatchObject({ name: '김민아' });
  expect((await stored(paths.appointment(id))).names[mina.uid]).toBe('김민아');
  expect((await friendshipOf(mina, jun)).names[mina.uid]).toBe('김민아');
  expect((await friendshipOf(mina, former)).names).toEqual({});
});

import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { noticeDocSchema, paths } from '@/api/schemas/documents';
import { MAX_GUESTS } from '@/api/schemas/social';
import { createLocalPushGateway } from '../../../dev/providers/pushGateway';
import { createNotifier } from '../../../functions/src/social/notices';
import { carryMembersOver } from '../../../functions/src/social/splits';
import { db } from '../../../functions/src/store';
import {
  answer,
  inviteOf,
  newAppointment,
  newFriendOf,
  newPerson,
  noticesOf,
  stored,
} from './people';
import { DELETION, ON_THE_WAY, OTHER_PLACE, SERIES, WHEN } from './records';

async function share(fields) {
  const owner = await newPerson('민아');
  const guest = await newFriendOf(owner, '준');
  const id = await newAppointment(owner, [guest], fields);
  const invite = (by, { uid }) => by.sharing('invite', { appointmentId: id, friendIds: [uid] });
  const uninvite = (by, { uid }) => by.sharing('uninvite', { appointmentId: id, friendId: uid });
  return { owner, guest, id, path: paths.appointment(id), invite, uninvite };
}

const newsFor = (guest) => noticesOf(guest, ['changed', 'cancelled', 'ended']);
const REFUSED = { error: 'PERMISSION_DENIED' };

describe('inviting', () => {
  it('tells the guest once, and a repeat keeps their answer', async () => {
    const { owner, guest, id, path, invite } = await share();
    expect([await inviteOf(id, owner), await inviteOf(id, guest)]).toEqual(['accepted', 'pending']);
    expect(await guest.mayRead(path)).toBe(true);
    await answer(guest, id, 'accepted');
    await invite(owner, guest);
    expect(await inviteOf(id, guest)).toBe('accepted');
    expect(noticeDocSchema.array().parse(await noticesOf(guest, ['invited']))).toMatchObject([
      { appointmentId: id, fromName: '민아', title: '저녁' },
    ]);
  });

  it('is for the owner alone, and for friends alone', async () => {
    const { owner, guest, path, invite, uninvite } = await share();
    const [friend, former] = [await newFriendOf(owner, '친구'), await newFriendOf(owner, '전')];
    const stranger = await newFriendOf(guest, '남');
    await invite(owner, former);
    await uninvite(owner, former);
    for (const caller of [guest, friend, former, stranger]) {
      expect(await invite(caller, caller)).toEqual(REFUSED);
      expect(await invite(caller, stranger)).toEqual(REFUSED);
      expect(await uninvite(caller, guest)).toEqual(REFUSED);
    }
    await owner.friends('add', { code: stranger.code });
    expect(await invite(owner, stranger)).toEqual(REFUSED);
    expect(await invite(owner, owner)).toEqual(REFUSED);
    expect((await stored(path)).guestIds).toEqual([guest.uid]);

    await db()
      .doc(path)
      .update({ guestIds: Array.from({ length: MAX_GUESTS }, () => randomUUID()) });
    expect(await invite(owner, friend)).toEqual({ error: 'FAILED_PRECONDITION' });
  });

  it.each(['declined', 'removed'])('a %s guest loses access until invited again', async (state) => {
    const { owner, guest, id, path, invite, uninvite } = await share();
    const own = paths.participant(id, guest.uid);
    await guest.write(own, { invite: 'accepted', ...ON_THE_WAY });
    const lastVisit = (await stored(own)).updatedAt;
    await (state === 'declined' ? answer(guest, id, state) : uninvite(owner, guest));

    await expect
      .poll(() => stored(own))
      .toMatchObject({ invite: state, status: 'idle', eta: null });
    expect((await stored(own)).updatedAt > lastVisit).toBe(true);
    expect(await guest.mayRead(own)).toBe(true);
    expect(await guest.mayRead(path)).toBe(false);
    expect(await guest.mayRead(paths.participant(id, owner.uid))).toBe(false);

    await invite(owner, guest);
    expect(await guest.mayRead(path)).toBe(true);
    expect(await inviteOf(id, guest)).toBe('pending');
  });
});

describe("the owner's edits", () => {
  it('a new time or place is told once, and a new title not at all', async () => {
    const { owner, guest, path } = await share();
    await owner.write(path, { event: { title: '늦은 저녁' } });
    await owner.write(path, { event: { when: { startMinute: 960 } } });
    await owner.write(path, { event: { when: { startMinute: 960 } } });
    await expect.poll(() => newsFor(guest)).toHaveLength(1);
    await owner.write(path, { event: { place: OTHER_PLACE } });
    await expect
      .poll(() => newsFor(guest))
      .toMatchObject([
        { changes: ['time'], title: '늦은 저녁', when: { startMinute: 960 }, fromName: '민아' },
        { changes: ['place'], place: OTHER_PLACE },
      ]);
  });

  it('a delete tells guests, and leaves no content, status or choice', async () => {
    const { owner, guest, id, path, invite } = await share();
    await guest.write(paths.participant(id, guest.uid), { invite: 'accepted', ...ON_THE_WAY });
    await guest.write(paths.plan(guest.uid, id), { choices: { bring: ['선물'] } });
    await owner.write(path, DELETION);

    await expect
      .poll(() => newsFor(guest))
      .toMatchObject([{ kind: 'cancelled', day: null, fromName: '민아' }]);
    const { updatedAt, ...left } = await stored(path);
    expect(left).toEqual({ ownerId: owner.uid, guestIds: [guest.uid], names: {}, deleted: true });
    expect(await guest.mayRead(path)).toBe(true);
    expect(await stored(paths.participant(id, guest.uid))).toMatchObject({ name: '', eta: null });
    expect(await stored(paths.plan(guest.uid, id))).toBeUndefined();
    expect(await invite(owner, guest)).toEqual({ error: 'NOT_FOUND' });
  });
});

describe('splitting a series', () => {
  const from = (splitFrom, day, startMinute = WHEN.startMinute) => ({
    splitFrom,
    event: { ...SERIES, when: { ...WHEN, day, startMinute } },
  });

  it('carries members over with their answers, and tells them the new time', async () => {
    const { owner, guest, id, path, invite } = await share({ event: SERIES });
    const [undecided, gone] = [await newFriendOf(owner, '미정'), await newFriendOf(owner, '전')];
    await invite(owner, undecided);
    await invite(owner, gone);
    await answer(guest, id, 'accepted');
    await answer(gone, id, 'declined');

    const later = await newAppointment(owner, [], from(id, '2027-03-20', 960));
    await owner.write(path, { event: { repeat: { until: '2027-03-19' } } });
    await expect
      .poll(() => newsFor(guest))
      .toMatchObject([{ appointmentId: later, changes: ['time'] }]);
    const answers = await Promise.all(
      [owner, guest, undecided, gone].map((it) => inviteOf(later, it)),
    );
    expect(answers).toEqual(['accepted', 'accepted', 'pending', undefined]);
  });

  it('carries them through two splits that arrive in reverse', async () => {
    const { owner, guest, id } = await share({ event: SERIES });
    const second = randomUUID();
    const third = await newAppointment(owner, [], from(second, '2027-03-30'));
    await owner.write(paths.appointment(second), {
      ownerId: owner.uid,
      deleted: false,
      ...from(id, '2027-03-20'),
    });
    await expect.poll(() => inviteOf(third, guest)).toBe('pending');
  });

  it("takes no guests from someone else's series", async () => {
    const { owner, guest, id } = await share({ event: SERIES });
    const copy = await newAppointment(await newFriendOf(guest, '남'), [], from(id, '2027-03-20'));
    await createNotifier()((transaction, tell) => carryMembersOver(transaction, tell, copy));
    expect([await inviteOf(copy, guest), await inviteOf(copy, owner)]).toEqual([
      undefined,
      undefined,
    ]);
  });
});

describe('notices', () => {
  const notice = { kind: 'friendRequest', fromId: 'sender', fromName: '민아' };
  const notifierWith =
    (gateway) =>
    (...told) =>
      createNotifier(gateway)((_, tell) => tell(...told));

  it('go through the gateway once, however often a trigger repeats', async () => {
    const [gateway, uid] = [createLocalPushGateway(), randomUUID()];
    const notify = notifierWith(gateway);
    await notify([uid], 'same', notice);
    await notify([uid], 'same', notice);
    expect(gateway.sent).toEqual([{ profileId: uid, payload: { id: 'same', notice } }]);
  });

  it('are stored when the gateway fails', async () => {
    const uid = randomUUID();
    await notifierWith({ send: () => Promise.reject(new Error('down')) })([uid], 'one', notice);
    expect(await noticesOf({ uid }, ['friendRequest'])).toMatchObject([notice]);
  });
});

import { describe, expect, test } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { HOUR, MINUTE } from '@/domain/time';
import { db, stamped } from '../../../functions/src/store';
import { OVER_GRPC, twoFriends } from '../../support/sync/emulatorPhones';
import { share, TODAY, type SyncPhone } from '../../support/sync/syncPhone';

const lastNotice = (user: SyncPhone) =>
  user
    .notices()
    .map(({ title, body }) => [title, body])
    .at(-1);
const rostersHeard = ({ wire }: SyncPhone) =>
  [...wire.listeners.values()]
    .map(({ path }) => path)
    .filter((path) => path.endsWith('/participants'));

describe('shared appointments', OVER_GRPC, () => {
  test('a declined invitation gives no alert, widget entry or origin, and can be sent again', async () => {
    const { mina, jun } = await twoFriends();
    const day = '2027-03-10';
    const own = await jun.add({ title: 'Dentist', place: '성수', day, start: '15:00' });
    const lunch = await mina.add({ title: 'Lunch', day, start: '12:00' });
    await mina.social.sharing.invite(lunch, [jun.uid]);
    await expect
      .poll(() => lastNotice(jun))
      .toEqual(['Mina invited you', 'Lunch · Wed, 10 Mar 12:00 · Gangnam Station']);
    expect(jun.notices().at(-1)?.content.data?.link).toBe(`seulseul://invitation/${lunch}`);

    await jun.social.sharing.decline(lunch);
    await jun.phone.settled();
    expect(jun.record(lunch)).toBeUndefined();
    expect(jun.alertsFor(lunch)).toEqual([]);
    expect(JSON.stringify(jun.phone.state.widget)).not.toContain('Lunch');
    expect(await jun.core.plans.find(jun.occurrence(own).id)).toMatchObject({ fromHome: true });

    mina.social.rosters.watch(lunch);
    await expect.poll(() => mina.company(lunch).companions).toMatchObject([{ answer: 'declined' }]);
    await mina.edit(lunch, { event: { title: 'Brunch' } });
    await mina.social.sharing.invite(lunch, [jun.uid]);
    await expect
      .poll(() => jun.record(lunch))
      .toMatchObject({ event: { title: 'Brunch' }, invite: { state: 'pending' } });
  });

  test('without an account, only what is shared is uploaded', async () => {
    const { mina, jun } = await twoFriends();
    const [secret, shared] = [await mina.add({ start: '15:00' }), await mina.add()];
    await share(shared, mina, jun);
    await mina.setStatus(secret, 'preparing');
    await mina.reopen();
    expect(mina.wire.written).toEqual([paths.appointment(shared)]);
    expect(jun.wire.written).toEqual([paths.participant(shared, jun.uid)]);
  });

  test("an owner's new time reaches a closed app, moves its alerts, and is announced once", async () => {
    const { mina, jun } = await twoFriends();
    const id = await mina.add();
    await share(id, mina, jun);
    await jun.edit(id, { choices: { level: 'L4' } });
    await jun.phone.settled();
    const before = jun.alertsFor(id).map(({ at }) => at);
    expect(before).toHaveLength(3);
    jun.phone.kill();

    await mina.edit(id, { event: { when: { ...mina.occurrence(id).when, startMinute: 20 * 60 } } });
    await expect
      .poll(() => jun.phone.wake().then(() => lastNotice(jun)), { interval: 500 })
      .toEqual(['Mina changed the time', 'Dinner · Tue, 9 Mar 20:00 · Gangnam Station']);
    expect(jun.alertsFor(id).map(({ at }) => at - HOUR)).toEqual(before);

    jun.phone.change({ tray: [] });
    await jun.restart();
    expect(jun.notices()).toEqual([]);
  });

  test.each(['ios', 'android'] as const)(
    'a button on %s reaches a friend from a cold start, who keeps it as last seen',
    async (os) => {
      const { mina, jun } = await twoFriends({ os });
      const id = await mina.add({ start: '15:00' });
      await share(id, mina, jun);
      const leave = jun.alertsFor(id).at(-1)!;
      jun.phone.kill();
      jun.phone.clock.set(leave.at);
      await jun.phone.press(leave.id, 'moving');
      jun.phone.kill();

      const { start } = mina.occurrence(id);
      const companions = [{ name: 'Jun', answer: 'accepted', status: 'moving', eta: start }];
      await expect
        .poll(() => mina.company(id))
        .toMatchObject({ companions, lastSeenAt: undefined });

      mina.phone.clock.advance(5 * MINUTE);
      const lastSeenAt = mina.phone.clock.now();
      mina.phone.setAirplane(true);
      await mina.phone.settled();
      mina.phone.clock.advance(HOUR);
      await mina.restart();
      expect(mina.company(id)).toMatchObject({ companions, lastSeenAt });
      mina.phone.clock.set(start + HOUR);
      expect(mina.company(id).companions).toMatchObject([{ status: 'idle', eta: null }]);
    },
  );

  test('when the owner deletes while a guest is on the way, everything for it stops', async () => {
    const { mina, jun } = await twoFriends();
    await jun.core.settings.change({ autoStatus: true });
    const id = await mina.add({ start: '12:45' });
    const far = await mina.add({ title: 'Picnic', day: '2027-03-20' });
    await share(id, mina, jun);
    await share(far, mina, jun);
    expect(rostersHeard(jun)).toEqual([paths.participants(id)]);

    jun.wire.fault = () => 'requestLost';
    await jun.setStatus(id, 'moving');
    await jun.phone.settled();
    const held = () => {
      const { pending, geofences, widget, tray } = jun.phone.state;
      const alerts = tray.filter((alert) => !jun.notices().includes(alert));
      return [[...pending, ...alerts], geofences, widget].map((it) =>
        JSON.stringify(it).includes(id),
      );
    };
    expect(held()).toEqual([true, true, true]);

    await mina.core.appointments.remove(mina.occurrence(id), 'all');
    await mina.reopen();
    await expect.poll(() => lastNotice(jun)?.[0]).toBe('Mina cancelled an appointment');
    await expect.poll(() => [held(), rostersHeard(jun)]).toEqual([[false, false, false], []]);
    jun.wire.fault = () => undefined;
    jun.wire.written.length = 0;
    await jun.reopen();
    expect(jun.wire.written).toEqual([]);
    expect(jun.record(id)).toBeUndefined();
  });

  test('a guest follows a split series with their answer, choices and status', async () => {
    const { mina, jun } = await twoFriends();
    const id = await mina.add({ day: '2027-03-01', repeat: { rule: 'daily' } });
    await share(id, mina, jun);
    await jun.edit(id, { choices: { mode: 'car', level: 'L1' } });
    await jun.setStatus(id, 'preparing');

    const later = await mina.edit(id, { event: { title: 'Supper' } }, 'following', TODAY);
    await expect
      .poll(() => jun.record(later.id))
      .toMatchObject({
        event: { title: 'Supper' },
        invite: { state: 'accepted' },
        choices: { mode: 'car', level: 'L1' },
      });
    await expect.poll(() => jun.record(id)?.event.repeat?.until).toBe('2027-03-08');
    await expect
      .poll(() => mina.company(later.id).companions)
      .toMatchObject([{ status: 'preparing' }]);
    expect(mina.company(later.id, '2027-03-10').companions).toMatchObject([{ status: 'idle' }]);

    await mina.social.sharing.uninvite(later.id, jun.uid);
    await expect.poll(() => jun.record(later.id)).toBeUndefined();
  });

  test('leaving a series leaves each part into which it was split, and nothing else', async () => {
    const { mina, jun } = await twoFriends();
    const [id, other] = [await mina.add({ repeat: { rule: 'daily' } }), await mina.add()];
    await share(id, mina, jun);
    await share(other, mina, jun);
    const later = await mina.edit(id, { event: { title: 'Supper' } }, 'following', '2027-03-12');
    await expect.poll(() => jun.record(later.id)).toBeDefined();

    await jun.social.sharing.leave(id);
    await jun.phone.settled();
    expect(Object.keys(await jun.records())).toEqual([other]);
  });

  test("an invitation that claims to continue someone else's series takes no status", async () => {
    const { mina, jun } = await twoFriends();
    const [own, claim] = [await jun.add(), await mina.add()];
    await jun.setStatus(own, 'preparing');
    await mina.core.appointments.table.update(claim, (it) => ({ ...it!, splitFrom: own }));
    await share(claim, mina, jun);
    expect(jun.core.statuses.table.values()).toMatchObject([
      { occurrenceId: jun.occurrence(own).id, status: 'preparing' },
    ]);
  });

  test('blocking the owner clears an appointment that the phone can no longer read', async () => {
    const { mina, jun } = await twoFriends();
    const id = await mina.add();
    await share(id, mina, jun);
    // The rules cannot check the values of this map.
    await db()
      .doc(paths.appointment(id))
      .update(stamped({ exceptions: { [TODAY]: 'nonsense' } }));
    await jun.reopen();
    await jun.social.friends.act('block', mina.uid);
    await jun.reopen();
    expect(jun.record(id)).toBeUndefined();
  });

  test('a status set before sharing is there for the friend who is invited', async () => {
    const { mina, jun } = await twoFriends();
    const id = await mina.add({ start: '13:00' });
    await mina.setStatus(id, 'preparing');
    await share(id, mina, jun);
    await expect
      .poll(() => jun.company(id).companions)
      .toMatchObject([{ name: 'Mina', isOwner: true, status: 'preparing' }]);
  });
});

import { memoryWorld, withFakeTimers } from '../support/sync/memoryWorld';
import { setImmediate } from 'node:timers/promises';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { UNDO_WINDOW } from '@/domain/appointment';
import { DAY } from '@/domain/time';
import { runChaos } from '../support/sync/chaos';
import { createMemoryServer } from '../support/sync/memoryServer';
import { SyncPhone } from '../support/sync/syncPhone';

let server: ReturnType<typeof createMemoryServer>;
const stored = (id: string) => server.docs.get(paths.appointment(id))?.data;

function newPhone() {
  const cloud = server.connect();
  return new SyncPhone({ cloudFor: () => cloud });
}

async function signedIn(user = newPhone()) {
  await user.signIn('me');
  return user;
}

withFakeTimers();
beforeEach(() => void (server = createMemoryServer()));

test.each(Array.from({ length: Number(process.env.SEEDS ?? 200) }, (_, index) => index + 1))(
  'two phones converge with nothing lost or doubled (seed %i)',
  async (seed) => {
    const world = memoryWorld();
    if (seed % 2) world.delayTriggers();
    const another = () => signedIn(world.newPhone());
    const first = await another();
    await first.core.settings.change({ nightReminder: false });
    await first.phone.settled();
    const records = await runChaos([first, await another()], {
      seed,
      steps: 50,
      pause: () => (vi.advanceTimersByTime(50), setImmediate()),
      eventually: (check) => world.settled().then(check),
    });
    expect(await (await another()).records()).toEqual(records);
  },
);

test('a new phone offers each place of its restored appointments once', async () => {
  const old = await signedIn();
  for (const place of ['강남', '잠실', '강남']) await old.add({ place });
  await old.reopen();
  const offered = (await signedIn()).core.recentPlaces.store.getState();
  expect(offered.map(({ name }) => name).sort()).toEqual(['강남역', '잠실역']);
});

describe('the queue', () => {
  test('of two ends that cross on their way, the earlier stands', async () => {
    const [phone, tablet] = [await signedIn(), await signedIn()];
    const id = await phone.add({ repeat: { rule: 'daily' } });
    const { repeat } = phone.record(id).event;
    for (const user of [phone, tablet]) await user.reopen();
    tablet.wire.hold();
    await tablet.edit(id, { event: { repeat: { ...repeat, until: '2027-03-20' } } });
    tablet.social.sync.endUndo();
    void tablet.social.sync.exchange();
    await setImmediate();
    await phone.edit(id, { event: { repeat: { ...repeat, until: '2027-03-15' } } });
    await phone.reopen();
    tablet.wire.release();
    await tablet.reopen();
    expect(stored(id).event.repeat.until).toBe('2027-03-15');

    await tablet.edit(id, { event: { repeat } });
    await tablet.reopen();
    expect(stored(id).event.repeat.until).toBeNull();
  });

  test('a replay does not undo an edit that another phone made in between', async () => {
    const [phone, tablet] = [await signedIn(), await signedIn()];
    const id = await phone.add();
    await phone.phone.settled();
    phone.wire.hold();
    await phone.edit(id, { event: { title: 'First' } });
    while (stored(id) && tablet.record(id)?.event.title !== 'First') {
      phone.wire.pass(0);
      await setImmediate();
    }
    phone.phone.kill();
    phone.wire.release();

    await tablet.edit(id, { event: { title: 'Second' } });
    await tablet.phone.settled();
    await phone.restart();
    expect(phone.record(id)?.event.title).toBe('Second');
    expect(stored(id)).toMatchObject({ event: { title: 'Second' } });
  });

  test('the edit that arrives last wins, even from a phone whose clock is a year behind', async () => {
    const [right, slow] = [await signedIn(), await signedIn()];
    const id = await right.add({ repeat: { rule: 'daily' } });
    await right.phone.settled();
    await slow.reopen();
    slow.phone.clock.advance(-365 * DAY);
    slow.phone.setAirplane(true);
    await right.edit(id, { event: { title: 'Earlier' }, choices: { mode: 'walk' } });
    await right.phone.settled();
    await slow.edit(id, { event: { title: 'Later' } });
    slow.phone.setAirplane(false);
    await slow.phone.settled();
    await right.reopen();
    for (const user of [right, slow]) {
      expect(user.record(id)).toMatchObject({
        event: { title: 'Later' },
        choices: { mode: 'walk' },
      });
    }
  });

  test('a refused write is kept and reported, and blocks nothing', async () => {
    const user = await signedIn();
    server.refusedPaths.add(paths.appointment('bad'));
    await user.add({}, 'bad');
    await user.add({}, 'good');
    await user.reopen();
    expect(stored('good')).toBeDefined();
    expect(user.record('bad')).toBeDefined();
    expect(user.social.sync.backlog.getState()).toEqual({ unsent: 1, refused: 1 });
    expect(user.core.toasts.getState().current?.text).toMatch(/kept on this phone/);
    expect(user.wire.written.filter((path) => path === paths.appointment('bad'))).toHaveLength(1);

    server.refusedPaths.clear();
    await user.social.sync.retry();
    expect(stored('bad')).toBeDefined();
    expect(user.social.sync.backlog.getState()).toEqual({ unsent: 0, refused: 0 });
  });

  test('it tries again by itself after a failure that the phone did not notice', async () => {
    const user = await signedIn();
    user.wire.fault = () => 'requestLost';
    const id = await user.add();
    await user.phone.settled();
    user.wire.fault = () => undefined;
    expect(stored(id)).toBeUndefined();
    await vi.advanceTimersByTimeAsync(1000);
    await user.phone.settled();
    expect(stored(id)).toBeDefined();
  });

  test('a background run sends a change in a month that is not in memory', async () => {
    const user = await signedIn();
    await user.reopen();
    user.phone.setAirplane(true);
    const id = await user.add({ day: '2029-01-05' });
    user.phone.kill();
    user.phone.setAirplane(false);
    await user.phone.wake();
    expect(stored(id)).toBeDefined();
    expect(user.wire.listeners.size).toBe(0);
  });

  test('a background run ends in time when the server never answers', async () => {
    const user = await signedIn();
    user.phone.kill();
    user.wire.hold();
    const ended = vi.fn();
    void user.phone.wake().then(ended);
    await setImmediate();
    await vi.advanceTimersByTimeAsync(21_000);
    expect(ended).toHaveBeenCalled();
  });
});

describe('undo comes before upload', () => {
  async function afterDelete(scope: 'this' | 'following' | 'all') {
    const user = await signedIn();
    const id = await user.add({ repeat: { rule: 'daily' } });
    await user.phone.settled();
    const before = stored(id);
    const undo = await user.core.appointments.remove(user.occurrence(id, '2027-03-12'), scope);
    await user.phone.settled();
    expect(stored(id)).toBe(before);
    return { user, id, before, undo };
  }

  async function waitOutUndo(user: SyncPhone) {
    user.phone.clock.setting.at += UNDO_WINDOW;
    await vi.advanceTimersByTimeAsync(UNDO_WINDOW);
    await user.phone.settled();
  }

  test.each(['this', 'following', 'all'] as const)('deleting %s, then undoing', async (scope) => {
    const { user, id, before, undo } = await afterDelete(scope);
    await undo();
    await waitOutUndo(user);
    expect(stored(id)).toEqual(before);
    expect(user.occurrence(id, '2027-03-12')).toBeDefined();
    expect(user.social.sync.backlog.getState().unsent).toBe(0);
  });

  test.each([
    ['this', { skipped: { '2027-03-12': true } }],
    ['following', { event: { repeat: { until: '2027-03-11' } } }],
    ['all', { deleted: true }],
  ] as const)('deleting %s is sent when the time is up', async (scope, result) => {
    const { user, id } = await afterDelete(scope);
    await waitOutUndo(user);
    expect(stored(id)).toMatchObject(result);
  });

  test('leaving the app sends the delete at once, and the phone erases the record', async () => {
    const { user, id } = await afterDelete('all');
    user.phone.leave();
    await user.phone.settled();
    expect(stored(id)).toEqual({ ownerId: 'me', deleted: true });
    expect(user.record(id)).toBeUndefined();
  });

  test('a split is sent at once, its continuation first', async () => {
    const user = await signedIn();
    const id = await user.add({ repeat: { rule: 'daily' } });
    await user.phone.settled();
    const later = await user.edit(id, { event: { title: 'Supper' } }, 'following', '2027-03-12');
    await user.phone.settled();
    expect(user.wire.written.slice(-2)).toEqual([later.id, id].map(paths.appointment));
  });
});

test('a start-up with no changes reads the same few documents after 3 appointments or 300', async () => {
  const user = await signedIn();
  const reads = [];
  for (const count of [3, 300]) {
    for (let index = 0; index < count; index++) await user.add({ day: '2026-05-04' });
    await user.phone.settled();
    await user.restart();
    user.wire.reads = 0;
    await user.restart();
    reads.push(user.wire.reads);
  }
  expect(reads[1]).toBe(reads[0]);
  expect(reads[0]).toBeLessThanOrEqual(8);

  user.phone.leave();
  await user.phone.settled();
  await user.restart();
  expect(user.core.appointments.table.values(), 'records read from the disk').toEqual([]);
});

test('a solo user never starts Firebase, even to delete their data', async () => {
  const firebase = vi.fn();
  const user = new SyncPhone({ server: { firebase } });
  await user.liveAt('신림');
  const id = await user.add();
  await user.setStatus(id, 'moving');
  await user.restart();
  await user.phone.wake();
  expect(user.phone.state.tray).not.toEqual([]);

  await user.social.account.deleteEverything();
  await user.restart();
  expect(firebase).not.toHaveBeenCalled();
  expect(await user.records()).toEqual({});
  expect(user.phone.state).toMatchObject({ pending: [], tray: [] });
});

describe('signing out', () => {
  const traces = ({ phone }: SyncPhone) =>
    JSON.stringify([phone.state, [...Reflect.get(phone.disk, 'values')]]).match(
      /Dinner|신림|"me"/g,
    );

  async function busyPhone() {
    const user = await signedIn();
    await user.liveAt('신림');
    await user.core.settings.change({ autoStatus: true });
    const id = await user.add({ start: '13:30', repeat: { rule: 'daily' } });
    await user.setStatus(id, 'moving');
    await user.phone.settled();
    return { user, id };
  }

  test('leaves nothing for the next user, and signing in brings it all back', async () => {
    const { user } = await busyPhone();
    const records = await user.records();
    expect(traces(user)).not.toBeNull();
    expect(await user.social.account.signOut()).toEqual({ unsent: 0 });
    await user.phone.settled();
    expect(traces(user)).toBeNull();
    expect(user.phone.state).toMatchObject({ pending: [], tray: [] });
    expect(user.phone.state.geofences).toEqual({});

    await user.signIn('me');
    expect(await user.records()).toEqual(records);
  });

  test('stops at unsent changes until the user agrees to lose them', async () => {
    const { user } = await busyPhone();
    user.phone.setAirplane(true);
    const id = await user.add({ day: '2029-01-05' });
    await user.restart();
    expect(await user.social.account.signOut()).toEqual({ unsent: 1 });
    expect(await user.records()).toHaveProperty(id);
    await user.social.account.signOut({ discard: true });
    expect(await user.records()).toEqual({});
  });

  test('an answer that arrives afterwards stores nothing', async () => {
    for (let messages = 0; messages < 5; messages++) {
      server = createMemoryServer();
      const { user, id } = await busyPhone();
      user.wire.hold();
      await user.edit(id, { event: { title: 'Dinner out' } });
      for (let passed = 0; passed < messages; passed++)
        await setImmediate().then(() => user.wire.pass(0));
      await user.social.account.signOut({ discard: true });
      user.wire.release();
      await user.phone.settled();
      expect(traces(user)).toBeNull();
    }
  });

  test('is finished by the next run if a kill interrupts it', async () => {
    for (let writes = 1; writes < 12; writes++) {
      server = createMemoryServer();
      const { user } = await busyPhone();
      let writesLeft = writes;
      Object.assign(user.phone.disk, {
        beforeAccess(kind: string) {
          if (kind !== 'write' || writesLeft-- !== 0) return;
          user.phone.kill();
          throw new Error('Killed');
        },
      });
      void user.social.account.signOut({ discard: true });
      await setImmediate();
      await user.restart();
      expect(traces(user), `after ${writes} writes`).toBeNull();
    }
  });
});

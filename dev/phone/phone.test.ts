import { setImmediate } from 'node:timers/promises';
import { describe, expect, test, vi } from 'vitest';
import { HOUR, MINUTE, seoulIso } from '@/domain/time';
import { noonOfNextWorkday, TEST_START } from './clock';
import { MemoryDisk } from './disk';
import { SimulatedPhone } from './phone';

const HOME = { lat: 37.4842, lng: 126.9297 };
const AWAY = { lat: 37.4979, lng: 127.0276 };
const HOME_FENCE = { identifier: 'home', latitude: HOME.lat, longitude: HOME.lng, radius: 200 };
const ALLOWED = { notifications: 'granted', location: 'granted', backgroundLocation: 'granted' };

/** A phone whose app only writes down what it is told. */
async function startPhone(os, options = {}) {
  const heard = { listener: [], button: [], fence: [], wake: [], widget: 0 };
  function launch(platform) {
    for (const name of ['button', 'fence', 'wake']) {
      platform.taskManager.defineTask(name, async ({ data }) => void heard[name].push(data));
    }
    platform.notifications.addNotificationResponseReceivedListener((response) =>
      heard.listener.push(response),
    );
    return { ...platform, refreshWidget: async () => heard.widget++, settled: async () => {} };
  }
  const phone = new SimulatedPhone({
    os,
    launch,
    position: HOME,
    permissions: ALLOWED,
    ...options,
  });
  const app = phone.open();
  await app.notifications.registerTaskAsync('button');
  await app.backgroundTask.registerTaskAsync('wake');
  await app.notifications.setNotificationCategoryAsync('prep', [
    { identifier: 'go', buttonTitle: 'Go', options: { opensAppToForeground: false } },
  ]);
  const schedule = (identifier, minutes, channelId) =>
    app.notifications.scheduleNotificationAsync({
      identifier,
      content: { title: identifier, categoryIdentifier: 'prep', data: { trip: 7 } },
      trigger: { type: 'date', date: TEST_START + minutes * MINUTE, channelId },
    });
  return { phone, app, heard, schedule };
}

const ids = (alerts) => alerts.map(({ id }) => id);

describe.each(['ios', 'android'])('on %s', (os) => {
  test('alerts arrive in order of time while the app is killed, and run none of its code', async () => {
    const { phone, schedule } = await startPhone(os);
    await schedule('later', 20);
    await schedule('moved', 5);
    await schedule('sooner', 10);
    await schedule('moved', 30);
    phone.kill();
    phone.clock.advance(20 * MINUTE);
    expect(ids(phone.state.tray)).toEqual(['sooner', 'later']);
    expect(ids(phone.state.pending)).toEqual(['moved']);
    expect(phone.app).toBeUndefined();
  });

  test('an alert shows over the open app only if it set a handler', async () => {
    const { phone, app, schedule } = await startPhone(os);
    await schedule('hidden', 1);
    await schedule('shown', 2);
    phone.clock.advance(MINUTE);
    app.notifications.setNotificationHandler({
      handleNotification: async () => ({ shouldShowBanner: true }),
    });
    phone.clock.advance(MINUTE);
    await phone.settled();
    expect(ids(phone.state.tray)).toEqual(['shown']);
  });

  test('a refused permission is not asked for again, and nothing shows', async () => {
    const allows = vi.fn(async () => false);
    const { phone, app, schedule } = await startPhone(os, { permissions: {}, user: { allows } });
    await app.notifications.setNotificationChannelAsync('trips', { name: 'Trips', importance: 6 });
    await app.notifications.requestPermissionsAsync();
    const answer = await app.notifications.requestPermissionsAsync();
    expect(answer).toMatchObject({ granted: false, canAskAgain: false });
    expect(allows).toHaveBeenCalledOnce();
    await schedule('unseen', 1);
    phone.leave();
    phone.clock.advance(HOUR);
    expect(phone.state.tray).toEqual([]);
  });

  test("a killed process's calls never land, and one under way never returns", async () => {
    const disk = new MemoryDisk();
    const { phone, app, schedule } = await startPhone(os, { disk });
    const returned = vi.fn();
    app.storage.multiSet([['before', '1']]).then(returned);
    phone.kill();
    app.storage.multiSet([['after', '2']]).then(returned);
    schedule('after', 5).then(returned);
    await setImmediate();
    expect(returned).not.toHaveBeenCalled();
    expect(await phone.open().storage.getAllKeys()).toEqual(['before']);
    expect(phone.state.pending).toEqual([]);
  });

  test('a reboot keeps future alerts and loses those that came due meanwhile', async () => {
    const { phone, schedule } = await startPhone(os);
    await schedule('missed', 5);
    await schedule('kept', 15);
    phone.reboot(10 * MINUTE);
    expect(ids(phone.state.pending)).toEqual(['kept']);
    expect(phone.state.tray).toEqual([]);
  });

  test('a wake-up starts the app with no screen, unless it is offline or force-stopped', async () => {
    const { phone, heard } = await startPhone(os);
    phone.kill();
    await phone.wake();
    expect(phone.state.app).toBe('background');
    phone.setAirplane(true);
    await phone.wake();
    phone.setAirplane(false);
    phone.forceStop();
    await phone.wake();
    expect(heard.wake).toHaveLength(1);
  });

  test('a geofence reports its state when registered, then each crossing', async () => {
    const { phone, app, heard } = await startPhone(os);
    await app.location.startGeofencingAsync('fence', [HOME_FENCE]);
    await phone.moveTo({ ...HOME, lat: HOME.lat + 0.001 });
    await phone.moveTo(AWAY);
    const { Enter, Exit } = app.location.GeofencingEventType;
    expect(heard.fence.map(({ eventType }) => eventType)).toEqual([Enter, Exit]);
  });

  test("tapping an alert's body opens the app", async () => {
    const { phone, schedule } = await startPhone(os);
    await schedule('prep', 1);
    phone.kill();
    phone.clock.advance(MINUTE);
    await phone.tap('prep');
    const { notifications } = phone.app;
    expect(phone.state).toMatchObject({ app: 'active', tray: [] });
    expect(notifications.getLastNotificationResponse().actionIdentifier).toBe(
      notifications.DEFAULT_ACTION_IDENTIFIER,
    );
  });
});

async function pressWhileKilled(os, times) {
  const started = await startPhone(os);
  await started.schedule('prep', 1);
  started.phone.kill();
  started.phone.clock.advance(MINUTE);
  await started.phone.press('prep', 'Go', times);
  return started;
}

const WIDGET_ENTRIES = [
  { from: TEST_START, title: 'Lunch' },
  { from: TEST_START + HOUR, title: 'Dinner' },
];

describe('iOS', () => {
  test('silently drops the 65th alert, and throws for a past date', async () => {
    const { phone, schedule } = await startPhone('ios');
    for (let count = 1; count <= 65; count++) await schedule(`alert${count}`, 100 - count);
    expect(phone.state.pending).toHaveLength(64);
    expect(ids(phone.state.pending)).not.toContain('alert65');
    await expect(schedule('past', -1)).rejects.toThrow('not in the future');
  });

  test('only remembers a button that starts the app', async () => {
    const { phone, heard } = await pressWhileKilled('ios', 1);
    expect(heard).toMatchObject({ listener: [], button: [] });
    expect(phone.app.notifications.getLastNotificationResponse().actionIdentifier).toBe('go');
    expect(phone.state).toMatchObject({ app: 'background', tray: [] });
  });

  test("repeats a geofence's state at each launch", async () => {
    const { phone, app, heard } = await startPhone('ios');
    await app.location.startGeofencingAsync('fence', [{ ...HOME_FENCE, notifyOnEnter: false }]);
    phone.kill();
    phone.open();
    await phone.settled();
    expect(heard.fence).toHaveLength(2);
  });

  test('moves the widget on without running the app', async () => {
    const { phone, app, heard } = await startPhone('ios');
    await app.widget.show(WIDGET_ENTRIES);
    phone.clock.advance(HOUR);
    await phone.refreshWidget();
    expect([phone.widget.title, heard.widget]).toEqual(['Dinner', 0]);
  });
});

describe('Android', () => {
  test('ignores a past date', async () => {
    const { phone, schedule } = await startPhone('android');
    await schedule('past', -1);
    expect(phone.state).toMatchObject({ pending: [], tray: [] });
  });

  test('gives each arrival of a tap to the task and the listeners, and leaves it showing', async () => {
    const { phone, heard } = await pressWhileKilled('android', 2);
    const contents = (responses) => responses.map((each) => each.notification.request.content);
    expect(contents(heard.listener).map(({ data }) => data)).toEqual([{ trip: 7 }, { trip: 7 }]);
    expect(contents(heard.button).map(({ data, dataString }) => [data, dataString])).toEqual([
      [undefined, '{"trip":7}'],
      [undefined, '{"trip":7}'],
    ]);
    expect(ids(phone.state.tray)).toEqual(['prep']);
  });

  test('tells an app with no screen its first link only once it is opened', async () => {
    const { phone } = await pressWhileKilled('android', 1);
    const link = phone.app.linking.getInitialURL();
    expect(await Promise.race([link, setImmediate('waiting')])).toBe('waiting');
    phone.open();
    expect(await link).toBeNull();
  });

  test('forgets alerts on a force-stop', async () => {
    const { phone, schedule } = await startPhone('android');
    await schedule('prep', 5);
    phone.forceStop();
    expect(phone.state.pending).toEqual([]);
  });

  test('keeps a channel off once the user has turned it off', async () => {
    const { phone, app, schedule } = await startPhone('android');
    const channel = { name: 'Trips', importance: app.notifications.AndroidImportance.HIGH };
    await app.notifications.setNotificationChannelAsync('trips', channel);
    phone.notifications.switchChannel('trips', false);
    await app.notifications.setNotificationChannelAsync('trips', channel);
    await schedule('prep', 1, 'trips');
    phone.leave();
    phone.clock.advance(MINUTE);
    expect(phone.state.tray).toEqual([]);
  });

  test('keeps the widget as drawn, and asks the app to redraw it', async () => {
    const { phone, app, heard } = await startPhone('android');
    await app.widget.show(WIDGET_ENTRIES);
    phone.clock.advance(HOUR);
    await phone.refreshWidget();
    expect([phone.widget.title, heard.widget]).toEqual(['Lunch', 1]);
  });
});

test('a write of several keys can fail half-way', async () => {
  const disk = new MemoryDisk();
  disk.beforeAccess = () => (disk.failWrites = true);
  await expect(disk.multiSet(Object.entries({ a: '1', b: '2' }))).rejects.toThrow('full');
  expect(await disk.getAllKeys()).toEqual(['a']);
  disk.failReads = true;
  await expect(disk.multiGet(['a'])).rejects.toThrow('Failed to read');
});

test.each([
  ['2027-03-09T23:30:00+09:00', '2027-03-09T12:00:00+09:00'],
  ['2027-03-12T20:00:00Z', '2027-03-15T12:00:00+09:00'],
  ['2027-02-06T09:00:00+09:00', '2027-02-10T12:00:00+09:00'],
])('opened at %s, the clock starts at %s', (opened, start) => {
  expect(seoulIso(noonOfNextWorkday(Date.parse(opened)))).toBe(start);
});

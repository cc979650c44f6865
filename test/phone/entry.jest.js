import { afterEach, beforeAll, expect, jest, test } from '@jest/globals';
import { Phone } from './phone';
import { drawOnIos, widgetOn } from './widgets';

const HOME = { latitude: 37.4842, longitude: 126.9297 };
/** 20 minutes from home at the straight line's 20 km/h. */
const OFFICE = { latitude: 37.5438, longitude: 126.9297 };
const [ENTER, EXIT] = [1, 2];

// One day in the life of a build with no settings: each test goes on from the one before.
const phone = new Phone();
const isIos = phone.os === 'ios';
const complaints = ['error', 'warn'].map((level) => jest.spyOn(console, level));

const sees = (text) => phone.screens.screen.findAllByText(text);
async function tap(name, role = 'button') {
  const { screen, fireEventAsync } = phone.screens;
  const touch = { timeStamp: Date.now(), nativeEvent: {} };
  await fireEventAsync.press((await screen.findAllByRole(role, { name })).at(-1), touch);
}

const seoulTime = (instant) => new Date(instant + 9 * 3_600_000).toISOString().slice(11, 16);
const alertTimes = () =>
  [...phone.pending.values()].map(({ trigger }) => seoulTime(trigger.timestamp)).sort();
const trayTitles = () => [...phone.tray.values()].map(({ content }) => content.title);

async function cross(fence, eventType, state = eventType) {
  const region = { ...phone.tasks.get('seulseul.geofence').regions[fence], state };
  await phone.launch();
  return phone.runTask('seulseul.geofence', { eventType, region });
}

beforeAll(() => {
  jest.useFakeTimers();
  phone.setClock('12:00');
});

afterEach(() => {
  expect(complaints.flatMap((spy) => spy.mock.calls.splice(0))).toEqual([]);
  expect(phone.disk.values.get('seulseul:crashes')).toBeUndefined();
});

test('a new user gets as far as a saved appointment with its three alerts', async () => {
  await phone.launch();
  expect(phone.splash).toEqual(['held']);
  await phone.show();
  await tap('Get started');
  expect(phone.splash).toEqual(['held', 'hidden']);

  phone.position = HOME;
  for (const name of ['Use current location', 'Next', 'Allow notifications', 'Allow location']) {
    await tap(name);
  }
  await tap('Add appointment');
  const { screen, fireEventAsync } = phone.screens;
  await fireEventAsync.changeText(await screen.findByLabelText('Title'), 'Lunch');
  phone.position = OFFICE;
  for (const name of ['Choose a place', 'Use current location', /^Start time/]) await tap(name);
  for (const name of ['13 o’clock', '0 minutes past']) await tap(name, 'radio');
  await tap('Save');

  await sees(/Lunch/);
  expect(alertTimes()).toEqual(['12:10', '12:35', '12:40']);
  for (const { content, trigger } of phone.pending.values()) {
    if (isIos) expect(content).toMatchObject({ interruptionLevel: 'timeSensitive', sound: true });
    else expect(phone.channels[trigger.channelId]).toMatchObject({ enableVibrate: true });
  }
});

test('every tab opens, and automatic status sets two geofences', async () => {
  for (const name of ['Calendar', 'Friends', 'Settings']) await tap(name, 'tab');
  await tap(/Automatic status/, 'switch');
  await tap('Continue');
  expect(phone.tasks.get('seulseul.geofence').regions).toMatchObject([
    { ...HOME, radius: 200 },
    { ...OFFICE, radius: 150 },
  ]);
});

test('the widget shows it, light and dark', () => {
  const texts = ['Tue, 9 Mar', 'Lunch', 'Get ready', '12:10', 'Starts', '13:00'];
  expect(widgetOn(phone)).toMatchObject({ texts, background: '#FFFFFF' });
  expect(widgetOn(phone, 'dark', 'systemMedium')).toMatchObject({ texts, background: '#1E293B' });
  if (isIos) expect(drawOnIos(phone.widget.layout, {}, {}).type).toBe('Spacer');
});

test("the widget's link opens Detail, with a map only where one can mount", async () => {
  await phone.show(widgetOn(phone).link);
  await sees('Directions');
  const lines = phone.screens.screen.UNSAFE_queryAllByType('MapPolyline');
  expect(lines.map(({ props }) => props.coordinates)).toEqual(isIos ? [[HOME, OFFICE]] : []);
});

test('the screen moves on as each minute begins', async () => {
  phone.setClock('12:00:40');
  await phone.show();
  await sees('Get ready in 10 min');
  await phone.screens.act(() => jest.advanceTimersByTimeAsync(20_000));
  await sees('Get ready in 9 min');
});

test("the periodic task, with no screen, refills the alerts in the phone's new zone", async () => {
  expect(phone.tasks.get('seulseul.recompute')).toEqual({ minimumInterval: 15 });
  await phone.launch();
  await jest.advanceTimersByTimeAsync(0);
  phone.pending.clear();
  phone.zone = 'Asia/Bangkok';
  expect(await phone.runTask('seulseul.recompute')).toBe(1);
  expect(alertTimes()).toEqual(['12:10', '12:35', '12:40']);
  for (const { content } of phone.pending.values()) expect(content.body).toContain('at 10:40');
  phone.zone = 'Asia/Seoul';
});

test('a button, from a cold start with no screen, cancels what it makes needless', async () => {
  phone.setClock('12:10');
  await phone.press('Started preparing');
  expect([trayTitles(), alertTimes()]).toEqual([[], ['12:35', '12:40']]);
  expect([...phone.disk.values.values()].join()).toContain('"status":"preparing"');
});

test('leaving the geofence sets "on the way", but losing the position does not', async () => {
  await cross(0, ENTER);
  await cross(0, EXIT, 0);
  expect(trayTitles()).toEqual([]);
  await cross(0, EXIT);
  expect([trayTitles(), alertTimes()]).toEqual([['On the way · Lunch'], []]);
});

test('once it has started, the widget empties with no screen', async () => {
  phone.setClock('13:00');
  if (!isIos) {
    await phone.launch();
    await jest.advanceTimersByTimeAsync(0);
    phone.widget = undefined;
    await phone.refreshAndroidWidget('WIDGET_ADDED');
  }
  expect(widgetOn(phone).texts).toEqual(['Seulseul', 'No upcoming appointments']);
});

test('Firebase starts only when the environment has its settings', () => {
  expect(require('@/phone/firebase').firebasePlatform).toEqual({});
  process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID = 'demo-phone';
  process.env.EXPO_PUBLIC_FIREBASE_API_KEY = 'key';
  jest.resetModules();
  const { firebase, functionsUrl } = require('@/phone/firebase').firebasePlatform;
  expect(functionsUrl).toBe('https://asia-northeast3-demo-phone.cloudfunctions.net');
  expect(firebase().auth.app.options.projectId).toBe('demo-phone');
});

import type { Locator } from 'playwright-core';
import tinycolor from 'tinycolor2';
import { expect, test } from 'vitest';
import { minuteText } from '@/domain/time';
import { sampleTimetable } from '../../dev/sample/timetable';
import { hhmm } from '../support/routes';
import { on } from './screens';
import { openPhone } from './support/phone';

const hueOf = async (element: Locator, property: 'color' | 'backgroundColor') =>
  tinycolor(await element.evaluate((node, name) => getComputedStyle(node)[name], property)).toHsl();
const timesOf = (alerts: { at: number }[]) => alerts.map(({ at }) => hhmm(at));

test('acceptance 1: a 20-minute drive to 15:00 means ready at 14:10, leave at 14:40, and three alerts', async () => {
  const phone = await openPhone({
    permissions: { notifications: 'undetermined', location: 'undetermined' },
  });
  const app = on(phone.page);
  await phone.answerPlans(20);
  await app.onboard('신림역', 'Car');
  await app.button('Allow notifications').click();
  await phone.answerPrompt('Allow');
  await app.sees('Use your location?');
  await app.button('Not now').click();

  await app.fillEditor('Meeting', '강남역', '15:00');
  await app.sees('14:10 · 14:40');
  await app.button('Save').dblclick();
  await app.heading('Get ready at 14:10').waitFor();
  expect(timesOf(await phone.pending())).toEqual(['14:10', '14:35', '14:40']);

  await phone.reload();
  await app.button(/^Meeting, 15:00/).click();
  expect(await app.step('Start getting ready')).toMatch(/^14:10/);
  expect(await app.step('Leave home')).toMatch(/^14:40[^]*Car 20 min/);
  for (const [time, title] of [
    ['14:10', 'Time to get ready'],
    ['14:35', 'Leave in 5 min'],
    ['14:40', 'Leave now'],
  ]) {
    await phone.setClock(time);
    expect((await phone.tray()).at(-1)?.title).toBe(`${title} · Meeting`);
  }
});

test('acceptance 2: the next appointment starts from the last one, and shows a conflict', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await phone.answerPlans(30);
  await phone.add({ title: 'A', place: '잠실', start: '12:00' });
  await app.fillEditor('B', '강남역', '13:20');
  await app.sees('From Jamsil Station');
  await app.sees('You need to leave at 12:50, 10 min before “A” ends.');
  await app.button('Save').click();

  await app.sees('Saved, with a conflict.');
  expect(await app.button(/^B, 13:20/).innerText()).toContain('Conflict');
  await app.button(/^B · /).click();
  await app.sees('Leave Jamsil Station');
});

test("acceptance 3: at 22:00 a notification lists tomorrow's appointment and when to get ready", async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await phone.answerPlans(20);
  await app.radio('Wednesday, 10 March').click();
  await app.fillEditor('Dentist', '강남역', '09:30');
  await app.button('Save').click();
  await app.button('Back to today').click();

  await phone.setClock('22:00');
  expect(await phone.tray()).toMatchObject([
    { title: 'Tomorrow: 1 appointment', body: '09:30 Dentist · Get ready 08:40' },
  ]);
  await phone.tap();
  await app.heading('Get ready at 08:40').waitFor();
});

test('acceptance 6: Detail names a train from the timetable, and leaving is counted back from it', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await app.fillEditor('Meeting', '강남역', '15:00');
  await app.button('Save').click();
  await app.button(/^\d\d:\d\d train/).click();

  const minuteOf = (text: string) => Number(text.slice(0, 2)) * 60 + Number(text.slice(3, 5));
  const [ready, leave, train] = await Promise.all(
    ['Start getting ready', 'Leave home', 'Line 2 from Sillim'].map(app.step),
  );
  const departures = sampleTimetable()
    .runs.flatMap(({ calls }) => calls.filter(({ stopId }) => stopId.endsWith('신림')))
    .map(({ departure }) => minuteText(Math.floor(departure / 60)));
  expect(departures).toContain(train.slice(0, 5));
  expect(minuteOf(train) - Number(/(\d+) min to the platform/.exec(leave)?.[1])).toBe(
    minuteOf(leave),
  );
  expect(minuteOf(leave) - 30).toBe(minuteOf(ready));
  await app.sees('This is sample data');
});

test('acceptance 7: in airplane mode a save at a recent place takes six taps, is an estimate, and has alerts', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await phone.core((core) =>
    core.recentPlaces.remember({ name: 'Studio', address: '', lat: 37.4979, lng: 127.0276 }),
  );
  await phone.setAirplane(true);

  await app.button('Add appointment').click();
  await app.field('Title').fill('Yoga');
  await app.button('Studio').click();
  await app.pickTime('Start', '18:30');
  await app.button('Save').click();

  await app.button(/^Yoga, 18:30/).click();
  await app.sees(/^Estimate$/);
  expect(timesOf(await phone.pending())).toEqual(['17:33', '17:58', '18:03']);
});

test('acceptance 8: a Monday and Wednesday series until month end leaves the next month empty', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await phone.answerPlans(20);
  await app.fillEditor('Class', '신촌역', '19:00');
  await app.button(/^Repeat/).click();
  await app.radio('Weekly').click();
  await app.checkbox('Tuesday').click();
  await app.sees('Choose at least one day of the week.');
  await app.checkbox('Monday').click();
  await app.checkbox('Wednesday').click();
  await app.button(/^Until/).click();
  await app.button('Wednesday, 31 March').click();
  await app.button('Save').click();

  await app.tab('Calendar').click();
  const busyDays = phone.page.getByRole('button', { name: /, 1 appointment$/ });
  await expect
    .poll(() => busyDays.allInnerTexts())
    .toEqual(['10', '15', '17', '22', '24', '29', '31']);
  await app.button('Next month').click();
  await app.heading('April 2027').waitFor();
  expect(await busyDays.count()).toBe(0);
});

test("acceptance 9: a public holiday's name is red on the calendar", async () => {
  const { page } = await openPhone({ home: '신림', language: 'ko' });
  const app = on(page);
  await app.tab('달력').click();
  const { h, s } = await hueOf(app.button(/^3월 1일/).getByText('삼일절'), 'color');
  expect([h, s > 0.6]).toEqual([0, true]);
  await app.button(/^3월 1일/).click();
  await app.sees('3월 1일 월요일 · 삼일절');
});

test('acceptance 11: denied notifications show a banner, which clears on return from settings', async () => {
  const phone = await openPhone({ home: '신림', permissions: { notifications: 'denied' } });
  const app = on(phone.page);
  await app.sees('Notifications are off');
  await app.button('Turn on').click();
  await expect.poll(async () => (await phone.state()).app).toBe('background');
  await phone.simulate((it) => it.phone.setPermission('notifications', 'granted'));
  await phone.open();
  await expect.poll(() => phone.page.getByText('Notifications are off').count()).toBe(0);
});

test('acceptance 12: a green theme turns the accents green, and the widget shows the next appointment', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  expect((await phone.widget())?.title).toBe('No upcoming appointments');
  await phone.answerPlans(20);
  await phone.add({ title: 'Meeting', place: '강남', start: '15:00' });
  await app.tab('Settings').click();
  await app.radio('Green').click();
  await app.tab('Today').click();

  const widget = (await phone.widget())!;
  const accents = [
    await hueOf(app.button('Add appointment'), 'backgroundColor'),
    await hueOf(app.radio('Tuesday, 9 March'), 'backgroundColor'),
    ...[widget.light, widget.dark].map(({ accent }) => tinycolor(accent).toHsl()),
  ];
  for (const { h } of accents) expect(Math.abs(h - 142)).toBeLessThan(5);
  expect(widget).toMatchObject({ title: 'Meeting', times: [{ time: '14:10' }, { time: '15:00' }] });
  await phone.openUrl(widget.link);
  await app.heading('Your plan').waitFor();
});

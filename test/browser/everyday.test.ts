import { expect, test } from 'vitest';
import { hhmm } from '../support/routes';
import { on } from './screens';
import { openPhone } from './support/phone';

async function withMeeting(sketch = {}, options = {}) {
  const phone = await openPhone({ home: '신림', ...options });
  await phone.answerPlans(({ mode, lastTrain }) =>
    lastTrain ? undefined : { car: 12, transit: 20, walk: 120 }[mode],
  );
  await phone.add({ title: 'Meeting', place: '강남', start: '15:00', ...sketch });
  return { phone, app: on(phone.page) };
}

test('one date of a series is edited, the rest deleted, and the delete undone', async () => {
  const { phone, app } = await withMeeting({ repeat: { rule: 'daily', until: '2027-03-11' } });
  const leaving = async () =>
    (await phone.pending()).filter(({ id }) => id.endsWith('/leave')).map(({ at }) => hhmm(at));
  await app.radio('Wednesday, 10 March').click();
  await app.button(/^Meeting, 15:00/).click();
  await app.button('Edit').click();
  await app.toggle('Use my own minutes').click();
  await app.field('Travel time').fill('12');
  await app.button('Save').click();
  await app.button('This one').click();
  await app.sees('Your minutes');
  expect(await leaving()).toEqual(['14:40', '14:48', '14:40']);

  await app.button('Delete').click();
  await app.button('This and all following').click();
  await expect.poll(leaving).toEqual(['14:40']);
  await app.button('Undo').click();
  await expect.poll(leaving).toEqual(['14:40', '14:48', '14:40']);
});

test('the editor names each mistake, and a failed save loses nothing that was typed', async () => {
  const { phone, app } = await withMeeting();
  await app.button('Add appointment').click();
  await app.pickTime('End', '14:00');
  await app.field('Minutes to get ready').fill('300');
  await app.button('Save').click();
  expect(await phone.page.getByRole('alert').count()).toBe(4);

  await app.field('Title').fill('Night shift');
  await app.button('Choose a place').click();
  await app.field('Search for a place').fill('The qqzz depot');
  await app.button(/^Save “The qqzz depot”/).click();
  await app.pickPlace('잠실역');
  await app.pickTime('Start', '23:00');
  await app.pickTime('End', '07:00');
  await app.radio(/^Quick/).click();
  await app.sees('Ends Wed, 10 Mar');

  await phone.core(({ platform: { storage } }) => {
    const { multiSet } = storage;
    storage.multiSet = (pairs) => {
      if (!pairs[0][0].includes('/appointments/')) return multiSet(pairs);
      storage.multiSet = multiSet;
      return Promise.reject(new Error('disk full'));
    };
  });
  await app.button('Save').click();
  await app.sees('That couldn’t be saved.');
  await phone.page.waitForTimeout(500);
  await app.button('Save').click();
  await app.button('Night shift, 23:00–07:00 · The qqzz depot').waitFor();
  await app.button('From home').click();
  await expect
    .poll(async () => (await phone.pending()).at(-1)?.body)
    .toContain('Leave home at 22:40');
});

test('getting ready opens a countdown and a checklist that survive a kill', async () => {
  const { phone, app } = await withMeeting({ bring: ['Laptop', 'Umbrella'] });
  await phone.setClock('14:10');
  await phone.press('Started preparing');
  await app.heading('Leave in 30 min').waitFor();
  await app.button(/^Meeting · /).click();
  expect(await phone.page.getByRole('timer').innerText()).toBe('30:00');
  await app.checkbox('Laptop').click();
  await app.sees('1/2');

  await phone.kill();
  await phone.setClock('14:28');
  await phone.open();
  await app.button(/^Meeting · /).click();
  expect(await phone.page.getByRole('timer').innerText()).toBe('12:00');
  expect([
    await app.checkbox('Laptop').isChecked(),
    await app.checkbox('Umbrella').isChecked(),
  ]).toEqual([true, false]);
});

test('someone late sees what still fits, then the new arrival, a faster way, and one tap to say so', async () => {
  const { phone, app } = await withMeeting();
  await phone.setClock('14:22');
  await app.sees('18 min left to get ready');
  await app.sees('Quick (10 min) still fits.');

  await phone.setClock('14:47');
  await phone.tap();
  await app.sees('Arriving 15:07');
  await app.sees('7 min late');
  await app.button(/^Share “/).click();
  await phone.answerPrompt('Close');
  expect((await phone.state()).shared).toEqual(["I'll be there at 15:07"]);

  await app.sees('A taxi or car would make it');
  await app.button('Switch').click();
  await app.sees('Grab your things and get to the door.');
  await app.button('Leaving now').dblclick();
  await expect.poll(() => app.radio('On the way').isChecked()).toBe(true);
  await app.button('Directions').click();
  await app.button('Naver Map').click();
  await expect
    .poll(async () => (await phone.state()).openedUrls.join())
    .toContain('apps.apple.com/app/id311867728');
});

test('a missed train is replaced by the next one, and help goes on offline after the start', async () => {
  const phone = await openPhone({ home: '신림' });
  const app = on(phone.page);
  await phone.add({ title: 'Meeting', place: '강남', start: '15:00' });
  await phone.setClock('14:45');
  await app.heading('Leave now').waitFor();
  const card = await app.button(/^Meeting · .* Train /).innerText();
  await app.button(/^Meeting · /).click();
  const ride = await phone.page.getByText(/^Line 2 from Sillim, /).innerText();
  expect(card).toContain(`Train\n${ride.slice(-5)}`);
  expect(ride.slice(-5) > '14:45' && ride.slice(-5) < '15:00').toBe(true);
  await app.sees(/^\d+ min late$/);

  await phone.setAirplane(true);
  await phone.setClock('15:04');
  await app.sees(/^Arriving about 15:[23]\d \(estimate\)$/);
  await app.button(/^Share “/).waitFor();
});

test('after 41, 44 and 47 minutes it proposes 44, and changes nothing unasked', async () => {
  const { phone, app } = await withMeeting({ repeat: { rule: 'daily', until: '2027-03-12' } });
  for (const [day, minutes, ride] of [
    ['09', 41, 9],
    ['10', 44, 20],
    ['11', 47, 20],
  ] as const) {
    await phone.setClock(`2027-03-${day}T14:10:00+09:00`);
    await phone.press('Started preparing');
    await phone.advance(minutes);
    await phone.press('Leaving now');
    await phone.advance(ride);
    await phone.press('Arrived');
  }
  const nextPrep = async () =>
    hhmm((await phone.pending()).find(({ id }) => id.endsWith('/prep'))!.at);
  await app.sees('Everyday usually takes you 44 min');
  expect(await nextPrep()).toBe('14:10');
  await app.button('Use 44 min').click();
  await expect.poll(nextPrep).toBe('13:56');

  await app.tab('Settings').click();
  await app.button('Your real pace').click();
  await app.sees('33%');
  expect(
    await phone.page.getByRole('img', { name: /planned 30 min, took 4[147] min/ }).count(),
  ).toBe(3);
});

test('a late evening shows the last train home, warns, and offers an alert', async () => {
  const { phone, app } = await withMeeting({ start: '22:00', minutes: 240 });
  await app.button(/^Meeting, 22:00/).click();
  const leaveBy = (await phone.page.getByText(/^Leave by /).innerText()).slice(-5);
  await app.sees('This ends at 02:00.');
  await app.toggle('Alert me 10 minutes before').click();
  await expect
    .poll(async () => hhmm((await phone.pending()).at(-1)!.at + 10 * 60_000))
    .toBe(leaveBy);
});

test('Settings changes the level, the language and the alerts, and tests them', async () => {
  const { phone, app } = await withMeeting();
  await app.tab('Settings').click();
  await phone.page
    .getByRole('combobox', { name: 'Usual level' })
    .selectOption({ label: 'Polished' });
  await app.field('Everyday').fill('300');
  await app.field('Everyday').blur();
  await app.sees('The most is 240 minutes, so it is still 30.');
  await app.field('Everyday').fill('40');
  await app.toggle(/^Automatic status/).click();
  await app.button('Continue').click();
  await phone.answerPrompt('Allow');
  await expect
    .poll(async () =>
      Object.values((await phone.state()).geofences)
        .flat()
        .map(({ radius }) => radius),
    )
    .toEqual([200, 150]);

  await app.button('Alert check').click();
  await app.sees('Your next alert is set for Tue, 9 Mar 14:00.');
  await app.button('Send a test alert').click();
  await expect.poll(phone.tray).toMatchObject([{ title: 'Alerts are working' }]);
  await app.button('Back').click();
  await app.radio('한국어').click();
  await phone.reload();
  await app.button('약속 추가').click();
  expect(await app.radio(/^신경 써서/).isChecked()).toBe(true);
});

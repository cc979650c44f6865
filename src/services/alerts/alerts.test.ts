import { expect, test } from 'vitest';
import { soloPhone } from '../../../test/support/soloPhone';
import { CHANNELS } from './channels';

/** At 14:30, deletes the appointment that the one at 15:00 was to be reached from. */
async function afterLosingItsOrigin(answer: () => number) {
  const phone = await soloPhone();
  const earlier = await phone.add({ place: '잠실', start: '14:00', minutes: 50 });
  await phone.add({ place: '잠실', mode: 'car', prepMinutes: 0 });
  await phone.at('14:30');
  phone.answer = answer;
  await phone.after(phone.core.appointments.remove((await earlier()).occurrence, 'all'));
  return [phone.alerts('tray'), phone.alerts()];
}

test("an alert that is overdue only by the straight line waits for the server's answer", async () => {
  expect(await afterLosingItsOrigin(() => 20)).toEqual([
    [],
    ['03-09 14:35 leave5', '03-09 14:40 leave'],
  ]);
});

test('it fires once the server has failed to answer', async () => {
  const fail = () => {
    throw new Error('Unavailable');
  };
  expect(await afterLosingItsOrigin(fail)).toEqual([['03-09 14:30 leave'], []]);
});

test('"Starting now" is not repeated after the start', async () => {
  const phone = await soloPhone({}, { remindAgain: true });
  await phone.add({ place: '신림', prepMinutes: 0 });
  expect(phone.alerts()).toEqual(['03-09 14:55 leave5', '03-09 15:00 leave']);
});

test('Android sets near alarms again at every launch, and all of them once it is opened', async () => {
  const phone = await soloPhone({ os: 'android' });
  await phone.add();
  await phone.add({ start: '19:00', place: '잠실' });
  const before = phone.state.pending;
  const setAgain = () => phone.state.pending.filter((alert) => !before.includes(alert)).length;
  phone.kill();
  await phone.wake();
  expect(setAgain()).toBe(3);
  await phone.after(phone.open());
  expect(setAgain()).toBe(6);
});

test("notifications count as off while Android's channel for trips is off", async () => {
  const phone = await soloPhone({ os: 'android' });
  await phone.add();
  for (const isOn of [false, true]) {
    phone.leave();
    phone.notifications.switchChannel(CHANNELS.trips, isOn);
    await phone.after(phone.open());
    expect(phone.core.permissions.granted.getState().notifications).toBe(isOn);
  }
});

test('a button press that cannot be stored with the app closed is answered in the tray', async () => {
  const phone = await soloPhone();
  await phone.add();
  phone.kill();
  await phone.at('14:15');
  phone.disk.failWrites = true;
  await phone.press(phone.state.tray[0].id, 'preparing');
  expect(phone.state.tray).toMatchObject([
    { title: 'Meeting', body: expect.stringContaining('couldn’t be saved') },
  ]);
});

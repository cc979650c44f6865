import { expect, test } from 'vitest';
import { detailLink } from '@/domain/links';
import { clockText, SEOUL } from '@/domain/time';
import { HOST } from '../../dev/stack';
import { stack } from '../support/stack';
import { on } from './screens';
import { openPhone } from './support/phone';

const times = (alerts) => alerts.map(({ at }) => clockText(at, SEOUL));
const contactsOn = (phone) =>
  phone.core(({ social }) => social.friends.contacts.getState().map(({ name }) => name));

test('airplane mode cuts the functions, Auth and open Firestore listeners', async () => {
  const phone = await openPhone({ home: '신림' });
  const other = await openPhone({ home: '잠실', beside: phone });
  await other.core(({ social }) => social.profile.setName('Other'));
  await phone.core(({ social }) => social.profile.setName('Flyer'));
  const code = await phone.core(({ social }) => social.session.getState().profile.friendCode);
  const reachable = () =>
    phone.core(async ({ api }, authUrl) => {
      const anyAnswer = { safeParse: (data) => ({ success: true, data }) };
      const calls = await Promise.allSettled([api.call('sources', {}, anyAnswer), fetch(authUrl)]);
      return calls.map(({ status }) => status === 'fulfilled');
    }, `http://${HOST}:${stack().emulators.auth}/`);

  await phone.setAirplane(true);
  expect(await reachable()).toEqual([false, false]);
  await other.core(({ social }, it) => social.friends.add(it), code);
  await expect.poll(() => contactsOn(other)).toEqual(['Flyer']);
  expect(await contactsOn(phone)).toEqual([]);

  await phone.setAirplane(false);
  await expect.poll(reachable).toEqual([true, true]);
  await expect.poll(() => contactsOn(phone)).toEqual(['Other']);
});

test('a kill keeps storage and alerts, and a button then runs the app with no screen', async () => {
  const phone = await openPhone({ os: 'android', home: '신림' });
  await phone.answerPlans(20);
  await phone.add({ title: 'Lunch', place: '강남', start: '15:00', mode: 'car' });
  await phone.kill();
  expect(times(await phone.pending())).toEqual(['14:10', '14:35', '14:40']);

  await phone.setClock('14:10');
  await phone.press('preparing', 2);
  expect(await phone.state()).toMatchObject({ app: 'background', tray: [] });
  const statuses = await phone.core((core) => core.statuses.table.values());
  expect(statuses).toMatchObject([{ status: 'preparing' }]);
  expect(await phone.page.locator('.app > *').count()).toBe(0);

  await phone.reinstall();
  expect(await phone.core((core) => core.settings.get().home)).toBeNull();
  expect(await phone.pending()).toEqual([]);
});

test("an alert's tap does not carry another appointment's delete question over", async () => {
  const phone = await openPhone({ home: '신림' });
  const { button, heading } = on(phone.page);
  await phone.answerPlans(20);
  const daily = { mode: 'car', repeat: { rule: 'daily', until: '2027-03-11' } } as const;
  await phone.add({ ...daily, title: 'Gym', place: '강남', start: '15:00' });
  const other = await phone.add({ ...daily, title: 'Class', place: '잠실', start: '19:00' });
  await phone.openUrl(detailLink(`${other}@2027-03-09`));
  await button('Delete').click();
  await heading('Which dates should go?').waitFor();

  await phone.setClock('14:10');
  await phone.tap();
  await heading('Gym').waitFor();
  expect(await heading('Which dates should go?').count()).toBe(0);
});

test('a jam moves the alerts of a drive earlier', async () => {
  const phone = await openPhone({ os: 'android', home: '신림' });
  await phone.add({ title: 'Lunch', place: '강남', start: '14:00', mode: 'car' });
  const leaveAt = async () => {
    await phone.refreshWidget();
    return (await phone.pending()).find(({ id }) => id.endsWith('/leave')).at;
  };
  const usual = await leaveAt();
  await phone.setTraffic({ jam: true });
  await expect.poll(leaveAt).toBeLessThan(usual);
});

test("a phone's storage holds 10,000 records of 1.5 KB", async () => {
  const phone = await openPhone({ app: 'killed' });
  await phone.simulate(({ phone: { disk } }) =>
    disk.multiSet(Array.from({ length: 10_000 }, (_, key) => [`${key}`, 'x'.repeat(1500)])),
  );
  await phone.reload();
  const lengths = await phone.simulate(async ({ phone: { disk } }) =>
    (await disk.multiGet(await disk.getAllKeys())).map(([, value]) => value.length),
  );
  expect(lengths).toEqual(Array(10_000).fill(1500));
});

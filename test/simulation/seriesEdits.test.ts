import { expect, test } from 'vitest';
import { seoulIso } from '@/domain/time';
import { stationPlace } from '../../dev/demo/drafts';
import { soloPhone } from '../support/soloPhone';

async function withSeries(repeat, day = '2027-03-15') {
  const phone = await soloPhone();
  const on = await phone.add({ day, repeat });
  const agenda = async () =>
    (await phone.plansOn('2027-03-01', '2027-04-30')).map(
      ({ occurrence }) => `${seoulIso(occurrence.start).slice(5, 13)} ${occurrence.title}`,
    );
  return { phone, on, agenda };
}
const THREE_DAYS = { rule: 'daily', until: '2027-03-17' };

test('a date with its own start keeps it when its end is changed for all', async () => {
  const { phone, on, agenda } = await withSeries(THREE_DAYS);
  await phone.edit(await on('2027-03-16'), { when: { startMinute: 13 * 60 } }, 'this');
  await phone.edit(await on('2027-03-16'), { when: { durationMinutes: 90 } }, 'all');
  expect(await agenda()).toEqual(['03-15T15 Meeting', '03-16T13 Meeting', '03-17T15 Meeting']);
});

test('turning the repeat off keeps what the editor showed', async () => {
  const { phone, on, agenda } = await withSeries(THREE_DAYS);
  await phone.edit(
    await on('2027-03-16'),
    { title: 'Own', place: stationPlace('잠실'), choices: { mode: 'car' } },
    'this',
  );
  await phone.edit(await on('2027-03-16'), { repeat: null }, 'all');
  expect(await agenda()).toEqual(['03-16T15 Own']);
  expect((await on()).occurrence).toMatchObject({
    place: { name: '잠실역' },
    choices: { mode: 'car' },
  });
});

test.each([
  ['Tuesday', '2027-04-05', '2027-03-16', ['03-16T15 Meeting', '03-30T15 Own', '04-06T15 Meeting']],
  ['Sunday', '2027-04-11', '2027-03-14', ['03-14T15 Meeting', '03-28T15 Own', '04-04T15 Meeting']],
])(
  'Mondays moved to %s keep their deleted week, their exception and their number',
  async (_, until, day, expected) => {
    const { phone, on, agenda } = await withSeries({ rule: 'weekly', weekdays: [1], until });
    await phone.core.appointments.remove((await on('2027-03-22')).occurrence, 'this');
    await phone.edit(await on('2027-03-29'), { title: 'Own' }, 'this');
    await phone.edit(await on(), { when: { day } }, 'all');
    expect(await agenda()).toEqual(expected);
  },
);

test('following dates that move back with a new rule double no day', async () => {
  const { phone, on, agenda } = await withSeries(THREE_DAYS);
  const last = await on('2027-03-17');
  const repeat = { ...last.occurrence.appointment.event.repeat!, until: '2027-03-18' };
  await phone.edit(last, { title: 'New', when: { day: '2027-03-16' }, repeat }, 'following');
  expect(await agenda()).toEqual([
    '03-15T15 Meeting',
    '03-16T15 New',
    '03-17T15 New',
    '03-18T15 New',
  ]);
});

test('a series deleted while its editor was open stays deleted', async () => {
  const { phone, on, agenda } = await withSeries(THREE_DAYS);
  const opened = await on('2027-03-16');
  await phone.core.appointments.remove(opened.occurrence, 'all');
  await phone.at('12:01');
  await phone.edit(opened, { title: 'Back' }, 'following');
  expect(await agenda()).toEqual([]);
});

test('an alert that has fired does not fire again when its series splits', async () => {
  const { phone, on } = await withSeries({ rule: 'daily', until: '2027-03-09' }, '2027-03-08');
  await phone.at('14:11');
  await phone.edit(await on('2027-03-09'), { choices: { level: 'L1' } }, 'following');
  expect(phone.alerts()).toEqual(['03-09 14:35 leave5', '03-09 14:40 leave']);
});

test('the last train belongs to the appointment that ends last', async () => {
  const phone = await soloPhone();
  const dinner = await phone.add({ start: '18:00', minutes: 300 });
  await phone.add({ start: '19:00', minutes: 30 });
  expect((await dinner()).lastTrain?.trip.anchor).toBe('lastTrain');
});

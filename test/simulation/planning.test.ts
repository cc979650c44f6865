import { describe, expect, test } from 'vitest';
import { departureNow } from '@/domain/late';
import { nextStep } from '@/domain/nextStep';
import { clockText, dayOf, SEOUL } from '@/domain/time';
import { stationPlace } from '../../dev/demo/drafts';
import { hhmm, routeTaking } from '../support/routes';
import { soloPhone } from '../support/soloPhone';

const MON_WED = { rule: 'weekly' as const, weekdays: [1, 3] };
const startDays = (plans) => plans.map(({ occurrence }) => dayOf(occurrence.start, SEOUL).slice(5));

describe('one appointment', () => {
  test('is counted back from its start, with three alerts', async () => {
    const phone = await soloPhone();
    await phone.add();
    expect(phone.alerts()).toEqual(['03-09 14:10 prep', '03-09 14:35 leave5', '03-09 14:40 leave']);
    expect(phone.state.pending.find(({ id }) => id.endsWith('prep'))).toMatchObject({
      title: 'Time to get ready · Meeting',
      body: 'Leave home at 14:40 · Transit 20 min\nStarts 15:00 at Gangnam Station',
    });
  });

  test('added too late schedules nothing, and says to leave now, arriving 15:05', async () => {
    const phone = await soloPhone();
    await phone.at('14:45');
    const plan = await (await phone.add())();
    await phone.at('14:46');
    expect([...phone.alerts(), ...phone.alerts('tray')]).toEqual([]);

    const savedAt = plan.occurrence.appointment.savedAt;
    expect(nextStep([plan], () => 'idle', savedAt)?.phase).toBe('leave');
    const departure = departureNow(plan, phone.core.routes.answers.getState(), savedAt);
    expect([hhmm(departure.arriveAt), departure.minutesLate]).toEqual(['15:05', 5]);
  });

  test('whose estimate was already past still gets its alert when the real trip is shorter', async () => {
    const phone = await soloPhone();
    await phone.at('14:05');
    await phone.add();
    expect(phone.alerts()[0]).toBe('03-09 14:10 prep');
  });

  test("moved from tomorrow to tonight loses tonight's summary", async () => {
    const phone = await soloPhone();
    const plan = await phone.add({ day: '2027-03-10' });
    expect(phone.alerts()[0]).toBe('03-09 22:00 night');
    await phone.edit(await plan(), { when: { day: '2027-03-09', startMinute: 19 * 60 } });
    expect(phone.alerts()).toEqual(['03-09 18:10 prep', '03-09 18:35 leave5', '03-09 18:40 leave']);
  });

  test('saved after 22:00 sends no summary', async () => {
    const phone = await soloPhone();
    await phone.at('22:30');
    await phone.add({ day: '2027-03-10' });
    expect([...phone.alerts(), ...phone.alerts('tray')].join()).not.toContain('night');
  });

  test('at 00:30 is prepared for on the day before, whose summary lists it', async () => {
    const phone = await soloPhone();
    await phone.add({ title: 'Film', day: '2027-03-10', start: '00:30' });
    expect((await phone.plansOn('2027-03-09')).map((it) => hhmm(it.prepStartAt))).toEqual([
      '23:40',
    ]);
    await phone.at('22:00');
    expect(phone.state.tray).toMatchObject([{ body: '00:30 Film · Get ready 23:40' }]);
  });

  test('months away has its alerts already, also after a restart', async () => {
    const phone = await soloPhone();
    await phone.add({ day: '2027-11-20' });
    await phone.restart();
    expect(phone.alerts()).toHaveLength(4);
  });

  test('keeps typed minutes through every recompute, until the way changes', async () => {
    const phone = await soloPhone();
    phone.answer = () => 4;
    const plan = await phone.add();
    await phone.edit(await plan(), {
      choices: { typedTravel: { minutes: 12, path: (await plan()).path } },
    });
    for (const time of ['12:30', '14:15']) {
      await phone.at(time);
      await phone.core.refreshWidget();
      expect(phone.alerts().at(-1)).toBe('03-09 14:48 leave');
    }
    await phone.after(phone.core.settings.change({ home: stationPlace('사당') }));
    expect(phone.alerts().at(-1)).toBe('03-09 14:56 leave');
  });

  test('moves earlier by "arrive early", and has no alert for no preparation', async () => {
    const phone = await soloPhone({}, { arriveEarlyMinutes: 10 });
    await phone.add({ prepMinutes: 0 });
    expect(phone.alerts()).toEqual(['03-09 14:25 leave5', '03-09 14:30 leave']);
  });

  test.each([
    ['across the sea', { name: '제주', address: '', lat: 33.5, lng: 126.5 }, false],
    ['abroad, with no server', { name: 'London', address: '', lat: 51.5, lng: -0.1 }, true],
  ])('%s wakes nobody for a journey that cannot be made', async (_, place, isOffline) => {
    const phone = await soloPhone();
    phone.setAirplane(isOffline);
    phone.answer = (request) => ({ ...routeTaking(400, request), caveat: 'noRoad' });
    expect((await (await phone.add({ place }))()).source).toBe('outOfReach');
    expect(phone.alerts()[0]).toBe('03-09 14:30 prep');
  });

  test('comes back whole when its delete is undone', async () => {
    const phone = await soloPhone();
    const plan = await phone.add();
    const before = phone.alerts();
    const undo = await phone.after(
      phone.core.appointments.remove((await plan()).occurrence, 'all'),
    );
    expect(phone.alerts()).toEqual([]);
    await phone.after(undo());
    expect(phone.alerts()).toEqual(before);
  });

  test('leaves nothing on the phone once its delete is final', async () => {
    const phone = await soloPhone();
    const plan = await phone.add({ title: 'Private' });
    await phone.core.appointments.remove((await plan()).occurrence, 'all');
    await phone.at('12:01');
    expect([...phone.disk.values.values()].join()).not.toContain('Private');
  });
});

describe('the origin', () => {
  test('is home when an earlier appointment overlaps, which is a conflict', async () => {
    const phone = await soloPhone();
    const first = await phone.add({ title: 'A', place: '잠실', start: '12:00', minutes: 120 });
    const second = await phone.add({ start: '13:30' });
    expect(await second()).toMatchObject({ fromHome: true, conflict: { title: 'A' } });
    expect((await first()).conflict).toBeUndefined();
  });

  test('is the earlier appointment that ends latest, and follows its changes', async () => {
    const phone = await soloPhone();
    const long = await phone.add({ place: '잠실', start: '09:00', minutes: 300 });
    await phone.add({ place: '성수', start: '12:30', minutes: 30 });
    const last = await phone.add();
    expect((await last()).origin.name).toBe('잠실역');
    await phone.after(phone.core.appointments.remove((await long()).occurrence, 'all'));
    expect(phone.state.pending.at(-1)?.body).toContain('Leave Seongsu Station');
  });

  test("is yesterday's night shift only within three hours of its end", async () => {
    const phone = await soloPhone();
    await phone.add({ place: '잠실', start: '23:00', minutes: 480 });
    const plan = await phone.add({ day: '2027-03-10', start: '10:00' });
    expect((await plan()).origin.name).toBe('잠실역');
    await phone.edit(await plan(), { when: { startMinute: 10 * 60 + 1 } });
    expect((await plan()).fromHome).toBe(true);
  });

  test('stays home after a long gap once the user says so, through every recompute', async () => {
    const phone = await soloPhone();
    phone.answer = ({ origin }) => (origin.lat === stationPlace('신림').lat ? 50 : 10);
    await phone.add({ title: 'Class', place: '신촌', start: '09:00', minutes: 75 });
    const dinner = await phone.add({ place: '홍대입구', start: '19:00' });
    expect(await dinner()).toMatchObject({ longGap: true, fromHome: false, travelMinutes: 10 });

    await phone.core.appointments.choose((await dinner()).occurrence, { startFrom: 'home' }, 'all');
    for (const time of ['12:01', '15:11', '17:26']) {
      await phone.at(time);
      expect(phone.alerts().at(-1)).toBe('03-09 18:10 leave');
    }
  });

  test('at the same place needs no travel and is no conflict', async () => {
    const phone = await soloPhone({}, { arriveEarlyMinutes: 10 });
    await phone.add({ start: '14:00' });
    expect(await (await phone.add())()).toMatchObject({ travelMinutes: 0, conflict: undefined });
  });
});

describe('a series', () => {
  test('that runs overnight shows on both days with one set of alerts', async () => {
    const phone = await soloPhone();
    await phone.add({ start: '23:00', minutes: 480, repeat: { rule: 'daily' } });
    expect(startDays(await phone.plansOn('2027-03-10'))).toEqual(['03-09', '03-10']);
    expect(phone.alerts().filter((it) => it.startsWith('03-10'))).toEqual([
      '03-10 22:00 night',
      '03-10 22:10 prep',
      '03-10 22:35 leave5',
      '03-10 22:40 leave',
    ]);
  });

  test('that ends at midnight shows on one day', async () => {
    const phone = await soloPhone();
    await phone.add({ start: '20:00', minutes: 240, repeat: { rule: 'daily' } });
    expect(startDays(await phone.plansOn('2027-03-10'))).toEqual(['03-10']);
  });

  test.each(['all', 'following'] as const)(
    'keeps a deleted date deleted when %s move',
    async (scope) => {
      const phone = await soloPhone();
      const on = await phone.add({ day: '2027-03-01', start: '09:00', repeat: MON_WED });
      await phone.core.appointments.remove((await on('2027-03-10')).occurrence, 'this');
      await phone.edit(await on('2027-03-08'), { when: { startMinute: 600 } }, scope);
      const plans = await phone.plansOn('2027-03-03', '2027-03-15');
      expect(startDays(plans)).toEqual(['03-03', '03-08', '03-15']);
      expect(plans.map((it) => hhmm(it.occurrence.start))).toEqual([
        scope === 'all' ? '10:00' : '09:00',
        '10:00',
        '10:00',
      ]);
    },
  );

  test('moves one date alone, even into another month', async () => {
    const phone = await soloPhone();
    const on = await phone.add({ day: '2027-03-29', repeat: { ...MON_WED, until: '2027-03-31' } });
    await phone.edit(await on('2027-03-29'), { when: { day: '2027-06-04' } }, 'this');
    expect(startDays(await phone.plansOn('2027-03-01', '2027-06-30'))).toEqual(['03-31', '06-04']);
  });

  test('moved from Monday to Tuesday for all dates keeps its Wednesdays', async () => {
    const phone = await soloPhone();
    const on = await phone.add({ day: '2027-03-10', repeat: MON_WED });
    await phone.edit(await on('2027-03-15'), { when: { day: '2027-03-16' } }, 'all');
    expect(startDays(await phone.plansOn('2027-03-01', '2027-03-23'))).toEqual([
      '03-10',
      '03-16',
      '03-17',
      '03-23',
    ]);
  });

  test('includes its end date and nothing after', async () => {
    const phone = await soloPhone();
    await phone.add({ start: '19:00', repeat: { ...MON_WED, until: '2027-03-31' } });
    expect(startDays(await phone.plansOn('2027-03-28', '2027-04-30'))).toEqual(['03-29', '03-31']);
  });

  test("on weekdays is Monday to Friday in Seoul, whatever the computer's zone", async () => {
    const phone = await soloPhone();
    await phone.add({ day: '2027-03-08', start: '08:30', repeat: { rule: 'weekdays' } });
    phone.setZone('UTC');
    expect(startDays(await phone.plansOn('2027-03-06', '2027-03-13'))).toEqual([
      '03-08',
      '03-09',
      '03-10',
      '03-11',
      '03-12',
    ]);
  });

  test('on Mondays at 08:00 in Seoul is Sunday 23:00 in London', async () => {
    const phone = await soloPhone();
    await phone.add({
      day: '2027-01-04',
      start: '08:00',
      repeat: { rule: 'weekly', weekdays: [1] },
    });
    phone.setZone('Europe/London');
    const [{ occurrence }] = await phone.plansOn('2027-01-10');
    expect(occurrence.start).toBe(Date.parse('2027-01-11T08:00:00+09:00'));
    expect(clockText(occurrence.start, 'Europe/London')).toBe('23:00');
  });

  test('that skips holidays has no alerts or summaries for them', async () => {
    const phone = await soloPhone();
    await phone.add({
      day: '2027-05-03',
      repeat: { rule: 'weekdays', until: '2027-05-07', skipHolidays: true },
    });
    const daysOf = (kind: string) =>
      phone
        .alerts()
        .filter((it) => it.endsWith(kind))
        .map((it) => it.slice(0, 5));
    expect(daysOf('prep')).toEqual(['05-04', '05-06', '05-07']);
    expect(daysOf('night')).toEqual(['05-03', '05-05', '05-06']);
  });
});

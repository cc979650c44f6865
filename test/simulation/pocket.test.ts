import { describe, expect, test } from 'vitest';
import { shiftDay } from '@/domain/time';
import { stationPlace } from '../../dev/demo/drafts';
import { hhmm, routeTaking } from '../support/routes';
import { soloPhone, type SoloPhone } from '../support/soloPhone';

const newest = (phone: SoloPhone) => phone.state.tray.at(-1)!;
const ALWAYS = {
  notifications: 'granted',
  location: 'granted',
  backgroundLocation: 'granted',
} as const;

describe.each(['ios', 'android'] as const)('on %s', (os) => {
  test('a button pressed three times with the app killed is stamped once, and kept', async () => {
    const phone = await soloPhone({ os });
    const plan = await phone.add();
    phone.kill();
    await phone.at('14:10');
    await phone.press(newest(phone).id, 'Started preparing', 3);
    expect(phone.state.app).toBe('background');

    await phone.at('14:20');
    await phone.restart();
    const progress = phone.core.statuses.table.get((await plan()).occurrence.id)!;
    expect([progress.status, hhmm(progress.statusAt)]).toEqual(['preparing', '14:10']);
    expect(phone.alerts('tray')).toEqual([]);
  });

  test('"Leaving now" cancels what is left and leaves a notification with "Arrived"', async () => {
    const phone = await soloPhone({ os });
    const plan = await phone.add();
    await phone.at('14:10');
    phone.kill();
    await phone.press(newest(phone).id, 'Leaving now');
    expect([phone.alerts(), phone.alerts('tray')]).toEqual([[], ['03-09 14:10 onTheWay']]);

    phone.kill();
    await phone.press(newest(phone).id, 'Arrived');
    expect(phone.core.statuses.of(await plan())).toBe('arrived');
    expect(phone.alerts('tray')).toEqual([]);
    await phone.at('16:00');
    expect(phone.core.statuses.of(await plan())).toBe('idle');
  });

  test('a step back brings the unfired alerts back, and repeats none', async () => {
    const phone = await soloPhone({ os });
    const plan = await (await phone.add())();
    await phone.at('14:10');
    await phone.press(newest(phone).id, 'Leaving now');
    await phone.after(Promise.all([1, 2].map(() => phone.core.statuses.stepBack(plan, 'moving'))));
    expect(phone.core.statuses.of(plan)).toBe('preparing');
    expect([phone.alerts(), phone.alerts('tray')]).toEqual([
      ['03-09 14:35 leave5', '03-09 14:40 leave'],
      [],
    ]);
  });

  test('the server is asked again only at 3 hours and 45 minutes before leaving', async () => {
    const phone = await soloPhone({ os });
    const askedAt: string[] = [];
    phone.answer = () => askedAt.push(hhmm(phone.clock.now())) && 20;
    await phone.add({ start: '19:00' });
    for (let step = 0; step < 100; step++) {
      await phone.after(phone.clock.advance(5 * 60_000));
      if (step % 10 === 0) await phone.restart();
    }
    expect(askedAt).toEqual(['12:00', '15:40', '17:55']);
  });

  test('a jam found in the background is told once, and overdue alerts fire once', async () => {
    const phone = await soloPhone({ os });
    await phone.add();
    phone.kill();
    phone.answer = () => 45;
    await phone.at('14:00');
    await phone.wake();
    await phone.wake();
    expect(phone.alerts('tray').sort()).toEqual(['03-09 14:00 earlier', '03-09 14:00 prep']);
    expect(phone.alerts()).toEqual(['03-09 14:10 leave5', '03-09 14:15 leave']);
  });

  test('four minutes earlier is not worth telling, but four and then two more is', async () => {
    const phone = await soloPhone({ os });
    await phone.add({ start: '19:00', prepMinutes: 0 });
    phone.answer = () => 24;
    await phone.at('15:45');
    expect(phone.alerts('tray')).toEqual([]);
    phone.answer = () => 26;
    await phone.at('17:55');
    expect(phone.alerts('tray')).toEqual(['03-09 17:55 earlier']);
  });

  test('an unanswered alert is repeated twice, and an answer stops it', async () => {
    const phone = await soloPhone({ os }, { remindAgain: true });
    await phone.add();
    expect(phone.alerts().slice(1, 3)).toEqual([
      '03-09 14:13 prepAgain1',
      '03-09 14:16 prepAgain2',
    ]);
    await phone.at('14:13');
    await phone.press(newest(phone).id, 'Started preparing');
    expect(phone.alerts()).toEqual([
      '03-09 14:35 leave5',
      '03-09 14:40 leave',
      '03-09 14:43 leaveAgain1',
      '03-09 14:46 leaveAgain2',
    ]);
  });

  test('leaving home at 10:00 for a trip at 19:00 changes nothing, even when reported again', async () => {
    const phone = await soloPhone({ os, permissions: ALWAYS }, { autoStatus: true });
    const plan = await phone.add({ day: '2027-03-10', start: '19:00' });
    phone.kill();
    await phone.at('2027-03-10 10:00');
    await phone.moveTo(stationPlace('사당'));
    await phone.at('18:30');
    await phone.restart();
    expect(phone.core.statuses.table.get((await plan()).occurrence.id)).toBeUndefined();
  });

  test('geofences set on the way and arrived, then move on to the next trip', async () => {
    const phone = await soloPhone({ os, permissions: ALWAYS }, { autoStatus: true });
    const plan = await phone.add();
    const { lat, lng } = stationPlace('신림');
    await phone.at('14:40');
    for (const [position, status] of [
      [{ lat: lat + 0.0017, lng }, 'idle'],
      [{ lat: lat + 0.0019, lng }, 'moving'],
      [stationPlace('강남'), 'arrived'],
    ] as const) {
      await phone.moveTo(position);
      expect(phone.core.statuses.of(await plan())).toBe(status);
    }
    expect(phone.state.geofences).toEqual({});
  });

  test('without the opt-in no geofence is set', async () => {
    const phone = await soloPhone({ os, permissions: ALWAYS });
    await phone.add();
    expect(phone.state.geofences).toEqual({});
  });

  test("the widget shows Wednesday's appointment, offline, when the app last ran on Monday", async () => {
    const phone = await soloPhone({ os });
    await phone.at('2027-03-15 12:00');
    await phone.add({ title: 'Work', start: '09:00', repeat: { rule: 'weekdays' } });
    phone.kill();
    phone.setAirplane(true);
    await phone.at('2027-03-17 07:00');
    await phone.refreshWidget();
    expect(phone.widget).toMatchObject({
      title: 'Work',
      heading: 'Wed, 17 Mar',
      times: [{ time: '08:10' }, { time: '09:00' }],
    });
  });

  test('the last-train alert comes ten minutes before leaving, even after the end', async () => {
    const phone = await soloPhone({ os });
    phone.answer = (request) => {
      if (!request.lastTrain) return 20;
      const route = routeTaking(30, { ...request, departAt: '2027-03-09T23:50:00+09:00' });
      const ends = { from: stationPlace('강남'), to: stationPlace('신림') };
      return {
        ...route,
        legs: [
          {
            kind: 'rail',
            line: '2호선',
            ...ends,
            departAt: route.leaveAt,
            arriveAt: route.arriveAt,
          },
        ],
      };
    };
    await phone.add({ start: '19:00', minutes: 120, lastTrainAlert: true });
    await phone.at('22:30');
    expect(phone.alerts()).toEqual(['03-09 23:40 lastTrain']);
  });

  test('alerts follow the language and the zone', async () => {
    const phone = await soloPhone({ os });
    await phone.add();
    await phone.core.settings.change({ language: 'ko' });
    await phone.after(phone.setZone('Asia/Bangkok'));
    expect(phone.state.pending.map(({ body }) => body.split(' ·')[0])).toEqual(
      Array(3).fill('12:40 집에서 출발'),
    );
    expect(phone.crashes).toEqual([]);
  });
});

test('four daily series never pass the 64 alerts that iOS holds, and are refilled', async () => {
  const phone = await soloPhone({ os: 'ios' });
  for (const start of ['08:00', '11:00', '15:00', '19:00'])
    await phone.add({ start, repeat: { rule: 'daily' } });
  for (let day = '2027-03-10'; day < '2027-03-25'; day = shiftDay(day, 3)) {
    await phone.at(`${day} 06:00`);
    const alerts = phone.alerts();
    expect(alerts).toHaveLength(61);
    expect(alerts.filter((it) => it.startsWith(day.slice(5)))).toHaveLength(13);
    expect(alerts.at(-1)).toMatch(new RegExp(`^${shiftDay(day, 4).slice(5)} .* reopen`));
  }
});

import { describe, expect, test } from 'vitest';
import { MINUTE } from '@/domain/time';
import { at, plannerFor, ridesOf } from '../../../../test/support/planner';
import {
  allDay,
  bus,
  northOf,
  run,
  stop,
  TEST_DATASET,
  timetableOf,
} from '../../../../test/support/timetables';

const FRIDAY = '2027-03-12';
const SATURDAY = '2027-03-13';

describe('by train', () => {
  test('takes the latest train that is in time even if it runs late', async () => {
    const route = await plannerFor(timetableOf(allDay()))('A', 'C', { arriveBy: at('15:00') });
    expect(route).toMatchObject({
      leaveAt: at('14:38'),
      trainDeparture: at('14:40:30'),
      arriveAt: at('14:52'),
      travelMinutes: 22,
      source: 'live',
      basis: 'timetable',
      datasets: [TEST_DATASET],
    });
    expect(route.legs).toMatchObject([
      { kind: 'walk', from: { name: '출발지' }, to: { name: 'A' }, departAt: at('14:38') },
      {
        kind: 'rail',
        line: '빨강선',
        lineEn: 'Red Line',
        color: '#D4003B',
        towards: { name: 'B', nameEn: 'B Town' },
        bound: { name: 'C', nameEn: 'C Town' },
        stops: 2,
        path: ['A', 'B', 'C'].map((id) => [stop(id).lat, stop(id).lng]),
      },
      { kind: 'walk', from: { name: 'C' }, to: { name: '도착지' }, arriveAt: at('14:52') },
    ]);
  });

  test('a request from another zone gets the same answer', async () => {
    const plan = plannerFor(timetableOf(allDay()));
    expect(await plan('A', 'C', { arriveBy: '2027-03-08T22:00:00-08:00' })).toEqual(
      await plan('A', 'C', { arriveBy: at('15:00') }),
    );
  });

  test("on Saturday at 00:05, Friday's 24:20 train is still to come", async () => {
    const plan = plannerFor(timetableOf(allDay()));
    const route = await plan('A', 'C', { departAt: at('00:05', SATURDAY) });
    expect(route.trainDeparture).toBe(at('00:20', SATURDAY));
    expect(Date.parse(route.arriveAt) - Date.parse(route.leaveAt)).toBe(
      route.travelMinutes * MINUTE,
    );
  });

  test.each([
    [FRIDAY, '14:00'],
    [SATURDAY, '14:10'],
    ['2027-03-14', '14:20'],
    ['2027-03-01', '14:20'],
    ['2027-02-06', '14:20'],
  ])("%s runs its own day type's timetable", async (day, departure) => {
    const plan = plannerFor(
      timetableOf([
        run('1', 'A 14:00, C 14:30'),
        run('1', 'A 14:10, C 14:30', { service: { dayTypes: ['saturday'] } }),
        run('1', 'A 14:20, C 14:30', { service: { dayTypes: ['holiday'] } }),
      ]),
    );
    const route = await plan('A', 'C', { arriveBy: at('15:00', day) });
    expect(route.trainDeparture).toBe(at(departure, day));
  });

  test('an express that overtakes is preferred', async () => {
    const runs = [
      run('1', 'A 14:20, B 14:35, C 14:50'),
      run('2', 'A 14:30, C 14:45', { express: true }),
    ];
    const route = await plannerFor(timetableOf(runs))('A', 'C', { arriveBy: at('15:00') });
    expect(route.legs[1]).toMatchObject({ express: true, stops: 1, departAt: at('14:30') });
  });

  test('a train that takes a new number is one ride', async () => {
    const onward = run('2', 'B 14:35:30, C 14:40, D 14:45');
    const runs = [onward, run('1', 'A 14:30, B 14:35', { continuesAs: onward })];
    const route = await plannerFor(timetableOf(runs))('A', 'D', { arriveBy: at('15:00') });
    expect(ridesOf(route)).toEqual(['A 14:30 → D 14:45']);
    expect(route.legs[1].stops).toBe(3);
  });

  test('a loop is ridden round, and shows no last stop', async () => {
    const plan = plannerFor(timetableOf([run('1', 'A 14:20, B 14:25, C 14:30, A 14:40')]));
    const route = await plan('B', 'A', { arriveBy: at('15:00') });
    expect([route.legs[1].towards.name, route.legs[1].bound]).toEqual(['C', undefined]);
  });

  test("a transfer takes its own direction's time and names the door", async () => {
    const blue = { lineId: 'blue' };
    const runs = [
      run('1', 'A 14:00, B 14:05, C 14:10'),
      ...['14:10', '14:20'].flatMap((clock) => [
        run('east', `B2 ${clock}, D ${clock.replace(/0$/, '8')}`, blue),
        run('west', `B2 ${clock}, E ${clock.replace(/0$/, '8')}`, blue),
      ]),
    ];
    const change = { fromStopId: 'B', toStopId: 'B2', fromNextStopId: 'C' };
    const transfers = [
      { ...change, toNextStopId: 'D', seconds: 140, door: '1-1' },
      { ...change, toNextStopId: 'E', seconds: 141, door: '9-4' },
    ];
    const plan = plannerFor(timetableOf(runs, { transfers }));
    const [toD, toE] = await Promise.all(
      ['D', 'E'].map((end) => plan('A', end, { departAt: at('13:50') })),
    );
    expect(ridesOf(toD)).toEqual(['A 14:00 → B 14:05', 'B 14:10 → D 14:18']);
    expect(ridesOf(toE)).toEqual(['A 14:00 → B 14:05', 'B 14:20 → E 14:28']);
    expect([toD.legs[1].boardAt, toE.legs[1].boardAt]).toEqual(['1-1', '9-4']);
  });

  test('names the nearest exit, and allows more for a deep platform', async () => {
    const entrances = ['A', 'C'].flatMap((id) => [
      { ...northOf(id, 60), exit: '1' },
      { ...northOf(id, -60), exit: '2' },
    ]);
    const ask = (timetable) =>
      plannerFor(timetable, { entrances })(northOf('A', 300), northOf('C', -300), {
        arriveBy: at('15:00'),
      });
    const usual = await ask(timetableOf(allDay()));
    expect([usual.legs[0].to.exit, usual.legs[2].from.exit]).toEqual(['1', '2']);

    const deep = timetableOf(allDay());
    deep.stops[0].depthMeters = 45;
    expect((await ask(deep)).travelMinutes).toBe(usual.travelMinutes + 2);
  });

  test.each([
    ['2025-09-09', at('14:30'), undefined],
    ['2025-09-08', null, true],
  ])('a timetable of %s gives the departure %s', async (date, trainDeparture, approximate) => {
    const runs = [run('1', 'A 14:30, C 14:40', { dataset: { ...TEST_DATASET, date } })];
    const route = await plannerFor(timetableOf(runs))('A', 'C', { arriveBy: at('15:00') });
    expect([route.trainDeparture, route.legs[1].approximate]).toEqual([
      trainDeparture,
      approximate,
    ]);
  });
});

describe('by bus', () => {
  test('allows a whole headway and slow traffic, and promises no departure', async () => {
    const headwayRoutes = [bus(['A2', 'B2', 'C2'], '05:00', '23:00')];
    const plan = plannerFor(timetableOf([], { headwayRoutes }));
    const route = await plan('A', 'C', { arriveBy: at('15:00') });
    expect(route).toMatchObject({ travelMinutes: 39, trainDeparture: null, basis: 'typical' });
    expect(route.arriveAt).toBe(at('14:46:30'));
    expect(route.legs[1]).toMatchObject({ kind: 'bus', line: '100', approximate: true, stops: 2 });
  });

  test.each([
    ['14:20', 'rail'],
    ['14:15', 'bus'],
  ])('against a train at %s, the %s is chosen', async (clock, kind) => {
    const headwayRoutes = [bus(['A2', 'B2', 'C2'], '05:00', '23:00')];
    const plan = plannerFor(timetableOf([run('1', `A ${clock}, C 14:40`)], { headwayRoutes }));
    expect((await plan('A', 'C', { arriveBy: at('15:00') })).legs[1].kind).toBe(kind);
  });
});

describe('the last train', () => {
  const timetable = () =>
    timetableOf([...allDay(), run('short', 'A 24:40, B 24:45')], {
      headwayRoutes: [bus(['A2', 'B2', 'C2'], '23:30', '27:30')],
    });

  test.each([at('09:00', FRIDAY), at('23:59', FRIDAY), at('01:30', SATURDAY)])(
    'asked at %s, it is the last that goes all the way, and no night bus',
    async (departAt) => {
      const route = await plannerFor(timetable())('A', 'C', { departAt, lastTrain: true });
      expect(route).toMatchObject({
        leaveAt: at('00:17', SATURDAY),
        trainDeparture: at('00:20', SATURDAY),
        travelMinutes: 15,
      });
    },
  );
});

import { describe, expect, test } from 'vitest';
import { MINUTE } from '@/domain/time';
import { at, plannerFor, ridesOf } from '../../../../test/support/planner';
import { run, seconds, stop, TEST_DATASET, timetableOf } from '../../../../test/support/timetables';

const FRIDAY = '2027-03-12';
const SATURDAY = '2027-03-13';
const northOf = (id, meters) => ({ lat: stop(id).lat + meters / 111_195, lng: stop(id).lng });

const allDay = () => [
  run('first', 'A 05:30, B 05:35, C 05:40'),
  run('1', 'A 14:30, B 14:35, C 14:40'),
  run('2', 'A 14:40:30, B 14:45, C 14:50'),
  run('3', 'A 14:47, B 14:52, C 14:57'),
  run('last', 'A 24:20, B 24:25, C 24:30'),
];

const bus = (stopIds, first, last, minutesApart = 10) => ({
  lineId: 'bus',
  dataset: TEST_DATASET,
  stopIds,
  offsets: stopIds.map((_, index) => index * minutesApart * 60),
  periods: { weekday: { first: seconds(first), last: seconds(last), headway: 600 } },
});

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

describe('when no train will do', () => {
  test('600 m is a walk of 8 minutes or more', async () => {
    const plan = plannerFor(timetableOf(allDay()));
    const route = await plan('A', northOf('A', 600), { arriveBy: at('15:00') });
    expect(route.legs.map((leg) => leg.kind)).toEqual(['walk']);
    expect(route.travelMinutes).toBeGreaterThanOrEqual(8);
    expect(route.trainDeparture).toBeNull();
  });

  test.each([{ arriveBy: at('04:30') }, { arriveBy: at('05:40') }, { departAt: at('01:30') }])(
    'for %o, it says that nothing runs and gives the time by car',
    async (time) => {
      const plan = plannerFor(timetableOf(allDay()));
      const byCar = await plan('A', 'C', { ...time, mode: 'car' });
      expect(await plan('A', 'C', time)).toEqual({ ...byCar, caveat: 'noService' });
    },
  );

  test('a night bus is offered with the word that no train runs', async () => {
    const headwayRoutes = [bus(['A2', 'B2', 'C2'], '23:30', '28:00')];
    const plan = plannerFor(timetableOf(allDay(), { headwayRoutes }));
    const route = await plan('A', 'C', { arriveBy: at('04:30') });
    expect(route).toMatchObject({ caveat: 'nightBus', leaveAt: at('03:51'), trainDeparture: null });
  });

  test("yesterday's last train is not stretched to 04:30 by night buses", async () => {
    const headwayRoutes = [
      bus(['C2', 'I2'], '23:30', '25:00', 65),
      bus(['I2', 'D2'], '23:30', '26:50', 65),
    ];
    const plan = plannerFor(timetableOf(allDay(), { headwayRoutes }));
    const route = await plan('A', 'D', { arriveBy: at('04:30', FRIDAY) });
    expect(route).toMatchObject({ caveat: 'noService', trainDeparture: null });
  });

  test('nobody is left overnight at a transfer', async () => {
    const runs = [...allDay(), run('1', 'C2 05:00, D 05:05'), run('2', 'C2 15:00, D 15:05')];
    const route = await plannerFor(timetableOf(runs))('A', 'D', { arriveBy: at('05:20') });
    expect(route.caveat).toBe('noService');
  });

  test('far from any stop, that stretch is estimated and the answer says so', async () => {
    const plan = plannerFor(timetableOf(allDay()));
    const route = await plan(northOf('A', 3000), 'C', { arriveBy: at('15:00') });
    expect(route).toMatchObject({ caveat: 'farFromStop', basis: 'distance' });
    expect(route.legs).toMatchObject([{ kind: 'bus', approximate: true }, { kind: 'rail' }, {}]);
  });

  test.each([
    ['no station is near', northOf('A', 40_000), northOf('C', 40_000)],
    ['the stations are out of the way', northOf('A', 9000), northOf('C', 9000)],
    ['no line joins the stations', 'A', 'I'],
  ])('where %s, the whole trip is an estimate', async (_, from, to) => {
    const plan = plannerFor(timetableOf([...allDay(), run('1', 'H 14:00, I 14:30')]));
    const route = await plan(from, to, { arriveBy: at('15:00') });
    const byCar = await plan(from, to, { arriveBy: at('15:00'), mode: 'car' });
    expect(route).toMatchObject({ caveat: 'uncovered', basis: 'distance', trainDeparture: null });
    expect(route.travelMinutes).toBeGreaterThan(byCar.travelMinutes);
  });

  test('a GTFS calendar that has run out is missing data, not a day without trains', async () => {
    const service = {
      weekdays: [2],
      from: '2026-01-01',
      until: '2027-03-09',
      added: [],
      removed: [],
    };
    const plan = plannerFor(timetableOf([run('1', 'A 14:30, C 14:40', { service })]));
    expect((await plan('A', 'C', { arriveBy: at('15:00') })).trainDeparture).toBe(at('14:30'));
    expect((await plan('A', 'C', { arriveBy: at('15:00', '2027-03-16') })).caveat).toBe(
      'uncovered',
    );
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

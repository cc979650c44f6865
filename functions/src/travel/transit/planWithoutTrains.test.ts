import { describe, expect, test } from 'vitest';
import { at, plannerFor } from '../../../../test/support/planner';
import { allDay, bus, northOf, run, timetableOf } from '../../../../test/support/timetables';

const FRIDAY = '2027-03-12';

describe('when no train will do', () => {
  test('600 m is a walk of 8 minutes or more', async () => {
    const plan = plannerFor(timetableOf(allDay()));
    const route = await plan('A', northOf('A', 600), { arriveBy: at('15:00') });
    expect(route.legs.map((leg) => leg.kind)).toEqual(['walk']);
    expect(route.travelMinutes).toBeGreaterThanOrEqual(8);
    expect(route.trainDeparture).toBeNull();
  });

  test.each([{ arriveBy: at('15:40') }, { departAt: at('13:50') }])(
    'for %o, a long walk beats a train that goes the long way round',
    async (time) => {
      const plan = plannerFor(timetableOf([run('1', 'A 14:00, I 14:45, B 15:30')]));
      expect((await plan('A', 'B', time)).legs.map((leg) => leg.kind)).toEqual(['walk']);
    },
  );

  test.each([{ arriveBy: at('04:30') }, { arriveBy: at('05:40') }, { departAt: at('01:30') }])(
    'for %o, it says that nothing runs and gives the time by car',
    async (time) => {
      const plan = plannerFor(timetableOf(allDay()));
      const byCar = await plan('A', 'C', { ...time, mode: 'car' });
      expect(await plan('A', 'C', time)).toEqual({
        ...byCar,
        caveat: 'noService',
        busesUncovered: true,
      });
    },
  );

  test('a night bus is offered with the word that no train runs', async () => {
    const headwayRoutes = [bus(['A2', 'B2', 'C2'], '23:30', '28:00')];
    const plan = plannerFor(timetableOf(allDay(), { headwayRoutes }));
    const route = await plan('A', 'C', { arriveBy: at('04:30') });
    expect(route).toMatchObject({ caveat: 'nightBus', leaveAt: at('03:51'), trainDeparture: null });
  });

  test('a slow night bus is not given up for an hour on foot', async () => {
    const headwayRoutes = [bus(['A2', 'B2'], '23:30', '28:00', 60)];
    const plan = plannerFor(timetableOf(allDay(), { headwayRoutes }));
    const route = await plan('A', 'B', { arriveBy: at('03:30') });
    const onFoot = await plan('A', 'B', { arriveBy: at('03:30'), mode: 'walk' });
    expect(route.caveat).toBe('nightBus');
    expect(route.travelMinutes).toBeGreaterThan(onFoot.travelMinutes);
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

describe('where the data lacks the local buses', () => {
  /** Towns A and B have a stop every 30 m, and C only the last stop of their bus. */
  function planWithBuses() {
    const town = (name, length) =>
      Array.from({ length }, (_, i) => ({ id: `${name}-${i}`, name, ...northOf(name, 30 * i) }));
    const stops = [...town('A', 25), ...town('B', 25), ...town('C', 1)];
    const headwayRoutes = [
      bus(
        stops.map(({ id }) => id),
        '06:00',
        '22:00',
        2,
      ),
    ];
    const timetable = timetableOf(allDay(), { headwayRoutes });
    return plannerFor({ ...timetable, stops: [...timetable.stops, ...stops] });
  }

  test.each([
    ['a train between towns with buses', 'A', 'B', undefined],
    ['a train to a town with one stop', 'A', 'C', true],
    ['a trip from beyond the last stop', northOf('A', -1000), 'B', true],
    ['a walk too short for any bus', 'C', northOf('C', 400), undefined],
  ])('%s', async (_, from, to, isSaid) => {
    const route = await planWithBuses()(from, to, { arriveBy: at('15:00') });
    expect(route.busesUncovered).toBe(isSaid);
  });
});

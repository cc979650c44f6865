import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metersBetween, type Point } from '@/domain/geo';
import { DAY, MINUTE } from '@/domain/time';
import { routeSchema } from '@/domain/travel';
import {
  at,
  expectedSeconds,
  MAP,
  roadPackOf,
  streetMap,
  tuesday,
} from '../../../../test/roads/maps';
import { ROAD_FIT } from './calibration';
import type { RoadPack } from './pack';
import { createCarPlanner } from './plan';
import { SLOTS } from './week';

const NIGHT = tuesday('03:00');
const planner = (pack?: RoadPack) => createCarPlanner(pack, { now: () => NIGHT });
const drive = (pack: RoadPack | undefined, origin: Point, destination: Point, time = NIGHT) =>
  planner(pack)({ origin, destination, time, anchor: 'departAt' });

/** Ten kilometres, measured eastbound. */
function avenue(kmhIn: (slot: number) => number, slowShare = 0.9) {
  const usual = Array.from({ length: SLOTS }, (_, slot) => kmhIn(slot));
  const tags = { name: '테헤란로', 'name:en': 'Teheran-ro' };
  return roadPackOf(streetMap({ a: [0, 0], b: [10_000, 0] }, { 'a b': tags }), {
    links: new Map([['L', { usual, slow: usual.map((kmh) => kmh * slowShare) }]]),
    ways: new Map([[1, { forward: ['L'], backward: [] }]]),
    classes: new Map(),
  });
}
const ends = { origin: at(0, 0), destination: at(10_000, 0) };

describe('a drive on the map', () => {
  it('has one leg, with its length, main road and line', async () => {
    const route = await drive(
      avenue(() => 60),
      at(1000, 0),
      at(7000, 0),
    );
    expect(routeSchema.parse(route)).toMatchObject({
      basis: 'typical',
      datasets: [MAP],
      legs: [{ kind: 'drive', line: '테헤란로', lineEn: 'Teheran-ro' }],
    });
    expect(route.legs[0].meters).toBeCloseTo(6000, -1);
    expect(route.legs[0].path).toEqual([
      [37.5, 127.01134],
      [37.5, 127.07935],
    ]);
    expect(expectedSeconds(route)).toBeCloseTo(360 + ROAD_FIT.overheadSeconds, -1);
  });

  it.each([
    ['a weekday', '2027-03-09', 20],
    ['a Saturday', '2027-03-13', 30],
    ['a Sunday', '2027-03-14', 40],
    ['a holiday on a Monday', '2027-03-01', 40],
  ])("takes the link's speed on %s", async (_, day, kmh) => {
    const pack = avenue((slot) => [20, 30, 40][Math.floor(slot / 24)]);
    const route = await drive(
      pack,
      ends.origin,
      ends.destination,
      Date.parse(`${day}T15:00+09:00`),
    );
    const seconds = ROAD_FIT.overheadSeconds + (36_000 / kmh) * ROAD_FIT.daytimeFactor;
    expect(expectedSeconds(route)).toBeCloseTo(seconds, -1);
  });

  it("takes the class's speed in a direction or an hour that is not measured", async () => {
    const westbound = await drive(
      avenue(() => 60),
      ends.destination,
      ends.origin,
    );
    const unmeasured = await drive(
      avenue((slot) => (slot < 6 ? 0 : 60)),
      ends.origin,
      ends.destination,
    );
    expect(expectedSeconds(westbound)).toBeCloseTo(ROAD_FIT.overheadSeconds + 36_000 / 33, -1);
    expect(expectedSeconds(unmeasured)).toBe(expectedSeconds(westbound));
  });

  it('leaves earlier on a road whose speeds vary more', async () => {
    const [steady, erratic] = await Promise.all(
      [0.95, 0.7].map((share) =>
        planner(avenue(() => 30, share))({ ...ends, time: tuesday('04:00'), anchor: 'arriveBy' }),
      ),
    );
    expect(expectedSeconds(erratic)).toBe(expectedSeconds(steady));
    expect(erratic.travelMinutes).toBeGreaterThan(steady.travelMinutes + 5);
  });

  it('goes round the block rather than against a one-way street', async () => {
    const pack = roadPackOf(
      streetMap(
        { a: [0, 0], b: [1000, 0], c: [1000, 500], d: [0, 500] },
        { 'a b': { oneway: 'yes' }, 'b c d a': {} },
      ),
    );
    expect((await drive(pack, at(50, 0), at(150, 0))).legs[0].meters).toBe(100);
    expect((await drive(pack, at(150, 0), at(50, 0))).legs[0].meters).toBe(2900);
  });

  it.each([
    ['a motorway', 'a over b', { highway: 'motorway', oneway: 'no' }],
    ['a tunnel', 'a over b', { tunnel: 'yes' }],
    ['a private road', 'a over b', { access: 'private' }],
    ['a street that is cut off', 'over stub', {}],
    ['a one-way street with no way out', 'a over', { oneway: 'yes' }],
  ])('does not start on %s', async (_, way, tags) => {
    const pack = roadPackOf(
      streetMap(
        { a: [0, 0], b: [4000, 0], over: [1000, 300], stub: [1100, 300] },
        { 'a b': {}, [way]: tags },
      ),
    );
    const { basis, legs } = await drive(pack, at(1000, 300), at(2000, 0));
    expect(basis).toBe('typical');
    expect(legs[0].meters).toBeCloseTo(1300, -1);
  });

  it('takes no time to stay in one place', async () => {
    const route = await drive(
      avenue(() => 30),
      at(500, 900),
      at(500, 900),
    );
    expect([route.travelMinutes, route.caveat]).toEqual([0, undefined]);
  });
});

describe.each([
  ['on the map', avenue((slot) => (slot % 24 === 8 || slot % 24 === 18 ? 15 : 40))],
  ['with no map', undefined],
])('a deadline %s', (_, pack) => {
  it('is met from a whole minute, with the arrival that leaving then gives', async () => {
    const plan = planner(pack);
    const property = fc.asyncProperty(
      fc.integer({ min: 0, max: (7 * DAY) / MINUTE }),
      async (minute) => {
        const time = NIGHT + minute * MINUTE;
        const route = await plan({ ...ends, time, anchor: 'arriveBy' });
        const leaveAt = Date.parse(route.leaveAt);
        expect(leaveAt).toBe(time - route.travelMinutes * MINUTE);
        expect(Date.parse(route.arriveAt)).toBeLessThan(time);
        expect(route.travelMinutes * 60).toBeLessThan(expectedSeconds(route) * 1.6);
        const leaving = await plan({ ...ends, time: leaveAt, anchor: 'departAt' });
        expect(leaving.arriveAt).toBe(route.arriveAt);
        const later = await plan({ ...ends, time: time + MINUTE, anchor: 'arriveBy' });
        expect(Date.parse(later.leaveAt)).toBeGreaterThanOrEqual(leaveAt);
      },
    );
    await fc.assert(property, { seed: 4, numRuns: 200 });
  });
});

describe('a drive beyond the map', () => {
  const point = (lat: number, lng: number) => ({ lat, lng });
  const seoul = point(37.5547, 126.9707);
  const pack = avenue(() => 30);

  it.each([
    ['a kilometre', point(37.5637, 126.9707), 4, 9],
    ['Suwon', point(37.266, 127), 45, 75],
    ['Daejeon', point(36.332, 127.434), 110, 160],
    ['Busan', point(35.115, 129.042), 250, 320],
  ])('is a labelled estimate: %s', async (_, destination, least, most) => {
    const route = await drive(pack, seoul, destination, tuesday('11:00'));
    expect(route).toMatchObject({
      basis: 'distance',
      caveat: 'uncovered',
      datasets: [],
      legs: [{ approximate: true }],
    });
    expect(route.legs[0].meters).toBeGreaterThan(metersBetween(seoul, destination));
    expect(route.travelMinutes).toBeGreaterThanOrEqual(least);
    expect(route.travelMinutes).toBeLessThanOrEqual(most);
  });

  it.each([
    ['Jeju', 33.507, 126.493],
    ['Seongsan', 33.458, 126.942],
    ['Ulleung', 37.484, 130.906],
    ['Baengnyeong', 37.973, 124.718],
    ['Heuksan', 34.684, 125.428],
    ['Tsushima', 34.655, 129.468],
    ['Tokyo', 35.681, 139.767],
    ['Kaesong', 37.97, 126.554],
    ['the South Pole', -90, 180],
  ])('has no road to %s', async (_, lat, lng) => {
    expect(routeSchema.parse(await drive(pack, seoul, point(lat, lng))).caveat).toBe('noRoad');
  });

  it.each([
    ['Incheon Airport', 37.449, 126.451],
    ['Ganghwa', 37.747, 126.488],
    ['Imjingak', 37.889, 126.74],
    ['Cheorwon', 38.147, 127.313],
    ['Sokcho', 38.207, 128.592],
    ['Homigot', 36.077, 129.567],
    ['Geoje', 34.88, 128.621],
    ['Wando', 34.311, 126.755],
    ['Haenam', 34.299, 126.527],
    ['Jindo', 34.487, 126.263],
    ['Yeosu', 34.593, 127.803],
    ['Anmyeon', 36.52, 126.345],
  ])('has a road to %s', async (_, lat, lng) => {
    expect((await drive(pack, seoul, point(lat, lng))).caveat).toBe('uncovered');
  });

  it('has a road within Jeju, and within a city abroad', async () => {
    expect((await drive(pack, point(33.507, 126.493), point(33.253, 126.56))).caveat).toBe(
      'uncovered',
    );
    expect((await drive(pack, point(35.681, 139.767), point(35.69, 139.7))).caveat).toBe(
      'uncovered',
    );
  });
});

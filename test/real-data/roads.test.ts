import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { metersBetween, type Point } from '@/domain/geo';
import { HOUR, MINUTE } from '@/domain/time';
import { routeSchema } from '@/domain/travel';
import { jamCsv } from '../../dev/sample/roadsJam';
import { readPack } from '../../functions/src/packs/folder';
import { createTravelHandlers } from '../../functions/src/travel/handlers';
import type { RoadPack } from '../../functions/src/travel/road/pack';
import { Roads } from '../../functions/src/travel/road/roads';
import { pacesIn } from '../../functions/src/travel/road/speeds';
import { slotAt } from '../../functions/src/travel/road/week';
import { readCsv } from '../../tools/read/csv';
import { secondsFromNode } from '../roads/dijkstra';
import { expectedSeconds, tuesday } from '../roads/maps';
import { hasData, hasReference, realPacksDir, referenceFile } from './data';

const NOW = tuesday('12:00');
const CITY_HALL = { lat: 37.5657, lng: 126.9769 };
const GANGNAM = { lat: 37.4979, lng: 127.0276 };
const GIMPO_AIRPORT = { lat: 37.5623, lng: 126.8014 };
const JAMSIL = { lat: 37.5133, lng: 127.1001 };

const settings = { packsDir: realPacksDir(), now: () => NOW };
const { plan } = createTravelHandlers(settings);
const request = (mode: string, origin: Point, destination: Point, time = NOW + HOUR) => ({
  mode,
  origin,
  destination,
  arriveBy: new Date(time).toISOString(),
});
const inSeoul = fc.noBias(
  fc.record({
    lat: fc.integer({ min: 37_480, max: 37_600 }).map((units) => units / 1000),
    lng: fc.integer({ min: 126_850, max: 127_130 }).map((units) => units / 1000),
  }),
);
const inTheWeek = fc.noBias(fc.nat(7 * 24 * 60)).map((minutes) => NOW + minutes * MINUTE);

describe.skipIf(!hasData)('driving on the real map', () => {
  let pack: RoadPack;
  beforeAll(() => void (pack = readPack<RoadPack>(realPacksDir(), 'roads')!));

  it('follows the river from Gimpo to Jamsil, and takes far longer at rush hour', async () => {
    const night = await plan(request('car', GIMPO_AIRPORT, JAMSIL, tuesday('04:00')));
    const evening = await plan(request('car', GIMPO_AIRPORT, JAMSIL, tuesday('19:00')));
    expect(night).toMatchObject({ basis: 'typical', legs: [{ line: '올림픽대로' }] });
    expect(night.travelMinutes).toBeGreaterThan(28);
    expect(night.travelMinutes).toBeLessThan(48);
    expect(evening.travelMinutes).toBeGreaterThan(night.travelMinutes * 1.7);
  });

  it('finds what plain Dijkstra finds', () => {
    const roads = new Roads(pack);
    const property = fc.property(
      inSeoul,
      fc.array(inSeoul, { minLength: 30 }),
      inTheWeek,
      (origin, places, time) => {
        const start = { ...roads.snap(origin)[0], along: 1, gapMeters: 0 };
        const paces = pacesIn(pack.arrays.usualSpeed, slotAt(time));
        const best = secondsFromNode(pack.arrays, paces, pack.arrays.head[start.arc]);
        for (const place of places) {
          const goal = { ...roads.snap(place)[0], along: 0, gapMeters: 0 };
          expect(roads.route([start], [goal], time)!.seconds).toBeCloseTo(best.get(goal.tail)!, 2);
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
  });

  it('meets any deadline in the city at a likely speed', async () => {
    const property = fc.asyncProperty(
      inSeoul,
      inSeoul,
      inTheWeek,
      async (origin, destination, time) => {
        fc.pre(metersBetween(origin, destination) > 3000);
        const route = routeSchema.parse(await plan(request('car', origin, destination, time)));
        const kmh = (route.legs[0].meters! / expectedSeconds(route)) * 3.6;
        expect(route.basis).toBe('typical');
        expect(Date.parse(route.arriveAt)).toBeLessThan(time);
        expect(kmh).toBeGreaterThan(8);
        expect(kmh).toBeLessThan(80);
      },
    );
    await fc.assert(property, { seed: 2, numRuns: 300 });
  });

  it('leaves earlier in a jam, today only', async () => {
    const roadSpeeds = async () => ({ body: Buffer.from(jamCsv(pack, NOW)), readAt: NOW });
    const jammed = createTravelHandlers({ ...settings, roadSpeeds });
    const [soon, tomorrow] = [1, 24].map((hours) =>
      request('car', CITY_HALL, GANGNAM, NOW + hours * HOUR),
    );
    const route = await jammed.plan(soon);
    expect(route.basis).toBe('realtime');
    expect(route.travelMinutes).toBeGreaterThan((await plan(soon)).travelMinutes + 20);
    expect(await jammed.plan(tomorrow)).toEqual(await plan(tomorrow));
  });

  it.each([
    ['Incheon Airport', { lat: 37.4492, lng: 126.4507 }],
    ['Suwon', { lat: 37.2659, lng: 127 }],
  ])('estimates the way to %s, which is off the map', async (_, place) => {
    expect(await plan(request('car', CITY_HALL, place))).toMatchObject({
      basis: 'distance',
      caveat: 'uncovered',
    });
  });

  it.skipIf(!hasReference)('is rarely over five minutes late on the reference trips', async () => {
    const rows = await readCsv(referenceFile('car-trips.csv'), {
      columns: ['set', 'from_lat', 'from_lng', 'to_lat', 'to_lng', 'depart', 'minutes'],
    });
    for (const isNight of [false, true]) {
      const trips = rows.filter(({ set }) => (set === 'night') === isNight);
      let late = 0;
      for (const { from_lat, from_lng, to_lat, to_lng, depart, minutes } of trips) {
        const [from, to] = [
          { lat: +from_lat, lng: +from_lng },
          { lat: +to_lat, lng: +to_lng },
        ];
        const route = await plan(request('car', from, to, Date.parse(depart) + +minutes * MINUTE));
        if (+minutes > route.travelMinutes + 5) late++;
      }
      expect(late / trips.length).toBeLessThanOrEqual(0.03);
    }
  });
});

describe.skipIf(!hasData)('walking on the real map', () => {
  it('goes round by a bridge between facing parks on the Han', async () => {
    const [ttukseom, jamsil] = [
      { lat: 37.5275, lng: 127.078 },
      { lat: 37.518, lng: 127.078 },
    ];
    const { basis, legs } = await plan(request('walk', ttukseom, jamsil));
    expect(basis).toBe('typical');
    expect(legs[0].meters).toBeGreaterThan(metersBetween(ttukseom, jamsil) * 2.5);
  });

  it.each([
    ['City Hall to Gwanghwamun', CITY_HALL, { lat: 37.5759, lng: 126.9768 }],
    ['Gangnam to Yeoksam', GANGNAM, { lat: 37.5007, lng: 127.0365 }],
    ['Mapo to Yeouinaru', { lat: 37.5396, lng: 126.9459 }, { lat: 37.5271, lng: 126.9329 }],
    ['Sinyongsan to Nodeul', { lat: 37.5292, lng: 126.9679 }, { lat: 37.5129, lng: 126.9532 }],
    ['Guui to Jamsil', { lat: 37.537, lng: 127.0857 }, JAMSIL],
    ['Gwangnaru to Cheonho', { lat: 37.5453, lng: 127.1035 }, { lat: 37.5386, lng: 127.1236 }],
    ['Hapjeong to Dangsan', { lat: 37.5496, lng: 126.9139 }, { lat: 37.5349, lng: 126.9027 }],
  ])('is fairly direct from %s', async (_, origin, destination) => {
    const { basis, legs } = await plan(request('walk', origin, destination));
    expect(basis).toBe('typical');
    expect(legs[0].meters).toBeLessThan(metersBetween(origin, destination) * 1.45);
  });
});

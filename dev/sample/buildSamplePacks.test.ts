import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { createTravelHandlers } from '../../functions/src/travel/handlers';
import { buildSamplePacks } from './buildSamplePacks';
import { SAMPLE_LINES } from './lines';
import { samplePlaces } from './places';
import { SAMPLE_STATIONS, stationsOn } from './stations';

const packsDir = mkdtempSync(join(tmpdir(), 'sample-packs-'));
buildSamplePacks(packsDir);
afterAll(() => rmSync(packsDir, { recursive: true }));

const handlers = createTravelHandlers({ packsDir, now: () => Date.parse('2027-01-12T03:00:00Z') });
const find = (query: string) => handlers.places({ query }).places[0];

async function ride(from: string, to: string, time: object) {
  const trip = { origin: find(from), destination: find(to), mode: 'transit', ...time };
  const route = await handlers.plan(trip);
  return { ...route, rides: route.legs.filter(({ kind }) => kind === 'rail') };
}
const TUESDAY_AT_THREE = { arriveBy: '2027-01-12T15:00:00+09:00' };

describe('travel in the sample region', () => {
  it('rides line 2 from 신림역 to 강남역 on a weekday, and says that it is a sample', async () => {
    const route = await ride('신림역', '강남역', TUESDAY_AT_THREE);
    expect(route.rides).toMatchObject([
      { line: '2호선', from: { name: '신림' }, to: { name: '강남' }, stops: 8 },
    ]);
    expect(route.basis).toBe('timetable');
    expect(route.trainDeparture).toBe(route.rides[0].departAt);
    expect(route.travelMinutes).toBeGreaterThan(18);
    expect(route.travelMinutes).toBeLessThan(35);
    expect(route.datasets).toMatchObject([{ sample: true }]);
  });

  it('stays seated where the loop closes', async () => {
    expect((await ride('왕십리역', '잠실역', TUESDAY_AT_THREE)).rides).toHaveLength(1);
    expect((await ride('잠실역', '왕십리역', TUESDAY_AT_THREE)).rides).toHaveLength(1);
  });

  it('changes lines', async () => {
    const { rides } = await ride('신림역', '명동성당', TUESDAY_AT_THREE);
    expect(rides.map(({ line }) => line)).toEqual(['2호선', '4호선']);
  });

  it('has trains after midnight, and none in the small hours', async () => {
    const late = await ride('강남역', '신림역', { departAt: '2027-01-13T00:15:00+09:00' });
    expect(late.trainDeparture).toMatch(/^2027-01-13T00:/);
    const night = await ride('강남역', '신림역', { arriveBy: '2027-01-13T04:00:00+09:00' });
    expect(night.caveat).toBe('noService');
  });
});

describe('the description of the sample region', () => {
  it('puts each station within reach of the next', () => {
    for (const stations of SAMPLE_LINES.map(stationsOn)) {
      stations.slice(1).forEach((station, before) => {
        const meters = metersBetween(stations[before], station);
        expect(meters, station.name).toBeGreaterThan(400);
        expect(meters, station.name).toBeLessThan(3000);
      });
    }
  });

  it('lists every station in exactly one district', () => {
    const names = samplePlaces().flatMap(({ kind, name }) => (kind === 'station' ? name : []));
    const expected = SAMPLE_STATIONS.map(({ name }) => name.replace(/역?$/, '역'));
    expect(names.sort()).toEqual(expected.sort());
  });

  it('finds every place by both of its names', () => {
    for (const { name, nameEn = '', lat, lng } of samplePlaces().filter(
      ({ kind }) => kind !== 'address',
    )) {
      for (const query of [name, nameEn]) {
        const top = handlers.places({ query, near: { lat, lng } }).places.slice(0, 3);
        expect(
          top.map((place) => place.name),
          query,
        ).toContain(name);
      }
    }
  });
});

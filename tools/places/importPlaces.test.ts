import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createPlaceSearch } from '../../functions/src/places/search';
import { silentLog } from '../importLog';
import type { Tags } from '../osm/types';
import { railLine } from '../transit/stations/lines';
import { importPlaces } from './importPlaces';
import { PlaceCollector } from './placeCollector';

const at = (metersNorth: number, metersEast = 0) => ({
  lat: 37.5 + metersNorth / 111_200,
  lng: 127 + metersEast / 88_200,
});
const STATION = {
  id: 's',
  name: '한빛',
  aliases: [],
  address: '',
  lines: [railLine('2')!],
  ...at(0),
};
const CLINIC_HEADER = 'yadmNm,addr,clCdNm,estbDd,YPos,XPos';

function mapOf(...nodes: [metersNorth: number, tags: Tags][]) {
  const collector = new PlaceCollector();
  nodes.forEach(([north, tags], id) => collector.node({ id, tags, ...at(north) }));
  return collector;
}

async function imported(
  mapPlaces = mapOf(),
  files: Record<string, string> = {},
  stations = [STATION],
) {
  const folder = mkdtempSync(join(tmpdir(), 'places-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  mkdirSync(join(folder, 'places'));
  for (const [name, text] of Object.entries(files))
    writeFileSync(join(folder, 'places', name), text);
  const log = { ...silentLog, dropped: vi.fn() };
  const pack = await importPlaces(folder, { stations, mapPlaces, map: undefined }, log);
  const search = createPlaceSearch(pack);
  return { pack, log, find: (query: string) => search({ query, near: at(0) }) };
}

describe('the map', () => {
  it("gives a station's exits and old name, and no second station", async () => {
    const { find } = await imported(
      mapOf(
        [80, { railway: 'station', name: '한빛', old_name: '옛고개' }],
        [60, { railway: 'subway_entrance', ref: '3' }],
        [2000, { railway: 'subway_entrance', ref: '4' }],
        [30, { public_transport: 'platform', highway: 'bus_stop', name: '한빛역' }],
      ),
    );
    expect(find('한빛역').map(({ name }) => name)).toEqual(['한빛역', '한빛역 3번 출구']);
    expect(find('옛고개')).toMatchObject([{ name: '한빛역', ...at(0) }]);
  });

  it('keeps the shops of a chain apart, and finds each by every spelling', async () => {
    const { find } = await imported(
      mapOf(
        [
          0,
          { amenity: 'cafe', name: '달커피', branch: '한빛', brand: '달커피', 'brand:en': 'Moon' },
        ],
        [20, { amenity: 'cafe', name: '달커피' }],
        [300, { amenity: 'cafe', name: 'Moon' }],
      ),
    );
    expect(find('달커피').map(({ name }) => name)).toEqual(['달커피 한빛점', 'Moon']);
    expect(find('한빛역 카페')).toHaveLength(2);
  });

  it('keeps a restaurant apart from the palace that it is named after', async () => {
    const { find } = await imported(
      mapOf(
        [0, { amenity: 'restaurant', name: '별궁' }],
        [200, { tourism: 'attraction', name: '별궁 (Star Palace)', wikidata: 'Q1' }],
      ),
    );
    expect(find('별궁')).toMatchObject([
      { kind: 'landmark', nameEn: 'Star Palace' },
      { kind: 'food' },
    ]);
  });

  it('keeps a palace apart from the station that is named after it', async () => {
    const { find } = await imported(mapOf([100, { tourism: 'attraction', name: '한빛' }]));
    expect(find('한빛').map(({ kind }) => kind)).toEqual(['station', 'landmark']);
  });

  it('leaves out names that mean nothing outside one complex', async () => {
    const { find } = await imported(mapOf([0, { building: 'apartments', name: '101동' }]));
    expect(find('101동')).toEqual([]);
  });

  it('gives a shop the address of the building that it is in', async () => {
    const map = mapOf(
      [5, { shop: 'books', name: '안쪽책방' }],
      [50, { shop: 'books', name: '바깥책방' }],
    );
    const outline = [at(0, -10), at(0, 10), at(20, 10), at(20, -10), at(0, -10)];
    map.way(
      {
        id: 1,
        refs: [],
        tags: { building: 'yes', 'addr:street': '한빛로', 'addr:housenumber': '7-1' },
      },
      { wayPoints: () => outline, nodePoint: () => undefined },
    );
    const { find } = await imported(map);
    expect(find('책방').map(({ address }) => address)).toEqual(['한빛로 7-1', '대한민국']);
  });
});

describe('the lists', () => {
  const hospital =
    '의료법인한빛의료재단 한빛병원,"서울특별시 중구 한빛로 29, (평동)",종합병원,20200301,37.5,127';

  it("merge with the map, keeping the list's address and the map's English name", async () => {
    const { find, pack } = await imported(
      mapOf([150, { amenity: 'hospital', name: '한빛 병원', 'name:en': 'Hanbit Hospital' }]),
      { 'hospital_info.csv': `${CLINIC_HEADER}\n${hospital}` },
    );
    expect(find('한빛병원')).toMatchObject([
      {
        name: '한빛병원',
        nameEn: 'Hanbit Hospital',
        address: '한빛로 29',
        kind: 'clinic',
        ...at(0),
      },
    ]);
    expect(pack?.meta.datasets).toMatchObject([
      { date: '2020-03-01', credit: '건강보험심사평가원' },
    ]);
  });

  it('report the rows that have no position in Korea', async () => {
    const rows = [CLINIC_HEADER, hospital, '빈칸의원,,의원,,,', '뒤바뀐의원,,의원,,127,37.5'];
    const { log, find } = await imported(mapOf(), { 'hospital_info.csv': rows.join('\n') });
    expect(log.dropped).toHaveBeenCalledWith('hospital_info.csv', expect.any(String), 2);
    expect(find('의원')).toEqual([]);
  });

  it.each([
    ['hospital_info.csv', 'name,lat\n가,37', /^hospital_info.csv: it has no column yadmNm/],
    [
      'hospital_info.csv',
      `${CLINIC_HEADER}\n가,,,,450000,200000`,
      /^hospital_info.csv: no row has/,
    ],
    ['emd_20260701.parquet', 'This is not a Parquet file.', /^emd_20260701.parquet: /],
  ])('refuse a wrong %s by name', async (name, text, message) => {
    await expect(imported(mapOf(), { [name]: text })).rejects.toThrow(message);
  });
});

it('builds no pack from no sources', async () => {
  expect((await imported(mapOf(), {}, [])).pack).toBeUndefined();
});

import fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import { placesResponseSchema, type FoundPlace } from '@/api/schemas/places';
import { metersBetween } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import { SAMPLE_STATIONS, sampleStation } from '../../dev/sample/stations';
import { readPack } from '../../functions/src/packs/folder';
import { Gazetteer } from '../../functions/src/places/gazetteer';
import type { PlacesPack } from '../../functions/src/places/pack';
import { createPlaceSearch } from '../../functions/src/places/search';
import { hasData, realPacksDir } from './data';

const GANGNAM = sampleStation('강남');
const BUSAN = { lat: 35.158, lng: 129.059 };

describe.skipIf(!hasData)('place search on real data', () => {
  let pack: PlacesPack;
  let search: ReturnType<typeof createPlaceSearch>;
  let everything: FoundPlace[];
  beforeAll(() => {
    pack = readPack<PlacesPack>(realPacksDir(), 'places')!;
    search = createPlaceSearch(pack);
    const places = new Gazetteer(pack);
    everything = Array.from(pack.arrays.kinds, (_, place) => places.describe(place));
  });

  it.each([
    '강남역',
    '강남 역',
    'ㄱㄴㅇ',
    '강나',
    'rkdskadur',
    'Gangnam',
    'Gangnam Station',
    '강남역'.normalize('NFD'),
  ])('%s finds 강남역 with its lines', (query) => {
    expect(search({ query })[0]).toMatchObject({
      name: '강남역',
      nameEn: 'Gangnam Station',
      lines: [{ name: '2호선' }, { name: '신분당선' }],
    });
  });

  it.each([
    ['홍대', '홍대입구역', '서울 마포구'],
    ['강남역 11번출구', '강남역 11번 출구', '서울 강남구'],
    ['테헤란로152', '테헤란로 152', '서울 강남구 테헤란로 152'],
    ['연세대학교', '연세대학교', '서울 서대문구'],
    ['서울 강남구 삼성동 159', '삼성동', '서울 강남구'],
    ['상산고', '상산고등학교', '전북 전주시 완산구'],
    ['서울아산병원', '서울아산병원', '서울 송파구 올림픽로43길 88'],
    ['파크리오', '잠실파크리오', '서울 송파구 올림픽로 435'],
    ['제주 애월', '애월읍', '제주 제주시'],
  ])('%s finds %s', (query, name, address) => {
    expect(search({ query })[0]).toMatchObject({
      name: expect.stringContaining(name),
      address: expect.stringContaining(address),
    });
  });

  it('finds the branches around a station, wherever the caller is', () => {
    for (const place of search({ query: '스타벅스 강남', near: BUSAN }).slice(0, 3)) {
      expect(place.name).toContain('스타벅스');
      expect(metersBetween(place, GANGNAM)).toBeLessThan(1000);
    }
    expect.assertions(6);
  });

  it("takes a name that repeats for the one in the caller's city", () => {
    expect(search({ query: '시청역', near: BUSAN })[0].address).toMatch(/^부산/);
    expect(search({ query: '시청역', near: GANGNAM })[0].address).toMatch(/^서울/);
    expect(search({ query: '부산 시청역', near: GANGNAM })[0].address).toMatch(/^부산/);
  });

  it("does not answer another city's address with Seoul's road of that name", () => {
    const addresses = search({ query: '부산 중구 세종대로 110' }).map(({ address }) => address);
    expect(addresses).not.toContain('서울 중구 세종대로 110');
  });

  it.each([
    [{ lat: 37.4979, lng: 127.0276 }, '강남역 근처', /^서울/],
    [{ lat: 33.4, lng: 126.38 }, '애월읍', /^제주 제주시 애월읍$/],
    [{ lat: 37.53, lng: 130.87 }, '북면', /^경북 울릉군 북면$/],
  ])('names the position %j', (near, name, address) => {
    expect(search({ query: '', near })).toMatchObject([
      { name, address: expect.stringMatching(address), ...near },
    ]);
  });

  it('credits and dates all six sources', () => {
    expect(pack.meta.datasets.filter(({ credit, date }) => credit && date > '2024')).toHaveLength(
      6,
    );
  });

  it('holds only places that the app accepts, nearly all with an address', () => {
    expect(placesResponseSchema.safeParse({ places: everything }).error).toBeUndefined();
    expect(everything.filter(({ address }) => address === '대한민국').length).toBeLessThan(100);
    expect(everything.filter(({ addressEn }) => addressEn?.includes('undefined'))).toEqual([]);
  });

  it('holds no two places of one name and kind side by side', () => {
    const places = everything.filter(({ kind }) => kind !== 'address');
    const twins = [...groupBy(places, ({ kind, name }) => kind + name).values()].flatMap((same) =>
      same.filter((a, i) => same.slice(0, i).some((b) => metersBetween(a, b) < 50)),
    );
    expect(twins).toEqual([]);
  });

  it('finds any place by its name, for a caller who stands at it', () => {
    fc.assert(
      fc.property(fc.noBias(fc.nat(everything.length - 1)), (index) => {
        const place = everything[index];
        expect(search({ query: place.name, near: place })).toContainEqual(place);
      }),
      { seed: 5, numRuns: 2000, endOnFailure: true },
    );
  });

  it("has each of the sample region's stations within 400 m", () => {
    const strays = SAMPLE_STATIONS.filter((station) => {
      const [found] = search({ query: station.name.replace(/역?$/, '역'), near: station });
      return found.kind !== 'station' || metersBetween(found, station) > 400;
    });
    expect(strays).toEqual([]);
  });
});

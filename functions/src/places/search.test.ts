import { assemble, convertHangulToQwerty, disassemble, getChoseong } from 'es-hangul';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { MAX_QUERY_LENGTH, placesResponseSchema } from '@/api/schemas/places';
import { samplePlaces } from '../../../dev/sample/places';
import { sampleStation } from '../../../dev/sample/stations';
import { buildPlacesPack } from '../../../tools/places/buildPlacesPack';
import { stationEntry } from '../../../tools/places/stations';
import { decodePack, encodePack } from '../packs/format';
import { createPlaceSearch } from './search';

const entries = samplePlaces();
const search = createPlaceSearch(decodePack(encodePack(buildPlacesPack(entries, []))));
const names = (query: string, near?: { lat: number; lng: number }) =>
  search({ query, near }).map(({ name }) => name);

describe('what people type', () => {
  it.each([
    ...[
      '강남역',
      '강남 역',
      ' 강남역! ',
      '강남',
      'ㄱㄴㅇ',
      '강ㄴㅇ',
      '강나',
      '강남ㅇ',
      '강남여',
      '강남ㅇㆍ',
    ],
    ...[
      'rkdskadur',
      'Rkdskadur',
      'RKDSKADUR',
      'rkdsk',
      '강남역'.normalize('NFD'),
      'ㄱㅏㅇㄴㅏㅁㅇㅕㄱ',
    ],
    ...['Gangnam', 'Gangnam Station', 'GANGNAM', 'gangnam stat', 'Ｇａｎｇｎａｍ', 'Gángnam'],
    ...[
      '2호선 강남역',
      '강남역 2호선',
      '강남역 근처',
      '강남역 앞에서',
      '강남역에서',
      '강남억',
      'gagnnam',
    ],
  ])('%s finds 강남역', (query) => {
    expect(names(query)[0]).toBe('강남역');
  });

  it.each([
    ['홍대', '홍대입구역'],
    ['홍대역', '홍대입구역'],
    ['hongdae', '홍대입구역'],
    ['고터', '고속터미널역'],
    ['종3', '종로3가역'],
    ['삳', '사당역'],
    ['ㄳㄷㅈㅌ', '가산디지털단지역'],
    ['서울역', '서울역'],
    ['이화여대', '이화여자대학교'],
    ['서울대병원', '서울대학교병원'],
    ['파이낸스', '강남파이낸스센터'],
    ['verance', '세브란스병원'],
    ['스타벅스 강남', '스타벅스 강남역점'],
    ['스타벅스 여의도역점', '스타벅스 여의도점'],
    ['신림역 스벅', '스타벅스 신림역점'],
    ['홍대스타벅스', '스타벅스 홍대입구역점'],
    ['홍대 스타버', '스타벅스 홍대입구역점'],
    ['starbucks yeouido', '스타벅스 여의도점'],
    ['교보문고 신논현', '교보문고 강남점'],
    ['종로구 교보문고', '교보문고 광화문점'],
    ['은마아파트 3동 101호', '은마아파트'],
    ['서울 강남구 역삼동 737-1번지', '역삼동'],
    ['코엑스역', '코엑스'],
    ['처음보는가게 합정', '합정역'],
  ])('%s finds %s', (query, name) => {
    expect(names(query)[0]).toBe(name);
  });

  it.each(['없는장소', 'qqqq', '?!', '🙂', 'ㅏ', 'constructor', ''])(
    '%j finds nothing',
    (query) => {
      expect(names(query)).toEqual([]);
    },
  );

  it('finds nothing where the operator built no pack', () => {
    expect(createPlaceSearch(undefined)({ query: '강남역' })).toEqual([]);
  });
});

describe('results', () => {
  it('give a station both names, an address and its lines', () => {
    expect(search({ query: '사당' })[0]).toEqual({
      name: '사당역',
      nameEn: 'Sadang Station',
      address: '서울 동작구',
      addressEn: 'Dongjak-gu, Seoul',
      kind: 'station',
      lat: 37.4766,
      lng: 126.9816,
      lines: [
        { name: '2호선', nameEn: 'Line 2', color: '#00A84D' },
        { name: '4호선', nameEn: 'Line 4', color: '#00A5DE' },
      ],
    });
  });

  it('put the nearest branch first', () => {
    expect(names('스타벅스', sampleStation('신림'))[0]).toBe('스타벅스 신림역점');
    expect(names('스타벅스', sampleStation('합정'))[0]).toBe('스타벅스 홍대입구역점');
  });

  it('put a place before the station that is signed with its name', () => {
    const here = { lat: 37.48, lng: 127.01 };
    const station = stationEntry({
      name: '남부터미널',
      aliases: ['예술의전당'],
      lines: [],
      address: '',
      ...here,
    });
    const hall = { name: '예술의전당', kind: 'landmark', prominence: 25, ...here } as const;
    const find = createPlaceSearch(buildPlacesPack([station, hall], []));
    expect(find({ query: '예술의전당' })).toMatchObject([
      { kind: 'landmark' },
      { kind: 'station' },
    ]);
    expect(find({ query: '예술의전당역' })[0].name).toBe('남부터미널역');
  });

  it('put a station before the shop next door that is named after it', () => {
    expect(names('여의도', search({ query: '스타벅스 여의도' })[0])[0]).toBe('여의도역');
  });
});

describe('addresses', () => {
  it.each([
    '테헤란로152',
    '테헤란로 152',
    '서울강남구테헤란로152',
    '(06236) 서울특별시 강남구 테헤란로 152, 12층 (역삼동, 강남파이낸스센터)',
    '회의실 3, 대한민국 서울시 강남구 테헤란로 152',
    '테헤란로 １５２'.normalize('NFD'),
    '152 Teheran-ro, Gangnam-gu, Seoul',
    'xpgpfksfh 152',
  ])('%s finds the building, and what is in it', (query) => {
    expect(search({ query }).slice(0, 2)).toMatchObject([
      {
        name: '테헤란로 152',
        nameEn: '152 Teheran-ro',
        address: '서울 강남구 테헤란로 152',
        addressEn: '152 Teheran-ro, Gangnam-gu, Seoul',
        kind: 'address',
        lat: 37.5,
        lng: 127.0365,
      },
      { name: '강남파이낸스센터' },
    ]);
  });

  it.each(['이태원로55길60-16', '이태원로 55길 60–16'])('%s is on a side road', (query) => {
    expect(names(query)[0]).toBe('이태원로55길 60-16');
  });

  it('place an unknown number between its neighbours, and call it near', () => {
    const [between, low, high] = [270, 240, 300].map((n) => search({ query: `올림픽로 ${n}` })[0]);
    expect(between.name).toBe('올림픽로 270 근처');
    expect(between.lng).toBeCloseTo((low.lng + high.lng) / 2, 4);
  });

  it('offer only the road for a number far from any known', () => {
    expect(names('테헤란로 500')).toEqual(['테헤란로']);
  });

  it.each(['경기도 테헤란로 152', '새테헤란로 152'])(
    '%s is not taken for another road',
    (query) => {
      expect(names(query)).not.toContain('테헤란로 152');
    },
  );
});

describe('an empty query with a position', () => {
  it('names the position and keeps its coordinates', () => {
    const near = { lat: 37.484912345, lng: 126.930112345 };
    expect(search({ query: ' ', near })).toMatchObject([
      { name: '신림역 근처', nameEn: 'Near Sillim Station', address: '서울 관악구', ...near },
    ]);
  });

  it('has no name for somewhere that the data does not reach', () => {
    expect(names('', { lat: 35.68, lng: 139.76 })).toEqual([]);
  });
});

describe('properties', () => {
  const stations = entries.filter(({ kind, name }) => kind === 'station' && !/\d/.test(name));

  it('every station is found by its initials, on the wrong layout and a keystroke early', () => {
    for (const { name, lat, lng } of stations) {
      const unfinished = assemble([...disassemble(name)].slice(0, -1));
      for (const query of [getChoseong(name), convertHangulToQwerty(name), unfinished]) {
        expect(names(query, { lat, lng }).slice(0, 3), query).toContain(name);
      }
    }
  });

  it('any text gets a valid answer, with no place twice', () => {
    const fragments = [
      ...'ㄱㄳㅃㅇㅏㅘㆍ닭역로길각 -(\\*\n0 9aR\ud800\0İﷺ',
      '강남',
      '테헤란로',
      '152',
    ];
    const text = fc.oneof(
      fc.string({ unit: 'binary', maxLength: 50, size: 'max' }),
      fc.string({ maxLength: MAX_QUERY_LENGTH }),
      fc.string({ unit: fc.constantFrom(...fragments), maxLength: 40 }),
      fc.string({ unit: fc.integer({ min: 0x3131, max: 0x318e }).map(String.fromCharCode) }),
    );
    const degrees = (max: number) => fc.double({ min: -max, max, noNaN: true });
    const position = fc.option(fc.record({ lat: degrees(90), lng: degrees(180) }), {
      nil: undefined,
    });
    fc.assert(
      fc.property(text, position, (query, near) => {
        const { places } = placesResponseSchema.parse({ places: search({ query, near }) });
        expect(places.length).toBeLessThanOrEqual(10);
        expect(new Set(places.map((place) => JSON.stringify(place))).size).toBe(places.length);
      }),
      { seed: 1, numRuns: 4000 },
    );
  });
});

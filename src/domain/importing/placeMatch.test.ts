import { expect, it } from 'vitest';
import { confidentMatch } from './placeMatch';

const place = (name, kind, km = 0, more = {}) => ({
  name,
  kind,
  address: '',
  lat: 37.5 + km / 111,
  lng: 127,
  ...more,
});

it.each([
  ['강남', [place('강남역', 'station'), place('강남', 'food', 9)], '강남역'],
  ['gangnam station', [place('강남역', 'station', 0, { nameEn: 'Gangnam Station' })], '강남역'],
  ['연세대', [place('연세대학교', 'school')], '연세대학교'],
  [
    '서울특별시 강남구 테헤란로 152',
    [place('센터', 'other', 0, { address: '서울 강남구 테헤란로 152' })],
    '센터',
  ],
  [
    '스타벅스 강남역점',
    [place('스타벅스 강남역점', 'food'), place('스타벅스 역삼점', 'food', 1)],
    '스타벅스 강남역점',
  ],
  ['스타벅스', [place('스타벅스', 'food'), place('스타벅스 역삼점', 'food', 1)], undefined],
  ['시청역', [place('시청역', 'station'), place('시청역', 'station', 300)], undefined],
  [
    '성균관대',
    [place('성균관대역', 'station', 30), place('성균관대학교 인문캠퍼스', 'school')],
    undefined,
  ],
  [
    '올림픽공원',
    [place('올림픽공원역', 'station', 1), place('올림픽공원', 'landmark')],
    '올림픽공원',
  ],
  ['중앙로 1', [place('중앙로 1', 'address', 250)], undefined],
  ['부산역', [place('부산역', 'station', 330)], '부산역'],
  ['테니스장', [place('테니스장', 'landmark'), place('잠원 테니스장', 'landmark', 5)], undefined],
  ['CGV', [place('CGV', 'landmark'), place('CGV 강변', 'landmark', 9)], undefined],
  [
    '코엑스',
    [
      place('코엑스', 'landmark'),
      place('코엑스 아쿠아리움', 'landmark', 0.2),
      place('코엑스 광장', 'landmark', 0.4),
      place('코엑스 마곡', 'landmark', 21),
    ],
    '코엑스',
  ],
  [
    '한양대학교',
    [place('한양대학교 서울캠퍼스', 'school'), place('한양대학교 ERICA캠퍼스', 'school', 30)],
    undefined,
  ],
  ['강남구', [place('강남구', 'area')], undefined],
  ['서울', [place('서울역', 'station')], undefined],
  ['회의실', [place('회의실', 'other')], undefined],
  ['공학관', [place('공학관', 'school')], undefined],
  ['해운대 모르는가게', [place('해운대역', 'station')], undefined],
])('matches %s only when it can mean one place', (query, found, name) => {
  expect(confidentMatch(query, found, place('Home', 'address'))?.name).toBe(name);
});

it('takes 신촌역 for the one on Line 2, but asks between namesakes far apart', () => {
  const on = (line, km) => place('신촌역', 'station', km, { lines: [{ name: line }] });
  expect(confidentMatch('신촌역', [on('경의중앙선', 0.7), on('2호선', 0)])?.lat).toBe(37.5);
  expect(confidentMatch('신촌역', [on('경의중앙선', 50), on('2호선', 0)])).toBeUndefined();
});

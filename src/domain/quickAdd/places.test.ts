import { expect, it } from 'vitest';
import { guessed, sure } from './line';
import { likeliestPlace } from './places';

const place = (name, kind, nameEn?) => ({ name, nameEn, kind, address: '', lat: 37.5, lng: 127 });

it.each([
  [sure('학교'), place('가톨릭대학교 서울성모병원', 'clinic')],
  [sure('office'), place('마포구청역', 'station', 'Mapo-gu Office Station')],
  [guessed('치과'), place('봄치과', 'clinic')],
  [guessed('민수'), place('민수헤어', 'shop')],
  [guessed('스타벅스 강남역점'), place('스타벅스 신림점', 'food')],
])('leaves the place empty when %j could be anywhere', (query, first) => {
  expect(likeliestPlace(query, [first], null)).toBeUndefined();
});

it('guesses the station that a nickname stands for', () => {
  const found = [place('홍대입구역', 'station'), place('홍대거리', 'area', 'Hongdae Street')];
  expect(likeliestPlace(guessed('Hongdae'), found, null)).toMatchObject({
    value: { name: '홍대입구역' },
    sure: false,
  });
});

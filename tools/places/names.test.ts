import fc from 'fast-check';
import { expect, it } from 'vitest';
import { houseNumberText } from '../../functions/src/places/houseNumber';
import { romanizeAddressPart } from './romanize';
import { shortForms } from './shortForms';
import { parseStreetAddress } from './streetAddress';

it.each([
  ['서울특별시 종로구 새문안로 29, 3층 (평동)', '새문안로 29'],
  ['서울 구로구 구로중앙로 18길 68', '구로중앙로18길 68'],
  ['경상남도 김해시 금관대로1190번길 55-7', '금관대로1190번길 55-7'],
  ['중구 을지로 지하42', '을지로 42'],
  ['동작대로27다길  2', '동작대로27다길 2'],
  ['서울 중구 을지로3가 12', undefined],
  ['서울 강남구 역삼동 737', undefined],
  ['서울 구로구 구로3동 222', undefined],
  ['테헤란로87길', undefined],
])('reads the road and number of %s', (address, expected) => {
  const street = parseStreetAddress(address);
  expect(street && `${street.road} ${houseNumberText(street.number)}`).toBe(expected);
});

it.each([
  ['테헤란로87길', 'Teheran-ro 87-gil'],
  ['세종대로', 'Sejong-daero'],
  ['금관대로1190번길', 'Geumgwan-daero 1190beon-gil'],
  ['명동10길', 'Myeongdong 10-gil'],
  ['역삼1동', 'Yeoksam 1-dong'],
  ['안양시', 'Anyang-si'],
  ['밀양시', 'Miryang-si'],
  ['북한산로', 'Bukhansan-ro'],
  ['종로구', 'Jongno-gu'],
])('spells %s as %s', (name, spelled) => {
  expect(romanizeAddressPart(name)).toBe(spelled);
});

it('spells any name without Hangul', () => {
  fc.assert(
    fc.property(fc.stringMatching(/^[가-힣\d·]{1,6}[로길동]$/), (name) => {
      expect(romanizeAddressPart(name)).not.toMatch(/[ㄱ-힣]|undefined/);
    }),
    { seed: 4, numRuns: 1000 },
  );
});

it.each([
  ['숙명여자고등학교', 'school', '숙명여고'],
  ['서울대치초등학교', 'school', '대치초'],
  ['한국외국어대학교 서울캠퍼스', 'school', '한국외대'],
  ['중앙대학교병원', 'clinic', '중앙대병원'],
  ['서울특별시청', 'landmark', '서울시청'],
  ['북한산(백운대)', 'landmark', '북한산'],
  ['분당구', 'area', '분당'],
] as const)('shortens %s', (name, kind, short) => {
  expect(shortForms(name, kind)).toContain(short);
});

import { expect, it } from 'vitest';
import { isOnline, locationQueries } from './locations';

it.each([
  ['코엑스 3층 B홀', ['코엑스']],
  ['강남역 11번 출구', ['강남역']],
  ['봄식당, 대한민국 서울특별시 강남구 테헤란로 152', ['봄식당', '서울특별시 강남구 테헤란로 152']],
  ['Spring Cafe, Seoul, South Korea', ['Spring Cafe']],
  ['코엑스 https://example.com/map?pin=1', ['코엑스']],
  ['연세대학교 대우관 B101', ['연세대학교 대우관']],
  ['Microsoft Teams Meeting; 코엑스 3층', ['코엑스']],
  ['302호', []],
  ['https://zoom.us/j/1?pwd=secret', []],
])('searches for %s as %j', (location, queries) =>
  expect(locationQueries(location)).toEqual(queries),
);

it('tells a video call from a place', () => {
  expect(
    ['Zoom', 'Microsoft Teams 모임', 'https://meet.google.com/abc', '온라인'].every(isOnline),
  ).toBe(true);
  expect(
    ['', '줌바댄스 학원', '회의실', '코엑스 (Zoom 병행)', 'https://naver.me/abc'].some(isOnline),
  ).toBe(false);
});

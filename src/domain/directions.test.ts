import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directionLinks } from './directions';

const linksTo = (name, app, os = 'ios') =>
  directionLinks(app, { name, address: '', lat: 37.5, lng: 127 }, 'transit', os);

test("a place's name stays text in every link", () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (text) => {
      const name = `카페 ${text}&dlat=0,/#`;
      expect(Object.fromEntries(new URL(linksTo(name, 'naver').app).searchParams)).toMatchObject({
        dname: name,
        dlat: '37.5',
      });
      expect(new URL(linksTo(name, 'kakao').withoutApp).pathname).toMatch(
        /^\/link\/to\/[^,/]+,37\.5,127$/,
      );
    }),
    { seed: 5 },
  );
});

test.each([
  ['ios', 'https://apps.apple.com/app/id311867728'],
  ['android', 'https://play.google.com/store/apps/details?id=com.nhn.android.nmap'],
])('on %s, Naver Map without its app leads to its page in the store', (os, page) => {
  expect(linksTo('카페', 'naver', os).withoutApp).toBe(page);
});

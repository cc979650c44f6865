import fc from 'fast-check';
import { expect, test } from 'vitest';
import { directionLinks } from './directions';

test("a place's name stays text in every link", () => {
  fc.assert(
    fc.property(fc.string({ minLength: 1 }), (text) => {
      const name = `카페 ${text}&dlat=0,/#`;
      const { app, web } = directionLinks(
        'naver',
        { name, address: '', lat: 37.5, lng: 127 },
        'transit',
      );
      expect(Object.fromEntries(new URL(app).searchParams)).toMatchObject({
        dname: name,
        dlat: '37.5',
      });
      expect(new URL(web).pathname).toMatch(/^\/link\/to\/[^,/]+,37\.5,127$/);
    }),
    { seed: 5 },
  );
});

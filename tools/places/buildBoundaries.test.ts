import { expect, it } from 'vitest';
import { boundaryFinder } from '../../functions/src/places/boundaries';
import { decodePack, encodePack } from '../../functions/src/packs/format';
import { createPlaceSearch } from '../../functions/src/places/search';
import { buildBoundaries } from './buildBoundaries';
import { buildPlacesPack } from './buildPlacesPack';
import type { Entry } from './entry';
import { pointInside } from './shapes';

const square = (lat: number, lng: number, half: number) =>
  [-1, -1, 1, 1, -1].map((north, corner) => ({
    lat: lat + north * half,
    lng: lng + [-1, 1, 1, -1, -1][corner] * half,
  }));

const town = [square(35, 128, 0.02)];
const countryAroundIt = [square(35, 128, 0.1), ...town, square(35, 128.5, 0.01)];

it('tells a boundary from its hole, and counts its island', () => {
  const boundaryAt = boundaryFinder(buildBoundaries([countryAroundIt, town]));
  const found = [128, 128.05, 128.3, 128.5].map((lng) => boundaryAt({ lat: 35, lng }));
  expect(found).toEqual([1, 0, undefined, 0]);
  expect(boundaryAt(pointInside(countryAroundIt))).toBe(0);
});

it('names a position after its 동, or after a landmark beside it', () => {
  const area = { kind: 'area', prominence: 30, lat: 35, lng: 128 } as const;
  const city: Entry = { ...area, name: '한빛시' };
  const dong: Entry = { ...area, name: '가람동', parent: city, rings: town };
  const school: Entry = { ...area, kind: 'school', name: '가람중학교', parent: dong };
  const search = createPlaceSearch(
    decodePack(encodePack(buildPlacesPack([city, dong, school], []))),
  );
  const nameAt = (lat: number) => search({ query: '', near: { lat, lng: 128 } });
  expect(nameAt(35.01)).toMatchObject([{ name: '가람동', address: '한빛시 가람동', lat: 35.01 }]);
  expect(nameAt(35.001)).toMatchObject([{ name: '가람중학교 근처', address: '한빛시 가람동' }]);
});

import simplify from 'simplify-js';
import { eastScaleAt, METERS_PER_DEGREE, type Point } from '@/domain/geo';

export function pointAlong(from: Point, to: Point, share: number): Point {
  return {
    lat: from.lat + (to.lat - from.lat) * share,
    lng: from.lng + (to.lng - from.lng) * share,
  };
}

/** The indices of the points that keep a line's shape to within this many metres. */
export function cornersOf(line: readonly Point[], toleranceMeters: number): number[] {
  const eastScale = eastScaleAt(line[0].lat);
  const flat = line.map(({ lat, lng }, index) => ({ x: lng * eastScale, y: lat, index }));
  const kept = simplify(flat, toleranceMeters / METERS_PER_DEGREE, true) as typeof flat;
  return kept.map(({ index }) => index);
}

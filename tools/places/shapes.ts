import { metersBetween, type Point } from '@/domain/geo';

interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export function boxAround(points: Point[]): Box {
  const box = { west: Infinity, south: Infinity, east: -Infinity, north: -Infinity };
  for (const { lat, lng } of points) {
    box.west = Math.min(box.west, lng);
    box.south = Math.min(box.south, lat);
    box.east = Math.max(box.east, lng);
    box.north = Math.max(box.north, lat);
  }
  return box;
}

export function meanOf(points: Point[]): Point {
  return {
    lat: points.reduce((sum, { lat }) => sum + lat, 0) / points.length,
    lng: points.reduce((sum, { lng }) => sum + lng, 0) / points.length,
  };
}

export function nearestTo<Item extends Point>(target: Point, items: Item[]): Item {
  const meters = items.map((item) => metersBetween(item, target));
  return items[meters.indexOf(meters.reduce((a, b) => Math.min(a, b)))];
}

/** The one most in the middle. Unlike the mean, it lies on a bending road and never at sea. */
export function middleOf(points: Point[]): Point {
  const { lat, lng } = nearestTo(meanOf(points), points);
  return { lat, lng };
}

export const isInKorea = ({ lat, lng }: Point): boolean =>
  lat > 33 && lat < 39 && lng > 124 && lng < 132;

/** The middle of the widest stretch across a shape's main part, which no bay or hole can claim. */
export function pointInside(rings: Point[][]): Point {
  const { south, north } = rings
    .map(boxAround)
    .reduce((a, b) => (b.north - b.south > a.north - a.south ? b : a));
  const lat = (south + north) / 2;
  const crossings = rings
    .flatMap((ring) => ring.slice(1).map((b, index) => [ring[index], b]))
    .filter(([a, b]) => a.lat > lat !== b.lat > lat)
    .map(([a, b]) => a.lng + ((lat - a.lat) / (b.lat - a.lat)) * (b.lng - a.lng))
    .sort((a, b) => a - b);
  const width = (entry: number): number => crossings[entry + 1] - crossings[entry];
  let widest = 0;
  for (let entry = 2; entry < crossings.length; entry += 2) {
    if (width(entry) > width(widest)) widest = entry;
  }
  return crossings.length < 2 ? rings[0][0] : { lat, lng: crossings[widest] + width(widest) / 2 };
}

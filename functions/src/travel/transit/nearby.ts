import KDBush from 'kdbush';
import { metersBetween, type Point } from '@/domain/geo';
import { eastScaleAt, METERS_PER_DEGREE } from '../road/network/network';

/** Finds the items within a distance of a point, nearest first. */
export function nearbyFinder<T extends Point>(items: T[]): (center: Point, meters: number) => T[] {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();

  return (center, meters) => {
    const north = meters / METERS_PER_DEGREE;
    const east = north / eastScaleAt(center.lat);
    return index
      .range(center.lng - east, center.lat - north, center.lng + east, center.lat + north)
      .map((at) => ({ item: items[at], distance: metersBetween(center, items[at]) }))
      .filter(({ distance }) => distance <= meters)
      .sort((a, b) => a.distance - b.distance)
      .map(({ item }) => item);
  };
}

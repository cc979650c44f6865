import KDBush from 'kdbush';
import { eastScaleAt, METERS_PER_DEGREE, metersBetween, type Point } from '@/domain/geo';

/** Finds the items within a distance of a point, nearest first, or any `enough` of them. */
export function nearbyFinder<T extends Point>(
  items: T[],
): (center: Point, meters: number, enough?: number) => T[] {
  const index = new KDBush(items.length);
  for (const { lng, lat } of items) index.add(lng, lat);
  index.finish();

  return (center, meters, enough) => {
    const north = meters / METERS_PER_DEGREE;
    const east = north / eastScaleAt(center.lat);
    const inBox = index.range(
      center.lng - east,
      center.lat - north,
      center.lng + east,
      center.lat + north,
    );
    const found: { item: T; distance: number }[] = [];
    for (const at of inBox) {
      const distance = metersBetween(center, items[at]);
      if (distance <= meters) found.push({ item: items[at], distance });
      if (found.length === enough) break;
    }
    return found.sort((a, b) => a.distance - b.distance).map(({ item }) => item);
  };
}

import Flatbush from 'flatbush';
import type { Point } from '@/domain/geo';
import type { BoundaryArrays } from './pack';

/** Gives the number of the boundary that a point lies in. */
export function boundaryFinder(arrays: BoundaryArrays): (point: Point) => number | undefined {
  const { boundaryIndex, boundaryRingStarts, ringCornerStarts } = arrays;
  const { cornerLats: lats, cornerLngs: lngs } = arrays;
  if (boundaryIndex.length === 0) return () => undefined;
  const boxes = Flatbush.from(boundaryIndex.buffer as ArrayBuffer, boundaryIndex.byteOffset);

  /** A ray from inside crosses an odd number of edges, whatever the islands and holes. */
  function encloses(boundary: number, { lat, lng }: Point): boolean {
    let inside = false;
    for (let ring = boundaryRingStarts[boundary]; ring < boundaryRingStarts[boundary + 1]; ring++) {
      for (let a = ringCornerStarts[ring], b = a + 1; b < ringCornerStarts[ring + 1]; a++, b++) {
        if (lats[a] > lat === lats[b] > lat) continue;
        const crossing = lngs[a] + ((lat - lats[a]) / (lats[b] - lats[a])) * (lngs[b] - lngs[a]);
        if (lng < crossing) inside = !inside;
      }
    }
    return inside;
  }

  return (point) =>
    boxes
      .search(point.lng, point.lat, point.lng, point.lat)
      .find((boundary) => encloses(boundary, point));
}

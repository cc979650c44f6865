import Flatbush from 'flatbush';
import type { Point } from '@/domain/geo';
import type { BoundaryArrays } from '../../functions/src/places/pack';
import { startsOf } from '../starts';
import { boxAround } from './shapes';

function indexBoxes(boundaries: Point[][][]): Uint8Array {
  if (boundaries.length === 0) return new Uint8Array();
  const index = new Flatbush(boundaries.length);
  for (const rings of boundaries) {
    const { west, south, east, north } = boxAround(rings.flat());
    index.add(west, south, east, north);
  }
  index.finish();
  return new Uint8Array(index.data);
}

/** Each boundary is a list of closed rings. */
export function buildBoundaries(boundaries: Point[][][]): BoundaryArrays {
  const rings = boundaries.flat();
  const corners = rings.flat();
  return {
    boundaryIndex: indexBoxes(boundaries),
    boundaryRingStarts: startsOf(boundaries),
    ringCornerStarts: startsOf(rings),
    cornerLats: Float32Array.from(corners, ({ lat }) => lat),
    cornerLngs: Float32Array.from(corners, ({ lng }) => lng),
  };
}

import { metersBetween, type Point } from '@/domain/geo';
import type { Listing } from './listings';

const AGREEMENT_METERS = 400;
const CLOSEST_NEIGHBOUR_METERS = 200;
const FARTHEST_NEIGHBOUR_METERS = 25_000;

/** A mistyped position lies on another station of its line, or far from all of them. */
function fitsLine(point: Point, others: Listing[]): boolean {
  const distances = others.flatMap((other) =>
    other.point ? metersBetween(point, other.point) : [],
  );
  if (distances.length === 0) return true;
  const nearest = Math.min(...distances);
  return nearest > CLOSEST_NEIGHBOUR_METERS && nearest < FARTHEST_NEIGHBOUR_METERS;
}

/**
 * Where the two lists agree, Seoul's position is the finer one. Where they do not, the national one
 * is the more recent, unless it cannot be right given the line's other stations.
 */
export function choosePosition(
  national: Point | undefined,
  capital: Point | undefined,
  restOfLine: Listing[],
): Point | undefined {
  if (!national) return capital;
  if (capital && metersBetween(national, capital) <= AGREEMENT_METERS) return capital;
  return fitsLine(national, restOfLine) ? national : capital;
}

import { eastScaleAt, METERS_PER_DEGREE, type Point } from '@/domain/geo';
import { bisect } from '../../../bisect';
import { LONGEST_DOOR_ARC_METERS, rowOf, UNITS_PER_DEGREE, type Network } from './network';

/** Where a point joins the network. */
export interface Snap {
  arc: number;
  tail: number;
  /** How far along the arc, from 0 to 1. */
  along: number;
  gapMeters: number;
}

export interface Reach {
  /** A point farther than this from any arc is off the map. */
  maxMeters: number;
  /** A building's door may face any street that is within this much of the nearest. */
  slackMeters: number;
}

const METERS_PER_UNIT = METERS_PER_DEGREE / UNITS_PER_DEGREE;
const FIRST_RADIUS_METERS = 40;

function firstNodeFrom({ lat, lng }: Network, row: number, west: number): number {
  return bisect(0, lat.length, (node) => (rowOf(lat[node]) - row || lng[node] - west) >= 0);
}

function snapWithin(network: Network, point: Point, { maxMeters, slackMeters }: Reach): Snap[] {
  const { lat, lng, firstArc, head, meters, hasDoors } = network;
  const y = point.lat * UNITS_PER_DEGREE;
  const x = point.lng * UNITS_PER_DEGREE;
  const eastScale = eastScaleAt(point.lat);
  const reach = (maxMeters + slackMeters + LONGEST_DOOR_ARC_METERS) / METERS_PER_UNIT;
  const east = x + reach / eastScale;
  const snaps: Snap[] = [];
  let nearest = Infinity;

  for (let row = rowOf(y - reach); row <= rowOf(y + reach); row++) {
    let tail = firstNodeFrom(network, row, x - reach / eastScale);
    for (; tail < lat.length && rowOf(lat[tail]) === row && lng[tail] <= east; tail++) {
      const pointX = (x - lng[tail]) * eastScale;
      const pointY = y - lat[tail];
      const tailMeters = Math.sqrt(pointX * pointX + pointY * pointY) * METERS_PER_UNIT;
      // A metre less, since arcs' lengths are rounded.
      const shortest = tailMeters - Math.min(nearest, maxMeters) - slackMeters - 1;
      if (shortest > LONGEST_DOOR_ARC_METERS) continue;
      for (let arc = firstArc[tail]; arc < firstArc[tail + 1]; arc++) {
        if (meters[arc] < shortest || !hasDoors[arc]) continue;
        const arcX = (lng[head[arc]] - lng[tail]) * eastScale;
        const arcY = lat[head[arc]] - lat[tail];
        const projected = (pointX * arcX + pointY * arcY) / (arcX * arcX + arcY * arcY || 1);
        const along = Math.max(0, Math.min(1, projected));
        const gapX = pointX - along * arcX;
        const gapY = pointY - along * arcY;
        const gapMeters = Math.sqrt(gapX * gapX + gapY * gapY) * METERS_PER_UNIT;
        if (gapMeters > Math.min(nearest, maxMeters) + slackMeters) continue;
        nearest = Math.min(nearest, gapMeters);
        snaps.push({ arc, tail, along, gapMeters });
      }
    }
  }
  if (nearest > maxMeters) return [];
  return snaps.filter(({ gapMeters }) => gapMeters <= nearest + slackMeters);
}

/** The arcs that a trip from or to this point may use. None when it is off the map. */
export function snap(network: Network, point: Point, { maxMeters, slackMeters }: Reach): Snap[] {
  for (let radius = FIRST_RADIUS_METERS; ; radius *= 4) {
    const snaps = snapWithin(network, point, {
      maxMeters: Math.min(radius, maxMeters),
      slackMeters,
    });
    if (snaps.length > 0 || radius >= maxMeters) return snaps;
  }
}

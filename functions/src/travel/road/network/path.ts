import type { Point } from '@/domain/geo';
import { nodePoint, type Network } from './network';
import type { Path } from './search';
import { cornersOf, pointAlong } from './shape';
import type { Snap } from './snap';

const FINEST_DETAIL_METERS = 5;
/** About a pixel, on a phone's map that shows the whole trip. */
const DETAIL_PER_METER = 1 / 600;

export const gapMeters = ({ start, goal }: Path): number => start.gapMeters + goal.gapMeters;

/** The metres that a path covers of each of its arcs. */
export function metersByArc({ meters }: Network, { start, goal, arcs }: Path): number[] {
  return arcs.map((arc, index) => {
    const from = index === 0 ? start.along : 0;
    const to = index === arcs.length - 1 ? goal.along : 1;
    return meters[arc] * (to - from);
  });
}

/** A path's length from door to door, and its line for a map. */
export function outline(
  network: Network,
  path: Path,
  from: Point,
  to: Point,
): { meters: number; path: [number, number][] } {
  const headOf = (arc: number): Point => nodePoint(network, network.head[arc]);
  const pointOf = ({ tail, arc, along }: Snap): Point =>
    pointAlong(nodePoint(network, tail), headOf(arc), along);
  const rounded = (degrees: number): number => Math.round(degrees * 1e5) / 1e5;

  const meters = metersByArc(network, path).reduce((sum, part) => sum + part, gapMeters(path));
  const turns = path.arcs.slice(0, -1).map(headOf);
  const line = [from, pointOf(path.start), ...turns, pointOf(path.goal), to];
  const corners = cornersOf(line, Math.max(FINEST_DETAIL_METERS, meters * DETAIL_PER_METER));
  return {
    meters: Math.round(meters),
    path: corners.map((index) => [rounded(line[index].lat), rounded(line[index].lng)]),
  };
}

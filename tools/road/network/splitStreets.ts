import { metersBetween, type Point } from '@/domain/geo';
import { LONGEST_DOOR_ARC_METERS } from '../../../functions/src/travel/road/network/network';
import { cornersOf, pointAlong } from '../../../functions/src/travel/road/network/shape';
import type { Draft, Street } from './draft';

/** Arcs cut bends by up to this much on the map, but keep the street's true length. */
const SHAPE_TOLERANCE_METERS = 15;
const LONGEST_ARC_METERS = 60_000;

function junctionsOf(streets: Street[]): Set<number> {
  const refs = Float64Array.from(streets.flatMap((street) => street.refs)).sort();
  return new Set(refs.filter((ref, index) => ref === refs[index + 1]));
}

/** The indices of a street's ends, junctions and sharp bends. */
function nodesOf({ refs, points }: Street, junctions: Set<number>): number[] {
  const kept = [0];
  for (let end = 1, start = 0; end < refs.length; end++) {
    if (end < refs.length - 1 && !junctions.has(refs[end])) continue;
    const corners = cornersOf(points.slice(start, end + 1), SHAPE_TOLERANCE_METERS);
    for (const corner of corners.slice(1)) kept.push(start + corner);
    start = end;
  }
  return kept;
}

/** Cuts streets into straight arcs. `nodeByRef` finds the node made from one of the map's own. */
export function splitStreets(streets: Street[]): Draft & { nodeByRef: Map<number, number> } {
  const junctions = junctionsOf(streets);
  const { points, arcs }: Draft = { points: [], arcs: [] };
  const nodeByRef = new Map<number, number>();
  const addNode = (point: Point): number => points.push(point) - 1;

  function nodeAt(street: Street, index: number): number {
    const node = nodeByRef.get(street.refs[index]) ?? addNode(street.points[index]);
    nodeByRef.set(street.refs[index], node);
    return node;
  }

  function addStretch(street: Street, from: number, to: number): void {
    let length = 0;
    for (let i = from; i < to; i++) length += metersBetween(street.points[i], street.points[i + 1]);
    const longest = street.hasDoors ? LONGEST_DOOR_ARC_METERS : LONGEST_ARC_METERS;
    const pieces = Math.ceil(length / longest) || 1;
    const meters = Math.round(length / pieces) || 1;
    let tail = nodeAt(street, from);
    for (let piece = 1; piece <= pieces; piece++) {
      const head =
        piece === pieces
          ? nodeAt(street, to)
          : addNode(pointAlong(street.points[from], street.points[to], piece / pieces));
      if (street.forward) {
        arcs.push({ tail, head, meters, profile: street.profileOf(from, to), street });
      }
      if (street.backward) {
        arcs.push({ tail: head, head: tail, meters, profile: street.profileOf(to, from), street });
      }
      tail = head;
    }
  }

  for (const street of streets) {
    const kept = nodesOf(street, junctions);
    for (let i = 1; i < kept.length; i++) addStretch(street, kept[i - 1], kept[i]);
  }
  return { points, arcs, nodeByRef };
}

import { nearbyFinder } from '../../../functions/src/travel/transit/nearby';
import type { Gate, LinkArrays } from '../../../functions/src/travel/transit/pack';
import type { Walker } from '../../../functions/src/travel/types';
import { groupBy } from '../../groupBy';
import type { Timetable } from '../timetable';
import type { Catalog } from './catalog';
import { changeFinder, type Change } from './changes';
import { column, occurrences, starts } from './tables';

const STREET_WALK_METERS = 250;
const STREET_WALK_SECONDS = 360;

/** For each stop, the stops that can be reached without going out into the street. */
function indoorNeighbors({ stops, transfers }: Timetable, catalog: Catalog): Set<number>[] {
  const stations = groupBy(stops, (stop) => stop.stationId ?? stop.id);
  const neighbors = stops.map(
    ({ stationId, id }) =>
      new Set(stations.get(stationId ?? id)!.map(({ id }) => catalog.stop(id))),
  );
  for (const { fromStopId, toStopId } of transfers) {
    neighbors[catalog.stop(fromStopId)].add(catalog.stop(toStopId));
  }
  return neighbors;
}

/** For each stop, the seconds to the stops around it by way of the street. */
function streetWalks(stopCount: number, gates: Gate[], walker: Walker): Map<number, number>[] {
  const gatesNear = nearbyFinder(gates);
  const walks = Array.from({ length: stopCount }, () => new Map<number, number>());
  for (const from of gates) {
    const around = gatesNear(from, STREET_WALK_METERS).filter(({ stop }) => stop !== from.stop);
    if (around.length === 0) continue;
    walker.secondsToEach(from, around, STREET_WALK_SECONDS).forEach((walk, index) => {
      const to = around[index];
      const seconds = Math.ceil(from.seconds + walk + to.seconds);
      if (seconds < (walks[from.stop].get(to.stop) ?? Infinity)) {
        walks[from.stop].set(to.stop, seconds);
      }
    });
  }
  return walks;
}

export function packLinks(
  timetable: Timetable,
  catalog: Catalog,
  gates: Gate[],
  walker: Walker,
): LinkArrays {
  const nodes = catalog.nodes.items;
  const nodeStops = nodes.map((node) => catalog.stop(node.stopId));
  const nodesOf = occurrences(nodeStops, timetable.stops.length);
  const indoors = indoorNeighbors(timetable, catalog);
  const outdoors = streetWalks(timetable.stops.length, gates, walker);
  const change = changeFinder(timetable.transfers);

  const byNode = nodeStops.map((stop, from) =>
    [...new Set([...indoors[stop], ...outdoors[stop].keys()])]
      .flatMap((other) => nodesOf[other])
      .filter((to) => nodes[from].only !== 'on' && nodes[to].only !== 'off')
      .sort((a, b) => a - b)
      .map((to): Change & { from: number; to: number } => ({
        from,
        to,
        ...(indoors[stop].has(nodeStops[to])
          ? change(nodes[from], nodes[to])
          : { seconds: outdoors[stop].get(nodeStops[to])! }),
      })),
  );
  const onward = byNode.flat();
  const onwardNode = column(onward, (link) => link.to);
  const byTarget = occurrences(onwardNode, nodes.length);
  const backward = byTarget.flat().map((index) => onward[index]);

  return {
    nodeFirstOnward: starts(byNode),
    onwardNode,
    onwardSeconds: column(onward, (link) => link.seconds),
    onwardDoor: column(onward, (link) => catalog.doors.of(link.door ?? '')),
    nodeFirstBackward: starts(byTarget),
    backwardNode: column(backward, (link) => link.from),
    backwardSeconds: column(backward, (link) => link.seconds),
  };
}

import { groupBy } from '@/domain/groupBy';
import { nearbyFinder } from '../../../functions/src/travel/transit/nearby';
import type { Gate, LinkArrays } from '../../../functions/src/travel/transit/pack';
import type { Walker } from '../../../functions/src/travel/types';
import type { Timetable } from '../timetable';
import type { Catalog } from './catalog';
import { changeFinder, type Change } from './changes';
import { column, occurrences, starts } from './tables';

const BETWEEN_STATIONS_METERS = 400;
const TO_BUS_STOP_METERS = 250;
/** Room for the way round by a crossing. */
const SLOWEST_SECONDS_PER_METER = 1.5;

type Gates = Record<'railGates' | 'busGates', Gate[]>;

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
function streetWalks(stopCount: number, gates: Gates, walker: Walker): Map<number, number>[] {
  const walks = Array.from({ length: stopCount }, () => new Map<number, number>());
  function join(some: Gate[], meters: number): void {
    const gatesNear = nearbyFinder(some);
    for (const from of some) {
      const around = gatesNear(from, meters).filter(({ stop }) => stop !== from.stop);
      walker.secondsToEach(from, around, meters * SLOWEST_SECONDS_PER_METER).forEach((walk, at) => {
        const { stop, seconds } = around[at];
        const total = Math.ceil(from.seconds + walk + seconds);
        if (total < (walks[from.stop].get(stop) ?? Infinity)) walks[from.stop].set(stop, total);
      });
    }
  }
  join(gates.railGates, BETWEEN_STATIONS_METERS);
  join([...gates.railGates, ...gates.busGates], TO_BUS_STOP_METERS);
  return walks;
}

export function packLinks(
  timetable: Timetable,
  catalog: Catalog,
  gates: Gates,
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

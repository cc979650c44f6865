import FlatQueue from 'flatqueue';
import { LATE_AT_TRANSFER } from '../../../functions/src/travel/transit/allowances';
import { NEVER } from '../../../functions/src/travel/transit/connections';
import {
  DAY_TYPES,
  NO_WAY,
  type Column,
  type LinkArrays,
  type RouteArrays,
  type RunArrays,
} from '../../../functions/src/travel/transit/pack';
import { occurrences, starts } from './tables';

export type Network = RunArrays & RouteArrays & LinkArrays;
type Graph = Record<'first' | 'next' | 'seconds', Int32Array>;

// A rider is leaving a node, reaching one, or on a bus at one of its visits.
const leaving = (node: number): number => 2 * node;
const reaching = (node: number): number => 2 * node + 1;

/** The quickest step from each state to each next one, at any time of any day. */
function quickestSteps(network: Network, nodes: number): Graph {
  const { runFirstCall, runContinues, callNode, callArrival, callDeparture } = network;
  const { visitRoute, visitNode, visitOffset, periodHeadway } = network;
  const { nodeFirstOnward, onwardNode, onwardSeconds } = network;
  const aboard = (visit: number): number => 2 * nodes + visit;
  const steps = Array.from({ length: aboard(visitNode.length) }, () => new Map<number, number>());
  function join(from: number, to: number, seconds: number): void {
    steps[from].set(to, Math.min(seconds, steps[from].get(to) ?? Infinity));
  }

  for (let run = 0; callNode[runFirstCall[run]] < nodes; run++) {
    for (let call = runFirstCall[run]; call + 1 < runFirstCall[run + 1]; call++) {
      const before = call === runFirstCall[run] && runContinues[run] ? call - 1 : call;
      const here = leaving(callNode[call]);
      if (call > runFirstCall[run] || runContinues[run]) {
        join(reaching(callNode[before]), here, callDeparture[call] - callArrival[before]);
      }
      join(here, reaching(callNode[call + 1]), callArrival[call + 1] - callDeparture[call]);
    }
  }
  for (let visit = 0; visitNode[visit] < nodes; visit++) {
    const route = visitRoute[visit];
    const headways = periodHeadway.slice(route * DAY_TYPES.length, (route + 1) * DAY_TYPES.length);
    const wait = Math.min(NEVER, ...headways.filter(Boolean));
    join(leaving(visitNode[visit]), aboard(visit), wait);
    join(aboard(visit), reaching(visitNode[visit]), 0);
    if (visitRoute[visit + 1] === route) {
      join(aboard(visit), aboard(visit + 1), visitOffset[visit + 1] - visitOffset[visit]);
    }
  }
  for (let node = 0; node < nodes; node++) {
    const end = nodeFirstOnward[node + 1];
    for (let link = nodeFirstOnward[node]; link < end && onwardNode[link] < nodes; link++) {
      join(reaching(node), leaving(onwardNode[link]), onwardSeconds[link] + LATE_AT_TRANSFER);
    }
  }

  const targets = steps.map((from) => [...from.keys()]);
  return {
    first: starts(targets),
    next: Int32Array.from(targets.flat()),
    seconds: Int32Array.from(steps.flatMap((from) => [...from.values()])),
  };
}

function leastSeconds({ first, next, seconds }: Graph, origins: number[]): Int32Array {
  const least = new Int32Array(first.length).fill(NEVER);
  const queue = new FlatQueue<number>();
  for (const origin of origins) queue.push(origin, (least[origin] = 0));
  while (queue.length > 0) {
    const time = queue.peekValue()!;
    const state = queue.pop()!;
    if (time > least[state]) continue;
    for (let step = first[state]; step < first[state + 1]; step++) {
      const total = time + seconds[step];
      if (total < least[next[step]]) queue.push(next[step], (least[next[step]] = total));
    }
  }
  return least;
}

/** From each zone to each zone, using only the nodes that `nodeZone` lists. */
export function leastMinutes(network: Network, nodeZone: Column, zones: number): Uint8Array {
  const graph = quickestSteps(network, nodeZone.length);
  const table = new Uint8Array(zones * zones).fill(NO_WAY);
  occurrences(nodeZone, zones).forEach((members, zone) => {
    const least = leastSeconds(graph, members.map(leaving));
    for (let node = 0; node < nodeZone.length; node++) {
      const cell = zone * zones + nodeZone[node];
      const seconds = least[reaching(node)];
      if (seconds < NEVER)
        table[cell] = Math.min(table[cell], NO_WAY - 1, Math.floor(seconds / 60));
    }
  });
  return table;
}

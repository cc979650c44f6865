import FlatQueue from 'flatqueue';
import { LATE_AT_TRANSFER } from '../../../functions/src/travel/transit/allowances';
import type {
  LeastMinutes,
  LinkArrays,
  RunArrays,
} from '../../../functions/src/travel/transit/pack';
import { groupBy } from '../../groupBy';

const MOST_MINUTES = 255;

/** For each state, the quickest way to each next one. A node has two: leaving it and reaching it. */
type Graph = [next: number, seconds: number][][];
const leaving = (node: number): number => 2 * node;
const reaching = (node: number): number => 2 * node + 1;

function railGraphs(arrays: RunArrays & LinkArrays, railNodes: number): Graph[] {
  const { runFirstCall, runContinues, callNode, callArrival, callDeparture } = arrays;
  const { nodeFirstOnward, onwardNode, onwardSeconds } = arrays;
  const [onward, backward] = [0, 1].map(() =>
    Array.from({ length: 2 * railNodes }, () => new Map<number, number>()),
  );
  function join(from: number, to: number, seconds: number): void {
    if (seconds >= (onward[from].get(to) ?? Infinity)) return;
    onward[from].set(to, seconds);
    backward[to].set(from, seconds);
  }
  const stay = (call: number, next: number): void =>
    join(
      reaching(callNode[call]),
      leaving(callNode[next]),
      callDeparture[next] - callArrival[call],
    );

  for (let run = 0; callNode[runFirstCall[run]] < railNodes; run++) {
    const [first, last] = [runFirstCall[run], runFirstCall[run + 1] - 1];
    if (runContinues[run]) stay(first - 1, first);
    for (let call = first; call < last; call++) {
      if (call > first) stay(call, call);
      const seconds = callArrival[call + 1] - callDeparture[call];
      join(leaving(callNode[call]), reaching(callNode[call + 1]), seconds);
    }
  }
  for (let node = 0; node < railNodes; node++) {
    for (let link = nodeFirstOnward[node]; link < nodeFirstOnward[node + 1]; link++) {
      if (onwardNode[link] >= railNodes) break;
      join(reaching(node), leaving(onwardNode[link]), onwardSeconds[link] + LATE_AT_TRANSFER);
    }
  }
  return [onward, backward].map((graph) => graph.map((edges) => [...edges]));
}

function leastSeconds(graph: Graph, starts: number[]): Int32Array {
  const seconds = new Int32Array(graph.length).fill(MOST_MINUTES * 60);
  const queue = new FlatQueue<number>();
  for (const start of starts) queue.push(start, (seconds[start] = 0));
  for (let state = queue.pop(); state !== undefined; state = queue.pop()) {
    for (const [next, cost] of graph[state]) {
      const total = seconds[state] + cost;
      if (total < seconds[next]) queue.push(next, (seconds[next] = total));
    }
  }
  return seconds;
}

export function packLeastMinutes(
  arrays: RunArrays & LinkArrays,
  railNodeStops: Int32Array,
  stopCount: number,
): LeastMinutes {
  const nodes = railNodeStops.length;
  const [onward, backward] = railGraphs(arrays, nodes);
  const platforms = [...groupBy(railNodeStops.keys(), (node) => railNodeStops[node])];
  const stopRailRow = new Int32Array(stopCount);
  const leastMinutesFrom = new Uint8Array(platforms.length * nodes);
  const leastMinutesTo = leastMinutesFrom.slice();

  platforms.forEach(([stop, sides], row) => {
    stopRailRow[stop] = row;
    const from = leastSeconds(onward, sides.map(leaving));
    const to = leastSeconds(backward, sides.map(reaching));
    for (let node = 0; node < nodes; node++) {
      leastMinutesFrom[row * nodes + node] = Math.floor(from[reaching(node)] / 60);
      leastMinutesTo[row * nodes + node] = Math.floor(to[leaving(node)] / 60);
    }
  });
  return { stopRailRow, leastMinutesFrom, leastMinutesTo };
}

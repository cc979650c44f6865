import FlatQueue from 'flatqueue';
import type { Graph } from '../../functions/src/travel/road/network/network';

/** The least cost from the start to each state, with no shortcuts of any kind. */
export function dijkstra<State>(start: State, stepsFrom: (state: State) => [State, number][]) {
  const costs = new Map<State, number>();
  const queue = new FlatQueue<State>();
  queue.push(start, 0);
  while (queue.length > 0) {
    const cost = queue.peekValue()!;
    const state = queue.pop()!;
    if (costs.has(state)) continue;
    costs.set(state, cost);
    for (const [next, step] of stepsFrom(state))
      if (!costs.has(next)) queue.push(next, cost + step);
  }
  return costs;
}

export function secondsFromNode(graph: Graph, paces: ArrayLike<number>, start: number) {
  return dijkstra(start, (node) => {
    const steps: [number, number][] = [];
    for (let arc = graph.firstArc[node]; arc < graph.firstArc[node + 1]; arc++) {
      steps.push([graph.head[arc], graph.meters[arc] * paces[graph.profile[arc]]]);
    }
    return steps;
  });
}

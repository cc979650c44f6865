import { GATES } from '../../functions/src/travel/road/landmarks';
import type { RoadPack } from '../../functions/src/travel/road/pack';
import type { Draft } from './network/draft';

/** A search runs through the nodes between hubs in no order, which pays only while they are few. */
const MOST_NODES_BEHIND = 60;

/**
 * Takes out dead ends, bends and small junctions one by one, joining their neighbours. The nodes
 * that remain are the hubs, and a node's gates are the hubs that its neighbours then led to.
 */
export function findHubs({
  points,
  arcs,
}: Draft): Pick<RoadPack['arrays'], 'isHub' | 'hubNode' | 'gates'> {
  const neighbours = points.map((): number[] => []);
  function join(a: number, b: number): void {
    if (a === b || neighbours[a].includes(b)) return;
    neighbours[a].push(b);
    neighbours[b].push(a);
  }
  for (const { tail, head } of arcs) join(tail, head);

  const isHub = new Uint8Array(points.length).fill(1);
  const behind = new Uint32Array(points.length);
  const takenOut: number[] = [];
  for (let degree = 1; degree <= GATES; degree++) {
    const candidates = [...points.keys()];
    for (const node of candidates) {
      const around = neighbours[node];
      if (!isHub[node] || around.length === 0 || around.length > degree) continue;
      if (behind[node] > MOST_NODES_BEHIND) continue;
      isHub[node] = 0;
      takenOut.push(node);
      for (const other of around) {
        neighbours[other].splice(neighbours[other].indexOf(node), 1);
        for (const third of around) join(other, third);
        behind[other] += behind[node] + 1;
        candidates.push(other);
      }
    }
  }

  const hubNode = new Uint32Array(points.keys()).filter((node) => isHub[node]);
  const gates = new Uint32Array(points.length * GATES);
  const gatesOf = (node: number): Uint32Array => gates.subarray(node * GATES, (node + 1) * GATES);
  hubNode.forEach((node, hub) => gatesOf(node).fill(hub));
  for (const node of takenOut.reverse()) {
    const hubs = [...new Set(neighbours[node].flatMap((other) => [...gatesOf(other)]))];
    gatesOf(node).fill(hubs[0]).set(hubs);
  }
  return { isHub, hubNode, gates };
}

import FlatQueue from 'flatqueue';
import type { Graph } from './network';
import type { Snap } from './snap';

/** Seconds per metre. */
export interface Paces {
  byProfile: Float32Array;
  /** Over the straight gap between a point and its arc. */
  gap: number;
}

/** Its arcs include those of the start and the goal, which it covers only in part. */
export interface Path {
  start: Snap;
  goal: Snap;
  arcs: number[];
  seconds: number;
}

/** Seconds from a node to the goal. The path found is the quickest if this never overstates them. */
export type Remaining = (node: number) => number;

interface Finish {
  seconds: number;
  goal?: Snap;
  /** Set when the goal lies ahead on the start's own arc. */
  start?: Snap;
}

const UNGUIDED: Remaining = () => 0;
const SETTLED = 1;
const BEFORE_GOAL = 2;

/** A* over a graph. It keeps its working arrays, so a search costs only the nodes it reaches. */
export class Search {
  /** From the last search's start to each node, `Infinity` where it did not reach. */
  readonly seconds: Float64Array;
  /** The node before, or the complement of a start's index. */
  private readonly previous: Int32Array;
  private readonly arcInto: Uint32Array;
  private readonly flags: Uint8Array;
  private readonly reached: Uint32Array;
  private reachedCount = 0;
  private readonly queue = new FlatQueue<number>();

  constructor(private readonly graph: Graph) {
    const nodes = graph.firstArc.length - 1;
    this.seconds = new Float64Array(nodes).fill(Infinity);
    this.previous = new Int32Array(nodes);
    this.arcInto = new Uint32Array(nodes);
    this.flags = new Uint8Array(nodes);
    this.reached = new Uint32Array(nodes);
  }

  quickest(starts: Snap[], goals: Snap[], paces: Paces, remaining: Remaining): Path | undefined {
    this.beginAt(starts, paces, remaining);
    for (const { tail } of goals) this.flags[tail] |= BEFORE_GOAL;
    let finish = this.bestFinish(starts, goals, paces);
    while (this.settleUntilGoal(finish.seconds, paces.byProfile, remaining)) {
      finish = this.bestFinish(starts, goals, paces);
    }
    for (const { tail } of goals) this.flags[tail] = 0;

    const { seconds, goal, start } = finish;
    if (!goal) return undefined;
    const arcs = [goal.arc];
    if (start) return { start, goal, arcs, seconds };
    let node = goal.tail;
    for (; node >= 0; node = this.previous[node]) arcs.push(this.arcInto[node]);
    return { start: starts[~node], goal, arcs: arcs.reverse(), seconds };
  }

  /** Seconds to each target, or `Infinity` where that is over the limit. */
  secondsToEach(starts: Snap[], targets: Snap[][], paces: Paces, maxSeconds: number): number[] {
    this.beginAt(starts, paces, UNGUIDED);
    this.settleUntilGoal(maxSeconds, paces.byProfile, UNGUIDED);
    return targets.map((goals) => {
      const { seconds } = this.bestFinish(starts, goals, paces);
      return seconds <= maxSeconds ? seconds : Infinity;
    });
  }

  /** Fills `seconds` for the whole graph. */
  spreadFrom(node: number, pace: Float32Array): void {
    this.clear();
    this.reach(node, 0, ~0, 0, UNGUIDED);
    this.settleUntilGoal(Infinity, pace, UNGUIDED);
  }

  private clear(): void {
    for (let i = 0; i < this.reachedCount; i++) this.seconds[this.reached[i]] = Infinity;
    this.reachedCount = 0;
    this.queue.clear();
  }

  private arcSeconds(arc: number, paces: Paces): number {
    return this.graph.meters[arc] * paces.byProfile[this.graph.profile[arc]];
  }

  private beginAt(starts: Snap[], paces: Paces, remaining: Remaining): void {
    this.clear();
    starts.forEach(({ arc, along, gapMeters }, index) => {
      const node = this.graph.head[arc];
      const seconds = gapMeters * paces.gap + (1 - along) * this.arcSeconds(arc, paces);
      if (seconds < this.seconds[node]) this.reach(node, seconds, ~index, arc, remaining);
    });
  }

  private reach(
    node: number,
    seconds: number,
    from: number,
    arc: number,
    remaining: Remaining,
  ): void {
    if (this.seconds[node] === Infinity) this.reached[this.reachedCount++] = node;
    this.seconds[node] = seconds;
    this.previous[node] = from;
    this.arcInto[node] = arc;
    this.flags[node] &= ~SETTLED;
    this.queue.push(node, seconds + remaining(node));
  }

  /** True on settling a node before a goal; false when nothing under the limit is left. */
  private settleUntilGoal(limit: number, pace: Float32Array, remaining: Remaining): boolean {
    const { firstArc, head, meters, profile } = this.graph;
    const { seconds, flags, queue } = this;
    while ((queue.peekValue() ?? Infinity) < limit) {
      const node = queue.pop() as number;
      if (flags[node] & SETTLED) continue;
      flags[node] |= SETTLED;
      for (let arc = firstArc[node], end = firstArc[node + 1]; arc < end; arc++) {
        const arrival = seconds[node] + meters[arc] * pace[profile[arc]];
        if (arrival < seconds[head[arc]]) this.reach(head[arc], arrival, node, arc, remaining);
      }
      if (flags[node] & BEFORE_GOAL) return true;
    }
    return false;
  }

  private bestFinish(starts: Snap[], goals: Snap[], paces: Paces): Finish {
    let best: Finish = { seconds: Infinity };
    for (const goal of goals) {
      const arcSeconds = this.arcSeconds(goal.arc, paces);
      const fromTail = goal.along * arcSeconds + goal.gapMeters * paces.gap;
      const seconds = this.seconds[goal.tail] + fromTail;
      if (seconds < best.seconds) best = { seconds, goal };
      for (const start of starts) {
        if (start.arc !== goal.arc || start.along > goal.along) continue;
        const direct = start.gapMeters * paces.gap + (fromTail - start.along * arcSeconds);
        if (direct < best.seconds) best = { seconds: direct, goal, start };
      }
    }
    return best;
  }
}

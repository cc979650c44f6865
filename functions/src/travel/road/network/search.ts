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

export interface Guide {
  /** Seconds from a node to the goal. The path found is the quickest if this never overstates them. */
  remaining(node: number): number;
  /** 1 for the nodes it can be asked about, if not all. The search runs straight through the rest. */
  knows?: Uint8Array;
  /** It overstates on purpose, so the search keeps the first way that it settles to each node. */
  isGreedy?: boolean;
}

interface Finish {
  seconds: number;
  goal?: Snap;
  /** Set when the goal lies ahead on the start's own arc. */
  start?: Snap;
}

const UNGUIDED: Guide = { remaining: () => 0 };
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
  /** Nodes that skip the queue. */
  private readonly passing: number[] = [];
  private guide = UNGUIDED;

  constructor(private readonly graph: Graph) {
    const nodes = graph.firstArc.length - 1;
    this.seconds = new Float64Array(nodes).fill(Infinity);
    this.previous = new Int32Array(nodes);
    this.arcInto = new Uint32Array(nodes);
    this.flags = new Uint8Array(nodes);
    this.reached = new Uint32Array(nodes);
  }

  quickest(starts: Snap[], goals: Snap[], paces: Paces, guide: Guide): Path | undefined {
    this.beginAt(starts, paces, guide);
    const { seconds, goal, start } = this.finishAt(starts, goals, paces);
    if (!goal) return undefined;
    const arcs = [goal.arc];
    if (start) return { start, goal, arcs, seconds };
    let node = goal.tail;
    for (; node >= 0; node = this.previous[node]) arcs.push(this.arcInto[node]);
    return { start: starts[~node], goal, arcs: arcs.reverse(), seconds };
  }

  secondsFrom(node: number, goals: Snap[], paces: Paces): number {
    this.beginAtNode(node);
    return this.finishAt([], goals, paces).seconds;
  }

  /** Seconds to each target, or `Infinity` where that is over the limit. */
  secondsToEach(starts: Snap[], targets: Snap[][], paces: Paces, maxSeconds: number): number[] {
    this.beginAt(starts, paces, UNGUIDED);
    const tails = new Set<number>();
    for (const goals of targets) for (const { tail } of goals) tails.add(tail);
    for (const tail of tails) this.flags[tail] |= BEFORE_GOAL;
    let unsettled = tails.size;
    while (unsettled > 0 && this.settleUntilGoal(maxSeconds, paces.byProfile)) unsettled--;
    for (const tail of tails) this.flags[tail] = 0;
    return targets.map((goals) => {
      const { seconds } = this.bestFinish(starts, goals, paces);
      return seconds <= maxSeconds ? seconds : Infinity;
    });
  }

  /** Fills `seconds` for the whole graph. */
  spreadFrom(node: number, pace: Float32Array): void {
    this.beginAtNode(node);
    this.settleUntilGoal(Infinity, pace);
  }

  private reset(guide: Guide): void {
    for (let i = 0; i < this.reachedCount; i++) this.seconds[this.reached[i]] = Infinity;
    this.reachedCount = 0;
    this.queue.clear();
    this.guide = guide;
  }

  private arcSeconds(arc: number, paces: Paces): number {
    return this.graph.meters[arc] * paces.byProfile[this.graph.profile[arc]];
  }

  private beginAtNode(node: number): void {
    this.reset(UNGUIDED);
    this.reach(node, 0, ~0, 0);
  }

  private beginAt(starts: Snap[], paces: Paces, guide: Guide): void {
    this.reset(guide);
    starts.forEach(({ arc, along, gapMeters }, index) => {
      const node = this.graph.head[arc];
      const seconds = gapMeters * paces.gap + (1 - along) * this.arcSeconds(arc, paces);
      if (seconds < this.seconds[node]) this.reach(node, seconds, ~index, arc);
    });
  }

  private finishAt(starts: Snap[], goals: Snap[], paces: Paces): Finish {
    for (const { tail } of goals) this.flags[tail] |= BEFORE_GOAL;
    let finish: Finish;
    do finish = this.bestFinish(starts, goals, paces);
    while (this.settleUntilGoal(finish.seconds, paces.byProfile));
    for (const { tail } of goals) this.flags[tail] = 0;
    return finish;
  }

  private reach(node: number, seconds: number, from: number, arc: number): void {
    if (this.seconds[node] === Infinity) this.reached[this.reachedCount++] = node;
    else if (this.guide.isGreedy && this.flags[node] & SETTLED) return;
    this.seconds[node] = seconds;
    this.previous[node] = from;
    this.arcInto[node] = arc;
    this.flags[node] &= ~SETTLED;
    if (this.guide.knows?.[node] === 0) this.passing.push(node);
    else this.queue.push(node, seconds + this.guide.remaining(node));
  }

  /** True on settling a node before a goal; false when nothing under the limit is left. */
  private settleUntilGoal(limit: number, pace: Float32Array): boolean {
    const { firstArc, head, meters, profile } = this.graph;
    const { seconds, flags, queue, passing } = this;
    while (passing.length > 0 || (queue.length > 0 && (queue.peekValue() as number) < limit)) {
      const node = (passing.length > 0 ? passing.pop() : queue.pop()) as number;
      if (flags[node] & SETTLED) continue;
      flags[node] |= SETTLED;
      for (let arc = firstArc[node], end = firstArc[node + 1]; arc < end; arc++) {
        const arrival = seconds[node] + meters[arc] * pace[profile[arc]];
        if (arrival < seconds[head[arc]]) this.reach(head[arc], arrival, node, arc);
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

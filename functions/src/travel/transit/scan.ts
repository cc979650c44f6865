import FlatQueue from 'flatqueue';
import { LATE_AT_TRANSFER } from './allowances';
import { FORWARD, NEVER, type Direction } from './connections';
import { Headways, type HeadwayRider } from './headways';
import type { TransitPack } from './pack';
import { Remaining } from './remaining';
import type { DayConnections, Timeline } from './timeline';

/** The seconds between one end of the trip and each node near it. */
export type Reach = Map<number, number>;

/** Times are in the search's direction: negated when it runs backwards. */
interface Search {
  timeline: Timeline;
  direction: Direction;
  start: number;
  limit: number;
  sources: Reach;
  targets: Reach;
  /** Nodes from this one on are left out. */
  nodes: number;
}

/** A task is a connection, its service day and whether it is ridden, or a node's complement. */
const DAY_BITS = 3;
const DAY_MASK = 2 ** DAY_BITS - 1;
/** A task may run this many seconds ahead of its turn, which is cheaper than queueing each step. */
const RUN_AHEAD = 240;

/**
 * Finds the earliest arrival, with any number of rides. It scans only the connections that the
 * rider can be on, in the order of the earliest time at which each could lead to a target.
 */
export class Scan implements HeadwayRider {
  /** The earliest time at which one can board at each node. */
  readonly ready: Int32Array;
  /** The earliest time at which a ride ends at each node. */
  readonly arrived: Int32Array;
  nodes = 0;

  private readonly toTarget: Int32Array;
  private readonly remaining: Remaining;
  private readonly headways: Headways;
  private readonly tasks = new FlatQueue<number>();
  private days: DayConnections[] = [];
  private direction: Direction = FORWARD;
  private mark = 0;
  private best = NEVER;
  private limit = NEVER;

  constructor(private readonly pack: TransitPack) {
    this.ready = new Int32Array(pack.arrays.nodeStop.length);
    this.arrived = this.ready.slice();
    this.toTarget = this.ready.slice();
    this.remaining = new Remaining(pack);
    this.headways = new Headways(pack.arrays);
  }

  /** Afterwards the labels hold for every journey that ends within the result's minute. */
  earliest(search: Search): number | undefined {
    const { tasks } = this;
    this.reset(search);
    for (const [node, seconds] of search.targets) this.toTarget[node] = seconds;
    for (const [node, seconds] of search.sources) this.reach(node, search.start + seconds);

    while (tasks.length > 0 && tasks.peekValue()! <= this.limit) {
      const turn = tasks.peekValue()!;
      const task = tasks.pop()!;
      if (task < 0) this.board(~task, turn);
      else this.follow(task >> (DAY_BITS + 1), (task >> 1) & DAY_MASK, (task & 1) === 1, turn);
    }
    return this.best <= search.limit ? this.best : undefined;
  }

  alight(visit: number, time: number): void {
    const node = this.pack.arrays.visitNode[visit];
    if (time < this.arrived[node]) this.arrive(node, time);
  }

  private reset({ timeline, direction, start, limit, nodes, targets }: Search): void {
    this.days = timeline.between(start, limit, direction);
    this.direction = direction;
    this.mark = (this.mark + DAY_MASK + 1) | 0;
    this.nodes = nodes;
    this.best = NEVER;
    this.limit = limit;
    this.ready.fill(NEVER, 0, nodes);
    this.arrived.fill(NEVER, 0, nodes);
    this.toTarget.fill(NEVER, 0, nodes);
    this.tasks.clear();
    this.remaining.aim(targets, direction, nodes);
    if (nodes > this.pack.meta.firstHeadwayNode) this.headways.reset(direction, timeline.days);
  }

  private board(node: number, turn: number): void {
    const time = this.ready[node];
    if (time + this.remaining.from(node) < turn) return;
    if (node >= this.pack.meta.firstHeadwayNode) {
      return this.headways.rideFrom(node, time, this.limit, this);
    }
    for (let day = 0; day < this.days.length; day++) {
      const { connections, shift } = this.days[day];
      this.follow(connections.firstFrom(node, time - shift), day, false, turn);
    }
  }

  /** Stays on a vehicle from this connection on or, if not `riding`, takes each from its node. */
  private follow(at: number, day: number, riding: boolean, turn: number): void {
    const { connections, shift, replaced } = this.days[day];
    for (;;) {
      const soonest = shift + connections.start(at) + this.remaining.from(connections.from(at));
      if (soonest > this.limit) return;
      if (soonest > turn + RUN_AHEAD) {
        return this.tasks.push((((at << DAY_BITS) | day) << 1) | (riding ? 1 : 0), soonest);
      }
      if (!connections.claim(at, riding, this.mark + day)) return;
      if (riding) {
        const end = shift + connections.end(at);
        if (end < this.arrived[connections.to(at)]) this.arrive(connections.to(at), end);
        at = connections.nextOfVehicle(at);
      } else {
        if (!replaced?.[connections.call(at)]) this.follow(at, day, true, turn);
        at = connections.nextAtNode(at);
      }
    }
  }

  private arrive(node: number, time: number): void {
    this.arrived[node] = time;
    const atTarget = time + this.toTarget[node];
    if (atTarget <= this.limit && atTarget < this.best) {
      this.best = atTarget;
      this.limit = (Math.ceil(atTarget / 60) * 60) | 0;
    }

    const { arrays } = this.pack;
    const forward = this.direction > 0;
    const first = forward ? arrays.nodeFirstOnward : arrays.nodeFirstBackward;
    const other = forward ? arrays.onwardNode : arrays.backwardNode;
    const seconds = forward ? arrays.onwardSeconds : arrays.backwardSeconds;
    const walkFrom = time + LATE_AT_TRANSFER;
    for (let link = first[node]; link < first[node + 1] && other[link] < this.nodes; link++) {
      this.reach(other[link], walkFrom + seconds[link]);
    }
  }

  private reach(node: number, time: number): void {
    if (time >= this.ready[node]) return;
    const soonest = time + this.remaining.from(node);
    if (soonest > this.limit) return;
    this.ready[node] = time;
    this.tasks.push(~node, soonest);
  }
}

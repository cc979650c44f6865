import FlatQueue from 'flatqueue';
import { LATE_AT_TRANSFER } from './allowances';
import { HOUR_SECONDS } from './calendar';
import {
  END,
  FIELDS,
  firstStartingAt,
  FORWARD,
  FROM,
  NEVER,
  START,
  TO,
  VEHICLE,
  type Direction,
} from './connections';
import { Headways, type HeadwayRider } from './headways';
import type { TransitPack } from './pack';
import type { Timeline } from './timeline';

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

/** The connections of one hour that could be ridden: `ridden[from]` up to `ridden[until]`. */
interface RiddenHour {
  connections: Int32Array;
  base: number;
  from: number;
  until: number;
}

/**
 * The connection scan: the earliest arrival, with any number of rides. Headway routes have no
 * connections, so their stops wait in a queue that is served as the scan's clock passes them.
 */
export class Scan implements HeadwayRider {
  /** The earliest time at which one can board at each node. */
  readonly ready: Int32Array;
  /** The earliest time at which a ride ends at each node. */
  readonly arrived: Int32Array;
  ridden = new Int32Array(0);
  hours: RiddenHour[] = [];
  nodes = 0;

  private readonly toTarget: Int32Array;
  private readonly aboard: Uint8Array;
  private readonly headways: Headways;
  private readonly busStops = new FlatQueue<number>();
  private firstLink: Int32Array;
  private linkNode: Int32Array;
  private linkSeconds: Int32Array;
  private best = NEVER;
  private limit = NEVER;

  constructor(private readonly pack: TransitPack) {
    const { arrays } = pack;
    this.ready = new Int32Array(arrays.nodeStop.length);
    this.arrived = this.ready.slice();
    this.toTarget = this.ready.slice();
    this.aboard = new Uint8Array(arrays.runLine.length);
    this.headways = new Headways(arrays);
    this.firstLink = this.linkNode = this.linkSeconds = this.ridden;
  }

  /** Afterwards the labels are complete up to the end of the minute in which the result falls. */
  earliest(search: Search): number | undefined {
    const { timeline, direction, start } = search;
    this.reset(search);
    for (const [node, seconds] of search.targets) this.toTarget[node] = seconds;
    for (const [node, seconds] of search.sources) this.reach(node, start + seconds);

    for (let hour = Math.floor((direction * start) / HOUR_SECONDS); ; hour += direction) {
      const base = (direction * hour * HOUR_SECONDS) | 0;
      if (Math.min(base, base + direction * HOUR_SECONDS) > this.limit) break;
      this.scanHour(timeline.connections(hour, direction), base, start);
    }
    this.rideBusesBefore(NEVER);
    return this.best <= search.limit ? this.best : undefined;
  }

  alight(visit: number, time: number): void {
    const node = this.pack.arrays.visitNode[visit];
    if (time < this.arrived[node]) this.arrive(node, time);
  }

  private reset({ timeline, direction, limit, nodes }: Search): void {
    const { arrays, meta } = this.pack;
    const forward = direction === FORWARD;
    this.firstLink = forward ? arrays.nodeFirstOnward : arrays.nodeFirstBackward;
    this.linkNode = forward ? arrays.onwardNode : arrays.backwardNode;
    this.linkSeconds = forward ? arrays.onwardSeconds : arrays.backwardSeconds;
    this.nodes = nodes;
    this.best = NEVER;
    this.limit = limit | 0;
    this.hours = [];
    // Timetabled buses are scanned even when left out, and must find nobody waiting.
    this.ready.fill(NEVER, 0, Math.max(nodes, meta.firstHeadwayNode));
    this.arrived.fill(NEVER, 0, nodes);
    this.toTarget.fill(NEVER, 0, nodes);
    this.aboard.fill(0);
    this.busStops.clear();
    if (nodes > meta.firstHeadwayNode) this.headways.reset(direction, timeline.days);
  }

  private scanHour(connections: Int32Array, base: number, start: number): void {
    const from = this.hours.at(-1)?.until ?? 0;
    const needed = from + connections.length / FIELDS;
    if (needed > this.ridden.length) {
      const larger = new Int32Array(2 * needed);
      larger.set(this.ridden);
      this.ridden = larger;
    }

    const { ready, arrived, aboard, ridden } = this;
    let until = from;
    let pause = this.nextPause();
    for (
      let at = firstStartingAt(connections, start - base);
      at < connections.length;
      at += FIELDS
    ) {
      const time = base + connections[at + START];
      if (time > pause) {
        this.rideBusesBefore(time);
        if (time > this.limit) break;
        pause = this.nextPause();
      }
      const vehicle = connections[at + VEHICLE];
      if (aboard[vehicle] === 0) {
        if (ready[connections[at + FROM]] > time) continue;
        aboard[vehicle] = 1;
      }
      ridden[until++] = at;
      const end = base + connections[at + END];
      if (end < arrived[connections[at + TO]]) {
        this.arrive(connections[at + TO], end);
        pause = this.nextPause();
      }
    }
    this.hours.push({ connections, base, from, until });
  }

  private nextPause(): number {
    return Math.min(this.limit, this.busStops.peekValue() ?? NEVER) | 0;
  }

  private rideBusesBefore(time: number): void {
    const { busStops } = this;
    while ((busStops.peekValue() ?? NEVER) < Math.min(time, this.limit)) {
      const ready = busStops.peekValue();
      const node = busStops.pop()!;
      if (ready === this.ready[node]) this.headways.rideFrom(node, ready, this.limit, this);
    }
  }

  private arrive(node: number, time: number): void {
    this.arrived[node] = time;
    const atTarget = time + this.toTarget[node];
    if (atTarget <= this.limit && atTarget < this.best) {
      this.best = atTarget;
      this.limit = (Math.ceil(atTarget / 60) * 60) | 0;
    }
    const { firstLink, linkNode, linkSeconds, nodes } = this;
    const end = firstLink[node + 1];
    const walkFrom = time + LATE_AT_TRANSFER;
    for (let link = firstLink[node]; link < end && linkNode[link] < nodes; link++) {
      this.reach(linkNode[link], walkFrom + linkSeconds[link]);
    }
  }

  private reach(node: number, time: number): void {
    if (time >= this.ready[node] || time > this.limit) return;
    this.ready[node] = time;
    if (node >= this.pack.meta.firstHeadwayNode) this.busStops.push(node, time);
  }
}

import { LATE_AT_TRANSFER } from './allowances';
import { FORWARD, NEVER } from './connections';
import { Headways, type HeadwayRider } from './headways';
import type { TransitPack } from './pack';
import type { Reach, Scan } from './scan';
import type { DayConnections, Timeline } from './timeline';

/** How a rider comes to stand at a node. */
interface Approach {
  /** When they are ready to board, on a bad day. */
  ready: number;
  /** The ride before, and the onward link walked from it. Both are absent on the first ride. */
  previous?: Ride;
  link?: number;
}

export interface Ride {
  approach: Approach;
  /** The calls at which the ride starts and ends or, with a headway, the visits. */
  from: number;
  to: number;
  /** When to be at the stop. */
  board: number;
  alight: number;
  /** 0 on a timetabled run. */
  headway: number;
}

interface Window {
  leave: number;
  deadline: number;
  origins: Reach;
  destinations: Reach;
  timeline: Timeline;
}

/**
 * Chooses among the journeys that a backward scan has shown to be in time: the fewest rides, then
 * the earliest arrival. Each round adds one ride, and keeps to where the scan says there is time.
 */
export class RideChooser implements HeadwayRider {
  private readonly ready: Int32Array;
  private readonly arrived: Int32Array;
  private readonly headways: Headways;
  private approaches = new Map<number, Approach>();
  private arrivals = new Map<number, Ride>();

  constructor(
    private readonly pack: TransitPack,
    private readonly backward: Scan,
  ) {
    this.ready = backward.ready.slice();
    this.arrived = backward.ready.slice();
    this.headways = new Headways(pack.arrays);
  }

  choose({ leave, deadline, origins, destinations, timeline }: Window): Ride[] {
    const { firstHeadwayNode } = this.pack.meta;
    const { nodes } = this.backward;
    this.ready.fill(NEVER, 0, nodes);
    this.arrived.fill(NEVER, 0, nodes);
    if (nodes > firstHeadwayNode) this.headways.reset(FORWARD, timeline.days);
    const days = timeline.between(leave, deadline, FORWARD);
    this.approaches = new Map();
    for (const [node, seconds] of origins) this.approach(node, leave + seconds);

    while (this.approaches.size > 0) {
      this.arrivals = new Map();
      for (const [node, approach] of this.approaches) {
        if (node >= firstHeadwayNode) this.headways.rideFrom(node, approach.ready, deadline, this);
        else for (const day of days) this.rideRuns(node, approach, day, deadline);
      }

      let last: Ride | undefined;
      let arrival = deadline + 1;
      for (const [node, ride] of this.arrivals) {
        const time = ride.alight + (destinations.get(node) ?? NEVER);
        if (time < arrival) [last, arrival] = [ride, time];
      }
      if (last) return ridesUpTo(last);
      this.transfer();
    }
    throw new Error('The backward scan found a journey that cannot be ridden forwards');
  }

  alight(to: number, alight: number, from: number, headway: number): void {
    const { visitNode, visitOffset } = this.pack.arrays;
    if (!this.improves(visitNode[to], alight)) return;
    const board = alight - (visitOffset[to] - visitOffset[from]) - headway;
    const approach = this.approaches.get(visitNode[from])!;
    this.arrive(visitNode[to], { approach, from, to, board, alight, headway });
  }

  private rideRuns(node: number, approach: Approach, day: DayConnections, deadline: number): void {
    const { connections, shift, replaced } = day;
    const latest = 0 - this.backward.arrived[node];
    let first = connections.firstFrom(node, approach.ready - shift);
    for (; shift + connections.start(first) <= latest; first = connections.nextAtNode(first)) {
      const board = shift + connections.start(first);
      const from = connections.call(first);
      if (replaced?.[from]) continue;
      let at = first;
      for (; shift + connections.start(at) <= deadline; at = connections.nextOfVehicle(at)) {
        const alight = shift + connections.end(at);
        if (!this.improves(connections.to(at), alight, board - approach.ready)) continue;
        const to = this.pack.arrays.callNode.indexOf(connections.to(at), connections.call(at) + 1);
        this.arrive(connections.to(at), { approach, from, to, board, alight, headway: 0 });
      }
    }
  }

  private transfer(): void {
    const { nodeFirstOnward, onwardNode, onwardSeconds } = this.pack.arrays;
    const { nodes } = this.backward;
    this.approaches = new Map();
    for (const [node, ride] of this.arrivals) {
      const end = nodeFirstOnward[node + 1];
      for (let link = nodeFirstOnward[node]; link < end && onwardNode[link] < nodes; link++) {
        const ready = ride.alight + LATE_AT_TRANSFER + onwardSeconds[link];
        this.approach(onwardNode[link], ready, ride, link);
      }
    }
  }

  private approach(node: number, ready: number, previous?: Ride, link?: number): void {
    if (ready >= this.ready[node] || ready + this.backward.arrived[node] > 0) return;
    this.ready[node] = ready;
    this.approaches.set(node, { ready, previous, link });
  }

  /** Of two ways to catch one train, the better has more time to `spare`. */
  private improves(node: number, time: number, spare = 0): boolean {
    if (time + this.backward.ready[node] > 0 || time > this.arrived[node]) return false;
    if (time < this.arrived[node]) return true;
    const rival = this.arrivals.get(node);
    return rival !== undefined && spare > rival.board - rival.approach.ready;
  }

  private arrive(node: number, ride: Ride): void {
    this.arrived[node] = ride.alight;
    this.arrivals.set(node, ride);
  }
}

function ridesUpTo(ride: Ride | undefined): Ride[] {
  return ride ? [...ridesUpTo(ride.approach.previous), ride] : [];
}

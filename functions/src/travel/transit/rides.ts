import { LATE_AT_TRANSFER } from './allowances';
import { CALL, END, FORWARD, FROM, NEVER, START, TO, VEHICLE } from './connections';
import { Headways, type HeadwayRider } from './headways';
import type { TransitPack } from './pack';
import type { Reach, Scan } from './scan';
import type { ServiceDay } from './timeline';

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
  days: ServiceDay[];
}

/**
 * Chooses among the journeys that a backward scan has shown to be in time: the fewest rides, then
 * the earliest arrival. Each round adds one ride, and looks only at what the scan could ride.
 */
export class RideChooser implements HeadwayRider {
  private readonly ready: Int32Array;
  private readonly arrived: Int32Array;
  /** For each vehicle boarded in this round, the most time to spare that it can be caught with. */
  private readonly spare: Int32Array;
  private readonly headways: Headways;
  private approaches = new Map<number, Approach>();
  private arrivals = new Map<number, Ride>();

  constructor(
    private readonly pack: TransitPack,
    private readonly backward: Scan,
  ) {
    this.ready = backward.ready.slice();
    this.arrived = backward.ready.slice();
    this.spare = new Int32Array(pack.arrays.runLine.length).fill(-1);
    this.headways = new Headways(pack.arrays);
  }

  choose({ leave, deadline, origins, destinations, days }: Window): Ride[] {
    const { firstHeadwayNode } = this.pack.meta;
    const { nodes } = this.backward;
    this.ready.fill(NEVER, 0, nodes);
    this.arrived.fill(NEVER, 0, nodes);
    if (nodes > firstHeadwayNode) this.headways.reset(FORWARD, days);
    this.approaches = new Map();
    for (const [node, seconds] of origins) this.approach(node, leave + seconds);

    while (this.approaches.size > 0) {
      this.arrivals = new Map();
      this.rideRuns();
      for (const [node, { ready }] of this.approaches) {
        if (node >= firstHeadwayNode) this.headways.rideFrom(node, ready, deadline, this);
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

  /** The scan's connections run backwards in time, so they are read from the end and mirrored. */
  private rideRuns(): void {
    const { ready, spare } = this;
    const { ridden, hours } = this.backward;
    const { callNode } = this.pack.arrays;
    const boardings = new Map<number, { from: number; board: number }>();

    for (let hour = hours.length - 1; hour >= 0; hour--) {
      const { connections, base, from: first, until } = hours[hour];
      for (let index = until - 1; index >= first; index--) {
        const at = ridden[index];
        const vehicle = connections[at + VEHICLE];
        const leaves = 0 - base - connections[at + END];
        const toSpare = leaves - ready[connections[at + TO]];
        if (toSpare > spare[vehicle] && this.approaches.has(connections[at + TO])) {
          spare[vehicle] = toSpare;
          boardings.set(vehicle, { from: connections[at + CALL], board: leaves });
        }
        if (spare[vehicle] < 0) continue;

        const node = connections[at + FROM];
        const alight = 0 - base - connections[at + START];
        if (!this.improves(node, alight)) continue;
        const { from, board } = boardings.get(vehicle)!;
        const approach = this.approaches.get(callNode[from])!;
        const to = callNode.indexOf(node, connections[at + CALL] + 1);
        this.arrive(node, { approach, from, to, board, alight, headway: 0 });
      }
    }
    for (const vehicle of boardings.keys()) spare[vehicle] = -1;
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

  private improves(node: number, time: number): boolean {
    return time < this.arrived[node] && time + this.backward.ready[node] <= 0;
  }

  private arrive(node: number, ride: Ride): void {
    this.arrived[node] = ride.alight;
    this.arrivals.set(node, ride);
  }
}

function ridesUpTo(ride: Ride | undefined): Ride[] {
  return ride ? [...ridesUpTo(ride.approach.previous), ride] : [];
}

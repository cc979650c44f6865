import { bisect } from '../../bisect';
import type { TransitPack } from './pack';

/** A search back from a deadline is a forward search on negated times, with every ride reversed. */
export type Direction = 1 | -1;
export const FORWARD = 1;
export const BACKWARD = -1;
/** Later than any time, and small enough that two of it add up to a machine integer. */
export const NEVER = 5e8;

/** One service day as a realtime feed has it. Times never run backwards along a vehicle. */
export interface LiveDay {
  callArrival: Int32Array;
  callDeparture: Int32Array;
  skippedCalls: Set<number>;
  cancelledRuns: Set<number>;
  /** The calls for which the feed has a time. */
  predictedCalls: Set<number>;
  /** 1 at every call of each vehicle that the feed mentions. */
  affectedCalls: Uint8Array;
}

// A connection's fields lie side by side, since the scan jumps about and pays for each cache line.
const START = 0;
const FROM = 1;
const END = 2;
const TO = 3;
const CALL = 4;
const RIDDEN = 5;
const AWAITED = 6;
const NEXT_AT_NODE = 7;
const FIELDS = 8;

/** Each vehicle's connections in order, with a row that never starts before and after. */
function listHops({ arrays }: TransitPack, running: boolean[], live?: LiveDay): Int32Array {
  const { runFirstCall, runService, runContinues, callNode, callArrival, callDeparture } = arrays;
  const expected = live ?? arrays;
  const isRunning = (run: number): boolean =>
    running[runService[run]] &&
    (!live || (live.affectedCalls[runFirstCall[run]] === 1 && !live.cancelledRuns.has(run)));
  const runs = [...runService.keys()].filter(isRunning);
  const calls = runs.reduce((sum, run) => sum + runFirstCall[run + 1] - runFirstCall[run], 0);
  const rows = new Int32Array((calls + 1) * FIELDS);
  let at = 0;
  const endVehicle = (): void => {
    rows[at + START] = NEVER;
    rows[at + END] = -NEVER;
    at += FIELDS;
  };

  endVehicle();
  for (const run of runs) {
    for (let call = -1, next = runFirstCall[run]; next < runFirstCall[run + 1]; next++) {
      if (live?.skippedCalls.has(next)) continue;
      if (call >= 0) {
        // A late train may make up time, so its delay counts on arriving and never on leaving.
        rows[at + START] = Math.min(callDeparture[call], expected.callDeparture[call]);
        rows[at + END] = Math.max(callArrival[next], expected.callArrival[next]);
        rows[at + FROM] = callNode[call];
        rows[at + TO] = callNode[next];
        rows[at + CALL] = call;
        at += FIELDS;
      }
      call = next;
    }
    if (!runContinues[run + 1] || !isRunning(run + 1)) endVehicle();
  }
  return rows.subarray(0, at);
}

function mirror(rows: Int32Array): Int32Array {
  const mirrored = new Int32Array(rows.length);
  for (let at = 0, to = rows.length - FIELDS; to >= 0; at += FIELDS, to -= FIELDS) {
    mirrored[to + START] = -rows[at + END];
    mirrored[to + END] = -rows[at + START];
    mirrored[to + FROM] = rows[at + TO];
    mirrored[to + TO] = rows[at + FROM];
    mirrored[to + CALL] = rows[at + CALL];
  }
  return mirrored;
}

/**
 * One service day's hops from node to node, in one direction, timed from that day's midnight.
 * With `live`, only those of the vehicles that it affects.
 */
export class Connections {
  private readonly rows: Int32Array;
  /** Each node's connections in order of time are `sorted[first[node]]` up to the next node's. */
  private readonly first: Int32Array;
  private readonly sorted: Int32Array;
  private readonly sortedStart: Int32Array;

  constructor(pack: TransitPack, direction: Direction, running: boolean[], live?: LiveDay) {
    const hops = listHops(pack, running, live);
    const rows = direction === FORWARD ? hops : mirror(hops);
    const first = new Int32Array(pack.meta.firstHeadwayNode + 1);
    for (let at = 0; at < rows.length; at += FIELDS) {
      if (rows[at + START] !== NEVER) first[rows[at + FROM] + 1]++;
    }
    for (let node = 1; node < first.length; node++) first[node] += first[node - 1];

    // Time and row share one number, so that the native sort can order them.
    const keys = new Float64Array(first.at(-1)!);
    const free = first.slice();
    for (let at = 0; at < rows.length; at += FIELDS) {
      if (rows[at + START] === NEVER) continue;
      keys[free[rows[at + FROM]]++] = rows[at + START] * rows.length + at;
    }
    this.sorted = new Int32Array(keys.length);
    this.sortedStart = new Int32Array(keys.length);
    for (let node = 0; node + 1 < first.length; node++) {
      keys.subarray(first[node], first[node + 1]).sort();
      for (let place = first[node]; place < first[node + 1]; place++) {
        this.sortedStart[place] = Math.floor(keys[place] / rows.length);
        this.sorted[place] = keys[place] - this.sortedStart[place] * rows.length;
        if (place > first[node]) rows[this.sorted[place - 1] + NEXT_AT_NODE] = this.sorted[place];
      }
    }
    this.rows = rows;
    this.first = first;
  }

  get bytes(): number {
    return this.rows.byteLength + 2 * this.sorted.byteLength;
  }

  /** Where there is no such connection, this and the two below give one that never starts. */
  firstFrom(node: number, time: number): number {
    const end = this.first[node + 1];
    const place = bisect(this.first[node], end, (at) => this.sortedStart[at] >= time);
    return place < end ? this.sorted[place] : 0;
  }

  nextAtNode(connection: number): number {
    return this.rows[connection + NEXT_AT_NODE];
  }

  nextOfVehicle(connection: number): number {
    return connection + FIELDS;
  }

  start(connection: number): number {
    return this.rows[connection + START];
  }

  end(connection: number): number {
    return this.rows[connection + END];
  }

  from(connection: number): number {
    return this.rows[connection + FROM];
  }

  to(connection: number): number {
    return this.rows[connection + TO];
  }

  /** The call that the vehicle leaves, whatever the search's direction. */
  call(connection: number): number {
    return this.rows[connection + CALL];
  }

  /** Whether this is the first time that the search with this mark rides, or awaits, it. */
  claim(connection: number, riding: boolean, mark: number): boolean {
    const field = connection + (riding ? RIDDEN : AWAITED);
    if (this.rows[field] === mark) return false;
    this.rows[field] = mark;
    return true;
  }
}

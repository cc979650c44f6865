import { HOUR_SECONDS } from './calendar';
import type { TransitPack } from './pack';

/** A search back from a deadline is a forward search on negated times, with every ride reversed. */
export type Direction = 1 | -1;
export const FORWARD = 1;
export const BACKWARD = -1;
/** Later than any time, and small enough to stay a machine integer when a walk is added. */
export const NEVER = 1e9;

// A connection is one vehicle's hop between two calls: these fields, in the search's direction.
export const START = 0;
export const FROM = 1;
export const VEHICLE = 2;
export const END = 3;
export const TO = 4;
/** The call that the hop leaves, in real time. */
export const CALL = 5;
export const FIELDS = 6;

/** A run that a feed puts further from its timetable counts as cancelled. */
export const LONGEST_DELAY = 3 * HOUR_SECONDS;

/** One service day as a realtime feed has it. Times never run backwards along a vehicle. */
export interface LiveDay {
  callArrival: Int32Array;
  callDeparture: Int32Array;
  skippedCalls: Set<number>;
  cancelledRuns: Set<number>;
  /** The calls for which the feed has a time. */
  predictedCalls: Set<number>;
}

export interface ServiceHour {
  /** Whether each of the pack's services runs that day. */
  running: boolean[];
  live?: LiveDay;
  /** The hour's start, in seconds from that day's midnight. */
  from: number;
}

function collect(pack: TransitPack, hour: ServiceHour, direction: Direction, into: number[]): void {
  const { runFirstCall, runService, runContinues, callNode, callArrival, callDeparture } =
    pack.arrays;
  const { running, live, from } = hour;
  const expected = live ?? pack.arrays;
  // A late train may make up time, so its delay counts when it arrives and never when it leaves.
  const leaves = (call: number): number =>
    Math.min(callDeparture[call], expected.callDeparture[call]) - from;
  const arrives = (call: number): number =>
    Math.max(callArrival[call], expected.callArrival[call]) - from;

  let vehicle = -1;
  for (let run = 0; run < runService.length; run++) {
    if (!running[runService[run]] || live?.cancelledRuns.has(run)) {
      vehicle = -1;
      continue;
    }
    if (vehicle < 0 || !runContinues[run]) vehicle = run;
    const last = runFirstCall[run + 1] - 1;
    if (leaves(runFirstCall[run]) >= HOUR_SECONDS || arrives(last) < 0) continue;

    for (let call = -1, next = runFirstCall[run]; next <= last; next++) {
      if (live?.skippedCalls.has(next)) continue;
      if (call >= 0) {
        const start = direction === FORWARD ? leaves(call) : arrives(next);
        if (start >= HOUR_SECONDS) break;
        if (start >= 0 && direction === FORWARD) {
          into.push(start, callNode[call], vehicle, arrives(next), callNode[next], call);
        } else if (start >= 0) {
          into.push(0 - start, callNode[next], vehicle, 0 - leaves(call), callNode[call], call);
        }
      }
      call = next;
    }
  }
}

/** The connections that start in one clock hour, in the order of scanning, timed from the hour. */
export function sortConnections(
  pack: TransitPack,
  hours: ServiceHour[],
  direction: Direction,
): Int32Array {
  const unsorted: number[] = [];
  for (const hour of hours) collect(pack, hour, direction, unsorted);

  // A counting sort is stable, which keeps a vehicle's hops in order when they share a second.
  const ranks = new Int32Array(HOUR_SECONDS + 1);
  for (let at = 0; at < unsorted.length; at += FIELDS) ranks[Math.abs(unsorted[at]) + 1]++;
  for (let second = 1; second < HOUR_SECONDS; second++) ranks[second] += ranks[second - 1];
  const sorted = new Int32Array(unsorted.length);
  for (let at = 0; at < unsorted.length; at += FIELDS) {
    const offset = ranks[Math.abs(unsorted[at])]++ * FIELDS;
    const place = direction === FORWARD ? offset : sorted.length - FIELDS - offset;
    for (let field = 0; field < FIELDS; field++) sorted[place + field] = unsorted[at + field];
  }
  return sorted;
}

export function firstStartingAt(connections: Int32Array, time: number): number {
  let low = 0;
  let high = connections.length / FIELDS;
  while (low < high) {
    const middle = (low + high) >> 1;
    if (connections[middle * FIELDS + START] < time) low = middle + 1;
    else high = middle;
  }
  return low * FIELDS;
}

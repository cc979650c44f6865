import { transit_realtime as gtfs } from 'gtfs-realtime-bindings';
import { instantAt, SEOUL, type Day } from '@/domain/time';
import { SECOND } from '../transit/calendar';
import type { LiveDay } from '../transit/connections';
import type { TransitPack } from '../transit/pack';
import { LONGEST_DELAY } from '../transit/timeline';
import { isSameId } from './runMatcher';

type StopUpdate = gtfs.TripUpdate.IStopTimeUpdate;
type StopEvent = gtfs.TripUpdate.IStopTimeEvent;

const { SCHEDULED, CANCELED } = gtfs.TripDescriptor.ScheduleRelationship;
/** Newer than the bindings: a cancellation that is not to be announced. */
const DELETED = 7;
const { SKIPPED, NO_DATA } = gtfs.TripUpdate.StopTimeUpdate.ScheduleRelationship;

/** Protocol buffers read an absent field as 0, which here would mean "on time". */
function given<T extends object>(
  message: T | null | undefined,
  field: keyof T,
): number | undefined {
  return message && Object.hasOwn(message, field) ? Number(message[field]) : undefined;
}

/** Updates come in the order of calling, which tells apart a loop's two calls at one stop. */
function updatesByCall(
  pack: TransitPack,
  run: number,
  updates: StopUpdate[],
): Map<number, StopUpdate> {
  const { runFirstCall, callSequence, callNode, nodeStop } = pack.arrays;
  const byCall = new Map<number, StopUpdate>();
  let next = runFirstCall[run];
  for (const update of updates) {
    const calls = Array.from({ length: runFirstCall[run + 1] - next }, (_, index) => next + index);
    const { stopId } = update;
    const named = stopId
      ? calls.filter((call) => isSameId(pack.meta.stops[nodeStop[callNode[call]]].id, stopId))
      : [];
    const sequence = given(update, 'stopSequence');
    const numbered = (named.length > 0 ? named : calls).find((at) => callSequence[at] === sequence);
    const call = numbered ?? named.at(0);
    if (call === undefined) continue;
    byCall.set(call, update);
    next = call + 1;
  }
  return byCall;
}

/** A delay holds for the following stops until the feed gives another, as the standard says. */
function predictRun(
  pack: TransitPack,
  live: LiveDay,
  run: number,
  midnightSeconds: number,
  { delay, updates }: { delay?: number; updates: StopUpdate[] },
): void {
  const { runFirstCall, callArrival, callDeparture } = pack.arrays;
  const byCall = updatesByCall(pack, run, updates);
  const delayOf = (event: StopEvent | null | undefined, scheduled: number): number | undefined => {
    const time = given(event, 'time');
    return time ? time - midnightSeconds - scheduled : given(event, 'delay');
  };

  for (let call = runFirstCall[run]; call < runFirstCall[run + 1]; call++) {
    const update = byCall.get(call);
    if (update?.scheduleRelationship === SKIPPED) live.skippedCalls.add(call);
    if (update?.scheduleRelationship === NO_DATA) delay = undefined;
    const onLeaving = delayOf(update?.departure, callDeparture[call]);
    const onArriving = delayOf(update?.arrival, callArrival[call]) ?? onLeaving ?? delay;
    delay = onLeaving ?? onArriving;
    if (delay === undefined || onArriving === undefined) continue;
    if (Math.max(Math.abs(delay), Math.abs(onArriving)) > LONGEST_DELAY) {
      live.cancelledRuns.add(run);
      return;
    }
    live.callArrival[call] += onArriving;
    live.callDeparture[call] += delay;
    live.predictedCalls.add(call);
  }
}

function callsOfVehicles({ arrays }: TransitPack, runs: Iterable<number>): Uint8Array {
  const { runFirstCall, runContinues, callNode } = arrays;
  const calls = new Uint8Array(callNode.length);
  for (const run of runs) {
    let [first, end] = [run, run + 1];
    while (runContinues[first]) first--;
    while (runContinues[end]) end++;
    calls.fill(1, runFirstCall[first], runFirstCall[end]);
  }
  return calls;
}

/** Applies a service day's trip updates, by run, to a copy of the timetable. */
export function predictDay(
  pack: TransitPack,
  day: Day,
  byRun: Map<number, gtfs.ITripUpdate>,
): LiveDay {
  const { runFirstCall, runContinues, callArrival, callDeparture } = pack.arrays;
  const midnightSeconds = instantAt(day, 0, SEOUL) / SECOND;
  const live: LiveDay = {
    callArrival: new Int32Array(callArrival),
    callDeparture: new Int32Array(callDeparture),
    skippedCalls: new Set(),
    cancelledRuns: new Set(),
    predictedCalls: new Set(),
    affectedCalls: callsOfVehicles(pack, byRun.keys()),
  };

  for (let run = 0; run < runContinues.length; run++) {
    const first = runFirstCall[run];
    const seated = runContinues[run] === 1 && !live.cancelledRuns.has(run - 1);
    let clock = seated ? live.callArrival[first - 1] : 0;
    // A late train is still late when it takes its next number.
    const inherited = clock - callDeparture[first];
    const update = byRun.get(run);
    if (!update && inherited <= 0) continue;

    const relationship: number = update?.trip.scheduleRelationship ?? SCHEDULED;
    if (relationship === CANCELED || relationship === DELETED) live.cancelledRuns.add(run);
    if (relationship === SCHEDULED) {
      const carried = inherited > 0 && byRun.has(run - 1) ? inherited : undefined;
      const delay = given(update, 'delay') ?? carried;
      predictRun(pack, live, run, midnightSeconds, {
        delay,
        updates: update?.stopTimeUpdate ?? [],
      });
    }
    for (let call = first; call < runFirstCall[run + 1]; call++) {
      clock = live.callArrival[call] = Math.max(clock, live.callArrival[call]);
      clock = live.callDeparture[call] = Math.max(clock, live.callDeparture[call]);
    }
  }
  return live;
}

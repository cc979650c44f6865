import type { Call } from '../timetable';

const LONGEST_HOP_SECONDS = 3600;
const LONGEST_SWAPPED_DWELL_SECONDS = 60;
const LEAST_SHARE_KEPT = 0.75;

function follows(call: Call, previous: Call): boolean {
  const hop = call.arrival - previous.departure;
  return hop >= 0 && hop <= LONGEST_HOP_SECONDS && call.stopId !== previous.stopId;
}

function longestChain(calls: Call[]): Call[] {
  if (calls.every((call, i) => i === 0 || follows(call, calls[i - 1]))) return calls;
  const longest = (chains: Call[][]): Call[] =>
    chains.reduce((best, chain) => (chain.length > best.length ? chain : best), []);
  const chains: Call[][] = [];
  for (const call of calls) {
    chains.push([...longest(chains.filter((_, i) => follows(call, calls[i]))), call]);
  }
  return longest(chains);
}

/** Daegu's line 1 has arrival and departure the wrong way round in one direction. */
function unswapped(call: Call): Call[] {
  const { stopId, arrival, departure } = call;
  if (arrival <= departure) return [call];
  if (arrival - departure > LONGEST_SWAPPED_DWELL_SECONDS) return [];
  return [{ stopId, arrival: departure, departure: arrival }];
}

/**
 * A train's calls without the mistyped ones, or nothing if too few agree. No time is invented.
 * Where the departures are wrong throughout, the arrivals stand in, as no train leaves before them.
 */
export function consistentCalls(published: Call[]): Call[] | undefined {
  const isEnough = ({ length }: Call[]): boolean =>
    length >= Math.max(2, published.length * LEAST_SHARE_KEPT);
  const calls = longestChain(published.flatMap(unswapped));
  if (isEnough(calls)) return calls;
  const arrivals = longestChain(published.map((call) => ({ ...call, departure: call.arrival })));
  return isEnough(arrivals) ? arrivals : undefined;
}

import { LANDMARK_UNITS_PER_SECOND } from '../../functions/src/travel/road/landmarks';
import type { Graph } from '../../functions/src/travel/road/network/network';
import { Search } from '../../functions/src/travel/road/network/search';

/** Cutting a longer time short leaves the bound true, though weaker. */
const LONGEST_TIME = 0xffff;

const toUnits = (seconds: number): number =>
  Math.min(LONGEST_TIME, Math.floor(seconds * LANDMARK_UNITS_PER_SECOND));

const indexOfLargest = (values: Float64Array): number =>
  values.reduce((best, value, index) => (value > values[best] ? index : best), 0);

/** Each landmark is the node farthest from those before it, which spreads them round the map's edge. */
export function landmarkTable(
  forward: Graph,
  backward: Graph,
  paces: Float32Array,
  count: number,
): Uint16Array {
  const [outward, inward] = [new Search(forward), new Search(backward)];
  const nodes = outward.seconds.length;
  const table = new Uint16Array(nodes * count * 2);
  const roundTrip = new Float64Array(nodes).fill(Infinity);
  outward.spreadFrom(nodes >> 1, paces);
  for (let index = 0; index < count; index++) {
    const landmark = indexOfLargest(index === 0 ? outward.seconds : roundTrip);
    outward.spreadFrom(landmark, paces);
    inward.spreadFrom(landmark, paces);
    for (let node = 0; node < nodes; node++) {
      const at = (node * count + index) * 2;
      table[at] = toUnits(outward.seconds[node]);
      table[at + 1] = toUnits(inward.seconds[node]);
      roundTrip[node] = Math.min(roundTrip[node], outward.seconds[node] + inward.seconds[node]);
    }
  }
  return table;
}

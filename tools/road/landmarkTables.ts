import {
  BAND_BY_SLOT,
  bandPaces,
  BANDS,
  LANDMARK_UNITS_PER_SECOND,
  LANDMARKS,
  TABLE_WIDTH,
} from '../../functions/src/travel/road/landmarks';
import { Search } from '../../functions/src/travel/road/network/search';
import { toGraph, type Draft } from './network/draft';

/** Cutting a longer time short leaves the bound true, though weaker. */
const LONGEST_TIME = 0xffff;

const CANDIDATES = 40;
const SAMPLE_TRIPS = 2000;
const WEEKDAY_NOON = 12;

const toUnits = (seconds: number): number =>
  Math.min(LONGEST_TIME, Math.floor(seconds * LANDMARK_UNITS_PER_SECOND));

const indexOfLargest = (values: Float64Array): number =>
  values.reduce((best, value, index) => (value > values[best] ? index : best), 0);

/**
 * Each candidate is the node farthest from those before it. They are then taken one at a time, by
 * how much each tightens the bound on a sample of trips.
 */
function chooseLandmarks([outward, inward]: Search[], paces: Float32Array): number[] {
  const scattered = (index: number, step: number): number =>
    Math.floor(((index * step) % 1) * outward.seconds.length);
  const trips = Array.from({ length: Math.min(SAMPLE_TRIPS, outward.seconds.length) }, (_, i) => [
    scattered(i, Math.SQRT2),
    scattered(i, Math.E),
  ]);
  outward.spreadFrom(outward.seconds.length >> 1, paces);
  let fromNearest = outward.seconds.slice();
  const candidates = Array.from({ length: CANDIDATES }, () => {
    const node = indexOfLargest(fromNearest);
    outward.spreadFrom(node, paces);
    inward.spreadFrom(node, paces);
    const [out, back] = [outward.seconds, inward.seconds];
    fromNearest = fromNearest.map((seconds, other) => Math.min(seconds, out[other]));
    return { node, bounds: trips.map(([a, b]) => Math.max(out[b] - out[a], back[a] - back[b])) };
  });

  let best = trips.map(() => 1);
  const adding = (bounds: number[]): number[] => best.map((bound, i) => Math.max(bound, bounds[i]));
  const score = (bounds: number[]): number => bounds.reduce((sum, each) => sum + Math.log(each), 0);
  return Array.from({ length: LANDMARKS }, () => {
    const scores = Float64Array.from(candidates, ({ bounds }) => score(adding(bounds)));
    const { node, bounds } = candidates[indexOfLargest(scores)];
    best = adding(bounds);
    return node;
  });
}

export function landmarkTables(
  draft: Draft,
  hubNode: Uint32Array,
  speeds: Uint16Array,
): Uint16Array {
  const searches = [toGraph(draft), toGraph(draft, 'backward')].map(
    ({ graph }) => new Search(graph),
  );
  const landmarks = chooseLandmarks(searches, bandPaces(speeds, BAND_BY_SLOT[WEEKDAY_NOON]));
  const tables = new Uint16Array(BANDS * hubNode.length * TABLE_WIDTH);
  for (let band = 0; band < BANDS; band++) {
    const paces = bandPaces(speeds, band);
    for (let column = 0; column < TABLE_WIDTH; column++) {
      const search = searches[column % 2];
      search.spreadFrom(landmarks[column >> 1], paces);
      hubNode.forEach((node, hub) => {
        tables[(band * hubNode.length + hub) * TABLE_WIDTH + column] = toUnits(
          search.seconds[node],
        );
      });
    }
  }
  return tables;
}

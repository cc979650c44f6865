import type { Gazetteer } from './gazetteer';
import { KNOWN_WIDELY, NO_PLACE } from './pack';
import { patternOf, unfinishedPatterns } from './pattern';

/** How well a place fits some words, from 0 (not at all) to 1. */
export type Fit = (place: number) => number;

const IN_NAME = 0.85;
const IN_ADDRESS = 0.6;
const SURROUNDINGS_METERS = 2000;
const MAX_NAMESAKES = 12;

function surroundingsOf(places: Gazetteer, text: string): Fit {
  const { prominences } = places.arrays;
  const namesakes = places.index
    .named(text)
    .filter((place) => prominences[place] >= KNOWN_WIDELY)
    .sort((a, b) => a - b);
  if (namesakes.length === 0) return () => 0;
  const [best] = namesakes;
  // 강남 means the station before the middle of the district, but 시청 may be any city's.
  const centres = namesakes.slice(0, MAX_NAMESAKES).map((place) => ({
    point: places.point(place),
    weight: places.kind(place) === places.kind(best) ? 1 : IN_ADDRESS,
  }));
  // Nobody says where a station is by the bookshop next to it.
  const locatesAnything = ['station', 'area'].includes(places.kind(best));
  return (place) => {
    if (!locatesAnything && prominences[place] > prominences[best]) return 0;
    let fit = 0;
    for (const { point, weight } of centres) {
      fit = Math.max(fit, weight * (1 - places.metersFrom(place, point) / SURROUNDINGS_METERS));
    }
    return fit;
  };
}

export function wordFit(places: Gazetteer, word: string): Fit {
  const { parents, dongs } = places.arrays;
  const patterns = [patternOf(word), ...(word.length > 1 ? unfinishedPatterns(word) : [])];
  const closeness = surroundingsOf(places, word);

  const knownAreas = new Map([[NO_PLACE, false]]);
  function isInAddress(area: number): boolean {
    let answer = knownAreas.get(area);
    if (answer === undefined) {
      answer = places.index.mentions(area, patterns[0]) || isInAddress(parents[area]);
      knownAreas.set(area, answer);
    }
    return answer;
  }

  return (place) => {
    for (const pattern of patterns) {
      if (places.index.mentions(place, pattern)) return IN_NAME + (1 - IN_NAME) * closeness(place);
    }
    const floor = isInAddress(dongs[place]) || isInAddress(parents[place]) ? IN_ADDRESS : 0;
    return Math.max(floor, closeness(place));
  };
}

/**
 * Words that narrow a name down, such as the 강남 of `스타벅스 강남`. Each must be in the place's
 * name or address, or name somewhere well known close by.
 */
export function localityFit(places: Gazetteer, words: string[]): Fit {
  const fits = words.map((word) => wordFit(places, word));
  if (fits.length === 1) return fits[0];
  const together = surroundingsOf(places, words.join(''));
  return (place) => {
    let worst = 1;
    for (let i = 0; i < fits.length && worst > 0; i++) worst = Math.min(worst, fits[i](place));
    return Math.max(worst, together(place));
  };
}

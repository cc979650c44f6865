import type { FoundPlace } from '@/api/schemas/places';
import type { Point } from '@/domain/geo';
import { locateHouse, placesAt, readAddress } from './addresses';
import type { Gazetteer } from './gazetteer';
import { localityFit, wordFit, type Fit } from './locality';
import { KNOWN_WIDELY } from './pack';
import { misspeltPatterns, patternOf, unfinishedPatterns, type Pattern } from './pattern';
import { distancePenalty, PENALTY, Shortlist, SIGNED_AT_STATION, WHOLE_NAME } from './ranking';
import { hasInitials } from './text';

interface Terms {
  penalty?: number;
  minProminence?: number;
  minMatch?: number;
  /** Words that the place has to fit besides. */
  locality?: string[];
  maxCandidates?: number;
}

/** Half the country lives around here, so it settles ties for a caller who gives no position. */
const SEOUL_CITY_HALL: Point = { lat: 37.5663, lng: 126.9779 };
const ASSUMED_POSITION_WEIGHT = 0.3;
/** How many places one search may check against its other words, which bounds its time. */
const MAX_CANDIDATES = 30_000;
/** 장수초등 is a name as it stands, so the thousands of 초등 need not be checked against 장수. */
const MAX_LONG_SHOTS = 1000;
const MAX_UNSPACED_LENGTH = 30;
/** A road and a number leave no doubt, so they outrank any name. */
const ADDRESS_SCORE = { building: 3 * WHOLE_NAME, nearby: 2.5 * WHOLE_NAME, tenant: WHOLE_NAME };
const WHOLE_AND_WELL_KNOWN: Terms = { minMatch: WHOLE_NAME, minProminence: KNOWN_WIDELY };

/** One search: each way of reading the query offers its places to the same shortlist. */
export class Lookup {
  private readonly shortlist = new Shortlist<number | FoundPlace>();
  private candidatesLeft = MAX_CANDIDATES;

  constructor(
    private readonly places: Gazetteer,
    private readonly near: Point | undefined,
  ) {}

  get foundNothing(): boolean {
    return this.shortlist.isEmpty;
  }

  get results(): FoundPlace[] {
    return this.shortlist.items.map((item) =>
      typeof item === 'number' ? this.places.describe(item) : item,
    );
  }

  asAddress(query: string): void {
    const { places, shortlist } = this;
    const address = readAddress(places, query);
    if (!address) return;
    const areaFits = address.areas.map((word) => wordFit(places, word));
    for (const road of address.roads) {
      // Districts get renamed and long roads leave a 동, so only the widest area has to fit.
      const fits = areaFits.map((fitOf) => fitOf(road) > 0);
      if (fits[0] === false) continue;
      const misfits = fits.filter((fit) => !fit).length;
      const penalty = this.distancePenalty(road) + misfits * PENALTY.otherDistrict;
      const house = locateHouse(places, road, address.house);
      if (!house) {
        shortlist.offer(road, WHOLE_NAME - penalty);
        continue;
      }
      shortlist.offer(house.place, ADDRESS_SCORE[house.isKnown ? 'building' : 'nearby'] - penalty);
      for (const place of house.isKnown ? placesAt(places, road, address.house) : []) {
        shortlist.offer(place, ADDRESS_SCORE.tenant + places.arrays.prominences[place] - penalty);
      }
    }
  }

  /** As one name, then as a name with its whereabouts before or after it. */
  asName(words: string[], terms: Terms = {}): void {
    const { penalty = 0 } = terms;
    const text = words.join('');
    this.offer(patternOf(text), terms);
    this.offerUnfinished(text, terms);

    const narrowed = { ...terms, penalty: penalty + PENALTY.split };
    if (words.length === 1 && !this.foundNothing) narrowed.maxCandidates = MAX_LONG_SHOTS;
    for (const [first, second] of splitsOf(words)) {
      const [head, tail] = [first.join(''), second.join('')];
      if (head.length > 1) this.offer(patternOf(head), { ...narrowed, locality: second });
      if (tail.length < 2) continue;
      this.offer(patternOf(tail), { ...narrowed, locality: first });
      this.offerUnfinished(tail, { ...narrowed, locality: first });
    }
  }

  /** There is no 코엑스역, and the data has no 강릉역, but both say where to go. */
  asMissingStation(words: string[]): void {
    const [, name] = /^(..+)역$/.exec(words.join('')) ?? [];
    if (!name || this.namesStation(`${name}역`)) return;
    this.offer(patternOf(name), { ...WHOLE_AND_WELL_KNOWN, penalty: PENALTY.split });
  }

  /** 남부터미널 is signed 예술의전당 too, but the hall itself is a long walk on. */
  asStationNeighbour(words: string[]): void {
    const name = words.join('');
    if (!name || !this.namesStation(`${name}역`) || this.namesStation(name)) return;
    this.offer(patternOf(name), { minMatch: WHOLE_NAME, penalty: -SIGNED_AT_STATION });
  }

  asMisspelling(words: string[]): void {
    const text = words.join('');
    // A short name is one slip away from many, so only a well-known one is worth the guess.
    const minProminence = /^[가-힣]{5}|.{10}/.test(text) ? 0 : KNOWN_WIDELY;
    for (const pattern of misspeltPatterns(text)) {
      this.offer(pattern, { minProminence, minMatch: WHOLE_NAME });
    }
  }

  /** `은마아파트 3동 101호` is at 은마아파트, and an unknown shop in 해운대 is at least in 해운대. */
  withFewerWords(words: string[]): void {
    for (let kept = words.length - 1; kept > 0 && this.foundNothing; kept--) {
      this.asName(words.slice(0, kept));
      this.asName(words.slice(-kept), WHOLE_AND_WELL_KNOWN);
    }
    for (const [[start]] of splitsOf(words.slice(0, 1)).reverse()) {
      if (this.foundNothing) this.offer(patternOf(start), WHOLE_AND_WELL_KNOWN);
    }
  }

  private namesStation(name: string): boolean {
    return this.places.index.named(name).some((place) => this.places.kind(place) === 'station');
  }

  private distancePenalty(place: number): number {
    const penalty = distancePenalty(this.places.metersFrom(place, this.near ?? SEOUL_CITY_HALL));
    return this.near ? penalty : penalty * ASSUMED_POSITION_WEIGHT;
  }

  private offerUnfinished(text: string, terms: Terms): void {
    const penalty = (terms.penalty ?? 0) + PENALTY.unfinished;
    for (const pattern of unfinishedPatterns(text)) this.offer(pattern, { ...terms, penalty });
  }

  private offer(pattern: Pattern, terms: Terms): void {
    const { penalty = 0, minProminence = 0, minMatch = 0, locality } = terms;
    const { places, shortlist } = this;
    const { prominences } = places.arrays;
    const matches = places.index.find(pattern);
    if (locality) {
      if (matches.count > Math.min(this.candidatesLeft, terms.maxCandidates ?? Infinity)) return;
      this.candidatesLeft -= matches.count;
    }
    let fitOf: Fit | undefined;
    places.index.eachMatch(matches, (place, match) => {
      let score = match + prominences[place] - penalty;
      if (score <= shortlist.threshold) return;
      if (match < minMatch || prominences[place] < minProminence) return;
      score -= this.distancePenalty(place);
      if (locality && score > shortlist.threshold) {
        fitOf ??= localityFit(places, locality);
        const fit = fitOf(place);
        if (fit === 0) return;
        score -= (1 - fit) * PENALTY.looseFit;
      }
      shortlist.offer(place, score);
    });
  }
}

/** Each way to cut a query in two: at its spaces, or anywhere in Korean typed without any. */
function splitsOf(words: string[]): [string[], string[]][] {
  if (words.length > 1) {
    return words.slice(1).map((_, i) => [words.slice(0, i + 1), words.slice(i + 1)]);
  }
  const [word = ''] = words;
  if (word.length > MAX_UNSPACED_LENGTH || hasInitials(word)) return [];
  const cuts = word.matchAll(/(?<=..)((?<=[가-힣])|(?=[가-힣]))(?=..)/g);
  return [...cuts].map(({ index }) => [[word.slice(0, index)], [word.slice(index)]]);
}

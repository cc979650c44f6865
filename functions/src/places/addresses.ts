import type { FoundPlace } from '@/api/schemas/places';
import { bisect } from '../bisect';
import { nearName, roundedPoint, type Gazetteer } from './gazetteer';
import { HOUSE_NUMBER, houseNumberOf, mainNumber } from './houseNumber';
import { fold, wordsOf } from './text';

interface TypedAddress {
  /** Every road of that name. */
  roads: number[];
  house: number;
  /** The words that say which city or district is meant, widest first. */
  areas: string[];
}

interface LocatedHouse {
  place: FoundPlace;
  isKnown: boolean;
}

const HOUSE_NUMBERS = new RegExp(HOUSE_NUMBER, 'gi');
const MAX_NUMBERS_TRIED = 5;
const ROAD_NAME = /^[가-힣a-z\d]{1,40}(로|길|거리|ro|gil)$/;
/** Numbers rise by two every 20 m along a road, so these are about 600 m and 100 m. */
const MAX_NUMBERS_BETWEEN = 60;
const MAX_NUMBERS_BEYOND = 10;

function housesOn({ arrays: { houseRoads } }: Gazetteer, road: number): [number, number] {
  const from = bisect(0, houseRoads.length, (house) => houseRoads[house] >= road);
  return [from, bisect(from, houseRoads.length, (house) => houseRoads[house] > road)];
}

const roadsNamed = (places: Gazetteer, text: string): number[] =>
  ROAD_NAME.test(text)
    ? places.index.named(text).filter((place) => places.kind(place) === 'address')
    : [];

/** The words that name an area, widest first. The rest are a postcode, a shop's name and so on. */
function areaWords(places: Gazetteer, words: string[]): string[] {
  const rank = (word: string): number =>
    Math.min(...places.index.named(word).filter((place) => places.kind(place) === 'area'));
  return words
    .map((word) => ({ word, rank: rank(word) }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank)
    .map(({ word }) => word);
}

/** `서울 강남구 테헤란로`, with or without its spaces. */
function roadAtEnd(places: Gazetteer, text: string): Omit<TypedAddress, 'house'> | undefined {
  const spaced = wordsOf(text)
    .join(' ')
    .replace(/ ?지하$/, '');
  for (let start = 0; start < spaced.length - 1; start++) {
    const roads = roadsNamed(places, spaced.slice(start).replaceAll(' ', ''));
    if (roads.length === 0) continue;
    const before = spaced.slice(0, start);
    // 센텀중앙로 is not 중앙로, though 양천구중앙로 is.
    if (/(^| |\S[시군구읍면동])$/.test(before))
      return { roads, areas: areaWords(places, wordsOf(before)) };
  }
  return undefined;
}

/** `Teheran-ro, Gangnam-gu, Seoul` */
function roadAtStart(places: Gazetteer, text: string): Omit<TypedAddress, 'house'> | undefined {
  const words = wordsOf(text);
  for (let end = words.length; end > 0; end--) {
    const roads = roadsNamed(places, words.slice(0, end).join(''));
    if (roads.length > 0) return { roads, areas: areaWords(places, words.slice(end)) };
  }
  return undefined;
}

/** The road address in a query. A floor, a unit or a building's name after it is passed over. */
export function readAddress(places: Gazetteer, query: string): TypedAddress | undefined {
  const text = query.normalize('NFKC');
  for (const number of [...text.matchAll(HOUSE_NUMBERS)].slice(0, MAX_NUMBERS_TRIED)) {
    const after = text.slice(number.index + number[0].length);
    const road =
      roadAtEnd(places, text.slice(0, number.index)) ??
      (/^[a-z]/.test(fold(after)) ? roadAtStart(places, after) : undefined);
    if (road) return { ...road, house: houseNumberOf(number) };
  }
  return undefined;
}

/** A building that the data lacks is placed by its neighbours' numbers, and is called "near". */
export function locateHouse(
  places: Gazetteer,
  road: number,
  house: number,
): LocatedHouse | undefined {
  const { houseNumbers, houseLats, houseLngs } = places.arrays;
  const [from, to] = housesOn(places, road);
  const above = bisect(from, to, (other) => houseNumbers[other] >= house);
  const below = above - 1;
  const gapTo = (other: number): number =>
    other < from || other >= to
      ? Infinity
      : Math.abs(mainNumber(houseNumbers[other]) - mainNumber(house));
  const isKnown = above < to && houseNumbers[above] === house;

  function between(a: number, b: number, share: number): LocatedHouse {
    const mix = (values: Float32Array): number => values[a] + (values[b] - values[a]) * share;
    const name = places.name(road, house);
    const place: FoundPlace = {
      ...(isKnown ? name : nearName(name)),
      ...places.addressIn(road, house),
      ...roundedPoint(mix(houseLats), mix(houseLngs)),
      kind: 'address',
    };
    return { place, isKnown };
  }

  if (isKnown) return between(above, above, 0);
  const gap = gapTo(below) + gapTo(above);
  if (gap <= MAX_NUMBERS_BETWEEN) return between(below, above, gap ? gapTo(below) / gap : 0.5);
  const nearest = gapTo(below) < gapTo(above) ? below : above;
  return gapTo(nearest) <= MAX_NUMBERS_BEYOND ? between(nearest, nearest, 0) : undefined;
}

/** The named places that have this address. */
export function placesAt({ arrays }: Gazetteer, road: number, house: number): number[] {
  const found: number[] = [];
  for (let at = arrays.parents.indexOf(road); at >= 0; at = arrays.parents.indexOf(road, at + 1)) {
    if (arrays.numbers[at] === house) found.push(at);
  }
  return found;
}

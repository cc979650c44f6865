import type { FoundPlace, PlacesRequest } from '@/api/schemas/places';
import { Gazetteer } from './gazetteer';
import { Lookup } from './lookup';
import type { PlacesPack } from './pack';
import { positionNamer } from './position';
import { PENALTY } from './ranking';
import { spelledOut } from './shorthand';
import { hasInitials, koreanLayoutReadings, wordsOf } from './text';

/** The work grows with the square of the words, and those past this many add nothing. */
const MAX_WORDS = 8;

/** Initials match so widely that each word of them costs many times more. */
const MAX_WORDS_WITH_INITIALS = 3;

function queryWords(query: string): string[] {
  const words = wordsOf(query);
  return words.slice(0, hasInitials(words.join('')) ? MAX_WORDS_WITH_INITIALS : MAX_WORDS);
}

/** Answers with the best places first. An empty query with `near` names that position. */
export function createPlaceSearch(
  pack: PlacesPack | undefined,
): (request: PlacesRequest) => FoundPlace[] {
  if (!pack) return () => [];
  const places = new Gazetteer(pack);
  const namePosition = positionNamer(places);

  return ({ query, near }) => {
    if (query.trim() === '') {
      const here = near && namePosition(near);
      return here ? [here] : [];
    }
    const words = queryWords(query);
    const inFull = spelledOut(words);
    const lookup = new Lookup(places, near);
    lookup.asAddress(query);
    lookup.asName(words);
    if (inFull.join() !== words.join()) lookup.asName(inFull);
    // A shop's branch is written 강남역점, where the map has only the shop beside 강남역.
    if (/\s\S{2,}점\s*$/.test(query))
      lookup.asName(queryWords(query.trim().slice(0, -1)), { penalty: PENALTY.split });
    for (const reading of koreanLayoutReadings(query)) {
      lookup.asAddress(reading);
      lookup.asName(spelledOut(queryWords(reading)), { penalty: PENALTY.otherLayout });
    }
    lookup.asMissingStation(inFull);
    lookup.asStationNeighbour(inFull);
    if (lookup.foundNothing) lookup.asMisspelling(words);
    if (lookup.foundNothing) lookup.withFewerWords(inFull);
    return lookup.results;
  };
}

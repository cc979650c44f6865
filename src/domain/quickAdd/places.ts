import { metersBetween } from '../geo';
import { plainName } from '../importing/locations';
import { confidentMatch, isGeneric, isNamed, SAME_PLACE_METERS } from '../importing/placeMatch';
import { placeSchema, type Place } from '../place';
import { guessed, sure, type Reading } from './line';

const HOME = /^(?:(?:우리|울|내)?집|home|myplace)$/;
const BUSINESSES = ['food', 'shop', 'clinic', 'other'];
const BRANCH = / (\S{2,}?)역?점$/;

export function knownPlace(
  name: string,
  recent: readonly Place[],
  home: Place | null,
): Reading<Place> | undefined {
  const place = HOME.test(plainName(name)) ? home : recent.find((it) => isNamed(it, name));
  return name && place ? sure(place) : undefined;
}

function mentions({ name, nameEn = '' }: Place, word: string): boolean {
  return plainName(name + nameEn).includes(plainName(word));
}

function hasWholeWord({ name, nameEn = '' }: Place, word: string): boolean {
  return `${name} ${nameEn}`.split(' ').map(plainName).includes(plainName(word));
}

/** A search nearly always finds something, so words that may be no place must appear in its name. */
export function likeliestPlace(
  query: Reading<string>,
  found: readonly (Place & { kind?: string })[],
  home: Place | null,
): Reading<Place> | undefined {
  const match = confidentMatch(query.value, found, home);
  if (match) return sure(match);
  // For a branch that the map lacks, a search offers the one nearest home.
  const branch = BRANCH.exec(query.value)?.[1];
  const [first] = found;
  if (!first || isGeneric(query.value) || (branch && !mentions(first, branch))) return undefined;
  // A nickname, such as Hongdae, may be spelt out only by the place's neighbours.
  const witnesses = found.filter((it) => metersBetween(it, first) <= SAME_PLACE_METERS);
  const words = query.value.split(' ');
  // Nearly any word, or friend's name, is part of some shop's name.
  const isRelated = BUSINESSES.includes(first.kind ?? '')
    ? words.every((word) => witnesses.some((it) => hasWholeWord(it, word)))
    : words.some((word) => witnesses.some((it) => mentions(it, word)));
  return query.sure || isRelated || isNamed(first, query.value)
    ? guessed(placeSchema.parse(first))
    : undefined;
}

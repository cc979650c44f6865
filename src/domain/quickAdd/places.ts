import { confidentMatch, isNamed, plainName } from '../importing/locations';
import { placeSchema, type Place } from '../place';
import { guessed, sure, type Reading } from './line';

const HOME = /^(?:(?:우리|울|내)?집|home|myplace)$/;

export function knownPlace(
  name: string,
  recent: readonly Place[],
  home: Place | null,
): Reading<Place> | undefined {
  const place = HOME.test(plainName(name)) ? home : recent.find((it) => isNamed(it, name));
  return name && place ? sure(place) : undefined;
}

/** A search nearly always finds something, so words that may be no place must appear in its name. */
export function likeliestPlace(
  query: Reading<string>,
  found: readonly Place[],
  home: Place | null,
): Reading<Place> | undefined {
  const match = confidentMatch(query.value, found, home);
  if (match) return sure(match);
  const [first] = found;
  if (!first) return undefined;
  const names = plainName(first.name + (first.nameEn ?? ''));
  const isRelated =
    query.sure || query.value.split(' ').some((word) => names.includes(plainName(word)));
  return isRelated ? guessed(placeSchema.parse(first)) : undefined;
}

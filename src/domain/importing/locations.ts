import type { Point } from '../geo';
import { MAX_ADDRESS, MAX_PLACE_NAME, type Place } from '../place';
import { clipText } from './text';

const MAX_QUERIES = 3;

const LINK = /(?:https?:\/\/|www\.)\S+|\S*(?:zoom\.us|meet\.google\.com)\S*/gi;
const ONLINE =
  /^(?:zoom|줌|(?:microsoft|ms)?teams|googlemeet|구글밋|webex|skype|discord|디스코드|facetime|online|온라인|비대면|화상|전화|phone)?(?:meeting|call|모임|회의|미팅|수업|강의)?$/;
const ROOM =
  /\s(?:(?:지하\s?|[a-z]-?)?\d+(?:-\d+)?\s?(?:호|층|f\b|번\s?출구)|(?:room|rm\.?|floor|exit)\s?\w?\d|[a-z]-?\d{3}\b).*/i;
const MAP_LINK = /map|naver\.me|kko\.|place/i;
const SEPARATOR = /[\n,;()]/;

/** A name without its case, spacing and punctuation. */
export function plainName(name: string): string {
  return name.toLowerCase().replace(/[\s.,;:·'"()[\]]|-(?!\d)/g, '');
}

export function isOnline(location: string): boolean {
  return (
    location !== '' &&
    !MAP_LINK.test(location) &&
    ONLINE.test(plainName(location.replace(LINK, '')))
  );
}

/** Keeps a location's lines apart, since calendars put the name on one and the address on the next. */
export function tidyLocation(location: string): string {
  return clipText(location.trim().replace(/[\r\n]+/g, ', '), MAX_PLACE_NAME + MAX_ADDRESS + 2);
}

/** What to search for: the location's name, then its address, without rooms or links. */
export function locationQueries(location: string): string[] {
  if (isOnline(location)) return [];
  const parts = location
    .replace(LINK, ',')
    .split(SEPARATOR)
    .map((part) =>
      ` ${part}`
        .replace(ROOM, '')
        .trim()
        .replace(/^대한민국 /, ''),
    )
    .filter((part) => part.length > 1 && part.length <= MAX_PLACE_NAME && !isOnline(part));
  // After the name, only a street address is as exact. "Seoul" alone would match a station.
  return parts.filter((part, index) => index === 0 || /\D\s\d/.test(part)).slice(0, MAX_QUERIES);
}

export function placeAt(location: string, point: Point): Place {
  const [name, ...address] = location.split(',');
  return {
    ...point,
    name: clipText(name, MAX_PLACE_NAME) || clipText(location, MAX_PLACE_NAME),
    address: clipText(address.join(), MAX_ADDRESS),
  };
}

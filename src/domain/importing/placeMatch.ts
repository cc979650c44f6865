import { metersBetween, type Point } from '../geo';
import { placeSchema, type Place } from '../place';
import { plainName } from './locations';

/** Two places this near each other are one destination. */
export const SAME_PLACE_METERS = 500;
const NEIGHBOUR_METERS = 1000;
const LANDMARK_METERS = 2000;
const HOME_REGION_METERS = 80_000;

type Candidate = Place & { kind?: string; lines?: { name: string }[] };

const CITY = /^(?:서울|부산|인천|대구|대전|광주|울산|수원|seoul|busan|incheon)$/;
const GENERIC =
  /^(?:(?:우리)?집|본가|회사|본사|학교|학원|병원|치과|한의원|피부과|안과|내과|정형외과|미용실|은행|성당|어린이집|유치원|동아리방|연구실|교회|카페|식당|헬스장|대?강당|도서관|체육관|대?운동장|수영장|광장|(?:본|별|신|공학|과학|인문|경영|학생회)관|.{0,3}(?:회의|강의|사무|세미나)실.?|home|office|work|school|gym|library|campus|church|hospital|clinic|dentist|bank|cafe|park|station|airport)$/;

/** Everyone has their own "school" or "dentist", though some place on the map bears each name. */
export function isGeneric(name: string): boolean {
  return GENERIC.test(plainName(name));
}

const shortRegions = (address: string): string =>
  plainName(address.replace(/특별시|광역시|특별자치[시도]|(?<=^경기)도|(?<=^서울)시/, ''));

function hasAddress({ address }: Place, query: string): boolean {
  return /\d$/.test(query) && shortRegions(address) === shortRegions(query);
}

export function isNamed(place: Candidate, query: string): boolean {
  const wanted = plainName(query);
  const names = [place.name, place.nameEn ?? ''].map(plainName);
  return [wanted, `${wanted}역`, `${wanted}station`, `${wanted}학교`].some(
    (name) => name !== '' && names.includes(name),
  );
}

/** Whether `other` could be meant in place of `best`, if it is somewhere else. */
function isRival(other: Candidate, best: Candidate, query: string): boolean {
  if (best.kind === 'address') return isNamed(other, query) || hasAddress(other, query);
  const hasName = plainName(other.name + (other.nameEn ?? '')).includes(plainName(query));
  if (best.kind === 'landmark') {
    // A landmark lends its name to its halls, its gates and the shops around it.
    return hasName && other.kind === 'landmark' && metersBetween(other, best) > LANDMARK_METERS;
  }
  if (best.kind !== 'station') return hasName;
  // Shops are named after stations, but a station may be named after a campus in another city.
  return other.kind === 'station'
    ? isNamed(other, query)
    : query.endsWith('대') && hasName && other.kind === 'school';
}

/** Sights next door are named after it, so it is the original and 코엑스 마곡 only an offshoot. */
function isOriginal(best: Candidate, spots: readonly Candidate[]): boolean {
  const namedAfter = spots.filter(
    (other) =>
      other.kind === 'landmark' &&
      other.name !== best.name &&
      other.name.startsWith(best.name) &&
      metersBetween(other, best) < NEIGHBOUR_METERS,
  );
  return best === spots[0] && best.kind !== 'station' && namedAfter.length >= 2;
}

/** Of two neighbouring stations with one name, people mean the one on a numbered line. */
function isLesserTwin(place: Candidate, found: readonly Candidate[]): boolean {
  const isNumbered = ({ lines = [] }: Candidate): boolean =>
    lines.some(({ name }) => /\d/.test(name));
  const isTwin = (other: Candidate): boolean =>
    other.name === place.name && metersBetween(other, place) < NEIGHBOUR_METERS;
  return !isNumbered(place) && found.some((other) => isNumbered(other) && isTwin(other));
}

/** The one place that `query` can mean. A wrong place makes someone late, so any doubt gives none. */
export function confidentMatch(
  query: string,
  found: readonly Candidate[],
  home?: Point | null,
): Place | undefined {
  const spots = found.filter((place) => place.kind !== 'area' && !isLesserTwin(place, found));
  const best =
    spots.find(({ kind, name }) => kind === 'landmark' && plainName(name) === plainName(query)) ??
    spots.find((place) => isNamed(place, query) || hasAddress(place, query));
  if (!best || isGeneric(query) || CITY.test(plainName(query))) return undefined;
  const isFar = !!home && metersBetween(home, best) > HOME_REGION_METERS;
  // Far from home, a bare name is more likely a namesake of a near place that the map lacks.
  if (isFar && !(best.kind === 'station' && best.name === query) && !hasAddress(best, query))
    return undefined;
  const contenders = isOriginal(best, spots) ? spots.filter((it) => isNamed(it, query)) : spots;
  const hasRival = contenders.some(
    (other) => metersBetween(other, best) > SAME_PLACE_METERS && isRival(other, best, query),
  );
  return hasRival ? undefined : placeSchema.parse(best);
}

import type { Tags } from '../osm/types';
import type { Entry } from './entry';

interface MapKind {
  kind: Entry['kind'];
  prominence: number;
}

/** A tag's values (`*` for any), and what they make a place. The first rule that fits decides. */
type Rule = [key: string, values: string, kind?: Entry['kind'], prominence?: number];

const RULES: Rule[] = [
  ['amenity', 'bus_station ferry_terminal', 'landmark', 24],
  ['railway', 'station', 'station', 14],
  // A platform, a stop or a dock only borrows its neighbour's name.
  ['public_transport', '*'],
  ['railway', '*'],
  ['amenity', 'bicycle_rental bicycle_parking bench shelter toilets atm charging_station'],
  ['amenity', 'vending_machine parking_entrance'],
  ['tourism', 'information'],
  ['leisure', 'playground'],

  ['aeroway', 'aerodrome terminal', 'landmark', 30],
  ['amenity', 'university college', 'school', 24],
  ['amenity', 'school', 'school', 14],
  ['amenity', 'kindergarten childcare prep_school language_school music_school', 'school', 7],
  ['amenity', 'hospital', 'clinic', 10],
  ['amenity', 'clinic doctors dentist pharmacy veterinary', 'clinic', 6],
  ['amenity', 'restaurant cafe fast_food bar pub ice_cream food_court', 'food', 6],
  ['amenity', 'exhibition_centre conference_centre', 'landmark', 28],
  ['amenity', 'townhall courthouse library arts_centre cinema events_venue', 'landmark', 18],
  ['amenity', 'theatre community_centre police fire_station post_office', 'landmark', 13],
  ['amenity', 'marketplace', 'shop', 22],
  ['shop', 'mall department_store', 'shop', 24],
  ['shop', 'bakery confectionery', 'food', 6],
  ['shop', 'hairdresser beauty nail_salon', 'shop', 3],
  ['shop', '*', 'shop', 6],
  ['tourism', 'attraction theme_park zoo aquarium museum', 'landmark', 22],
  ['tourism', 'hotel gallery viewpoint', 'landmark', 13],
  ['leisure', 'stadium water_park', 'landmark', 24],
  ['leisure', 'park garden sports_centre golf_course ice_rink', 'landmark', 13],
  ['historic', '*', 'landmark', 12],
  ['man_made', 'tower bridge', 'landmark', 8],
  ['natural', 'peak water beach', 'landmark', 12],
  ['place', 'square island islet', 'landmark', 15],
  ['place', 'quarter suburb neighbourhood town', 'area', 30],
  ['place', 'village hamlet locality', 'area', 14],
  ['healthcare', '*', 'clinic', 6],
  ['landuse', 'residential', 'apartment', 14],
  ['office', 'government diplomatic', 'other', 14],
  ['office', '*', 'other', 7],
  ['amenity', 'parking', 'other', 1],
  ['amenity', '*', 'other', 6],
  ['tourism', '*', 'other', 5],
  ['leisure', '*', 'other', 5],
  ['craft', '*', 'shop', 4],
  ['building', 'apartments residential house terrace officetel dormitory', 'apartment', 6],
  ['building', 'university school', 'school', 7],
  ['building', '*', 'other', 8],
  ['landuse', 'commercial retail industrial religious cemetery education', 'other', 8],
  ['man_made', 'works', 'other', 5],
];

const MATCHERS = RULES.map(([key, values, kind, prominence = 0]) => ({
  key,
  values: values === '*' ? undefined : new Set(values.split(' ')),
  result: kind && { kind, prominence },
}));

/** Nothing for what nobody would go to. */
export function mapKind(tags: Tags): MapKind | undefined {
  return MATCHERS.find(({ key, values }) => tags[key] && (values?.has(tags[key]) ?? true))?.result;
}

const TRADES = new Map(
  Object.entries({
    cafe: ['카페', 'cafe'],
    pharmacy: ['약국', 'pharmacy'],
    cinema: ['영화관', 'cinema'],
    dentist: ['치과'],
    books: ['서점'],
    bakery: ['빵집'],
    fitness_centre: ['헬스장', 'gym'],
  }),
);

/** For those who know the sort of place and not its name: `강남역 카페`. */
export const tradeNames = ({ amenity, shop, leisure }: Tags): string[] =>
  TRADES.get(amenity ?? shop ?? leisure ?? '') ?? [];

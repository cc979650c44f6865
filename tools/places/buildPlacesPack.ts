import { PLACE_KINDS } from '@/api/schemas/places';
import { MAX_PLACE_NAME } from '@/domain/place';
import type { Dataset } from '@/domain/travel';
import {
  NO_PLACE,
  type HouseArrays,
  type PlaceArrays,
  type PlacesPack,
} from '../../functions/src/places/pack';
import { startsOf } from '../starts';
import { buildBoundaries } from './buildBoundaries';
import { buildNameIndex } from './buildNameIndex';
import type { Entry } from './entry';

/** Leaves room for a building number and "Near". */
const MAX_NAME = MAX_PLACE_NAME - 20;

const oneLine = (name = ''): string => name.replace(/\s+/g, ' ').slice(0, MAX_NAME).trim();

function placeArrays(entries: Entry[]): PlaceArrays {
  const numbered = new Map(entries.map((entry, place) => [entry, place]));
  const placeOf = (entry?: Entry): number => (entry && numbered.get(entry)) ?? NO_PLACE;
  const names = entries.map(({ name, nameEn }) =>
    Buffer.from(`${oneLine(name)}\n${nameEn === name ? '' : oneLine(nameEn)}`),
  );
  return {
    lats: Float32Array.from(entries, ({ lat }) => lat),
    lngs: Float32Array.from(entries, ({ lng }) => lng),
    kinds: Uint8Array.from(entries, ({ kind }) => PLACE_KINDS.indexOf(kind)),
    prominences: Uint8Array.from(entries, ({ prominence }) => Math.round(prominence)),
    parents: Int32Array.from(entries, ({ parent }) => placeOf(parent)),
    dongs: Int32Array.from(entries, ({ dong }) => placeOf(dong)),
    numbers: Uint32Array.from(entries, ({ street, parent }) =>
      street && parent?.houses ? street.number : 0,
    ),
    names: new Uint8Array(Buffer.concat(names)),
    nameStarts: startsOf(names),
  };
}

function houseArrays(entries: Entry[]): HouseArrays {
  const houses = entries
    .flatMap(({ houses = [] }, road) => houses.map((house) => ({ road, house })))
    .sort((a, b) => a.road - b.road || a.house.street.number - b.house.street.number);
  return {
    houseRoads: Uint32Array.from(houses, ({ road }) => road),
    houseNumbers: Uint32Array.from(houses, ({ house }) => house.street.number),
    houseLats: Float32Array.from(houses, ({ house }) => house.lat),
    houseLngs: Float32Array.from(houses, ({ house }) => house.lng),
  };
}

function lineTable(entries: Entry[]): Pick<PlacesPack['meta'], 'lines' | 'stationLines'> {
  const byId = new Map(entries.flatMap(({ lines = [] }) => lines.map((line) => [line.id, line])));
  const ids = [...byId.keys()];
  return {
    lines: [...byId.values()].map(({ name, nameEn = name, color }) => ({ name, nameEn, color })),
    stationLines: Object.fromEntries(
      entries.flatMap(({ lines }, place) =>
        lines ? [[place, [...new Set(lines.map(({ id }) => ids.indexOf(id)))]]] : [],
      ),
    ),
  };
}

/** `places` must hold every road and area that one of them has as its parent or 동. */
export function buildPlacesPack(places: Entry[], datasets: Dataset[]): PlacesPack {
  const entries = [...places].sort((a, b) => b.prominence - a.prominence);
  const bounded = entries.flatMap(({ rings }, place) => (rings ? [{ rings, place }] : []));
  return {
    meta: { datasets, kinds: PLACE_KINDS, ...lineTable(entries) },
    arrays: {
      ...placeArrays(entries),
      ...houseArrays(entries),
      ...buildNameIndex(entries),
      ...buildBoundaries(bounded.map(({ rings }) => rings)),
      boundaryPlaces: Uint32Array.from(bounded, ({ place }) => place),
    },
  };
}

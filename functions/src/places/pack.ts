import type { FoundPlace } from '@/api/schemas/places';
import type { Dataset } from '@/domain/travel';

type StationLine = NonNullable<FoundPlace['lines']>[number];

/**
 * Places are numbered from the most prominent down. An `…Starts` array has one entry more than it
 * has owners: owner `i` has the items from `starts[i]` up to `starts[i + 1]`.
 */
export type PlaceArrays = {
  lats: Float32Array;
  lngs: Float32Array;
  /** Positions in `meta.kinds`. */
  kinds: Uint8Array;
  prominences: Uint8Array;
  /** The next wider part of the address: a road or 동, then the district, city and province. */
  parents: Int32Array;
  /** The 동 that a place lies in, which a road address leaves out. */
  dongs: Int32Array;
  /** The place's number on its parent road, or 0. */
  numbers: Uint32Array;
  /** UTF-8: the name, a line break, and the English name. */
  names: Uint8Array;
  nameStarts: Uint32Array;
};

/** Every known building number, sorted by road and then by number. */
export type HouseArrays = {
  houseRoads: Uint32Array;
  houseNumbers: Uint32Array;
  houseLats: Float32Array;
  houseLngs: Float32Array;
};

/** A key is one folded spelling of a place's name. */
export type NameArrays = {
  keyText: Uint16Array;
  keyTextStarts: Uint32Array;
  placeKeyStarts: Uint32Array;
  /** Where a match may begin, sorted by the text from there on. See `suffixAt`. */
  suffixes: Uint32Array;
};

export type BoundaryArrays = {
  /** A Flatbush index of the boundaries' boxes. */
  boundaryIndex: Uint8Array;
  boundaryRingStarts: Uint32Array;
  ringCornerStarts: Uint32Array;
  cornerLats: Float32Array;
  cornerLngs: Float32Array;
};

export interface PlacesPack {
  meta: {
    datasets: Dataset[];
    kinds: readonly FoundPlace['kind'][];
    lines: StationLine[];
    /** By place: positions in `lines`. */
    stationLines: Partial<Record<number, number[]>>;
  };
  arrays: PlaceArrays & HouseArrays & NameArrays & BoundaryArrays & { boundaryPlaces: Uint32Array };
}

export const NO_PLACE = -1;

/** Prominence runs from 0 to about 60. From here up, people say where they are by that place. */
export const KNOWN_LOCALLY = 16;
/** From here up, a place's name also stands for its surroundings, as in `홍대 스타벅스`. */
export const KNOWN_WIDELY = 30;

import type { FoundPlace } from '@/api/schemas/places';
import type { Point } from '@/domain/geo';
import type { Dataset, Named } from '@/domain/travel';
import type { Line } from '../transit/timetable';

/** What every place importer produces and the pack builder takes. */
export interface Entry extends Named, Point {
  kind: FoundPlace['kind'];
  /** 5 for a corner shop, 20 for a school, 50 for a station. */
  prominence: number;
  /** Other names that find it. */
  aliases?: string[];
  /** Words that narrow a search down to it, but do not find it alone: a station's lines. */
  context?: string[];
  lines?: Line[];
  /** The road or area that its address begins from. */
  parent?: Entry;
  dong?: Entry;
  street?: StreetAddress;
  /** A road's buildings. */
  houses?: House[];
  /** A 동's boundary, as closed rings. */
  rings?: Point[][];
}

export interface StreetAddress {
  road: string;
  /** As `houseNumberOf` gives it. */
  number: number;
}

export interface House extends Point {
  street: StreetAddress;
}

/** The places in one publisher's file. */
export interface Source {
  entries: Entry[];
  dataset: Dataset;
}

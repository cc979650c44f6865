import type { Point } from '@/domain/geo';
import type { Day } from '@/domain/time';
import type { Dataset, Named } from '@/domain/travel';

export const DAY_TYPES = ['weekday', 'saturday', 'holiday'] as const;
export type DayType = (typeof DAY_TYPES)[number];

/** Korean day types, or a GTFS calendar (Monday is 1). */
export type Service =
  | { dayTypes: DayType[] }
  | { weekdays: number[]; from: Day; until: Day; added: Day[]; removed: Day[] };

export type Column = Uint8Array | Uint16Array | Int32Array;
type Columns<Name extends string> = Record<Name, Column>;

/**
 * A node is where one boards: a stop and, for a run, the stop it calls at next, since a transfer's
 * length depends on both trains' directions. Rail nodes come first and headway routes' nodes last.
 */
type NodeArrays = Columns<'nodeStop' | 'nodeLetsOn' | 'nodeLetsOff'>;

/** A run's calls are `runFirstCall[run]` up to `runFirstCall[run + 1]`; every `…First…` is alike. */
export type RunArrays = Columns<
  | 'runFirstCall'
  | 'runLine'
  | 'runService'
  | 'runDataset'
  | 'runExpress'
  /** 1 where passengers of the run before it stay seated. */
  | 'runContinues'
  | 'callNode'
  | 'callArrival'
  | 'callDeparture'
  | 'callSequence'
>;

/** Routes that have a headway and no timetable. A visit is one route's call at one stop. */
export type RouteArrays = Columns<
  | 'routeFirstVisit'
  | 'routeLine'
  | 'routeDataset'
  | 'routeService'
  /** One value for each route and day type. The headway is 0 where the route does not run. */
  | 'periodFirst'
  | 'periodLast'
  | 'periodHeadway'
  | 'visitRoute'
  | 'visitNode'
  /** Seconds from the route's first stop, on a bad day. */
  | 'visitOffset'
  | 'nodeFirstVisit'
  | 'nodeVisits'
>;

/** Walks between rides, listed from each end and sorted by the other. */
export type LinkArrays = Columns<
  | 'nodeFirstOnward'
  | 'onwardNode'
  | 'onwardSeconds'
  | 'onwardDoor'
  | 'nodeFirstBackward'
  | 'backwardNode'
  | 'backwardSeconds'
>;

/** The minutes from each zone to each zone if no train had to be waited for, row by row. */
export type ZoneArrays = Columns<'nodeZone' | 'leastMinutes' | 'leastRailMinutes'>;
/** In place of minutes, where nothing joins two zones. */
export const NO_WAY = 255;

/** A gate is where the street meets a stop: a station's exit, or the stop itself. */
export interface Gate extends Point {
  stop: number;
  /** Between the street and the platform. */
  seconds: number;
  exit?: string;
}

export interface TransitPack {
  meta: {
    datasets: Dataset[];
    lines: (Named & { id: string; kind: 'rail' | 'bus'; color: string })[];
    stops: (Named & Point & { id: string })[];
    services: Service[];
    runIds: string[];
    railGates: Gate[];
    busGates: Gate[];
    /** The empty one stands for none. */
    doors: string[];
    zones: number;
    railNodes: number;
    firstHeadwayNode: number;
    /** The first and last time of any run, in seconds from its service day's midnight. */
    firstDeparture: number;
    lastArrival: number;
  };
  arrays: NodeArrays & RunArrays & RouteArrays & LinkArrays & ZoneArrays;
}

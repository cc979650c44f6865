import type { Point } from '@/domain/geo';
import type { Dataset, Named } from '@/domain/travel';
import type { DayType, Service } from '../../functions/src/travel/transit/pack';

/** What every transit importer produces and the pack builder takes. Ids are unique nationwide. */
export interface Timetable {
  lines: Line[];
  stops: Stop[];
  runs: Run[];
  headwayRoutes: HeadwayRoute[];
  transfers: Transfer[];
}

export interface Line extends Named {
  id: string;
  kind: 'rail' | 'bus';
  color: string;
}

/** One line's platform at a station (`강남`, with no 역), or a bus stop. */
export interface Stop extends Named, Point {
  id: string;
  /** Shared by the platforms of one station. Bus stops have none. */
  stationId?: string;
  depthMeters?: number;
}

export type { DayType, Service };

/** Times are seconds from the service day's midnight, and may pass 24 hours. */
export interface Call {
  stopId: string;
  arrival: number;
  departure: number;
  /** GTFS's stop_sequence, by which a realtime feed may name the call. */
  sequence?: number;
  /** Set where passengers may only get on, or only get off. */
  only?: 'on' | 'off';
}

/** One train or bus. It lists only the stops at which it opens its doors. */
export interface Run {
  /** The publisher's train number or GTFS trip id, as a realtime feed would name it. */
  id: string;
  lineId: string;
  service: Service;
  dataset: Dataset;
  calls: Call[];
  express?: boolean;
  /** The run that this vehicle becomes while its passengers stay seated. */
  continuesAs?: Run;
}

export interface HeadwayRoute {
  lineId: string;
  dataset: Dataset;
  stopIds: string[];
  /** Seconds from the first stop to each stop. */
  offsets: number[];
  /** Departures from the first stop, in seconds. */
  periods: Partial<Record<DayType, { first: number; last: number; headway: number }>>;
  /** Limits the periods to the days of a GTFS calendar. */
  service?: Service;
}

/** A published walk between platforms, which may hold for one pair of directions only. */
export interface Transfer {
  fromStopId: string;
  toStopId: string;
  seconds: number;
  /** The stop at which the train that is left calls next. */
  fromNextStopId?: string;
  /** The stop at which the train that is boarded calls next. */
  toNextStopId?: string;
  /** The car and door to leave by, `5-2`. */
  door?: string;
}

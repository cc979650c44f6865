import type { Point } from '../geo';
import type { Instant } from '../time';

/** A clock reading, as the milliseconds at which a clock in UTC shows it. */
export type Wall = number;

export interface Zone {
  /** Its IANA name. A zone that only the file defines has none. */
  name?: string;
  toInstant(wall: Wall): Instant;
  toWall(instant: Instant): Wall;
}

export interface Stamp {
  wall: Wall;
  /** Absent for a date, and for a floating time. */
  zone?: Zone;
  isDate: boolean;
}

export interface Rule {
  freq: string;
  interval: number;
  count?: number;
  until?: Stamp;
  /** Monday is 1, here and in `byDay`. */
  weekStart: number;
  /** `nth` counts from the end when negative, and is 0 for every such weekday. */
  byDay?: { weekday: number; nth: number }[];
  byMonth?: number[];
  byMonthDay?: number[];
  byYearDay?: number[];
  byWeekNo?: number[];
  byHour?: number[];
  byMinute?: number[];
  bySetPos?: number[];
}

export interface IcsEvent {
  uid: string;
  /** SEQUENCE, then DTSTAMP: the greater is the newer. */
  revision(): string;
  title: string;
  location: string;
  point?: Point;
  start: Wall;
  zone: Zone;
  allDay: boolean;
  /** Days follow the wall clock across a change of offset, and milliseconds do not. */
  length: { days: number; milliseconds: number };
  cancelled: boolean;
  rules: Rule[];
  added: { start: Stamp; length?: IcsEvent['length'] }[];
  excluded: Stamp[];
  /** The occurrence that this one stands in for, and whether it moves the later ones too. */
  replaces?: { start: Stamp; andLater: boolean };
  /** The appointment as this app exported it. */
  record?: string;
}

/** The events that share a UID. An emailed change to one occurrence comes without its `main`. */
export interface Series {
  uid: string;
  main?: IcsEvent;
  changes: IcsEvent[];
}

export const RECORD_PROPERTY = 'x-seulseul-appointment';
export const WEEKDAY_CODES = ['MO', 'TU', 'WE', 'TH', 'FR', 'SA', 'SU'];

export type Fault = 'time' | 'zone' | 'rule' | 'tooFrequent' | 'cutOff';

export interface BrokenEvent {
  title: string;
  fault: Fault;
}

/** Spoils one event, and leaves the rest of the file readable. */
export class EventError extends Error {
  constructor(readonly fault: Fault) {
    super(fault);
  }
}

/** Runs `read`, and lists the event in `broken` if it proves unreadable. */
export function unlessBroken<T>(
  title: () => string,
  broken: BrokenEvent[],
  read: () => T,
): T | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof EventError)) throw error;
    broken.push({ title: title(), fault: error.fault });
    return undefined;
  }
}

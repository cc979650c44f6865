import { HOUR, MINUTE } from './zones';

export interface Spot {
  lat: number;
  lng: number;
  nameEn?: string;
}
export const KM_PER_HOUR = { car: 30, transit: 20, walk: 4.5 };

export interface Trip {
  origin: Spot;
  destination: Spot;
  mode: keyof typeof KM_PER_HOUR;
  arriveBy: number;
}

const KM_PER_DEGREE = 111.195;
const MARKS = [3 * HOUR, 45 * MINUTE];
/** Minutes that the day's traffic adds. */
const DELAYS = [0, 0, 0, -6, 2, 4, 5, 12, 25, 50, 70];

const wayOf = ({ origin, destination, mode }: Trip) => `${origin.lng} ${destination.lng} ${mode}`;

export function crowMinutes({ origin, destination, mode }: Trip) {
  const east = (origin.lng - destination.lng) * Math.cos((origin.lat * Math.PI) / 180);
  return (60 * KM_PER_DEGREE * Math.hypot(east, origin.lat - destination.lat)) / KM_PER_HOUR[mode];
}

/** The server, and its record of what it has told the phone. */
export class Roads {
  private readonly told = new Map<string, Map<number, { minutes: number; at: number }>>();

  /** Traffic is known only in the last five hours, and changes every half hour. */
  answer(trip: Trip, now: number) {
    const usual = Math.ceil(crowMinutes(trip) * (0.5 + (Math.floor(trip.arriveBy / HOUR) % 4) / 4));
    const delay = DELAYS[(7 * Math.floor(now / (30 * MINUTE)) + usual) % DELAYS.length];
    const minutes = Math.max(1, usual + (trip.arriveBy - now < 5 * HOUR ? delay : 0));
    const along = this.told.get(wayOf(trip)) ?? new Map();
    this.told.set(wayOf(trip), along.set(trip.arriveBy, { minutes, at: now }));
    return minutes;
  }

  lastAnswer(trip: Trip) {
    return this.told.get(wayOf(trip))?.get(trip.arriveBy);
  }

  isDue(trip: Trip, now: number) {
    const last = this.lastAnswer(trip);
    if (!last) return true;
    const leave = trip.arriveBy - last.minutes * MINUTE;
    return MARKS.some((mark) => last.at < leave - mark && leave - mark <= now);
  }

  /** Without an answer, the phone may borrow one for the same way, or use the straight line. */
  isFairEstimate(trip: Trip, minutes: number) {
    const others = [...(this.told.get(wayOf(trip))?.values() ?? [])];
    const isBorrowed = others.some((answer) => answer.minutes === minutes);
    return isBorrowed || Math.abs(minutes - crowMinutes(trip)) < 1.1;
  }
}

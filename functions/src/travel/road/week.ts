import { dayOf, HOUR, minuteOfDay, SEOUL, type Instant } from '@/domain/time';
import { dayTypeOf } from '../transit/calendar';
import { DAY_TYPES } from '../transit/pack';

/**
 * How much delay traffic adds on a city's main roads: 0 in the small hours and 1 in a weekday's
 * working hours. A slot is one hour of a weekday, a Saturday, or a Sunday or holiday.
 */
// prettier-ignore
export const TRAFFIC_BY_SLOT: readonly number[] = [
  0.2, 0.1, 0, 0, 0, 0.1, 0.3, 0.7, 1.1, 1.1, 1, 0.9, 0.8, 0.9, 1, 1.1, 1.2, 1.4, 1.5, 1.1, 0.7, 0.6, 0.5, 0.3,
  0.3, 0.2, 0.1, 0, 0, 0.1, 0.2, 0.2, 0.3, 0.6, 0.8, 0.9, 1, 1, 1, 1.1, 1.1, 1.2, 1, 0.7, 0.6, 0.5, 0.4, 0.3,
  0.2, 0.1, 0, 0, 0, 0, 0, 0.1, 0.2, 0.3, 0.5, 0.6, 0.6, 0.7, 0.7, 0.8, 0.8, 0.7, 0.6, 0.5, 0.5, 0.4, 0.3, 0.2,
];
export const SLOTS = TRAFFIC_BY_SLOT.length;

/** An instant, as a mix of the two slots whose middles lie either side of it. */
export interface Moment {
  earlier: number;
  later: number;
  laterShare: number;
}

export function slotAt(instant: Instant): number {
  const dayType = DAY_TYPES.indexOf(dayTypeOf(dayOf(instant, SEOUL)));
  return dayType * 24 + Math.floor(minuteOfDay(instant, SEOUL) / 60);
}

// Timing a route asks about the same hour hundreds of times.
let lastAsked = { hour: NaN, earlier: 0, later: 0 };

export function momentAt(instant: Instant): Moment {
  const hours = instant / HOUR - 0.5;
  const hour = Math.floor(hours);
  if (hour !== lastAsked.hour) {
    lastAsked = { hour, earlier: slotAt(hour * HOUR), later: slotAt((hour + 1) * HOUR) };
  }
  return { earlier: lastAsked.earlier, later: lastAsked.later, laterShare: hours - hour };
}

export const mix = (from: number, to: number, share: number): number => from + (to - from) * share;

export function trafficAt(instant: Instant): number {
  const { earlier, later, laterShare } = momentAt(instant);
  return mix(TRAFFIC_BY_SLOT[earlier], TRAFFIC_BY_SLOT[later], laterShare);
}

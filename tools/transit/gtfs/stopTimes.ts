import { metersBetween } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import { DAY_SECONDS } from '../../../functions/src/travel/transit/calendar';
import { parseClock, parseNumber } from '../../read/values';
import type { Call, Stop } from '../timetable';
import type { Feed } from './feed';

const NOT_AVAILABLE = 1;

interface StopTime {
  tripId: string;
  stop: Stop;
  sequence: number;
  arrival?: number;
  departure?: number;
  on: boolean;
  off: boolean;
}

function readStopTimes(feed: Feed, stops: Map<string, Stop>): StopTime[] {
  function time(text: string): number | undefined {
    const seconds = parseClock(text);
    if (text && seconds === undefined) throw feed.error('stop_times', `"${text}" is not a time`);
    return seconds;
  }
  const rows = feed.rows(
    'stop_times',
    ['trip_id', 'arrival_time', 'departure_time', 'stop_id', 'stop_sequence'],
    ['pickup_type', 'drop_off_type'],
  );
  return rows.flatMap((row) => {
    const sequence = parseNumber(row.stop_sequence);
    if (sequence === undefined)
      throw feed.error('stop_times', `trip ${row.trip_id} has a row with no stop_sequence`);
    const stop = stops.get(row.stop_id);
    if (!stop) {
      feed.drop('stop_times', 'unknown stop');
      return [];
    }
    return {
      tripId: row.trip_id,
      stop,
      sequence,
      arrival: time(row.arrival_time || row.departure_time),
      departure: time(row.departure_time || row.arrival_time),
      on: Number(row.pickup_type) !== NOT_AVAILABLE,
      off: Number(row.drop_off_type) !== NOT_AVAILABLE,
    };
  });
}

/** The standard asks for 24:05, but some feeds start again at 00:05. */
function unwrapMidnight(trip: StopTime[]): void {
  const start = trip[0].arrival ?? 0;
  const unwrap = (time?: number): number | undefined =>
    time !== undefined && start - time > DAY_SECONDS / 2 ? time + DAY_SECONDS : time;
  for (const stopTime of trip) {
    stopTime.arrival = unwrap(stopTime.arrival);
    stopTime.departure = unwrap(stopTime.departure);
  }
}

/** Gives the stops between two timed ones a time by their distance along the way. */
function fillBlankTimes(trip: StopTime[]): void {
  const timed = trip.flatMap(({ arrival }, index) => (arrival === undefined ? [] : index));
  if (timed.length === trip.length) return;
  let meters = 0;
  const along = trip.map(({ stop }, i) => (meters += i && metersBetween(trip[i - 1].stop, stop)));
  timed.slice(1).forEach((to, gap) => {
    const from = timed[gap];
    const start = trip[from].departure!;
    const pace = (trip[to].arrival! - start) / (along[to] - along[from] || 1);
    for (let i = from + 1; i < to; i++) {
      trip[i].arrival = trip[i].departure = start + Math.round((along[i] - along[from]) * pace);
    }
  });
}

function toCalls(trip: StopTime[]): Call[] {
  trip.sort((a, b) => a.sequence - b.sequence);
  unwrapMidnight(trip);
  fillBlankTimes(trip);
  return trip.flatMap(({ stop, sequence, arrival, departure, on, off }) => {
    if (arrival === undefined || departure === undefined || !(on || off)) return [];
    const call: Call = { stopId: stop.id, arrival, departure, sequence };
    if (on !== off) call.only = on ? 'on' : 'off';
    return call;
  });
}

/** Each trip's calls in order, by trip id. */
export function readCalls(feed: Feed, stops: Map<string, Stop>): Map<string, Call[]> {
  const trips = groupBy(readStopTimes(feed, stops), ({ tripId }) => tripId);
  return new Map([...trips].map(([id, trip]) => [id, toCalls(trip)]));
}

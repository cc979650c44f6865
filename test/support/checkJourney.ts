import { expect } from 'vitest';
import { dayOf, instantAt, SEOUL } from '@/domain/time';
import type { Journey, Query, StopTime } from '../../functions/src/travel/transit/router';
import type { exhaustiveSearch } from './exhaustiveSearch';

/**
 * Holds the router's answer against the exhaustive search. Leaving later never arrives sooner, so
 * a minute is the latest when it is in time and the next one is not.
 */
export function expectBestJourney(
  arrivals: ReturnType<typeof exhaustiveSearch>,
  stops: { id: string }[],
  query: Query,
  journey: Journey | undefined,
) {
  const day = dayOf(query.time, SEOUL);
  const time = (query.time - instantAt(day, 0, SEOUL)) / 1000;
  const byId = (times: StopTime[]) => new Map(times.map((at) => [stops[at.stop].id, at.seconds]));
  const ends = { origins: byId(query.origins), destinations: byId(query.destinations) };
  const search = (leave: number, until: number) =>
    arrivals({ day, leave, until, ...ends, railOnly: query.railOnly });

  const arriveBy = query.anchor === 'arriveBy';
  const notBefore = arriveBy ? time - query.withinSeconds : Math.ceil(time / 60) * 60;
  const notAfter = arriveBy ? time : time + query.withinSeconds;
  if (!journey) {
    expect(Math.min(...search(notBefore, notAfter)), 'a journey was missed').toBe(Infinity);
    return;
  }

  const deadline = arriveBy ? time : Math.min(...search(notBefore, notAfter));
  expect(deadline).toBeLessThanOrEqual(notAfter);
  expect(Math.abs(journey.leave % 60)).toBe(0);
  expect(Math.min(...search(journey.leave + 60, deadline)), 'one could leave later').toBe(Infinity);
  const byRides = search(journey.leave, deadline);
  expect({ rides: journey.rides.length, arrive: journey.arrive }).toEqual({
    rides: byRides.findIndex(Number.isFinite) + 1,
    arrive: byRides.find(Number.isFinite),
  });
}

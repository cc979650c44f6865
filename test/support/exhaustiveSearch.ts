import { groupBy } from '@/domain/groupBy';
import { holidayOn } from '@/domain/holidays';
import { shiftDay, weekdayOf, type Day } from '@/domain/time';
import { LATE_AT_TRANSFER, SLOW_BUS_FACTOR } from '../../functions/src/travel/transit/allowances';
import type { DayType, Run, Service, Timetable, Transfer } from '../../tools/transit/timetable';

// The router's rules, restated as plainly as possible and sharing none of its code. It works on
// the importers' timetable, only ever forwards, and tries every vehicle in every round.

interface Side {
  stopId: string;
  next?: string;
  rail: boolean;
  changes: [Side, number][];
  ready: number;
  arrived: number;
}

interface Trip {
  run: Run;
  start: number;
  end: number;
  stops: Side[];
  leaves: number[];
  arrives: number[];
}

type StopSeconds = Map<string, number>;
type StreetWalk = Pick<Transfer, 'fromStopId' | 'toStopId' | 'seconds'>;

export function dayTypeOn(day: Day): DayType {
  if (holidayOn(day) || weekdayOf(day) === 7) return 'holiday';
  return weekdayOf(day) === 6 ? 'saturday' : 'weekday';
}

export function isRunning(service: Service, day: Day) {
  if ('dayTypes' in service) return service.dayTypes.includes(dayTypeOn(day));
  const usually =
    service.from <= day && day <= service.until && service.weekdays.includes(weekdayOf(day));
  return service.added.includes(day) || (usually && !service.removed.includes(day));
}

function changeSeconds(transfers: Transfer[], from: Side, to: Side) {
  if (from === to) return 0;
  const between = (a: Side, b: Side) =>
    transfers.filter((row) => row.fromStopId === a.stopId && row.toStopId === b.stopId);
  let rows = between(from, to);
  if (rows.some((row) => row.fromNextStopId === from.next)) {
    rows = rows.filter((row) => row.fromNextStopId === from.next);
  }
  if (rows.some((row) => row.toNextStopId === to.next)) {
    rows = rows.filter((row) => row.toNextStopId === to.next);
  }
  if (rows.length === 0) rows = between(to, from);
  const published = rows.map((row) => row.seconds);
  if (from.stopId === to.stopId) return Math.max(60, ...published);
  return rows.length === 0 ? 240 : Math.max(120, ...published);
}

export function exhaustiveSearch(timetable: Timetable, streetWalks: StreetWalk[] = []) {
  const sides = new Map<string, Side>();
  function sideOf(kind: string, stopId: string, next?: string, only?: string) {
    const key = [kind, stopId, next, only].join();
    if (!sides.has(key)) {
      sides.set(key, { stopId, next, rail: kind === 'rail', changes: [], ready: 0, arrived: 0 });
    }
    return sides.get(key)!;
  }

  const kinds = new Map(timetable.lines.map((line) => [line.id, line.kind]));
  const trips = new Map(
    timetable.runs.map((run) => [
      run,
      {
        run,
        start: run.calls[0].departure,
        end: run.calls.at(-1)!.arrival,
        leaves: run.calls.map((call) => (call.only === 'off' ? -Infinity : call.departure)),
        arrives: run.calls.map((call) => (call.only === 'on' ? Infinity : call.arrival)),
        stops: run.calls.map(({ stopId, only }, index) => {
          const next =
            run.calls[index + 1] ?? run.continuesAs?.calls.find((call) => call.stopId !== stopId);
          return sideOf(kinds.get(run.lineId)!, stopId, next?.stopId, only);
        }),
      },
    ]),
  );
  const routes = timetable.headwayRoutes.map((route) => ({
    ...route,
    stops: route.stopIds.map((stopId) => sideOf('headway', stopId)),
    slow: route.offsets.map((offset) => Math.round(offset * SLOW_BUS_FACTOR)),
  }));

  const stationOf = new Map(timetable.stops.map((stop) => [stop.id, stop.stationId ?? stop.id]));
  const atStop = groupBy(sides.values(), (side) => side.stopId);
  const inStation = groupBy(sides.values(), (side) => stationOf.get(side.stopId));
  const walksFrom = groupBy(streetWalks, (walk) => walk.fromStopId);
  for (const from of sides.values()) {
    const published = timetable.transfers
      .filter((row) => row.fromStopId === from.stopId)
      .flatMap((row) => atStop.get(row.toStopId) ?? []);
    for (const to of new Set([...inStation.get(stationOf.get(from.stopId))!, ...published])) {
      from.changes.push([to, changeSeconds(timetable.transfers, from, to)]);
    }
    for (const { toStopId, seconds } of walksFrom.get(from.stopId) ?? []) {
      for (const to of atStop.get(toStopId) ?? []) from.changes.push([to, seconds]);
    }
  }

  const runningByDay = new Map<Day, Map<Run | undefined, Trip>>();
  function runningOn(day: Day) {
    if (!runningByDay.has(day)) {
      runningByDay.set(day, new Map([...trips].filter(([run]) => isRunning(run.service, day))));
    }
    return runningByDay.get(day)!;
  }

  function rideRun(boarded: Trip, day: Day, shift: number, until: number) {
    let at = boarded.stops.findIndex((side, index) => side.ready <= boarded.leaves[index] + shift);
    if (at < 0 || at === boarded.stops.length - 1) return;
    let trip: Trip | undefined = boarded;
    for (; trip && trip.start + shift <= until; trip = runningOn(day).get(trip.run.continuesAs)) {
      const { stops, arrives } = trip;
      for (at++; at < stops.length; at++) {
        stops[at].arrived = Math.min(stops[at].arrived, arrives[at] + shift);
      }
      at = 0;
    }
  }

  function rideRoutes(day: Day, shift: number) {
    const dayType = dayTypeOn(day);
    for (const { periods, stops, slow, offsets, service } of routes) {
      const period = periods[dayType];
      if (!period || (service && !isRunning(service, day))) continue;
      const last = period.last + shift - (slow.at(-1)! - offsets.at(-1)!);
      let bus = Infinity;
      stops.forEach((side, index) => {
        side.arrived = Math.min(side.arrived, bus + slow[index]);
        const start = Math.max(side.ready - slow[index], period.first + shift);
        if (start <= last) bus = Math.min(bus, start + period.headway);
      });
    }
  }

  /** The earliest arrival with one ride, with up to two, and so on. Seconds from `day`'s midnight. */
  return function arrivals(query: {
    day: Day;
    leave: number;
    until: number;
    origins: StopSeconds;
    destinations: StopSeconds;
    railOnly?: boolean;
  }) {
    const { day, leave, until, origins, destinations, railOnly } = query;
    const all = [...sides.values()];
    const usable = (side: Side) => side.rail || !railOnly;
    for (const side of all) {
      side.arrived = Infinity;
      side.ready = usable(side) ? leave + (origins.get(side.stopId) ?? Infinity) : Infinity;
    }
    const days = [-2, -1, 0, 1].map((offset) => {
      const [serviceDay, shift] = [shiftDay(day, offset), offset * 86_400];
      const underWay = [...runningOn(serviceDay).values()].filter(
        ({ start, end }) => end + shift >= leave && start + shift <= until,
      );
      return { serviceDay, shift, underWay };
    });
    const byRides: number[] = [];
    for (let improved = true; improved;) {
      for (const { serviceDay, shift, underWay } of days) {
        for (const trip of underWay) rideRun(trip, serviceDay, shift, until);
        if (!railOnly) rideRoutes(serviceDay, shift);
      }
      improved = false;
      let arrival = Infinity;
      for (const from of all.filter((side) => side.arrived <= until)) {
        arrival = Math.min(arrival, from.arrived + (destinations.get(from.stopId) ?? Infinity));
        for (const [to, seconds] of from.changes) {
          const ready = from.arrived + seconds + LATE_AT_TRANSFER;
          if (usable(to) && ready < to.ready) [to.ready, improved] = [ready, true];
        }
      }
      byRides.push(arrival <= until ? arrival : Infinity);
    }
    return byRides;
  };
}

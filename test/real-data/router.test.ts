import fc from 'fast-check';
import { beforeAll, describe, expect, test } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import { dayOf, instantAt, SEOUL, shiftDay } from '@/domain/time';
import { readPack } from '../../functions/src/packs/folder';
import { runStep } from '../../functions/src/travel/transit/rideLeg';
import { createRouter } from '../../functions/src/travel/transit/router';
import { expectBestJourney } from '../support/checkJourney';
import { dayTypeOn, exhaustiveSearch, isRunning } from '../support/exhaustiveSearch';
import { hasData, realPacksDir, realTimetable } from './data';
import { readSeoulFile } from './seoulFile';

/** Friday to Wednesday, with a public holiday on the Monday. */
const FIRST_DAY = '2027-02-26';
const DAYS = 6;

describe.skipIf(!hasData)('the router on real timetables', () => {
  let timetable, pack, route, search;

  /** Walks through the street come from the map, which the timetable does not have. */
  function streetWalks() {
    const { nodeStop, nodeFirstOnward, onwardNode, onwardSeconds } = pack.arrays;
    const stations = new Map(timetable.stops.map(({ id, stationId }) => [id, stationId ?? id]));
    const walks = new Map();
    nodeStop.forEach((stop, node) => {
      for (let link = nodeFirstOnward[node]; link < nodeFirstOnward[node + 1]; link++) {
        const fromStopId = pack.meta.stops[stop].id;
        const toStopId = pack.meta.stops[nodeStop[onwardNode[link]]].id;
        if (stations.get(fromStopId) === stations.get(toStopId)) continue;
        walks.set(`${fromStopId} ${toStopId}`, {
          fromStopId,
          toStopId,
          seconds: onwardSeconds[link],
        });
      }
    });
    return [...walks.values()];
  }

  /** Between two stops of one region, at any minute of any kind of day. */
  function randomQueries(gates, numRuns, railOnly) {
    const stops = [...new Set(gates.map((gate) => gate.stop))];
    const choices = fc.record({
      from: fc.constantFrom(...stops),
      to: fc.nat(),
      walks: fc.tuple(fc.nat(600), fc.nat(600)),
      anchor: fc.constantFrom('arriveBy', 'arriveBy', 'departAt'),
      minute: fc.nat(DAYS * 1440),
    });
    return fc.sample(fc.noBias(choices), { seed: 2000, numRuns }).map((choice) => {
      const { from, to, walks, anchor, minute } = choice;
      const region = stops.filter(
        (stop) => metersBetween(pack.meta.stops[from], pack.meta.stops[stop]) < 70_000,
      );
      return {
        origins: [{ stop: from, seconds: walks[0] }],
        destinations: [{ stop: region[to % region.length], seconds: walks[1] }],
        time: instantAt(FIRST_DAY, minute, SEOUL),
        withinSeconds: 4 * 3600,
        anchor,
        railOnly,
      };
    });
  }

  beforeAll(() => {
    timetable = realTimetable();
    pack = readPack(realPacksDir(), 'transit');
    route = createRouter(pack);
    search = exhaustiveSearch(timetable, streetWalks());
  });

  test('2,000 random rail queries leave when an exhaustive search does', () => {
    let found = 0;
    for (const query of randomQueries(pack.meta.railGates, 2000, true)) {
      const journey = route(query);
      expectBestJourney(search, pack.meta.stops, query, journey);
      if (journey) found++;
    }
    expect(found).toBeGreaterThan(1600);
  });

  test('so do 50 between bus stops', () => {
    for (const query of randomQueries(pack.meta.busGates, 50, false)) {
      expectBestJourney(search, pack.meta.stops, query, route(query));
    }
  });

  test("every ride of those 2,000 is in the publisher's file", () => {
    const trainsAt = readSeoulFile();
    const names = new Map(
      [...timetable.stops, ...timetable.lines].map(({ id, name }) => [id, name]),
    );
    const runsOf = groupBy(timetable.runs, (run) => names.get(run.lineId));

    function inSeoulFile({ line, from, to, depart, arrive, path }, day) {
      const leaving = trainsAt(line, dayTypeOn(day), from.name, 'leaves', depart);
      const arriving = trainsAt(line, dayTypeOn(day), to.name, 'arrives', arrive);
      const renumbered = pack.meta.stops
        .filter(({ id }) => ['seoul-2:성수', 'seoul-6:응암'].includes(id))
        .some(({ lat }) => path.slice(1, -1).some((point) => point[0] === lat));
      return leaving.some((train) => arriving.some((other) => renumbered || other === train));
    }
    const wasImported = ({ line, from, to, depart, arrive }, day) =>
      runsOf
        .get(line)
        .some(
          ({ service, calls }) =>
            calls.some(
              (call) => call.departure === depart && names.get(call.stopId) === from.name,
            ) &&
            calls.some((call) => call.arrival === arrive && names.get(call.stopId) === to.name) &&
            isRunning(service, day),
        );

    const rides = randomQueries(pack.meta.railGates, 2000, true).flatMap((query) => {
      const { rides = [], midnight } = route(query) ?? {};
      return rides.map((ride) => {
        const { step, dataset } = runStep(pack, ride, midnight);
        const daysAway = Math.floor((step.depart - 3 * 3600) / 86_400);
        const [depart, arrive] = [step.depart, step.arrive].map((time) => time - daysAway * 86_400);
        const exists = dataset.credit.includes('서울교통공사') ? inSeoulFile : wasImported;
        return { ...step, depart, arrive, exists, day: shiftDay(dayOf(midnight, SEOUL), daysAway) };
      });
    });
    const missing = rides.filter((ride) => !ride.exists(ride, ride.day));
    expect(
      missing.map(({ line, from, to, day, depart }) =>
        [line, from.name, to.name, day, depart].join(),
      ),
    ).toEqual([]);
    expect(rides.filter((ride) => ride.exists === inSeoulFile).length).toBeGreaterThan(1500);
  });
});

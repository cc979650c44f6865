import type { TransitPack } from '../../../functions/src/travel/transit/pack';
import type { Walker } from '../../../functions/src/travel/types';
import { createWalker } from '../../../functions/src/travel/walk/walker';
import type { Stop, Timetable } from '../timetable';
import { createCatalog, type StopNode } from './catalog';
import { stationGates, type Entrance } from './gates';
import { packLeastMinutes } from './leastMinutes';
import { packLinks } from './links';
import { packRoutes } from './routes';
import { packRuns } from './runs';
import { column } from './tables';

interface Streets {
  entrances?: Entrance[];
  /** Without one, walks between stops go by distance. */
  walker?: Walker;
}

/** The pack lists stops and lines in the timetable's order. */
export function buildTransitPack(
  timetable: Timetable,
  { entrances = [], walker = createWalker(undefined) }: Streets = {},
): TransitPack {
  const catalog = createCatalog(timetable);
  const runs = packRuns(timetable, catalog);
  const firstHeadwayNode = catalog.nodes.items.length;
  const routes = packRoutes(timetable.headwayRoutes, catalog);
  const nodes = catalog.nodes.items;
  const railNodes = nodes.filter((node) => node.kind === 'rail').length;

  const stopsAt = (some: StopNode[]): Stop[] => [
    ...new Set(some.map((node) => timetable.stops[catalog.stop(node.stopId)])),
  ];
  const railGates = stationGates(stopsAt(nodes.slice(0, railNodes)), entrances, catalog);
  const busGates = stopsAt(nodes.slice(railNodes)).map(({ id, lat, lng }) => ({
    lat,
    lng,
    stop: catalog.stop(id),
    seconds: 0,
  }));
  const links = packLinks(timetable, catalog, { railGates, busGates }, walker);
  const nodeStop = column(nodes, (node) => catalog.stop(node.stopId));
  const { callArrival, callDeparture } = runs.arrays;
  const lastArrival = callArrival.reduce((last, time) => Math.max(last, time), 0);

  return {
    meta: {
      datasets: catalog.datasets.items,
      lines: timetable.lines,
      stops: timetable.stops.map(({ id, name, nameEn, lat, lng }) => ({
        id,
        name,
        nameEn,
        lat,
        lng,
      })),
      services: catalog.services.items,
      runIds: runs.runIds,
      railGates,
      busGates,
      doors: catalog.doors.items,
      railNodes,
      firstHeadwayNode,
      firstDeparture: callDeparture.reduce((first, time) => Math.min(first, time), lastArrival),
      lastArrival,
    },
    arrays: {
      nodeStop,
      nodeLetsOn: column(nodes, (node) => (node.only === 'off' ? 0 : 1)),
      nodeLetsOff: column(nodes, (node) => (node.only === 'on' ? 0 : 1)),
      ...runs.arrays,
      ...routes,
      ...links,
      ...packLeastMinutes(
        { ...runs.arrays, ...links },
        nodeStop.subarray(0, railNodes),
        timetable.stops.length,
      ),
    },
  };
}

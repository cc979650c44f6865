import type { TransitPack } from '../../../functions/src/travel/transit/pack';
import type { Walker } from '../../../functions/src/travel/types';
import { createWalker } from '../../../functions/src/travel/walk/walker';
import type { Stop, Timetable } from '../timetable';
import { createCatalog, type StopNode } from './catalog';
import { stationGates, type Entrance } from './gates';
import { packLinks } from './links';
import { packRoutes } from './routes';
import { packRuns } from './runs';
import { column } from './tables';
import { packZones } from './zones';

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

  const stopOf = (node: StopNode): Stop => timetable.stops[catalog.stop(node.stopId)];
  const stopsAt = (some: StopNode[]): Stop[] => [...new Set(some.map(stopOf))];
  const railGates = stationGates(stopsAt(nodes.slice(0, railNodes)), entrances, catalog);
  const busGates = stopsAt(nodes.slice(railNodes)).map(({ id, lat, lng }) => ({
    lat,
    lng,
    stop: catalog.stop(id),
    seconds: 0,
  }));
  const links = packLinks(timetable, catalog, { railGates, busGates }, walker);
  const network = { ...runs.arrays, ...routes, ...links };
  const zones = packZones(network, nodes.map(stopOf), railNodes);
  const times = runs.arrays.callArrival.slice().sort();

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
      zones: zones.count,
      railNodes,
      firstHeadwayNode,
      firstDeparture: times.at(0) ?? 0,
      lastArrival: times.at(-1) ?? 0,
    },
    arrays: {
      nodeStop: column(nodes, (node) => catalog.stop(node.stopId)),
      nodeLetsOn: column(nodes, (node) => (node.only === 'off' ? 0 : 1)),
      nodeLetsOff: column(nodes, (node) => (node.only === 'on' ? 0 : 1)),
      ...network,
      ...zones.arrays,
    },
  };
}

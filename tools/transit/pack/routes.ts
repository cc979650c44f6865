import { SLOW_BUS_FACTOR } from '../../../functions/src/travel/transit/allowances';
import { DAY_TYPES, type RouteArrays } from '../../../functions/src/travel/transit/pack';
import type { HeadwayRoute } from '../timetable';
import type { Catalog } from './catalog';
import { column, occurrences, starts } from './tables';

const EVERY_DAY = { dayTypes: [...DAY_TYPES] };

const slowed = (seconds: number): number => Math.round(seconds * SLOW_BUS_FACTOR);

function periodsOf({ periods, offsets }: HeadwayRoute): Record<string, number>[] {
  // The router rides slowed buses. The last of them must pass no stop after the real last bus.
  const lag = slowed(offsets.at(-1)!) - offsets.at(-1)!;
  return DAY_TYPES.map((dayType) => {
    const { first = 0, last = 0, headway = 0 } = periods[dayType] ?? {};
    return { first, last: last - lag, headway: last - lag < first ? 0 : headway };
  });
}

export function packRoutes(routes: HeadwayRoute[], catalog: Catalog): RouteArrays {
  const visits = routes.flatMap(({ stopIds, offsets }, route) =>
    stopIds.map((stopId, index) => ({
      route,
      node: catalog.nodes.of({ kind: 'headway', stopId }),
      offset: slowed(offsets[index]),
    })),
  );
  const visitNode = column(visits, (visit) => visit.node);
  const visitsByNode = occurrences(visitNode, catalog.nodes.items.length);
  const periods = routes.flatMap(periodsOf);
  return {
    routeFirstVisit: starts(routes.map((route) => route.stopIds)),
    routeLine: column(routes, (route) => catalog.line(route.lineId)),
    routeDataset: column(routes, (route) => catalog.datasets.of(route.dataset)),
    routeService: column(routes, (route) => catalog.services.of(route.service ?? EVERY_DAY)),
    periodFirst: column(periods, (period) => period.first),
    periodLast: column(periods, (period) => period.last),
    periodHeadway: column(periods, (period) => period.headway),
    visitRoute: column(visits, (visit) => visit.route),
    visitNode,
    visitOffset: column(visits, (visit) => visit.offset),
    nodeFirstVisit: starts(visitsByNode),
    nodeVisits: column(visitsByNode.flat()),
  };
}

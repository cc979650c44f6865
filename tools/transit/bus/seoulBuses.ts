import { groupBy } from '@/domain/groupBy';
import type { ImportLog } from '../../importLog';
import { dateInName, findSource, type DataFile } from '../../read/files';
import { parseNumber, parsePoint } from '../../read/values';
import { readXlsx } from '../../read/xlsx';
import type { Stop, Timetable } from '../timetable';
import { offsetsAlong } from './runningTimes';
import { readSeoulRoutes, type BusRoute } from './seoulRoutes';

const TRUNK_COLOR = '#0068B7';
const COLORS = new Map([
  ['지선', '#53B332'],
  ['마을', '#53B332'],
  ['광역', '#E60012'],
  ['순환', '#F2B70A'],
]);
const NOT_CITY_BUSES = new Map([
  ['공항', 'airport coaches, which carry nobody within the city'],
  ['관광', 'tour buses'],
  ['한강', 'river boats, which have no running times'],
]);

/** A point by which the bus is tracked on a bridge or an expressway. */
const isWaypoint = ({ name }: Stop): boolean => /\((가상|경유|미정차)\)/.test(name);

async function readStopsByRoute(file: DataFile, log: ImportLog): Promise<Map<string, Stop[]>> {
  const rows = await readXlsx(file.path, {
    columns: ['노선명', '순번', 'NODE_ID', '정류소명', 'X좌표', 'Y좌표'],
  });
  const visits = rows.flatMap((row) => {
    const point = parsePoint(row.Y좌표, row.X좌표);
    const order = parseNumber(row.순번);
    if (point && order !== undefined) {
      return {
        route: row.노선명,
        order,
        stop: { id: `seoul-bus:${row.NODE_ID}`, name: row.정류소명, ...point },
      };
    }
    log.dropped(file.name, 'no position or order');
    return [];
  });
  visits.sort((a, b) => a.order - b.order);
  const byRoute = [...groupBy(visits, ({ route }) => route)];
  return new Map(byRoute.map(([route, ofRoute]) => [route, ofRoute.map(({ stop }) => stop)]));
}

function whyUnusable(route: BusRoute, stops: Stop[]): string | undefined {
  if (NOT_CITY_BUSES.has(route.type)) return NOT_CITY_BUSES.get(route.type);
  if (Object.keys(route.periods).length === 0) return 'routes with no headway on any day';
  return stops.length < 2 ? 'routes whose stops are not listed' : undefined;
}

/** Seoul's buses, which have headways and a running time but no timetable. */
export async function readSeoulBuses(folder: string, log: ImportLog): Promise<Timetable> {
  const buses: Timetable = { lines: [], stops: [], runs: [], headwayRoutes: [], transfers: [] };
  const routesFile = findSource(folder, 'bus/seoul-routes*.xlsx', log);
  const stopsFile = findSource(folder, 'bus/seoul-stops*.xlsx', log);
  if (!routesFile || !stopsFile) return buses;
  const dataset = {
    name: '서울 버스 노선과 배차간격',
    nameEn: 'Seoul bus routes and headways',
    date: dateInName(routesFile),
    credit: '서울특별시, 공공누리 제1유형',
  };
  const stopsByRoute = await readStopsByRoute(stopsFile, log);
  const served = new Map<string, Stop>();

  for (const [name, route] of await readSeoulRoutes(routesFile)) {
    const points = stopsByRoute.get(name) ?? [];
    const stops = points.filter((point) => !isWaypoint(point));
    const reason = whyUnusable(route, stops);
    if (reason) {
      log.dropped(routesFile.name, reason);
      continue;
    }
    const lineId = `seoul-bus:${name}`;
    buses.lines.push({
      id: lineId,
      name,
      kind: 'bus',
      color: COLORS.get(route.type) ?? TRUNK_COLOR,
    });
    buses.headwayRoutes.push({
      lineId,
      dataset,
      stopIds: stops.map(({ id }) => id),
      offsets: offsetsAlong(points, route.runningSeconds).filter((_, i) => !isWaypoint(points[i])),
      periods: route.periods,
    });
    for (const stop of stops) served.set(stop.id, stop);
  }
  log.covered(
    `Seoul buses: ${buses.lines.length} routes, ${served.size} stops, of ${dataset.date}`,
  );
  return { ...buses, stops: [...served.values()] };
}

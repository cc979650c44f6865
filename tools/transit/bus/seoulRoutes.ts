import { DAY_SECONDS } from '../../../functions/src/travel/transit/calendar';
import { DataError } from '../../read/dataError';
import type { DataFile } from '../../read/files';
import { toTable } from '../../read/table';
import { clockCell, parseNumber } from '../../read/values';
import { readSheets } from '../../read/xlsx';
import { parseDayTypes } from '../dayTypes';
import { inServiceDay } from '../serviceDay';
import type { HeadwayRoute } from '../timetable';

export interface BusRoute extends Pick<HeadwayRoute, 'periods'> {
  type: string;
  /** Zero where the file does not say. */
  runningSeconds: number;
}

/** Routes by number, from a sheet per day type that repeats a route for each company running it. */
export async function readSeoulRoutes(file: DataFile): Promise<Map<string, BusRoute>> {
  const routes = new Map<string, BusRoute>();
  for (const { name, grid } of await readSheets(file.path)) {
    for (const dayType of parseDayTypes(name)) {
      const { rows } = toTable(file.name, grid, {
        columns: ['노선번호', '유형', '배차간격', '운행시간', '첫차시간', '막차시간'],
      });
      for (const row of rows) {
        const runningSeconds = (parseNumber(row.운행시간) ?? 0) * 60;
        const route = routes.get(row.노선번호) ?? { type: row.유형, runningSeconds, periods: {} };
        routes.set(row.노선번호, route);

        const headway = Math.round((parseNumber(row.배차간격) ?? 0) * 60);
        const [start, end] = [row.첫차시간, row.막차시간].map((text) => clockCell(file.name, text));
        if (headway <= 0 || start === undefined || end === undefined || start === end) continue;
        const first = inServiceDay(start);
        route.periods[dayType] = { first, last: end < first ? end + DAY_SECONDS : end, headway };
      }
    }
  }
  if (routes.size > 0) return routes;
  throw new DataError(file.name, 'it has no routes on a sheet named for 평일, 토요일 or 공휴일');
}

import type { ImportLog } from '../importLog';
import { findFiles, seriesOf } from '../read/files';
import { readSeoulBuses } from './bus/seoulBuses';
import { readGtfs } from './gtfs/readGtfs';
import { readRail } from './rail/readRail';
import type { Timetable } from './timetable';

/** Every timetable in a data folder. A source that is absent is reported and left out. */
export async function readTimetable(folder: string, log: ImportLog): Promise<Timetable> {
  const parts = [await readRail(folder, log), await readSeoulBuses(folder, log)];
  const newestFeeds = new Map(
    findFiles(folder, 'gtfs/*.zip', '*.zip').map((file) => [seriesOf(file), file]),
  );
  for (const { path } of newestFeeds.values()) parts.push(await readGtfs(path, log));
  return {
    lines: parts.flatMap((part) => part.lines),
    stops: parts.flatMap((part) => part.stops),
    runs: parts.flatMap((part) => part.runs),
    headwayRoutes: parts.flatMap((part) => part.headwayRoutes),
    transfers: parts.flatMap((part) => part.transfers),
  };
}

import type { ImportLog } from '../../importLog';
import { DataError } from '../../read/dataError';
import { findSource } from '../../read/files';
import { parseDayTypes } from '../dayTypes';
import { RAIL_LINES, railLine } from '../stations/lines';
import { readNetwork, STATION_FILES } from '../stations/network';
import type { Timetable } from '../timetable';
import { reportRail } from './coverage';
import { readKricTrains } from './kric';
import { linkLoops } from './loops';
import { readOperatorTrains } from './operators';
import { readSeoulTrains } from './seoul';
import { readSeoulTransfers } from './seoulTransfers';
import { toRuns, type Train } from './trains';

/** Seoul's file has these over a minute later than they really leave. The national one is right. */
const isLine9Weekend = ({ line, days }: Train): boolean =>
  railLine(line)?.id === 'seoul-9' && !parseDayTypes(days).includes('weekday');

/** Each line comes from its own operator where it can, and otherwise from the national file. */
function chooseTrains(own: Train[], national: Train[]): Train[] {
  const ownLines = new Set(own.map(({ line }) => railLine(line)));
  return [
    ...(national.some(isLine9Weekend) ? own.filter((train) => !isLine9Weekend(train)) : own),
    ...national.filter((train) => isLine9Weekend(train) || !ownLines.has(railLine(train.line))),
  ];
}

async function readTrains(folder: string, log: ImportLog): Promise<Train[]> {
  const seoulFile = findSource(folder, 'rail/seoul-metro-timetable*.csv', log);
  const seoul = seoulFile ? await readSeoulTrains(seoulFile, log) : [];
  const nationalFile = findSource(folder, 'rail/kric-timetable*.xlsx', log);
  const national = nationalFile ? await readKricTrains(nationalFile, log) : [];
  return chooseTrains([...seoul, ...(await readOperatorTrains(folder, national, log))], national);
}

export async function readRail(folder: string, log: ImportLog): Promise<Timetable> {
  const network = await readNetwork(folder, log);
  const trains = await readTrains(folder, log);
  if (trains.length > 0 && network.platforms.length === 0) {
    throw new DataError(trains[0].file, `its stations' positions need ${STATION_FILES}`);
  }
  const runs = toRuns(trains, network, log);
  linkLoops(runs);
  const transfersFile = findSource(folder, 'rail/seoul-metro-transfers*.csv', log);
  const transfers = transfersFile ? await readSeoulTransfers(transfersFile, network, log) : [];
  reportRail(runs, network, log);

  const served = new Set(runs.flatMap(({ calls }) => calls.map(({ stopId }) => stopId)));
  const platforms = network.platforms.filter(({ id }) => served.has(id));
  return {
    lines: RAIL_LINES.filter((line) => platforms.some((platform) => platform.line === line)),
    stops: platforms.map(({ line, aliases, address, code, ...stop }) => stop),
    runs,
    headwayRoutes: [],
    transfers: transfers.filter((row) => served.has(row.fromStopId) && served.has(row.toStopId)),
  };
}

import type { Dataset } from '@/domain/travel';
import type { ImportLog } from '../../importLog';
import { dataFile, seriesOf, type DataFile } from '../../read/files';
import { parseDay } from '../../read/values';
import type { Call, Line, Run, Timetable } from '../timetable';
import { readCalendars, type Calendar } from './calendar';
import { openFeed, type Feed } from './feed';
import { applyFrequencies } from './frequencies';
import { readStops, readTransfers } from './stops';
import { readCalls } from './stopTimes';

const KOREAN_TIME = /^(Asia\/Seoul|Asia\/Tokyo|Korea|Japan|ROK|KST|)$/i;
/** Trams, subways, railways, funiculars and monorails, in the basic and the extended codes. */
const RAIL_TYPES = /^([01257]|12|[149]\d\d|1400)$/;
const DEFAULT_COLOR = '#64748B';

function readDataset(feed: Feed, file: DataFile, calendars: Calendar[]): Dataset {
  const agencies = feed.rows('agency', ['agency_name'], ['agency_timezone']);
  const abroad = agencies.find(({ agency_timezone }) => !KOREAN_TIME.test(agency_timezone));
  if (abroad)
    throw feed.error('agency', `its times are in ${abroad.agency_timezone}, not Korean time`);
  const [info] = feed.rows('feed_info', ['feed_publisher_name'], ['feed_start_date']);
  const publisher = info?.feed_publisher_name || agencies[0]?.agency_name || seriesOf(file);
  const [firstDay] = calendars.map(({ from }) => from).sort();
  return {
    name: `${publisher} 시각표`,
    nameEn: `${publisher} timetable`,
    date: file.date ?? parseDay(info?.feed_start_date ?? '') ?? firstDay,
    credit: publisher,
  };
}

function readLines(feed: Feed): Map<string, Line> {
  const rows = feed.rows(
    'routes',
    ['route_id', 'route_type'],
    ['route_short_name', 'route_long_name', 'route_color'],
  );
  return new Map(
    rows.map((row) => {
      const color = /^#?([\da-f]{6})$/i.exec(row.route_color)?.[1];
      const line: Line = {
        id: feed.id(row.route_id),
        name: row.route_short_name || row.route_long_name || row.route_id,
        kind: RAIL_TYPES.test(row.route_type) ? 'rail' : 'bus',
        color: color ? `#${color.toUpperCase()}` : DEFAULT_COLOR,
      };
      return [row.route_id, line];
    }),
  );
}

const goesBackwards = (calls: Call[]): boolean =>
  calls.some((call, i) => call.departure < call.arrival || call.arrival < calls[i - 1]?.departure);

/** A zipped GTFS feed. Its stop and line ids are prefixed with the zip's name and a colon. */
export async function readGtfs(path: string, log: ImportLog): Promise<Timetable> {
  const file = dataFile(path);
  log.progress(`Reading ${file.name}`);
  const feed = await openFeed(file, log);
  const calendars = readCalendars(feed);
  const dataset = readDataset(feed, file, [...calendars.values()]);
  const lines = readLines(feed);
  const stopsById = readStops(feed);
  const callsByTrip = readCalls(feed, stopsById);

  const trips: Run[] = [];
  for (const row of feed.rows('trips', ['route_id', 'service_id', 'trip_id'])) {
    const line = lines.get(row.route_id);
    const service = calendars.get(row.service_id);
    const calls = callsByTrip.get(row.trip_id) ?? [];
    if (!line) feed.drop('trips', 'unknown route');
    else if (!service) feed.drop('trips', 'unknown service');
    else if (calls.length < 2) feed.drop('trips', 'fewer than two timed stops');
    else if (goesBackwards(calls)) feed.drop('trips', 'times out of order');
    else trips.push({ id: row.trip_id, lineId: line.id, service, dataset, calls });
  }
  if (trips.length === 0)
    throw feed.error('trips', 'none has a route, a service and times in order');

  const stops = [...stopsById.values()];
  const lastDay = [...calendars.values()]
    .flatMap(({ until, added }) => [until, ...added])
    .sort()
    .at(-1);
  log.covered(
    `${file.name}: ${lines.size} routes, ${stops.length} stops, ${trips.length} trips, of ${dataset.date}, running until ${lastDay}`,
  );
  return {
    lines: [...lines.values()],
    stops,
    ...applyFrequencies(feed, trips),
    transfers: readTransfers(feed, stops),
  };
}

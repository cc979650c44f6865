import { groupBy } from '@/domain/groupBy';
import { parseNumber, parsePoint } from '../../read/values';
import type { Stop, Transfer } from '../timetable';
import type { Feed } from './feed';

const NEEDS_MINIMUM_TIME = 2;

/** The places to board, by the feed's own id. A platform takes its station's name. */
export function readStops(feed: Feed): Map<string, Stop> {
  const rows = feed.rows(
    'stops',
    ['stop_id', 'stop_name', 'stop_lat', 'stop_lon'],
    ['location_type', 'parent_station'],
  );
  const byId = new Map(rows.map((row) => [row.stop_id, row]));
  const stops = new Map<string, Stop>();
  for (const row of rows.filter(({ location_type }) => !Number(location_type))) {
    const parent = byId.get(row.parent_station);
    const point =
      parsePoint(row.stop_lat, row.stop_lon) ??
      (parent && parsePoint(parent.stop_lat, parent.stop_lon));
    if (!point) {
      feed.drop('stops', 'no position');
      continue;
    }
    stops.set(row.stop_id, {
      id: feed.id(row.stop_id),
      name: parent?.stop_name || row.stop_name || row.stop_id,
      ...point,
      ...(parent && { stationId: feed.id(parent.stop_id) }),
    });
  }
  if (stops.size === 0) throw feed.error('stops', 'no stop has a position');
  return stops;
}

/** The walks that have a stated time. One between stations holds for all their platforms. */
export function readTransfers(feed: Feed, stops: Stop[]): Transfer[] {
  const byId = groupBy(stops, ({ id }) => id);
  const byStation = groupBy(stops, ({ stationId }) => stationId);
  const platforms = (local: string): Stop[] =>
    byId.get(feed.id(local)) ?? byStation.get(feed.id(local)) ?? [];
  const rows = feed.rows(
    'transfers',
    ['transfer_type'],
    ['from_stop_id', 'to_stop_id', 'min_transfer_time'],
  );
  return rows.flatMap((row) => {
    const seconds = parseNumber(row.min_transfer_time);
    if (seconds === undefined || Number(row.transfer_type) > NEEDS_MINIMUM_TIME) {
      feed.drop('transfers', 'rules other than a walking time');
      return [];
    }
    return platforms(row.from_stop_id).flatMap((from) =>
      platforms(row.to_stop_id).map((to) => ({ fromStopId: from.id, toStopId: to.id, seconds })),
    );
  });
}

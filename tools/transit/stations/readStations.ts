import type { Point } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import type { Named } from '@/domain/travel';
import type { ImportLog } from '../../importLog';
import type { Line, Timetable } from '../timetable';
import { splitName } from './names';
import { joinStations, readNetwork, shareStation, type Platform } from './network';

export interface Station extends Named, Point {
  id: string;
  /** Former names, and the second name in brackets on its signs. */
  aliases: string[];
  address: string;
  lines: Line[];
}

/** The platforms at which a GTFS feed's trains call, at stations that the lists lack. */
function unlistedPlatforms(timetable: Timetable, listed: Platform[]): Platform[] {
  const stops = new Map(timetable.stops.map((stop) => [stop.id, stop]));
  const trips = groupBy([...timetable.runs, ...timetable.headwayRoutes], ({ lineId }) => lineId);
  const unlisted = timetable.lines
    .filter(({ kind }) => kind === 'rail')
    .flatMap((line) => {
      const stopIds = trips
        .get(line.id)
        ?.flatMap((trip) =>
          'calls' in trip ? trip.calls.map(({ stopId }) => stopId) : trip.stopIds,
        );
      return [...new Set(stopIds)].map((id): Platform => {
        const { name, lat, lng } = stops.get(id)!;
        return { id, ...splitName(name), lat, lng, line };
      });
    })
    .filter((platform) => !listed.some((other) => shareStation(platform, other)));
  joinStations(unlisted);
  return unlisted;
}

/** Every urban rail station, timetable or not, placed at the platform of its first line. */
export async function readStations(
  folder: string,
  log: ImportLog,
  timetable?: Timetable,
): Promise<Station[]> {
  const { platforms } = await readNetwork(folder, log);
  if (timetable) platforms.push(...unlistedPlatforms(timetable, platforms));
  return [...groupBy(platforms, ({ id, stationId }) => stationId ?? id)].map(([id, members]) => {
    const [{ name, nameEn, lat, lng }] = members;
    const names = new Set(members.flatMap((member) => [member.name, ...member.aliases]));
    return {
      id,
      name,
      nameEn,
      aliases: [...names].slice(1),
      lat,
      lng,
      address: members.find(({ address }) => address)?.address ?? '',
      // A feed may have a route for each direction of a line.
      lines: [...new Map(members.map(({ line }) => [line.name, line])).values()],
    };
  });
}

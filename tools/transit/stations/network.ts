import { metersBetween } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import type { ImportLog } from '../../importLog';
import { readCsv } from '../../read/csv';
import { findSource } from '../../read/files';
import { parseNumber } from '../../read/values';
import type { Line, Stop } from '../timetable';
import { RAIL_LINES, railLine } from './lines';
import { readCapitalListings, readNationalListings, type Listing } from './listings';
import { matchName, nameKey } from './names';
import { choosePosition } from './positions';

export const STATION_FILES = 'stations/kric-stations*.xlsx';

/** 서울역's platforms lie up to 450 m from each other, and the two 신촌 stations 700 m. */
const SAME_STATION_METERS = 550;

export interface Platform extends Stop, Pick<Listing, 'line' | 'aliases' | 'address' | 'code'> {}

/** Every line's platforms, and the way from a timetable's spelling of a name to one of them. */
export interface Network {
  platforms: Platform[];
  find(line: Line | undefined, published: string): Platform | undefined;
}

function createNetwork(platforms: Platform[]): Network {
  const byLine = groupBy(platforms, ({ line }) => line);
  const known = new Map<string, Platform | undefined>();
  return {
    platforms,
    find(line, published) {
      if (!line) return undefined;
      const key = `${line.id}:${published}`;
      if (!known.has(key)) known.set(key, matchName(published, byLine.get(line) ?? []));
      return known.get(key);
    },
  };
}

type Names = Pick<Listing, 'name' | 'aliases'>;
const answersTo = (a: Names, name: string): boolean =>
  [a.name, ...a.aliases].some((own) => nameKey(own) === nameKey(name));
const areNamesakes = (a: Names, b: Names): boolean => answersTo(a, b.name) || answersTo(b, a.name);

/** One line's platforms, each from what the two lists say about it. */
function mergeListings(
  national: Listing[],
  capital: Listing[],
  unplaced: (listing: Listing) => void,
): Platform[] {
  const all = [...national, ...capital];
  return all.flatMap((listing) => {
    const same = all.filter((other) => areNamesakes(listing, other));
    if (same[0] !== listing) return [];
    const { line, name, address } = listing;
    const local = capital.find((other) => same.includes(other));
    const restOfLine = national.filter((other) => !same.includes(other));
    const point = choosePosition(listing.point, local?.point, restOfLine);
    if (!point) {
      unplaced(listing);
      return [];
    }
    const names = new Set(same.flatMap((other) => [other.name, ...other.aliases]));
    return {
      id: `${line.id}:${name}`,
      line,
      name,
      nameEn: (local?.name === name && local.nameEn) || listing.nameEn,
      aliases: [...names].slice(1),
      ...point,
      address,
      code: local?.code,
    };
  });
}

/** Namesakes that are a short walk apart are one station. */
export function shareStation(a: Platform, b: Platform): boolean {
  return metersBetween(a, b) <= SAME_STATION_METERS && areNamesakes(a, b);
}

/** Gives each station's platforms one `stationId` and one English spelling. */
export function joinStations(platforms: Platform[]): void {
  for (const first of platforms) {
    if (first.stationId) continue;
    const station = new Set([first]);
    for (const member of station) {
      member.stationId = `station:${first.id}`;
      if (member.name === first.name) member.nameEn = first.nameEn ?? member.nameEn;
      for (const other of platforms) if (shareStation(member, other)) station.add(other);
    }
  }
}

async function addDepths(folder: string, network: Network, log: ImportLog): Promise<void> {
  const file = findSource(folder, 'stations/platform-depths*.csv', log);
  if (!file) return;
  for (const row of await readCsv(file.path, { columns: ['name', 'line', 'depth_meters'] })) {
    const platform = network.find(railLine(row.line), row.name);
    const depth = parseNumber(row.depth_meters);
    if (!platform) log.dropped(file.name, `unknown station ${row.name} on ${row.line}`);
    // An elevated platform has a negative depth, and takes as long to reach.
    else if (depth !== undefined) platform.depthMeters = Math.abs(depth);
    else if (row.depth_meters) log.dropped(file.name, 'the depth is not a number');
  }
}

export async function readNetwork(folder: string, log: ImportLog): Promise<Network> {
  const file = findSource(folder, STATION_FILES, log);
  if (!file) return createNetwork([]);
  const national = groupBy(await readNationalListings(file, log), ({ line }) => line);
  const capital = groupBy(await readCapitalListings(folder, log), ({ line }) => line);
  const platforms = RAIL_LINES.flatMap((line) =>
    mergeListings(national.get(line) ?? [], capital.get(line) ?? [], ({ name }) =>
      log.dropped(file.name, `no credible position for ${name} on ${line.name}`),
    ),
  );
  joinStations(platforms);
  const network = createNetwork(platforms);
  await addDepths(folder, network, log);
  return network;
}

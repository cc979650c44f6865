import { metersBetween, type Point } from '@/domain/geo';
import type { Dataset } from '@/domain/travel';
import { dateInName, findNewest } from '../read/files';
import { STATION_FILES } from '../transit/stations/network';
import type { Station } from '../transit/stations/readStations';
import type { Entry } from './entry';
import { romanizeAddressPart, spell } from './romanize';
import { nearestTo } from './shapes';
import { parseStreetAddress } from './streetAddress';

export interface Exit extends Point {
  /** `3` or `2-1`. */
  number: string;
}

const PROMINENCE = { station: 48, perLine: 2, exit: 4 };
const MAX_EXIT_METERS = 450;

const NICKNAMES: Partial<Record<string, string[]>> = {
  가산디지털단지: ['가디'],
  건대입구: ['Kondae', 'Geondae'],
  고려대: ['고대'],
  고속터미널: ['고터'],
  구로디지털단지: ['구디'],
  동대문역사문화공원: ['동역사', '동대문운동장'],
  디지털미디어시티: ['DMC', '디엠씨'],
  서울대입구: ['설입'],
  총신대입구: ['이수', 'Isu'],
};

export const withStationSuffix = (name: string): string =>
  /[a-z]$/.test(name) ? name.replace(/( station)?$/i, ' Station') : name.replace(/역?$/, '역');

/** 강남 as people look for it: 강남역, Gangnam Station. */
export function stationEntry(station: Omit<Station, 'id'>): Entry {
  const { name, nameEn = romanizeAddressPart(name), lat, lng, lines } = station;
  const colloquial = name.replace(/(?<=..)(입구|앞|역)$/, '');
  const ownNames = [name, nameEn, colloquial, spell(colloquial), ...(NICKNAMES[name] ?? [])];
  return {
    name: withStationSuffix(name),
    nameEn: nameEn.replace(/( station)?$/i, ' Station'),
    // A second name on the signs is often a neighbour's (연세대학교), so it needs its 역.
    aliases: [...ownNames, ...[...ownNames, ...station.aliases].map(withStationSuffix)],
    context: ['지하철역', 'subway', ...lines.flatMap((line) => [line.name, line.nameEn ?? ''])],
    kind: 'station',
    prominence: PROMINENCE.station + PROMINENCE.perLine * new Set(lines).size,
    lat,
    lng,
    lines,
    street: parseStreetAddress(station.address),
  };
}

/** The credit for the station list, which carries no date inside it. */
export function stationDataset(folder: string): Dataset | undefined {
  const file = findNewest(folder, STATION_FILES);
  const credit = '국가철도공단 레일포털; 서울 열린데이터광장, 공공누리 제1유형';
  return (
    file && {
      name: '도시철도 역 정보',
      nameEn: 'Urban rail stations',
      date: dateInName(file),
      credit,
    }
  );
}

/** People meet at exits. The map numbers them, and each is taken to be the nearest station's. */
export function exitEntries(exits: Exit[], stations: Entry[]): Entry[] {
  if (stations.length === 0) return [];
  return exits.flatMap(({ number, lat, lng }): Entry[] => {
    const station = nearestTo({ lat, lng }, stations);
    if (metersBetween(station, { lat, lng }) > MAX_EXIT_METERS) return [];
    const name = `${station.name} ${number}번 출구`;
    const nameEn = `${station.nameEn} Exit ${number}`;
    const { lines } = station;
    return [{ name, nameEn, kind: 'station', prominence: PROMINENCE.exit, lat, lng, lines }];
  });
}

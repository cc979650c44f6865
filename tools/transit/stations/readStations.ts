import type { Point } from '@/domain/geo';
import type { Named } from '@/domain/travel';
import { groupBy } from '../../groupBy';
import type { ImportLog } from '../../importLog';
import type { Line } from '../timetable';
import { readNetwork } from './network';

export interface Station extends Named, Point {
  id: string;
  /** Former names, and the second name in brackets on its signs. */
  aliases: string[];
  address: string;
  lines: Line[];
}

/** Every urban rail station, timetable or not, placed at the platform of its first line. */
export async function readStations(folder: string, log: ImportLog): Promise<Station[]> {
  const { platforms } = await readNetwork(folder, log);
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
      lines: members.map(({ line }) => line),
    };
  });
}

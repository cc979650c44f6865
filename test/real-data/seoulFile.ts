import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { groupBy } from '@/domain/groupBy';
import type { DayType } from '../../tools/transit/timetable';
import { dataFolder } from './data';

const PASSES = '00:00:00';
const DAY_CODES = { weekday: 'DAY', saturday: 'SAT', holiday: 'END' };
/** The file's names for stations that the other lists call something else. */
const OTHER_NAMES: Record<string, string> = { 이수: '총신대입구', 신길온천: '능길' };

const plain = (name: string) => (OTHER_NAMES[name] ?? name).replace(/\(.*|역$/, '');

/** Seoul Metro's own file, read with none of the importer's code: which trains call when. */
export function readSeoulFile() {
  const folder = join(dataFolder, 'rail');
  const name = readdirSync(folder).findLast((file) => file.startsWith('seoul-metro-timetable'))!;
  const text = new TextDecoder('euc-kr').decode(readFileSync(join(folder, name)));
  const rows = text
    .replaceAll('"', '')
    .trim()
    .split(/\r?\n/)
    .slice(1)
    .map((row) => {
      const [, line, , station, days, , , train, arrives, leaves] = row.split(',');
      return { platform: `${line}호선 ${days} ${plain(station)}`, train, arrives, leaves };
    });
  const calls = groupBy(rows, (row) => row.platform);
  return (
    line: string,
    days: DayType,
    station: string,
    event: 'arrives' | 'leaves',
    time: number,
  ) => {
    const clock = [time / 3600, (time / 60) % 60, time % 60]
      .map((part) => String(Math.floor(part)).padStart(2, '0'))
      .join(':');
    return (calls.get(`${line} ${DAY_CODES[days]} ${plain(station)}`) ?? [])
      .filter((call) => call[event] === clock && call.arrives !== PASSES)
      .map((call) => call.train);
  };
}

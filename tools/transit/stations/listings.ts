import { z } from 'zod';
import type { Point } from '@/domain/geo';
import type { Named } from '@/domain/travel';
import type { ImportLog } from '../../importLog';
import { readDocument } from '../../read/document';
import { findSource, type DataFile } from '../../read/files';
import { parsePoint } from '../../read/values';
import { readXlsx } from '../../read/xlsx';
import type { Line } from '../timetable';
import { railLine } from './lines';
import { englishName, nameKey, splitName } from './names';

/** What one publisher says about one line's platform. */
export interface Listing extends Named {
  line: Line;
  aliases: string[];
  point?: Point;
  address?: string;
  /** Seoul's station code, which its transfer file refers to. */
  code?: string;
}

/** On the 경원 track these are served by 경의중앙선, and the rest by line 1. */
const RIVERSIDE = new Set(['용산', '이촌', '서빙고', '한남', '옥수', '응봉', '왕십리']);

/** The list puts this on the subway's 동래, 1.5 km away, and no second list covers Busan. */
const CORRECTED = new Map([['donghae:동래', { lat: 35.197, lng: 129.092 }]]);

export async function readNationalListings(file: DataFile, log: ImportLog): Promise<Listing[]> {
  const rows = await readXlsx(file.path, {
    columns: ['역사명', '노선명', '영문역사명', '역위도', '역경도', '역사도로명주소'],
  });
  return rows.flatMap((row) => {
    const names = splitName(row.역사명);
    const isRiverside = row.노선명 === '경원선' && RIVERSIDE.has(names.name);
    const line = railLine(isRiverside ? '경의중앙선' : row.노선명);
    if (!line) {
      log.dropped(file.name, `unknown line ${row.노선명}`);
      return [];
    }
    return {
      ...names,
      line,
      nameEn: englishName(row.영문역사명, names.name),
      point: CORRECTED.get(`${line.id}:${names.name}`) ?? parsePoint(row.역위도, row.역경도),
      address: row.역사도로명주소.replace(/\s+/g, ' '),
    };
  });
}

/** `0150`, which a spreadsheet saves as 150 or 150.0. */
export function stationCode(text: string): string {
  return text.replace(/\.0$/, '').padStart(4, '0');
}

async function readApiRows<Row>(file: DataFile, row: z.ZodType<Row>): Promise<Row[]> {
  const schema = z.object({ rows: z.array(row) });
  return (await readDocument(file.path, 'utf-8', JSON.parse, schema)).rows;
}

const cell = z.union([
  z.string().trim(),
  z.number().transform(String),
  z.null().transform(() => ''),
]);
const code = cell.transform(stationCode);
const nameRow = z.object({
  STATION_CD: code,
  LINE_NUM: cell,
  STATION_NM: cell,
  STATION_NM_ENG: cell,
});
const positionRow = z.object({ BLDN_ID: code, BLDN_NM: cell, LAT: cell, LOT: cell });

/** Seoul's own lists of the capital area's stations, joined by station code. */
export async function readCapitalListings(folder: string, log: ImportLog): Promise<Listing[]> {
  const namesFile = findSource(folder, 'stations/SearchSTNBySubwayLineInfo*.json', log);
  const positionsFile = findSource(folder, 'stations/subwayStationMaster*.json', log);
  if (!namesFile || !positionsFile) return [];
  const positions = await readApiRows(positionsFile, positionRow);
  return (await readApiRows(namesFile, nameRow)).flatMap((row) => {
    const line = railLine(row.LINE_NUM);
    if (!line) {
      log.dropped(namesFile.name, `unknown line ${row.LINE_NUM}`);
      return [];
    }
    const { name } = splitName(row.STATION_NM);
    // A platform that two lines share has a position under the first line's code only.
    const position =
      positions.find(({ BLDN_ID }) => BLDN_ID === row.STATION_CD) ??
      positions.find(({ BLDN_NM }) => nameKey(BLDN_NM) === nameKey(name));
    return {
      line,
      code: row.STATION_CD,
      name,
      nameEn: englishName(row.STATION_NM_ENG, name),
      // The list of positions still has the old names of renamed stations.
      aliases: position ? [splitName(position.BLDN_NM).name] : [],
      point: position && parsePoint(position.LAT, position.LOT),
    };
  });
}

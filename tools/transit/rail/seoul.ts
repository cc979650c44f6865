import { groupBy } from '@/domain/groupBy';
import type { ImportLog } from '../../importLog';
import { readCsv } from '../../read/csv';
import { DataError } from '../../read/dataError';
import { dateInName, type DataFile } from '../../read/files';
import type { Row } from '../../read/table';
import { clockCell } from '../../read/values';
import { railLine } from '../stations/lines';
import { inTimeOrder, type Train, type TrainCall } from './trains';

const COLUMNS = [
  '호선',
  '역사명',
  '주중주말',
  '급행여부',
  '열차코드',
  '열차도착시간',
  '열차출발시간',
] as const;
type SeoulRow = Row<(typeof COLUMNS)[number]>;

/** The file's hours run to 25, so this is never midnight. */
const NO_TIME = 0;
const MOST_UNFINISHED_SHARE = 0.01;

/** Line 5 lists its empty runs to and from its depots, each with its two ends and no stop between. */
const runsEmpty = (rows: SeoulRow[]): boolean =>
  rows.length === 2 &&
  railLine(rows[0].호선)?.id === 'seoul-5' &&
  rows[0].열차코드.startsWith('59');

const hasBothEnds = (rows: SeoulRow[]): boolean =>
  rows.some((row) => !row.열차도착시간) && rows.some((row) => !row.열차출발시간);

function callsOf(file: string, rows: SeoulRow[], express: boolean): TrainCall[] {
  const calls = rows.flatMap((row) => {
    const arrival = clockCell(file, row.열차도착시간);
    const departure = clockCell(file, row.열차출발시간);
    const passes = express && (arrival === NO_TIME || departure === NO_TIME);
    if (passes) return [];
    return {
      station: row.역사명,
      arrival: arrival || undefined,
      departure: departure || undefined,
    };
  });
  return inTimeOrder(calls);
}

/** Seoul Metro's timetable of lines 1–9, which has a row per call, sorted by station. */
export async function readSeoulTrains(file: DataFile, log: ImportLog): Promise<Train[]> {
  const dataset = {
    name: '서울 도시철도 열차운행시각표',
    nameEn: 'Seoul subway timetable',
    date: dateInName(file),
    credit: '서울교통공사',
  };
  const rows = await readCsv(file.path, { encoding: 'euc-kr', columns: COLUMNS });
  const trains = [
    ...groupBy(rows, (row) => `${row.호선} ${row.주중주말} ${row.열차코드}`.toUpperCase()).values(),
  ];
  const unfinished = trains.filter((ofTrain) => !hasBothEnds(ofTrain)).length;
  if (unfinished > trains.length * MOST_UNFINISHED_SHARE) {
    throw new DataError(
      file.name,
      `it looks cut short: ${unfinished} trains lack their first or last station`,
    );
  }
  return trains.flatMap((ofTrain) => {
    const [first] = ofTrain;
    if (runsEmpty(ofTrain)) {
      log.dropped(file.name, '5호선 trains that run empty to or from a depot');
      return [];
    }
    const express = Number(first.급행여부) === 1;
    return {
      file: file.name,
      dataset,
      number: first.열차코드,
      line: first.호선,
      days: first.주중주말,
      express,
      calls: callsOf(file.name, ofTrain, express),
    };
  });
}

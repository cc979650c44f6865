import { groupBy } from '@/domain/groupBy';
import { DAY_SECONDS } from '../../../functions/src/travel/transit/calendar';
import type { ImportLog } from '../../importLog';
import { dateInName, type DataFile } from '../../read/files';
import type { Row } from '../../read/table';
import { parseClock, parseDay } from '../../read/values';
import { readXlsx } from '../../read/xlsx';
import { lineDataset, type Train, type TrainCall } from './trains';

// 정가장 is the publisher's own spelling.
const COLUMNS = [
  '열차번호',
  '노선명',
  '운행유형',
  '요일구분',
  '운행구간정거장',
  '정거장도착시각',
  '정가장출발시각',
  '데이터기준일자',
] as const;
type KricRow = Row<(typeof COLUMNS)[number]>;

const PACKED_STATION = /(\w+)-([^+,/]+)/g;
const PACKED_TIME = /(?:^|[+,/])\s*(\w+)[-+]\s*(\d+:\d\d(?::\d\d)?)/g;
/** `00:00` is midnight only on a train that runs this close to it. Otherwise it means "no time". */
const NEAR_MIDNIGHT_SECONDS = 10 * 60;

/** Other operators' listings of lines 1, 3, 4 and 7, whose trains Seoul Metro lists too. */
const SECOND_LISTINGS = new Set([
  '경부선',
  '경인선',
  '일산선',
  '안산과천선',
  '수도권 도시철도 7호선',
]);

const isPacked = (row: KricRow): boolean => /^\w+-/.test(row.운행구간정거장);

function packedTimes(text: string): Map<string, number | undefined> {
  return new Map([...text.matchAll(PACKED_TIME)].map(([, key, time]) => [key, parseClock(time)]));
}

/** A whole train in one row: `D19-광교+D18-광교중앙` and `D19-20:59+D18-21:02`. */
function unpackCalls(row: KricRow): TrainCall[] {
  const arrivals = packedTimes(row.정거장도착시각);
  const departures = packedTimes(row.정가장출발시각);
  const runsAtMidnight = [...departures.values()].some(
    (time) => time && Math.min(time, DAY_SECONDS - time) <= NEAR_MIDNIGHT_SECONDS,
  );
  const given = (time?: number): number | undefined => (runsAtMidnight ? time : time || undefined);
  return [...row.운행구간정거장.matchAll(PACKED_STATION)].map(([, key, station], i, all) => {
    const arrival = given(arrivals.get(key));
    const departure = given(departures.get(key));
    if (i === 0) return { station, departure };
    if (i === all.length - 1) return { station, arrival: arrival ?? departure };
    return { station, arrival, departure };
  });
}

/** A row per station, where an express that passes arrives and leaves in the same second. */
function listedCalls(rows: KricRow[], express: boolean): TrainCall[] {
  return rows
    .map((row) => ({
      station: row.운행구간정거장,
      arrival: parseClock(row.정거장도착시각),
      departure: parseClock(row.정가장출발시각),
    }))
    .filter(({ arrival, departure }, i) => {
      const isEnd = i === 0 || i === rows.length - 1;
      return !express || isEnd || arrival !== departure;
    });
}

/** The national file, to which each operator sends its line in a form and at a date of its own. */
export async function readKricTrains(file: DataFile, log: ImportLog): Promise<Train[]> {
  const rows = await readXlsx(file.path, { columns: COLUMNS });
  return [...groupBy(rows, (row) => row.노선명)].flatMap(([line, ofLine]) => {
    if (SECOND_LISTINGS.has(line)) return [];
    // Such a line times only its first and last trains, which would pass for its whole service.
    const givesHeadways = ofLine.some((row) => /운행[간시]격/.test(row.정가장출발시각));
    const dates = [...new Set(ofLine.map((row) => row.데이터기준일자))];
    const [oldest] = dates.flatMap((text) => parseDay(text) ?? []).sort();
    const dataset = lineDataset(line, oldest ?? dateInName(file), '국가철도공단');
    const trains = groupBy(ofLine, (row) =>
      isPacked(row) ? row : `${row.요일구분} ${row.열차번호}`,
    );
    return [...trains.values()].flatMap((ofTrain) => {
      const [first] = ofTrain;
      if (first.운행유형 === '직통') {
        log.dropped(file.name, 'non-stop airport trains, which need a reserved seat');
        return [];
      }
      const express = first.운행유형 !== '일반';
      const calls = isPacked(first) ? unpackCalls(first) : listedCalls(ofTrain, express);
      return {
        file: file.name,
        dataset,
        number: first.열차번호,
        line,
        days: first.요일구분,
        express,
        calls: givesHeadways ? [] : calls,
      };
    });
  });
}

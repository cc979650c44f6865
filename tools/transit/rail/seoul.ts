import { groupBy } from '../../groupBy';
import { readCsv } from '../../read/csv';
import { dateInName, type DataFile } from '../../read/files';
import { clockCell } from '../../read/values';
import { inTimeOrder, type Train } from './trains';

/** The file's hours run to 25, so this is never midnight. */
const NO_TIME = 0;

/** Seoul Metro's timetable of lines 1–9, which has a row per call. */
export async function readSeoulTrains(file: DataFile): Promise<Train[]> {
  const dataset = {
    name: '서울 도시철도 열차운행시각표',
    nameEn: 'Seoul subway timetable',
    date: dateInName(file),
    credit: '서울교통공사',
  };
  const rows = await readCsv(file.path, {
    encoding: 'euc-kr',
    columns: ['호선', '역사명', '주중주말', '급행여부', '열차코드', '열차도착시간', '열차출발시간'],
  });
  const trains = groupBy(rows, (row) =>
    `${row.호선} ${row.주중주말} ${row.열차코드}`.toUpperCase(),
  );
  return [...trains.values()].map((ofTrain) => {
    const [first] = ofTrain;
    const express = Number(first.급행여부) === 1;
    const calls = ofTrain.flatMap((row) => {
      const arrival = clockCell(file.name, row.열차도착시간);
      const departure = clockCell(file.name, row.열차출발시간);
      const passes = express && (arrival === NO_TIME || departure === NO_TIME);
      if (passes) return [];
      return {
        station: row.역사명,
        arrival: arrival || undefined,
        departure: departure || undefined,
      };
    });
    return {
      file: file.name,
      dataset,
      number: first.열차코드,
      line: first.호선,
      days: first.주중주말,
      express,
      calls: inTimeOrder(calls),
    };
  });
}

import { readFile } from 'node:fs/promises';
import { parseCsv } from '../../read/csv';
import { DataError } from '../../read/dataError';
import type { DataFile } from '../../read/files';
import { clockCell } from '../../read/values';
import type { UndatedTrain } from './trains';

/** Only a file's data set number says which line and days it is for. */
const DATA_SETS = [
  { number: /1505120[34]/, line: '인천 1호선', days: '평일' },
  { number: /1505120[56]/, line: '인천 1호선', days: '토요일+휴일' },
  { number: /150512(08|10)/, line: '인천 2호선', days: '평일' },
  { number: /1505120[79]/, line: '인천 2호선', days: '토요일+휴일' },
];
const NUMBERING = /번호|순번|^$/;

/** A row per train, and a column of departures per station in running order. */
export async function readIncheonTrains(files: DataFile[]): Promise<UndatedTrain[]> {
  const trains: UndatedTrain[] = [];
  for (const { name: file, path } of files) {
    const dataSet = DATA_SETS.find(({ number }) => number.test(file));
    if (!dataSet) {
      throw new DataError(file, 'its name must hold its data set number, 15051203 to 15051210');
    }
    const { rows, header, cells } = parseCsv(file, await readFile(path), {
      columns: ['시발역', '종착역'],
      optional: ['열차번호', '순번'],
    });
    const stations = header
      .map((station, column) => ({ station, times: cells.map((row) => row[column] ?? '') }))
      .filter(
        ({ station, times }) => !NUMBERING.test(station) && times.some((text) => /^\d/.test(text)),
      );
    rows.forEach((row, i) => {
      const calls = stations.map(({ station, times }) => ({
        station,
        departure: clockCell(file, times[i]),
      }));
      const number = row.열차번호 || `${row.종착역}-${row.순번}`;
      trains.push({ file, number, line: dataSet.line, days: dataSet.days, calls });
    });
  }
  return trains;
}

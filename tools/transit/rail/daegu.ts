import { readFile } from 'node:fs/promises';
import { groupBy } from '@/domain/groupBy';
import { parseCsv } from '../../read/csv';
import { DataError } from '../../read/dataError';
import type { DataFile } from '../../read/files';
import { clockCell } from '../../read/values';
import { inTimeOrder, type UndatedTrain } from './trains';

/** Its first digit is the line. */
const TRAIN_NUMBER = /^\d{4}$/;

/** A column per train, and for each day type an arrival row and a departure row per station. */
export async function readDaeguTrains(files: DataFile[]): Promise<UndatedTrain[]> {
  const trains: UndatedTrain[] = [];
  for (const { name: file, path } of files) {
    const { rows, header, cells } = parseCsv(file, await readFile(path), {
      encoding: 'euc-kr',
      columns: ['요일별', '역명', '구분'],
    });
    if (!header.some((number) => TRAIN_NUMBER.test(number))) {
      throw new DataError(file, 'it has no column headed by a train number');
    }
    const timeRows = rows.map((row, i) => ({ ...row, times: cells[i] }));
    // The direction in brackets is not reliable: one file changes it halfway down a day.
    for (const [days, ofDay] of groupBy(timeRows, (row) => row.요일별.replace(/\s*\(.*/, ''))) {
      const stations = [...groupBy(ofDay, (row) => row.역명)];
      header.forEach((number, column) => {
        if (!TRAIN_NUMBER.test(number) || !ofDay.some(({ times }) => times[column])) return;
        const calls = stations.map(([station, pair]) => {
          const time = (kind: string): number | undefined =>
            clockCell(file, pair.find((row) => row.구분 === kind)?.times[column] ?? '');
          return { station, arrival: time('도착'), departure: time('출발') };
        });
        trains.push({
          file,
          number,
          line: `대구 ${number[0]}호선`,
          days,
          calls: inTimeOrder(calls),
        });
      });
    }
  }
  return trains;
}

import type { ImportLog } from '../../importLog';
import { dateInName, findFiles, findSource } from '../../read/files';
import { railLine } from '../stations/lines';
import { readBusanTrains } from './busan';
import { readDaeguTrains } from './daegu';
import { readIncheonTrains } from './incheon';
import { lineDataset, type Train } from './trains';

const OPERATORS = [
  { directory: 'rail/incheon', files: '*.csv', credit: '인천교통공사', read: readIncheonTrains },
  { directory: 'rail/daegu', files: '*.csv', credit: '대구교통공사', read: readDaeguTrains },
  {
    directory: 'rail/busan',
    files: '*.xml',
    credit: '부산교통공사, 공공누리 제1유형',
    read: readBusanTrains,
  },
];

/**
 * The operators' own timetables, which hold no date. One in the folder's name counts. Otherwise a
 * line takes its date in the national file, so that it is never shown as fresher than is known.
 */
export async function readOperatorTrains(
  folder: string,
  national: Train[],
  log: ImportLog,
): Promise<Train[]> {
  const nationalDates = new Map(
    national.map(({ line, dataset }) => [railLine(line), dataset.date]),
  );
  const trains: Train[] = [];
  for (const operator of OPERATORS) {
    const directory = findSource(folder, `${operator.directory}*`, log);
    if (!directory) continue;
    if (!directory.date) {
      log.covered(
        `rail/${directory.name}/ has no date in its name, so it takes the national file's`,
      );
    }
    for (const train of await operator.read(findFiles(directory.path, operator.files))) {
      const date =
        directory.date ?? nationalDates.get(railLine(train.line)) ?? dateInName(directory);
      trains.push({ ...train, dataset: lineDataset(train.line, date, operator.credit) });
    }
  }
  return trains;
}

import { existsSync, readdirSync } from 'node:fs';
import { basename, dirname, join } from 'node:path';
import type { Day } from '@/domain/time';
import { DataError } from './dataError';
import { parseDay } from './values';

export interface DataFile {
  path: string;
  name: string;
  /** The date in the file's name, if it has one. */
  date?: Day;
}

const DATE_IN_NAME = /(?<!\d)20\d\d[-_.]?\d\d[-_.]?\d\d(?!\d)/;

/** The files that match a pattern such as `rail/kric-timetable-*.xlsx`, oldest first. */
export function findFiles(folder: string, pattern: string): DataFile[] {
  const directory = join(folder, dirname(pattern));
  if (!existsSync(directory)) return [];
  const wanted = new RegExp(
    `^(?![.~])${basename(pattern).replaceAll('.', '\\.').replaceAll('*', '.*')}$`,
    'i',
  );
  return readdirSync(directory)
    .filter((name) => wanted.test(name))
    .sort()
    .map((name) => ({
      path: join(directory, name),
      name,
      date: parseDay(DATE_IN_NAME.exec(name)?.[0] ?? ''),
    }))
    .sort((a, b) => (a.date ?? '').localeCompare(b.date ?? ''));
}

export function findNewest(folder: string, pattern: string): DataFile | undefined {
  return findFiles(folder, pattern).at(-1);
}

/** For a file whose rows do not say how old they are. */
export function dateInName(file: DataFile): Day {
  if (file.date) return file.date;
  throw new DataError(file.name, "its name must end in the data's date, as in -20260901");
}

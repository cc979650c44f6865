import { readdirSync, statSync } from 'node:fs';
import { basename, dirname, join, parse } from 'node:path';
import type { Day } from '@/domain/time';
import type { ImportLog } from '../importLog';
import { DataError } from './dataError';
import { parseDay } from './values';

export interface DataFile {
  path: string;
  name: string;
  /** The date in the file's name, if it has one. */
  date?: Day;
}

const DATE_IN_NAME = /(?<!\d)20\d\d[-_.]?\d\d[-_.]?\d\d(?!\d)/;

export function dataFile(path: string): DataFile {
  const name = basename(path);
  return { path, name, date: parseDay(DATE_IN_NAME.exec(name)?.[0] ?? '') };
}

/** What stays the same from one edition to the next: `jeju` for `jeju-20260901.zip`. */
export function seriesOf({ name }: DataFile): string {
  return parse(name)
    .name.replace(DATE_IN_NAME, '')
    .replace(/^[-_ ]+|[-_ ]+$/g, '');
}

// Not tinyglobby, which leaves out a folder that is a symbolic link.
function filesMatching(folder: string, pattern: string): DataFile[] {
  const directory = join(folder, dirname(pattern));
  if (!statSync(directory, { throwIfNoEntry: false })?.isDirectory()) return [];
  const wanted = new RegExp(
    `^(?![.~])${basename(pattern).replaceAll('.', '\\.').replaceAll('*', '.*')}$`,
    'i',
  );
  return readdirSync(directory)
    .filter((name) => wanted.test(name))
    .sort()
    .map((name) => dataFile(join(directory, name)));
}

/** The files that match a pattern such as `rail/kric-timetable-*.xlsx`, oldest first. */
export function findFiles(folder: string, ...patterns: string[]): DataFile[] {
  return patterns
    .flatMap((pattern) => filesMatching(folder, pattern))
    .sort((a, b) => (a.date ?? '').localeCompare(b.date ?? ''));
}

export function findNewest(folder: string, ...patterns: string[]): DataFile | undefined {
  return findFiles(folder, ...patterns).at(-1);
}

/** For a file whose rows do not say how old they are. */
export function dateInName(file: DataFile): Day {
  if (file.date) return file.date;
  throw new DataError(file.name, "its name must end in the data's date, as in -20260901");
}

/** The newest file of a source that the packs can do without. The log says which it was. */
export function findSource(folder: string, pattern: string, log: ImportLog): DataFile | undefined {
  const file = findNewest(folder, pattern);
  if (file) log.progress(`Reading ${file.name}`);
  else log.covered(`Skipped: no ${pattern}`);
  return file;
}

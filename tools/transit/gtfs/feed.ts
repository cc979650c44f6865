import { readFile } from 'node:fs/promises';
import { unzipSync } from 'fflate';
import type { ImportLog } from '../../importLog';
import { parseCsv } from '../../read/csv';
import { DataError } from '../../read/dataError';
import { seriesOf, type DataFile } from '../../read/files';
import type { Row } from '../../read/table';

/** A table is read as one string, and V8's longest is about this. */
const LARGEST_TABLE_BYTES = 500e6;
const REQUIRED = ['stops', 'routes', 'trips', 'stop_times'];
/** In any subfolder, but not macOS's `._stops.txt`. */
const TABLE_PATH = /(?:^|[/\\])([a-z_]+)\.txt$/i;

export interface Feed {
  /** A table's rows. There are none if the feed lacks the table. */
  rows<const Column extends string>(
    table: string,
    columns: readonly Column[],
    optional?: readonly Column[],
  ): Row<Column>[];
  /** Makes one of the feed's ids unique among all feeds. */
  id(local: string): string;
  drop(table: string, reason: string, rows?: number): void;
  error(table: string, cause: string): DataError;
}

function unzip({ name }: DataFile, bytes: Uint8Array): Record<string, Uint8Array> {
  try {
    return unzipSync(bytes, {
      filter(entry) {
        const isRead = TABLE_PATH.test(entry.name) && !/shapes\.txt$/i.test(entry.name);
        if (isRead && entry.originalSize > LARGEST_TABLE_BYTES) {
          throw new DataError(name, `${entry.name} is over 500 MB. Cut the feed down to a region`);
        }
        return isRead;
      },
    });
  } catch (error) {
    throw error instanceof DataError ? error : new DataError(name, 'it is not a whole zip file');
  }
}

export async function openFeed(file: DataFile, log: ImportLog): Promise<Feed> {
  const tables = new Map<string, Uint8Array>();
  for (const [path, bytes] of Object.entries(unzip(file, await readFile(file.path)))) {
    const table = TABLE_PATH.exec(path)![1].toLowerCase();
    if (tables.has(table))
      throw new DataError(file.name, `it has two ${table}.txt. Zip each feed by itself`);
    if (bytes.length > 0) tables.set(table, bytes);
  }
  const missing = REQUIRED.find((table) => !tables.has(table));
  if (missing) throw new DataError(file.name, `it has no ${missing}.txt`);

  const label = (table: string): string => `${file.name} (${table}.txt)`;
  const prefix = seriesOf(file).replaceAll(':', '');
  return {
    rows(table, columns, optional) {
      const bytes = tables.get(table);
      return bytes
        ? parseCsv(label(table), bytes, { columns, optional, mayBeEmpty: true }).rows
        : [];
    },
    id: (local) => `${prefix}:${local}`,
    drop: (table, reason, rows) => log.dropped(label(table), reason, rows),
    error: (table, cause) => new DataError(label(table), cause),
  };
}

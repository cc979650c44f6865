import { readFile } from 'node:fs/promises';
import { parse, type Options } from 'csv-parse/sync';
import { asDataError } from './dataError';
import {
  findHeader,
  HEADER_SEARCH_ROWS,
  toTable,
  type Columns,
  type Row,
  type Table,
} from './table';
import { decodeText, type Encoding } from './text';

interface CsvFormat<Column extends string> extends Columns<Column> {
  /** UTF-8 unless given. */
  encoding?: Encoding;
}

const SEPARATORS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 64_000;
const AS_SAVED: Options = {
  record_delimiter: ['\r\n', '\n', '\r'],
  relax_column_count: true,
  relax_quotes: true,
  skip_empty_lines: true,
  trim: true,
};

/** The separator is the one under which the header has the most of the wanted columns. */
function separatorOf(text: string, columns: readonly string[]): string {
  const head = text.slice(0, HEAD_CHARACTERS);
  const options = { ...AS_SAVED, to: HEADER_SEARCH_ROWS, skip_records_with_error: true };
  const missing = SEPARATORS.map(
    (delimiter) => findHeader(parse(head, { ...options, delimiter }), columns).missing.length,
  );
  return SEPARATORS[missing.indexOf(Math.min(...missing))];
}

export function parseCsv<const Column extends string>(
  file: string,
  bytes: Uint8Array,
  format: CsvFormat<Column>,
): Table<Column> {
  try {
    const text = decodeText(file, bytes, format.encoding ?? 'utf-8');
    const grid = parse(text, { ...AS_SAVED, delimiter: separatorOf(text, format.columns) });
    return toTable(
      file,
      grid.map((cells) => cells.map((cell) => cell.trim())),
      format,
    );
  } catch (error) {
    throw asDataError(file, error);
  }
}

/** The rows of a CSV file, as trimmed text by column name. */
export async function readCsv<const Column extends string>(
  path: string,
  format: CsvFormat<Column>,
): Promise<Row<Column>[]> {
  return parseCsv(path, await readFile(path), format).rows;
}

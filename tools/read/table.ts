import { DataError } from './dataError';

export type Row<Column extends string> = Record<Column, string>;

export interface Columns<Column extends string> {
  columns: readonly Column[];
  /** Columns that read as empty when the file lacks them. */
  optional?: readonly Column[];
  /** Otherwise a header with nothing under it is taken for a failed download. */
  mayBeEmpty?: boolean;
}

/** How far down a header may lie beneath titles and notes. */
export const HEADER_SEARCH_ROWS = 20;

const columnKey = (name: string): string =>
  name
    .normalize('NFKC')
    .replace(/[\s_-]/g, '')
    .toLowerCase();

/** The row that names the most of these columns, and the ones it lacks. */
export function findHeader(
  grid: string[][],
  columns: readonly string[],
): { index: number; missing: readonly string[] } {
  let best = { index: 0, missing: columns };
  grid.slice(0, HEADER_SEARCH_ROWS).forEach((cells, index) => {
    const keys = new Set(cells.map(columnKey));
    const missing = columns.filter((column) => !keys.has(columnKey(column)));
    if (missing.length < best.missing.length) best = { index, missing };
  });
  return best;
}

export interface Table<Column extends string> {
  rows: Row<Column>[];
  /** The header and each row's cells by position, for files that have a column per train. */
  header: string[];
  cells: string[][];
}

/** Finds the header, whatever its case and spacing, and leaves out titles and empty rows. */
export function toTable<Column extends string>(
  file: string,
  grid: string[][],
  { columns, optional = [], mayBeEmpty }: Columns<Column>,
): Table<Column> {
  const filled = grid.filter((cells) => cells.some(Boolean));
  if (filled.length === 0) throw new DataError(file, 'the file is empty');
  const { index, missing } = findHeader(filled, columns);
  if (missing.length > 0) throw new DataError(file, `it has no column ${missing.join(', ')}`);

  const header = filled[index];
  const keys = header.map(columnKey);
  const positions = [...columns, ...optional].map((column) => {
    const position = keys.indexOf(columnKey(column));
    if (position !== keys.lastIndexOf(columnKey(column))) {
      throw new DataError(file, `it has two columns named ${column}`);
    }
    return { column, position };
  });
  const cells = filled.slice(index + 1).filter((row) => row.some((cell, i) => cell !== header[i]));
  if (cells.length === 0 && !mayBeEmpty) throw new DataError(file, 'it has a header but no rows');
  const rows = cells.map((values) => {
    const row = {} as Row<Column>;
    for (const { column, position } of positions) row[column] = values[position] ?? '';
    return row;
  });
  return { rows, header, cells };
}

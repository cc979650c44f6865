import readWorkbook from 'read-excel-file/node';
import { DataError } from './dataError';
import { toTable, type Columns, type Row } from './table';
import { plainText } from './text';

const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
/** Excel keeps a time as a fraction of a day, so 25:10 is a date just after its epoch. */
const LONGEST_TIME_SECONDS = 72 * 3600;

function cellText(cell: unknown): string {
  if (!(cell instanceof Date)) return plainText(String(cell ?? '').trim());
  const seconds = Math.round((cell.getTime() - EXCEL_EPOCH) / 1000);
  const iso = new Date(EXCEL_EPOCH + seconds * 1000).toISOString();
  if (seconds >= LONGEST_TIME_SECONDS) return iso.slice(0, 10);
  return String(Math.floor(seconds / 3600)).padStart(2, '0') + iso.slice(13, 19);
}

/** Each sheet's cells, as trimmed text. Dates read `2026-09-01` and times `05:30:00`. */
export async function readSheets(path: string): Promise<{ name: string; grid: string[][] }[]> {
  const sheets = await readWorkbook(path).catch((error: Error) => {
    throw new DataError(path, `it is not a readable Excel workbook (${error.message})`);
  });
  return sheets.map(({ sheet, data }) => ({
    name: sheet,
    grid: data.map((cells) => cells.map(cellText)),
  }));
}

/** The first sheet's rows, by column name. */
export async function readXlsx<const Column extends string>(
  path: string,
  columns: Columns<Column>,
): Promise<Row<Column>[]> {
  const [sheet] = await readSheets(path);
  return toTable(path, sheet.grid, columns).rows;
}

import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { strToU8, zipSync } from 'fflate';
import { onTestFinished } from 'vitest';

export type Files = Record<string, string | Uint8Array>;

/** A folder of these files that lasts as long as the test. */
export function folderOf(files: Files) {
  const folder = mkdtempSync(join(tmpdir(), 'seulseul-data-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  for (const [path, content] of Object.entries(files)) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), content);
  }
  return folder;
}

// Node decodes EUC-KR but cannot encode it, so the table is the decoder's, turned round.
const decoder = new TextDecoder('euc-kr');
const EUC_KR = new Map(
  Array.from({ length: 94 * 94 }, (_, i) => [0xa1 + Math.floor(i / 94), 0xa1 + (i % 94)]).map(
    (bytes) => [decoder.decode(Uint8Array.from(bytes)), bytes],
  ),
);
export const eucKr = (text: string) =>
  Uint8Array.from([...text].flatMap((letter) => EUC_KR.get(letter) ?? letter.charCodeAt(0)));

export const zipOf = (files: Record<string, string>) =>
  zipSync(Object.fromEntries(Object.entries(files).map(([path, text]) => [path, strToU8(text)])));

/** Days since Excel's epoch, in a cell that is formatted as a date and time. */
type Serial = { serial: number };
type Cell = string | number | Serial;

function cellXml(cell: Cell, reference: string) {
  if (typeof cell === 'string')
    return `<c r="${reference}" t="inlineStr"><is><t>${cell}</t></is></c>`;
  if (typeof cell === 'number') return `<c r="${reference}"><v>${cell}</v></c>`;
  return `<c r="${reference}" s="1"><v>${cell.serial}</v></c>`;
}

function sheetXml(rows: Cell[][]) {
  const xml = rows.map((cells, row) => {
    const filled = cells.map((cell, i) =>
      cell === '' ? '' : cellXml(cell, String.fromCharCode(65 + i) + (row + 1)),
    );
    return `<row r="${row + 1}">${filled.join('')}</row>`;
  });
  return `<worksheet><sheetData>${xml.join('')}</sheetData></worksheet>`;
}

export function workbook(sheets: Record<string, Cell[][]>) {
  const office = 'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
  const each = (xml: (name: string, id: number) => string) =>
    Object.keys(sheets)
      .map((name, i) => xml(name, i + 1))
      .join('');
  const link = (id: string, type: string) =>
    `<Relationship Id="${id}" Type="${office}/${type}" Target="${id}.xml"/>`;
  return zipOf({
    'xl/workbook.xml': `<workbook xmlns:r="${office}"><sheets>
      ${each((name, id) => `<sheet name="${name}" sheetId="${id}" r:id="sheet${id}"/>`)}
    </sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>
      ${each((_, id) => link(`sheet${id}`, 'worksheet'))}${link('styles', 'styles')}
    </Relationships>`,
    'xl/styles.xml':
      '<styleSheet><cellXfs><xf numFmtId="0"/><xf numFmtId="22"/></cellXfs></styleSheet>',
    ...Object.fromEntries(
      Object.values(sheets).map((rows, i) => [`xl/sheet${i + 1}.xml`, sheetXml(rows)]),
    ),
  });
}

import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { eucKr } from '../../test/support/dataFiles';
import { parseCsv } from './csv';

const columns = ['stop_name', '호선'];
const rowsOf = (text: string) => parseCsv('data/stops.csv', Buffer.from(text), { columns }).rows;

describe('a CSV file', () => {
  it.each([
    ['semicolons', 'stop_name;호선\n강남;2'],
    ['tabs and an empty first column', '\tstop_name\t호선\n\t강남\t2'],
    ['tabs and an empty cell', 'stop_name\tnote\t호선\n강남\t\t2'],
    ['a byte-order mark and CRLF', '\ufeff"stop_name","호선"\r\n강남,2\r\n'],
    ['titles and empty rows', '역 목록, 2026\n\n,,\nstop_name,호선\n,\n강남,2\n\n'],
    ['a retyped header', ' Stop Name , 호 선\n 강남 , "2" '],
    ['other columns, in another order', '호선,비고,stop_name\n2,"a, b",강남'],
    ['a repeated header', 'stop_name,호선\n강남,2\nstop_name,호선'],
    ['full-width digits', 'stop_name,호선\n강남,２'],
    ['decomposed Hangul', 'stop_name,호선\n강남,2'.normalize('NFD')],
  ])('reads the same with %s', (_, text) => {
    expect(rowsOf(text)).toEqual([{ stop_name: '강남', 호선: '2' }]);
  });

  it('keeps any quoted text, whatever the separator', () => {
    const cell = fc.string({ unit: fc.constantFrom(...'가a,;|\t"\n ') }).map((text) => `x${text}x`);
    const property = fc.property(
      fc.array(fc.tuple(cell, cell), { minLength: 1 }),
      fc.constantFrom(',', ';', '\t', '|'),
      (rows, separator) => {
        const lines = [columns, ...rows].map((row) =>
          row.map((text) => `"${text.replaceAll('"', '""')}"`).join(separator),
        );
        expect(rowsOf(lines.join('\n')).map(Object.values)).toEqual(rows);
      },
    );
    fc.assert(property, { seed: 1 });
  });

  it.each([
    ['stop_name,line\n강남,2', 'stops.csv: it has no column 호선'],
    ['stop_name,호선,호선\n강남,2,3', 'stops.csv: it has two columns named 호선'],
    ['stop_name,호선\n', 'stops.csv: it has a header but no rows'],
    ['\n', 'stops.csv: the file is empty'],
    ['stop_name,호선\n"강남,2', /^stops.csv: Quote Not Closed/],
  ])('names itself and the cause when it is %j', (text, message) => {
    expect(() => rowsOf(text)).toThrow(message);
  });

  it('keeps the syllables that only CP949 has', () => {
    const bytes = Uint8Array.from([...eucKr('이름\n'), 0x8c, 0x63]);
    expect(parseCsv('a.csv', bytes, { columns: ['이름'], encoding: 'euc-kr' }).cells).toEqual([
      ['똠'],
    ]);
  });

  it('is read in the encoding given, and refused in another', () => {
    const bytes = eucKr('stop_name,호선\n강남,2');
    expect(parseCsv('a.csv', bytes, { columns, encoding: 'euc-kr' }).cells).toEqual([
      ['강남', '2'],
    ]);
    expect(() => parseCsv('a.csv', bytes, { columns })).toThrow('a.csv: it is not UTF-8 text');
  });
});

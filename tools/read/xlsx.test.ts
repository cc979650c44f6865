import { join } from 'node:path';
import { expect, it } from 'vitest';
import { folderOf, workbook } from '../../test/support/dataFiles';
import { readXlsx } from './xlsx';

const read = (content: string | Uint8Array) =>
  readXlsx(join(folderOf({ 'a.xlsx': content }), 'a.xlsx'), { columns: ['값'] });

it('gives numbers, dates and times past midnight as text', async () => {
  const cells = [
    ' 강남 ',
    37.5,
    { serial: 46266 },
    { serial: 19_830 / 86_400 },
    { serial: 25.5 / 24 },
  ];
  const rows = await read(workbook({ 표: [['제목'], ['값'], ...cells.map((cell) => [cell])] }));
  expect(rows.map((row) => row.값)).toEqual(['강남', '37.5', '2026-09-01', '05:30:30', '25:30:00']);
});

it('names a file that is not a workbook', async () => {
  await expect(read('<html>Sign in</html>')).rejects.toThrow(
    'a.xlsx: it is not a readable Excel workbook',
  );
});

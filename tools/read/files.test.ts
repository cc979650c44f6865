import { expect, it } from 'vitest';
import { folderOf } from '../../test/support/dataFiles';
import { dataFile, dateInName, findNewest } from './files';

it('finds the file with the latest date in its name, however that is written', () => {
  const names = [
    't-20260901.csv',
    'T-2026-11-02.CSV',
    't-old.csv',
    '~$t-20270101.csv',
    't-20280101.csv.bak',
  ];
  const folder = folderOf(Object.fromEntries(names.map((name) => [`rail/${name}`, ''])));
  expect(findNewest(folder, 'rail/*.csv')).toMatchObject({
    name: 'T-2026-11-02.CSV',
    date: '2026-11-02',
  });
  expect(findNewest(folder, 'bus/*.csv')).toBeUndefined();
});

it('does not take a data set number for a date', () => {
  expect(() => dateInName(dataFile('data-go-15051203.csv'))).toThrow("must end in the data's date");
});

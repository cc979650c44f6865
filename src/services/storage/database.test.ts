import { expect, test } from 'vitest';
import { z } from 'zod';
import { MemoryDisk } from '../../../dev/phone/disk';
import { createDatabase } from './database';

const NOW = Date.parse('2027-03-09');

function openOn(storage) {
  const db = createDatabase({ storage, clock: { now: () => NOW } });
  return { db, table: db.table({ name: 'days', schema: z.string(), datedAt: Date.parse }) };
}

test('what is saved after an erase has failed outlives the next start', async () => {
  const disk = new MemoryDisk();
  const { db, table } = openOn(disk);
  await table.update('old', () => '2027-03-01');
  disk.beforeAccess = (_, key) => {
    if (key.endsWith('old')) throw new Error('I/O');
  };
  await expect(db.erase()).rejects.toThrow('unwritable');
  expect(db.state.getState().phase).toBe('unwritable');

  disk.beforeAccess = undefined;
  await table.update('new', () => '2027-03-02');
  const restarted = openOn(disk);
  await restarted.db.open();
  expect(restarted.table.values()).toEqual(['2027-03-02']);
});

test('a search of every month keeps only its matches, and the rest can still be read', async () => {
  const disk = new MemoryDisk();
  const days = ['2020-01-01', '2021-01-01', '2022-01-01'];
  await openOn(disk).table.updateMany([], () => days.map((day) => [`a/${day}`, day]));

  const { table } = openOn(disk);
  await table.loadMatching(({ value }) => value === days[1]);
  expect(table.values()).toEqual([days[1]]);
  expect(await table.fetch(`a/${days[0]}`)).toBe(days[0]);
  await table.loadAll();
  expect([...table.values()].sort()).toEqual(days);
});

import { gzipSync } from 'node:zlib';
import { describe, expect, it, vi } from 'vitest';
import { folderOf, type Files } from '../../test/support/dataFiles';
import { silentLog } from '../importLog';
import { readSpeeds } from './readSpeeds';

const LINKS = 'speeds/topis_link_profile_v1.jsonl.gz';
const WAYS = 'speeds/osm_way_seg_topis_link_v1.csv';
const CLASSES = 'speeds/topis_class_factor_v1.json';

const row = { link_id: '100', daytype: '토요일', hour: 8, mean_kmh: 24.5, p10: 20 };
const lines = (...rows: object[]) =>
  gzipSync(rows.map((each) => JSON.stringify(each)).join('\r\n'));
const day = (kmh: number) => new Array(24).fill(kmh);
const FILES: Files = {
  [LINKS]: lines(row),
  [WAYS]: 'osm_way_id,seg_idx,dir,link_id\n7,1,fwd,100\n7,0,bwd,100',
  [CLASSES]: JSON.stringify({
    source: 'speeds 2025-09~2026-02',
    classes: { 주간선도로: { mean_kmh: { 휴일: day(30), 평일: day(20), 토요일: day(25) } } },
  }),
};
const read = (changes: Files, log = silentLog) =>
  readSpeeds(folderOf({ ...FILES, ...changes }), log);

describe('road-speed files', () => {
  it('give speeds by link and class, the ways that they are on, and their date', async () => {
    const { links, ways, classes, dataset } = (await read({}))!;
    expect(links.get('100')).toMatchObject({ usual: { 8: 0, 32: 24.5 }, slow: { 32: 20 } });
    expect(ways.get(7)).toEqual({ forward: [undefined, '100'], backward: ['100'] });
    expect(classes.get('주간선도로')).toEqual([...day(20), ...day(25), ...day(30)]);
    expect(dataset?.date).toBe('2026-02-28');
  });

  it('are optional, but only all together', async () => {
    expect(await readSpeeds(folderOf({}), silentLog)).toBeUndefined();
    await expect(readSpeeds(folderOf({ [LINKS]: lines(row) }), silentLog)).rejects.toThrow(
      /osm_way_seg.*missing/,
    );
  });

  it('report the rows that they leave out', async () => {
    const dropped = vi.fn();
    const changes = {
      [LINKS]: lines(row, { ...row, hour: 9, mean_kmh: 0 }),
      [WAYS]: `${FILES[WAYS]}\n8,0,up,100\n8,0,fwd,999`,
    };
    const { ways } = (await read(changes, { ...silentLog, dropped }))!;
    expect([...ways.keys()]).toEqual([7]);
    expect(dropped.mock.calls.map(([, reason]) => reason)).toEqual([
      'no link, day type, hour or plausible speed',
      'no way, segment or direction',
      'its link has no speeds',
    ]);
  });

  it.each([
    [LINKS, /topis_link_profile.*header/, 'not gzip'],
    [LINKS, /topis_link_profile.*no row has link_id/, lines({ id: 1 })],
    [WAYS, /osm_way_seg.*no column link_id/, 'osm_way_id,seg_idx,dir\n7,0,fwd'],
    [CLASSES, /topis_class_factor.*classes: Invalid input/, '{}'],
    [CLASSES, /topis_class_factor.*JSON/, '{"classes'],
  ])('name a wrong %s and the cause, %s', async (path, message, content) => {
    await expect(read({ [path]: content })).rejects.toThrow(message);
  });
});

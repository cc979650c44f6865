import { utimesSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { pbfOf } from '../../test/roads/pbf';
import { folderOf } from '../../test/support/dataFiles';
import { readOsm } from './readOsm';
import type { OsmCollector } from './types';

const [a, b] = [
  { lat: 37.5, lng: 127 },
  { lat: 37.6, lng: 127.1 },
];
const BIG_ID = 12_000_000_000;
const nodes = [
  { id: 1, ...a, tags: { name: '강남' } },
  { id: BIG_ID, ...b, tags: {} },
];
const FILE = pbfOf({
  nodes,
  ways: [
    { id: 1, refs: [1, 404, BIG_ID], tags: { highway: 'primary' } },
    { id: 2, refs: [BIG_ID, 1], tags: {} },
  ],
  relations: [{ id: 1, members: [{ type: 'way', ref: 2, role: 'outer' }], tags: { name: '공원' } }],
  stampSeconds: Date.parse('2026-08-01T12:00+09:00') / 1000,
});
const read = (content: string | Uint8Array, collectors: OsmCollector[] = []) =>
  readOsm(folderOf({ 'osm/seoul.osm.pbf': content }), collectors);

describe('reading the map', () => {
  it('shows each collector the tagged objects, and where any way lies', async () => {
    const seen: unknown[] = [];
    await read(FILE, [
      { node: (node) => seen.push(node) },
      {
        way: ({ id }, geometry) => seen.push(geometry.wayPoints(id)),
        relation: ({ members }, geometry) => seen.push(geometry.wayPoints(members[0].ref)),
      },
    ]);
    expect(seen).toEqual([nodes[0], [a, b], [b, a]]);
  });

  it('dates it by its name, or else by its header, or else by when it was saved', async () => {
    const named = await readOsm(folderOf({ 'osm/seoul-20260904.osm.pbf': FILE }), []);
    expect([named?.date, (await read(FILE))?.date]).toEqual(['2026-09-04', '2026-08-01']);
    const folder = folderOf({ 'osm/cut.osm.pbf': pbfOf({ nodes }) });
    const saved = new Date('2026-07-01T12:00+09:00');
    utimesSync(join(folder, 'osm/cut.osm.pbf'), saved, saved);
    expect((await readOsm(folder, []))?.date).toBe('2026-07-01');
  });

  it('gives nothing when there is none', async () => {
    expect(await readOsm(folderOf({}), [])).toBeUndefined();
  });

  it.each([
    ['an empty file', ''],
    ['XML', '<?xml version="1.0"?><osm></osm>'],
    ['a download cut short', FILE.slice(0, -10)],
    ['a damaged file', FILE.slice().fill(7, -30, -10)],
  ])('refuses %s', async (_, content) => {
    await expect(read(content)).rejects.toThrow('seoul.osm.pbf: it is not a whole OpenStreetMap');
  });

  it('says how to mend an unsorted file', async () => {
    await expect(read(pbfOf({ nodes: nodes.toReversed() }))).rejects.toThrow('osmium sort');
  });
});

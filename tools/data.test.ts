import { spawnSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createTravelHandlers } from '../functions/src/travel/handlers';
import { folderOf, zipOf } from '../test/support/dataFiles';
import { GTFS } from '../test/support/transitFiles';
import { buildPacks } from './data/buildPacks';
import { silentLog } from './importLog';

const run = (...args: string[]) =>
  spawnSync(process.execPath, ['--import=tsx', 'tools/data.ts', ...args], { encoding: 'utf8' });

describe('npm run data', () => {
  it('builds packs that plan and search from one GTFS feed, and reports the rest skipped', async () => {
    const out = folderOf({ 'roads.pack': 'old', 'notes.txt': 'mine' });
    const { status, stdout } = run(folderOf({ 'gtfs/city.zip': zipOf(GTFS) }), '--out', out);
    expect(status).toBe(0);
    expect(stdout).toContain('city.zip: 1 routes, 3 stops, 1 trips, of 2026-10-01');
    expect(stdout).toContain('Skipped: no osm/*.pbf');
    expect(readdirSync(out)).toEqual(['notes.txt', 'places.pack', 'transit.pack']);

    const server = createTravelHandlers({ packsDir: out, now: () => Date.parse('2027-03-08') });
    const [origin, destination] = ['가람역', '다솜'].map((query) => {
      const [{ lat, lng }] = server.places({ query }).places;
      return { lat, lng };
    });
    const route = await server.plan({
      origin,
      destination,
      mode: 'transit',
      arriveBy: '2027-03-09T08:25:00+09:00',
    });
    expect(route.trainDeparture).toBe('2027-03-09T08:00:00+09:00');
  });

  it("fails with a wrong file's name and the cause, and leaves the old packs whole", () => {
    const out = folderOf({ 'transit.pack': 'old' });
    const { status, stderr } = run(
      folderOf({ 'gtfs/city.zip': zipOf(GTFS).slice(0, 200) }),
      '--out',
      out,
    );
    expect(status).toBe(1);
    expect(stderr).toBe(
      'city.zip: it is not a whole zip file\nThe packs were left as they were.\n',
    );
    expect(readdirSync(out)).toEqual(['transit.pack']);
    expect(readFileSync(join(out, 'transit.pack'), 'utf8')).toBe('old');
  });

  it('reads a feed or a map that lies at the top of the folder', async () => {
    const { transit } = await buildPacks(folderOf({ 'city.zip': zipOf(GTFS) }), silentLog);
    expect(transit?.meta.datasets).toMatchObject([{ date: '2026-10-01' }]);
    await expect(buildPacks(folderOf({ 'city.osm.pbf': 'broken' }), silentLog)).rejects.toThrow(
      'city.osm.pbf: it is not a whole',
    );
  });

  it('refuses a folder that is missing or holds no source', async () => {
    const folder = folderOf({ 'README.md': '' });
    await expect(buildPacks(folder, silentLog)).rejects.toThrow('it holds none of the files');
    await expect(buildPacks(join(folder, 'typo'), silentLog)).rejects.toThrow(
      'there is no folder at',
    );
  });
});

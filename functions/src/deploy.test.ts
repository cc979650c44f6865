import { mkdirSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join, relative, resolve } from 'node:path';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { PACK_NAMES, writePack } from './packs/folder';
import { bundleFunctions } from '../build/bundle';
import { checkPacks } from '../build/checkPacks';

// Inside the project, where the bundle finds Firebase's packages.
mkdirSync('.cache', { recursive: true });
const folder = mkdtempSync(resolve('.cache/deploy-'));
afterAll(() => rmSync(folder, { recursive: true }));

describe('the production bundle', () => {
  const outfile = join(folder, 'index.js');
  beforeAll(async () => void (await bundleFunctions({ entry: 'functions/src/index.ts', outfile })));

  it('holds nothing from dev/ or test/, and no switch for emulators', () => {
    const { sources } = JSON.parse(readFileSync(`${outfile}.map`, 'utf8'));
    const files = sources.map((source) => relative('.', resolve(folder, source)));
    const shipped = /^(functions\/src|src\/domain|src\/api\/schemas|(functions\/)?node_modules)\//;
    expect(files).toContain('functions/src/account/providers.ts');
    expect(files.filter((file) => !shipped.test(file) || file.includes('.test.'))).toEqual([]);
    expect(readFileSync(outfile, 'utf8').match(/stand-in|_EMULATOR/)).toBeNull();
  });

  it('puts every function in Seoul with a cap, and gives secrets only to the one that needs them', () => {
    const functions = Object.entries(createRequire(import.meta.url)(outfile));
    expect(functions).toHaveLength(12);
    for (const [name, { __endpoint: endpoint }] of functions) {
      expect(endpoint).toMatchObject({
        region: ['asia-northeast3'],
        maxInstances: expect.any(Number),
      });
      expect(endpoint.secretEnvironmentVariables?.length ?? 0).toBe(name === 'account' ? 4 : 0);
    }
  });
});

it('a deploy takes real packs, and refuses missing or sample ones', () => {
  const write = (name, sample) =>
    writePack(folder, name, {
      meta: { datasets: [{ name, date: '2027-01-01', sample }] },
      arrays: {},
    });
  expect(() => checkPacks(folder)).toThrow('transit.pack is missing');
  for (const name of PACK_NAMES) write(name, false);
  expect(() => checkPacks(folder)).not.toThrow();
  write('places', true);
  expect(() => checkPacks(folder)).toThrow('places.pack holds sample data');
});

import { spawnSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { PACK_NAMES, readPack } from '../../functions/src/packs/folder';
import type { TransitPack } from '../../functions/src/travel/transit/pack';
import { buildSamplePacks } from '../sample/buildSamplePacks';
import type { StackInfo } from '../stack';
import { ROOT } from './paths';
import { report } from './report';

const REAL_PACKS = join(ROOT, 'functions/packs');

export function railLinesIn(packsDir: string): string[] {
  const lines = readPack<TransitPack>(packsDir, 'transit')?.meta.lines ?? [];
  return [...new Set(lines.filter(({ kind }) => kind === 'rail').map(({ name }) => name))].sort();
}

function hasCurrentPacks(): boolean {
  try {
    return PACK_NAMES.some((name) => readPack(REAL_PACKS, name));
  } catch {
    return false;
  }
}

function buildRealPacks(dataDir: string): boolean {
  report.working(`Building timetables, roads and places from ${dataDir} (only this once)`);
  const options = { cwd: ROOT, stdio: 'inherit' } as const;
  return spawnSync('npm', ['run', '-s', 'data', '--', dataDir], options).status === 0;
}

/** Real packs where the publishers' files are at hand, and otherwise the sample region. */
export function preparePacks(sampleDir: string): { packsDir: string; region: StackInfo['region'] } {
  const dataDir = resolve(ROOT, process.env.OPEN_DATA_DIR || '../shared/data');
  if (!existsSync(dataDir)) {
    report.done(`No open data in ${dataDir}, so this is the sample region: Seoul lines 1–9`);
  } else if (hasCurrentPacks() || buildRealPacks(dataDir)) {
    report.done('Using real timetables, roads and places');
    return { packsDir: REAL_PACKS, region: 'real' };
  } else {
    report.problem('The open data could not be built, so this is the sample region.');
  }
  buildSamplePacks(sampleDir);
  return { packsDir: sampleDir, region: 'sample' };
}

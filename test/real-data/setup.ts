import { execFile } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { serialize } from 'node:v8';
import { createReport } from '../../tools/data/report';
import { readTimetable } from '../../tools/transit/readTimetable';
import { BUILT, dataFolder, hasData } from './data';

/** Builds again only when a file in the data folder or in one of the code folders has changed. */
async function whenStale(name: string, code: string[], build: (path: string) => Promise<unknown>) {
  const stamp = [dataFolder, ...code]
    .flatMap((folder) =>
      readdirSync(folder, { recursive: true, encoding: 'utf8' }).map((path) => join(folder, path)),
    )
    .filter((path) => statSync(path).isFile() && !path.endsWith('.test.ts'))
    .map((path) => `${path} ${statSync(path).mtimeMs}`)
    .join('\n');
  const stampFile = join(BUILT, `${name}.stamp`);
  if (existsSync(stampFile) && readFileSync(stampFile, 'utf8') === stamp) return;
  console.log(`Building the real ${name}…`);
  await build(join(BUILT, name));
  writeFileSync(stampFile, stamp);
}

async function buildTimetable(path: string) {
  const report = createReport(() => {});
  const timetable = await readTimetable(dataFolder, report);
  writeFileSync(path, serialize({ timetable, report: report.text() }));
}

const buildPacks = (out: string) =>
  promisify(execFile)(process.execPath, [
    '--import=tsx',
    'tools/data.ts',
    dataFolder,
    '--out',
    out,
  ]);

export async function setup() {
  if (!hasData) return console.log(`Real-data tests are skipped: ${dataFolder} does not exist.`);
  mkdirSync(BUILT, { recursive: true });
  await Promise.all([
    process.env.PACKS_DIR ??
      whenStale('packs', ['tools', 'functions/src', 'src/domain'], buildPacks),
    whenStale('timetable', ['tools/read', 'tools/transit'], buildTimetable),
  ]);
}

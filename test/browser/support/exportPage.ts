import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, renameSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { EXPO_CLI, EXPO_ENV } from '../../../dev/run/metro';
import { CACHE_FOLDER, DEV_FOLDER, ROOT } from '../../../dev/run/paths';
import { findChromium } from './chromium';

const SOURCES = ['{src,dev,assets}/**', 'App.tsx', 'package-lock.json', 'babel.config.js'];

function fingerprint() {
  const hash = createHash('sha256');
  const files = globSync(SOURCES, { cwd: ROOT, ignore: ['**/node_modules', '**/*.test.*'] });
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex').slice(0, 16);
}

async function exportTo(folder: string) {
  console.log('Building the app for the browser tests (kept until its sources change)');
  const args = [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', folder];
  const env = { ...process.env, ...EXPO_ENV, NODE_ENV: 'production' as const };
  await promisify(execFile)(process.execPath, args, { cwd: DEV_FOLDER, env });
}

function keep(pageDir: string, cached: string) {
  const options = { cwd: CACHE_FOLDER, absolute: true, onlyDirectories: true };
  for (const old of globSync('page-*', options)) rmSync(old, { recursive: true, force: true });
  // Renamed into place, so that an interrupted run leaves no half-copied page behind.
  cpSync(pageDir, `${pageDir}-copy`, { recursive: true });
  renameSync(`${pageDir}-copy`, cached);
}

/** Puts a production build of the dev entry behind this run's gateway. An attached stack has its own. */
export default async function setup() {
  findChromium();
  const pageDir = process.env.SEULSEUL_PAGE_DIR;
  if (!pageDir) return;
  const cached = join(CACHE_FOLDER, `page-${fingerprint()}`);
  if (existsSync(cached)) return cpSync(cached, pageDir, { recursive: true });
  await exportTo(pageDir);
  keep(pageDir, cached);
}

import { execFile } from 'node:child_process';
import { createHash } from 'node:crypto';
import { cpSync, existsSync, readFileSync, renameSync, rmSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { EXPO_CLI, EXPO_ENV } from '../../../dev/run/metro';
import { CACHE_FOLDER, DEV_FOLDER, ROOT } from '../../../dev/run/paths';
import { findChromium } from './chromium';

const SOURCES = ['{src,dev,assets}/**', 'App.tsx', 'package-lock.json', 'babel.config.js'];

const errorFile = (pageDir: string) => `${pageDir}.error`;

function fingerprint() {
  const hash = createHash('sha256');
  const files = globSync(SOURCES, { cwd: ROOT, ignore: ['**/node_modules', '**/*.test.*'] });
  for (const file of files.sort()) hash.update(file).update(readFileSync(join(ROOT, file)));
  return hash.digest('hex').slice(0, 16);
}

/** By way of a rename, so that nobody sees half a page. */
function copyWhole(from: string, to: string, pageDir: string) {
  cpSync(from, `${pageDir}.copy`, { recursive: true });
  renameSync(`${pageDir}.copy`, to);
}

async function providePage(pageDir: string, signal: AbortSignal) {
  const cached = join(CACHE_FOLDER, `page-${fingerprint()}`);
  if (!existsSync(cached)) {
    const exported = `${pageDir}.export`;
    const args = [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', exported];
    const env = { ...process.env, ...EXPO_ENV, NODE_ENV: 'production' as const };
    await promisify(execFile)(process.execPath, args, { cwd: DEV_FOLDER, env, signal });

    const outdated = globSync('page-*', {
      cwd: CACHE_FOLDER,
      absolute: true,
      onlyDirectories: true,
    });
    for (const folder of outdated) rmSync(folder, { recursive: true, force: true });
    copyWhole(exported, cached, pageDir);
  }
  copyWhole(cached, pageDir, pageDir);
}

/** Waits for `setup`'s work. An attached stack serves a page of its own. */
export async function pageExported() {
  const pageDir = process.env.SEULSEUL_PAGE_DIR;
  while (pageDir && !existsSync(pageDir)) {
    if (existsSync(errorFile(pageDir))) throw new Error(readFileSync(errorFile(pageDir), 'utf8'));
    await setTimeout(250);
  }
}

/** Starts a production build of the dev entry, which goes on while the other layers' tests run. */
export default function setup() {
  findChromium();
  const pageDir = process.env.SEULSEUL_PAGE_DIR;
  if (!pageDir) return;
  const build = new AbortController();
  providePage(pageDir, build.signal).catch((error) => {
    if (!build.signal.aborted) writeFileSync(errorFile(pageDir), String(error));
  });
  return () => build.abort();
}

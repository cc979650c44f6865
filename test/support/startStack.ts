import { mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import express from 'express';
import type { TestProject } from 'vitest/node';
import { freePort, functionsUrl, startEmulators } from '../../dev/run/emulators';
import { startGateway } from '../../dev/run/gateway';
import { railLinesIn } from '../../dev/run/packs';
import { CACHE_FOLDER } from '../../dev/run/paths';
import { missingForEmulators } from '../../dev/run/checks';
import { buildSamplePacks } from '../../dev/sample/buildSamplePacks';
import { STACK_PATH } from '../../dev/stack';

async function startOwnStack() {
  const missing = missingForEmulators();
  if (missing.length > 0) throw new Error(missing.join('\n'));

  mkdirSync(CACHE_FOLDER, { recursive: true });
  const folder = mkdtempSync(join(CACHE_FOLDER, 'test-'));
  const [packsDir, pageDir] = [join(folder, 'packs'), join(folder, 'page')];
  buildSamplePacks(packsDir);

  const port = await freePort();
  const ports = {
    auth: await freePort(),
    firestore: await freePort(),
    functions: await freePort(),
  };
  const emulators = await startEmulators({ folder, ports, packsDir });
  await emulators.ready;
  const gateway = await startGateway(
    port,
    { emulators: ports, region: 'sample', railLines: railLinesIn(packsDir) },
    express.static(pageDir),
  );

  // The other projects of this run attach to it, and the browser project puts its page there.
  process.env.SEULSEUL_STACK = gateway.url;
  process.env.SEULSEUL_PAGE_DIR = pageDir;
  return async () => {
    gateway.stop();
    await emulators.stop();
    rmSync(folder, { recursive: true, force: true });
  };
}

/** Starts the emulators on the sample region, unless SEULSEUL_STACK names a running stack. */
export default async function setup(project: TestProject) {
  const stop = process.env.SEULSEUL_STACK ? undefined : await startOwnStack();
  const url = process.env.SEULSEUL_STACK!;
  const info = await fetch(url + STACK_PATH)
    .then((response) => response.json())
    .catch(() => undefined);
  if (!info?.emulators) throw new Error(`No emulators are running at SEULSEUL_STACK, ${url}.`);
  project.provide('stack', { ...info, url, functionsUrl: functionsUrl(info.emulators) });
  return stop;
}

import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { expect, onTestFinished, test } from 'vitest';
import { HOST } from '../stack';
import { checkNode, choosePorts, missingForEmulators } from './checks';
import { startChild } from './child';
import { freePort } from './emulators';

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'seulseul-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

async function freePorts() {
  const names = ['PORT', 'AUTH_PORT', 'FIRESTORE_PORT', 'FUNCTIONS_PORT'];
  const settings = names.map(async (name) => [name, String(await freePort())]);
  return Object.fromEntries(await Promise.all(settings));
}

test('each missing prerequisite gets one line', () => {
  const PATH = scratchFolder();
  expect(missingForEmulators({ PATH })).toEqual([
    expect.stringMatching(/^Java was not found\..*$/),
    expect.stringMatching(/^The Firebase CLI was not found\..*npm install.*$/),
  ]);
  writeFileSync(join(PATH, 'java'), '#!/bin/sh\n', { mode: 0o755 });
  expect(missingForEmulators({ PATH })).toEqual([expect.stringContaining('Firebase CLI')]);
});

test('an old Node is refused', () => {
  for (const old of ['18.20.4', '20.9.0']) expect(() => checkNode(old)).toThrow('20.19 or later');
  for (const fine of ['20.19.0', '22.1.0']) expect(() => checkNode(fine)).not.toThrow();
});

test('a port that is no number, or is named twice, is refused by its setting', async () => {
  const ports = await freePorts();
  await expect(
    choosePorts({ ...ports, PORT: 'eighty', FUNCTIONS_PORT: ports.AUTH_PORT }),
  ).rejects.toThrow(/^PORT must be a number.*"eighty"\.\nPort \d+ is busy.*FUNCTIONS_PORT.*$/);
});

test('a busy port stops the runner with one line, before anything starts', async () => {
  const ports = await freePorts();
  const squatter = createServer().listen(Number(ports.PORT), HOST);
  onTestFinished(() => void squatter.close());
  await once(squatter, 'listening');
  const run = promisify(execFile)('npm', ['run', '-s', 'dev'], {
    env: { ...process.env, ...ports },
  });
  await expect(run).rejects.toMatchObject({
    code: 1,
    stdout: '',
    stderr: `✗ Port ${ports.PORT} is busy. Stop what is using it, or set PORT to another.\n`,
  });
});

function startScript(script) {
  const cwd = scratchFolder();
  const options = { name: 'The server', cwd, env: {}, readyText: 'Up' };
  return startChild(process.execPath, ['-e', script], { ...options, logFile: join(cwd, 'a.log') });
}

test('a server that cannot start is reported with its own reason and its log', async () => {
  const { ready } = startScript('console.error("Error: no disk"); process.exitCode = 1');
  await expect(ready).rejects.toThrow(/^The server stopped: no disk \(see .*a\.log\)$/);
});

test('a server that dies later is reported, and one that was stopped is not', async () => {
  const dying = startScript('console.log("Up"); throw new Error("no memory")');
  const stopped = startScript('console.log("Up"); setInterval(() => {}, 1000)');
  await Promise.all([dying.ready, stopped.ready]);
  await stopped.stop();
  expect(await dying.failed).toContain('no memory');
  expect(await Promise.race([stopped.failed, 'silent'])).toBe('silent');
});

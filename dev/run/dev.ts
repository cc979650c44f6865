import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { createProxyMiddleware } from 'http-proxy-middleware';
import type { EmulatorPorts } from '../stack';
import { checkNode, choosePorts, missingForEmulators } from './checks';
import { freePort, startEmulators } from './emulators';
import { startGateway } from './gateway';
import { buildBundle, metroUrl, startMetro } from './metro';
import { preparePacks, railLinesIn } from './packs';
import { CACHE_FOLDER } from './paths';
import { report } from './report';

const OFFLINE = 'The app will open offline: estimated times, and no place search or friends.';

const servers: { stop(): unknown }[] = [];
let stopping = false;

async function stopAll(exitCode: number): Promise<void> {
  if (stopping) return;
  stopping = true;
  if (servers.length > 0) report.working('Stopping');
  await Promise.all(servers.map((server) => server.stop()));
  process.exit(exitCode);
}

function fail(reason: string): Promise<void> {
  if (!stopping) report.problem(reason);
  return stopAll(1);
}

async function tryEmulators(folder: string, ports: EmulatorPorts, packsDir: string) {
  try {
    const missing = missingForEmulators();
    if (missing.length > 0) throw new Error(missing.join('\n'));
    report.working('Starting the Firebase emulators');
    const emulators = await startEmulators({ folder, ports, packsDir, lasting: true });
    servers.push(emulators);
    await emulators.ready;
    void emulators.failed.then(report.problem);
    report.done('Auth, Firestore and the functions are running, and the rules refuse strangers');
    return ports;
  } catch (error) {
    if (!stopping) report.problem(`${(error as Error).message}\n${OFFLINE}`);
    return undefined;
  }
}

async function startApp(folder: string): Promise<string> {
  report.working('Building the app (about a minute the first time)');
  const port = await freePort();
  const metro = startMetro(port, folder);
  servers.push(metro);
  await metro.ready;
  void metro.failed.then(fail);
  const complaint = await buildBundle(port);
  if (complaint) report.problem(`The app does not build: ${complaint}`);
  else report.done('The app is built');
  return metroUrl(port);
}

async function main(): Promise<void> {
  checkNode(process.versions.node);
  const { page, ...ports } = await choosePorts(process.env);
  // A browser keeps each port's phones apart, so each port has its own server data too.
  const folder = join(CACHE_FOLDER, `dev-${page}`);
  mkdirSync(folder, { recursive: true });
  const { packsDir, region } = preparePacks(join(folder, 'packs'));

  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAll(0));
  const [target, emulators] = await Promise.all([
    startApp(folder),
    tryEmulators(folder, ports, packsDir),
  ]);
  if (stopping) return;

  const info = { emulators, region, railLines: railLinesIn(packsDir) };
  const gateway = await startGateway(page, info, createProxyMiddleware({ target, ws: true }));
  servers.push(gateway);
  console.log(`\nSeulseul is ready: ${gateway.url}\nPress Ctrl-C to stop.`);
}

main().catch((error: Error) => fail(error.message));

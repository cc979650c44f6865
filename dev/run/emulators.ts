import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join, relative } from 'node:path';
import getPort from 'get-port';
import { FUNCTIONS_REGION } from '@/api/schemas/http';
import { bundleFunctions } from '../../functions/build/bundle';
import { type EmulatorPorts, HOST, PROJECT_ID } from '../stack';
import { type Child, startChild } from './child';
import { DEV_FOLDER, ROOT } from './paths';

interface EmulatorOptions {
  /** Holds this run's configuration, data and logs. */
  folder: string;
  ports: EmulatorPorts;
  packsDir: string;
  /** For development: keeps data between runs and reloads the functions when they are edited. */
  lasting?: boolean;
}

export function functionsUrl({ functions }: EmulatorPorts): string {
  return `http://${HOST}:${functions}/${PROJECT_ID}/${FUNCTIONS_REGION}`;
}

export const freePort = (): Promise<number> => getPort({ host: HOST });

const writeJson = (path: string, value: object): void => writeFileSync(path, JSON.stringify(value));

async function writeConfig(folder: string, source: string, ports: EmulatorPorts): Promise<void> {
  const at = (port: number): object => ({ host: HOST, port });
  mkdirSync(source, { recursive: true });
  writeJson(join(source, 'package.json'), {
    main: 'index.js',
    dependencies: { 'firebase-admin': '*', 'firebase-functions': '*' },
  });
  writeJson(join(folder, 'firebase.json'), {
    firestore: { rules: join(ROOT, 'firestore.rules') },
    functions: { source: relative(folder, source), runtime: 'nodejs22' },
    emulators: {
      auth: at(ports.auth),
      firestore: { ...at(ports.firestore), websocketPort: await freePort() },
      functions: at(ports.functions),
      hub: at(await freePort()),
      logging: at(await freePort()),
      eventarc: at(await freePort()),
      tasks: at(await freePort()),
      ui: { enabled: false },
      singleProjectMode: false,
    },
  });
}

/** The emulator allows everything when it finds no rules, which would hide every leak. */
async function proveRulesHold({ firestore }: EmulatorPorts): Promise<void> {
  const documents = `v1/projects/${PROJECT_ID}/databases/(default)/documents`;
  const { status } = await fetch(`http://${HOST}:${firestore}/${documents}/profiles/someone`);
  if (status !== 403) {
    throw new Error('The Firestore emulator let a stranger read a profile. Check firestore.rules.');
  }
}

/** The CLI says "ready" even when the code failed to load. Asking also warms them up. */
async function proveFunctionsAnswer(ports: EmulatorPorts): Promise<void> {
  const answers = await Promise.all(
    ['plan', 'places', 'friends', 'sharing', 'account'].map((name) =>
      fetch(`${functionsUrl(ports)}/${name}`, { method: 'OPTIONS' }),
    ),
  );
  if (answers.some(({ status }) => status === 404 || status >= 500)) {
    throw new Error('The functions did not load. See emulators.log under .cache.');
  }
}

/** Returns once they are launched, so that they can be stopped before they are `ready`. */
export async function startEmulators(options: EmulatorOptions): Promise<Child> {
  const { folder, ports, packsDir, lasting } = options;
  // The emulator does not watch a dot folder for new code.
  const source = lasting ? join(ROOT, 'dist', basename(folder)) : join(folder, 'functions');
  await writeConfig(folder, source, ports);

  const entry = join(DEV_FOLDER, 'functions/index.ts');
  const outfile = join(source, 'index.js');
  const stopBundling = await bundleFunctions({ entry, outfile, watch: lasting });

  const scratch = mkdtempSync(join(tmpdir(), 'seulseul-'));
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID];
  if (lasting) args.push('--import', join(folder, 'data'), '--export-on-exit');
  const child = startChild('firebase', args, {
    name: 'The Firebase emulators',
    cwd: folder,
    env: {
      PACKS_DIR: packsDir,
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Java's second compiler would use more time than it saves in a short, light run.
      JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
      METADATA_SERVER_DETECTION: 'none',
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      // The CLI finds its own hub through a file here, which another run would overwrite.
      TMPDIR: scratch,
    },
    logFile: join(folder, 'emulators.log'),
    readyText: 'All emulators ready',
  });

  async function stop(): Promise<void> {
    await Promise.allSettled([stopBundling(), child.stop()]);
    rmSync(scratch, { recursive: true, force: true });
  }

  async function becomeReady(): Promise<void> {
    try {
      await child.ready;
      await Promise.all([proveRulesHold(ports), proveFunctionsAnswer(ports)]);
    } catch (error) {
      await stop();
      throw error;
    }
  }

  return { ready: becomeReady(), failed: child.failed, stop };
}

import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { HOST } from '../stack';

type Environment = Record<string, string | undefined>;

const PORT_SETTINGS = {
  page: { variable: 'PORT', usual: 8090 },
  auth: { variable: 'AUTH_PORT', usual: 9099 },
  firestore: { variable: 'FIRESTORE_PORT', usual: 8085 },
  functions: { variable: 'FUNCTIONS_PORT', usual: 5001 },
};
type PortName = keyof typeof PORT_SETTINGS;

function runs(command: string, args: string[], env: Environment): boolean {
  const options = { env: { ...process.env, ...env, NO_UPDATE_NOTIFIER: '1' } };
  return spawnSync(command, args, options).status === 0;
}

/** One line for each thing that the emulators need and this computer lacks. */
export function missingForEmulators(env: Environment = process.env): string[] {
  const missing = [];
  if (!runs('java', ['-version'], env)) {
    missing.push('Java was not found. The Firestore emulator needs Java 17 or later on PATH.');
  }
  if (!runs('firebase', ['--version'], env)) {
    missing.push('The Firebase CLI was not found. Install it: npm install -g firebase-tools@14');
  }
  return missing;
}

export function checkNode(version: string): void {
  const [major, minor] = version.split('.').map(Number);
  if (major < 20 || (major === 20 && minor < 19)) {
    throw new Error(`Node ${version} is too old. Seulseul needs Node 20.19 or later.`);
  }
}

async function isFree(port: number): Promise<boolean> {
  const server = createServer().listen(port, HOST);
  try {
    await once(server, 'listening');
    await once(server.close(), 'close');
    return true;
  } catch {
    return false;
  }
}

/** The ports to use. It throws with one line for each that is busy or is not a port. */
export async function choosePorts(env: Environment): Promise<Record<PortName, number>> {
  const ports = {} as Record<PortName, number>;
  const problems = [];
  for (const [name, { variable, usual }] of Object.entries(PORT_SETTINGS)) {
    const port = Number(env[variable] || usual);
    if (!Number.isInteger(port) || port < 1 || port > 65_535) {
      problems.push(`${variable} must be a number from 1 to 65535, not "${env[variable]}".`);
    } else if (Object.values(ports).includes(port) || !(await isFree(port))) {
      problems.push(`Port ${port} is busy. Stop what is using it, or set ${variable} to another.`);
    }
    ports[name as PortName] = port;
  }
  if (problems.length > 0) throw new Error(problems.join('\n'));
  return ports;
}

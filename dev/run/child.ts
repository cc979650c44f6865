import { spawn } from 'node:child_process';
import { createWriteStream } from 'node:fs';
import { relative } from 'node:path';
import { stripVTControlCharacters } from 'node:util';

const STOP_PATIENCE_MS = 30_000;
const LAST_OUTPUT_MS = 1000;
const REMEMBERED_CHARACTERS = 4000;

interface ChildOptions {
  name: string;
  cwd: string;
  env: Record<string, string>;
  logFile: string;
  /** What it prints once it is up. */
  readyText: string;
}

export interface Child {
  ready: Promise<void>;
  /** Resolves with a line saying why, if it ends without being asked to. */
  failed: Promise<string>;
  stop(): Promise<void>;
}

/** Runs a server in its own process group, so that Ctrl-C reaches it once, through `stop`. */
export function startChild(command: string, args: string[], options: ChildOptions): Child {
  const { name, cwd, env, logFile, readyText } = options;
  const child = spawn(command, args, {
    cwd,
    env: { ...process.env, ...env },
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const log = createWriteStream(logFile);
  let recent = '';
  let stopping = false;

  function interrupt(): void {
    if (!stopping) child.kill('SIGINT');
    stopping = true;
  }
  process.once('exit', interrupt);

  const ended = new Promise<void>((resolve) => {
    child.once('close', () => resolve());
    // A grandchild that outlives it would hold its output open for ever.
    child.once('exit', () => setTimeout(resolve, LAST_OUTPUT_MS).unref());
    child.once('error', (error) => {
      recent = `Error: ${error.message}`;
      resolve();
    });
  }).then(() => {
    process.off('exit', interrupt);
    const cause = recent.match(/(?<=Error: ).+/g)?.at(-1) ?? 'no reason given';
    return `${name} stopped: ${cause} (see ${relative('.', logFile)})`;
  });

  const ready = new Promise<void>((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (chunk: string) => {
        const text = stripVTControlCharacters(chunk);
        log.write(text);
        recent = recent.slice(-REMEMBERED_CHARACTERS) + text;
        if (recent.includes(readyText)) resolve();
      });
    }
    void ended.then((reason) => reject(new Error(reason)));
  });

  return {
    ready,
    failed: new Promise((resolve) => void ended.then((reason) => stopping || resolve(reason))),
    async stop() {
      interrupt();
      const timer = setTimeout(() => child.kill('SIGKILL'), STOP_PATIENCE_MS);
      await ended;
      clearTimeout(timer);
    },
  };
}

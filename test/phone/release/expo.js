import { execFile } from 'node:child_process';
import { join } from 'node:path';
import { promisify } from 'node:util';

export const ROOT = join(__dirname, '../../..');

/** Runs Expo's command line offline, and without the developer's own .env. */
export function expo(args, cwd, settings = {}) {
  const quiet = { CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', EXPO_NO_DOTENV: '1' };
  const { PATH, HOME, TMPDIR } = process.env;
  return promisify(execFile)(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    cwd,
    env: { PATH, HOME, TMPDIR, ...quiet, ...settings },
  });
}

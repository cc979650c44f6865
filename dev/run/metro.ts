import { join } from 'node:path';
import { HOST } from '../stack';
import { type Child, startChild } from './child';
import { DEV_FOLDER, ROOT } from './paths';

export const EXPO_CLI = join(ROOT, 'node_modules/expo/bin/cli');

/** Keeps Expo off the network: no version check, telemetry or DevTools download. */
export const EXPO_ENV = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
  BROWSER: 'none',
};

export const metroUrl = (port: number): string => `http://${HOST}:${port}`;

export function startMetro(port: number, folder: string): Child {
  const expo = [EXPO_CLI, 'start', '--localhost', '--port', String(port)];
  return startChild(process.execPath, ['--dns-result-order=ipv4first', ...expo], {
    name: 'Expo',
    cwd: DEV_FOLDER,
    env: EXPO_ENV,
    logFile: join(folder, 'expo.log'),
    readyText: 'Waiting on',
  });
}

/** Has Metro build the app now, so that the first visit is quick. Returns its complaint, if any. */
export async function buildBundle(port: number): Promise<string | undefined> {
  const page = await (await fetch(metroUrl(port))).text();
  const script = /<script src="([^"]+)"/.exec(page)?.[1];
  if (!script) return 'Expo served a page with no script';
  const response = await fetch(metroUrl(port) + script);
  const body = await response.text();
  return response.ok ? undefined : String(JSON.parse(body).message).split('\n')[0];
}

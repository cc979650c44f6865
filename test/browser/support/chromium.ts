import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, type BrowserContextOptions, chromium } from 'playwright-core';
import { TEST_START } from '../../../dev/phone/clock';
import { HOST } from '../../../dev/stack';
import { encodeWorld, WORLD_COOKIE } from '../../../dev/world';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_CHROME = '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome';
const BROWSER_INTERFACE = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'InitialWebUI',
  'WebUIReloadButton',
  'PreloadTopChromeWebUI',
];

let browser: Promise<Browser> | undefined;
let errors: string[] = [];

export function findChromium() {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const onPath = NAMES.flatMap((name) => folders.map((folder) => join(folder, name)));
  const { CHROMIUM_PATH } = process.env;
  const found = (CHROMIUM_PATH ? [CHROMIUM_PATH] : [...onPath, MAC_CHROME]).find(existsSync);
  if (!found) throw new Error('Chromium was not found. Put it on PATH, or set CHROMIUM_PATH.');
  return found;
}

export function stackUrl() {
  const url = process.env.SEULSEUL_STACK;
  if (!url) throw new Error('Set SEULSEUL_STACK to the address that `npm run dev` printed.');
  return url;
}

export interface WindowOptions extends BrowserContextOptions {
  /** An instant or ISO 8601 with an offset. The clock stands still there until it is moved. */
  at?: number | string;
}

/** Tests click faster than anyone could, so only a double click is to count as a double tap. */
function clickAtHumanPace() {
  let value = 0;
  addEventListener(
    'click',
    (click) => {
      value += click.detail > 1 ? 100 : 1000;
      Object.defineProperty(click, 'timeStamp', { value });
    },
    { capture: true },
  );
}

/** A browser profile of its own: empty phones, and a clock and traffic that no other test sees. */
export async function newContext({ at = TEST_START, ...options }: WindowOptions) {
  browser ??= chromium.launch({
    executablePath: findChromium(),
    args: [
      '--disable-quic',
      // Each window would otherwise load the browser's own interface, which costs more than the app.
      `--disable-features=${BROWSER_INTERFACE.join()}`,
      '--font-render-hinting=none',
      `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${HOST}, EXCLUDE localhost`,
    ],
  });
  const context = await (await browser).newContext({ baseURL: stackUrl(), ...options });
  await context.addInitScript(clickAtHumanPace);
  context.setDefaultNavigationTimeout(120_000);
  context.on('weberror', (failure) => errors.push(String(failure.error().stack)));
  context.on('console', (message) => {
    if (message.type() === 'error') errors.push(`${message.text()} (${message.location().url})`);
  });
  const world = encodeWorld({ clock: { at: new Date(at).getTime() } });
  await context.addCookies([{ name: WORLD_COOKIE, value: world, url: stackUrl() }]);
  // A dev server would reload the page under a test whenever someone saves a file.
  await context.routeWebSocket(/./, () => {});
  return context;
}

/** Uncaught and console errors since the last call. A test that causes one on purpose takes it. */
export function takeConsoleErrors() {
  const taken = errors;
  errors = [];
  return taken;
}

export async function openContexts() {
  return (await browser)?.contexts() ?? [];
}

export async function closeBrowser() {
  await (await browser)?.close();
  browser = undefined;
}

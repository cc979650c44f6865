import { join } from 'node:path';
import type { Page } from 'playwright-core';
import { THEME_SWATCHES } from '@/theme/palette';
import { TARGET } from '@/theme/tokens';
import { takeConsoleErrors } from '../../browser/support/chromium';
import { axeFaults } from './axe';
import { comeToRest, readLayout } from './layout';
import type { Language } from './samples';
import { wordingFaults } from './wording';

const HEIGHTS = { 320: 640, 390: 844, 430: 932 };

/**
 * Every width with every text size. Colour moves nothing, so each scheme meets the palest and the
 * darkest theme colour along the way. The last is the phone on which the tours are walked.
 */
const VIEWS = [
  { width: 390, text: 2, scheme: 'dark', color: 'blue' },
  { width: 320, text: 2, scheme: 'light', color: 'lemon', axe: 'contrast' },
  { width: 430, text: 2, scheme: 'light', color: 'navy', axe: 'contrast' },
  { width: 430, text: 1, scheme: 'dark', color: 'lemon', axe: 'contrast' },
  { width: 320, text: 1, scheme: 'dark', color: 'navy', axe: 'contrast' },
  { width: 390, text: 1, scheme: 'light', color: 'blue', axe: 'all' },
] as const;
type View = (typeof VIEWS)[number];

/** Changes what the screens read and stores nothing, so that the state on show stays as it is. */
async function show(page: Page, { width, text, scheme, color }: View) {
  await page.evaluate(
    ({ fontScale, ...look }) => {
      const { phone } = window.simulator!;
      phone.change({ fontScale });
      phone.app!.device.getState().refresh();
      phone.app!.settings.store.setState(look);
    },
    { fontScale: text, appearance: scheme, themeColor: THEME_SWATCHES[color] },
  );
  await resize(page, width, HEIGHTS[width]);
}

async function resize(page: Page, width: number, height: number) {
  await page.setViewportSize({ width, height });
  await page.evaluate(comeToRest);
}

/** A list places its rows over several frames, so a fault counts only if it lasts. */
async function lasting(page: Page, find: () => Promise<string[]>) {
  const first = await find();
  if (first.length === 0) return first;
  await page.waitForTimeout(300);
  await page.evaluate(comeToRest);
  return (await find()).filter((fault) => first.includes(fault));
}

/** Looks at the screen as it stands in every view, and returns its faults. */
export async function inspect(
  page: Page,
  language: Language,
  stop: string,
  bringIntoView?: () => Promise<unknown>,
) {
  const [heading] = (await page.evaluate(readLayout, TARGET)).headings;
  const viewsByFault = new Map<string, string[]>();
  for (const view of VIEWS) {
    const name = `${view.width}-${view.text * 100}-${view.scheme}-${view.color}`;
    const picture = async (suffix = '') => {
      const folder = process.env.SCREENS_DIR;
      if (folder)
        await page.screenshot({ path: join(folder, `${stop}.${language}.${name}${suffix}.png`) });
    };
    await show(page, view);
    await bringIntoView?.();
    await picture();

    let hiddenHeight = 0;
    const faults = await lasting(page, async () => {
      const reading = await page.evaluate(readLayout, TARGET);
      hiddenHeight = reading.hiddenHeight;
      if (reading.texts.length === 0 || reading.headings[0] !== heading) return ['no longer shown'];
      return [...reading.faults, ...wordingFaults(reading.texts, language)];
    });

    if ('axe' in view) {
      // axe skips the contrast of what is scrolled out of sight.
      if (hiddenHeight > 0 && view.axe === 'contrast') {
        await resize(page, view.width, HEIGHTS[view.width] + hiddenHeight);
        await picture('.whole');
      }
      const rules = view.axe === 'contrast' ? ['color-contrast'] : undefined;
      faults.push(...(await lasting(page, () => axeFaults(page, rules))));
    }
    faults.push(...takeConsoleErrors().map((error) => `console: ${error}`));
    for (const fault of new Set(faults))
      viewsByFault.set(fault, [...(viewsByFault.get(fault) ?? []), name]);
  }
  return [...viewsByFault].map(([fault, views]) => `${stop}: ${fault} [${views.join(' ')}]`);
}

import type { Page } from 'playwright-core';
import { SWATCHES } from '@/theme/palette';
import { withStack } from '../../bench/stack';
import { on } from './screens';
import { newContext } from './support/chromium';
import { BrowserPhone } from './support/phone';

const FOLDER = 'docs/images';

async function openDemoWeek() {
  const context = await newContext({
    viewport: { width: 1400, height: 930 },
    locale: 'en-GB',
    deviceScaleFactor: 1.25,
  });
  const studio = await context.newPage();
  await studio.goto('/');
  await on(studio).button('Load a demo week').click();
  await studio.getByText(/^Loaded/).waitFor({ timeout: 120_000 });
  await on(studio).button('Alerts').click();
  await studio.waitForTimeout(8000);
  await studio.screenshot({ path: `${FOLDER}/dev.png`, scale: 'css' });
  await studio.close();

  const page = await context.newPage();
  await page.setViewportSize({ width: 390, height: 844 });
  await page.goto('/?phone=a&quiet');
  return new BrowserPhone(page);
}

async function sideBySide(page: Page, shots: Buffer[]) {
  const images = shots.map(
    (shot) => `<img src="data:image/png;base64,${shot.toString('base64')}">`,
  );
  await page.setViewportSize({ width: shots.length * 410 + 20, height: 884 });
  await page.goto('about:blank');
  await page.setContent(
    `<style>body { display: flex; gap: 20px; margin: 20px; background: #CBD5E1 } img { width: 390px; border-radius: 36px }</style>${images.join('')}`,
  );
  await page.screenshot({ path: `${FOLDER}/screens.png` });
}

/** Draws the pictures that the README and the docs show, from the demo week. */
void withStack(async () => {
  const phone = await openDemoWeek();
  const { page } = phone;
  const app = on(page);
  const shots: Buffer[] = [];
  async function shoot() {
    await phone.settled();
    await page.waitForTimeout(1000);
    shots.push(await page.screenshot());
  }

  await phone.setClock('13:51');
  await shoot();
  await app.button(/^Client meeting · /).click();
  await app.button('Edit').click();
  await shoot();
  await app.button('Close').click();
  await shoot();
  await app.button('Back').click();
  await phone.core(
    (core, themeColor) => core.settings.change({ language: 'ko', appearance: 'dark', themeColor }),
    SWATCHES.green,
  );
  await app.tab('달력').click();
  await shoot();
  await sideBySide(page, shots);
});

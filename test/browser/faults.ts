import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from 'playwright-core';

/** Text that runs off the side of the screen, other than in a row that scrolls sideways. */
function overflowingText() {
  const scrollsSideways = (node: Element | null): boolean =>
    !!node &&
    (['auto', 'scroll'].includes(getComputedStyle(node).overflowX) ||
      scrollsSideways(node.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter(
      (node) =>
        node.checkVisibility() &&
        node.getBoundingClientRect().right > innerWidth + 1 &&
        !scrollsSideways(node),
    )
    .map((node) => `off screen: ${node.textContent}`);
}

/** Serious accessibility violations and overflowing text on the screen as it stands. */
export async function faultsOn(page: Page) {
  // Colours are judged only once fades have ended.
  await page.waitForFunction(() =>
    document
      .getAnimations()
      .every((it) => it.playState !== 'running' || it.effect?.getTiming().iterations === Infinity),
  );
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  const serious = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 160)}`,
      ),
    );
  return [...serious, ...(await page.evaluate(overflowingText))];
}

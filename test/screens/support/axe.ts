import axe from 'axe-core';
import type { Page } from 'playwright-core';

declare global {
  interface Window {
    axe: typeof axe;
  }
}

async function install(page: Page) {
  await page.evaluate(axe.source);
  await page.evaluate(() => {
    const contrastRatio = { normal: { expected: 4.5 }, large: { expected: 4.5 } };
    // A date of one digit is text too, and an icon is not.
    const options = { contrastRatio, ignoreLength: true, ignoreUnicode: true };
    window.axe.configure({ checks: [{ id: 'color-contrast', options }] });
  });
}

/**
 * axe gives no verdict on text over a gradient or over another tab. So each gradient takes its
 * lightest colour, the worst for a hero's light text, and other tabs are hidden. Returns an undo.
 */
function flattenGrounds() {
  const lightness = (color: string) => {
    const [red, green, blue] = color.match(/\d+/g)!.map((it) => Number(it) ** 2.2);
    return 0.21 * red + 0.72 * green + 0.07 * blue;
  };
  const style = document.head.appendChild(document.createElement('style'));
  style.textContent = '.app [aria-hidden=true]:has([role=button]) { visibility: hidden }';
  const hero = document.querySelector<HTMLElement>('.app [style*=linear-gradient]');
  const stops = hero?.style.backgroundImage.match(/rgba?\(.*?\)/g);
  const lightest = stops?.sort((a, b) => lightness(b) - lightness(a))[0];
  if (lightest)
    style.append(`.app [style*=linear-gradient] { background: ${lightest} !important }`);
  return () => style.remove();
}

/** Serious and critical violations, of every rule or of those named. */
export async function axeFaults(page: Page, rules?: string[]) {
  if (!(await page.evaluate(() => 'axe' in window))) await install(page);
  const undo = await page.evaluateHandle(flattenGrounds);
  return undo.evaluate(async (restoreGrounds, runOnly) => {
    const front = [...document.querySelectorAll('.app, [aria-modal=true]')].at(-1)!;
    const { violations } = await window.axe.run(front, {
      resultTypes: ['violations'],
      selectors: false,
      ...(runOnly && { runOnly }),
    });
    restoreGrounds();
    return violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) =>
        nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '')}`),
      );
  }, rules);
}

import type { Page } from 'playwright-core';

/** What a user does on the English screens. */
export function on(page: Page) {
  const control =
    (role: 'button' | 'radio' | 'switch' | 'checkbox' | 'tab' | 'textbox' | 'heading') =>
    (name: string | RegExp) =>
      page.getByRole(role, { name, exact: true }).last();
  const [button, radio, field] = [control('button'), control('radio'), control('textbox')];
  // Other tabs, days and months stay in the page, where Playwright would call them visible.
  const text = (words: string | RegExp) =>
    page
      .getByText(words)
      .locator('xpath=self::*[not(ancestor::*[@aria-hidden="true"])]')
      .filter({ visible: true });

  async function pickPlace(query: string) {
    await field('Search for a place').fill(query);
    await page
      .getByRole('button', { name: `${query} · ` })
      .first()
      .click();
  }

  async function pickTime(which: 'Start' | 'End', time: string) {
    const [hour, minute] = time.split(':').map(Number);
    await button(new RegExp(`^${which} time`)).click();
    await radio(`${hour} o’clock`).click();
    await radio(`${minute} minutes past`).click();
  }

  return {
    button,
    radio,
    field,
    toggle: control('switch'),
    checkbox: control('checkbox'),
    tab: control('tab'),
    heading: control('heading'),
    text,
    sees: (words: string | RegExp) => text(words).first().waitFor(),
    step: (title: string) => page.getByRole('listitem').filter({ hasText: title }).innerText(),
    pickPlace,
    pickTime,
    async onboard(home: string, mode: string) {
      await button('Get started').click();
      await pickPlace(home);
      await radio(mode).click();
      await button('Next').click();
    },
    async fillEditor(title: string, place: string, start: string) {
      await button('Add appointment').click();
      await field('Title').fill(title);
      await button('Choose a place').click();
      await pickPlace(place);
      await pickTime('Start', start);
    },
  };
}

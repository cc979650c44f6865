import { expect, test } from 'vitest';
import { newContext } from './support/chromium';

async function openStudio(viewport = { width: 1440, height: 940 }) {
  const page = await (await newContext({ viewport, locale: 'en-US' })).newPage();
  await page.goto('/');
  const panel = page.getByRole('complementary', { name: 'Controls' });
  return {
    page,
    panel,
    click: (name) => panel.getByRole('button', { name, exact: true }).click(),
    section: (name) => panel.getByRole('region', { name }),
    phone: (name) => page.frameLocator(`iframe[title="Phone ${name}"]`),
  };
}

test('a newcomer loads the demo week, meets its alerts and sees a friend get ready', async () => {
  const { page, panel, click, section, phone } = await openStudio();
  await click('Load a demo week');
  await panel.getByRole('status').waitFor({ timeout: 120_000 });
  expect(await panel.getByRole('status').innerText()).toMatch(/^Loaded/);

  await click('Alerts');
  await section('Widget').getByText('Client meeting').waitFor();
  const firstPending = section('Pending alerts').getByRole('listitem').first();
  await firstPending.getByText('Line 2').waitFor();
  const [due] = (await firstPending.innerText()).match(/\d\d:\d\d/);
  await click(`Jump to next alert · ${due}`);
  await phone('A').getByRole('status').getByRole('button', { name: 'Started preparing' }).click();
  await expect.poll(() => section('Notification tray').innerText()).not.toContain('Client meeting');

  await click('Phone B');
  await section('Pending alerts').getByText('Barbecue dinner').first().waitFor();
  await click(/^Jump to next alert/);
  await section('Notification tray').getByRole('button', { name: 'Started preparing' }).click();
  await phone('A')
    .getByText(/Jun · .*(ready|preparing)/i)
    .first()
    .waitFor({ state: 'attached' });

  const time = await panel.getByRole('timer').innerText();
  await page.reload();
  await phone('B').getByText('Barbecue dinner').first().waitFor();
  expect(await panel.getByRole('timer').innerText()).toBe(time);
});

test('in a narrow window the panel is a drawer, from which the app is killed and woken', async () => {
  const { page, panel, click, section, phone } = await openStudio({ width: 390, height: 844 });
  const handle = page.getByRole('button', { name: 'Control panel' });
  await handle.waitFor();
  expect(await panel.isVisible()).toBe(false);
  await handle.click();

  await click('Set');
  await panel.getByLabel('Date and time').fill('2027-05-05T07:30');
  await click('Go');
  await click('+1 hour');
  await click('Phone');
  await Promise.all([page.waitForEvent('framenavigated'), click('Kill')]);
  await phone('A').getByText('Wednesday 5 May08:30').waitFor();
  await click('Wake');
  await section('The app').getByText('Running in the background').waitFor();
  expect(await phone('A').locator('.app > *').count()).toBe(0);

  await handle.click();
  await phone('A').getByRole('button', { name: 'Seulseul', exact: true }).click();
  await phone('A').locator('.app').getByRole('button').first().waitFor();
});

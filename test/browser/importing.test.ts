import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { shiftDay } from '@/domain/time';
import { calendar, meeting, vevent } from '../support/icsText';
import { on } from './screens';
import { openPhone, type BrowserPhone } from './support/phone';

const button = ({ page }: BrowserPhone, name: string | RegExp) => on(page).button(name);
const sees = ({ page }: BrowserPhone, text: string) => on(page).sees(text);
const tab = ({ page }: BrowserPhone, name: string) => on(page).tab(name).click();
const stored = (phone: BrowserPhone) =>
  phone.core((core) => core.appointments.table.values().filter(({ deleted }) => !deleted));
const titles = async (phone: BrowserPhone) =>
  (await stored(phone)).map(({ event }) => event.title).sort();

async function pickFile(
  phone: BrowserPhone,
  content: string | Buffer,
  opener: string | RegExp = /Import an .ics file/,
) {
  const [chooser] = await Promise.all([
    phone.page.waitForEvent('filechooser'),
    button(phone, opener).click(),
  ]);
  await chooser.setFiles({
    name: 'calendar.ics',
    mimeType: 'text/calendar',
    buffer: Buffer.from(content),
  });
}

async function confirm(phone: BrowserPhone) {
  await button(phone, 'Import').click();
  await button(phone, 'Done').click();
}

async function openSettings(options = {}) {
  const phone = await openPhone({ home: '신림', ...options });
  await tab(phone, 'Settings');
  return phone;
}

it('previews a file, imports it, and plans a waiting event once it has a place', async () => {
  const phone = await openSettings();
  const file = calendar(
    meeting('Lunch', '20270309T1500', '강남역 11번 출구'),
    meeting('Club', '20270310T1900', '동아리방'),
    meeting('Broken', '20279999T1900', ''),
    vevent('SUMMARY:Birthday', 'DTSTART;VALUE=DATE:20270312'),
  );
  await pickFile(phone, file);
  await sees(phone, 'One all-day event is left out');
  await sees(phone, 'Broken: its date or time is wrong');
  expect(await titles(phone)).toEqual([]);
  await confirm(phone);
  expect(await titles(phone)).toEqual(['Lunch']);

  await tab(phone, 'Today');
  await button(phone, 'Choose places').click();
  await sees(phone, '동아리방');
  await button(phone, 'Choose a place: Club').click();
  await on(phone.page).pickPlace('신촌역');
  await sees(phone, 'Nothing is waiting');
  expect(await titles(phone)).toEqual(['Club', 'Lunch']);

  await button(phone, 'Back').click();
  await tab(phone, 'Settings');
  await pickFile(phone, file);
  await sees(phone, 'Already here: 2');
});

it("imports the phone's calendars once allowed, and follows them when the app opens", async () => {
  const event = (title: string, hour: number) => ({
    id: title,
    title,
    location: '코엑스',
    startDate: `2027-03-10T${hour}:00+09:00`,
    endDate: `2027-03-10T${hour}:30+09:00`,
  });
  const calendars = (...events: ReturnType<typeof event>[]) => [
    { id: 'work', title: 'Work', events },
    { id: 'family', title: 'Family', events: [event('Not mine', 10)] },
  ];
  const phone = await openSettings({
    calendars: calendars(event('Review', 15)),
    permissions: { calendar: 'denied' },
  });
  await button(phone, /Import from this phone/).click();
  await sees(phone, 'Calendar access is off');
  await button(phone, 'Open settings').click();
  await phone.setPermission('calendar', 'granted');
  await phone.open();
  await phone.page.getByRole('switch', { name: 'Work' }).click();
  await button(phone, 'Preview').click();
  await confirm(phone);
  expect(await titles(phone)).toEqual(['Review']);

  await phone.leave();
  await phone.simulate(
    (simulator, it) => simulator.phone.change({ calendars: it }),
    calendars(event('Demo', 17)),
  );
  await phone.open();
  expect(await titles(phone)).toEqual(['Demo']);
});

it('carries appointments to a new phone through an export', async () => {
  const phone = await openSettings();
  await phone.add({
    title: 'Class',
    place: '신촌',
    start: '16:00',
    level: 'L3',
    repeat: { rule: 'weekdays', skipHolidays: true },
  });
  const [download] = await Promise.all([
    phone.page.waitForEvent('download'),
    button(phone, /Export to an .ics file/).click(),
  ]);

  const next = await openSettings();
  await pickFile(next, await readFile(await download.path()));
  await confirm(next);
  const [{ event, choices }] = await stored(phone);
  expect(await stored(next)).toMatchObject([{ event, choices }]);
});

it('refuses a file over 20 MB, and imports 10,000 events with progress', async () => {
  const phone = await openSettings();
  await phone.answerPlans(20);
  await pickFile(phone, Buffer.alloc(20 * 2 ** 20 + 1));
  await sees(phone, 'This file is too large');

  const start = (index: number) =>
    `${shiftDay('2027-06-01', index % 2000).replaceAll('-', '')}T${10 + Math.floor(index / 2000)}00`;
  await pickFile(
    phone,
    calendar(
      ...Array.from({ length: 10_000 }, (_, index) =>
        meeting(`Visit ${index}`, start(index), '강남역'),
      ),
    ),
    'Choose another file',
  );
  await sees(phone, 'New: 10,000');
  const drawn = await phone.page.evaluateHandle(() => {
    const shares = new Set();
    (function look() {
      shares.add(
        document.querySelector('[aria-label="Importing…"]')?.getAttribute('aria-valuenow'),
      );
      requestAnimationFrame(look);
    })();
    return shares;
  });
  await button(phone, 'Import').click();
  await button(phone, 'Done').click({ timeout: 100_000 });
  expect(await drawn.evaluate(({ size }) => size)).toBeGreaterThan(10);
  expect(await phone.core((core) => core.appointments.table.values().length)).toBe(10_000);
});

import { expect, test } from 'vitest';
import { MAX_DISPLAY_NAME } from '@/api/schemas/social';
import { MAX_THING_LENGTH, MAX_TITLE } from '@/domain/appointment';
import { TARGET } from '@/theme/tokens';
import { newContext } from '../browser/support/chromium';
import { openPhone } from '../browser/support/phone';
import { axeFaults } from './support/axe';
import { readLayout } from './support/layout';
import { inspect } from './support/matrix';
import { LANGUAGES, SAMPLES } from './support/samples';
import { wordingFaults } from './support/wording';

const box = (style: string, inside = 'Leave now') => `<div style="${style}">${inside}</div>`;
const ONE_LINE = 'width: 50px; overflow: hidden; white-space: nowrap';
const TALL = box('padding-top: 2000px');

/** Each fault, beside the nearest layout that is sound. */
const LAYOUTS = [
  ['off screen', box('margin-left: 370px'), box('overflow: auto', box('margin-left: 370px'))],
  ['off screen', TALL, box('height: 300px; overflow: auto', TALL)],
  ['clipped', box(ONE_LINE), box(`${ONE_LINE}; text-overflow: ellipsis`)],
  ['clipped', box('height: 8px; overflow: hidden', box('')), box('overflow: hidden', box(''))],
  ['overlap', box('') + box('margin-top: -14px'), box('') + box('')],
  ['split word', box('width: 20px; overflow-wrap: anywhere'), box('width: 50px')],
  ['no room to scroll', box('height: 40px; overflow: auto', TALL), box('overflow: auto')],
  ['small target', ...[43, 44].map((it) => `<button style="height: ${it}px">Leave now</button>`)],
  [
    'clipped hint',
    ...[50, 200].map(
      (it) => `<input style="width: ${it}px; height: 44px" placeholder="Leave now">`,
    ),
  ],
];

test('each layout check finds its fault and nothing else', async () => {
  const page = await (await newContext({ viewport: { width: 390, height: 844 } })).newPage();
  async function kindsIn(html: string) {
    await page.setContent(`<div class="app">${html}</div>`);
    const { faults } = await page.evaluate(readLayout, TARGET);
    return [...new Set(faults.map((fault) => fault.split(':')[0]))];
  }
  for (const [kind, faulty, sound] of LAYOUTS) {
    expect(await kindsIn(faulty), faulty).toEqual([kind]);
    expect(await kindsIn(sound), sound).toEqual([]);
  }
});

test.each([
  ['en', 'common.save', 'Save'],
  ['en', 'Leave at {{time}}', 'Leave at 14:20'],
  ['en', 'NaN min', '5 min'],
  ['en', '30분', '신림역 · Gwanak-gu, Seoul'],
  ['ko', '30 min', 'Apple로 로그인'],
] as const)('in %s, "%s" is untranslated and "%s" is not', (language, faulty, sound) => {
  expect(wordingFaults([faulty, sound], language)).toEqual([`untranslated: ${faulty}`]);
});

test('a stop reports what is planted in the app, in the views where it shows', async () => {
  const { page } = await openPhone({ home: '신림' });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByText('Version').evaluate((farDown) => {
    farDown.insertAdjacentHTML(
      'beforeend',
      `<div>저장</div>
       <div style="width: 120px; overflow: hidden; white-space: nowrap">Fits if small</div>
       <div role="button" style="height: 44px"></div>`,
    );
    console.error('Planted');
  });
  await page.getByText('Data sources').evaluate((farDown) => (farDown.style.color = '#80808066'));
  const found = (await inspect(page, 'en', 'planted')).join('\n');
  expect(found).toMatch(
    /color-contrast: .*sources.*light-lemon.*light-navy.*dark-lemon.*dark-navy/,
  );
  expect(found).toMatch(/clipped: Fits if small \[390-200\S+ 320-200\S+ 430-200\S+\]/);
  expect(found).toMatch('aria-command-name');
  expect(found).toMatch('untranslated: 저장');
  expect(found).toMatch('console: Planted');
});

test('faint text is found on a gradient too', async () => {
  const { page } = await openPhone({ home: '신림' });
  await page
    .getByRole('heading')
    .first()
    .evaluate((title) => (title.style.color = '#475569'));
  expect(await axeFaults(page)).toEqual([expect.stringMatching(/^color-contrast: .*Nothing on/)]);
});

test.each(LANGUAGES)('the long samples in %s are as long as the app allows', (language) => {
  const { long, ownName, longName, things } = SAMPLES[language];
  expect([long, ownName, longName, things[1]].map(({ length }) => length)).toEqual([
    MAX_TITLE,
    MAX_DISPLAY_NAME,
    MAX_DISPLAY_NAME,
    MAX_THING_LENGTH,
  ]);
});

import { expect, test } from 'vitest';
import { openPhone } from './support/phone';
import { tour } from './tour';
import { faultsOn } from './faults';

test.each([
  { language: 'en', colorScheme: 'light', themeColor: '#FDE68A', width: 390, fontScale: 1 },
  { language: 'ko', colorScheme: 'dark', themeColor: '#172554', width: 320, fontScale: 2 },
] as const)(
  'no screen has a serious fault in $language, $colorScheme, at $width px and $fontScale× text',
  async ({ themeColor, width, ...setup }) => {
    const phone = await openPhone({
      ...setup,
      viewport: { width, height: 760 },
      settings: { themeColor },
    });
    await phone.page.emulateMedia({ reducedMotion: 'reduce' });
    const faults: string[] = [];
    await tour(phone, setup.language, async (screen) => {
      await phone.settled();
      faults.push(...(await faultsOn(phone.page)).map((fault) => `${screen}: ${fault}`));
    });
    expect(faults).toEqual([]);
  },
);

import { describe, expect, test } from 'vitest';
import { remembered } from '@/domain/remembered';
import { TARGET } from '@/theme/tokens';
import { openPhone } from '../../browser/support/phone';
import { readLayout } from './layout';
import { inspect } from './matrix';
import { type Language, LANGUAGES } from './samples';
import { type Taps, type Visitor, visitorOf } from './visitor';

type Setup = Parameters<typeof openPhone>[0];

/** What the user's taps have left on the phone, without the ids that differ from run to run. */
function readStored() {
  const { app, state } = window.simulator!.phone;
  const sorted = (values: unknown[]) => values.map((it) => JSON.stringify(it)).sort();
  return {
    settings: app!.settings.get(),
    appointments: sorted(
      app!.appointments.table
        .values()
        .filter(({ deleted, invite }) => !deleted && invite?.state !== 'declined')
        .map((it) => [
          it.event,
          it.choices,
          it.dayChoices,
          it.exceptions,
          it.skipped,
          it.invite?.state,
        ]),
    ),
    statuses: sorted(app!.statuses.table.values().map((it) => [it.start, it.status, it.packed])),
    shareSheets: state.shared.length,
    otherApps: state.openedUrls.length,
  };
}

async function walk(setup: Setup, steps: Steps, language: Language, taps: Taps) {
  const phone = await openPhone({ ...setup, language });
  const { page } = phone;
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.simulate(({ phone: { user } }) => {
    // However long a stop takes, a call that it keeps waiting must not time out.
    Object.defineProperty(XMLHttpRequest.prototype, 'timeout', { set() {} });
    user.allows = async () => true;
    user.seesShareSheet = user.seesOtherApp = async () => {};
  });

  const sent: string[] = [];
  page.on('download', () => sent.push('a file'));
  page.on('request', (call) => {
    if (/\/(friends|sharing|account)$/.test(call.url())) sent.push(call.postDataJSON().data.action);
  });

  const faults: string[] = [];
  const trail: unknown[] = [];
  await steps(
    visitorOf(phone, language, taps, async (stop, bringIntoView) => {
      const { headings } = await page.evaluate(readLayout, TARGET);
      trail.push({ stop, headings, ...(await page.evaluate(readStored)) });
      if (taps === 'single') faults.push(...(await inspect(page, language, stop, bringIntoView)));
    }),
  );
  return { faults, outcome: { trail, sent } };
}

type Steps = (visitor: Visitor) => Promise<void>;

/** Declares the tests of one walk through the app: its stops are sound, and double taps harmless. */
export function tour(name: string, setup: Setup, steps: Steps) {
  const inspected = remembered((language: Language) => walk(setup, steps, language, 'single'));

  describe(name, () => {
    test.each(LANGUAGES)('has no fault at any size or colour, in %s', async (language) => {
      expect((await inspected(language)).faults).toEqual([]);
    });

    test.each([
      ['quick', 'en'],
      ['slow', 'ko'],
    ] as const)('goes the same way when every tap is a %s double tap', async (taps, language) => {
      const { outcome } = await inspected(language);
      expect((await walk(setup, steps, language, taps)).outcome).toEqual(outcome);
    });
  });
}

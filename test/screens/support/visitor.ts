import type { Locator } from 'playwright-core';
import { detailLink } from '@/domain/links';
import { SEOUL } from '@/domain/time';
import { wordsFor } from '@/i18n/words';
import { FUNCTIONS_PATH } from '../../../dev/stack';
import { on } from '../../browser/screens';
import type { BrowserPhone } from '../../browser/support/phone';
import { comeToRest } from './layout';
import { type Language, SAMPLES } from './samples';
import { STRING_KEY } from './wording';

/** A second tap lands before the app has answered the first (`quick`), or just after (`slow`). */
export type Taps = 'single' | 'quick' | 'slow';
export type Visitor = ReturnType<typeof visitorOf>;

type Role = Parameters<Locator['getByRole']>[0];
type Values = Record<string, unknown>;

const escaped = (text: string) => text.replace(/[.*+?^${}()|[\]\\]/g, '\\$&');

/** What a tour can do. Controls are named by a string's key, or by the words that they begin with. */
export function visitorOf(
  phone: BrowserPhone,
  language: Language,
  taps: Taps,
  onStop: (name: string, bringIntoView: () => Promise<void>) => Promise<void>,
) {
  const { page } = phone;
  const words = wordsFor(language, SEOUL);
  const say = (name: string, values?: Values): string =>
    STRING_KEY.test(name) ? words.t(name as never, values as never) : name;
  const find = (role: Role, name: string, values?: Values) =>
    page.getByRole(role, { name: new RegExp(`^${escaped(say(name, values))}($|[ ,])`) }).last();
  const sees = (text: string, values?: Values) => on(page).sees(say(text, values));

  let isStalled = false;
  async function rest() {
    if (!isStalled) await phone.settled();
    await page.evaluate(comeToRest);
  }

  async function press(control: Locator) {
    await page.evaluate(clearToast, await control.textContent());
    await control.click({ clickCount: taps === 'quick' ? 2 : 1 });
    await rest();
    if (taps !== 'slow') return;
    await page.mouse.down({ clickCount: 2 });
    await page.mouse.up({ clickCount: 2 });
    await rest();
  }

  async function whileCallsTo(
    name: string,
    answer: 'stall' | 'fail',
    steps: () => Promise<unknown>,
  ) {
    const address = `**${FUNCTIONS_PATH}/${name}`;
    let release = () => {};
    const released = new Promise<void>((resolve) => (release = resolve));
    let isOver = false;
    await page.route(address, async (call) => {
      if (answer === 'fail' && !isOver) return call.fulfill({ json: {} });
      await released;
      return call.fallback();
    });
    isStalled = answer === 'stall';
    await steps();
    [isStalled, isOver] = [false, true];
    release();
  }

  async function stopAt(name: string, text: string, reopen?: () => Promise<void>) {
    const subject = on(page).text(text).first();
    await subject.waitFor();
    await rest();
    await onStop(name, async () => {
      if (reopen && (await subject.count()) === 0) await reopen();
      await subject.evaluateAll(([it]) => it?.scrollIntoViewIfNeeded());
    });
    await page.evaluate(clearToast, text);
  }

  return {
    phone,
    page,
    words,
    sample: SAMPLES[language],
    say,
    find,
    sees,
    press,
    /** Runs the steps while a server function keeps its callers waiting, or answers nonsense. */
    whileCallsTo,
    tap: (name: string, values?: Values) => press(find('button', name, values)),
    pick: (name: string, values?: Values) => press(find('radio', name, values)),
    tab: (name: string) => press(page.getByRole('tab', { name: say(`common.tab.${name}`) })),
    toggle: (role: 'switch' | 'checkbox', name: string) => press(find(role, name)),
    type: (field: string, text: string) => find('textbox', field).fill(text),
    openDetail: (id: string, day = '2027-03-09') => phone.openUrl(detailLink(`${id}@${day}`)),
    /** Has the state checked, once `text` shows that it was reached. */
    stop: (name: string, text: string, values?: Values) => stopAt(name, say(text, values)),
    /** Opens a hero's sheet and stops there. It closes whenever the hero is pinned or let go. */
    async stopInHeroSheet(name: string, opener: string, text: string) {
      const button = find('button', opener);
      await press(button);
      await stopAt(name, say(text), () => press(button));
    },
  };
}

/**
 * Clears the toast, unless `kept` is its button. From then on none goes by itself, since a busy
 * machine could miss it.
 */
function clearToast(kept: string | null) {
  const { toasts } = window.simulator!.phone.app!;
  const clear = () => toasts.setState({ current: null });
  toasts.setState({ dismiss: () => window.event?.type === 'click' && clear() });
  if (toasts.getState().current?.action?.label !== kept) clear();
}

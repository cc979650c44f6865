import type { Page } from 'playwright-core';
import type { Point } from '@/domain/geo';
import type { Place } from '@/domain/place';
import type { Settings } from '@/domain/settings';
import { dayOf, MINUTE, SEOUL } from '@/domain/time';
import type { Core } from '@/services/core';
import type { Simulator } from '../../../dev/browser/simulator';
import { draftFrom, type Sketch, stationPlace, toPlace } from '../../../dev/demo/drafts';
import type { PermissionName, PermissionState, PhoneSetup } from '../../../dev/phone/state';
import { phoneKey } from '../../../dev/stack';
import type { Traffic } from '../../../dev/world';
import { newContext, type WindowOptions } from './chromium';
import { answerPlans, type PlanAnswer } from './planAnswers';

export { closeBrowser } from './chromium';

interface PhoneOptions
  extends PhoneSetup, Pick<WindowOptions, 'at' | 'colorScheme' | 'deviceScaleFactor'> {
  viewport?: { width: number; height: number };
  /** Skips onboarding. A place, or a sample station's name: `신림`. */
  home?: Place | string;
  settings?: Partial<Settings>;
  /** Shares that phone's clock and traffic. */
  beside?: BrowserPhone;
  /** Off unless asked for, since a banner covers the top of the screen. */
  banners?: boolean;
}

const USUAL_PERMISSIONS = { notifications: 'granted', location: 'granted', calendar: 'granted' };

/** One simulated phone, alone on a page. Each action returns once the app has finished reacting. */
export class BrowserPhone {
  constructor(readonly page: Page) {}

  /** Runs in the page, so it sees only its arguments. */
  async simulate<Result, Argument>(
    action: (simulator: Simulator, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const simulator = await this.simulator();
    const result = await simulator.evaluate(action as never, argument);
    await simulator.evaluate((it) => it!.phone.settled());
    return result as Awaited<Result>;
  }

  /** As `simulate`, on the running app's services. */
  async core<Result, Argument>(
    action: (core: Core, argument: Argument) => Result,
    argument?: Argument,
  ): Promise<Awaited<Result>> {
    const core = await (await this.simulator()).evaluateHandle((it) => it!.phone.app);
    const result = await core.evaluate(action as never, argument);
    await this.settled();
    return result as Awaited<Result>;
  }

  /** Saves an appointment without the editor, today unless it names a day. Returns its id. */
  async add(sketch: Omit<Sketch, 'day'> & Partial<Sketch>) {
    const settings = await this.core((core) => core.settings.get());
    const draft = draftFrom({ day: dayOf(await this.now(), SEOUL), ...sketch }, settings);
    return this.core(async (core, it) => (await core.appointments.create(it)).id, draft);
  }

  /** Answers every `plan` call in place of the server, with that many minutes or as told. */
  answerPlans = (answer: PlanAnswer) => answerPlans(this.page, answer);

  settled = () => this.simulate(() => {});
  state = () => this.settled().then(() => this.simulate(({ phone }) => phone.state));
  pending = async () => (await this.state()).pending;
  tray = async () => (await this.state()).tray;
  widget = () => this.settled().then(() => this.simulate(({ phone }) => phone.widget));
  now = () => this.simulate(({ phone }) => phone.clock.now());

  /** An instant, ISO 8601 with an offset, or `14:10` for that time today in Seoul. */
  async setClock(time: number | string) {
    const isTimeOfDay = /^\d\d:\d\d$/.test(String(time));
    const to = isTimeOfDay ? `${dayOf(await this.now(), SEOUL)}T${time}:00+09:00` : time;
    await this.settled();
    await this.simulate(({ phone }, it) => phone.clock.set(it), to);
  }
  advance = async (minutes: number) => this.setClock((await this.now()) + minutes * MINUTE);

  /** Presses that button, by title or identifier, on the newest notification that has it. */
  press(button: string, times = 1) {
    return this.simulate(
      ({ phone }, it) => {
        const alert = phone.state.tray.findLast((shown) =>
          phone.notifications
            .buttonsOf(shown)
            .some(({ identifier, buttonTitle }) => [identifier, buttonTitle].includes(it.button)),
        );
        if (!alert) throw new Error(`No notification has the button "${it.button}"`);
        return phone.press(alert.id, it.button, it.times);
      },
      { button, times },
    );
  }
  /** Taps the body of that notification, or of the newest. */
  tap = (id?: string) =>
    this.simulate(({ phone }, it) => phone.tap(it ?? phone.state.tray.at(-1)?.id ?? ''), id);

  open = () => this.simulate(({ phone }) => void phone.open());
  openUrl = (url: string) => this.simulate(({ phone }, it) => phone.openUrl(it), url);
  leave = () => this.simulate(({ phone }) => phone.leave());
  wake = () => this.simulate(({ phone }) => phone.wake());
  refreshWidget = () => this.simulate(({ phone }) => phone.refreshWidget());
  kill = () => this.restart(({ phone }) => phone.kill());
  reinstall = () => this.restart((simulator) => void simulator.reinstall());
  reload = () => this.page.reload().then(this.settled);

  setAirplane = (on: boolean) => this.simulate(({ phone }, it) => phone.setAirplane(it), on);
  setZone = (zone: string) => this.simulate(({ phone }, it) => phone.setZone(it), zone);
  setPermission = (name: PermissionName, value: PermissionState) =>
    this.simulate((simulator, it) => simulator.changePermission(it.name, it.value), {
      name,
      value,
    });
  moveTo = (to: Point | string) =>
    this.simulate(
      ({ phone }, it) => phone.moveTo(it),
      typeof to === 'string' ? stationPlace(to) : to,
    );
  setTraffic = (traffic: Traffic) =>
    this.simulate((simulator, it) => simulator.changeTraffic(it), traffic);

  /** Clicks a choice on a permission prompt, share sheet or sign-in page. */
  answerPrompt = (choice: string) =>
    this.page
      .getByRole('alertdialog', { name: 'System prompt' })
      .getByRole('button', { name: choice, exact: true })
      .click();

  /** Until the next kill, each sign-in page is answered as that person. Null refuses consent. */
  willSignInAs = (login: string | null) =>
    this.simulate(({ phone }, it) => void (phone.user.signsIn = async () => it), login);

  private simulator() {
    return this.page.waitForFunction(() => window.simulator, undefined, { polling: 50 });
  }

  private async restart(action: (simulator: Simulator) => void) {
    const simulator = await this.simulator();
    const reloaded = this.page.waitForEvent('load', { timeout: 120_000 });
    await Promise.all([reloaded, simulator.evaluate(action as never)]);
    await this.settled();
  }
}

/** A phone on which the app has just been installed and opened. */
export async function openPhone(options: PhoneOptions = {}) {
  const {
    at,
    colorScheme,
    deviceScaleFactor,
    viewport,
    home,
    settings,
    beside,
    banners,
    ...setup
  } = options;
  const context = beside?.page.context() ?? (await newContext({ at, deviceScaleFactor }));
  const page = await context.newPage();
  await page.setViewportSize(viewport ?? { width: 390, height: 844 });
  await page.emulateMedia({ colorScheme });

  const id = crypto.randomUUID();
  const permissions = { ...USUAL_PERMISSIONS, ...setup.permissions };
  await page.addInitScript(
    ([key, state]) => void (localStorage[key] ??= state),
    [phoneKey(id), JSON.stringify({ language: 'en', ...setup, permissions })],
  );
  await page.goto(`/?phone=${id}${banners ? '' : '&quiet'}`);

  const phone = new BrowserPhone(page);
  await phone.settled();
  if (home || settings) {
    const changes = { ...settings, ...(home && { home: toPlace(home) }) };
    await phone.core((core, it) => core.settings.change(it), changes);
  }
  return phone;
}

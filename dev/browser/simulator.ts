import type { Core } from '@/services/core';
import type { Platform } from '@/services/platform';
import { DemoActor } from '../demo/actor';
import { demoCalendars } from '../demo/calendars';
import { SimulatedPhone } from '../phone/phone';
import type { PermissionName, PermissionState, PhoneSetup } from '../phone/state';
import { phoneKey, type StackInfo } from '../stack';
import { obeyAirplaneMode } from './airplane';
import { browserDisk } from './disk';
import { launchApp } from './launch';
import { Person } from './person';
import { clickLikeAFinger } from './touch';
import { changeTraffic, clock } from './world';

declare global {
  interface Window {
    /** How the control panel and the browser tests reach the phone on this page. */
    simulator?: Simulator;
  }
}

export const SIMULATOR_READY = 'simulatorready';

function withoutTheApp(state: PhoneSetup): PhoneSetup {
  const { os, language, fontScale, zone, position, airplane, calendars } = state;
  return { os, language, fontScale, zone, position, airplane, calendars };
}

/** A simulated phone that lives in this page. The page is the app's process: a kill reloads it. */
export class Simulator {
  readonly phone: SimulatedPhone<Core>;
  /** Made here and not in the panel, because Firestore refuses objects from another page. */
  readonly demo: DemoActor;
  readonly person = new Person();
  readonly changeTraffic = changeTraffic;
  private readonly key: string;
  private saveTimer?: ReturnType<typeof setTimeout>;
  private reloading = false;

  constructor(id: string, stack: StackInfo) {
    this.key = phoneKey(id);
    const saved: PhoneSetup = JSON.parse(localStorage.getItem(this.key) ?? '{}');
    const { app = 'active' } = saved;
    const phone = new SimulatedPhone({
      language: navigator.language.startsWith('ko') ? 'ko' : 'en',
      calendars: demoCalendars(clock.now()),
      ...saved,
      app: app === 'stopped' ? app : 'killed',
      clock,
      disk: browserDisk(this.key),
      user: this.person.user,
      launch: (platform) => launchApp(platform, this.key, stack.emulators),
    });
    this.phone = phone;
    this.demo = new DemoActor(phone);

    obeyAirplaneMode(phone);
    clickLikeAFinger();
    phone.changes.on(() => (this.saveTimer ??= setTimeout(() => this.save(phone.state))));
    phone.changes.on(() => {
      if (phone.state.app === 'active' && this.person.inSettings) this.person.showSettings(false);
    });
    phone.kills.on(() => this.reloadAs(phone.state));
    addEventListener('pagehide', () => this.save(phone.state));
    addEventListener('error', ({ error }) => phone.process?.errorHandler(error, true));
    setInterval(() => phone.notifications.deliverDue(), 1000);

    phone.notifications.deliverDue();
    if (app === 'active' || app === 'background') phone.start(app === 'active');
    window.simulator = this;
    frameElement?.dispatchEvent(new Event(SIMULATOR_READY));
  }

  /** As a user would: out to the system's settings, and back to the app if it was open. */
  changePermission(name: PermissionName, value: PermissionState): void {
    const wasOpen = this.phone.state.app === 'active';
    this.phone.leave();
    this.phone.setPermission(name, value);
    if (wasOpen) this.phone.open();
  }

  /** The app starts again, as it does when these change on a phone. */
  setDisplay(display: Pick<PhoneSetup, 'language' | 'fontScale'>): void {
    this.reloadAs({ ...this.phone.state, ...display });
  }

  /** Moves the app's data to a phone with that system. */
  setSystem(os: Platform['os']): void {
    const { state } = this.phone;
    this.reloadAs({ ...withoutTheApp(state), permissions: state.permissions, os });
  }

  /** Leaves a phone on which the app has never run. */
  async reinstall(): Promise<void> {
    const { phone } = this;
    if (phone.process) phone.process.alive = false;
    await phone.disk.multiRemove(await phone.disk.getAllKeys());
    // Auth's key ends with the Firebase app's name.
    for (const key of Object.keys(localStorage)) {
      if (key.endsWith(this.key)) localStorage.removeItem(key);
    }
    this.reloadAs(withoutTheApp(phone.state));
  }

  private save(setup: PhoneSetup): void {
    this.saveTimer = undefined;
    if (!this.reloading) localStorage.setItem(this.key, JSON.stringify(setup));
  }

  private reloadAs(setup: PhoneSetup): void {
    this.save(setup);
    this.reloading = true;
    window.simulator = undefined;
    setTimeout(() => location.reload());
  }
}

import type { Point } from '@/domain/geo';
import type { Platform } from '@/services/platform';
import type { WidgetEntry } from '@/services/widget/entries';
import { SimulatedClock } from './clock';
import { type Disk, MemoryDisk } from './disk';
import { Emitter } from './emitter';
import { reportRegions, reportRegionsSoon } from './location';
import { NotificationCenter } from './notificationCenter';
import { createPlatform } from './platform';
import { AppProcess } from './process';
import {
  newPhoneState,
  type PermissionName,
  type PermissionState,
  type PhoneSetup,
  type PhoneState,
} from './state';
import { AGREEABLE_USER, type PhoneUser } from './user';

/** What the phone needs of the app that it runs. */
interface PhoneApp {
  refreshWidget(): Promise<unknown>;
  settled(): Promise<unknown>;
}

interface PhoneOptions<App> extends PhoneSetup {
  /** The app's module scope, run at each cold start, with or without a screen. */
  launch(platform: Platform): App;
  clock?: SimulatedClock;
  disk?: Disk;
  user?: Partial<PhoneUser>;
}

type StartCause = Partial<Pick<AppProcess, 'lastResponse' | 'initialUrl'>>;

/** A phone's system around one app, under iOS's rules or Android's. */
export class SimulatedPhone<App extends PhoneApp = PhoneApp> {
  state: PhoneState;
  /** The running process and what `launch` returned for it. Neither survives a kill. */
  process?: AppProcess;
  app?: App;
  readonly clock: SimulatedClock;
  readonly disk: Disk;
  readonly user: PhoneUser;
  readonly notifications: NotificationCenter = new NotificationCenter(this);
  readonly changes = new Emitter();
  readonly kills = new Emitter();
  private readonly launch: (platform: Platform) => App;
  private readonly work = new Set<Promise<unknown>>();

  constructor({ launch, clock, disk, user, ...setup }: PhoneOptions<App>) {
    this.launch = launch;
    this.clock = clock ?? new SimulatedClock();
    this.disk = disk ?? new MemoryDisk();
    this.user = { ...AGREEABLE_USER, ...user };
    this.state = newPhoneState(setup);
    this.clock.changes.on(() => this.tick());
  }

  change(changes: Partial<PhoneState>): void {
    this.state = { ...this.state, ...changes };
    this.changes.emit();
  }

  /** Taps the app's icon. */
  open(): App {
    this.start(true);
    return this.app as App;
  }

  openUrl(url: string): void {
    if (this.process) this.start(true).urls.emit({ url });
    else this.start(true, { initialUrl: url });
  }

  /** Goes to the home screen. The app stays in memory, and its clock stops ticking. */
  leave(): void {
    if (this.state.app !== 'active') return;
    this.change({ app: 'background' });
    this.process?.appStates.emit('background');
  }

  kill(): void {
    this.end({ app: 'killed' });
  }

  /** Android also forgets the app's alarms, notifications and geofences. */
  forceStop(): void {
    const forgotten = this.state.os === 'android' && { pending: [], tray: [], geofences: {} };
    this.end({ app: 'stopped', ...forgotten });
  }

  /** Alerts that come due while the phone is off are lost. */
  reboot(offForMilliseconds = 0): void {
    const backAt = this.clock.now() + offForMilliseconds;
    const { app, pending } = this.state;
    this.end({
      app: app === 'stopped' ? app : 'killed',
      pending: pending.filter(({ at }) => at > backAt),
      tray: [],
    });
    this.clock.set(backAt);
  }

  /** The system's periodic wake-up, which needs a network. It shows no screen. */
  async wake(): Promise<void> {
    const { airplane, backgroundRefresh, backgroundTasks } = this.state;
    if (backgroundRefresh && !airplane) this.runTasks(backgroundTasks, null);
    await this.settled();
  }

  /** Android asks the app to redraw. iOS only moves on to a later entry, which runs no code. */
  async refreshWidget(): Promise<void> {
    if (this.state.os === 'android' && this.state.app !== 'stopped') {
      this.start(false);
      this.track((this.app as App).refreshWidget());
    }
    await this.settled();
  }

  /** What the home screen shows now. */
  get widget(): WidgetEntry | undefined {
    const { os, widget } = this.state;
    const begun = widget.filter(({ from }) => os === 'ios' && from <= this.clock.now());
    return begun.at(-1) ?? widget[0];
  }

  /** Presses a notification's button, by identifier or title. A tap can arrive several times. */
  async press(id: string, button: string, times = 1): Promise<void> {
    this.notifications.press(id, button, times);
    await this.settled();
  }

  /** Taps a notification's body. */
  async tap(id: string, times = 1): Promise<void> {
    this.notifications.press(id, undefined, times);
    await this.settled();
  }

  async moveTo({ lat, lng }: Point): Promise<void> {
    const from = this.state.position;
    this.change({ position: { lat, lng } });
    for (const task of Object.keys(this.state.geofences)) reportRegions(this, task, from);
    await this.settled();
  }

  setAirplane(airplane: boolean): void {
    this.change({ airplane });
    this.process?.networkChanges.emit();
  }

  setZone(zone: string): void {
    this.change({ zone });
    this.tick();
  }

  /** As in the system's settings. The app is not told. */
  setPermission(name: PermissionName, value: PermissionState): void {
    const permissions = { ...this.state.permissions, [name]: value };
    if (name === 'location' && value !== 'granted') permissions.backgroundLocation = value;
    if (name === 'backgroundLocation' && value === 'granted') permissions.location = value;
    this.change({ permissions });
  }

  /** Waits until the phone and the app have nothing left to do, or the app is killed. */
  async settled(): Promise<void> {
    let stopWatching = (): void => {};
    const killed = new Promise<void>((resolve) => (stopWatching = this.kills.on(resolve)));
    try {
      do {
        await Promise.race([killed, Promise.all(this.work).then(() => this.app?.settled())]);
      } while (this.work.size > 0);
    } finally {
      stopWatching();
    }
  }

  /** Makes sure that the app is running, and brings it to the front if asked. */
  start(inFront: boolean, cause: StartCause = {}): AppProcess {
    const running = this.process;
    const process = Object.assign(running ?? new AppProcess(), cause);
    if (!running) {
      this.process = process;
      this.state = { ...this.state, app: inFront ? 'active' : 'background' };
      this.app = this.launch(createPlatform(this, process));
      this.changes.emit();
      // iOS reports every geofence's state again at each launch.
      if (this.state.os === 'ios') {
        for (const task of Object.keys(this.state.geofences)) reportRegionsSoon(this, task);
      }
    } else if (inFront && this.state.app !== 'active') {
      this.change({ app: 'active' });
      process.appStates.emit('active');
      process.ticks.emit();
    }
    return process;
  }

  runTasks(names: string[], data: unknown): void {
    if (this.state.app === 'stopped') return;
    for (const taskName of names) {
      const task = this.start(false).tasks.get(taskName);
      if (!task) throw new Error(`The task "${taskName}" was not defined at launch`);
      const executionInfo = { taskName, eventId: crypto.randomUUID() };
      this.track(task({ data, error: null, executionInfo }));
    }
  }

  /** Has `settled` wait for this too. */
  track(work: Promise<unknown>): void {
    const tracked: Promise<unknown> = work.finally(() => this.work.delete(tracked));
    this.work.add(tracked);
  }

  private tick(): void {
    this.notifications.deliverDue();
    if (this.state.app === 'active') this.process?.ticks.emit();
  }

  private end(changes: Partial<PhoneState>): void {
    const { process } = this;
    this.process = this.app = undefined;
    this.work.clear();
    this.change(changes);
    if (!process) return;
    process.alive = false;
    this.kills.emit();
  }
}

import { soloPhone, type SoloPhone } from '../../support/soloPhone';
import { Diary, HOME, type Entry } from './diary';
import { diceFor, type Dice } from './dice';
import { differences, hear } from './hearing';
import { LONGEST_SLEEP, Model, STEPS, type Heard } from './model';
import { Roads } from './roads';
import { DAY, HOUR, MINUTE, ZONES } from './zones';

/** A phone, its owner and their luck. */
class Month {
  readonly heard: Heard[] = [];
  private readonly roads = new Roads();
  readonly model = new Model<Entry>(HOME, this.roads);
  private readonly diary: Diary;
  private readonly saved = new Set<string>();
  private isServerDown = false;
  private lastRun = 0;
  private lastVisit = 0;

  constructor(
    private readonly phone: SoloPhone,
    private readonly dice: Dice,
  ) {
    this.diary = new Diary(phone, this.model, dice, (title) => {
      this.saved.add(title);
      this.appRan();
    });
    phone.notifications.shown.on((alert) => this.heard.push(hear(alert)));
    phone.answer = ({ arriveBy, ...way }) => {
      if (this.isServerDown) throw new Error('Unavailable');
      if (!arriveBy) return 20;
      return this.roads.answer({ ...way, arriveBy: Date.parse(arriveBy) }, this.now);
    };
  }

  private get now() {
    return this.phone.clock.now();
  }

  private appRan() {
    const { state, core } = this.phone;
    this.lastRun = this.now;
    this.model.appRan({
      now: this.now,
      zone: state.zone,
      canAsk: !state.airplane && !this.isServerDown,
      saved: this.saved,
      estimateFor: ({ title, start }) =>
        core.planner.window
          .getState()
          .plans?.find(({ occurrence }) => occurrence.title === title && occurrence.start === start)
          ?.travelMinutes,
    });
  }

  private async visit(edits: number) {
    await this.phone.after(this.phone.open());
    this.appRan();
    this.lastVisit = this.now;
    await this.diary.fill();
    for (let count = 0; count < edits; count++) await this.diary.edit();
    await this.diary.fill();
    if (this.dice.chance(0.8)) this.phone.leave();
  }

  private async wake() {
    const { airplane, app } = this.phone.state;
    await this.phone.wake();
    if (!airplane && app !== 'stopped') this.appRan();
  }

  private async refreshWidget() {
    const { os, app } = this.phone.state;
    await this.phone.refreshWidget();
    if (os === 'android' && app !== 'stopped') this.appRan();
  }

  /** The system ends a background run at one of its writes, and starts it over. */
  private async interruptedWake() {
    const { phone } = this;
    let writesLeft = this.dice.between(1, 4);
    phone.disk.beforeAccess = (kind) => {
      if (kind === 'read' || --writesLeft !== 0) return;
      phone.kill();
      throw new Error('Killed');
    };
    await phone.wake();
    writesLeft = 0;
    await this.wake();
  }

  /** Presses a button on a recent notification, which the system may report twice. */
  private async press() {
    const { phone, model, dice } = this;
    const buttons = phone.state.tray
      .slice(-2)
      .flatMap((alert) => phone.notifications.buttonsOf(alert).map((it) => ({ alert, ...it })));
    if (buttons.length === 0) return;
    const { alert, identifier } = dice.pick(buttons);
    const meeting = model.meetings.find(
      ({ title, start }) => alert.title.endsWith(title) && alert.content.data?.start === start,
    );
    await phone.press(alert.id, identifier, dice.between(1, 2));
    const step = STEPS.findIndex((it) => it === identifier);
    if (meeting) model.press(meeting, step, this.now);
    this.appRan();
  }

  private async setAirplane(isOn: boolean) {
    const { phone } = this;
    if (phone.state.airplane === isOn) return;
    await phone.after(phone.setAirplane(isOn));
    if (phone.process) this.appRan();
  }

  private async travel() {
    const { phone, dice } = this;
    await phone.after(phone.setZone(dice.chance(0.5) ? ZONES[0] : dice.pick(ZONES)));
    if (phone.state.app === 'active') this.appRan();
  }

  private reboot() {
    const sleepLeft = this.lastRun + LONGEST_SLEEP - this.now - MINUTE;
    this.phone.reboot(Math.min(this.dice.between(1, 90) * MINUTE, sleepLeft));
    this.model.passTime(this.now, true);
  }

  private readonly happenings: [weight: number, happen: () => unknown][] = [
    [4, () => this.visit(this.dice.between(0, 3))],
    [6, () => this.wake()],
    [2, () => this.interruptedWake()],
    [2, () => this.refreshWidget()],
    [4, () => this.press()],
    [3, () => this.phone.process && this.phone.kill()],
    [1, () => this.dice.chance(0.3) && this.phone.forceStop()],
    [1, () => this.reboot()],
    [1, () => this.travel()],
    [3, () => this.setAirplane(this.dice.chance(0.2))],
    [3, () => (this.isServerDown = this.dice.chance(0.15))],
  ];

  /** Mistakes gather around an alert's own minute, so half of all moments fall near one. */
  private nextMoment() {
    const { chance, between, pick } = this.dice;
    const alert = pick(this.model.waiting.slice(0, 4));
    if (alert && chance(0.5)) return alert.at + pick([-40, -15, -3, -1, 0, 0, 1, 4]) * MINUTE;
    return this.now + (chance(0.05) ? between(20, 60) * HOUR : between(1, 300) * MINUTE);
  }

  private async passTime(until: number) {
    const { phone } = this;
    const { os, app } = phone.state;
    this.saved.clear();
    this.model.passTime(until, os === 'android' && app === 'stopped');
    await phone.after(phone.clock.set(until));
    if (app === 'active') this.appRan();
  }

  async live() {
    const end = this.now + 30 * DAY;
    const lots = this.happenings.flatMap(([weight, happen]) => Array(weight).fill(happen));
    await this.diary.addSeries();
    await this.visit(0);
    while (this.now < end) {
      const mustVisit = Math.min(this.lastRun + LONGEST_SLEEP, this.lastVisit + 3 * DAY, end);
      const next = Math.min(Math.max(this.nextMoment(), this.now + MINUTE), mustVisit);
      if (next - this.now > HOUR) this.phone.leave();
      await this.passTime(next);
      await (next === mustVisit ? this.visit(0) : this.dice.pick(lots)());
    }
  }
}

export async function liveThirtyDays(os: 'ios' | 'android', seed: number) {
  const phone = await soloPhone({ os }, { remindAgain: seed % 3 === 0 });
  const month = new Month(phone, diceFor(seed));
  await month.live();
  const { heard, model } = month;
  const faults = [...model.faults, ...differences(heard, model.required, model.allowed)].sort();
  return { faults, heard, overdue: model.overdueCount, crashes: phone.crashes };
}

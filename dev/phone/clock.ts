import { holidayOn } from '@/domain/holidays';
import { dayOf, type Instant, instantAt, SEOUL, shiftDay, weekdayOf } from '@/domain/time';
import { Emitter } from './emitter';

export interface ClockSetting {
  at: Instant;
  /** The computer's time when the clock read `at`. Without it, the clock stands still. */
  since?: Instant;
}

const NOON = 12 * 60;
const FRIDAY = 5;

/** Tuesday 9 March 2027 at noon in Seoul, where tests begin. */
export const TEST_START = instantAt('2027-03-09', NOON, SEOUL);

export function noonOfNextWorkday(from: Instant): Instant {
  let day = dayOf(from, SEOUL);
  while (weekdayOf(day) > FRIDAY || holidayOn(day)) day = shiftDay(day, 1);
  return instantAt(day, NOON, SEOUL);
}

/** The time that any number of simulated phones share. */
export class SimulatedClock {
  readonly changes = new Emitter();

  constructor(public setting: ClockSetting = { at: TEST_START }) {}

  get running(): boolean {
    return this.setting.since !== undefined;
  }

  now(): Instant {
    const { at, since } = this.setting;
    return since === undefined ? at : at + Date.now() - since;
  }

  /** Takes an instant, or ISO 8601 with an offset. */
  set(time: Instant | string, running = this.running): void {
    const at = new Date(time).getTime();
    if (Number.isNaN(at)) throw new Error(`"${time}" is not a time`);
    this.adopt({ at, since: running ? Date.now() : undefined });
  }

  advance(milliseconds: number): void {
    this.set(this.now() + milliseconds);
  }

  adopt(setting: ClockSetting): void {
    this.setting = setting;
    this.changes.emit();
  }
}

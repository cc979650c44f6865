import { stationPlace } from '../../../dev/demo/drafts';
import type { SoloPhone } from '../../support/soloPhone';
import type { Dice } from './dice';
import type { Meeting, Model } from './model';
import { clockIn, dateIn, DAY, dayNumber, HOUR, instantOn, MINUTE } from './zones';

export interface Entry extends Meeting {
  repeats: boolean;
  /** A date that was moved alone no longer follows its series' time. */
  movedAlone?: boolean;
  /** The app's own plan for this date, to hand to its editor. */
  open(): ReturnType<Awaited<ReturnType<SoloPhone['add']>>>;
}

const SEOUL = 'Asia/Seoul';
const PER_DAY = 6;
const SERIES_DAYS = 40;
export const HOME = stationPlace('신림');
const PLACES = [HOME, ...['강남', '사당', '잠실', '시청', '홍대입구'].map(stationPlace)];
const MODES = ['car', 'car', 'transit', 'transit', 'transit', 'walk'] as const;
const PREP_MINUTES = [0, 3, 10, 30, 30, 50, 80];
const SERIES = [
  { rule: 'daily', hour: 7, weekdays: [1, 2, 3, 4, 5, 6, 7] },
  { rule: 'weekdays', hour: 10, weekdays: [1, 2, 3, 4, 5] },
  { rule: 'weekly', hour: 15, weekdays: [1, 3, 6, 7] },
  { rule: 'daily', hour: 20, weekdays: [1, 2, 3, 4, 5, 6, 7] },
] as const;

/** Makes each change twice: through the app, and in the model's list. */
export class Diary {
  private count = 0;

  constructor(
    private readonly phone: SoloPhone,
    private readonly model: Model<Entry>,
    private readonly dice: Dice,
    private readonly onSaved: (title: string) => void,
  ) {}

  private get today() {
    return dayNumber(this.phone.clock.now(), SEOUL);
  }

  /** Of two that end together, either could be the next one's origin, so none do. */
  private isFreeEnd(end: number) {
    return !this.model.meetings.some((it) => it.end === end);
  }

  private async add(starts: number[], minutes: number, series?: (typeof SERIES)[number]) {
    const { pick } = this.dice;
    const title = `Meeting ${++this.count}`;
    const what = { title, place: pick(PLACES), mode: pick(MODES), prepMinutes: pick(PREP_MINUTES) };
    const planOn = await this.phone.add({
      ...what,
      day: dateIn(starts[0], SEOUL),
      start: clockIn(starts[0], SEOUL),
      minutes,
      repeat: series && { rule: series.rule, weekdays: [...series.weekdays] },
    });
    for (const start of starts) {
      const when = { start, end: start + minutes * MINUTE, repeats: !!series };
      const open = () => planOn(dateIn(start, SEOUL));
      this.model.meetings.push({ ...what, ...when, step: 0, past: {}, open });
    }
    this.onSaved(title);
  }

  async addSeries() {
    for (const [index, series] of SERIES.entries()) {
      const starts = Array.from({ length: SERIES_DAYS }, (_, ahead) => this.today + ahead)
        .filter((day) => series.weekdays.some((weekday) => weekday === ((day + 3) % 7) + 1))
        .map((day) => instantOn(day, series.hour, SEOUL));
      await this.add(starts, 61 + index, series);
    }
  }

  /** Brings today and the next three days up to six appointments each. */
  async fill() {
    for (let day = this.today; day <= this.today + 3; day++) {
      const booked = () => this.model.meetings.filter((it) => dayNumber(it.start, SEOUL) === day);
      while (booked().length < PER_DAY) {
        const start = instantOn(day, 0, SEOUL) + 5 * this.dice.between(0, 287) * MINUTE;
        const minutes = this.dice.pick([30, 60, 90, 180]);
        if (this.isFreeEnd(start + minutes * MINUTE)) await this.add([start], minutes);
      }
    }
  }

  /** Changes or deletes something, most often what is about to happen. */
  async edit() {
    const { phone, model } = this;
    const { pick, chance, between } = this.dice;
    const now = phone.clock.now();
    const ahead = model.meetings
      .filter(({ end, start }) => end > now && start < now + 3 * DAY)
      .sort((a, b) => a.start - b.start);
    const entry = pick(chance(0.5) ? ahead.slice(0, 3) : ahead);
    const plan = await entry.open();
    const scope = entry.repeats && (entry.movedAlone || chance(0.8)) ? 'this' : 'all';
    const isWholeSeries = entry.repeats && scope === 'all';
    const touched = isWholeSeries
      ? model.meetings.filter((it) => !it.movedAlone && it.title === entry.title)
      : [entry];

    if (!isWholeSeries && chance(0.2)) {
      await phone.after(phone.core.appointments.remove(plan.occurrence, scope));
      model.meetings = model.meetings.filter((it) => it !== entry);
    } else if (scope === 'all' && chance(0.5)) {
      const [place, choices] = [
        pick(PLACES),
        { mode: pick(MODES), prepMinutes: pick(PREP_MINUTES) },
      ];
      await phone.edit(plan, { place, choices }, scope);
      for (const it of model.meetings) {
        if (it.title === entry.title) Object.assign(it, { place, ...choices });
      }
    } else {
      const shift = pick([-5, 5]) * between(1, !entry.repeats && chance(0.3) ? 300 : 12) * MINUTE;
      const start = entry.start + shift;
      const isUnderWay = touched.some((it) => it.step > 0 && it.end > now - 2 * HOUR);
      const changesDay = dayNumber(start, SEOUL) !== dayNumber(entry.start, SEOUL);
      if (isUnderWay || !this.isFreeEnd(entry.end + shift) || (entry.repeats && changesDay)) return;
      const startMinute = (start - instantOn(dayNumber(start, SEOUL), 0, SEOUL)) / MINUTE;
      await phone.edit(plan, { when: { day: dateIn(start, SEOUL), startMinute } }, scope);
      for (const it of touched) {
        Object.assign(it, { start: it.start + shift, end: it.end + shift, past: {}, step: 0 });
      }
      entry.movedAlone = !isWholeSeries;
    }
    this.onSaved(entry.title);
  }
}

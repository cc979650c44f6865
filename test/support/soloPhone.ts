import axios from 'axios';
import type { PlanRequest } from '@/api/schemas/travel';
import { checkDraft, draftOf, type Draft } from '@/domain/draft';
import { plansBetween, type Plan } from '@/domain/plan';
import { editBetween, type Scope } from '@/domain/seriesEdits';
import type { Settings } from '@/domain/settings';
import { dayOf, instantAt, SEOUL, shiftDay } from '@/domain/time';
import { createCore, type Core } from '@/services/core';
import { draftFrom, stationPlace, type Sketch } from '../../dev/demo/drafts';
import { MemoryDisk } from '../../dev/phone/disk';
import { SimulatedPhone } from '../../dev/phone/phone';
import type { PhoneSetup } from '../../dev/phone/state';
import { hhmm, routeTaking } from './routes';

type Changes = Partial<Omit<Draft, 'when' | 'choices'>> & {
  when?: Partial<Draft['when']>;
  choices?: Partial<Draft['choices']>;
};

/** The whole app with no screen and no account. Every trip takes 20 minutes until `answer` says otherwise. */
export class SoloPhone extends SimulatedPhone<Core> {
  declare readonly disk: MemoryDisk;
  /** Minutes or any other body. Throwing fails the call. */
  answer: (request: PlanRequest) => unknown = () => 20;
  requests: PlanRequest[] = [];
  crashes: unknown[] = [];

  constructor(setup: PhoneSetup & { disk?: MemoryDisk } = {}) {
    super({
      language: 'en',
      disk: new MemoryDisk(),
      permissions: { notifications: 'granted' },
      ...setup,
      launch: (platform) => {
        axios.defaults.adapter = async (config) => {
          const result = await this.serve(config.url!, JSON.parse(config.data).data);
          return { data: { result }, status: 200, statusText: 'OK', headers: {}, config };
        };
        return createCore({ ...platform, functionsUrl: 'http://127.0.0.1' });
      },
    });
  }

  get core() {
    return this.app!;
  }

  private async serve(name: string, request: PlanRequest) {
    if (name === 'reportCrash') return this.crashes.push(request);
    if (this.state.airplane) throw new Error('Network Error');
    this.requests.push(request);
    const answer = await this.answer(request);
    return typeof answer === 'number' ? routeTaking(answer, request) : answer;
  }

  async after<T>(action: T) {
    const result = await action;
    await this.settled();
    return result;
  }

  restart() {
    this.kill();
    return this.after(this.open());
  }

  /** `14:10` today, or `2027-03-10 08:00`, in Seoul. */
  at(time: string) {
    const [clock, day = dayOf(this.clock.now(), SEOUL)] = time.split(' ').reverse();
    return this.after(this.clock.set(`${day}T${clock}:00+09:00`));
  }

  async add(sketch: Partial<Sketch> = {}) {
    const day = dayOf(this.clock.now(), SEOUL);
    const whole = { title: 'Meeting', place: '강남', start: '15:00', day, ...sketch };
    const { id } = await this.after(
      this.core.appointments.create(draftFrom(whole, this.core.settings.get())),
    );
    return (date = whole.day) => this.core.plans.find(`${id}@${date}`) as Promise<Plan>;
  }

  edit({ occurrence }: Plan, changes: Changes, scope: Scope = 'all') {
    const draft = draftOf(occurrence);
    const edited = checkDraft({
      ...draft,
      ...changes,
      when: { ...draft.when, ...changes.when },
      choices: { ...draft.choices, ...changes.choices },
    });
    return this.after(
      this.core.appointments.edit(occurrence, editBetween(occurrence, edited!), scope),
    );
  }

  /** What the timeline holds from `first` through `last`, in the phone's zone. */
  async plansOn(first: string, last = first) {
    const [from, to] = [first, shiftDay(last, 1)].map((day) => instantAt(day, 0, this.state.zone));
    await this.core.plans.load(from, to);
    return plansBetween(this.core.plans.inputs.getState(), from, to);
  }

  /** `03-09 14:10 prep`, soonest first. */
  alerts(where: 'pending' | 'tray' = 'pending') {
    return [...this.state[where]]
      .sort((a, b) => a.at - b.at)
      .map(({ id, at }) => {
        const kind =
          /^(night|reopen)/.exec(id)?.[0] ??
          id
            .split('/')
            .at(-1)!
            .replace(/\d{6,}/, '');
        return `${dayOf(at, SEOUL).slice(5)} ${hhmm(at)} ${kind}`;
      });
  }
}

/** Opened at noon on Tuesday 9 March 2027, with home at 신림. */
export async function soloPhone(setup: PhoneSetup = {}, settings: Partial<Settings> = {}) {
  const home = stationPlace('신림');
  const phone = new SoloPhone({ position: home, ...setup });
  await phone.after(phone.open().settings.change({ home, ...settings }));
  return phone;
}

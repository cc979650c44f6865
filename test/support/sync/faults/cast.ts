import { randomUUID } from 'node:crypto';
import type { Provider } from '@/api/schemas/account';
import { occurrencesBetween } from '@/domain/occurrences';
import { DAY, seoulIso } from '@/domain/time';
import { TEST_START } from '../../../../dev/phone/clock';
import { befriend, type SyncPhone } from '../syncPhone';

export interface World {
  newPhone(): SyncPhone;
  settled(): Promise<void>;
  linger(): Promise<void>;
}

/** One thing that a user does, and what every phone must show afterwards. */
export type Action = (cast: Cast) => Promise<{
  user: SyncPhone;
  act(): Promise<unknown>;
  /** Whether the screens still have the button, after a failure. */
  isOffered?(): boolean;
  /** A last step once the faults are over, such as a new phone that shows what the server holds. */
  afterwards?(): Promise<unknown>;
  result: Record<string, object>;
}>;

const timeOf = (instant: number) => seoulIso(instant).slice(5, 16).replace('T', ' ');

/** All that a user can see on one phone, without ids. */
async function viewOf(user: SyncPhone) {
  const records = Object.values(await user.records());
  const dates = occurrencesBetween(records, TEST_START, TEST_START + 210 * DAY);
  return {
    name: user.session.profile?.displayName,
    provider: user.session.provider,
    home: user.core.settings.get().home?.name,
    contacts: user.contacts(),
    agenda: dates.map(({ id, start, title, choices, appointment }) => {
      const status = user.core.statuses.table.get(id)?.status;
      const facts = [timeOf(start), title, choices.mode, appointment.invite?.state, status];
      return facts.filter(Boolean).join(' ');
    }),
    company: dates
      .slice(0, 1)
      .flatMap(
        ({ appointment, originalDay }) => user.company(appointment.id, originalDay).companions,
      )
      .map(({ name, answer, status }) => `${name} ${answer} ${status}`),
    alerts: user.phone.state.pending.map(({ at }) => timeOf(at)).sort(),
    notices: user.notices().map(({ title }) => title),
    backlog: user.social.sync.backlog.getState(),
  };
}

/** The phones of one run, by the names that its result uses. */
export class Cast {
  readonly phones = new Map<string, SyncPhone>();
  /** Mina's, at every provider. */
  readonly login = randomUUID();

  constructor(readonly world: World) {}

  async phone(label: string, home?: string) {
    const user = this.world.newPhone();
    this.phones.set(label, user);
    await (home ? user.liveAt(home) : user.phone.settled());
    return user;
  }

  async named(name: 'Mina' | 'Jun') {
    const user = await this.phone(name.toLowerCase(), name === 'Mina' ? '신림' : '잠실');
    await user.social.profile.setName(name);
    return user;
  }

  async friends() {
    const [mina, jun] = await Promise.all([this.named('Mina'), this.named('Jun')]);
    await befriend(mina, jun);
    return { mina, jun };
  }

  /** A second phone on Mina's account. */
  async tablet(provider?: Provider) {
    const tablet = await this.phone('tablet');
    await tablet.signIn(this.login, provider);
    return tablet;
  }

  async views() {
    const views = [...this.phones].map(async ([label, user]) => [label, await viewOf(user)]);
    return Object.fromEntries(await Promise.all(views));
  }
}

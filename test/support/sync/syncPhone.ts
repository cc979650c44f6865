import { ApiError } from '@/api/client';
import type { Provider } from '@/api/schemas/account';
import { occurrenceOn, occurrencesBetween } from '@/domain/occurrences';
import type { Edit, Scope } from '@/domain/seriesEdits';
import type { Status } from '@/domain/status';
import { DAY, instantAt, SEOUL } from '@/domain/time';
import type { Base } from '@/services/base';
import { createCore, type Core } from '@/services/core';
import type { Platform } from '@/services/platform';
import { UNREACHABLE, type Cloud } from '@/services/sync/cloud';
import { firebaseCloud } from '@/services/sync/firebaseCloud';
import { draftFrom, stationPlace, type Sketch } from '../../../dev/demo/drafts';
import { SimulatedPhone } from '../../../dev/phone/phone';
import type { PhoneSetup } from '../../../dev/phone/state';
import { Wire } from './wire';

/** The day on which a simulated phone's clock starts, at noon. */
export const TODAY = '2027-03-09';

export interface SyncPhoneOptions extends PhoneSetup {
  server?: Partial<Platform>;
  cloudFor?(base: Base): Cloud;
}

/** The app on a simulated phone with no screens. It plans from distance, so it asks for no routes. */
export class SyncPhone {
  readonly wire = new Wire();
  readonly phone: SimulatedPhone<Core>;

  constructor({ server, cloudFor = firebaseCloud, ...setup }: SyncPhoneOptions) {
    this.phone = new SimulatedPhone({
      permissions: { notifications: 'granted', location: 'granted', backgroundLocation: 'granted' },
      ...setup,
      launch: (platform) => {
        const core = createCore({ ...platform, ...server }, (base) =>
          this.wire.carry(cloudFor(base), this.phone),
        );
        const { call } = core.api;
        core.api.call = (name, ...rest) =>
          name === 'plan' ? Promise.reject(new ApiError(UNREACHABLE)) : call(name, ...rest);
        return core;
      },
    });
    this.phone.open();
  }

  get core() {
    return this.phone.app!;
  }
  get social() {
    return this.core.social;
  }
  get session() {
    return this.social.session.getState();
  }
  get uid() {
    return this.session.uid!;
  }
  get code() {
    return this.session.profile!.friendCode;
  }

  liveAt = (station: string) => this.core.settings.change({ home: stationPlace(station) });
  record = (id: string) => this.core.appointments.table.get(id);
  occurrence = (id: string, day = TODAY) => occurrenceOn(this.record(id)!, day)!;
  occurrencesOn(day: string) {
    const living = this.core.appointments.table.values().filter(({ deleted }) => !deleted);
    return occurrencesBetween(living, instantAt(day, 0, SEOUL), instantAt(day, 0, SEOUL) + DAY);
  }
  contacts = () => this.social.friends.contacts.getState().map((it) => `${it.name} ${it.standing}`);
  company = (id: string, day?: string) =>
    this.social.rosters.store
      .getState()
      .companyAt(this.occurrence(id, day), this.phone.clock.now());
  notices = () => this.phone.state.tray.filter(({ id }) => id.startsWith('notice/'));
  alertsFor = (id: string) => this.phone.state.pending.filter((alert) => alert.id.startsWith(id));

  async add(sketch: Partial<Sketch> = {}, id?: string) {
    const whole = { title: 'Dinner', place: '강남', day: TODAY, start: '19:00', ...sketch };
    return (await this.core.appointments.create(draftFrom(whole, this.core.settings.get()), id)).id;
  }

  edit(id: string, edit: Partial<Edit>, scope: Scope = 'all', day?: string) {
    const whole = { event: {}, choices: {}, ...edit };
    return this.core.appointments.edit(this.occurrence(id, day), whole, scope);
  }

  async setStatus(id: string, status: Status, day?: string) {
    const plan = await this.core.plans.find(this.occurrence(id, day).id);
    await this.core.statuses.advance(plan!, status);
  }

  async signIn(login: string | null, provider: Provider = 'kakao') {
    this.phone.user.signsIn = async () => login;
    await this.phone.settled();
    await this.social.account.signIn(provider);
    await this.phone.settled();
  }

  /** Every living record, without what stays on one phone. */
  async records() {
    await this.core.appointments.table.loadAll();
    const living = this.core.appointments.table.values().filter(({ deleted }) => !deleted);
    return Object.fromEntries(
      living.map(({ savedAt, madeElsewhere, ...record }) => [record.id, record]),
    );
  }

  /** Leaves the app and comes back, which sends everything and fetches everything. */
  async reopen() {
    this.phone.leave();
    await this.phone.settled();
    this.phone.open();
    await this.phone.settled();
  }

  async restart() {
    this.phone.kill();
    this.phone.open();
    await this.phone.settled();
  }
}

export async function befriend(a: SyncPhone, b: SyncPhone) {
  await a.social.friends.add(b.code);
  await b.social.friends.add(a.code);
  await Promise.all([a.reopen(), b.reopen()]);
}

/** Invites a friend, who accepts. */
export async function share(id: string, owner: SyncPhone, guest: SyncPhone) {
  await owner.social.sharing.invite(id, [guest.uid]);
  await guest.reopen();
  await guest.social.sharing.accept(id);
  await guest.phone.settled();
  await owner.reopen();
}

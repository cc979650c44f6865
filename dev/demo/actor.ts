import { dayOf, HOUR, SEOUL } from '@/domain/time';
import type { Core } from '@/services/core';
import type { SimulatedPhone } from '../phone/phone';
import { draftFrom, type Sketch, stationPlace } from './drafts';
import { demoWeek } from './week';

const POLL = 100;
const PATIENCE = 30_000;

export interface DemoPerson {
  names: { ko: string; en: string };
  homeStation: string;
}

/** After 13:00 it is too late to get ready for the first appointment, so the week starts tomorrow. */
const LOOK_AHEAD = 11 * HOUR;

/** Does on one phone what a user would, keeping whatever the phone already holds. */
export class DemoActor {
  constructor(private readonly phone: SimulatedPhone<Core>) {}

  private get core(): Core {
    return this.phone.open();
  }

  private get korean(): boolean {
    return this.phone.state.language === 'ko';
  }

  async onboard({ homeStation }: DemoPerson): Promise<void> {
    const { settings } = this.core;
    await this.phone.settled();
    if (!settings.get().home) await settings.change({ home: stationPlace(homeStation) });
  }

  /** Returns the id of the dinner, which is there to be shared. */
  async fillWeek(): Promise<string> {
    const first = dayOf(this.phone.clock.now() + LOOK_AHEAD, SEOUL);
    const { dinner, ...others } = demoWeek(first, this.korean);
    await this.core.appointments.table.loadAll();
    for (const sketch of Object.values(others)) await this.addOnce(sketch);
    return this.addOnce(dinner);
  }

  async introduce({ names }: DemoPerson): Promise<{ uid: string; code: string }> {
    const { session, profile } = this.core.social;
    if (!session.getState().profile) await profile.setName(this.korean ? names.ko : names.en);
    const { uid, profile: made } = session.getState();
    if (!uid || !made) throw new Error('the server made no profile');
    return { uid, code: made.friendCode };
  }

  async addFriend(code: string): Promise<void> {
    await this.core.social.friends.add(code);
  }

  invite(appointmentId: string, uid: string): Promise<void> {
    return this.core.social.sharing.invite(appointmentId, [uid]);
  }

  async accept(appointmentId: string): Promise<void> {
    const { social, appointments } = this.core;
    await social.sync.exchange();
    for (let waited = 0; !appointments.table.get(appointmentId); waited += POLL) {
      if (waited >= PATIENCE) throw new Error('the invitation did not arrive');
      await new Promise((resolve) => setTimeout(resolve, POLL));
    }
    await social.sharing.accept(appointmentId);
  }

  private async addOnce(sketch: Sketch): Promise<string> {
    const { appointments, settings } = this.core;
    const existing = appointments.table
      .values()
      .find(
        ({ deleted, event }) =>
          !deleted && event.title === sketch.title && event.when.day === sketch.day,
      );
    return (existing ?? (await appointments.create(draftFrom(sketch, settings.get())))).id;
  }
}

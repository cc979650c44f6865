import { dayOf, HOUR, SEOUL } from '@/domain/time';
import type { Core } from '@/services/core';
import type { SimulatedPhone } from '../phone/phone';
import { draftFrom, stationPlace } from './drafts';
import { demoWeek } from './week';

type Phone = SimulatedPhone<Core>;

/** After 13:00 it is too late to get ready for the first appointment, so the week starts tomorrow. */
const LOOK_AHEAD = 11 * HOUR;

async function onboard(phone: Phone, homeStation: string): Promise<Core> {
  phone.leave();
  phone.setPermission('notifications', 'granted');
  const core = phone.open();
  await phone.settled();
  if (!core.settings.get().home) await core.settings.change({ home: stationPlace(homeStation) });
  return core;
}

/** Adds to what the phones already hold. Loading it again on the same day doubles nothing. */
export async function loadDemoWeek(phone: Phone, friendsPhone?: Phone): Promise<void> {
  const core = await onboard(phone, '신림');
  const first = dayOf(phone.clock.now() + LOOK_AHEAD, SEOUL);
  for (const [name, sketch] of Object.entries(demoWeek(first, phone.state.language === 'ko'))) {
    await core.appointments.create(draftFrom(sketch, core.settings.get()), `demo-${first}-${name}`);
  }
  if (friendsPhone) await onboard(friendsPhone, '왕십리');
  await phone.settled();
}

import { SPEED_UNITS_PER_KMH } from './pack';
import { mix, SLOTS, type Moment } from './week';

/** Seconds per metre. Given a pace, the same division gives km/h. */
export const paceOf = (kmh: number): number => 3.6 / kmh;

export function paceAt(speeds: Uint16Array, profile: number, moment: Moment): number {
  const profiles = speeds.length / SLOTS;
  const earlier = speeds[moment.earlier * profiles + profile];
  const later = speeds[moment.later * profiles + profile];
  return paceOf(mix(earlier, later, moment.laterShare) / SPEED_UNITS_PER_KMH);
}

export function pacesAt(speeds: Uint16Array, moment: Moment): Float32Array {
  const paces = new Float32Array(speeds.length / SLOTS);
  for (let profile = 0; profile < paces.length; profile++) {
    paces[profile] = paceAt(speeds, profile, moment);
  }
  return paces;
}

export const pacesIn = (speeds: Uint16Array, slot: number): Float32Array =>
  pacesAt(speeds, { earlier: slot, later: slot, laterShare: 0 });

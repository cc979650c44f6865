import { firstRide, isEstimate, type Plan } from '@/domain/plan';
import type { Instant } from '@/domain/time';
import type { Leg } from '@/domain/travel';
import type { Words } from './words';

export function originText({ fromHome, origin }: Plan, words: Words): string {
  return fromHome ? words.t('common.homeInSentence') : words.name(origin);
}

export function lineText({ kind, line = '', lineEn, express }: Leg, words: Words): string {
  const name = words.name({ name: line, nameEn: lineEn });
  if (kind === 'bus') return words.t('common.busLine', { name });
  return express ? words.t('common.expressLine', { name }) : name;
}

/** What the signs on the platform and the train say. */
export function directionText(ride: Leg, { t, name }: Words): string {
  return (['towards', 'bound'] as const)
    .flatMap((sign) => (ride[sign] ? t(`common.${sign}`, { name: name(ride[sign]) }) : []))
    .join(' · ');
}

/** A late train may make up time, so the rider is there when it was due. */
export function dueAt({ departAt, delaySeconds = 0 }: Leg): Instant {
  return Date.parse(departAt) - Math.max(0, delaySeconds) * 1000;
}

/** A headway or an old timetable gives no exact departure. */
export function departureText(ride: Leg, { t, clock }: Words): string {
  const time = clock(dueAt(ride));
  return ride.approximate ? t('common.aboutTime', { time }) : time;
}

/** `Line 2 from Sillim, 14:36` */
export function rideText(ride: Leg, words: Words): string {
  return words.t('common.ride', {
    line: lineText(ride, words),
    stop: words.name(ride.from),
    time: departureText(ride, words),
  });
}

/** The train to catch, or else the mode and its minutes. */
export function wayText(plan: Plan, words: Words): string {
  const { t } = words;
  const ride = firstRide(plan.route);
  if (ride) return rideText(ride, words);
  const minutes = words.duration(plan.travelMinutes);
  return `${modeText(plan, words)} ${isEstimate(plan) ? t('common.about', { value: minutes }) : minutes}`;
}

/** A transit trip can turn out to be a walk or a taxi ride. */
export function modeText(
  { route, occurrence }: Pick<Plan, 'route' | 'occurrence'>,
  { t }: Words,
): string {
  if (route?.caveat === 'noService') return t('common.noTrain');
  const isWalk = !!route?.legs.length && route.legs.every(({ kind }) => kind === 'walk');
  return t(`common.mode.${isWalk ? 'walk' : occurrence.choices.mode}`);
}

/** `Get ready 14:10`, or the time to leave where there is nothing to prepare. */
export function firstStepText({ prepMinutes, prepStartAt }: Plan, { t, clock }: Words): string {
  return t(prepMinutes > 0 ? 'common.getReadyAt' : 'common.leaveAt', { time: clock(prepStartAt) });
}

import { plansIn, type Alert, type TripAlert, type TripAlertKind } from '@/domain/alerts';
import { arrivalIfLeaving, minutesBetween } from '@/domain/late';
import { dayLink, detailLink } from '@/domain/links';
import { firstRide, hasNoJourney, isEstimate, lastTrainLeaveAt, type Plan } from '@/domain/plan';
import type { Instant } from '@/domain/time';
import { firstStepText, originText, rideText, wayText } from '@/i18n/trips';
import type { Words } from '@/i18n/words';
import type { Category, Channel } from './channels';

export interface Message {
  title: string;
  body: string;
  /** Where a tap on its body leads. */
  link: string;
  channel: Channel;
  buttons?: { category: Category; occurrenceId: string; start: Instant };
}

const CATEGORY: Record<TripAlertKind, Category | undefined> = {
  prep: 'getReady',
  prepAgain: 'getReady',
  leave5: 'leave',
  leave: 'leave',
  leaveAgain: 'leave',
  onTheWay: 'onTheWay',
  earlier: undefined,
  lastTrain: undefined,
};

function tripBody({ kind, plan, fireAt }: TripAlert, words: Words): string {
  const { t, clock } = words;
  const { occurrence } = plan;
  const starts = t('alerts.starts', {
    time: clock(occurrence.start),
    place: words.name(occurrence.place),
  });
  if (kind === 'lastTrain') {
    const ride = firstRide(plan.lastTrain?.route);
    const leave = t('alerts.leaveBy', { time: clock(lastTrainLeaveAt(plan) ?? fireAt) });
    return ride ? `${leave} · ${rideText(ride, words)}` : leave;
  }
  if (kind === 'onTheWay' || hasNoJourney(plan)) return starts;
  const leaving = { time: clock(plan.leaveAt), origin: originText(plan, words) };
  if (minutesBetween(plan.leaveAt, fireAt) > 0) {
    return `${t('alerts.overdue', { ...leaving, arrival: clock(arrivalIfLeaving(plan, fireAt)) })}\n${starts}`;
  }
  const { bring } = occurrence.choices;
  const packing =
    kind === 'leave5' && bring.length > 0 ? [t('alerts.bring', { things: bring.join(', ') })] : [];
  return [`${t('alerts.leaves', leaving)} · ${wayText(plan, words)}`, starts, ...packing].join(
    '\n',
  );
}

function tripMessage(alert: TripAlert, words: Words): Message {
  const { kind, plan, fireAt } = alert;
  const { id, start, title } = plan.occurrence;
  const category = CATEGORY[kind];
  const isStaying = hasNoJourney(plan) && category === 'leave';
  const key = isStaying ? (kind === 'leave5' ? 'startsSoon' : 'startsNow') : kind;
  const minutes = Math.max(1, minutesBetween(fireAt, plan.leaveAt));
  return {
    title: `${words.t(`alerts.title.${key}`, { minutes })} · ${title}`,
    body: tripBody(alert, words),
    link: detailLink(id),
    channel: kind === 'onTheWay' ? 'quiet' : 'trips',
    buttons: category && { category, occurrenceId: id, start },
  };
}

function summaryLine(plan: Plan, words: Words): string {
  const { start, title } = plan.occurrence;
  return `${words.clock(start)} ${title} · ${firstStepText(plan, words)}`;
}

export function messageFor(alert: Alert, words: Words): Message {
  const { t } = words;
  if (alert.kind === 'reopen') {
    return {
      title: t('alerts.reopenTitle'),
      body: t('alerts.reopenBody'),
      link: dayLink(),
      channel: 'trips',
    };
  }
  if (alert.kind !== 'night') return tripMessage(alert, words);
  return {
    title: t('alerts.night', { count: alert.plans.length }),
    body: alert.plans.map((plan) => summaryLine(plan, words)).join('\n'),
    link: dayLink(alert.day),
    channel: 'updates',
  };
}

/** All that a message is made from, so that an unchanged alert is never written out again. */
export function fingerprintOf(alert: Alert, { language, zone }: Words): string {
  const facts = plansIn(alert).map((plan) => {
    const { title, place, start, choices } = plan.occurrence;
    const rides = [plan.route, plan.lastTrain?.route].map(firstRide);
    return [
      [title, place.name, start, choices.mode, choices.bring],
      [plan.fromHome || plan.origin.name, plan.prepStartAt, plan.leaveAt, plan.travelMinutes],
      [isEstimate(plan), plan.route?.caveat],
      rides.map((ride) => ride && [ride.departAt, ride.line, ride.from.name, ride.approximate]),
    ];
  });
  return JSON.stringify([alert.fireAt, language, zone, facts]);
}

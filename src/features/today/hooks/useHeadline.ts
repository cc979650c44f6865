import { minutesBetween, type Departure } from '@/domain/late';
import type { NextStep } from '@/domain/nextStep';
import { firstRide, type Plan } from '@/domain/plan';
import { dayOf, HOUR, type Day, type Instant } from '@/domain/time';
import type { Leg } from '@/domain/travel';
import { useArrival } from '@/features/trip';
import { dueAt } from '@/i18n/trips';
import type { Words } from '@/i18n/words';
import { useNow, useToday, useWords } from '@/stores/hooks';
import { useNextStep } from '@/stores/planHooks';

export interface Headline {
  title: string;
  card?: {
    plan: Plan;
    heading: string;
    times: { label: string; time: string }[];
    opens: 'Detail' | 'Trip';
  };
}

/** Further off than this, a clock time is easier to act on than a countdown. */
const COUNTDOWN_FROM = HOUR;
/** Preparation just after midnight is still tonight's business. */
const TONIGHT = 3 * HOUR;

function plannedCard(plan: Plan, day: Day, words: Words): NonNullable<Headline['card']> {
  const { t, clock } = words;
  const { title, place, start } = plan.occurrence;
  const startDay = dayOf(start, words.zone);
  return {
    plan,
    opens: 'Detail',
    heading:
      startDay === day
        ? `${title} · ${words.name(place)}`
        : `${words.date(startDay, 'short')} · ${title}`,
    times: [
      ...(plan.prepMinutes > 0
        ? [{ label: t('common.getReady'), time: clock(plan.prepStartAt) }]
        : []),
      { label: t('common.leave'), time: clock(plan.leaveAt) },
      { label: t('common.starts'), time: clock(start) },
    ],
  };
}

function waitingTitle(plan: Plan, now: Instant, { t, clock, duration }: Words): string {
  const step = plan.prepMinutes > 0 ? 'getReady' : 'leave';
  return plan.prepStartAt > now && plan.prepStartAt - now <= COUNTDOWN_FROM
    ? t(`today.${step}In`, { duration: duration(minutesBetween(now, plan.prepStartAt)) })
    : t(`today.${step}At`, { time: clock(plan.prepStartAt) });
}

function rideTime(ride: Leg, { t, clock }: Words): { label: string; time: string } {
  const label = t(ride.kind === 'bus' ? 'today.nextBus' : 'today.nextTrain');
  return {
    label: ride.approximate ? t('today.roughly', { label }) : label,
    time: clock(dueAt(ride)),
  };
}

function stepHeadline(
  { plan, phase }: NextStep,
  arrival: Departure | undefined,
  day: Day,
  now: Instant,
  words: Words,
): Headline {
  const { t, clock, duration } = words;
  const card = plannedCard(plan, day, words);
  if (phase === 'waiting') return { title: waitingTitle(plan, now, words), card };
  const left = { duration: duration(Math.max(0, minutesBetween(now, plan.leaveAt))) };
  const ride = phase === 'leave' ? firstRide(arrival?.route) : undefined;
  const times = arrival
    ? [
        ...(ride ? [rideTime(ride, words)] : []),
        { label: t('today.arriving'), time: clock(arrival.arriveAt) },
        ...card.times.slice(-1),
      ]
    : card.times;
  return { title: t(`today.${phase}`, left), card: { ...card, times, opens: 'Trip' } };
}

/** Today says what to do next. Any other day says how it begins. Null while loading. */
export function useHeadline(day: Day, plans: Plan[]): Headline | null {
  const words = useWords();
  const now = useNow();
  const today = useToday();
  const step = useNextStep();
  const arrival = useArrival(step ?? undefined);
  const { t, zone } = words;

  if (day !== today) {
    const starting = plans.filter(({ occurrence }) => dayOf(occurrence.start, zone) >= day);
    const [first = plans[0]] = starting;
    if (!first) return { title: t('today.nothingPlanned') };
    const isAhead = day > today && starting.length > 0;
    const title = isAhead
      ? waitingTitle(first, now, words)
      : t('today.count', { count: plans.length });
    return { title, card: plannedCard(first, day, words) };
  }
  if (step === null) return null;
  if (step && dayOf(step.plan.prepStartAt - TONIGHT, zone) <= today) {
    return stepHeadline(step, arrival, day, now, words);
  }
  const running = plans.findLast(
    ({ occurrence }) => occurrence.start <= now && now < occurrence.end,
  );
  if (running) return { title: t('today.underWay'), card: plannedCard(running, day, words) };
  const title = t(plans.length > 0 ? 'today.allDone' : 'today.nothingToday');
  return { title, card: step && plannedCard(step.plan, day, words) };
}

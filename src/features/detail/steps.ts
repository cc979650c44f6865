import type { IconName } from '@/components/Icon';
import { LEAVE_WARNING } from '@/domain/alerts';
import { minutesBetween } from '@/domain/late';
import { hasNoJourney, isEstimate, isRide, type Plan } from '@/domain/plan';
import type { Instant } from '@/domain/time';
import type { Leg } from '@/domain/travel';
import { dotted } from '@/i18n/dotted';
import { directionText, dueAt, lineText, originText, wayText } from '@/i18n/trips';
import type { Words } from '@/i18n/words';
import type { ToneName } from '@/theme/palette';

export interface Step {
  at: Instant;
  approximate?: boolean;
  mark: { icon: IconName; tone: ToneName } | { ride: Leg };
  title: string;
  notes: string;
}

const legMinutes = (leg: Leg, until = leg.arriveAt): number =>
  Math.max(1, minutesBetween(Date.parse(leg.departAt), Date.parse(until)));

function distanceText(meters: number | undefined): string | undefined {
  if (!meters) return undefined;
  return meters < 1000 ? `${Math.round(meters / 10) * 10} m` : `${(meters / 1000).toFixed(1)} km`;
}

function leavingNotes(plan: Plan, words: Words): string {
  const { t, duration } = words;
  const [first, second] = plan.route?.legs ?? [];
  if (first?.kind === 'walk' && second && isRide(second)) {
    const minutes = duration(minutesBetween(plan.leaveAt, dueAt(second)));
    return dotted(
      t(second.kind === 'rail' ? 'detail.toPlatform' : 'detail.toStop', { duration: minutes }),
      first.to.exit && t('detail.exit', { exit: first.to.exit }),
    );
  }
  if (second)
    return t('detail.estimatedStretch', {
      stop: words.name(first.to),
      duration: duration(legMinutes(first)),
    });
  const usual = first?.kind === 'drive' && minutesBetween(plan.leaveAt, plan.arriveAt);
  const road = first?.line && words.name({ name: first.line, nameEn: first.lineEn });
  return dotted(
    wayText(plan, words),
    !!usual && usual < plan.travelMinutes && t('detail.usually', { duration: duration(usual) }),
    distanceText(first?.meters),
    road && t('detail.via', { road }),
  );
}

function rideStep(ride: Leg, words: Words): Step {
  const { t, clock, name } = words;
  const lateBy = Math.round((ride.delaySeconds ?? 0) / 60);
  return {
    at: Date.parse(ride.departAt),
    approximate: ride.approximate,
    mark: { ride },
    title: t('detail.board', { line: lineText(ride, words), stop: name(ride.from) }),
    notes: dotted(
      directionText(ride, words),
      !!ride.stops &&
        t(ride.kind === 'rail' ? 'detail.stations' : 'detail.stops', { count: ride.stops }),
      ride.boardAt && t('detail.door', { door: ride.boardAt }),
      lateBy > 0 &&
        t('detail.delayed', {
          duration: words.duration(lateBy),
          time: clock(dueAt(ride)),
        }),
    ),
  };
}

/** Getting off, and then changing or going on to the door. */
function alightStep(ride: Leg, after: Leg[], words: Words): Step {
  const { t, duration } = words;
  const isChange = after.some(isRide);
  const onward = after[0] && !isRide(after[0]) ? after[0] : undefined;
  const minutes = onward && {
    duration: duration(legMinutes(onward, isChange ? undefined : after.at(-1)?.arriveAt)),
  };
  return {
    at: Date.parse(ride.arriveAt),
    approximate: ride.approximate,
    mark: { icon: isChange ? 'swap-horizontal' : 'walk', tone: 'neutral' },
    title: t(isChange ? 'detail.change' : 'detail.getOff', { stop: words.name(ride.to) }),
    notes: minutes
      ? dotted(
          onward.from.exit && t('detail.exit', { exit: onward.from.exit }),
          t(onward.kind === 'walk' ? 'detail.walk' : 'detail.estimatedRest', minutes),
        )
      : isChange
        ? t('detail.samePlatform')
        : '',
  };
}

/** The plan from the first alert to the door, as a person follows it. */
export function stepsOf(plan: Plan, words: Words): Step[] {
  const { t, duration } = words;
  const { start, choices } = plan.occurrence;
  const getReady: Step = {
    at: plan.prepStartAt,
    mark: { icon: 'hanger', tone: 'warning' },
    title: t('detail.getReady'),
    notes: dotted(t(`common.level.${choices.level}`), duration(plan.prepMinutes)),
  };
  const fiveLeft: Step = {
    at: plan.leaveAt - LEAVE_WARNING,
    mark: { icon: 'bell-outline', tone: 'neutral' },
    title: t('detail.fiveLeft'),
    notes: choices.bring.join(', ') || t('detail.fiveLeftHint'),
  };
  const before = (plan.prepMinutes > 0 ? [getReady, fiveLeft] : [fiveLeft]).sort(
    (a, b) => a.at - b.at,
  );
  const finish = { icon: 'flag-checkered', tone: 'success' } as const;
  if (hasNoJourney(plan)) {
    const notes = t(plan.source === 'samePlace' ? 'detail.alreadyThere' : 'detail.travelUnknown');
    return [...before, { at: start, mark: finish, title: t('common.starts'), notes }];
  }

  const legs = plan.route?.legs ?? [];
  const spare = minutesBetween(plan.arriveAt, start);
  return [
    ...before,
    {
      at: plan.leaveAt,
      mark: { icon: 'door-open', tone: 'accent' },
      title: t('detail.leave', { origin: originText(plan, words) }),
      notes: leavingNotes(plan, words),
    },
    ...legs.flatMap((leg, index) =>
      isRide(leg) ? [rideStep(leg, words), alightStep(leg, legs.slice(index + 1), words)] : [],
    ),
    {
      at: plan.arriveAt,
      approximate: isEstimate(plan) || legs.some((leg) => isRide(leg) && leg.approximate),
      mark: finish,
      title: t('detail.arrive'),
      notes: spare > 0 ? t('detail.spare', { duration: duration(spare) }) : t('detail.noSpare'),
    },
  ];
}

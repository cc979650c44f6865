import type { TripQuery } from '@/domain/answers';
import { isEstimate, lookUpTravel, type Plan } from '@/domain/plan';
import { MINUTE } from '@/domain/time';
import { MODES, type Mode } from '@/domain/travel';
import { useWords } from '@/stores/hooks';
import { useAnswersFor, usePlanInputs } from '@/stores/planHooks';

/** How long each mode would take. Null while the server is being asked. */
export function useModeMinutes(plan: Plan | undefined): (mode: Mode) => string | null | undefined {
  const { t, duration } = useWords();
  const inputs = usePlanInputs();
  const tripBy = (mode: Mode): TripQuery | undefined =>
    plan && plan.source !== 'samePlace'
      ? {
          origin: plan.origin,
          destination: plan.occurrence.place,
          mode,
          anchor: 'arriveBy',
          time: plan.leaveAt + plan.travelMinutes * MINUTE,
        }
      : undefined;
  const isWaiting = useAnswersFor(MODES.map(tripBy));

  return (mode) => {
    const trip = tripBy(mode);
    if (!trip) return undefined;
    if (isWaiting(trip)) return null;
    const travel = lookUpTravel(trip, inputs);
    if (travel.source === 'outOfReach') return t('editor.outOfReach');
    if (travel.route?.caveat === 'noService') return t('editor.noService');
    const value = duration(travel.travelMinutes);
    return isEstimate(travel) ? t('editor.roughly', { value }) : value;
  };
}

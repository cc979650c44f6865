import { useQueries, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useCallback, useDeferredValue, useEffect, useMemo, useSyncExternalStore } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { tripKey, type TripQuery } from '@/domain/answers';
import { nextStep, type NextStep } from '@/domain/nextStep';
import { splitOccurrenceId } from '@/domain/occurrences';
import { planFor, type Plan, type PlanInputs } from '@/domain/plan';
import { currentStatus, type Progress, type Status } from '@/domain/status';
import type { Instant } from '@/domain/time';
import type { Routes } from '@/services/planner/routes';
import { useCore, useNow, useOnline } from './hooks';

/** Redraws a turn after the store changes, so that no screen holds up the alerts of a save. */
function useAfterAlerts<T>(store: StoreApi<T>): T {
  const subscribe = useCallback(
    (redraw: () => void) => store.subscribe(() => setTimeout(redraw)),
    [store],
  );
  return useSyncExternalStore(subscribe, store.getState);
}

export const usePlanInputs = (): PlanInputs => useAfterAlerts(useCore().plans.inputs);

/** For screens with much to draw, so that a tap need not wait while answers arrive. */
export const useDeferredInputs = (): PlanInputs => useDeferredValue(usePlanInputs());

/** Reads the stored months around a span, for as long as a screen shows it. */
export function useLoadedSpan(from: Instant, to: Instant): void {
  const { plans, track } = useCore();
  useEffect(() => void track(plans.load(from, to)), [plans, track, from, to]);
}

export function usePlan(occurrenceId: string): Plan | undefined {
  const { plans, track } = useCore();
  const inputs = usePlanInputs();
  useEffect(() => void track(plans.find(occurrenceId)), [plans, track, occurrenceId]);
  return useMemo(() => {
    const { appointmentId, originalDay } = splitOccurrenceId(occurrenceId);
    const appointment = inputs.appointments.find(({ id }) => id === appointmentId);
    return appointment && planFor(inputs, appointment, originalDay);
  }, [inputs, occurrenceId]);
}

type Trips = (TripQuery | null | undefined)[];

function useUnanswered(trips: Trips): TripQuery[] {
  const answers = useStore(useCore().routes.answers);
  const online = useOnline();
  const missing = trips.filter(
    (trip): trip is TripQuery => online && !!trip && !answers.exact(trip),
  );
  return [...new Map(missing.map((trip) => [tripKey(trip), trip])).values()];
}

function askingAbout(trips: TripQuery[], routes: Routes): UseQueryOptions<null> {
  return {
    queryKey: ['routes', ...trips.map(tripKey)],
    async queryFn() {
      if ((await routes.fetch(trips)).length > 0) throw new Error('A trip got no answer');
      return null;
    },
    enabled: trips.length > 0,
    gcTime: 0,
  };
}

/** Asks the server about each trip that has no answer yet, and says which are still waiting. */
export function useAnswersFor(trips: Trips): (trip: TripQuery | null) => boolean {
  const { routes } = useCore();
  const missing = useUnanswered(trips);
  const results = useQueries({ queries: missing.map((trip) => askingAbout([trip], routes)) });
  return (trip) =>
    !!trip &&
    missing.some((it, index) => tripKey(it) === tripKey(trip) && results[index].isPending);
}

/** The same for a whole day, which is drawn again once and not for each answer. */
export function useAnswersTogether(trips: Trips): void {
  useQuery({ ...askingAbout(useUnanswered(trips), useCore().routes), notifyOnChangeProps: [] });
}

export function useStatusOf(): (plan: Plan) => Status {
  const rows = useStore(useCore().statuses.table.store, (state) => state.rows);
  const now = useNow();
  return useCallback(
    ({ occurrence }) => currentStatus(rows.get(occurrence.id)?.value, occurrence, now),
    [rows, now],
  );
}

export function useProgress(occurrenceId = ''): Progress | undefined {
  return useStore(useCore().statuses.table.store, ({ rows }) => rows.get(occurrenceId)?.value);
}

/** Null until the planner's first run. */
export function useNextStep(): NextStep | undefined | null {
  const { plans } = useAfterAlerts(useCore().planner.window);
  const statusOf = useStatusOf();
  const now = useNow();
  return useMemo(() => plans && nextStep(plans, statusOf, now), [plans, statusOf, now]);
}

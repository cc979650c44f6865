import { createContext, use, useEffect, useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { HOUR, type Day, type Instant } from '@/domain/time';
import type { TabRoutes } from '@/navigation/routes';
import { useCore, useToday } from '@/stores/hooks';

/** Today is kept as no day at all, so that the screen turns over at midnight. */
type Shown = NonNullable<TabRoutes['Today']> & { isScrolled?: boolean };

export type ShownDayStore = StoreApi<Shown>;

/** It holds a store, so that another day redraws only the parts that show it. */
export const ShownDayContext = createContext(createStore<Shown>(() => ({})));

/** Starts from what another screen asked for, and returns to the present as time overtakes that. */
export function useShownDayStore(asked: TabRoutes['Today']): ShownDayStore {
  const { device } = useCore();
  const store = useMemo(() => createStore<Shown>(() => asked ?? {}), [asked]);
  useEffect(
    () =>
      device.subscribe((next, before) => {
        const { today } = next;
        const { day = today } = store.getState();
        const isNewDay = today !== before.today;
        const isNewHour = Math.floor(next.now / HOUR) !== Math.floor(before.now / HOUR);
        if (isNewDay ? day <= today : isNewHour && day === today) store.setState({}, true);
      }),
    [device, store],
  );
  return store;
}

const dayIn = ({ day }: Shown): Day | undefined => day;

export function useShownDay(): { day: Day; today: Day } {
  const today = useToday();
  return { day: useStore(use(ShownDayContext), dayIn) ?? today, today };
}

export const useFocusAt = (): Instant | undefined =>
  useStore(use(ShownDayContext), ({ focusAt }) => focusAt);

export function useShowDay(): (choose: (shown: Day) => Day) => void {
  const today = useToday();
  const store = use(ShownDayContext);
  return (choose) => {
    const chosen = choose(store.getState().day ?? today);
    const day = chosen === today ? undefined : chosen;
    if (day !== store.getState().day) store.setState({ day }, true);
  };
}

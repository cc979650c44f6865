import { createContext, use, useEffect, useMemo } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import { dayOf, HOUR, type Day, type Instant } from '@/domain/time';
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
        const today = dayOf(next.now, next.zone);
        const { day = today } = store.getState();
        const isNewDay = today !== dayOf(before.now, before.zone);
        const isNewHour = Math.floor(next.now / HOUR) !== Math.floor(before.now / HOUR);
        if (isNewDay ? day <= today : isNewHour && day === today) store.setState({}, true);
      }),
    [device, store],
  );
  return store;
}

export function useShownDay(): { day: Day; focusAt?: Instant } {
  const today = useToday();
  const store = use(ShownDayContext);
  return {
    day: useStore(store, ({ day }) => day ?? today),
    focusAt: useStore(store, ({ focusAt }) => focusAt),
  };
}

export function useShowDay(): (choose: (shown: Day) => Day) => void {
  const today = useToday();
  const store = use(ShownDayContext);
  return (choose) => {
    const chosen = choose(store.getState().day ?? today);
    const day = chosen === today ? undefined : chosen;
    if (day !== store.getState().day) store.setState({ day }, true);
  };
}

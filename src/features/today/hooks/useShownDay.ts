import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Day, Instant } from '@/domain/time';
import type { TabRoutes } from '@/navigation/routes';
import { useToday } from '@/stores/hooks';

/** Today is kept as no day at all, so that the screen turns over at midnight. */
type Shown = NonNullable<TabRoutes['Today']> & { isScrolled?: boolean };

export const createShownDay = (asked: Shown = {}): StoreApi<Shown> => createStore(() => asked);

/** It holds a store, so that another day redraws only the parts that show it. */
export const ShownDayContext = createContext(createShownDay());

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

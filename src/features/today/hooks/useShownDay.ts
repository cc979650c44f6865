import { createContext, use } from 'react';
import { createStore, useStore, type StoreApi } from 'zustand';
import type { Day, Instant } from '@/domain/time';
import type { TabRoutes } from '@/navigation/routes';
import { useToday } from '@/stores/hooks';

/** Today is kept as no day at all, so that the screen turns over at midnight. */
type Shown = NonNullable<TabRoutes['Today']>;

export const createShownDay = (asked: Shown = {}): StoreApi<Shown> => createStore(() => asked);

/** It holds a store, so that another day redraws only the parts that show it. */
export const ShownDayContext = createContext(createShownDay());

export function useShownDay(): { day: Day; focusAt?: Instant } {
  const today = useToday();
  const { day = today, focusAt } = useStore(use(ShownDayContext));
  return { day, focusAt };
}

export function useShowDay(): (choose: (shown: Day) => Day) => void {
  const today = useToday();
  const store = use(ShownDayContext);
  return (choose) => {
    const chosen = choose(store.getState().day ?? today);
    store.setState({ day: chosen === today ? undefined : chosen }, true);
  };
}

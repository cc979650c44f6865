import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Base } from '@/services/base';

export type LinkStore = StoreApi<{ waiting: string | null }>;

/** A link from an alert, a widget or another app waits here until there is a screen to show it. */
export function createLinkStore({ platform }: Base): LinkStore {
  const store = createStore<{ waiting: string | null }>(() => ({ waiting: null }));
  platform.linking.addEventListener('url', ({ url }) => store.setState({ waiting: url }));

  return store;
}

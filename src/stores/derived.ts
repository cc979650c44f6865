import { createStore, type StoreApi } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

interface Source {
  subscribe(listener: () => void): unknown;
}

/** A store computed from others. It changes only when one of its fields does. */
export function derived<T>(sources: Source[], compute: () => T): StoreApi<T> {
  const store = createStore(compute);
  for (const source of sources) {
    source.subscribe(() => {
      const next = compute();
      if (!shallow(store.getState(), next)) store.setState(next, true);
    });
  }
  return store;
}

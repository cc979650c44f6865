import { createStore, type StoreApi } from 'zustand/vanilla';
import { dayOf, type Day, type Instant } from '@/domain/time';
import type { Platform } from '@/services/platform';

export interface DeviceState {
  /** Moves once a minute. It is for drawing; anything that is recorded reads the clock. */
  now: Instant;
  today: Day;
  zone: string;
  languageCode: string;
  fontScale: number;
  online: boolean;
  /** The app is on screen. */
  active: boolean;
  /** Reads the clock again, for a process that wakes after sleeping. */
  refresh(): void;
}

export function createDeviceStore(platform: Platform): StoreApi<DeviceState> {
  const { clock, appState, network } = platform;
  const surroundings = (): Pick<
    DeviceState,
    'now' | 'today' | 'zone' | 'languageCode' | 'fontScale'
  > => ({
    now: clock.now(),
    today: dayOf(clock.now(), clock.zone()),
    zone: clock.zone(),
    languageCode: platform.languageCode(),
    fontScale: platform.fontScale(),
  });
  const store = createStore<DeviceState>((set) => ({
    ...surroundings(),
    online: true,
    active: appState.currentState === 'active',
    refresh: () => set(surroundings()),
  }));
  clock.onTick(store.getState().refresh);
  appState.addEventListener('change', (state) =>
    store.setState({ ...surroundings(), active: state === 'active' }),
  );
  network.addEventListener(({ isConnected }) => store.setState({ online: isConnected !== false }));
  return store;
}

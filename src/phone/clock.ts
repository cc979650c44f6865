import { getCalendars } from 'expo-localization';
import { AppState } from 'react-native';
import { isZone, MINUTE, SEOUL } from '@/domain/time';
import type { Clock } from '@/services/platform';

export const clock: Clock = {
  now: () => Date.now(),
  // Asks the system, because Hermes keeps the zone that it started in.
  zone() {
    const [{ timeZone }] = getCalendars();
    return timeZone && isZone(timeZone) ? timeZone : SEOUL;
  },
  onTick(listener) {
    let timer: ReturnType<typeof setTimeout> | undefined;
    function waitForNextMinute(): void {
      clearTimeout(timer);
      if (AppState.currentState === 'background') return;
      timer = setTimeout(tick, MINUTE - (Date.now() % MINUTE));
    }
    function tick(): void {
      waitForNextMinute();
      listener();
    }
    // Timers stand still while the phone sleeps, and the time may have been set meanwhile.
    const appStates = AppState.addEventListener('change', waitForNextMinute);
    waitForNextMinute();
    return () => {
      clearTimeout(timer);
      appStates.remove();
    };
  },
};

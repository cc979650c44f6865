import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from '@/stores/hooks';

/** Whether the phone's calendars can be read, checked again on each return from its settings. */
export function useCalendarAccess(): boolean | undefined {
  const { device, importing, platform, track } = useCore();
  const followed = useStore(importing.calendars.followed);
  const [granted, setGranted] = useState<boolean>();
  useEffect(() => {
    const check = (): void =>
      void track(platform.calendar.getCalendarPermissions().then((it) => setGranted(it.granted)));
    check();
    return device.subscribe(({ active }, before) => active && !before.active && check());
  }, [device, followed, platform, track]);
  return granted;
}

import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import { useCore } from '@/stores/hooks';

/** Whether the phone's calendars can be read, checked again on each return from its settings. */
export function useCalendarAccess(): boolean | undefined {
  const { device, importing, platform, track } = useCore();
  const active = useStore(device, (state) => state.active);
  const followed = useStore(importing.calendars.followed);
  const [granted, setGranted] = useState<boolean>();
  useEffect(() => {
    if (active)
      void track(platform.calendar.getCalendarPermissions().then((it) => setGranted(it.granted)));
  }, [active, followed, platform, track]);
  return granted;
}

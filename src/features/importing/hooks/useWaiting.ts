import { useEffect, useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { listWaiting, type Waiting } from '@/domain/importing/waiting';
import { DAY } from '@/domain/time';
import { useCore, useNow } from '@/stores/hooks';

function useWaitingWithin(span: number): Waiting[] {
  const { importing } = useCore();
  const links = useStore(importing.links.store, ({ values }) => values);
  const places = useStore(importing.places.store, ({ rows }) => rows);
  const now = useNow();
  return useMemo(
    () => listWaiting(links, (key) => places.get(key)?.value, now, now + span),
    [links, places, now, span],
  );
}

export function countEvents(waiting: Waiting[]): number {
  return waiting.reduce((sum, { hidden, count }) => sum + (hidden ? 0 : count), 0);
}

/** Every location that has no place, soonest first. Undefined while they are being read. */
export function useWaiting(): Waiting[] | undefined {
  const { importing, track } = useCore();
  const [isLoaded, setLoaded] = useState(false);
  useEffect(() => void track(importing.load()).then(() => setLoaded(true)), [importing, track]);
  const waiting = useWaitingWithin(Infinity);
  return isLoaded ? waiting : undefined;
}

/** How many events of the next seven days get no alerts for want of a place. */
export function useWaitingThisWeek(): number {
  return countEvents(useWaitingWithin(7 * DAY));
}

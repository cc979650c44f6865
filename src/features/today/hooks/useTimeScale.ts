import { useMemo, useState } from 'react';
import { useStore } from 'zustand';
import { useHasRoomForHero } from '@/components/Headers';
import { HOUR, MINUTE, type Instant } from '@/domain/time';
import { useCore } from '@/stores/hooks';
import { useFontScale } from '@/theme/ThemeProvider';
import type { Block } from '../layout';

export interface TimeScale {
  hours: Instant[];
  /** Undefined on other days. */
  now?: Instant;
  yOf(instant: Instant): number;
  timeAt(y: number): Instant;
  /** Where to scroll: to what was just saved, to now, or to the next block if that is far off. */
  focusY: number;
}

const POINTS_PER_MINUTE = 1.7;
const LEAST_HOURS = 4;
const NEAR = 2.5 * HOUR;
const LEAD_IN = 20 * MINUTE;

function nowOrNextBlock(blocks: Block[], now: Instant): Instant {
  const next = blocks.find(({ to }) => to > now) ?? blocks.at(-1);
  return next && (next.to < now || next.from - now > NEAR) ? next.from : now;
}

/** It moves once an hour, so that the day does not slide away under a reader. */
function usePresent(blocks: Block[], now: Instant | undefined): Instant | undefined {
  const hour = now && blocks.length > 0 ? Math.floor(now / HOUR) : undefined;
  const fresh = { hour, at: now && nowOrNextBlock(blocks, now) };
  const [held, setHeld] = useState(fresh);
  if (held.hour !== hour) setHeld(fresh);
  return held.at;
}

interface Frame {
  dayStart: Instant;
  dayEnd: Instant;
  now?: Instant;
  focus?: Instant;
  perMinute: number;
}

/** Whole hours around the day's blocks, at one even scale. */
function timeScale(blocks: Block[], { dayStart, dayEnd, now, focus, perMinute }: Frame): TimeScale {
  const moments = [
    ...blocks.flatMap(({ from, to }) => [from, to]),
    now ?? blocks[0]?.from ?? dayStart,
  ];
  const first = dayStart + Math.floor((Math.min(...moments) - dayStart) / HOUR) * HOUR;
  const last = Math.min(dayEnd, Math.max(...moments, first + LEAST_HOURS * HOUR));
  const hours = Array.from(
    { length: Math.ceil((last - first) / HOUR) + 1 },
    (_, index) => first + index * HOUR,
  );
  const yOf = (instant: Instant): number => ((instant - first) / MINUTE) * perMinute;
  const timeAt = (y: number): Instant => first + (y / perMinute) * MINUTE;

  const focusY = Math.max(0, yOf((focus ?? first) - LEAD_IN));
  return { hours, now, yOf, timeAt, focusY };
}

export function useTimeScale(
  blocks: Block[],
  dayStart: Instant,
  dayEnd: Instant,
  asked?: Instant,
): TimeScale {
  const ifOnDay = (instant = -Infinity): Instant | undefined =>
    instant >= dayStart && instant < dayEnd ? instant : undefined;
  const now = useStore(useCore().device, (device) => ifOnDay(device.now));
  const focusAt = ifOnDay(asked);
  const perMinute = POINTS_PER_MINUTE * Math.max(1, useFontScale());
  const present = usePresent(blocks, now);
  // On a short screen, scrolling to the present would take the headline out of view.
  const pinsHeader = useHasRoomForHero();
  const focus = focusAt ?? (pinsHeader ? present : undefined);
  return useMemo(
    () => timeScale(blocks, { dayStart, dayEnd, now, focus, perMinute }),
    [blocks, dayStart, dayEnd, now, focus, perMinute],
  );
}

import { useMemo } from 'react';
import { useStore } from 'zustand';
import { useHasRoomForHero } from '@/components/Headers';
import { HOUR, MINUTE, type Instant } from '@/domain/time';
import { useCore } from '@/stores/hooks';
import { useFontScale } from '@/theme/ThemeProvider';
import type { Block } from '../layout';

export interface TimeScale {
  first: Instant;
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

interface Frame {
  dayStart: Instant;
  dayEnd: Instant;
  now?: Instant;
  focusAt?: Instant;
  perMinute: number;
  /** On a short screen the header scrolls away with the day, so the day opens at its top. */
  pinsHeader: boolean;
}

/** Whole hours around the day's blocks, at one even scale. */
function timeScale(
  blocks: Block[],
  { dayStart, dayEnd, now, focusAt, perMinute, pinsHeader }: Frame,
): TimeScale {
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

  const saved = blocks.find(({ plan }) => plan.occurrence.start === focusAt);
  const focus = saved?.from ?? (now === undefined ? first : nowOrNextBlock(blocks, now));
  const focusY = pinsHeader ? Math.max(0, yOf(focus - LEAD_IN)) : 0;
  return { first, hours, now, yOf, timeAt, focusY };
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
  const pinsHeader = useHasRoomForHero();
  return useMemo(
    () => timeScale(blocks, { dayStart, dayEnd, now, focusAt, perMinute, pinsHeader }),
    [blocks, dayStart, dayEnd, now, focusAt, perMinute, pinsHeader],
  );
}

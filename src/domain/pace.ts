import { LEVELS, MAX_PREP_MINUTES, type Level } from './appointment';
import { minutesBetween } from './late';
import type { Settings } from './settings';
import type { Progress } from './status';
import { MINUTE, type Instant } from './time';

export interface PaceSample {
  at: Instant;
  level: Level;
  planned: number;
  actual: number;
}

export interface Proposal {
  level: Level;
  minutes: number;
}

/** Two taps this close together were catching up, not reporting. */
const CATCHING_UP = 2 * MINUTE;
/** A tap this long after the start was remembered afterwards. */
const AFTERTHOUGHT = 45 * MINUTE;
const OVERRUN_LIMIT_MINUTES = 60;

const ENOUGH_SAMPLES = 3;
const RECENT_SAMPLES = 5;
const WORTH_CHANGING_MINUTES = 5;

function sampleOf({
  reachedAt,
  start,
  level,
  plannedPrepMinutes: planned,
}: Progress): PaceSample[] {
  const { preparing, moving, arrived = Infinity } = reachedAt;
  if (preparing === undefined || moving === undefined || planned === 0) return [];
  const actual = Math.round((moving - preparing) / MINUTE);
  const forgotToStart = moving - preparing < CATCHING_UP || actual < planned / 4;
  const forgotToLeave =
    arrived - moving < CATCHING_UP ||
    moving > start + AFTERTHOUGHT ||
    actual > planned + OVERRUN_LIMIT_MINUTES;
  return forgotToStart || forgotToLeave ? [] : [{ at: preparing, level, planned, actual }];
}

/** How long getting ready really took, oldest first. */
export function paceSamples(history: readonly Progress[]): PaceSample[] {
  return history.flatMap(sampleOf).sort((a, b) => a.at - b.at);
}

function median(values: number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return Math.round((sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2);
}

/** A level whose usual time is off its setting, and off any figure that the user has turned down. */
export function proposalFrom(
  samples: PaceSample[],
  levelMinutes: Settings['levelMinutes'],
  declined: Partial<Record<Level, number>>,
): Proposal | undefined {
  for (const level of LEVELS) {
    const recent = samples.filter((sample) => sample.level === level).slice(-RECENT_SAMPLES);
    if (recent.length < ENOUGH_SAMPLES) continue;
    const minutes = Math.min(MAX_PREP_MINUTES, median(recent.map(({ actual }) => actual)));
    const known = [levelMinutes[level], declined[level] ?? levelMinutes[level]];
    if (known.every((it) => Math.abs(it - minutes) >= WORTH_CHANGING_MINUTES))
      return { level, minutes };
  }
  return undefined;
}

export function punctuality(history: readonly Progress[]): { onTime: number; arrivals: number } {
  const delays = history.flatMap(({ start, reachedAt: { arrived } }) =>
    arrived === undefined || arrived > start + AFTERTHOUGHT ? [] : minutesBetween(start, arrived),
  );
  return { onTime: delays.filter((minutes) => minutes <= 0).length, arrivals: delays.length };
}

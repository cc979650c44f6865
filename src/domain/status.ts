import { z } from 'zod';
import { levelSchema } from './appointment';
import type { Occurrence } from './occurrences';
import { HOUR, type Instant } from './time';

export const STATUSES = ['idle', 'preparing', 'moving', 'arrived'] as const;
export const statusSchema = z.enum(STATUSES);
export type Status = z.infer<typeof statusSchema>;

/** How far the user has come on one occurrence. */
export const progressSchema = z.object({
  occurrenceId: z.string(),
  /** The occurrence's start when this was recorded. */
  start: z.number(),
  status: statusSchema,
  statusAt: z.number(),
  /** The expected arrival that friends see. */
  eta: z.number().nullable(),
  /** When each step was reached. This and the rest stay on the phone. */
  reachedAt: z.partialRecord(statusSchema, z.number()),
  level: levelSchema,
  plannedPrepMinutes: z.number(),
  packed: z.array(z.string()),
});
export type Progress = z.infer<typeof progressSchema>;

export function hasReached(status: Status, step: Status): boolean {
  return STATUSES.indexOf(status) >= STATUSES.indexOf(step);
}

export function stepFrom(status: Status, steps: 1 | -1): Status | undefined {
  return STATUSES[STATUSES.indexOf(status) + steps];
}

/** Someone on the way stays so when the start shifts a little. A larger move is a new trip. */
export function isSameTrip(recorded: { start: Instant }, occurrence: Occurrence): boolean {
  return Math.abs(recorded.start - occurrence.start) < HOUR;
}

export function currentStatus(
  recorded: Pick<Progress, 'status' | 'start'> | undefined,
  occurrence: Occurrence,
  now: Instant,
): Status {
  return recorded && now < occurrence.end && isSameTrip(recorded, occurrence)
    ? recorded.status
    : 'idle';
}

/** May skip steps. A repeated or late action changes nothing. */
export function advanced(progress: Progress, status: Status, now: Instant): Progress {
  if (hasReached(progress.status, status)) return progress;
  return {
    ...progress,
    status,
    statusAt: now,
    reachedAt: { ...progress.reachedAt, [status]: now },
  };
}

export function steppedBack(progress: Progress, now: Instant): Progress {
  const status = stepFrom(progress.status, -1);
  if (!status) return progress;
  const { [progress.status]: undone, ...reachedAt } = progress.reachedAt;
  return { ...progress, status, statusAt: now, eta: null, reachedAt };
}

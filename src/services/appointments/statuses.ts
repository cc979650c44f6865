import { isAttending } from '@/domain/appointment';
import { arrivalIfLeaving, leavingAt } from '@/domain/late';
import type { Plan } from '@/domain/plan';
import {
  advanced,
  currentStatus,
  isSameTrip,
  progressSchema,
  steppedBack,
  type Progress,
  type Status,
} from '@/domain/status';
import type { Instant } from '@/domain/time';
import type { Base } from '../base';
import type { Plans } from '../planner/plans';
import type { Routes } from '../planner/routes';
import type { Table } from '../storage/table';

export interface Statuses {
  /** By occurrence id. */
  table: Table<Progress>;
  of(plan: Plan): Status;
  advance(plan: Plan, status: Status): Promise<void>;
  /** Undoes `from`, so that a double tap goes back one step and not two. */
  stepBack(plan: Plan, from: Status): Promise<void>;
  announceArrival(plan: Plan, eta: Instant): Promise<void>;
  setPacked(plan: Plan, thing: string, packed: boolean): Promise<void>;
  /** Keeps a status when its date moves to another record, as when a series splits. */
  carryOver(fromOccurrenceId: string, toOccurrenceId: string): Promise<void>;
}

export function createStatuses(base: Base, plans: Plans, routes: Routes): Statuses {
  const { clock } = base.platform;
  const table = base.db.table({
    name: 'progress',
    schema: progressSchema,
    datedAt: ({ start }) => start,
    syncDepth: 1,
  });

  function change(plan: Plan, how: (progress: Progress, now: Instant) => Progress): Promise<void> {
    const { occurrence } = plan;
    return table.update(occurrence.id, (stored) => {
      const now = clock.now();
      if (now >= occurrence.end || !isAttending(occurrence.appointment)) return stored;
      const planned = {
        start: occurrence.start,
        level: occurrence.choices.level,
        plannedPrepMinutes: plan.prepMinutes,
      };
      const soFar: Omit<Progress, keyof typeof planned> =
        stored && isSameTrip(stored, occurrence)
          ? stored
          : {
              occurrenceId: occurrence.id,
              status: 'idle',
              statusAt: now,
              eta: null,
              reachedAt: {},
              packed: [],
            };
      return how({ ...soFar, ...planned }, now);
    });
  }

  async function refineArrival(plan: Plan, leftAt: Instant): Promise<void> {
    const trip = leavingAt(plan, leftAt);
    if (!trip || (await routes.fetch([trip])).length > 0) return;
    const route = routes.answers.getState().exact(trip)?.route;
    const current = route && (await plans.find(plan.occurrence.id));
    if (!current) return;
    await change(current, (progress) =>
      progress.status === 'moving' && progress.statusAt === leftAt
        ? { ...progress, eta: Date.parse(route.arriveAt) }
        : progress,
    );
  }

  return {
    table,
    of: ({ occurrence }) => currentStatus(table.get(occurrence.id), occurrence, clock.now()),
    advance: (plan, status) =>
      change(plan, (progress, now) => {
        const next = advanced(progress, status, now);
        if (next === progress || status === 'preparing') return next;
        if (status === 'arrived') return { ...next, eta: null };
        void base.track(refineArrival(plan, now));
        return { ...next, eta: arrivalIfLeaving(plan, now) };
      }),
    stepBack: (plan, from) =>
      change(plan, (progress, now) =>
        progress.status === from ? steppedBack(progress, now) : progress,
      ),
    announceArrival: (plan, eta) => change(plan, (progress) => ({ ...progress, eta })),
    setPacked: (plan, thing, packed) =>
      change(plan, (progress) => ({
        ...progress,
        packed: [...progress.packed.filter((it) => it !== thing), ...(packed ? [thing] : [])],
      })),
    carryOver: (from, occurrenceId) =>
      table.updateMany([from, occurrenceId], () => {
        const progress = table.get(from);
        if (!progress || from === occurrenceId) return [];
        return [
          [from, undefined],
          [occurrenceId, { ...progress, occurrenceId }],
        ];
      }),
  };
}

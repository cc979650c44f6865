import type { StoreApi } from 'zustand/vanilla';
import { occurrenceOn, splitOccurrenceId } from '@/domain/occurrences';
import { PLAN_CONTEXT, planFor, type Plan, type PlanInputs } from '@/domain/plan';
import { DAY, type Instant } from '@/domain/time';
import { derived } from '@/stores/derived';
import type { Appointments } from '../appointments/appointments';
import type { Base } from '../base';
import type { Routes } from './routes';

export interface Plans {
  /** All that a plan is derived from. It holds the months that have been loaded. */
  inputs: StoreApi<PlanInputs>;
  /** Reads the months that plans for this time depend on. */
  load(from: Instant, to: Instant): Promise<void>;
  find(occurrenceId: string): Promise<Plan | undefined>;
}

/** Records are filed by their own zone's date, and can run into the next day. */
const LOAD_MARGIN = PLAN_CONTEXT + 3 * DAY;

export function createPlans(
  { settings, device }: Base,
  { table }: Appointments,
  routes: Routes,
): Plans {
  const inputs = derived<PlanInputs>([table.store, settings.store, routes.answers, device], () => ({
    appointments: table.values(),
    settings: settings.store.getState(),
    answers: routes.answers.getState(),
    zone: device.getState().zone,
    online: device.getState().online,
  }));
  const load: Plans['load'] = (from, to) => table.loadBetween(from - LOAD_MARGIN, to + LOAD_MARGIN);
  return {
    inputs,
    load,
    async find(occurrenceId) {
      const { appointmentId, originalDay } = splitOccurrenceId(occurrenceId);
      const appointment = await table.fetch(appointmentId);
      const occurrence = appointment && occurrenceOn(appointment, originalDay);
      if (!occurrence) return undefined;
      await load(occurrence.start, occurrence.start);
      return planFor(inputs.getState(), appointment, originalDay);
    },
  };
}

import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { levelSchema } from '@/domain/appointment';
import {
  paceSamples,
  proposalFrom,
  punctuality,
  type PaceSample,
  type Proposal,
} from '@/domain/pace';
import { DAY } from '@/domain/time';
import { derived } from '@/stores/derived';
import type { Base } from '../base';
import type { Statuses } from './statuses';

const LOOK_BACK = 60 * DAY;

export interface PaceReport {
  samples: PaceSample[];
  proposal?: Proposal;
  onTime: number;
  arrivals: number;
}

/** Learnt from the user's own status times, which never leave the phone. */
export interface Pace {
  report: StoreApi<PaceReport>;
  load(): Promise<void>;
  accept(proposal: Proposal): Promise<void>;
  decline(proposal: Proposal): Promise<void>;
}

export function createPace({ db, settings, platform: { clock } }: Base, { table }: Statuses): Pace {
  const declined = db.cell({
    name: 'declinedPace',
    schema: z.partialRecord(levelSchema, z.number()),
    initial: {},
  });
  return {
    report: derived([table.store, declined.table.store, settings.store], () => {
      const history = table.values().filter(({ start }) => start > clock.now() - LOOK_BACK);
      const samples = paceSamples(history);
      const proposal = proposalFrom(samples, settings.get().levelMinutes, declined.get());
      return { samples, proposal, ...punctuality(history) };
    }),
    load: () => table.loadBetween(clock.now() - LOOK_BACK, clock.now()),
    accept: ({ level, minutes }) => settings.setLevelMinutes(level, minutes),
    decline: ({ level, minutes }) => declined.update((others) => ({ ...others, [level]: minutes })),
  };
}

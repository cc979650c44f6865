import type { Appointment } from '@/domain/appointment';
import { planImport, type Step } from '@/domain/importing/plan';
import {
  linkSchema,
  placeMemorySchema,
  windowAt,
  type Batch,
  type Link,
  type PlaceMemory,
  type SourceContext,
} from '@/domain/importing/source';
import { defaultChoices } from '@/domain/settings';
import type { Base } from '../base';
import { createSerial } from '../serial';
import type { Table } from '../storage/table';
import { pause, runJob, stretch, type Watch } from './pacing';

/** Small enough that one write fits in a frame or two, and its journal in one stored value. */
const WRITE_BATCH = 100;

/** What imports have seen and decided, and the one way in which they change appointments. */
export interface Ledger {
  links: Table<Link>;
  places: Table<PlaceMemory>;
  load(): Promise<void>;
  context(): Promise<SourceContext>;
  plan(batch: Batch, watch?: Watch): Promise<Step[]>;
  /** Plans again in its turn, so committing a batch twice changes nothing more. */
  commit(batch: () => Batch, options?: Watch & { restore?: boolean }): Promise<Step[]>;
}

export function createLedger(
  { db, platform, settings, words }: Base,
  appointments: Table<Appointment>,
): Ledger {
  const { clock, crypto } = platform;
  const serial = createSerial();
  const links = db.table({
    name: 'importLinks',
    schema: linkSchema,
    datedAt: ({ event }) => (event.repeat ? undefined : Date.parse(event.when.day)),
  });
  const places = db.table({
    name: 'importPlaces',
    schema: placeMemorySchema,
    // Only the hidden ones matter before an import runs.
    datedAt: ({ hidden, decidedAt }) => (hidden ? undefined : decidedAt),
  });

  async function load(): Promise<void> {
    await links.loadAll();
    await places.loadAll();
  }

  async function plan(batch: Batch, watch?: Watch, restore = false): Promise<Step[]> {
    await load();
    await appointments.loadAll();
    const stored = {
      ...windowAt(clock.now(), clock.zone()),
      appointments: appointments.values(),
      links: links.values(),
      recall: (placeKey: string) => places.get(placeKey),
      defaults: defaultChoices(settings.get()),
      uuid: crypto.randomUUID(),
      restore,
    };
    return runJob(planImport(batch, stored), watch);
  }

  // Appointments go first: a link whose appointment is missing would read as the user's delete.
  async function write(steps: Step[]): Promise<void> {
    const writes = steps.flatMap((step) => step.write ?? []);
    await appointments.updateMany(
      writes.map(({ id }) => id),
      () =>
        writes.map(({ id, change }) => {
          const next = change(appointments.get(id));
          return [id, next && { ...next, savedAt: clock.now() }];
        }),
    );
    const entries = steps.flatMap((step) => step.links);
    await links.updateMany(
      entries.map(([key]) => key),
      () => entries,
    );
  }

  return {
    links,
    places,
    load,
    plan,
    async context() {
      await load();
      return {
        ...windowAt(clock.now(), clock.zone()),
        untitled: words.getState().t('importing.untitled'),
        lastSeen: (key) => links.get(key)?.event,
      };
    },
    commit: (batch, { restore, ...watch } = {}) =>
      serial(async () => {
        const steps = await plan(batch(), stretch(watch, 0, 0.1), restore);
        const changes = steps
          .filter((step) => step.write || step.links.length > 0)
          .sort(
            (a, b) =>
              Number(a.event.when.day > b.event.when.day) -
              Number(a.event.when.day < b.event.when.day),
          );
        for (let index = 0; index < changes.length; index += WRITE_BATCH) {
          if (index > 0) await pause();
          // Signing out erases everything, and the rest of this import must not outlive that.
          if (!settings.get().home) break;
          stretch(watch, 0.1, 1).onProgress?.(index / changes.length);
          await write(changes.slice(index, index + WRITE_BATCH));
        }
        return steps;
      }),
  };
}

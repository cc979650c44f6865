import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { participantDocSchema, paths, type ParticipantDoc } from '@/api/schemas/documents';
import type { Occurrence } from '@/domain/occurrences';
import { HOUR, type Instant } from '@/domain/time';
import { derived } from '@/stores/derived';
import type { Appointments } from '../appointments/appointments';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import type { Planner } from '../planner/planner';
import { coalesce } from '../serial';
import { sharedDocIn } from '../sync/appointmentMapping';
import { ignoreOutage, type Cloud } from '../sync/cloud';
import { READ_BY_ID } from '../sync/mirror';
import { isReadable } from '../sync/readable';
import type { Sync } from '../sync/sync';
import { companionsOf, type Companion } from './companions';

export interface Company {
  companions: Companion[];
  /** When the phone last heard, if it is not hearing now. */
  lastSeenAt?: Instant;
}

export interface Rosters {
  store: StoreApi<{ companyAt(occurrence: Occurrence, now: Instant): Company }>;
  /** Reads what is stored about an appointment's people. */
  load(appointmentId: string): Promise<unknown>;
  /** Keeps an appointment live while a screen shows it, however far off it is. */
  watch(appointmentId: string): () => void;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  sync: Sync;
  appointments: Appointments;
  planner: Planner;
}

const rosterSchema = z.object({ participants: z.array(participantDocSchema), seenAt: z.number() });

/** Nobody starts getting ready earlier than this before an appointment. */
const NEAR = 12 * HOUR;

function isNear({ start, end }: Occurrence, now: Instant): boolean {
  return start - NEAR <= now && now < end;
}

/** Friends' answers and statuses, live for what is near or on screen, and stored for offline. */
export function createRosters(base: Base, parts: Parts): Rosters {
  const { cloud, session, sync, appointments, planner } = parts;
  const { clock } = base.platform;
  const table = base.db.table({
    name: 'rosters',
    schema: rosterSchema,
    datedAt: READ_BY_ID,
    isCache: true,
  });
  const live = createStore<Record<string, boolean>>(() => ({}));
  const listeners = new Map<string, () => void>();
  const doubted = new Set<string>();
  const onScreen = new Set<{ id: string }>();

  const load = (id: string): Promise<unknown> =>
    Promise.all([sync.copies.fetch(id), table.fetch(id)]);

  function listen(id: string, user: User): void {
    let heard: ParticipantDoc[] | undefined;
    function remember(isLive: boolean): void {
      const roster = heard && { participants: heard, seenAt: clock.now() };
      if (!roster) return;
      live.setState({ [id]: isLive });
      const storing = session.storeFor(user, () => table.update(id, () => roster));
      void base.track(storing.catch(ignoreOutage));
    }
    function stop(): void {
      listeners.delete(id);
      unsubscribe();
      remember(false);
    }
    const unsubscribe = cloud.watch(paths.participants(id), {
      lost() {
        stop();
        if (doubted.has(id) || !sync.connection.state.getState().user) return;
        // The user may have been taken out of it, which a fresh connection will tell.
        doubted.add(id);
        sync.connection.close();
        void sync.exchange();
      },
      next(docs) {
        doubted.delete(id);
        const before = table.get(id)?.participants ?? [];
        heard = docs.flatMap(
          ({ path, data }) =>
            participantDocSchema.safeParse(data).data ??
            before.filter(({ profileId }) => path === paths.participant(id, profileId)),
        );
        remember(docs.every(isReadable));
      },
    });
    listeners.set(id, stop);
  }

  const adjust = coalesce(async () => {
    const near = (planner.window.getState().plans ?? [])
      .filter(({ occurrence }) => isNear(occurrence, clock.now()))
      .map(({ occurrence }) => occurrence.appointment);
    const ids = [...near, ...onScreen].map(({ id }) => id);
    await Promise.all(ids.map(load));

    const { user } = sync.connection.state.getState();
    const isShared = (id: string): boolean =>
      !!appointments.table.get(id) &&
      Object.keys(sharedDocIn(sync.copies.get(id), id)?.names ?? {}).length > 0;
    const wanted = new Set(user && base.device.getState().active ? ids.filter(isShared) : []);
    for (const [id, stop] of listeners) if (!wanted.has(id)) stop();
    for (const id of wanted) if (user && !listeners.has(id)) listen(id, user);
  });

  function follow(): void {
    if (session.get().uid || listeners.size > 0) void base.track(adjust());
  }
  for (const source of [sync.connection.state, sync.copies.store, planner.window, base.device]) {
    source.subscribe(follow);
  }

  return {
    load,
    store: derived([table.store, sync.copies.store, live, session.store], () => ({
      companyAt(occurrence, now) {
        const { id } = occurrence.appointment;
        const { participants = [], seenAt } = table.get(id) ?? {};
        const shared = sharedDocIn(sync.copies.get(id), id);
        const known = { shared, participants, uid: session.get().uid };
        return {
          companions: companionsOf(known, occurrence, now),
          lastSeenAt: live.getState()[id] ? undefined : seenAt,
        };
      },
    })),
    watch(id) {
      const viewer = { id };
      onScreen.add(viewer);
      follow();
      return () => {
        onScreen.delete(viewer);
        follow();
      };
    },
  };
}

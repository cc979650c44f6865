import { ApiError } from '@/api/client';
import type { SharingRequest } from '@/api/schemas/social';
import type { Appointment, Choices } from '@/domain/appointment';
import { metersBetween } from '@/domain/geo';
import {
  occurrenceOn,
  occurrencesBetween,
  splitOccurrenceId,
  type Occurrence,
} from '@/domain/occurrences';
import type { Place } from '@/domain/place';
import { partsOfSeries } from '@/domain/seriesParts';
import { DAY, type Instant } from '@/domain/time';
import type { Appointments } from '../appointments/appointments';
import type { Statuses } from '../appointments/statuses';
import type { Base } from '../base';
import { appointmentIdOf, everyChoiceMark, sharedDocIn } from '../sync/appointmentMapping';
import { UNREACHABLE, type Cloud } from '../sync/cloud';
import type { Sync } from '../sync/sync';

export interface Sharing {
  /** Uploads the appointment if need be, then invites. It needs a connection. */
  invite(appointmentId: string, friendIds: string[]): Promise<void>;
  /** From every part into which edits have split a series. */
  uninvite(appointmentId: string, friendId: string): Promise<void>;
  /** Answers are stored at once, and sent when they can be. */
  accept(appointmentId: string, choices?: Partial<Choices>): Promise<void>;
  decline(appointmentId: string): Promise<void>;
  /** Declines after accepting, in every part into which the owner's edits have split a series. */
  leave(appointmentId: string): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  sync: Sync;
  appointments: Appointments;
  statuses: Statuses;
}

const SEARCH_SPANS = [8 * DAY, 400 * DAY];

/** The first date of an appointment that is not over yet. */
export function nextOccurrence(appointment: Appointment, now: Instant): Occurrence | undefined {
  const from = Math.max(now, Date.parse(appointment.event.when.day) - DAY);
  for (const span of SEARCH_SPANS) {
    const [first] = occurrencesBetween([appointment], from, from + span);
    if (first) return first;
  }
  return undefined;
}

/** A search result for the same building can lie this far from where the user set their home. */
const HOME_METERS = 100;

export function isAtHome(place: Place | null | undefined, home: Place | null): boolean {
  return !!place && !!home && metersBetween(place, home) < HOME_METERS;
}

/** Whether guests would learn where the user lives, from any of its dates. */
export function revealsHome({ event, exceptions }: Appointment, home: Place | null): boolean {
  return [event, ...Object.values(exceptions)].some(({ place }) => isAtHome(place, home));
}

export function createSharing(base: Base, { cloud, sync, appointments, statuses }: Parts): Sharing {
  const { table } = appointments;

  /** One write, so that a series is never left in part. */
  function answer(ids: string[], state: 'accepted' | 'declined', chosen = {}): Promise<void> {
    return table.reviseRows(ids, (rows) =>
      ids.map((id) => {
        const row = rows.get(id);
        if (!row?.value.invite) return [id, row];
        const value: Appointment = {
          ...row.value,
          invite: { ...row.value.invite, state },
          choices: { ...row.value.choices, ...chosen },
          savedAt: base.platform.clock.now(),
        };
        const marks = ['invite.state', ...(state === 'accepted' ? everyChoiceMark(value) : [])];
        return [id, { ...row, value, unsynced: [...new Set([...row.unsynced, ...marks])] }];
      }),
    );
  }

  async function partsOf(id: string): Promise<string[]> {
    const record = await table.fetch(id);
    return record ? partsOfSeries(record, table.values()).map((part) => part.id) : [];
  }

  async function uninvite(id: string, friendId: string): Promise<void> {
    const remove = (appointmentId: string): Promise<unknown> =>
      cloud.call('sharing', {
        action: 'uninvite',
        appointmentId,
        friendId,
      } satisfies SharingRequest);
    await sync.identify();
    for (const other of (await partsOf(id)).filter((part) => part !== id)) {
      const shared = sharedDocIn(await sync.copies.fetch(other), other);
      if (shared?.deleted === false && shared.guestIds.includes(friendId)) await remove(other);
    }
    // Last, so that after a failure the guest is still there to be removed again.
    await remove(id);
  }

  // Someone who is on the way stays so when that date moves to another part of its series.
  sync.connection.onDocs(async (docs) => {
    if (!docs.some(({ path }) => appointmentIdOf(path))) return;
    for (const { occurrenceId } of statuses.table.values()) {
      const { appointmentId, originalDay } = splitOccurrenceId(occurrenceId);
      const former = table.get(appointmentId);
      if (!former || occurrenceOn(former, originalDay)) continue;
      const moved = partsOfSeries(former, table.values())
        .map((part) => occurrenceOn(part, originalDay))
        .find((occurrence) => occurrence?.originalDay === originalDay);
      if (moved && !statuses.table.get(moved.id)) await statuses.carryOver(occurrenceId, moved.id);
    }
  });

  return {
    async invite(appointmentId, friendIds) {
      if (!base.device.getState().online) throw new ApiError(UNREACHABLE);
      await table.reviseRows([appointmentId], (rows) => {
        const row = rows.get(appointmentId);
        return row ? [[appointmentId, { ...row, sent: true }]] : [];
      });
      sync.endUndo();
      await sync.flush();
      const request: SharingRequest = { action: 'invite', appointmentId, friendIds };
      await cloud.call('sharing', request);
    },
    uninvite,
    accept: (id, choices) => answer([id], 'accepted', choices),
    decline: (id) => answer([id], 'declined'),
    leave: async (id) => answer(await partsOf(id), 'declined'),
  };
}

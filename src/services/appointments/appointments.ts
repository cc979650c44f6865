import {
  appointmentSchema,
  newAppointment,
  UNDO_WINDOW,
  type Appointment,
  type Choices,
} from '@/domain/appointment';
import type { CheckedDraft } from '@/domain/draft';
import type { Occurrence } from '@/domain/occurrences';
import { applyDelete, applyEdit, undoDelete, type Edit, type Scope } from '@/domain/seriesEdits';
import { MINUTES_PER_DAY, type Instant } from '@/domain/time';
import type { Base } from '../base';
import type { Table } from '../storage/table';

export interface Appointments {
  table: Table<Appointment>;
  /** Saving twice with one id gives one appointment. */
  create(draft: CheckedDraft, id?: string): Promise<Appointment>;
  /**
   * Returns the record that now holds the edited date, or nothing if it was deleted meanwhile.
   * `splitId` names that record if the series splits.
   */
  edit(
    occurrence: Occurrence,
    edit: Edit,
    scope: Scope,
    splitId?: string,
  ): Promise<Appointment | undefined>;
  choose(occurrence: Occurrence, choices: Partial<Choices>, scope: Scope): Promise<unknown>;
  /** Returns the way to undo it. */
  remove(occurrence: Occurrence, scope: Scope): Promise<() => Promise<void>>;
  /** Erases deleted records that can no longer be undone and that no server knows of. */
  purge(): Promise<void>;
}

/** A series, a long stay or an open invitation can matter on any day, so it has no month. */
function datedAt({ event, invite, deleted }: Appointment): Instant | undefined {
  const isShort = !event.repeat && event.when.durationMinutes <= MINUTES_PER_DAY;
  return deleted || (isShort && invite?.state !== 'pending')
    ? Date.parse(event.when.day)
    : undefined;
}

export function createAppointments({ db, platform }: Base): Appointments {
  const { clock, crypto } = platform;
  const table = db.table({
    name: 'appointments',
    schema: appointmentSchema,
    datedAt,
    syncDepth: 2,
  });
  const stamped = (record: Appointment): Appointment => ({ ...record, savedAt: clock.now() });

  const edit: Appointments['edit'] = async (
    occurrence,
    changes,
    scope,
    splitId = crypto.randomUUID(),
  ) => {
    const { id } = occurrence.appointment;
    let records: Appointment[] = [];
    await table.updateMany([id, splitId], () => {
      const alreadySplit = table.get(splitId);
      const current = table.get(id);
      if (!current || current.deleted) return [];
      records = alreadySplit
        ? [alreadySplit]
        : applyEdit(current, occurrence, changes, scope, splitId);
      return records.map((record) => [record.id, stamped(record)]);
    });
    return records[0];
  };

  return {
    table,
    edit,
    async create({ event, choices }, id = crypto.randomUUID()) {
      const record = stamped(newAppointment(id, event, choices));
      await table.update(id, () => record);
      return record;
    },
    choose: (occurrence, choices, scope) => edit(occurrence, { event: {}, choices }, scope),
    async remove({ appointment, originalDay }, scope) {
      const change = (how: (current: Appointment) => Appointment): Promise<void> =>
        table.update(appointment.id, (current = appointment) => stamped(how(current)));
      await change((current) => applyDelete(current, originalDay, scope));
      return () => change((current) => undoDelete(current, appointment, originalDay));
    },
    purge: () =>
      table.reviseRows([], (rows) =>
        table
          .values()
          .filter(
            ({ id, deleted, savedAt }) =>
              deleted && !rows.get(id)?.sent && clock.now() - savedAt > UNDO_WINDOW,
          )
          .map(({ id }) => [id, undefined]),
      ),
  };
}

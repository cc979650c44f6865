import { newAppointment, UNDO_WINDOW, type Appointment, type Choices } from '@/domain/appointment';
import type { CheckedDraft } from '@/domain/draft';
import type { Occurrence } from '@/domain/occurrences';
import {
  applyDelete,
  applyEdit,
  continuedFrom,
  undoDelete,
  type Edit,
  type Scope,
} from '@/domain/seriesEdits';
import { partSchema, splitOf, withEditNoted, type Part } from '@/domain/seriesParts';
import { MINUTES_PER_DAY, type Instant } from '@/domain/time';
import type { Base } from '../base';
import type { Row } from '../storage/row';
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
  const table = db.table<Part>({
    name: 'appointments',
    schema: partSchema,
    datedAt,
    syncDepth: 2,
  });
  const stamped = (record: Appointment): Appointment => ({ ...record, savedAt: clock.now() });

  function edited(
    row: Row<Part>,
    occurrence: Occurrence,
    changes: Edit,
    scope: Scope,
    splitId: string,
  ): Part[] {
    const [record, ended] = applyEdit(row.value, occurrence, changes, scope, splitId);
    if (!ended) return [withEditNoted(row.value, record)];
    // Another phone can be splitting the same series only if the server has it.
    if (!row.sent && !row.value.split) return [record, ended];
    // A record that the server has yet to confirm has every mark, edited or not.
    const unsent = row.unsynced.includes('splitFrom') ? [] : row.unsynced;
    const split = splitOf(row.value, ended, unsent, table.values());
    const inherited = continuedFrom(row.value, split.day, splitId);
    return [withEditNoted(inherited, { ...record, split }), ended];
  }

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
      const row = table.store.getState().rows.get(id);
      if (!row || row.value.deleted) return [];
      records = alreadySplit ? [alreadySplit] : edited(row, occurrence, changes, scope, splitId);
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
        table.update(appointment.id, (current = appointment) =>
          stamped(withEditNoted(current, how(current))),
        );
      await change((current) => applyDelete(current, originalDay, scope));
      return () => change((current) => undoDelete(current, appointment, originalDay, scope));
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

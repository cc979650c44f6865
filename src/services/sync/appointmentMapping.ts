import equal from 'fast-deep-equal';
import {
  appointmentDocSchema,
  participantDocSchema,
  paths,
  planDocSchema,
  type AppointmentDoc,
} from '@/api/schemas/documents';
import type { Appointment, EventFields, Repeat } from '@/domain/appointment';
import type { Part, Split } from '@/domain/seriesParts';
import { defaultChoices } from '@/domain/settings';
import type { Base } from '../base';
import { editedRow, type Row } from '../storage/row';
import type { Table } from '../storage/table';
import type { Write } from './cloud';
import { changesOf, overlaid, type Copies } from './copies';
import { valueAt, withValue } from './fields';
import { writeOf, type Mapping, type OwedWrite } from './mirror';

// One record is up to three documents: what guests see, the user's own choices, and their answer.
const SHARED = /^(event\.|exceptions\.|skipped\.|splitFrom$)/;
const CHOSEN = /^(choices|dayChoices)\./;
const RULE = 'event.repeat';
const ANSWER = 'invite.state';
const DELETION = /^(deleted$|skipped\.)/;
const RECORD_ID = /^(?:appointments|profiles\/[^/]+\/plans)\/([^/]+)/;
const NO_CONTENT = {
  event: undefined,
  exceptions: undefined,
  skipped: undefined,
  splitFrom: undefined,
  split: undefined,
};

export const appointmentIdOf = (path: string): string | undefined => RECORD_ID.exec(path)?.[1];

export function sharedDocIn(copies: Copies | undefined, id: string): AppointmentDoc | undefined {
  return appointmentDocSchema.safeParse(copies?.[paths.appointment(id)]?.data).data;
}

/** Marks every choice, so that the user's other phones do not fall back on defaults of their own. */
export function everyChoiceMark(appointment: Appointment): string[] {
  return editedRow(undefined, appointment, 2).unsynced.filter((mark) => CHOSEN.test(mark));
}

/** Drops the marks that say nothing: an undone delete, or a field that is not this user's. */
function meaningfulMarks({ value, unsynced }: Row<Appointment>, isOwn: boolean): string[] {
  return unsynced.filter((mark) => {
    if (DELETION.test(mark)) return valueAt(value, mark);
    return CHOSEN.test(mark) || (isOwn ? SHARED.test(mark) : mark === ANSWER);
  });
}

const editedAmong = (marks: RegExp, { edited }: Split): string[] =>
  edited.filter((field) => marks.test(field));

function ownersWrite(row: Row<Part>, ownerId: string): OwedWrite[] {
  const { id, deleted, split } = row.value;
  const changes = deleted
    ? [{ mark: 'deleted', field: 'deleted', value: true }]
    : changesOf({ ...row, unsynced: meaningfulMarks(row, true) }, SHARED);
  const note = split && { split: { ...split, edited: editedAmong(SHARED, split) } };
  const also = { ownerId, deleted, ...(deleted ? NO_CONTENT : note) };
  return writeOf(paths.appointment(id), changes, { also });
}

function guestsWrite({ value, unsynced }: Row<Appointment>, uid: string): OwedWrite[] {
  if (!value.deleted && !unsynced.includes(ANSWER)) return [];
  const answer = value.deleted ? 'declined' : value.invite?.state;
  const change = { mark: ANSWER, field: 'invite', value: answer };
  return writeOf(paths.participant(value.id, uid), [change]);
}

/** A series that another phone has just ended, or split, stays ended under this one's unsent rule. */
function withEndKept(
  id: string,
  unsent: Repeat | null,
  remote: EventFields,
  earlier: Copies,
): Repeat | undefined {
  const [was, until] = [sharedDocIn(earlier, id), remote.repeat?.until];
  if (!until || !unsent || was?.deleted !== false) return undefined;
  const runsOn = (repeat: Repeat | null): boolean => !repeat?.until || repeat.until > until;
  const { sending } = earlier[paths.appointment(id)];
  const isOwnDoing = sending.some(({ value }) => equal(value, remote.repeat));
  return !isOwnDoing && runsOn(was.event.repeat) && runsOn(unsent)
    ? { ...unsent, until }
    : undefined;
}

/** The other phone's end can also land while this one's rule is on its way. */
function keepingEnd({ path, fields }: Write, earlier: Copies): Write['amend'] {
  const [id, unsent] = [appointmentIdOf(path), fields[RULE] as Repeat | undefined];
  if (!id || !unsent || !sharedDocIn(earlier, id)) return undefined;
  return (current) => {
    const remote = appointmentDocSchema.safeParse(current).data;
    const kept = remote?.deleted === false && withEndKept(id, unsent, remote.event, earlier);
    return kept ? { [RULE]: kept } : undefined;
  };
}

export function appointmentMapping(base: Base, table: Table<Part>): Mapping<Part> {
  const rowOf = (id: string | null): Row<Appointment> | undefined =>
    id ? table.store.getState().rows.get(id) : undefined;

  /** Without an account, only what was shared is uploaded, with the series that continue it. */
  const wasShared = (row: Row<Appointment> | undefined): boolean =>
    !!row && (row.sent || wasShared(rowOf(row.value.splitFrom)));

  return {
    name: 'appointmentCopies',
    table,
    idOf: appointmentIdOf,
    amendmentOf: keepingEnd,

    owed(row, { uid, provider }) {
      const { id, invite, deleted, split } = row.value;
      if (deleted ? !row.sent : !provider && !invite && !wasShared(row)) return [];
      const choices = provider && !deleted ? changesOf(row, CHOSEN) : [];
      return [
        ...writeOf(paths.plan(uid, id), choices, {
          also: split && { split: { edited: editedAmong(CHOSEN, split) } },
          yields: !!invite,
        }),
        ...(invite ? guestsWrite(row, uid) : ownersWrite(row, uid)),
      ];
    },

    // Guests would hear that a series has ended if its continuation came second.
    goesFirst: ({ value, unsynced }) => !!value.splitFrom && unsynced.includes('splitFrom'),

    merge({ id, row, copies, earlier }, { uid }, find) {
      const shared = sharedDocIn(copies, id);
      const me = participantDocSchema.safeParse(copies[paths.participant(id, uid)]?.data).data;
      const plan = planDocSchema.safeParse(copies[paths.plan(uid, id)]?.data).data;
      const state = me?.invite;
      const isOut = state === 'declined' || state === 'removed';
      // A guest can get out even of an appointment that its owner has made unreadable.
      if (!shared) return isOut && row?.value.invite ? undefined : row;
      if (shared.deleted) return undefined;

      const { ownerId, names, event, exceptions, skipped, splitFrom } = shared;
      let invite: Appointment['invite'] = null;
      if (ownerId !== uid && me?.role !== 'owner') {
        if (!state) return row;
        if (isOut) return undefined;
        invite = { state, ownerId, ownerName: names[ownerId] ?? '' };
      }
      const own = row?.value ?? (splitFrom ? find(splitFrom) : undefined);
      const remote: Part = {
        id,
        event,
        exceptions,
        skipped,
        splitFrom,
        invite,
        choices: { ...(own?.choices ?? defaultChoices(base.settings.get())), ...plan?.choices },
        dayChoices: plan?.dayChoices ?? own?.dayChoices ?? {},
        deleted: false,
        savedAt: row?.value.savedAt ?? 0,
        ...(splitFrom && !invite && (!row || row.value.madeElsewhere) && { madeElsewhere: true }),
      };
      const inherited = invite?.state === 'accepted' && own && !plan ? everyChoiceMark(remote) : [];
      const marks = row ? meaningfulMarks(row, !invite) : inherited;
      const merged = overlaid(remote, row?.value, marks);
      const kept = withEndKept(id, merged.value.event.repeat, event, earlier);
      return kept ? { ...merged, value: withValue(merged.value, RULE, kept) } : merged;
    },
  };
}

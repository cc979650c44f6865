import { UNDO_WINDOW, type Appointment } from '@/domain/appointment';
import type { Base } from '../base';
import type { Row } from '../storage/row';
import type { Table } from '../storage/table';

/** Both halves of a split are stamped within this of each other. */
const MOMENT = 1000;

/** The server never takes a delete back, so none is sent while the user can still undo it. */
export interface UndoHold {
  holds(row: Row<Appointment>): boolean;
  /** Withdraws the offer to undo, so that what it held can be sent now. */
  end(): void;
}

export function createUndoHold(base: Base, table: Table<Appointment>): UndoHold {
  const released = new WeakSet<Appointment>();

  /** A split also ends a series and copies its deleted dates, but offers no undo. */
  function deletesSomething({ value, unsynced }: Row<Appointment>): boolean {
    const inherited = table.get(value.splitFrom ?? '')?.skipped ?? {};
    const isFresh = (day: string): boolean =>
      !inherited[day] && unsynced.includes(`skipped.${day}`);
    if (value.deleted || Object.keys(value.skipped).some(isFresh)) return true;

    const isNew = unsynced.includes('splitFrom');
    const isEnded = !isNew && unsynced.includes('event.repeat') && !!value.event.repeat?.until;
    const takesOver = ({ splitFrom, savedAt }: Appointment): boolean =>
      splitFrom === value.id && Math.abs(savedAt - value.savedAt) < MOMENT;
    return isEnded && !table.values().some(takesOver);
  }

  const holds: UndoHold['holds'] = (row) =>
    Math.abs(base.platform.clock.now() - row.value.savedAt) < UNDO_WINDOW &&
    !released.has(row.value) &&
    deletesSomething(row);

  return {
    holds,
    end() {
      const held = [...table.store.getState().rows.values()].filter(holds);
      for (const { value } of held) released.add(value);
      if (held.length > 0) base.toasts.getState().dismiss();
    },
  };
}

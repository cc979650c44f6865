import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { Appointment } from '@/domain/appointment';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import { CELL_ID } from '../storage/database';
import type { Row } from '../storage/row';
import type { Table } from '../storage/table';

/**
 * An earlier run may have left a change in a month that is not in memory. Reading every month is
 * slow, so a run that leaves the screen with nothing to send notes it for the next.
 */
export interface Scan {
  /** Makes sure that every record with something to send is in memory. */
  complete(user: User): Promise<void>;
  note(isAllSent: boolean): Promise<void>;
}

/** Without an account every row keeps its marks, and only what was shared is ever sent. */
function bearsOnSync({ value, unsynced, sent }: Row<Appointment>, { provider }: User): boolean {
  return provider ? unsynced.length > 0 : sent || !!value.invite || !!value.splitFrom;
}

export function createScan(base: Base, session: Session, table: Table<Appointment>): Scan {
  const note = base.db.table({
    name: 'allSentFor',
    schema: z.object({ uid: z.string(), provider: z.string().nullable() }),
  });
  let completeFor: ReturnType<typeof note.get>;

  function isCompleteFor(user: unknown): boolean {
    completeFor ??= note.get(CELL_ID);
    return equal(completeFor, user);
  }

  return {
    async complete(user) {
      if (!isCompleteFor(user)) await table.loadMatching((row) => bearsOnSync(row, user));
      completeFor = user;
    },
    note: (isAllSent) =>
      note.update(CELL_ID, () => {
        const { uid, provider } = session.get();
        const isDone = isCompleteFor({ uid, provider }) && isAllSent;
        return isDone && !base.device.getState().active ? completeFor : undefined;
      }),
  };
}

import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { Row } from '../storage/row';
import type { Doc } from './cloud';
import { valueAt, withValue } from './fields';

/** One of a row's marks, the field of a document that it is written to, and the value. */
const changeSchema = z.object({
  mark: z.string(),
  field: z.string(),
  value: z.unknown().optional(),
});
export type Change = z.infer<typeof changeSchema>;

const copySchema = z.object({
  version: z.number(),
  data: z.record(z.string(), z.unknown()).nullable(),
  /** Sent, and not yet known to have landed. */
  sending: z.array(changeSchema),
});
type Copy = z.infer<typeof copySchema>;

export const NO_COPY: Copy = { version: 0, data: null, sending: [] };

/** The documents behind one record, by path, as the server last showed them. */
export const copiesSchema = z.record(z.string(), copySchema);
export type Copies = z.infer<typeof copiesSchema>;

/** The marks of a row that match, each for the field of the same name. */
export function changesOf(row: Row<unknown>, marks: RegExp): Change[] {
  return row.unsynced
    .filter((mark) => marks.test(mark))
    .map((mark) => ({ mark, field: mark, value: valueAt(row.value, mark) }));
}

/**
 * Takes in a document, and says which of the changes on their way are over. A field that has moved
 * since it was sent holds either that change or a later one, and a replay would undo the later one.
 */
export function absorb(copy: Copy, doc: Doc, landed: boolean): { copy: Copy; over: Change[] } {
  const { version, data } = copy.version > doc.version ? copy : doc;
  const isOver = ({ field }: Change): boolean =>
    landed || !equal(valueAt(data, field), valueAt(copy.data, field));
  // One that another phone's value ended may yet land, and must not pass for a later edit then.
  const isConfirmed = (change: Change): boolean =>
    landed || (isOver(change) && equal(valueAt(data, change.field), change.value));
  return {
    copy: { version, data, sending: copy.sending.filter((change) => !isConfirmed(change)) },
    over: copy.sending.filter(isOver),
  };
}

/** A mark stays if the user has changed that value again. */
export function withoutMarks<T>(row: Row<T>, over: Change[]): Row<T> {
  const isSettled = (mark: string): boolean =>
    over.some((change) => change.mark === mark && equal(change.value, valueAt(row.value, mark)));
  return { ...row, unsynced: row.unsynced.filter((mark) => !isSettled(mark)) };
}

/** The server's record, with what this phone has yet to send laid over it. */
export function overlaid<T extends object>(
  remote: T,
  local: T | undefined,
  unsynced: string[],
): Row<T> {
  const value = unsynced.reduce(
    (merged, mark) => withValue(merged, mark, valueAt(local ?? remote, mark)),
    remote,
  );
  return { value: local && equal(value, local) ? local : value, unsynced, sent: true };
}

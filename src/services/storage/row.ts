import equal from 'fast-deep-equal';
import { z } from 'zod';

/** A record and its sync marks share one stored value, so a kill cannot part them. */
export interface Row<T> {
  value: T;
  /** Paths changed here that the server has not confirmed, such as `event.title`. */
  unsynced: string[];
  /** The server may hold a copy, so a delete must reach it. */
  sent: boolean;
}

export function rowSchema<T>(value: z.ZodType<T>): z.ZodType<Row<T>> {
  return z.object({ value, unsynced: z.array(z.string()), sent: z.boolean() });
}

const isMap = (value: unknown): value is Record<string, unknown> =>
  typeof value === 'object' && value !== null && !Array.isArray(value);

/** Paths, at most `depth` levels deep, at which two records differ. */
function changedPaths(
  before: unknown,
  after: unknown,
  depth: number,
  path: string[] = [],
): string[] {
  const old = before === undefined ? {} : before;
  if (path.length === depth || !isMap(old) || !isMap(after)) {
    return equal(before, after) ? [] : [path.join('.')];
  }
  return Object.keys({ ...old, ...after }).flatMap((key) =>
    changedPaths(old[key], after[key], depth, [...path, key]),
  );
}

export function editedRow<T>(row: Row<T> | undefined, value: T, syncDepth = 0): Row<T> {
  const changed = syncDepth > 0 ? changedPaths(row?.value, value, syncDepth) : [];
  const unsynced = [...new Set([...(row?.unsynced ?? []), ...changed])];
  return { value, unsynced, sent: row?.sent ?? false };
}

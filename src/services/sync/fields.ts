import type { Fields } from './cloud';

/** Reads a dotted path, such as `event.title`. */
export function valueAt(record: unknown, path: string): unknown {
  return path.split('.').reduce((value, key) => (value as Fields | undefined)?.[key], record);
}

/** A copy with that value at a dotted path. Undefined removes the key. */
export function withValue<T extends object>(record: T, path: string, value: unknown): T {
  const [key, ...rest] = path.split('.');
  const { [key]: inner, ...others } = record as Fields;
  const next = rest.length > 0 ? withValue(inner ?? {}, rest.join('.'), value) : value;
  return (next === undefined ? others : { ...others, [key]: next }) as T;
}

import type { Column } from '../../../functions/src/travel/transit/pack';
import { startsOf } from '../../starts';

/** Numbers things in the order in which they are first seen. */
export class Numbering<T> {
  readonly items: T[] = [];
  private readonly numbers = new Map<unknown, number>();

  constructor(private readonly keyOf: (item: T) => unknown = JSON.stringify) {}

  of(item: T): number {
    const key = this.keyOf(item);
    let number = this.numbers.get(key);
    if (number === undefined) this.numbers.set(key, (number = this.items.push(item) - 1));
    return number;
  }
}

export function indexById(items: { id: string }[], kind: string): (id: string) => number {
  const indexes = new Map(items.map(({ id }, index) => [id, index]));
  return (id) => {
    const index = indexes.get(id);
    if (index === undefined) throw new Error(`The timetable has no ${kind} ${JSON.stringify(id)}`);
    return index;
  };
}

/** In the narrowest array that holds the values. */
export function column<T>(rows: T[], value: (row: T, index: number) => number = Number): Column {
  const values = Int32Array.from(rows.map(value));
  const bits = 32 - Math.clz32(values.reduce((all, one) => all | one, 0));
  if (bits > 16) return values;
  return bits > 8 ? new Uint16Array(values) : new Uint8Array(values);
}

export const starts = (groups: unknown[][]): Int32Array => new Int32Array(startsOf(groups));

/** For each key from 0 up to `count`, the indexes at which it occurs. */
export function occurrences(keys: Iterable<number>, count: number): number[][] {
  const groups = Array.from({ length: count }, (): number[] => []);
  [...keys].forEach((key, index) => groups[key].push(index));
  return groups;
}

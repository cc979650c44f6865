import equal from 'fast-deep-equal';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Instant } from '@/domain/time';
import { parseStored, type Changes, type Disk } from './disk';
import { editedRow, rowSchema, type Row } from './row';

export interface TableOptions<T> {
  name: string;
  schema: z.ZodType<T>;
  /** Files a record under a month, which is read only when needed. Undated ones load at start. */
  datedAt?(value: T): Instant | undefined;
  /** How many levels deep changes are marked for sync. */
  syncDepth?: number;
  /** Its records can be made again, so they are used even when they cannot be stored. */
  isCache?: boolean;
}

export interface TableHost {
  disk: Disk;
  open(): Promise<void>;
  /** Runs once the store is open, one task at a time. */
  inTurn<R>(task: () => Promise<R>): Promise<R>;
  onDamaged(): void;
}

interface TableState<T> {
  rows: ReadonlyMap<string, Row<T>>;
  values: readonly T[];
}

/** Records by id. Undefined removes one. */
type Entries<V> = [id: string, next: V | undefined][];

const UNDATED = 'any';
/** Small enough that reading years of records never holds up a save or a frame. */
const LOAD_BATCH = 200;
const monthOf = (instant: Instant): string => new Date(instant).toISOString().slice(0, 7);

/** Records of one kind, each under its own key. Memory changes only after the disk has. */
export class Table<T> {
  /** The rows read so far. */
  readonly store = createStore<TableState<T>>(() => ({ rows: new Map(), values: [] }));
  /** The month of each stored record that has not been read. */
  private readonly unread = new Map<string, string>();
  readonly prefix: string;
  private readonly rowSchema: z.ZodType<Row<T>>;

  constructor(
    private readonly options: TableOptions<T>,
    private readonly host: TableHost,
  ) {
    this.prefix = `seulseul/${options.name}/`;
    this.rowSchema = rowSchema(options.schema);
  }

  get(id: string): T | undefined {
    return this.store.getState().rows.get(id)?.value;
  }

  values(): readonly T[] {
    return this.store.getState().values;
  }

  /** Like `get`, for a record in any month. */
  async fetch(id: string): Promise<T | undefined> {
    await this.host.inTurn(() => this.read([id]));
    return this.get(id);
  }

  loadBetween(from: Instant, to: Instant): Promise<void> {
    const [first, last] = [monthOf(from), monthOf(to)];
    return this.load((month) => month >= first && month <= last);
  }

  loadAll(): Promise<void> {
    return this.load(() => true);
  }

  /** The user's own change to one record, marked for sync. */
  update(id: string, change: (current: T | undefined) => T | undefined): Promise<void> {
    return this.updateMany([id], () => [[id, change(this.get(id))]]);
  }

  /** Reads `ids`, then stores all that `change` returns, or none of it. */
  updateMany(ids: string[], change: () => Entries<T>): Promise<void> {
    return this.reviseRows(ids, (rows) =>
      change().map(([id, value]) => [
        id,
        value === undefined ? undefined : editedRow(rows.get(id), value, this.options.syncDepth),
      ]),
    );
  }

  /** Like `updateMany`, for sync, which keeps the marks itself. */
  reviseRows(
    ids: string[],
    revise: (rows: TableState<T>['rows']) => Entries<Row<T>>,
  ): Promise<void> {
    return this.host.inTurn(async () => {
      await this.read(ids);
      const { rows } = this.store.getState();
      const entries = revise(rows).filter(([id, row]) => !equal(rows.get(id), row));
      const writing = this.host.disk.write(
        entries.flatMap(([id, row]) => this.changesFor(id, row)),
      );
      await (this.options.isCache ? writing.catch(() => undefined) : writing);
      this.publish(entries);
    });
  }

  /** Starts again from its keys on disk. Only the database calls this, in its turn. */
  async open(keys: string[], from: Instant, to: Instant): Promise<void> {
    const [first, last] = [monthOf(from), monthOf(to)];
    this.unread.clear();
    this.publish([...this.store.getState().rows.keys()].map((id) => [id, undefined]));
    for (const key of keys) {
      const monthEnd = key.indexOf('/', this.prefix.length);
      this.unread.set(key.slice(monthEnd + 1), key.slice(this.prefix.length, monthEnd));
    }
    await this.read(
      this.unreadIds((month) => month === UNDATED || (month >= first && month <= last)),
    );
  }

  private async load(isWanted: (month: string) => boolean): Promise<void> {
    await this.host.open();
    const ids = this.unreadIds(isWanted);
    for (let index = 0; index < ids.length; index += LOAD_BATCH) {
      await this.host.inTurn(() => this.read(ids.slice(index, index + LOAD_BATCH)));
    }
  }

  private unreadIds(isWanted: (month: string) => boolean): string[] {
    const ids: string[] = [];
    this.unread.forEach((month, id) => isWanted(month) && ids.push(id));
    return ids;
  }

  private async read(wanted: string[]): Promise<void> {
    const ids = wanted.filter((id) => this.unread.has(id));
    const keys = ids.map((id) => `${this.prefix}${this.unread.get(id)}/${id}`);
    const entries: Entries<Row<T>> = [];
    for (const [index, text] of (await this.host.disk.read(keys)).entries()) {
      if (text === null) continue;
      const row = parseStored(this.rowSchema, text);
      if (row) entries.push([ids[index], row]);
      else await this.discard(keys[index], text);
    }
    for (const id of ids) this.unread.delete(id);
    this.publish(entries);
  }

  private async discard(key: string, text: string): Promise<void> {
    if (this.options.isCache) return this.host.disk.write([[key, null]]).catch(() => undefined);
    await this.host.disk.setAside(key, text);
    this.host.onDamaged();
  }

  private keyOf(id: string, { value }: Row<T>): string {
    const date = this.options.datedAt?.(value);
    return `${this.prefix}${date === undefined ? UNDATED : monthOf(date)}/${id}`;
  }

  private changesFor(id: string, row: Row<T> | undefined): Changes {
    const old = this.store.getState().rows.get(id);
    const changes = new Map<string, string | null>(old && [[this.keyOf(id, old), null]]);
    // Checked on the way in, so that nothing is stored which could not be read back.
    if (row) changes.set(this.keyOf(id, row), JSON.stringify(this.rowSchema.parse(row)));
    return [...changes];
  }

  private publish(entries: Entries<Row<T>>): void {
    if (entries.length === 0) return;
    const state = this.store.getState();
    const onlyMarks = entries.every(([id, row]) => row?.value === state.rows.get(id)?.value);
    const rows = new Map(state.rows);
    for (const [id, row] of entries) {
      if (row) rows.set(id, row);
      else rows.delete(id);
    }
    const values = onlyMarks ? state.values : Array.from(rows.values(), (row) => row.value);
    this.store.setState({ rows, values });
  }
}

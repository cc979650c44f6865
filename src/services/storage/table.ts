import equal from 'fast-deep-equal';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Instant } from '@/domain/time';
import { parseStored, type Changes, type Disk } from './disk';
import type { Folders } from './folders';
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

interface Filed {
  month: string;
  id: string;
}
type MonthTest = (month: string) => boolean;
type RowTest<T> = (row: Row<T>) => boolean;

const UNDATED = 'any';
/** Small enough that reading years of records never holds up a save or a frame. */
const LOAD_BATCH = 200;
const monthOf = (instant: Instant): string => new Date(instant).toISOString().slice(0, 7);

function monthsBetween(from: Instant, to: Instant): MonthTest {
  const [first, last] = [monthOf(from), monthOf(to)];
  return (month) => month >= first && month <= last;
}

/** Records of one kind, each under its own key. Memory changes only after the disk has. */
export class Table<T> {
  /** The rows read so far. */
  readonly store = createStore<TableState<T>>(() => ({ rows: new Map(), values: [] }));
  /** The ids of the stored records that have not been read, by month. */
  private unread = new Map<string, Set<string>>();
  private readonly prefix: string;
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
    await this.host.inTurn(() => this.readIds([id]));
    return this.get(id);
  }

  loadBetween(from: Instant, to: Instant): Promise<void> {
    return this.load(monthsBetween(from, to));
  }

  loadAll(): Promise<void> {
    return this.load(() => true);
  }

  /** Looks through every month, and keeps in memory only the rows that pass. */
  loadMatching(isKept: RowTest<T>): Promise<void> {
    return this.load(() => true, isKept);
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
      await this.readIds(ids);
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
  async open(folders: Folders, from: Instant, to: Instant): Promise<void> {
    const own = [...folders].filter(([folder]) => folder.startsWith(this.prefix));
    this.unread = new Map(own.map(([folder, ids]) => [folder.slice(this.prefix.length, -1), ids]));
    this.publish([...this.store.getState().rows.keys()].map((id) => [id, undefined]));
    const isNear = monthsBetween(from, to);
    await this.read(this.unreadIn((month) => month === UNDATED || isNear(month)));
  }

  private async load(isWanted: MonthTest, isKept?: RowTest<T>): Promise<void> {
    await this.host.open();
    const wanted = this.unreadIn(isWanted);
    for (let index = 0; index < wanted.length; index += LOAD_BATCH) {
      await this.host.inTurn(() => this.read(wanted.slice(index, index + LOAD_BATCH), isKept));
    }
  }

  private unreadIn(isWanted: MonthTest): Filed[] {
    return [...this.unread].flatMap(([month, ids]) =>
      isWanted(month) ? Array.from(ids, (id) => ({ month, id })) : [],
    );
  }

  private readIds(wanted: string[]): Promise<void> {
    return this.read(
      [...this.unread].flatMap(([month, ids]) =>
        wanted.filter((id) => ids.has(id)).map((id) => ({ month, id })),
      ),
    );
  }

  private async read(wanted: Filed[], isKept: RowTest<T> = () => true): Promise<void> {
    const filed = wanted.filter(({ month, id }) => this.unread.get(month)?.has(id));
    const keys = filed.map(({ month, id }) => `${this.prefix}${month}/${id}`);
    const entries: Entries<Row<T>> = [];
    const passedOver = new Set<string>();
    for (const [index, text] of (await this.host.disk.read(keys)).entries()) {
      if (text === null) continue;
      const row = parseStored(this.rowSchema, text);
      if (!row) await this.discard(keys[index], text);
      else if (isKept(row)) entries.push([filed[index].id, row]);
      else passedOver.add(filed[index].id);
    }
    for (const { month, id } of filed) if (!passedOver.has(id)) this.unread.get(month)?.delete(id);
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

import { createStore, type StoreApi } from 'zustand/vanilla';
import { DAY } from '@/domain/time';
import type { Platform } from '../platform';
import { createSerial } from '../serial';
import { Disk, StorageError } from './disk';
import { foldersOf } from './folders';
import { Table, type TableHost, type TableOptions } from './table';

interface DatabaseState {
  phase: 'opening' | 'open' | StorageError['problem'];
  /** Records that could not be understood and were set aside since the app started. */
  damaged: number;
}

/** A table with one record, which has a value before anything is stored. */
export interface Cell<T> {
  table: Table<T>;
  get(): T;
  update(change: (current: T) => T): Promise<void>;
}

export interface Database {
  state: StoreApi<DatabaseState>;
  /** Services open their own tables, all before the first `open`. */
  table<T>(options: TableOptions<T>): Table<T>;
  cell<T>(options: TableOptions<T> & { initial: T }): Cell<T>;
  /** Reads what is near. After a failure nothing is written, and the next call tries again. */
  open(): Promise<void>;
  /** Also after a failure that a retry has got past. */
  onOpen(listener: () => void): void;
  erase(): Promise<void>;
}

export const CELL_ID = 'main';
const OPENING_SPAN = 7 * DAY;

export function createDatabase(platform: Pick<Platform, 'storage' | 'clock'>): Database {
  const state = createStore<DatabaseState>(() => ({ phase: 'opening', damaged: 0 }));
  const disk = new Disk(platform);
  const serial = createSerial();
  const tables: Pick<Table<unknown>, 'open'>[] = [];
  let opening: Promise<void> | undefined;

  async function openTables(keys: readonly string[]): Promise<void> {
    const now = platform.clock.now();
    const folders = foldersOf(keys);
    for (const table of tables) await table.open(folders, now - OPENING_SPAN, now + OPENING_SPAN);
  }

  async function openFrom(readKeys: () => Promise<readonly string[]>): Promise<void> {
    try {
      await openTables(await readKeys());
      state.setState({ phase: 'open' });
    } catch (error) {
      opening = undefined;
      state.setState({ phase: error instanceof StorageError ? error.problem : 'unreadable' });
      throw error;
    }
  }

  const open = (): Promise<void> => (opening ??= serial(() => openFrom(() => disk.open())));

  const host: TableHost = {
    disk,
    open,
    inTurn: (task) => open().then(() => serial(task)),
    onDamaged: () => state.setState(({ damaged }) => ({ damaged: damaged + 1 })),
  };

  function table<T>(options: TableOptions<T>): Table<T> {
    const opened = new Table(options, host);
    tables.push(opened);
    return opened;
  }

  return {
    state,
    table,
    open,
    onOpen: (listener) =>
      void state.subscribe(({ phase }, before) => {
        if (phase === 'open' && before.phase !== 'open') listener();
      }),
    cell({ initial, ...options }) {
      const single = table(options);
      return {
        table: single,
        get: () => single.get(CELL_ID) ?? initial,
        update: (change) => single.update(CELL_ID, (current) => change(current ?? initial)),
      };
    },
    erase: () => host.inTurn(() => openFrom(() => disk.erase().then(() => []))),
  };
}

import { groupBy } from '@/domain/groupBy';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import type { Row } from '../storage/row';
import type { Table } from '../storage/table';
import type { Cloud, Doc, Fields, Write } from './cloud';
import { absorb, copiesSchema, NO_COPY, withoutMarks, type Change, type Copies } from './copies';
import { valueAt } from './fields';
import { isReadable } from './readable';
import { allFinished, type Writer } from './writer';

export interface OwedWrite extends Write {
  changes: Change[];
  /** If the server turns out to have this document already, its values stand. */
  yields?: boolean;
}

/** A record as documents arrive for it. */
export interface Arrival<T> {
  id: string;
  row: Row<T> | undefined;
  copies: Copies;
  /** Without what has just arrived. */
  earlier: Copies;
}

/** How one table's records map to documents. */
export interface Mapping<T> {
  name: string;
  table: Table<T>;
  /** The record that a document belongs to, if it is one of this table's. */
  idOf(path: string, user: User): string | undefined;
  /** What a row has to tell the server, in order. */
  owed(row: Row<T>, user: User): OwedWrite[];
  /** For a write that has to allow for what the server has taken in since these copies. */
  amendmentOf?(write: Write, copies: Copies): Write['amend'];
  mustWait?(row: Row<T>): boolean;
  goesFirst?(row: Row<T>): boolean;
  /** The row as it should now be. `find` sees the records that arrived with it. */
  merge(record: Arrival<T>, user: User, find: (id: string) => T | undefined): Row<T> | undefined;
}

export interface Mirror {
  /** Read by id when needed, never at start-up. */
  copies: Table<Copies>;
  /** For each loaded record that the server lacks something of, what is keeping it. */
  backlog(user: User): Map<string, 'due' | 'waiting' | 'refused'>;
  /** The caller has the session's turn. */
  receive(docs: Doc[], user: User): Promise<void>;
  send(user: User): Promise<void>;
}

export interface MirrorParts {
  cloud: Cloud;
  session: Session;
  writer: Writer;
}

/** Files a record under a month that is never opened. */
export const READ_BY_ID = (): number => 0;
const SEND_BATCH = 50;
/** A batch is stored through one value, which has to stay far below Android's 2 MB. */
const STORE_BATCH = 200;

function batches<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** The write for these changes, if there are any. */
export function writeOf(
  path: string,
  changes: Change[],
  { also, yields }: { also?: Fields; yields?: boolean } = {},
): OwedWrite[] {
  if (changes.length === 0) return [];
  const fields = Object.fromEntries(changes.map(({ field, value }) => [field, value]));
  return [{ path, changes, yields, fields: { ...fields, ...also } }];
}

/** The server may hold a document that no feed has shown in a readable form. */
function yielding({ path, changes, yields }: OwedWrite, held: Copies): Write['amend'] {
  if (!yields || held[path]) return undefined;
  return (current) =>
    Object.fromEntries(
      changes
        .map(({ field }) => [field, valueAt(current, field)])
        .filter(([, value]) => value !== undefined),
    );
}

/** Keeps a table and its documents alike. The rows' own marks are the queue. */
export function createMirror<T>({ db }: Base, parts: MirrorParts, mapping: Mapping<T>): Mirror {
  const { cloud, session, writer } = parts;
  const { table } = mapping;
  const copies = db.table({ name: mapping.name, schema: copiesSchema, datedAt: READ_BY_ID });
  const loadCopies = (ids: string[]): Promise<void> => copies.reviseRows(ids, () => []);

  // A first sign-in leaves thousands of rows waiting, and each is asked after every batch.
  const remembered = new WeakMap<Row<T>, User & { writes: OwedWrite[] }>();
  function owedBy(row: Row<T>, user: User): OwedWrite[] {
    if (row.unsynced.length === 0) return [];
    const known = remembered.get(row);
    if (known?.uid === user.uid && known.provider === user.provider) return known.writes;
    const writes = mapping.owed(row, user);
    if (writes.length > 0) remembered.set(row, { ...user, writes });
    return writes;
  }

  function absorbAll(id: string, docs: Doc[], user: User, landed: Set<string>): Arrival<T> {
    let row = table.store.getState().rows.get(id);
    const earlier = copies.get(id) ?? {};
    const held = { ...earlier };
    for (const doc of docs) {
      const owed = row && owedBy(row, user).find(({ path }) => path === doc.path);
      const before = held[doc.path] ?? { ...NO_COPY, sending: owed?.yields ? owed.changes : [] };
      const { copy, over } = absorb(before, doc, landed.has(doc.path));
      held[doc.path] = copy;
      row &&= withoutMarks(row, over);
    }
    return { id, row, copies: held, earlier };
  }

  async function store(
    docsById: Map<string, Doc[]>,
    user: User,
    landed = new Set<string>(),
  ): Promise<void> {
    for (const batch of batches([...docsById], STORE_BATCH)) {
      const ids = batch.map(([id]) => id);
      const nextCopies = new Map<string, Copies>();
      await loadCopies(ids);
      // Rows first: if a kill comes between the two, the same documents arrive again.
      await table.reviseRows(ids, () => {
        const rows = new Map<string, Row<T> | undefined>();
        const find = (id: string): T | undefined => rows.get(id)?.value ?? table.get(id);
        for (const [id, docs] of batch) {
          const record = absorbAll(id, docs, user, landed);
          if (docs.length > 0) nextCopies.set(id, record.copies);
          rows.set(id, mapping.merge(record, user, find));
        }
        return [...rows];
      });
      await copies.updateMany(ids, () => [...nextCopies]);
    }
  }

  /** Asks the server what became of the writes that no feed has shown yet. */
  async function checkOn(ids: string[], user: User, landed?: Set<string>): Promise<void> {
    await session.storeFor(user, () => loadCopies(ids));
    const answers = await Promise.all(
      ids.map(async (id): Promise<[string, Doc[]]> => {
        const unsure = Object.entries(copies.get(id) ?? {}).filter(([, it]) => it.sending.length);
        const docs = await Promise.all(unsure.map(([path]) => cloud.read(path)));
        return [id, docs.filter((doc) => doc !== undefined).filter(isReadable)];
      }),
    );
    await session.storeFor(user, () => store(new Map(answers), user, landed));
  }

  /** Notes on disk what is about to be sent. */
  async function begin(ids: string[], user: User): Promise<OwedWrite[][]> {
    const writes = new Map<string, OwedWrite[]>();
    await table.reviseRows(ids, (rows) =>
      ids.flatMap((id): [string, Row<T>][] => {
        const row = rows.get(id);
        if (!row || mapping.mustWait?.(row)) return [];
        const owed = owedBy(row, user).filter((write) => !writer.wasRefused(write));
        if (owed.length === 0) return [];
        const held = copies.get(id) ?? {};
        writes.set(
          id,
          owed.map((it) => ({
            ...it,
            amend: yielding(it, held) ?? mapping.amendmentOf?.(it, held),
          })),
        );
        return [[id, { ...row, sent: true }]];
      }),
    );
    await copies.updateMany(ids, () =>
      [...writes].map(([id, owed]) => {
        const held = { ...copies.get(id) };
        for (const { path, changes } of owed) {
          held[path] = { ...(held[path] ?? NO_COPY), sending: changes };
        }
        return [id, held];
      }),
    );
    return [...writes.values()];
  }

  async function sendBatch(ids: string[], user: User): Promise<void> {
    await checkOn(ids, user);
    const records = await session.storeFor(user, () => begin(ids, user));
    const landed = new Set<string>();
    await allFinished(
      records.map(async (writes) => {
        for (const write of writes) if (await writer.put(write)) landed.add(write.path);
      }),
    );
    // While one is asked about, the feeds usually show the rest, which saves a read for each.
    if (ids.length > 1) await checkOn(ids.slice(-1), user, landed);
    await checkOn(ids, user, landed);
  }

  const backlog: Mirror['backlog'] = (user) => {
    const found: ReturnType<Mirror['backlog']> = new Map();
    for (const [id, row] of table.store.getState().rows) {
      const owed = owedBy(row, user);
      if (owed.length === 0) continue;
      if (owed.every(writer.wasRefused)) found.set(id, 'refused');
      else found.set(id, mapping.mustWait?.(row) ? 'waiting' : 'due');
    }
    return found;
  };

  return {
    copies,
    backlog,
    receive(docs, user) {
      const docsById = groupBy(docs, ({ path }) => mapping.idOf(path, user) ?? '');
      docsById.delete('');
      return store(docsById, user);
    },
    async send(user) {
      const states = backlog(user);
      const [first, rest]: string[][] = [[], []];
      for (const [id, row] of table.store.getState().rows) {
        if (states.get(id) === 'due') (mapping.goesFirst?.(row) ? first : rest).push(id);
      }
      for (const ids of [first, rest].flatMap((wave) => batches(wave, SEND_BATCH))) {
        await sendBatch(ids, user);
      }
    },
  };
}

import { createSerial } from '@/services/serial';
import type { Feed, Fields } from '@/services/sync/cloud';
import { valueAt, withValue } from '@/services/sync/fields';
import { isIn, type MemoryServer, type StoredDoc } from './memoryServer';

// As much of firebase-admin as the functions use, over the in-memory server.

export class Timestamp {
  constructor(private readonly milliseconds: number) {}
  static fromMillis = (milliseconds: number) => new Timestamp(milliseconds);
  toMillis = () => this.milliseconds;
  valueOf = () => this.milliseconds;
}

/** Each is a function of the field's old value. A document's version stands in for its stamp. */
export const FieldValue = {
  serverTimestamp: () => () => undefined,
  delete: () => () => undefined,
  arrayUnion:
    (item) =>
    (items = []) => [...new Set([...items, item])],
  arrayRemove:
    (item) =>
    (items = []) =>
      items.filter((it) => it !== item),
};

const updated = (data: Fields, fields: [string, unknown][]) =>
  fields.reduce(
    (merged, [field, value]) =>
      withValue(merged, field, typeof value === 'function' ? value(valueAt(merged, field)) : value),
    data,
  );

const leavesOf = (fields: object, prefix = '') =>
  Object.entries(fields).flatMap(([key, value]) =>
    value?.constructor === Object ? leavesOf(value, `${prefix}${key}.`) : [[prefix + key, value]],
  );

/** `beforeCommit` can throw, as Firestore does when it is unavailable. */
export function memoryAdmin({ docs, users, commit }: MemoryServer, beforeCommit: () => void) {
  const inTurn = createSerial();

  const snapshotOf = (path: string, stored: StoredDoc | undefined) => ({
    id: doc(path).id,
    ref: doc(path),
    exists: !!stored,
    createTime: stored && new Timestamp(stored.createdAt),
    updateTime: stored && new Timestamp(stored.version),
    data: () => stored?.data,
    get: (field: string) =>
      field === 'updatedAt' ? new Timestamp(stored!.version) : valueAt(stored?.data, field),
  });

  async function attempt(work) {
    const seen = new Map(docs);
    const readPaths: string[] = [];
    const writes = new Map<string, Fields | undefined>();
    const dataAt = (path: string) => (writes.has(path) ? writes.get(path) : docs.get(path)?.data);
    const transaction = {
      async get(source) {
        if (writes.size > 0) throw new Error('A transaction must read before it writes');
        const found = await source.get();
        readPaths.push(...(found.docs ?? [found]).map(({ ref }) => ref.path));
        return found;
      },
      getAll: (...refs) => Promise.all(refs.map(transaction.get)),
      delete: ({ path }) => void writes.set(path, undefined),
      set({ path }, fields, { merge = false } = {}) {
        const [before, entries] = merge ? [dataAt(path), leavesOf] : [{}, Object.entries];
        writes.set(path, updated(before ?? {}, entries(fields)));
      },
      create(ref, fields) {
        if (dataAt(ref.path)) throw new Error(`${ref.path} exists`);
        transaction.set(ref, fields);
      },
      update({ path }, fields) {
        if (!dataAt(path)) throw new Error(`${path} does not exist`);
        writes.set(path, updated(dataAt(path)!, Object.entries(fields)));
      },
    };
    const result = await work(transaction);
    const touched = [...readPaths, ...writes.keys()];
    if (touched.some((path) => seen.get(path) !== docs.get(path))) return attempt(work);
    if (writes.size > 0) {
      beforeCommit();
      commit(writes);
    }
    return result;
  }
  const runTransaction = (work) => inTurn(() => attempt(work));

  function doc(path: string) {
    const steps = path.split('/');
    const writing = (how: string) => (fields) => runTransaction((it) => it[how]({ path }, fields));
    return {
      path,
      id: steps.at(-1),
      parent: { parent: { id: steps.at(-3) } },
      get: async () => snapshotOf(path, docs.get(path)),
      ...Object.fromEntries(['set', 'create', 'update', 'delete'].map((it) => [it, writing(it)])),
    };
  }

  function query(...filters: Feed[]) {
    const found = () => [...docs.values()].filter((it) => filters.every((feed) => isIn(feed, it)));
    return {
      doc: (id: string) => doc(`${filters[0].collection}/${id}`),
      where: (...where: NonNullable<Feed['where']>) => query(...filters, { ...filters[0], where }),
      select: () => query(...filters),
      count: () => ({ get: async () => ({ data: () => ({ count: found().length }) }) }),
      async get() {
        const snapshots = found().map((it) => snapshotOf(it.path, it));
        return { docs: snapshots, empty: snapshots.length === 0 };
      },
    };
  }

  const firestore = {
    doc,
    runTransaction,
    collection: (collection: string) => query({ collection }),
    collectionGroup: (collection: string) => query({ collection, isGroup: true }),
    recursiveDelete: (root) =>
      runTransaction((transaction) => {
        for (const it of docs.values()) if (it.path.startsWith(root.path)) transaction.delete(it);
      }),
  };
  const auth = {
    createCustomToken: async (uid: string) => uid,
    async deleteUser(uid: string) {
      beforeCommit();
      users.delete(uid);
    },
    async getUsers([{ uid }]) {
      const appleId = users.get(uid)?.appleId;
      return {
        users: [{ providerData: appleId ? [{ providerId: 'apple.com', uid: appleId }] : [] }],
      };
    },
  };
  return { firestore, auth, snapshotOf };
}

import { randomUUID } from 'node:crypto';
import { ApiError } from '@/api/client';
import { REFUSED, type Cloud, type Doc, type Feed, type Fields } from '@/services/sync/cloud';
import { withValue } from '@/services/sync/fields';
import { Emitter } from '../../../dev/phone/emitter';
import { mayRead, mayWrite } from './memoryRules';

export function isIn({ collection, isGroup, where }: Feed, { path, data }: Doc) {
  const folder = path.slice(0, path.lastIndexOf('/'));
  if (isGroup ? !folder.endsWith(`/${collection}`) : folder !== collection) return false;
  return !where || [data[where[0]]].flat().includes(where[2]);
}

interface User {
  uid: string;
  isAnonymous: boolean;
  appleId?: string;
}
export type StoredDoc = Doc & { createdAt: number };
export type MemoryServer = ReturnType<typeof createMemoryServer>;

/** Firestore and Auth, for tests that need thousands of exchanges. */
export function createMemoryServer() {
  const docs = new Map<string, StoredDoc>();
  const users = new Map<string, User>();
  const commits = new Emitter<{ path: string; before?: StoredDoc; after?: StoredDoc }[]>();
  const dataAt = (path: string) => docs.get(path)?.data;
  const matching = (feed: Feed) => [...docs.values()].filter((doc) => isIn(feed, doc));
  let version = 0;

  /** Undefined deletes a document. */
  function commit(writes: Map<string, Fields | undefined>) {
    version += 700_000;
    const changes = [...writes].map(([path, data]) => {
      const before = docs.get(path);
      if (data) docs.set(path, { path, version, data, createdAt: before?.createdAt ?? version });
      else docs.delete(path);
      return { path, before, after: docs.get(path) };
    });
    commits.emit(changes);
  }

  /** A phone's way in. It remembers being signed in, as Firebase does across restarts. */
  function connect(): Cloud {
    let uid = '';
    const become = (user: User) => void users.set((uid = user.uid), user);
    return {
      available: true,
      user: async () => users.get(uid) ?? null,
      signInAnonymously: async () => become({ uid: randomUUID(), isAnonymous: true }),
      signInWithToken: async (token) => become({ uid: token, isAnonymous: false }),
      async signInWithApple({ idToken }, beforeSwitch) {
        const appleId = JSON.parse(idToken).sub;
        const known = [...users.values()].find((user) => user.appleId === appleId);
        const wasAnonymous = users.get(uid)?.isAnonymous;
        if (known && wasAnonymous) await beforeSwitch();
        become(known ?? { uid: wasAnonymous ? uid : randomUUID(), isAnonymous: false, appleId });
      },
      signOut: async () => void (uid = ''),
      call: (name, request) => server.answer(name, request, users.get(uid)),
      read: async (path) => (mayRead(uid, path, dataAt) ? docs.get(path) : undefined),
      async write({ path, fields, amend }) {
        const before = dataAt(path) ?? {};
        const after = Object.entries({ ...fields, ...amend?.(before) }).reduce(
          (merged, [field, value]) => withValue(merged, field, structuredClone(value)),
          before,
        );
        const isClosed = !docs.has(path) && docs.has(`closedAccounts/${uid}`);
        if (isClosed || !mayWrite(uid, path, before, after) || server.refusedPaths.has(path)) {
          throw new ApiError(REFUSED);
        }
        commit(new Map([[path, after]]));
      },
      follow(feed, after, { next }) {
        const newer = matching(feed).filter((doc) => doc.version > after);
        next(newer.sort((a, b) => a.version - b.version));
        return commits.on((changes) => {
          const found = changes.flatMap((it) => (it.after && isIn(feed, it.after) ? it.after : []));
          if (found.length > 0) next(found);
        });
      },
      watch(collection, { next, lost }) {
        const report = () =>
          mayRead(uid, collection, dataAt) ? next(matching({ collection })) : queueMicrotask(lost);
        report();
        return commits.on((changes) => {
          if (changes.some(({ path }) => path.startsWith(collection))) report();
        });
      },
    };
  }

  /** Without the real functions, every sign-in is to one account. */
  const answer: (name: string, request: object, user?: User) => Promise<never> = async () =>
    ({ uid: 'me', customToken: 'me' }) as never;
  const server = { docs, users, commits, commit, connect, answer, refusedPaths: new Set<string>() };
  return server;
}

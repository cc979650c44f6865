import { ApiError } from '@/api/client';
import { appointmentDocSchema } from '@/api/schemas/documents';
import { REFUSED, type Cloud, type Doc, type Feed, type Fields } from '@/services/sync/cloud';
import { withValue } from '@/services/sync/fields';

function isIn({ collection, isGroup, where }: Feed, { path, data }: Doc) {
  const folder = path.slice(0, path.lastIndexOf('/'));
  if (isGroup ? !folder.endsWith(`/${collection}`) : folder !== collection) return false;
  return !where || [data[where[0]]].flat().includes(where[2]);
}

/** What the rules say about an appointment: it is whole, and nothing deleted comes back. */
function isAllowed(before: Fields, after: Fields) {
  if (after.deleted) return !('event' in after);
  const keepsSkips = Object.keys(before.skipped ?? {}).every((day) => day in Object(after.skipped));
  return !before.deleted && keepsSkips && appointmentDocSchema.safeParse(after).success;
}

function unsupported(): never {
  throw new Error('The in-memory server has one account and no friends');
}

/** One account's documents, for tests that need thousands of exchanges. */
export function createMemoryServer() {
  const docs = new Map<string, Doc>();
  const followers = new Set<(doc: Doc) => void>();
  let version = 0;

  const server = {
    docs,
    refusedPaths: new Set<string>(),
    /** A phone's way in. It remembers being signed in, as Firebase does across restarts. */
    connect(): Cloud {
      let user: Awaited<ReturnType<Cloud['user']>> = null;
      return {
        available: true,
        user: async () => user,
        call: async (_name, _request, answer) => answer!.parse({ uid: 'me', customToken: 'me' }),
        signInWithToken: async (uid) => void (user = { uid, isAnonymous: false }),
        signOut: async () => void (user = null),
        signInAnonymously: unsupported,
        signInWithApple: unsupported,
        watch: unsupported,
        read: async (path) => docs.get(path),
        async write({ path, fields }) {
          const before = docs.get(path)?.data ?? {};
          const data = Object.entries(fields).reduce(
            (merged, [field, value]) => withValue(merged, field, structuredClone(value)),
            before,
          );
          const breaksRules = path.startsWith('appointments/') && !isAllowed(before, data);
          if (breaksRules || server.refusedPaths.has(path)) throw new ApiError(REFUSED);
          version += 700_000;
          docs.set(path, { path, version, data });
          followers.forEach((tell) => tell({ path, version, data }));
        },
        follow(feed, after, { next }) {
          const tell = (doc: Doc) => isIn(feed, doc) && next([doc]);
          followers.add(tell);
          const newer = [...docs.values()].filter((doc) => isIn(feed, doc) && doc.version > after);
          next(newer.sort((a, b) => a.version - b.version));
          return () => void followers.delete(tell);
        },
      };
    },
  };
  return server;
}

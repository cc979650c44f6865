import {
  collection,
  collectionGroup,
  deleteField,
  disableNetwork,
  doc,
  enableNetwork,
  getDocFromServer,
  onSnapshot,
  orderBy,
  query,
  runTransaction,
  serverTimestamp,
  Timestamp,
  where,
  type Firestore,
  type FirestoreError,
  type Query,
  type QueryDocumentSnapshot,
  type Transaction,
} from 'firebase/firestore';
import { ApiError } from '@/api/client';
import { REFUSED, UNREACHABLE, type Doc, type Documents, type Observer, type Write } from './cloud';
import { withValue } from './fields';

const MICROSECONDS = 1_000_000;
/** The SDK also answers from its cache for a moment when a document leaves a query. */
const CACHE_GRACE = 2000;

function toDoc(snapshot: QueryDocumentSnapshot): Doc {
  const { updatedAt, ...data } = snapshot.data();
  const { seconds, nanoseconds } = updatedAt as Timestamp;
  const version = seconds * MICROSECONDS + Math.ceil(nanoseconds / 1000);
  return { path: snapshot.ref.path, version, data };
}

const toTimestamp = (version: number): Timestamp =>
  new Timestamp(Math.floor(version / MICROSECONDS), (version % MICROSECONDS) * 1000);

const isRefusal = ({ code }: FirestoreError): boolean =>
  code === 'permission-denied' || code === 'invalid-argument';

export function firestoreDocuments(firestore: () => Firestore): Documents {
  const listeners = new Set<Observer>();

  function listen(source: Query, report: 'all' | 'changed', observer: Observer): () => void {
    if (listeners.size === 0) {
      // After an outage the SDK waits up to a minute before it tries again. This ends the wait.
      void disableNetwork(firestore());
      void enableNetwork(firestore());
    }
    listeners.add(observer);
    const changed = new Map<string, QueryDocumentSnapshot>();
    let wasLive = false;
    let doubt: ReturnType<typeof setTimeout> | undefined;
    const stop = onSnapshot(
      source,
      { includeMetadataChanges: true },
      (snapshot) => {
        for (const change of snapshot.docChanges()) {
          if (change.type === 'removed') changed.delete(change.doc.ref.path);
          else changed.set(change.doc.ref.path, change.doc);
        }
        clearTimeout(doubt);
        if (snapshot.metadata.fromCache) {
          if (wasLive) doubt = setTimeout(observer.lost, CACHE_GRACE);
          return;
        }
        wasLive = true;
        observer.next((report === 'all' ? snapshot.docs : [...changed.values()]).map(toDoc));
        changed.clear();
      },
      observer.lost,
    );
    return () => {
      clearTimeout(doubt);
      listeners.delete(observer);
      stop();
    };
  }

  async function put(transaction: Transaction, { path, fields, amend }: Write): Promise<void> {
    const target = doc(firestore(), path);
    const amended = amend?.((await transaction.get(target)).data() ?? {});
    const entries = Object.entries({ ...fields, ...amended, updatedAt: serverTimestamp() });
    const data = entries.reduce(
      (nested, [field, value]) =>
        withValue(nested, field, value === undefined ? deleteField() : value),
      {},
    );
    transaction.set(target, data, { mergeFields: entries.map(([field]) => field) });
  }

  return {
    // A transaction fails when offline, where setDoc would wait in a second queue that nobody can
    // cancel and that a restart forgets.
    async write(write) {
      await runTransaction(firestore(), (transaction) => put(transaction, write), {
        maxAttempts: 1,
      }).catch((error: FirestoreError) => {
        throw new ApiError(isRefusal(error) ? REFUSED : UNREACHABLE);
      });
    },
    async read(path) {
      const snapshot = await getDocFromServer(doc(firestore(), path)).catch(
        (error: FirestoreError) => {
          if (!isRefusal(error)) throw new ApiError(UNREACHABLE);
        },
      );
      return snapshot?.exists() ? toDoc(snapshot) : undefined;
    },
    follow(feed, after, observer) {
      const newer = query(
        (feed.isGroup ? collectionGroup : collection)(firestore(), feed.collection),
        ...(feed.where ? [where(...feed.where)] : []),
        where('updatedAt', '>', toTimestamp(after)),
        orderBy('updatedAt'),
      );
      return listen(newer, 'changed', observer);
    },
    watch: (path, observer) => listen(collection(firestore(), path), 'all', observer),
  };
}

import { createHash } from 'node:crypto';
import { getApps, initializeApp, type App } from 'firebase-admin/app';
import { getAuth, type Auth } from 'firebase-admin/auth';
import { FieldValue, getFirestore, Timestamp, type Firestore } from 'firebase-admin/firestore';

// Started on first use, so that `plan` and `places` never open a connection.
const app = (): App => getApps().find(({ name }) => name === '[DEFAULT]') ?? initializeApp();
export const db = (): Firestore => getFirestore(app());
export const auth = (): Auth => getAuth(app());

/** Collections that no client can read or write. */
export const FRIEND_CODES = 'friendCodes';
export const PROVIDER_LINKS = 'providerLinks';
export const MERGE_TICKETS = 'mergeTickets';
export const WRONG_GUESSES = 'wrongGuesses';
export const CLOSED_ACCOUNTS = 'closedAccounts';

/** A document id for text that is secret, personal or not fit for a path. */
export function hashedId(text: string): string {
  return createHash('sha256').update(text).digest('hex');
}

/** Marks a write, so that phones fetch it. */
export function stamped<T extends object>(fields: T): T & { updatedAt: FieldValue } {
  return { ...fields, updatedAt: FieldValue.serverTimestamp() };
}

/** Firestore's TTL policies delete a document some time after this. */
export function expiresIn(milliseconds: number): { expiresAt: Timestamp } {
  return { expiresAt: Timestamp.fromMillis(Date.now() + milliseconds) };
}

export function hasExpired({ expiresAt }: { expiresAt: Timestamp }): boolean {
  return expiresAt.toMillis() <= Date.now();
}

const AT_ONCE = 50;

/** Works through a user's whole history without opening thousands of transactions at once. */
export async function forEachOf<T>(items: T[], work: (item: T) => Promise<unknown>): Promise<void> {
  for (let start = 0; start < items.length; start += AT_ONCE) {
    await Promise.all(items.slice(start, start + AT_ONCE).map(work));
  }
}

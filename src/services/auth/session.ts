import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/api/client';
import { PROVIDERS, type Provider } from '@/api/schemas/account';
import { profileDocSchema } from '@/api/schemas/documents';
import { derived } from '@/stores/derived';
import type { Base } from '../base';
import { createSerial } from '../serial';

const providerSchema = z.enum(PROVIDERS).nullable();

const sessionSchema = z.object({
  /** Whose data this phone holds. Null for a solo user. */
  uid: z.string().nullable(),
  /** Null until the user signs in. */
  provider: providerSchema,
  /** Null until the user chooses a display name. */
  profile: profileDocSchema.nullable(),
  /** The rest are steps under way, stored so that the next run finishes them after a kill. */
  joining: providerSchema,
  mergeTicket: z.string().nullable(),
  erasing: z.boolean(),
  /** The server was asked to delete the account, and may have, whatever came back. */
  deleting: z.boolean().optional(),
});
export type SessionState = z.infer<typeof sessionSchema>;

export const SOLO: SessionState = {
  uid: null,
  provider: null,
  profile: null,
  joining: null,
  mergeTicket: null,
  erasing: false,
};

export interface User {
  uid: string;
  provider: Provider | null;
}

export interface Session {
  store: StoreApi<SessionState>;
  get(): SessionState;
  change(changes: Partial<SessionState>, user?: User): Promise<void>;
  /**
   * Stores something for a user, one task at a time. It fails if the phone has changed hands, so
   * that a late answer for the last user leaves nothing for the next.
   */
  storeFor<T>(user: User, task: () => Promise<T>): Promise<T>;
}

export function createSession({ db }: Base): Session {
  const cell = db.cell({ name: 'session', schema: sessionSchema, initial: SOLO });
  const serial = createSerial();
  const storeFor = <T>(user: User | undefined, task: () => Promise<T>): Promise<T> =>
    serial(() => {
      if (user && user.uid !== cell.get().uid) throw new ApiError('ABORTED');
      return task();
    });
  return {
    store: derived([cell.table.store], cell.get),
    get: cell.get,
    storeFor,
    change: (changes, user) =>
      storeFor(user, () => cell.update((current) => ({ ...current, ...changes }))),
  };
}

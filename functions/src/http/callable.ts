import {
  HttpsError,
  onCall,
  type CallableFunction,
  type CallableOptions,
  type CallableRequest,
} from 'firebase-functions/https';
import { z } from 'zod';
import { CALLER_HEADER, FUNCTIONS_REGION } from '@/api/schemas/http';
import { createRateLimit } from './rateLimit';

/** A carrier puts many phones behind one address. */
const BUSY_PHONES_PER_ADDRESS = 50;
const MAX_CALLER_ID = 64;

export type User = NonNullable<CallableRequest['auth']>;

export interface Caller {
  user?: User;
  address: string;
}

export type Callable = CallableFunction<unknown, Promise<object>>;

interface Options extends CallableOptions {
  maxInstances: number;
  maxBytes: number;
  callsPerMinute: number;
}

export function callable(
  { maxBytes, callsPerMinute, ...options }: Options,
  handle: (data: unknown, caller: Caller) => Promise<object | void> | object | void,
): Callable {
  const phoneMayCall = createRateLimit(callsPerMinute);
  const addressMayCall = createRateLimit(callsPerMinute * BUSY_PHONES_PER_ADDRESS);

  return onCall({ region: FUNCTIONS_REGION, ...options }, async ({ auth, data, rawRequest }) => {
    // Google appends the address it saw. Earlier entries are the caller's own claim.
    const address = rawRequest.get('x-forwarded-for')?.split(',').at(-1)?.trim() ?? 'unknown';
    const phone = auth?.uid ?? rawRequest.get(CALLER_HEADER)?.slice(0, MAX_CALLER_ID);
    if ((phone && !phoneMayCall(phone)) || !addressMayCall(address)) {
      throw new HttpsError('resource-exhausted', 'Too many requests. Try again in a minute.');
    }
    if (rawRequest.rawBody.length > maxBytes) {
      throw new HttpsError('invalid-argument', `The request is over ${maxBytes} bytes.`);
    }
    const result = (await handle(data, { user: auth, address })) ?? {};
    // The callable protocol would send an undefined field as null, which no schema of ours takes.
    return JSON.parse(JSON.stringify(result)) as object;
  });
}

export function parseRequest<T>(schema: z.ZodType<T>, data: unknown): T {
  const parsed = schema.safeParse(data);
  if (!parsed.success) throw new HttpsError('invalid-argument', z.prettifyError(parsed.error));
  return parsed.data;
}

export function requireUser({ user }: Caller): User {
  if (!user) throw new HttpsError('unauthenticated', 'This needs a user.');
  return user;
}

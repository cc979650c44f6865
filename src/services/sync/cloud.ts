import type { z } from 'zod';
import { ApiError } from '@/api/client';

export type Fields = Record<string, unknown>;

export interface Doc {
  path: string;
  /** The server's time of its last write, in microseconds. No phone's clock orders anything. */
  version: number;
  data: Fields;
}

export interface Write {
  path: string;
  /** By dotted path. Undefined removes a field, and fields that are not named stay as they are. */
  fields: Fields;
  /** Fields that replace those, given the document as it is at the moment of writing. */
  amend?(current: Fields): Fields | undefined;
}

export interface Feed {
  collection: string;
  /** Every collection of that name, at any depth. */
  isGroup?: boolean;
  where?: [field: string, operator: '==' | 'array-contains', value: string];
}

export interface Observer {
  /** Only ever what the server said, so an empty list means that there is nothing. */
  next(docs: Doc[]): void;
  lost(): void;
}

export interface Documents {
  /** One attempt. After any failure but a refusal, the write may or may not have landed. */
  write(write: Write): Promise<void>;
  /** Undefined if it is missing, or not this user's to read. */
  read(path: string): Promise<Doc | undefined>;
  /** Reports the documents newer than a version, then each one that changes. */
  follow(feed: Feed, after: number, observer: Observer): () => void;
  /** Reports a whole collection, and again whenever it changes. */
  watch(collection: string, observer: Observer): () => void;
}

export interface AppleProof {
  idToken: string;
  rawNonce: string;
}

export interface Identity {
  user(): Promise<{ uid: string; isAnonymous: boolean } | null>;
  signInAnonymously(): Promise<void>;
  signInWithToken(customToken: string): Promise<void>;
  /** An anonymous user keeps their uid if they can. If not, `beforeSwitch` runs while they last. */
  signInWithApple(proof: AppleProof, beforeSwitch: () => Promise<void>): Promise<void>;
  signOut(): Promise<void>;
  /** Calls a function as the present user, if there is one. */
  call<T = unknown>(name: string, request: object, answer?: z.ZodType<T>): Promise<T>;
}

/** All that the app asks of Firebase. Whatever the server or the network refuses is an `ApiError`. */
export interface Cloud extends Documents, Identity {
  /** False in a build without Firebase settings. */
  available: boolean;
}

export const UNREACHABLE = 'UNREACHABLE';
export const REFUSED = 'PERMISSION_DENIED';
/** Firebase no longer knows the user that this phone's data belongs to. */
export const SIGNED_OUT = 'SIGNED_OUT';

export function failedWith(error: unknown, status: string): boolean {
  return error instanceof ApiError && error.status === status;
}

/** For work that can wait for another run. A fault of the app's own still surfaces. */
export function ignoreOutage(error: unknown): void {
  if (!(error instanceof ApiError)) throw error;
}

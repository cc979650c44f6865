import { randomUUID } from 'node:crypto';
import { inject } from 'vitest';
import { connectFirebase } from '../../dev/connectFirebase';
import type { StackInfo } from '../../dev/stack';

declare module 'vitest' {
  interface ProvidedContext {
    stack: Required<StackInfo> & { url: string; functionsUrl: string };
  }
}

/** The emulators and gateway of this run. Files share them, so each test makes its own users. */
export const stack = () => inject('stack');

/** A signed-out client with a Firebase app of its own. */
export const newClient = () => connectFirebase(randomUUID(), stack().emulators);

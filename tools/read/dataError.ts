import { basename } from 'node:path';

/** A file that cannot be used. The operator sees the message alone, with no stack. */
export class DataError extends Error {
  constructor(file: string, cause: string) {
    super(`${basename(file)}: ${cause}`);
  }
}

/** Puts the file's name on whatever its parser threw. */
export function asDataError(file: string, error: unknown): DataError {
  if (error instanceof DataError) return error;
  return new DataError(file, error instanceof Error ? error.message : String(error));
}

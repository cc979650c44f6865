import { DataError } from './dataError';

/** `euc-kr` is what Korean publishers call CP949. */
export type Encoding = 'utf-8' | 'euc-kr';

export function decodeText(file: string, bytes: Uint8Array, encoding: Encoding): string {
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes).normalize();
  } catch {
    throw new DataError(file, `it is not ${encoding.toUpperCase()} text, as its publisher's is`);
  }
}

// Node's own decoder garbles the syllables that CP949 adds to EUC-KR, such as 똠 and 샾.
import { TextDecoder } from '@exodus/bytes/encoding.js';
import { DataError } from './dataError';

/** `euc-kr` is what Korean publishers call CP949. */
export type Encoding = 'utf-8' | 'euc-kr';

const FULL_WIDTH = /[０-９Ａ-Ｚａ-ｚ．：－]/g;

/** Composes Hangul, and narrows the wide digits and letters that Korean keyboards can type. */
export function plainText(text: string): string {
  return text.normalize().replace(FULL_WIDTH, (wide) => wide.normalize('NFKC'));
}

export function decodeText(file: string, bytes: Uint8Array, encoding: Encoding): string {
  try {
    return plainText(new TextDecoder(encoding, { fatal: true }).decode(bytes));
  } catch {
    throw new DataError(file, `it is not ${encoding.toUpperCase()} text, as its publisher's is`);
  }
}

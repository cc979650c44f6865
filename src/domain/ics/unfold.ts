import type { Job } from '../importing/job';

/** Phones decode in JavaScript, so a whole file at once would hold the screen. */
const SLICE_BYTES = 2 ** 15;

const isLineEnd = (byte: number): boolean => byte === 0x0a || byte === 0x0d;

function withoutFolds(bytes: Uint8Array): Uint8Array {
  const kept = new Uint8Array(bytes.length);
  let length = 0;
  for (let at = 0; at < bytes.length; at++) {
    const byte = bytes[at];
    const isFold = (byte === 0x20 || byte === 0x09) && isLineEnd(bytes[at - 1]);
    if (isFold) while (isLineEnd(kept[length - 1])) length--;
    else kept[length++] = byte;
  }
  return kept.subarray(0, length);
}

/** Unfolds before decoding, since a fold may fall inside a character (RFC 5545, 3.1). */
export function* unfoldedText(bytes: Uint8Array): Job<string> {
  const decoder = new TextDecoder();
  let text = '';
  for (let from = 0, to = SLICE_BYTES; from < bytes.length; from = to, to += SLICE_BYTES) {
    while (isLineEnd(bytes[to - 1])) to++;
    text += decoder.decode(withoutFolds(bytes.subarray(from, to)), { stream: true });
    yield from / bytes.length;
  }
  return text;
}

import { keyOf, MAX_KEY_LENGTH, offsetOf, suffixAt } from '../../functions/src/places/nameIndex';
import { KNOWN_WIDELY, type NameArrays } from '../../functions/src/places/pack';
import { fold, wordsOf } from '../../functions/src/places/text';
import { startsOf } from '../starts';
import type { Entry } from './entry';
import { shortForms } from './shortForms';

interface Key {
  place: number;
  text: string;
  /** Where its words begin. A key with none is stored but not indexed. */
  wordStarts: number[];
}

const SHOPS_IN_A_CHAIN = 20;
/** Nobody looks for 테헤란로87길 by its middle. */
const SIDE_ROAD = /\d[가-힣]{0,2}길$|\d[a-z]*gil$/;

function keysOf({ name, nameEn, aliases = [], context = [], kind }: Entry, place: number): Key[] {
  const names = [...new Set([name, nameEn ?? name, ...aliases])];
  const keys = new Map<string, Key>();
  const add = (folded: string, wordStarts: number[]): void => {
    const text = folded.slice(0, MAX_KEY_LENGTH);
    const known = keys.get(text)?.wordStarts ?? [];
    if (text) keys.set(text, { place, text, wordStarts: [...known, ...wordStarts] });
  };
  for (const spelling of [...names, ...names.flatMap((full) => shortForms(full, kind))]) {
    const words = wordsOf(spelling);
    add(words.join(''), [...startsOf(words)]);
  }
  for (const word of context) add(fold(word), []);
  return [...keys.values()];
}

/**
 * Korean runs its words together, so a match may begin at any syllable. Inside a Latin word that
 * is rare, and is worth its room only for chains and the better-known places.
 */
function matchStarts({ text, wordStarts }: Key, siblings: Key[], isKnown: boolean): number[] {
  if (wordStarts.length === 0) return [];
  const offsets = [0];
  const holdsIt = (other: Key): boolean =>
    other.wordStarts.length > 0 && other.text !== text && other.text.includes(text);
  if (SIDE_ROAD.test(text) || (!isKnown && siblings.some(holdsIt))) return offsets;
  for (let offset = 1; offset < text.length - 1; offset++) {
    const insideWord = isKnown ? /^\d\d/ : /^(\d\d|[a-z]{2})/;
    if (wordStarts.includes(offset) || !insideWord.test(text.slice(offset - 1, offset + 1))) {
      offsets.push(offset);
    }
  }
  return offsets;
}

export function buildNameIndex(entries: Entry[]): NameArrays {
  const keysByPlace = entries.map(keysOf);
  const keys = keysByPlace.flat();
  const texts = keys.map(({ text }) => text);
  const allText = texts.join('');
  const keyText = new Uint16Array(allText.length).map((_, index) => allText.charCodeAt(index));
  const keyTextStarts = startsOf(texts);

  function compare(a: number, b: number): number {
    let i = keyTextStarts[keyOf(a)] + offsetOf(a);
    let j = keyTextStarts[keyOf(b)] + offsetOf(b);
    const aEnd = keyTextStarts[keyOf(a) + 1];
    const bEnd = keyTextStarts[keyOf(b) + 1];
    for (; i < aEnd && j < bEnd; i++, j++) {
      if (keyText[i] !== keyText[j]) return keyText[i] - keyText[j];
    }
    return aEnd - i - (bEnd - j);
  }

  const uses = new Map<string, number>();
  for (const text of texts) uses.set(text, (uses.get(text) ?? 0) + 1);
  const isKnown = ({ text, place }: Key): boolean =>
    entries[place].prominence >= KNOWN_WIDELY || (uses.get(text) ?? 0) >= SHOPS_IN_A_CHAIN;

  const suffixes = keys.flatMap((key, index) =>
    matchStarts(key, keysByPlace[key.place], isKnown(key)).map((offset) =>
      suffixAt(index, offset, key.wordStarts.includes(offset)),
    ),
  );
  return {
    keyText,
    keyTextStarts,
    placeKeyStarts: startsOf(keysByPlace),
    suffixes: Uint32Array.from(suffixes.sort(compare)),
  };
}

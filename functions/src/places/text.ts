import { assemble, convertQwertyToAlphabet, disassemble } from 'es-hangul';

const LOOSE_LETTERS = /[ㄱ-ㅣ]+/g;
const SPELLED_SYLLABLE =
  /[ㄱ-ㅎ](ㅗ[ㅏㅐㅣ]|ㅜ[ㅓㅔㅣ]|ㅡㅣ|[ㅏ-ㅣ])((ㄱㅅ|ㄴ[ㅈㅎ]|ㄹ[ㄱㅁㅂㅅㅌㅍㅎ]|ㅂㅅ|[ㄱ-ㅎ])(?![ㅏ-ㅣ]))?/g;
/** Accents, apostrophes, and vowels that belong to no syllable, such as a keypad's ㆍ. */
const SILENT = /[\p{M}'’\u1113-\u11ff]/gu;
const WORD = /[\p{L}\p{N}]+/gu;

const joinLetters = (letters: string): string =>
  disassemble(letters).replace(SPELLED_SYLLABLE, (syllable) => assemble([...syllable]));

/**
 * The words of a name or a query, in the one form in which they are compared: composed, lower
 * case, with no accents or punctuation. A lone consonant becomes a leading jamo, U+1100 on.
 */
export function wordsOf(text: string): string[] {
  return (
    text
      .replace(LOOSE_LETTERS, joinLetters)
      .normalize('NFKC')
      .toLowerCase()
      .replace(/[à-ž]/g, (letter) => letter.normalize('NFD'))
      .replace(SILENT, '')
      .match(WORD) ?? []
  );
}

/** Korean spacing is a matter of taste, so keys have none. */
export const fold = (text: string): string => wordsOf(text).join('');

/** Whether folded text has a lone consonant, other than one that is still being typed. */
export const hasInitials = (folded: string): boolean => /[\u1100-\u1112]./.test(folded);

/** What these keys would have spelled on the Korean layout: `rkdskadur` is 강남역. */
export function koreanLayoutReadings(text: string): string[] {
  if (!/[a-z]{2}/i.test(text)) return [];
  // Shift doubles a consonant, but a capital may also be Caps Lock's or the keyboard's own.
  const casings = new Set([text, text[0].toLowerCase() + text.slice(1), text.toLowerCase()]);
  const readings = [...casings].map((keys) =>
    keys.replace(/[a-z]+/gi, (run) => joinLetters(convertQwertyToAlphabet(run))).trim(),
  );
  return [...new Set(readings)].filter((reading) => !/[ㅏ-ㅣ]|[ㄱ-ㅎ]./.test(reading));
}

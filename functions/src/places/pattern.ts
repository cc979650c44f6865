/** For each character, the lowest and the highest code that matches it. */
export type Pattern = Span[];
type Span = readonly [low: number, high: number];

// Unicode orders syllables by lead, vowel and tail, so all that a half-typed one can still become
// lie side by side.
const FIRST_SYLLABLE = 0xac00;
const LAST_SYLLABLE = 0xd7a3;
const FIRST_LEAD = 0x1100;
const LEADS = 'ㄱㄲㄴㄷㄸㄹㅁㅂㅃㅅㅆㅇㅈㅉㅊㅋㅌㅍㅎ';
const VOWELS = 'ㅏ ㅐ ㅑ ㅒ ㅓ ㅔ ㅕ ㅖ ㅗ ㅗㅏ ㅗㅐ ㅗㅣ ㅛ ㅜ ㅜㅓ ㅜㅔ ㅜㅣ ㅠ ㅡ ㅡㅣ ㅣ'.split(
  ' ',
);
const TAILS =
  ' ㄱ ㄲ ㄱㅅ ㄴ ㄴㅈ ㄴㅎ ㄷ ㄹ ㄹㄱ ㄹㅁ ㄹㅂ ㄹㅅ ㄹㅌ ㄹㅍ ㄹㅎ ㅁ ㅂ ㅂㅅ ㅅ ㅆ ㅇ ㅈ ㅊ ㅋ ㅌ ㅍ ㅎ'.split(
    ' ',
  );
const PER_LEAD = VOWELS.length * TAILS.length;
const ANY_LATIN: Span = ['a'.charCodeAt(0), 'z'.charCodeAt(0)];

const isSyllable = (code: number): boolean => code >= FIRST_SYLLABLE && code <= LAST_SYLLABLE;
const only = (code: number): Span => [code, code];

function syllablesLedBy(lead: number): Span {
  const first = FIRST_SYLLABLE + lead * PER_LEAD;
  return [first, first + PER_LEAD - 1];
}

/** How far on the last letter is that begins with this one, as ㅚ does with ㅗ. */
const compoundsOf = (letters: string[], index: number): number =>
  letters.findLastIndex((letter) => letter.startsWith(letters[index])) - index;

/** Folded text as typed. A lone consonant stands for any syllable that it leads. */
export function patternOf(text: string): Pattern {
  return text.split('').map((character) => {
    const code = character.charCodeAt(0);
    const lead = code - FIRST_LEAD;
    return lead >= 0 && lead < LEADS.length ? syllablesLedBy(lead) : only(code);
  });
}

/** What the text may be on its way to: `강나` to 강남, and `삳` to 사당. */
export function unfinishedPatterns(text: string): Pattern[] {
  const last = text.charCodeAt(text.length - 1);
  if (!isSyllable(last)) return [];
  const head = patternOf(text.slice(0, -1));
  const tail = (last - FIRST_SYLLABLE) % TAILS.length;
  const vowel = Math.floor(((last - FIRST_SYLLABLE) % PER_LEAD) / TAILS.length);
  const longerVowels = tail === 0 ? compoundsOf(VOWELS, vowel) * TAILS.length : 0;
  const longer = compoundsOf(TAILS, tail) + longerVowels;
  const patterns: Pattern[] = longer > 0 ? [[...head, [last + 1, last + longer]]] : [];
  if (tail > 0) {
    const shortened = last - tail + TAILS.indexOf(TAILS[tail].slice(0, -1));
    const nextLead = LEADS.indexOf(TAILS[tail].slice(-1));
    patterns.push([...head, only(shortened), syllablesLedBy(nextLead)]);
  }
  return patterns;
}

/** One slip away: a wrong vowel or tail, or a wrong, missing, extra or swapped Latin letter. */
export function misspeltPatterns(text: string): Pattern[] {
  const typed = patternOf(text);
  const edited = (at: number, removed: number, ...added: Span[]): Pattern => [
    ...typed.slice(0, at),
    ...added,
    ...typed.slice(at + removed),
  ];
  if (/^[a-z]{5,30}$/.test(text)) {
    return typed.flatMap((_, at) => [
      edited(at, 1, ANY_LATIN),
      edited(at, 0, ANY_LATIN),
      edited(at, 1),
      edited(at, 2, ...typed.slice(at, at + 2).reverse()),
    ]);
  }
  if (!/^[가-힣]{3,15}$/.test(text)) return [];
  return typed.map(([code], at) =>
    edited(at, 1, syllablesLedBy(Math.floor((code - FIRST_SYLLABLE) / PER_LEAD))),
  );
}

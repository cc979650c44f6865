import { bisect } from '../bisect';
import type { NameArrays } from './pack';
import { patternOf, type Pattern } from './pattern';
import { matchScore } from './ranking';

export const MAX_KEY_LENGTH = 63;

/** A place in a key where a match may begin, as one number. */
export const suffixAt = (key: number, offset: number, startsWord: boolean): number =>
  key * 128 + offset * 2 + Number(startsWord);
export const keyOf = (suffix: number): number => suffix >>> 7;
export const offsetOf = (suffix: number): number => (suffix >>> 1) & MAX_KEY_LENGTH;
const startsWord = (suffix: number): boolean => (suffix & 1) === 1;

/** A stretch of the suffix array. */
type Run = [from: number, to: number];

interface Matches {
  runs: Run[];
  count: number;
  /** Of the pattern. */
  length: number;
}

/** Finds text anywhere in any place's names, through a suffix array. */
export class NameIndex {
  /** Each key's place. Working it out takes no longer than reading it would. */
  private readonly keyPlaces: Uint32Array;

  constructor(private readonly arrays: NameArrays) {
    const { placeKeyStarts, keyTextStarts } = arrays;
    this.keyPlaces = new Uint32Array(keyTextStarts.length - 1);
    for (let key = 0, place = 0; key < this.keyPlaces.length; key++) {
      while (placeKeyStarts[place + 1] <= key) place++;
      this.keyPlaces[key] = place;
    }
  }

  find(pattern: Pattern): Matches {
    const runs: Run[] = [];
    if (pattern.length > 0) this.narrow(pattern, 0, [0, this.arrays.suffixes.length], runs);
    const count = runs.reduce((sum, [from, to]) => sum + to - from, 0);
    return { runs, count, length: pattern.length };
  }

  /** Visits each occurrence, so a place may come up more than once. */
  eachMatch({ runs, length }: Matches, visit: (place: number, match: number) => void): void {
    const { suffixes, keyTextStarts } = this.arrays;
    for (const [from, to] of runs) {
      for (let position = from; position < to; position++) {
        const suffix = suffixes[position];
        const offset = offsetOf(suffix);
        if (offset > 0 && length === 1) continue;
        const key = keyOf(suffix);
        const share = length / (keyTextStarts[key + 1] - keyTextStarts[key]);
        visit(this.keyPlaces[key], matchScore(offset, startsWord(suffix), share));
      }
    }
  }

  /** The places that have exactly this folded text as a name. */
  named(text: string): number[] {
    const places: number[] = [];
    const endsThere: Pattern = [...patternOf(text), [0, 0]];
    for (const [from, to] of this.find(endsThere).runs) {
      for (const suffix of this.arrays.suffixes.subarray(from, to)) {
        if (offsetOf(suffix) === 0) places.push(this.keyPlaces[keyOf(suffix)]);
      }
    }
    return places;
  }

  /** Whether one of the place's keys holds the pattern, counting keys that are not indexed. */
  mentions(place: number, pattern: Pattern): boolean {
    const { keyText, keyTextStarts, placeKeyStarts } = this.arrays;
    const [low, high] = pattern[0];
    for (let key = placeKeyStarts[place]; key < placeKeyStarts[place + 1]; key++) {
      const lastStart = keyTextStarts[key + 1] - pattern.length;
      for (let start = keyTextStarts[key]; start <= lastStart; start++) {
        if (keyText[start] < low || keyText[start] > high) continue;
        if (this.matchesAt(start, pattern)) return true;
      }
    }
    return false;
  }

  private matchesAt(start: number, pattern: Pattern): boolean {
    const { keyText } = this.arrays;
    return pattern.every(
      (span, i) => keyText[start + i] >= span[0] && keyText[start + i] <= span[1],
    );
  }

  /** The character that far into a suffix, or 0 past its end. */
  private codeAt(position: number, depth: number): number {
    const { suffixes, keyText, keyTextStarts } = this.arrays;
    const key = keyOf(suffixes[position]);
    const index = keyTextStarts[key] + offsetOf(suffixes[position]) + depth;
    return index < keyTextStarts[key + 1] ? keyText[index] : 0;
  }

  /** The first position in a run whose character at that depth is above `code`. */
  private after(code: number, depth: number, from: number, to: number): number {
    return bisect(from, to, (position) => this.codeAt(position, depth) > code);
  }

  private narrow(pattern: Pattern, depth: number, [from, to]: Run, found: Run[]): void {
    let start = this.after(pattern[depth][0] - 1, depth, from, to);
    const end = this.after(pattern[depth][1], depth, start, to);
    if (depth === pattern.length - 1) {
      if (start < end) found.push([start, end]);
      return;
    }
    // The next character is in order only among suffixes that share this one.
    while (start < end) {
      const next = this.after(this.codeAt(start, depth), depth, start, end);
      this.narrow(pattern, depth + 1, [start, next], found);
      start = next;
    }
  }
}

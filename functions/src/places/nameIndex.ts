import { bisect } from './bisect';
import { keyOf, offsetOf, startsWord, type NameArrays } from './pack';
import { patternOf, type Pattern } from './pattern';
import { matchScore } from './ranking';

/** A stretch of the suffix array. */
type Run = [from: number, to: number];

/** Finds text anywhere in any place's names, through a suffix array. */
export class NameIndex {
  constructor(private readonly arrays: NameArrays) {}

  /** Visits each occurrence, so a place may come up more than once. */
  eachMatch(pattern: Pattern, visit: (place: number, match: number) => void): void {
    const { suffixes, keyTextStarts, keyPlaces } = this.arrays;
    for (const [from, to] of this.runs(pattern)) {
      for (let position = from; position < to; position++) {
        const suffix = suffixes[position];
        const offset = offsetOf(suffix);
        if (offset > 0 && pattern.length === 1) continue;
        const key = keyOf(suffix);
        const share = pattern.length / (keyTextStarts[key + 1] - keyTextStarts[key]);
        visit(keyPlaces[key], matchScore(offset, startsWord(suffix), share));
      }
    }
  }

  countMatches(pattern: Pattern): number {
    return this.runs(pattern).reduce((count, [from, to]) => count + to - from, 0);
  }

  /** The places that have exactly this folded text as a name. */
  named(text: string): number[] {
    const places: number[] = [];
    const endsThere: Pattern = [...patternOf(text), [0, 0]];
    for (const [from, to] of this.runs(endsThere)) {
      for (const suffix of this.arrays.suffixes.subarray(from, to)) {
        if (offsetOf(suffix) === 0) places.push(this.arrays.keyPlaces[keyOf(suffix)]);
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

  private runs(pattern: Pattern): Run[] {
    const runs: Run[] = [];
    const after = (code: number, depth: number, from: number, to: number): number =>
      bisect(from, to, (position) => this.codeAt(position, depth) > code);

    const narrow = (depth: number, from: number, to: number): void => {
      let start = after(pattern[depth][0] - 1, depth, from, to);
      const end = after(pattern[depth][1], depth, start, to);
      if (depth === pattern.length - 1) {
        if (start < end) runs.push([start, end]);
        return;
      }
      // The next character is in order only among suffixes that share this one.
      while (start < end) {
        const next = after(this.codeAt(start, depth), depth, start, end);
        narrow(depth + 1, start, next);
        start = next;
      }
    };
    if (pattern.length > 0) narrow(0, 0, this.arrays.suffixes.length);
    return runs;
  }
}

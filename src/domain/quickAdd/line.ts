/** A value read from the line. One that is not `sure` is shown to the user as a guess. */
export interface Reading<T> {
  value: T;
  sure: boolean;
}

export const sure = <T>(value: T): Reading<T> => ({ value, sure: true });
export const guessed = <T>(value: T): Reading<T> => ({ value, sure: false });

/** Stands where words were taken, so that those on either side never join into one name. */
export const GAP = '¦';

/** A case-blind pattern written as a raw template, so that parts can be shared. */
export function pattern(parts: TemplateStringsArray, ...values: string[]): RegExp {
  return new RegExp(String.raw(parts, ...values), 'gi');
}

export const WORD_START = '(?<![가-힣a-z0-9])';
export const WORD_END = '(?![가-힣a-z0-9])';

/** What is still unread of a line. Each reader takes its own words out. */
export class Line {
  constructor(public rest: string) {}

  /** Takes out the first match that `read` makes sense of. */
  take<T>(search: RegExp, read: (match: RegExpExecArray) => T | undefined): T | undefined {
    search.lastIndex = 0;
    for (let match; (match = search.exec(this.rest)); search.lastIndex = match.index + 1) {
      const value = read(match);
      if (value === undefined) continue;
      const after = this.rest.slice(match.index + match[0].length);
      this.rest = `${this.rest.slice(0, match.index)} ${GAP} ${after}`;
      return value;
    }
    return undefined;
  }

  drop(search: RegExp): boolean {
    return this.take(search, () => true) ?? false;
  }
}

const KOREAN_NUMBERS = '한 두 세 네 다섯 여섯 일곱 여덟 아홉 열 열한 열두'.split(' ');
const ENGLISH_NUMBERS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
export const KOREAN_NUMBER = [...KOREAN_NUMBERS].reverse().join('|');
export const ENGLISH_NUMBER = ENGLISH_NUMBERS.join('|');

export function numberFrom(word: string): number {
  const name = word.toLowerCase().replace(/^an?$/, 'one');
  return KOREAN_NUMBERS.indexOf(name) + 1 || ENGLISH_NUMBERS.indexOf(name) + 1 || Number(name);
}

import { disassemble } from 'es-hangul';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { buildNameIndex } from '../../../tools/places/buildNameIndex';
import { NameIndex } from './nameIndex';
import { patternOf, unfinishedPatterns, type Pattern } from './pattern';
import { fold } from './text';

const fits = (text: string, pattern: Pattern, at = 0) =>
  pattern.every(
    ([low, high], i) => text.charCodeAt(at + i) >= low && text.charCodeAt(at + i) <= high,
  );

it('finds exactly the names that a plain scan finds', () => {
  const text = (letters: string, minLength: number, maxLength: number) =>
    fc.string({ unit: fc.constantFrom(...letters), minLength, maxLength });
  const someNames = fc.array(text('가각강나남ab', 1, 6), { maxLength: 60, size: 'max' });
  fc.assert(
    fc.property(someNames, text('가강남ㄱㄴa', 2, 3), (names, query) => {
      const index = new NameIndex(
        buildNameIndex(
          names.map((name) => ({ name, kind: 'other', prominence: 50, lat: 0, lng: 0 })),
        ),
      );
      const pattern = patternOf(fold(query));
      const found = new Set<number>();
      index.eachMatch(index.find(pattern), (place) => found.add(place));
      const where = (test: (name: string) => boolean) =>
        new Set(names.flatMap((name, place) => (test(name) ? place : [])));

      expect(found).toEqual(where((name) => [...name].some((_, at) => fits(name, pattern, at))));
      expect(new Set(index.named(fold(query)))).toEqual(
        where((name) => name.length === query.length && fits(name, pattern)),
      );
    }),
    { seed: 2, numRuns: 300 },
  );
});

it('matches a name after every keystroke on the way to it', () => {
  const syllable = fc
    .integer({ min: 0xac00, max: 0xd7a3 })
    .map((code) => String.fromCharCode(code));
  fc.assert(
    fc.property(fc.string({ unit: syllable, minLength: 1, maxLength: 4 }), (name) => {
      const keys = disassemble(name);
      for (let typed = 1; typed <= keys.length; typed++) {
        const shown = fold(keys.slice(0, typed));
        const patterns = [patternOf(shown), ...unfinishedPatterns(shown)];
        expect(
          patterns.some((pattern) => fits(name, pattern)),
          shown,
        ).toBe(true);
      }
    }),
    { seed: 3, numRuns: 1000 },
  );
});

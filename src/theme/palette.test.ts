import fc from 'fast-check';
import tinycolor from 'tinycolor2';
import { expect, test } from 'vitest';
import { inkOn, paletteFor, THEME_SWATCHES } from './palette';

const colors = fc.nat(0xffffff).map((value) => `#${value.toString(16).padStart(6, '0')}`);
const examples = ['#FFFFFF', '#000000', ...Object.values(THEME_SWATCHES)].flatMap((color) => [
  [color, true],
  [color, false],
]);

test('any theme colour gives text a contrast of 4.5 on all that it sits on', () => {
  fc.assert(
    fc.property(colors, fc.boolean(), (color, dark) => {
      const { background, surface, sunken, header, ...palette } = paletteFor(color, dark);
      const grounds = [background, surface, sunken];
      const tones = [
        palette.accent,
        palette.neutral,
        palette.warning,
        palette.success,
        palette.danger,
      ];
      const frosted = header.gradient.map((ground) =>
        tinycolor.mix(ground, '#FFFFFF', 10).toHexString(),
      );
      const pairs = [
        [inkOn(color), color],
        [header.accent.onSolid, header.accent.solid],
        ...frosted.map((ground) => [header.muted, ground]),
        ...header.gradient.flatMap((ground) => [
          [header.red, ground],
          [header.blue, ground],
        ]),
        ...grounds.flatMap((ground) => [
          [palette.muted, ground],
          [palette.saturday, ground],
        ]),
        ...tones.flatMap((tone) => [
          [tone.onSolid, tone.solid],
          ...[tone.soft, ...grounds].map((ground) => [tone.text, ground]),
        ]),
      ];
      expect(pairs.filter(([ink, ground]) => tinycolor.readability(ink, ground) < 4.5)).toEqual([]);
    }),
    { seed: 6, examples },
  );
});

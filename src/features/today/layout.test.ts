import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@/domain/time';
import { blocksAround, layOutDay } from './layout';

const plans = fc
  .array(
    fc.record({
      start: fc.integer({ min: -200, max: 1600 }),
      length: fc.integer({ min: 1, max: 300 }),
      travel: fc.nat(90),
      prep: fc.nat(80),
    }),
  )
  .map((rows) =>
    rows.map(({ start, length, travel, prep }, index) => ({
      occurrence: { id: `${index}`, start: start * MINUTE, end: (start + length) * MINUTE },
      travelMinutes: travel,
      leaveAt: (start - travel) * MINUTE,
      prepStartAt: (start - travel - prep) * MINUTE,
    })),
  );

test('blocks begin within the day, never cover each other, and take the full width when alone', () => {
  fc.assert(
    fc.property(plans, (day) => {
      const blocks = layOutDay(day, 0, DAY);
      for (const block of blocks) {
        const beside = blocks.filter(
          (other) => other !== block && other.from < block.to && block.from < other.to,
        );
        expect(block.from >= 0 && block.from < DAY && block.column < block.columns).toBe(true);
        expect(
          beside.filter(
            ({ column, columns }) => column === block.column || columns !== block.columns,
          ),
        ).toEqual([]);
        if (beside.length === 0) expect(block.columns).toBe(1);
      }
    }),
    { seed: 7 },
  );
});

test('a partly drawn day has every block in view, and the nearest ones on each side', () => {
  fc.assert(
    fc.property(plans, fc.nat(1200), fc.nat(8), (day, minute, margin) => {
      const blocks = layOutDay(day, 0, DAY);
      const [from, to] = [minute * MINUTE, (minute + 240) * MINUTE];
      const drawn = blocksAround(blocks, from, to, margin);
      const distances = (some, side) =>
        some
          .map(side)
          .filter((it) => it > 0)
          .sort((a, b) => a - b);
      const inView = (some) => some.filter((block) => block.to >= from && block.from <= to);
      expect(inView(drawn)).toEqual(inView(blocks));
      for (const side of [(block) => from - block.to, (block) => block.from - to])
        expect(distances(drawn, side)).toEqual(distances(blocks, side).slice(0, margin));
    }),
    { seed: 7 },
  );
});

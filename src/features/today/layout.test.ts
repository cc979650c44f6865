import fc from 'fast-check';
import { expect, test } from 'vitest';
import { DAY, MINUTE } from '@/domain/time';
import { layOutDay } from './layout';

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

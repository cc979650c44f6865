import fc from 'fast-check';
import type { Tags } from '../../tools/osm/types';
import type { Spot } from './maps';

const BLOCK_METERS = 400;

/** A crooked grid of streets, one block long each, with some missing. */
export function towns(size: number, tags: fc.Arbitrary<Tags>) {
  const cells = Array.from({ length: size * size }, (_, i) => [i % size, Math.floor(i / size)]);
  const blocks = cells.flatMap(([x, y]) => [
    ...(x + 1 < size ? [`${x},${y} ${x + 1},${y}`] : []),
    ...(y + 1 < size ? [`${x},${y} ${x},${y + 1}`] : []),
  ]);
  const near = (index: number) =>
    fc.integer({ min: -100, max: 100 }).map((shift) => index * BLOCK_METERS + shift);
  const spot = (x: number, y: number): fc.Arbitrary<Spot> => fc.tuple(near(x), near(y));
  return fc.record({
    spots: fc.record(Object.fromEntries(cells.map(([x, y]) => [`${x},${y}`, spot(x, y)]))),
    ways: fc
      .subarray(blocks, { minLength: Math.floor(blocks.length * 0.8) })
      .chain((kept) => fc.record(Object.fromEntries(kept.map((block) => [block, tags])))),
  });
}

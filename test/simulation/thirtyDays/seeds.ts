import { expect, test } from 'vitest';
import { liveThirtyDays } from './month';

const SEEDS = Array.from({ length: Number(process.env.SEEDS ?? 2) }, (_, index) => index + 1);

/** Each system has a test file of its own, so that the two run side by side. */
export function testThirtyDaysOn(os: 'ios' | 'android') {
  const own = SEEDS.filter((seed) => seed % 2 === (os === 'ios' ? 1 : 0));
  test.each(own)('no alert is missed, doubled or outdated, with seed %i', async (seed) => {
    const { faults, heard, crashes } = await liveThirtyDays(os, seed);
    expect([...faults, ...crashes]).toEqual([]);
    expect(heard.length).toBeGreaterThan(300);
  });
}

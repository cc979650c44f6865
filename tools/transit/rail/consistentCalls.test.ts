import fc from 'fast-check';
import { expect, it } from 'vitest';
import { consistentCalls } from './consistentCalls';

const train = (...times: number[][]) =>
  times.map(([arrival, departure = arrival], i) => ({ stopId: `s${i}`, arrival, departure }));

it.each([0, 2, 4])('leaves out only the mistyped call, at position %i', (wrong) => {
  const calls = train(...[0, 1, 2, 3, 4].map((i) => [i === wrong ? 20_000 : 40_000 + i * 120]));
  expect(consistentCalls(calls)).toEqual(calls.filter((_, i) => i !== wrong));
});

it('goes by the arrivals where the departures were pasted in reverse', () => {
  const calls = train([900], [120, 750], [360, 600], [600, 390], [840]);
  expect(consistentCalls(calls)?.map(({ departure }) => departure)).toEqual([120, 360, 600, 840]);
});

it('gives up on a train that runs backwards', () => {
  expect(consistentCalls(train([900], [600], [300], [0]))).toBeUndefined();
});

it('only ever gives published times, in order', () => {
  const jitter = fc.integer({ min: -150, max: 150 });
  const property = fc.property(fc.array(fc.tuple(jitter, jitter), { minLength: 2 }), (jitters) => {
    const published = train(...jitters.map((pair, i) => pair.map((by) => 1000 + i * 200 + by)));
    const calls = consistentCalls(published) ?? [];
    const times = calls.flatMap(({ arrival, departure }) => [arrival, departure]);
    expect(times).toEqual([...times].sort((a, b) => a - b));
    for (const { stopId, arrival, departure } of calls) {
      const source = published.find((call) => call.stopId === stopId)!;
      expect([source.arrival, source.departure]).toEqual(
        expect.arrayContaining([arrival, departure]),
      );
    }
  });
  fc.assert(property, { seed: 1, numRuns: 500 });
});

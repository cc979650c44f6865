import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { HOUR } from '@/domain/time';
import { secondsFromNode } from '../../../../test/roads/dijkstra';
import { at, roadPackOf, streetMap, tuesday } from '../../../../test/roads/maps';
import { towns } from '../../../../test/roads/towns';
import { weekOf, type Speeds } from '../../../../tools/road/speedTable';
import { nodePoint, type Network } from './network/network';
import { pointAlong } from './network/shape';
import { Roads } from './roads';
import { pacesIn } from './speeds';
import { slotAt } from './week';

const streetTags = fc.record({
  highway: fc.constantFrom('trunk', 'primary', 'secondary', 'residential', 'service'),
  oneway: fc.constantFrom('no', 'no', 'no', 'yes', '-1'),
});
const kmh = fc.integer({ min: 15, max: 40 });

function speedsOf(pairs: [number, number][]): Speeds {
  return {
    links: new Map(pairs.map(([day, gain], i) => [`L${i}`, weekOf(day + gain, day)])),
    ways: new Map(pairs.map((_, i) => [i * 3 + 1, { forward: [`L${i}`], backward: [] }])),
    classes: new Map(),
  };
}

function onArc({ firstArc, head }: Network, pick: number, along: number) {
  const arc = pick % head.length;
  return { arc, tail: firstArc.findLastIndex((first) => first <= arc), along, gapMeters: 0 };
}

describe('routes on the road graph', () => {
  it('cost what plain Dijkstra finds, at any hour and in any jam', () => {
    const trips = fc.record({
      from: fc.nat(),
      to: fc.nat(),
      hour: fc.integer({ min: 0, max: 7 * 24 }),
      jam: fc.constantFrom(1, 1, 2, 8),
    });
    let mostHubs = 0;
    const property = fc.property(
      towns(12, streetTags),
      fc.array(fc.tuple(kmh, kmh), { minLength: 40, maxLength: 60 }),
      fc.array(trips, { minLength: 30, maxLength: 30 }),
      ({ spots, ways }, links, asked) => {
        const roads = new Roads(roadPackOf(streetMap(spots, ways), speedsOf(links)));
        const { arrays } = roads.pack;
        mostHubs = Math.max(mostHubs, arrays.hubNode.length);
        for (const { from, to, hour, jam } of asked) {
          const instant = tuesday('00:10') + hour * HOUR;
          const usual = pacesIn(arrays.usualSpeed, slotAt(instant));
          const slowdown = usual.map((_, profile) => (profile % 2 || jam === 2 ? jam : 1));
          const paces = usual.map((pace, profile) => pace * slowdown[profile]);
          const live = { at: instant, slowdown, isMeasured: new Uint8Array() };
          const [start, goal] = [onArc(arrays, from, 1), onArc(arrays, to, 0)];

          const path = roads.route([start], [goal], instant, jam > 1 ? live : undefined)!;

          const best = secondsFromNode(arrays, paces, arrays.head[start.arc]).get(goal.tail)!;
          expect(path.seconds).toBeCloseTo(best, 2);
          const driven = path.arcs
            .slice(1, -1)
            .reduce((sum, arc) => sum + arrays.meters[arc] * paces[arrays.profile[arc]], 0);
          expect(driven).toBeCloseTo(best, 2);
          const tails = path.arcs.slice(1).map((arc) => onArc(arrays, arc, 0).tail);
          expect(tails).toEqual(path.arcs.slice(0, -1).map((arc) => arrays.head[arc]));
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 12, endOnFailure: true });
    expect(mostHubs).toBeGreaterThan(20);
  });

  it('start on the nearest street that has doors', () => {
    const meters = fc.integer({ min: -600, max: 1800 });
    const property = fc.property(
      towns(4, streetTags),
      fc.array(fc.tuple(meters, meters), { minLength: 5 }),
      ({ spots, ways }, places) => {
        const roads = new Roads(roadPackOf(streetMap(spots, ways)));
        const { arrays } = roads.pack;
        const kerbs = [...arrays.head].flatMap((head, arc) => {
          const [from, to] = [onArc(arrays, arc, 0).tail, head].map((node) =>
            nodePoint(arrays, node),
          );
          const length = arrays.hasDoors[arc] ? 51 : 0;
          return Array.from({ length }, (_, step) => pointAlong(from, to, step / 50));
        });
        for (const place of places.map((spot) => at(...spot))) {
          const nearest = Math.min(...kerbs.map((kerb) => metersBetween(place, kerb)), 2000);
          const found = Math.min(...roads.snap(place).map(({ gapMeters }) => gapMeters), 2000);
          expect(Math.abs(found - nearest)).toBeLessThan(3);
        }
      },
    );
    fc.assert(property, { seed: 2, numRuns: 30 });
  });
});

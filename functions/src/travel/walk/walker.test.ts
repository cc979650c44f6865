import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { routeSchema } from '@/domain/travel';
import { secondsFromNode } from '../../../../test/roads/dijkstra';
import { at, MAP, streetMap, tuesday, walkPackOf } from '../../../../test/roads/maps';
import { towns } from '../../../../test/roads/towns';
import type { Tags } from '../../../../tools/osm/types';
import { nodePoint } from '../road/network/network';
import { paceOf } from '../road/speeds';
import { FOOT_KMH } from './pack';
import { planWalk } from './plan';
import { createWalker } from './walker';

const PATH = { highway: 'footway' };

/** Two banks 600 m apart, with a footbridge 1 km upstream and another crossing right here. */
const river = (crossing: Tags) =>
  createWalker(
    walkPackOf(
      streetMap(
        { s: [0, 0], se: [1000, 0], n: [0, 600], ne: [1000, 600] },
        {
          's se': PATH,
          'n ne': PATH,
          'se ne': { ...PATH, bridge: 'yes' },
          's n': { ...crossing, bridge: 'yes' },
        },
      ),
    ),
  );
const walker = river({ highway: 'motorway' });

describe('walking', () => {
  it.each<[Tags, number]>([
    [{ highway: 'motorway' }, 2600],
    [{ highway: 'trunk' }, 2600],
    [{ highway: 'primary', motorroad: 'yes' }, 2600],
    [{ highway: 'primary', foot: 'no' }, 2600],
    [{ highway: 'footway', access: 'private' }, 2600],
    [{ highway: 'construction' }, 2600],
    [{ highway: 'trunk', sidewalk: 'both' }, 600],
    [{ highway: 'primary', oneway: '-1' }, 600],
    [{ highway: 'service', access: 'no', foot: 'yes' }, 600],
  ])('crosses a river that has a bridge of %o in %i m', (crossing, meters) => {
    expect(river(crossing).between(at(0, 0), at(0, 600))).toMatchObject({
      meters,
      approximate: false,
    });
  });

  it('reaches only the stops on its own bank in ten minutes', () => {
    const stops = [at(500, 0), at(0, 600), at(0, 0), at(0, -550), at(0, -5000)];
    expect(walker.secondsToEach(at(0, 0), stops, 600)).toEqual([400, Infinity, 0, 572, Infinity]);
  });

  it('does not go out to the path and back between neighbours', () => {
    expect(walker.between(at(500, -200), at(500, -200))).toEqual({
      seconds: 0,
      meters: 0,
      approximate: false,
    });
    expect(walker.between(at(500, -200), at(550, -200)).meters).toBe(65);
  });

  const paths = towns(
    6,
    fc.record({ highway: fc.constantFrom('footway', 'primary', 'steps', 'path') }),
  );

  it('takes as long as plain Dijkstra finds', () => {
    const property = fc.property(paths, fc.nat(), fc.nat(), ({ spots, ways }, a, b) => {
      const pack = walkPackOf(streetMap(spots, ways));
      const [from, to] = [a, b].map((pick) => pick % pack.arrays.lat.length);
      const best = secondsFromNode(pack.arrays, Object.values(FOOT_KMH).map(paceOf), from).get(to)!;
      const walk = createWalker(pack).between(
        nodePoint(pack.arrays, from),
        nodePoint(pack.arrays, to),
      );
      expect(Math.abs(walk.seconds - best)).toBeLessThanOrEqual(1);
    });
    fc.assert(property, { seed: 6 });
  });

  it('takes the same time there, back, and as one of many, and never beats the straight line', () => {
    const meters = fc.integer({ min: -800, max: 2800 });
    const place = fc.tuple(meters, meters).map((spot) => at(...spot));
    const property = fc.property(
      paths,
      place,
      fc.array(place),
      ({ spots, ways }, from, targets) => {
        const inTown = createWalker(walkPackOf(streetMap(spots, ways)));
        inTown.secondsToEach(from, targets, Infinity).forEach((seconds, i) => {
          const there = inTown.between(from, targets[i]);
          expect(Math.abs(there.seconds - seconds)).toBeLessThanOrEqual(1);
          expect(Math.abs(inTown.between(targets[i], from).seconds - seconds)).toBeLessThanOrEqual(
            1,
          );
          expect(there.meters).toBeGreaterThan(metersBetween(from, targets[i]) - 5);
        });
      },
    );
    fc.assert(property, { seed: 7 });
  });
});

describe('a planned walk', () => {
  const trip = {
    origin: at(0, 0),
    destination: at(0, 600),
    time: tuesday('15:00'),
    anchor: 'arriveBy' as const,
  };

  it('leaves on the last whole minute that is in time', () => {
    expect(routeSchema.parse(planWalk(trip, walker))).toMatchObject({
      travelMinutes: 35,
      leaveAt: '2027-03-09T14:25:00+09:00',
      arriveAt: '2027-03-09T14:59:40+09:00',
      basis: 'typical',
      datasets: [MAP],
      legs: [{ kind: 'walk', meters: 2600, path: { length: 4 } }],
    });
  });

  it('is a labelled estimate off the map, or with no map', () => {
    const estimate = { basis: 'distance', caveat: 'uncovered', legs: [{ approximate: true }] };
    expect(planWalk({ ...trip, destination: at(0, -3000) }, walker)).toMatchObject({
      ...estimate,
      travelMinutes: 52,
    });
    expect(planWalk(trip, createWalker(undefined))).toMatchObject({
      ...estimate,
      travelMinutes: 11,
    });
  });

  it('does not cross the sea', () => {
    expect(planWalk({ ...trip, destination: { lat: 33.5, lng: 126.5 } }, walker).caveat).toBe(
      'noRoad',
    );
  });
});

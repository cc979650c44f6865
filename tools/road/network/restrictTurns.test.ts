import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { metersBetween } from '@/domain/geo';
import { dijkstra, secondsFromNode } from '../../../test/roads/dijkstra';
import { at, streetMap, type Rule, type Spot } from '../../../test/roads/maps';
import { towns } from '../../../test/roads/towns';
import type { Tags } from '../../osm/types';
import { drivingDirections } from '../tags';
import { toGraph } from './draft';
import { restrictTurns } from './restrictTurns';
import { splitStreets } from './splitStreets';

/** The shortest legal drive between two of a map's nodes, in metres. */
function drives(spots: Record<string, Spot>, ways: Record<string, Tags>, rules: Rule[]) {
  const map = streetMap(spots, ways, rules);
  const split = splitStreets(
    map.ways.map((way) => ({
      ...way,
      ...drivingDirections(way.tags),
      hasDoors: false,
      profileOf: () => 0,
    })),
  );
  const draft = restrictTurns(split, split.nodeByRef, map.restrictions);
  const { graph } = toGraph(draft);
  const nodeOf = (name: string) => split.nodeByRef.get(Object.keys(spots).indexOf(name))!;
  return (from: string, to: string) => {
    const reached = [...secondsFromNode(graph, [1], nodeOf(from))];
    const there = reached.filter(([node]) => draft.points[node] === draft.points[nodeOf(to)]);
    return Math.min(...there.map(([, meters]) => meters));
  };
}

describe('turn restrictions', () => {
  // A crossroads at x, with a block to its north-east and a bend on the way north.
  const spots: Record<string, Spot> = {
    s: [0, -100],
    x: [0, 0],
    w: [-100, 0],
    bend: [0, 50],
    n: [0, 500],
    ne: [400, 500],
    e: [400, 0],
  };
  const ways = { 's x': {}, 'x w': {}, 'x bend': {}, 'bend n': {}, 'n ne e': {}, 'x e': {} };
  const ROUND_THE_BLOCK = 1800;

  it('send a banned left turn round the block, not through a U-turn in the street', () => {
    const drive = drives(spots, ways, [['no_left_turn', 's x', 'x', 'x w']]);
    expect(drive('s', 'w')).toBe(200 + ROUND_THE_BLOCK);
    expect(drive('w', 's')).toBe(200);
    expect(drive('s', 'e')).toBe(500);
  });

  it('leave one exit open under "only"', () => {
    const drive = drives(spots, ways, [['only_straight_on', 's x', 'x', 'x bend']]);
    expect(drive('s', 'n')).toBe(600);
    expect(drive('s', 'e')).toBe(1500);
  });

  it('ban a U-turn across a divided road, and leave each of its two turns legal', () => {
    const drive = drives(
      { a: [0, 0], b: [100, 0], c: [100, 20], d: [0, 20], south: [100, -300], north: [100, 220] },
      {
        'a b': { oneway: 'yes' },
        'c d': { oneway: 'yes' },
        'b c': {},
        'south b': {},
        'c north': {},
      },
      [['no_u_turn', 'a b', ['b c'], 'c d']],
    );
    expect(drive('a', 'd')).toBe(620);
    expect(drive('a', 'north')).toBe(320);
    expect(drive('south', 'd')).toBe(420);
  });

  it('are ignored when their ways do not meet, or they only concern a red light', () => {
    const drive = drives(spots, ways, [
      ['only_straight_on', 's x', 'x', 'n ne e'],
      ['no_right_turn_on_red', 's x', 'x', 'x e'],
    ]);
    expect([drive('s', 'w'), drive('s', 'e')]).toEqual([200, 500]);
  });

  it('match a search that checks every rule at every junction', () => {
    const picks = fc.record({
      only: fc.boolean(),
      steps: fc.array(fc.nat(), { minLength: 2, maxLength: 3 }),
    });
    let detours = 0;
    const property = fc.property(
      towns(4, fc.record({ oneway: fc.constantFrom('yes', '-1') })),
      fc.array(picks, { minLength: 8, maxLength: 14 }),
      (town, picked) => {
        const arcs = Object.entries(town.ways).map(([way, { oneway }]) => {
          const [from, to] = oneway === 'yes' ? way.split(' ') : way.split(' ').reverse();
          const meters = Math.round(metersBetween(at(...town.spots[from]), at(...town.spots[to])));
          return { way, from, to, meters };
        });
        const leaving = (node: string) => arcs.filter(({ from }) => from === node);
        const chains = picked.flatMap(({ only, steps }) => {
          const chain: typeof arcs = [];
          for (const step of steps) {
            const options = chain.length > 0 ? leaving(chain.at(-1)!.to) : arcs;
            if (options.length === 0) return [];
            chain.push(options[step % options.length]);
          }
          return { only, node: chain[0].to, ways: chain.map(({ way }) => way) };
        });
        const rules = chains.map(({ only, node, ways: [from, ...rest] }): Rule => [
          only ? 'only_straight_on' : 'no_left_turn',
          from,
          rest.length > 1 ? [rest[0]] : node,
          rest.at(-1)!,
        ]);
        const isLegal = (driven: string[], next: string) =>
          chains.every(
            ({ only, ways: named }) =>
              String(driven.slice(1 - named.length)) !== String(named.slice(0, -1)) ||
              (next === named.at(-1)) === only,
          );

        const [drive, freeDrive] = [rules, []].map((each) => drives(town.spots, town.ways, each));
        for (const { from } of arcs.slice(0, 6)) {
          const legal = dijkstra(from, (state) => {
            const [node, ...driven] = state.split('|');
            return leaving(node)
              .filter(({ way }) => isLegal(driven, way))
              .map(({ way, to, meters }) => [[to, ...driven.slice(-1), way].join('|'), meters]);
          });
          for (const { to } of arcs) {
            const there = [...legal].filter(([state]) => state.split('|')[0] === to);
            expect(drive(from, to)).toBe(Math.min(...there.map(([, meters]) => meters)));
            if (drive(from, to) > freeDrive(from, to)) detours++;
          }
        }
      },
    );
    fc.assert(property, { seed: 3, numRuns: 100 });
    expect(detours).toBeGreaterThan(100);
  });
});

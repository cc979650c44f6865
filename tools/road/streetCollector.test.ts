import { describe, expect, it } from 'vitest';
import { roadPackOf, streetMap, walkPackOf } from '../../test/roads/maps';
import type { Tags } from '../osm/types';
import { StreetCollector } from './streetCollector';
import { drivingDirections, roadClassOf } from './tags';

describe('subway entrances', () => {
  function read(tags: Tags) {
    const streets = new StreetCollector();
    streets.node({ id: 1, lat: 37.5, lng: 127, tags: { railway: 'subway_entrance', ...tags } });
    return streets.entrances;
  }

  it.each<[Tags, string | undefined, string | undefined]>([
    [{ ref: '2-1' }, '2-1', undefined],
    [{ ref: '11', description: '종로5가역 11번출구' }, '11', '종로5가'],
    [{ description: '회현역(남대문시장) 7번 출구' }, '7', '회현'],
    [{ name: '역삼역3번출구' }, '3', '역삼'],
    [{ ref: '엘리베이터', name: '종로3가(엘리베이터)' }, undefined, undefined],
  ])('read %o as exit %s of %s', (tags, exit, station) => {
    expect(read(tags)).toEqual([{ lat: 37.5, lng: 127, exit, station }]);
  });

  it('leave out one that is closed', () => {
    expect(read({ description: '시청역 7번 출구 (공사중)' })).toEqual([]);
    expect(read({ ref: '1', access: 'no' })).toEqual([]);
  });
});

describe('streets', () => {
  it.each<[Tags, boolean, boolean]>([
    [{ highway: 'primary' }, true, true],
    [{ highway: 'primary', oneway: '-1' }, false, true],
    [{ highway: 'primary', junction: 'roundabout' }, true, false],
    [{ highway: 'motorway' }, true, false],
    [{ highway: 'motorway', oneway: 'no' }, true, true],
  ])('tagged %o run forward: %s, backward: %s', (tags, forward, backward) => {
    expect(drivingDirections(tags)).toEqual({ forward, backward });
  });

  it('are open to cars by their most specific access tag', () => {
    expect(roadClassOf({ highway: 'primary', access: 'no', motor_vehicle: 'yes' })).toBe('primary');
    expect(roadClassOf({ highway: 'primary', access: 'yes', motorcar: 'no' })).toBeUndefined();
    expect(roadClassOf({ highway: 'busway' })).toBeUndefined();
  });

  it('are cut where they leave the extract', () => {
    const { ways } = streetMap(
      { a: [0, 0], b: [100, 0], c: [900, 0], d: [1000, 0] },
      { 'a b outside c d': {} },
    );
    expect(ways.map(({ refs }) => refs)).toEqual([
      [0, 1],
      [2, 3],
    ]);
  });

  it('give no pack when there are none', () => {
    expect(roadPackOf(new StreetCollector())).toBeUndefined();
    expect(walkPackOf(new StreetCollector())).toBeUndefined();
  });
});

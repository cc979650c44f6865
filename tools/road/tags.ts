import type { FootKind } from '../../functions/src/travel/walk/pack';
import type { Tags } from '../osm/types';
import type { RoadClass } from './speedTable';

const ROAD_CLASSES: Partial<Record<string, RoadClass>> = {
  motorway: 'motorway',
  trunk: 'trunk',
  motorway_link: 'ramp',
  trunk_link: 'ramp',
  primary: 'primary',
  primary_link: 'primary',
  secondary: 'secondary',
  secondary_link: 'secondary',
  tertiary: 'tertiary',
  tertiary_link: 'tertiary',
  unclassified: 'local',
  residential: 'local',
  road: 'local',
  living_street: 'lane',
  service: 'lane',
};

const FOOT_KINDS: Partial<Record<string, FootKind>> = {
  footway: 'path',
  pedestrian: 'path',
  cycleway: 'path',
  corridor: 'path',
  elevator: 'steps',
  steps: 'steps',
  path: 'trail',
  track: 'trail',
};

const CLOSED = ['no', 'private', 'permit', 'military', 'agricultural', 'forestry', 'emergency'];
const NOT_A_STREET = ['parking_aisle', 'driveway', 'drive-through', 'emergency_access'];

const isOneOf = (value: string | undefined, options: string[]): boolean =>
  value !== undefined && options.includes(value);
const isSet = (value: string | undefined): boolean => value !== undefined && value !== 'no';
const isExpressway = ({ highway = '' }: Tags): boolean => /^(motorway|trunk)/.test(highway);

/** Nothing where a private car may not drive. */
export function roadClassOf(tags: Tags): RoadClass | undefined {
  const access = tags.motorcar ?? tags.motor_vehicle ?? tags.vehicle ?? tags.access;
  if (isOneOf(access, CLOSED) || isOneOf(tags.service, NOT_A_STREET)) return undefined;
  // A reversible road's direction depends on the hour, which the map does not give.
  if (tags.area === 'yes' || tags.oneway === 'reversible') return undefined;
  return ROAD_CLASSES[tags.highway ?? ''];
}

export function drivingDirections(tags: Tags): { forward: boolean; backward: boolean } {
  if (isOneOf(tags.oneway, ['-1', 'reverse'])) return { forward: false, backward: true };
  const isOneWay = tags.oneway
    ? isOneOf(tags.oneway, ['yes', 'true', '1'])
    : isOneOf(tags.highway, ['motorway', 'motorway_link']) ||
      isOneOf(tags.junction, ['roundabout', 'circular']);
  return { forward: true, backward: !isOneWay };
}

/** Nothing where people may not walk. */
export function footKindOf(tags: Tags): FootKind | undefined {
  const { highway = '' } = tags;
  if (isOneOf(tags.foot ?? tags.access, CLOSED)) return undefined;
  if (isExpressway(tags) || tags.motorroad === 'yes') {
    const hasFootway =
      isOneOf(tags.foot, ['yes', 'designated']) ||
      isOneOf(tags.sidewalk, ['yes', 'both', 'left', 'right']);
    return hasFootway ? 'mainRoad' : undefined;
  }
  if (/^(primary|secondary|tertiary)/.test(highway)) return 'mainRoad';
  if (highway === 'footway' && tags.footway === 'crossing') return 'crossing';
  return ROAD_CLASSES[highway] ? 'path' : FOOT_KINDS[highway];
}

/** A place above a tunnel or beneath a bridge is not reached from it. */
export const isAtGroundLevel = (tags: Tags): boolean => !isSet(tags.bridge) && !isSet(tags.tunnel);

export const carsCanStop = (tags: Tags): boolean => isAtGroundLevel(tags) && !isExpressway(tags);

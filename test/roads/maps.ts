import type { Route } from '@/domain/travel';
import { silentLog } from '../../tools/importLog';
import type { OsmRelation, Tags } from '../../tools/osm/types';
import { buildRoadPack } from '../../tools/road/buildRoadPack';
import { buildWalkPack } from '../../tools/road/buildWalkPack';
import type { Speeds } from '../../tools/road/speedTable';
import { StreetCollector } from '../../tools/road/streetCollector';

export const MAP = { name: '시험 지도', date: '2027-01-01' };

/** Metres east and north of a spot in Seoul. */
export type Spot = [east: number, north: number];
export const at = (east: number, north: number) => ({
  lat: 37.5 + north / 111_195,
  lng: 127 + east / 88_217,
});

export const tuesday = (clock: string) => Date.parse(`2027-03-09T${clock}+09:00`);
export const expectedSeconds = ({ leaveAt, arriveAt }: Route) =>
  (Date.parse(arriveAt) - Date.parse(leaveAt)) / 1000;

/** A restriction's value, then the ways and node or ways that it names. */
export type Rule = [rule: string, from: string, via: string | string[], to: string];

/** Ways are named by their nodes, as in `'a b c'`, and numbered from 1. */
export function streetMap(
  spots: Record<string, Spot>,
  ways: Record<string, Tags>,
  rules: Rule[] = [],
) {
  const nodeId = (name: string) => Object.keys(spots).indexOf(name);
  const wayId = (name: string) => Object.keys(ways).indexOf(name) + 1;
  const points = Object.values(spots).map((spot) => at(...spot));
  const geometry = { nodePoint: (id: number) => points[id], wayPoints: () => [] };
  const streets = new StreetCollector();
  for (const [name, tags] of Object.entries(ways)) {
    const refs = name.split(' ').map(nodeId);
    streets.way({ id: wayId(name), refs, tags: { highway: 'primary', ...tags } }, geometry);
  }
  for (const [restriction, from, via, to] of rules) {
    const way = (role: string, name: string) => ({ type: 'way' as const, role, ref: wayId(name) });
    const members: OsmRelation['members'] = [way('from', from), way('to', to)];
    if (Array.isArray(via)) members.push(...via.map((name) => way('via', name)));
    else members.push({ type: 'node', role: 'via', ref: nodeId(via) });
    streets.relation({ id: 1, members, tags: { type: 'restriction', restriction } });
  }
  return streets;
}

export const roadPackOf = (streets: StreetCollector, speeds?: Speeds) =>
  buildRoadPack(streets, speeds, MAP, silentLog)!;
export const walkPackOf = (streets: StreetCollector) => buildWalkPack(streets, MAP, silentLog)!;

import type { Point } from '@/domain/geo';

export type Tags = Partial<Record<string, string>>;

export interface OsmNode extends Point {
  id: number;
  tags: Tags;
}

export interface OsmWay {
  id: number;
  refs: number[];
  tags: Tags;
}

export interface OsmRelation {
  id: number;
  members: { type: 'node' | 'way' | 'relation'; ref: number; role: string }[];
  tags: Tags;
}

/** Where things lie. An extract lacks whatever is beyond its edge. */
export interface OsmGeometry {
  nodePoint(id: number): Point | undefined;
  wayPoints(id: number): Point[];
}

/** Sees every tagged node, then every tagged way, then every tagged relation. */
export interface OsmCollector {
  node?(node: OsmNode): void;
  way?(way: OsmWay, geometry: OsmGeometry): void;
  relation?(relation: OsmRelation, geometry: OsmGeometry): void;
}

import type { Point } from '@/domain/geo';
import type { OsmCollector, OsmGeometry, OsmNode, OsmRelation, OsmWay } from '../osm/types';
import type { TurnRestriction } from './network/restrictTurns';
import { footKindOf, roadClassOf } from './tags';

export interface MappedWay extends OsmWay {
  points: Point[];
}

/** What the road and walk packs are built from. */
export interface StreetMap {
  ways: MappedWay[];
  restrictions: TurnRestriction[];
}

interface Entrance extends Point {
  exit?: string;
  station?: string;
}

const EXIT_NUMBER = /^\d+(?:-\d+)?$|\d+(?:-\d+)?(?=\s*번\s*출입?구)/;
/** `회현역(남대문시장) 7번출구` */
const STATION_BEFORE_EXIT = /^(.+?)역\s*\d+(?:-\d+)?\s*번/;

export class StreetCollector implements OsmCollector, StreetMap {
  readonly ways: MappedWay[] = [];
  readonly restrictions: TurnRestriction[] = [];
  readonly entrances: Entrance[] = [];

  node({ lat, lng, tags }: OsmNode): void {
    if (tags.railway !== 'subway_entrance' && tags.railway !== 'train_station_entrance') return;
    const labels = [tags.ref, tags.name, tags.description].flatMap((label) => label ?? []);
    if (tags.access === 'no' || labels.some((label) => /공사\s*중|폐쇄/.test(label))) return;
    const plain = labels.map((label) => label.replace(/\(.*?\)/g, '').trim());
    const exit = plain.map((label) => EXIT_NUMBER.exec(label)?.[0]).find(Boolean);
    const station = plain.map((label) => STATION_BEFORE_EXIT.exec(label)?.[1]).find(Boolean);
    this.entrances.push({ lat, lng, exit, station });
  }

  way(way: OsmWay, geometry: OsmGeometry): void {
    if (!way.tags.highway || !(roadClassOf(way.tags) || footKindOf(way.tags))) return;
    // A way that leaves the extract and comes back must not be joined across the gap.
    let run: MappedWay | undefined;
    for (const ref of way.refs) {
      const point = geometry.nodePoint(ref);
      run = point && (run ?? { ...way, refs: [], points: [] });
      if (!point || !run) continue;
      run.refs.push(ref);
      if (run.points.push(point) === 2) this.ways.push(run);
    }
  }

  relation({ members, tags }: OsmRelation): void {
    if (!tags.type?.startsWith('restriction') || tags.except?.includes('motorcar')) return;
    const rule = tags['restriction:motorcar'] ?? tags.restriction ?? '';
    const kind = rule.split('_')[0];
    if ((kind !== 'no' && kind !== 'only') || rule.endsWith('_on_red')) return;
    const refs = (role: string, type: string): number[] =>
      members
        .filter((member) => member.role === role && member.type === type)
        .map(({ ref }) => ref);
    const [node] = refs('via', 'node');
    const via = node === undefined ? { ways: refs('via', 'way') } : { node };
    for (const from of refs('from', 'way')) {
      for (const to of refs('to', 'way')) this.restrictions.push({ kind, from, via, to });
    }
  }
}

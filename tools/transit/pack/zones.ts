import type { Point } from '@/domain/geo';
import type { Column } from '../../../functions/src/travel/transit/pack';
import { column, Numbering } from './tables';

const FINEST_GRID_DEGREES = 0.005;
/** Each costs the build one search of the whole network. */
const MOST_ZONES = 600;

/** Zones are the occupied squares of the finest grid that has few enough. */
export function zoneNodes(nodes: Point[]): { nodeZone: Column; zones: number } {
  for (let degrees = FINEST_GRID_DEGREES; ; degrees *= 1.1) {
    const squares = new Numbering<number[]>(String);
    const nodeZone = column(nodes, ({ lat, lng }) =>
      squares.of([Math.floor(lat / degrees), Math.floor(lng / degrees)]),
    );
    if (squares.items.length <= MOST_ZONES) return { nodeZone, zones: squares.items.length };
  }
}

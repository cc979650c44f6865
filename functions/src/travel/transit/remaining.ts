import { FORWARD, NEVER, type Direction } from './connections';
import type { TransitPack } from './pack';

/** The least time that can remain from each node to a search's targets, to steer it by. */
export class Remaining {
  private readonly none: Uint8Array;
  private readonly nearest: Uint8Array;
  private minutes: Uint8Array;
  private lastStretch = 0;

  constructor(private readonly pack: TransitPack) {
    this.minutes = this.none = new Uint8Array(pack.arrays.nodeStop.length);
    this.nearest = new Uint8Array(pack.meta.railNodes);
  }

  aim(targets: Map<number, number>, direction: Direction, nodes: number): void {
    const { nodeStop, stopRailRow, leastMinutesTo, leastMinutesFrom } = this.pack.arrays;
    const { nearest } = this;
    this.lastStretch = Math.min(NEVER, ...targets.values());
    // The tables know only the railways, which a bus may beat.
    this.minutes = nodes > nearest.length ? this.none : nearest;
    if (this.minutes === this.none) return;

    const table = direction === FORWARD ? leastMinutesTo : leastMinutesFrom;
    const rows = new Set<number>();
    for (const target of targets.keys()) {
      const row = stopRailRow[nodeStop[target]] * nodes;
      if (rows.size === 0) nearest.set(table.subarray(row, row + nodes));
      else if (!rows.has(row)) {
        for (let node = 0; node < nodes; node++) {
          nearest[node] = Math.min(nearest[node], table[row + node]);
        }
      }
      rows.add(row);
    }
  }

  from(node: number): number {
    return this.minutes[node] * 60 + this.lastStretch;
  }
}

import { FORWARD, NEVER, type Direction } from './connections';
import { NO_WAY, type Column, type TransitPack } from './pack';

const SECONDS = new Int32Array(256).map((_, minutes) =>
  minutes === NO_WAY ? NEVER : minutes * 60,
);

/** The least time that can remain from each node to a search's targets, to steer it by. */
export class Remaining {
  private readonly nodeZone: Column;
  private readonly seconds: Int32Array;

  constructor(private readonly pack: TransitPack) {
    this.nodeZone = pack.arrays.nodeZone;
    this.seconds = new Int32Array(pack.meta.zones);
  }

  aim(targets: Map<number, number>, direction: Direction, nodes: number): void {
    const { seconds, nodeZone } = this;
    const { zones, railNodes } = this.pack.meta;
    const table = this.pack.arrays[nodes > railNodes ? 'leastMinutes' : 'leastRailMinutes'];
    const lastStretches = new Map<number, number>();
    for (const [node, stretch] of targets) {
      const zone = nodeZone[node];
      lastStretches.set(zone, Math.min(stretch, lastStretches.get(zone) ?? NEVER));
    }

    seconds.fill(NEVER);
    const [targetStep, zoneStep] = direction === FORWARD ? [1, zones] : [zones, 1];
    for (const [target, stretch] of lastStretches) {
      for (let zone = 0, cell = target * targetStep; zone < zones; zone++, cell += zoneStep) {
        seconds[zone] = Math.min(seconds[zone], SECONDS[table[cell]] + stretch);
      }
    }
  }

  from(node: number): number {
    return this.seconds[this.nodeZone[node]];
  }
}

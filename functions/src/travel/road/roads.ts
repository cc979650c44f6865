import type { Point } from '@/domain/geo';
import type { Instant } from '@/domain/time';
import type { Named } from '@/domain/travel';
import { BAND_BY_SLOT, bandPaces, landmarkGuide, levelOf } from './landmarks';
import { slowdownAt, type LiveTraffic } from './liveSpeeds';
import { gapMeters, metersByArc } from './network/path';
import { Search, type Path } from './network/search';
import { snap, type Reach, type Snap } from './network/snap';
import type { RoadPack } from './pack';
import { paceAt, paceOf, pacesIn } from './speeds';
import { momentAt, slotAt } from './week';

const REACH: Reach = { maxMeters: 2000, slackMeters: 20 };
/** Over unmapped lanes, as the crow flies. */
const GAP_PACE = paceOf(15);

/** Time spent moving along a route, before any fitted correction. */
export interface RoadTime {
  usualSeconds: number;
  /** With every road as on its slowest day in ten. */
  slowSeconds: number;
}

/** Finds and times routes on a road pack. */
export class Roads {
  private readonly search: Search;
  private readonly pacesBySlot: Float32Array[] = [];
  private readonly quickestByBand: Float32Array[] = [];

  constructor(readonly pack: RoadPack) {
    this.search = new Search(pack.arrays);
  }

  snap(point: Point): Snap[] {
    return snap(this.pack.arrays, point, REACH);
  }

  /** The quickest route at the speeds of this instant's hour. */
  route(starts: Snap[], goals: Snap[], instant: Instant, live?: LiveTraffic): Path | undefined {
    if (starts.length === 0 || goals.length === 0) return undefined;
    const { usualSpeed } = this.pack.arrays;
    const slot = slotAt(instant);
    const band = BAND_BY_SLOT[slot];
    let byProfile = (this.pacesBySlot[slot] ??= pacesIn(usualSpeed, slot));
    let level = levelOf(slot);
    if (live) {
      // The landmarks' bound holds only while no road beats the pace they were measured at.
      const quickest = (this.quickestByBand[band] ??= bandPaces(usualSpeed, band));
      byProfile = byProfile.map((pace, i) =>
        Math.max(quickest[i] * level, pace * slowdownAt(live, i, instant)),
      );
      level = byProfile.reduce((least, pace, i) => Math.min(least, pace / quickest[i]), Infinity);
    }
    const paces = { byProfile, gap: GAP_PACE };
    const guide = landmarkGuide(this.pack, { band, level }, this.search, goals, paces);
    return this.search.quickest(starts, goals, paces, guide);
  }

  /** Takes each road at the speed of the time at which the car gets there. */
  time(path: Path, leaveAt: Instant, live?: LiveTraffic): RoadTime {
    const { arrays } = this.pack;
    let usualSeconds = gapMeters(path) * GAP_PACE;
    let slowSeconds = usualSeconds;
    metersByArc(arrays, path).forEach((meters, index) => {
      const profile = arrays.profile[path.arcs[index]];
      const instant = leaveAt + usualSeconds * 1000;
      const moment = momentAt(instant);
      const slowdown = slowdownAt(live, profile, instant);
      usualSeconds += meters * slowdown * paceAt(arrays.usualSpeed, profile, moment);
      slowSeconds += meters * slowdown * paceAt(arrays.slowSpeed, profile, moment);
    });
    return { usualSeconds, slowSeconds };
  }

  /** The named road that carries most of the route. */
  mainRoad(path: Path): Named | undefined {
    const metersByName = this.metersBy(path, (arc) => this.pack.arrays.roadName[arc]);
    metersByName.delete(0);
    const [longest] = [...metersByName].sort((a, b) => b[1] - a[1]);
    return longest && this.pack.meta.roadNames[longest[0] - 1];
  }

  /** The share of the route's length that has a live reading. */
  measuredShare(path: Path, { isMeasured }: LiveTraffic): number {
    const meters = this.metersBy(path, (arc) => isMeasured[this.pack.arrays.profile[arc]]);
    const measured = meters.get(1) ?? 0;
    return measured && measured / (measured + (meters.get(0) ?? 0));
  }

  private metersBy(path: Path, keyOf: (arc: number) => number): Map<number, number> {
    const totals = new Map<number, number>();
    metersByArc(this.pack.arrays, path).forEach((meters, index) => {
      const key = keyOf(path.arcs[index]);
      totals.set(key, (totals.get(key) ?? 0) + meters);
    });
    return totals;
  }
}

import type { Point } from '@/domain/geo';
import type { Instant } from '@/domain/time';
import type { Named } from '@/domain/travel';
import { isBusy, landmarkBound, quickestPaces } from './landmarks';
import { slowdownAt, type LiveTraffic } from './liveSpeeds';
import { gapMeters, metersByArc } from './network/path';
import { Search, type Path } from './network/search';
import { snap, type Reach, type Snap } from './network/snap';
import type { RoadPack } from './pack';
import { paceAt, paceOf, pacesAt } from './speeds';
import { momentAt } from './week';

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
  private readonly anyHourPaces: Float32Array;
  private readonly busyHourPaces: Float32Array;

  constructor(readonly pack: RoadPack) {
    this.search = new Search(pack.arrays);
    this.anyHourPaces = quickestPaces(pack.arrays.usualSpeed);
    this.busyHourPaces = quickestPaces(pack.arrays.usualSpeed, isBusy);
  }

  snap(point: Point): Snap[] {
    return snap(this.pack.arrays, point, REACH);
  }

  /** The quickest route at the speeds of one instant. */
  route(starts: Snap[], goals: Snap[], instant: Instant, live?: LiveTraffic): Path | undefined {
    if (starts.length === 0 || goals.length === 0) return undefined;
    const { arrays } = this.pack;
    const moment = momentAt(instant);
    const [table, quickest] =
      isBusy(moment.earlier) && isBusy(moment.later)
        ? [arrays.busyHourLandmarks, this.busyHourPaces]
        : [arrays.anyHourLandmarks, this.anyHourPaces];
    const usual = pacesAt(arrays.usualSpeed, moment);
    // The landmarks' bound holds only while no road beats the pace they were measured at.
    const byProfile = live
      ? usual.map((pace, i) => Math.max(quickest[i], pace * slowdownAt(live, i, instant)))
      : usual;
    const ends = goals.map(({ tail, arc, along, gapMeters: gap }) => ({
      node: tail,
      seconds: along * arrays.meters[arc] * byProfile[arrays.profile[arc]] + gap * GAP_PACE,
    }));
    const bound = landmarkBound(table, arrays.lat.length, ends);
    return this.search.quickest(starts, goals, { byProfile, gap: GAP_PACE }, bound);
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

import { LRUCache } from 'lru-cache';
import { DAY, dayOf, SEOUL, type Day, type Instant } from '@/domain/time';
import { DAY_SECONDS, dayTypeOf, HOUR_SECONDS, runsOn } from './calendar';
import {
  LONGEST_DELAY,
  sortConnections,
  type Direction,
  type LiveDay,
  type ServiceHour,
} from './connections';
import { DAY_TYPES, type TransitPack } from './pack';

const CACHED_DAYS = 500;
const CACHED_BYTES = 64 * 2 ** 20;

export type LiveDays = Map<Day, LiveDay>;

export interface ServiceDay {
  day: Day;
  /** An index into `DAY_TYPES`. */
  type: number;
  /** Whether each of the pack's services runs. */
  running: boolean[];
  /** The same on all days that run alike. */
  key: string;
}

/** Everything that runs around one midnight, from which a search counts its seconds. */
export interface Timeline {
  /** Yesterday, today and tomorrow. */
  days: ServiceDay[];
  /** `hour` may be negative or pass 24. */
  connections(hour: number, direction: Direction): Int32Array;
}

const hourCache = (): LRUCache<string, Int32Array> =>
  new LRUCache({ maxSize: CACHED_BYTES, sizeCalculation: (hour) => hour.byteLength + 1024 });

/** Sorts each hour's connections when first asked, and shares them between days that run alike. */
export function createTimelines(
  pack: TransitPack,
): (midnight: Instant, live?: LiveDays) => Timeline {
  const days = new LRUCache<Instant, ServiceDay>({
    max: CACHED_DAYS,
    memoMethod(midnight) {
      const day = dayOf(midnight, SEOUL);
      const running = pack.meta.services.map((service) => runsOn(service, day));
      const type = DAY_TYPES.indexOf(dayTypeOf(day));
      return { day, type, running, key: running.map(Number).join('') };
    },
  });
  const timetabled = hourCache();
  const predicted = hourCache();
  let predictedFrom: LiveDays | undefined;

  return (midnight, live) => ({
    days: [-1, 0, 1].map((offset) => days.memo(midnight + offset * DAY)),
    connections(hour, direction) {
      const hours: ServiceHour[] = [];
      let key = `${direction}`;
      let cache = timetabled;
      // The small hours also hold the previous service day's last trains.
      for (let offset = Math.floor(hour / 24); ; offset--) {
        const from = hour * HOUR_SECONDS - offset * DAY_SECONDS;
        if (from > pack.meta.lastArrival + LONGEST_DELAY) break;
        const { day, running, key: runningKey } = days.memo(midnight + offset * DAY);
        hours.push({ running, live: live?.get(day), from });
        key += ` ${from} ${live?.has(day) ? day : runningKey}`;
        if (live?.has(day)) cache = predicted;
      }
      if (cache === predicted && live !== predictedFrom) {
        predicted.clear();
        predictedFrom = live;
      }
      let connections = cache.get(key);
      if (!connections) cache.set(key, (connections = sortConnections(pack, hours, direction)));
      return connections;
    },
  });
}

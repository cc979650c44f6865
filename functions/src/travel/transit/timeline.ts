import { LRUCache } from 'lru-cache';
import { DAY, dayOf, SEOUL, type Day, type Instant } from '@/domain/time';
import { DAY_SECONDS, dayTypeOf, HOUR_SECONDS, runsOn } from './calendar';
import { Connections, type Direction, type LiveDay } from './connections';
import { DAY_TYPES, type TransitPack } from './pack';

const CACHED_DAYS = 500;
const CACHED_BYTES = 96 * 2 ** 20;

/** A run that a feed puts further than this from its timetable counts as cancelled. */
export const LONGEST_DELAY = 3 * HOUR_SECONDS;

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

export interface DayConnections {
  connections: Connections;
  /** What to add to their times. */
  shift: number;
  /** 1 at the calls that nobody boards, since a feed's version of them stands beside. */
  replaced: Uint8Array | undefined;
}

/** Everything that runs around one midnight, from which a search counts its seconds. */
export interface Timeline {
  /** Yesterday, today and tomorrow. */
  days: ServiceDay[];
  /** The service days that may have runs between two times, given in the search's direction. */
  between(start: number, limit: number, direction: Direction): DayConnections[];
}

const connectionCache = (): LRUCache<string, Connections> =>
  new LRUCache({
    maxSize: CACHED_BYTES,
    // However large the pack, there is room for what one search needs.
    sizeCalculation: ({ bytes }) => Math.min(bytes, CACHED_BYTES / 4),
  });

/** Lists a day's connections when first asked, and shares them between days that run alike. */
export function createTimelines(
  pack: TransitPack,
): (midnight: Instant, live?: LiveDays) => Timeline {
  const serviceDays = new LRUCache<Instant, ServiceDay>({
    max: CACHED_DAYS,
    memoMethod(midnight) {
      const day = dayOf(midnight, SEOUL);
      const running = pack.meta.services.map((service) => runsOn(service, day));
      const type = DAY_TYPES.indexOf(dayTypeOf(day));
      return { day, type, running, key: running.map(Number).join('') };
    },
  });
  const timetabled = connectionCache();
  const predicted = connectionCache();
  let predictedFrom: LiveDays | undefined;

  function connectionsOn(
    serviceDay: ServiceDay,
    direction: Direction,
    live?: LiveDay,
  ): Connections {
    const cache = live ? predicted : timetabled;
    const key = `${direction} ${live ? serviceDay.day : serviceDay.key}`;
    if (!cache.has(key)) cache.set(key, new Connections(pack, direction, serviceDay.running, live));
    return cache.get(key)!;
  }

  return (midnight, live) => {
    if (live && live !== predictedFrom) {
      predicted.clear();
      predictedFrom = live;
    }
    const dayAt = (offset: number): ServiceDay => serviceDays.memo(midnight + offset * DAY);
    const margin = live ? LONGEST_DELAY : 0;

    return {
      days: [dayAt(-1), dayAt(0), dayAt(1)],
      between(start, limit, direction) {
        const from = Math.min(direction * start, direction * limit) - margin;
        const until = Math.max(direction * start, direction * limit) + margin;
        const days: DayConnections[] = [];
        let offset = Math.ceil((from - pack.meta.lastArrival) / DAY_SECONDS);
        for (; offset * DAY_SECONDS + pack.meta.firstDeparture <= until; offset++) {
          const serviceDay = dayAt(offset);
          const liveDay = live?.get(serviceDay.day);
          const shift = (direction * offset * DAY_SECONDS) | 0;
          const usual = connectionsOn(serviceDay, direction);
          days.push({ connections: usual, shift, replaced: liveDay?.affectedCalls });
          if (!liveDay) continue;
          const connections = connectionsOn(serviceDay, direction, liveDay);
          days.push({ connections, shift, replaced: undefined });
        }
        return days;
      },
    };
  };
}

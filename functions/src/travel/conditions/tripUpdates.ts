import { transit_realtime as gtfs } from 'gtfs-realtime-bindings';
import type { Day, Instant } from '@/domain/time';
import { SECOND } from '../transit/calendar';
import type { TransitPack } from '../transit/pack';
import type { LiveDays } from '../transit/timeline';
import type { Feed } from '../types';
import { isFresh, parsedFeed } from './feed';
import { predictDay } from './predictions';
import { runMatcher } from './runMatcher';

/** Reads GTFS-Realtime trip updates. Gives nothing unless a fresh one names a run of the pack. */
export function liveDaysFrom(
  pack: TransitPack,
  feed: Feed,
  now: () => Instant,
): () => Promise<LiveDays | undefined> {
  const match = runMatcher(pack);
  const read = parsedFeed(feed, now, (body) => {
    const { header, entity } = gtfs.FeedMessage.decode(body);
    const producedAt = Number(header.timestamp) * SECOND;
    const byDay = new Map<Day, Map<number, gtfs.ITripUpdate>>();
    for (const { tripUpdate, isDeleted } of entity) {
      if (!tripUpdate || isDeleted) continue;
      // A cancellation stays true, while a delay that was measured long ago may not.
      const measuredAt = Number(tripUpdate.timestamp) * SECOND || producedAt;
      if (!tripUpdate.trip.scheduleRelationship && !isFresh(measuredAt, producedAt)) continue;
      const found = match(tripUpdate.trip, producedAt);
      if (found)
        byDay.set(found.day, (byDay.get(found.day) ?? new Map()).set(found.run, tripUpdate));
    }
    const days: LiveDays = new Map();
    for (const [day, updates] of byDay) days.set(day, predictDay(pack, day, updates));
    return { producedAt, days };
  });

  return async () => {
    const message = await read();
    const usable = message && message.days.size > 0 && isFresh(message.producedAt, now());
    return usable ? message.days : undefined;
  };
}

import { transit_realtime as realtime } from 'gtfs-realtime-bindings';
import { floorToMinute, HOUR, type Instant } from '@/domain/time';
import { readPack } from '../../functions/src/packs/folder';
import type { RoadPack } from '../../functions/src/travel/road/pack';
import type { TransitPack } from '../../functions/src/travel/transit/pack';
import type { Feed } from '../../functions/src/travel/types';
import { jamCsv } from '../sample/roadsJam';
import type { TrainTrouble } from '../world';
import { runsAround } from './runsAround';
import { callersWorld, now } from './world';

const TROUBLE_LASTS = 4 * HOUR;
const { CANCELED } = realtime.TripDescriptor.ScheduleRelationship;

function tripUpdates(pack: TransitPack, trouble: TrainTrouble, at: Instant): Uint8Array {
  const { line, lateMinutes = 0, cancelled } = trouble;
  const entity = runsAround(pack, line, at, at + TROUBLE_LASTS).map((trip, index) => ({
    id: String(index),
    tripUpdate: cancelled
      ? { trip: { ...trip, scheduleRelationship: CANCELED } }
      : { trip, delay: lateMinutes * 60 },
  }));
  const header = { gtfsRealtimeVersion: '2.0', timestamp: at / 1000 };
  return realtime.FeedMessage.encode({ header, entity }).finish();
}

/** Feeds in the operators' formats, which report whatever trouble the caller's world has. */
export function standInFeeds(packsDir: string): { tripUpdates: Feed; roadSpeeds: Feed } {
  let transit: TransitPack | undefined;
  let roads: RoadPack | undefined;
  return {
    async tripUpdates() {
      const trouble = callersWorld()?.trains;
      if (!trouble) return undefined;
      transit ??= readPack<TransitPack>(packsDir, 'transit');
      const readAt = floorToMinute(now());
      return transit && { body: tripUpdates(transit, trouble, readAt), readAt };
    },
    async roadSpeeds() {
      if (!callersWorld()?.jam) return undefined;
      roads ??= readPack<RoadPack>(packsDir, 'roads');
      const readAt = floorToMinute(now());
      return roads && { body: Buffer.from(jamCsv(roads, readAt)), readAt };
    },
  };
}

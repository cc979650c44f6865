import { metersBetween, type Point } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import { nearbyFinder } from '../../../functions/src/travel/transit/nearby';
import type { Gate } from '../../../functions/src/travel/transit/pack';
import type { Stop } from '../timetable';
import type { Catalog } from './catalog';

export interface Entrance extends Point {
  exit?: string;
  /** The station's name, where the map has it. */
  station?: string;
}

const FARTHEST_ENTRANCE_METERS = 400;
/** Across the concourse and through the ticket gates. */
const CONCOURSE_SECONDS = 60;
/** An escalator covers 0.5 m a second at 30°. */
const SECONDS_PER_METER_DOWN = 4;
const USUAL_DEPTH_METERS = 15;
/** A stop's position is its platform's middle; the nearest stairs are up to this much closer. */
const STAIRS_FROM_MIDDLE_METERS = 80;
const PASSAGE_METERS_PER_SECOND = 1.2;

const stationOf = (stop: Stop): string => stop.stationId ?? stop.id;

function secondsToPlatform(entrance: Point, platform: Stop): number {
  const passage = Math.max(0, metersBetween(entrance, platform) - STAIRS_FROM_MIDDLE_METERS);
  const depth = Math.abs(platform.depthMeters ?? USUAL_DEPTH_METERS);
  return Math.round(
    CONCOURSE_SECONDS + depth * SECONDS_PER_METER_DOWN + passage / PASSAGE_METERS_PER_SECOND,
  );
}

/** Joins each platform to every entrance of its station, or to the street above if none is mapped. */
export function stationGates(platforms: Stop[], entrances: Entrance[], catalog: Catalog): Gate[] {
  const platformsNear = nearbyFinder(platforms);
  const byStation = groupBy(entrances, (entrance) => {
    const near = platformsNear(entrance, FARTHEST_ENTRANCE_METERS);
    const named = near.find(({ name }) => [name, `${name}역`].includes(entrance.station ?? ''));
    return near.length > 0 ? stationOf(named ?? near[0]) : '';
  });

  return platforms.flatMap((platform) => {
    const mapped = byStation.get(stationOf(platform)) ?? [platform];
    // Beside numbered exits, the others are lifts and shop doors that a rider cannot be sent to.
    const numbered = mapped.filter((entrance: Entrance) => entrance.exit);
    const usable: Entrance[] = numbered.length * 2 >= mapped.length ? numbered : mapped;
    return usable.map((entrance) => ({
      lat: entrance.lat,
      lng: entrance.lng,
      stop: catalog.stop(platform.id),
      seconds: secondsToPlatform(entrance, platform),
      exit: entrance.exit,
    }));
  });
}

import { metersBetween } from '@/domain/geo';
import { MINUTE, type Instant } from '@/domain/time';
import type { Route } from '@/domain/travel';
import { doorToDoor, leaveTime, toRoute, type Times } from '../answer';
import { parsedFeed } from '../conditions/feed';
import type { Feed, Trip } from '../types';
import { calibrate, type DriveTime } from './calibration';
import { estimateDrive } from './estimate';
import { bearingOn, liveTraffic, parseRoadSpeeds, type LiveTraffic } from './liveSpeeds';
import { gapMeters, outline } from './network/path';
import type { RoadPack } from './pack';
import { Roads } from './roads';
import { seaLiesBetween } from './sea';

/** An answer is called live when readings cover this much of its route, or move it by a minute. */
const LIVE_SHARE = 0.25;
const REFINEMENTS = 3;

/** How long the drive takes depends on when it starts, so a deadline is worked back in steps. */
function schedule(trip: Trip, driveFrom: (leaveAt: Instant) => DriveTime): Times {
  let leaveAt = leaveTime(trip, 0);
  if (trip.anchor === 'arriveBy') {
    const latestFor = (start: Instant): Instant => leaveTime(trip, driveFrom(start).badDay * 1000);
    for (let step = 0; step < REFINEMENTS; step++) leaveAt = latestFor(leaveAt);
    while (leaveAt > latestFor(leaveAt)) leaveAt -= MINUTE;
  }
  return { leaveAt, arriveAt: leaveAt + Math.floor(driveFrom(leaveAt).expected) * 1000 };
}

function scheduleByDistance(trip: Trip): Times {
  return schedule(trip, (leaveAt) => estimateDrive(trip.origin, trip.destination, leaveAt));
}

function planByDistance(trip: Trip, caveat?: Route['caveat']): Route {
  const times = scheduleByDistance(trip);
  const { meters } = estimateDrive(trip.origin, trip.destination, times.leaveAt);
  const legs = [{ ...doorToDoor('drive', trip, times), meters, approximate: true }];
  return toRoute(trip, { ...times, basis: 'distance', caveat, legs, datasets: [] });
}

function planOnRoads(trip: Trip, roads: Roads, traffic?: LiveTraffic): Route | undefined {
  const rough = scheduleByDistance(trip);
  const halfway = (rough.leaveAt + rough.arriveAt) / 2;
  const path = roads.route(roads.snap(trip.origin), roads.snap(trip.destination), halfway, traffic);
  if (!path) return undefined;
  // Places nearer to each other than to the mapped roads have no need of them.
  if (gapMeters(path) >= metersBetween(trip.origin, trip.destination)) return planByDistance(trip);

  const drive = (leaveAt: Instant, live?: LiveTraffic): DriveTime =>
    calibrate(roads.time(path, leaveAt, live), leaveAt);
  const times = schedule(trip, (leaveAt) => drive(leaveAt, traffic));
  const isLive =
    traffic !== undefined &&
    (roads.measuredShare(path, traffic) * bearingOn(traffic, halfway) >= LIVE_SHARE ||
      Math.abs(times.arriveAt - times.leaveAt - drive(times.leaveAt).expected * 1000) >= MINUTE);
  const road = roads.mainRoad(path);
  const leg = {
    ...doorToDoor('drive', trip, times),
    ...outline(roads.pack.arrays, path, trip.origin, trip.destination),
    ...(road && { line: road.name }),
    ...(road?.nameEn && { lineEn: road.nameEn }),
  };
  const { datasets } = roads.pack.meta;
  return toRoute(trip, { ...times, basis: isLive ? 'realtime' : 'typical', legs: [leg], datasets });
}

export function createCarPlanner(
  pack: RoadPack | undefined,
  { now, roadSpeeds }: { now: () => Instant; roadSpeeds?: Feed },
): (trip: Trip) => Promise<Route> {
  const roads = pack && new Roads(pack);
  const readSpeeds = parsedFeed(roadSpeeds, now, parseRoadSpeeds);
  return async (trip) => {
    if (seaLiesBetween(trip.origin, trip.destination)) return planByDistance(trip, 'noRoad');
    if (!roads) return planByDistance(trip, 'uncovered');
    const readings = await readSpeeds();
    const traffic = readings && liveTraffic(roads.pack, readings, now());
    return planOnRoads(trip, roads, traffic) ?? planByDistance(trip, 'uncovered');
  };
}

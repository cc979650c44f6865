import { metersBetween } from '@/domain/geo';
import { groupBy } from '@/domain/groupBy';
import { DAY_TYPES } from '../../../functions/src/travel/transit/pack';
import type { ImportLog } from '../../importLog';
import type { Network, Platform } from '../stations/network';
import type { RailRun } from './trains';

const FASTEST_METERS_PER_SECOND = 130 / 3.6;
/** Some timetables give whole minutes. */
const ROUNDING_SECONDS = 60;

/** Hops that no train could make, which point to a wrong position or a wrongly matched name. */
function impossibleHops(runs: RailRun[], platforms: Platform[]): Set<string> {
  const byId = new Map(platforms.map((platform) => [platform.id, platform]));
  const hops = new Set<string>();
  for (const { calls } of runs) {
    for (let i = 1; i < calls.length; i++) {
      const [from, to] = [byId.get(calls[i - 1].stopId)!, byId.get(calls[i].stopId)!];
      const seconds = calls[i].arrival - calls[i - 1].departure + ROUNDING_SECONDS;
      if (metersBetween(from, to) > seconds * FASTEST_METERS_PER_SECOND) {
        hops.add(`${from.name}–${to.name}`);
      }
    }
  }
  return hops;
}

/** A line of the coverage report for each rail line, with whatever looks wrong in it. */
export function reportRail(allRuns: RailRun[], network: Network, log: ImportLog): void {
  const runsByLine = groupBy(allRuns, ({ lineId }) => lineId);
  for (const [{ id, name }, platforms] of groupBy(network.platforms, ({ line }) => line)) {
    const runs = runsByLine.get(id);
    if (!runs) {
      log.covered(`${name}: ${platforms.length} stations, no timetable`);
      continue;
    }
    const counts = DAY_TYPES.map(
      (day) => `${runs.filter(({ service }) => service.dayTypes.includes(day)).length} ${day}`,
    );
    const dates = [...new Set(runs.map(({ dataset }) => dataset.date))].join(' and ');
    log.covered(`${name}: ${platforms.length} stations, ${counts.join(', ')} trains, of ${dates}`);

    const served = new Set(runs.flatMap(({ calls }) => calls.map(({ stopId }) => stopId)));
    const idle = platforms.flatMap((platform) => (served.has(platform.id) ? [] : platform.name));
    if (idle.length > 0) log.covered(`${name}: no train calls at ${idle.join(', ')}`);
    const hops = [...impossibleHops(runs, platforms)];
    if (hops.length > 0) log.covered(`${name}: too fast to be true at ${hops.join(', ')}`);
  }
}

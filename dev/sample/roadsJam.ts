import { seoulIso, type Instant } from '@/domain/time';
import type { RoadPack } from '../../functions/src/travel/road/pack';
import { paceOf, pacesAt } from '../../functions/src/travel/road/speeds';
import { momentAt } from '../../functions/src/travel/road/week';

/** A road-speed feed in which every link of a pack moves at this share of its usual speed. */
export function jamCsv(pack: RoadPack, now: Instant, share = 0.4): string {
  const usual = pacesAt(pack.arrays.usualSpeed, momentAt(now));
  const rows = pack.meta.linkIds.map(
    (id, link) => `${id},${(paceOf(usual[link]) * share).toFixed(1)},${seoulIso(now)}`,
  );
  return ['link_id,speed_kmh,measured_at', ...rows].join('\n');
}

import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { HOUR, MINUTE, type Instant } from '@/domain/time';
import { isoTimeSchema } from '@/domain/travel';
import { isFresh } from '../conditions/feed';
import type { RoadPack } from './pack';
import { paceOf, pacesAt } from './speeds';
import { mix, momentAt } from './week';

const FASTEST_KMH = 150;
/** Even a standstill moves in the end. */
const CRAWL_KMH = 3;
const JAM = { holdsFor: HOUR, goneAfter: 3 * HOUR };
/** Counting on clear roads that then fill up would make someone late, so they count for less. */
const CLEAR = { holdsFor: 15 * MINUTE, goneAfter: 45 * MINUTE };

const rowSchema = z.object({
  link_id: z
    .string()
    .min(1)
    .transform((id) => id.replace(/\.0$/, '')),
  // Detectors report 0 when they saw nothing.
  speed_kmh: z
    .string()
    .transform((text) => Number(text.replace(',', '.')))
    .pipe(z.number().positive().max(FASTEST_KMH)),
  measured_at: isoTimeSchema,
});

/** The newest reading of each link. */
export type Readings = Map<string, { kmh: number; measuredAt: Instant }>;

export interface LiveTraffic {
  at: Instant;
  /** By profile, how many times longer than usual it takes. */
  slowdown: Float32Array;
  isMeasured: Uint8Array;
}

/** Leaves out rows that it cannot use, and throws if that is all of them. */
export function parseRoadSpeeds(body: Uint8Array): Readings {
  const text = new TextDecoder().decode(body).normalize('NFKC');
  const rows: unknown[] = parse(text, {
    columns: (header: string[]) => header.map((name) => name.toLowerCase().replaceAll(' ', '_')),
    delimiter: /[,;\t]/.exec(text)?.[0],
    record_delimiter: ['\r\n', '\n', '\r'],
    relax_column_count: true,
    skip_empty_lines: true,
    trim: true,
  });
  const readings: Readings = new Map();
  for (const row of rows) {
    const { data } = rowSchema.safeParse(row);
    if (!data) continue;
    const measuredAt = Date.parse(data.measured_at);
    if (measuredAt < (readings.get(data.link_id)?.measuredAt ?? -Infinity)) continue;
    readings.set(data.link_id, { kmh: Math.max(CRAWL_KMH, data.speed_kmh), measuredAt });
  }
  const [issue] = rowSchema.array().safeParse(rows.slice(0, 1)).error?.issues ?? [];
  if (issue && readings.size === 0) {
    throw new Error(`road speeds, ${String(issue.path.at(-1))}: ${issue.message}`);
  }
  return readings;
}

/** Nothing when no reading is both fresh and of a known link. */
export function liveTraffic(
  pack: RoadPack,
  readings: Readings,
  now: Instant,
): LiveTraffic | undefined {
  const { linkIds } = pack.meta;
  const usual = pacesAt(pack.arrays.usualSpeed, momentAt(now));
  const measured = new Float32Array(usual.length);
  const isMeasured = new Uint8Array(usual.length);
  linkIds.forEach((id, link) => {
    const reading = readings.get(id);
    if (!reading || !isFresh(reading.measuredAt, now)) return;
    measured[link] = paceOf(reading.kmh) / usual[link];
    isMeasured[link] = 1;
  });
  if (!isMeasured.includes(1)) return undefined;
  // When snow slows the whole city, the side streets that nobody measures are no way round it.
  const sorted = measured.slice(0, linkIds.length).sort();
  const citywide = Math.max(1, sorted[(sorted.length - 1) >> 1]);
  return { at: now, slowdown: measured.map((slowdown) => slowdown || citywide), isMeasured };
}

/** How much the traffic of now says about another time, from 1 down to 0. */
export function bearingOn(
  live: LiveTraffic,
  instant: Instant,
  { holdsFor, goneAfter } = JAM,
): number {
  const fading = (goneAfter - Math.abs(instant - live.at)) / (goneAfter - holdsFor);
  return Math.max(0, Math.min(1, fading));
}

export function slowdownAt(
  live: LiveTraffic | undefined,
  profile: number,
  instant: Instant,
): number {
  if (!live) return 1;
  const slowdown = live.slowdown[profile];
  return mix(1, slowdown, bearingOn(live, instant, slowdown > 1 ? JAM : CLEAR));
}

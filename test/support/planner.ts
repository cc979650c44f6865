import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import type { Point } from '@/domain/geo';
import { routeSchema, type Route } from '@/domain/travel';
import { writePack } from '../../functions/src/packs/folder';
import { createTravelHandlers, type TravelSettings } from '../../functions/src/travel/handlers';
import { buildTransitPack } from '../../tools/transit/pack/build';
import type { Entrance } from '../../tools/transit/pack/gates';
import type { Timetable } from '../../tools/transit/timetable';
import { stop } from './timetables';

/** A time in Seoul, on Tuesday 9 March 2027 unless a date is given. */
export const at = (clock: string, day = '2027-03-09') => `${day}T${clock.padEnd(8, ':00')}+09:00`;

export function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'seulseul-packs-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

type Options = Partial<TravelSettings> & { entrances?: Entrance[] };

/** Asks the real `plan` handler, on a pack of this timetable, between stations or points. */
export function plannerFor(timetable: Timetable, { entrances, ...settings }: Options = {}) {
  const packsDir = scratchFolder();
  writePack(packsDir, 'transit', buildTransitPack(timetable, { entrances }));
  const { plan } = createTravelHandlers({
    packsDir,
    now: () => Date.parse(at('13:30')),
    ...settings,
  });
  const pointOf = (end: string | Point) => (typeof end === 'string' ? stop(end) : end);
  return async (from: string | Point, to: string | Point, request: object) =>
    routeSchema.parse(
      await plan({ origin: pointOf(from), destination: pointOf(to), mode: 'transit', ...request }),
    );
}

/** `A 14:00 → B 14:05` for each ride. */
export const ridesOf = ({ legs }: Route) =>
  legs
    .filter((leg) => leg.line)
    .map(
      ({ from, to, departAt, arriveAt }) =>
        `${from.name} ${departAt.slice(11, 16)} → ${to.name} ${arriveAt.slice(11, 16)}`,
    );

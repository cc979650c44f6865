import { existsSync, readFileSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { deserialize } from 'node:v8';
import type { Timetable } from '../../tools/transit/timetable';

export const dataFolder = resolve(process.env.OPEN_DATA_DIR ?? '../shared/data');
export const hasData = existsSync(dataFolder);

export const referenceFile = (name: string) => join(dataFolder, '../reference', name);
export const hasReference = hasData && existsSync(referenceFile(''));

export const BUILT = resolve('.cache/real-data');

/** Packs that `npm run data` built for this run, unless PACKS_DIR names others. */
export const realPacksDir = () => process.env.PACKS_DIR ?? join(BUILT, 'packs');

let imported: { timetable: Timetable; report: string } | undefined;
export function realImport() {
  return (imported ??= deserialize(readFileSync(join(BUILT, 'timetable'))))!;
}

export const realTimetable = (): Timetable => realImport().timetable;

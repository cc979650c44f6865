import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import type { Dataset } from '@/domain/travel';
import { decodePack, encodePack, type Pack } from './format';

export const PACK_NAMES = ['transit', 'roads', 'walk', 'places'] as const;
export type PackName = (typeof PACK_NAMES)[number];

/** Raise it when any pack's layout changes, so that old packs are refused and never misread. */
export const PACK_FORMAT = 1;

export interface CreditedPack extends Pack {
  meta: { datasets: Dataset[] };
}

const packPath = (folder: string, name: PackName): string => join(folder, `${name}.pack`);

export function writePack(folder: string, name: PackName, { meta, arrays }: CreditedPack): void {
  mkdirSync(folder, { recursive: true });
  writeFileSync(
    packPath(folder, name),
    encodePack({ meta: { ...meta, format: PACK_FORMAT }, arrays }),
  );
}

/** Nothing where the operator had no data for that pack. */
export function readPack<P extends CreditedPack>(folder: string, name: PackName): P | undefined {
  const path = packPath(folder, name);
  if (!existsSync(path)) return undefined;
  const pack = decodePack<P & { meta: { format?: number } }>(readFileSync(path));
  if (pack.meta.format !== PACK_FORMAT) {
    throw new Error(`${name}.pack was built by another version. Build it again: npm run data`);
  }
  return pack;
}

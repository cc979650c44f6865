import { existsSync, mkdirSync, mkdtempSync, renameSync, rmSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { PACK_NAMES, writePack } from '../../functions/src/packs/folder';
import type { ImportLog } from '../importLog';
import type { Packs } from './buildPacks';

/**
 * Makes the folder hold these packs and no others, and returns their size. All are written before
 * any old one is touched, so a full disk or a Ctrl-C never leaves half a pack.
 */
export function replacePacks(out: string, packs: Packs, log: ImportLog): number {
  mkdirSync(out, { recursive: true });
  const staging = mkdtempSync(join(out, '.new-'));
  try {
    for (const name of PACK_NAMES) if (packs[name]) writePack(staging, name, packs[name]);
    let bytes = 0;
    for (const name of PACK_NAMES) {
      const [staged, target] = [staging, out].map((folder) => join(folder, `${name}.pack`));
      if (packs[name]) {
        renameSync(staged, target);
        bytes += statSync(target).size;
      } else if (existsSync(target)) {
        rmSync(target);
        log.covered(`Removed the old ${name}.pack, as this folder has no source for it`);
      }
    }
    return bytes;
  } finally {
    rmSync(staging, { recursive: true });
  }
}

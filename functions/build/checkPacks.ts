import { PACK_NAMES, readPack } from '../src/packs/folder';

/** Throws unless every pack is there, in today's format, and built from real data. */
export function checkPacks(folder: string): void {
  const faults = PACK_NAMES.flatMap((name) => {
    const pack = readPack(folder, name);
    if (!pack) return `${name}.pack is missing.`;
    return pack.meta.datasets.some(({ sample }) => sample) ? `${name}.pack holds sample data.` : [];
  });
  if (faults.length > 0) {
    throw new Error(`${faults.join(' ')} Build the packs first: npm run data -- FOLDER`);
  }
}

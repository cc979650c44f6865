import { metersBetween } from '@/domain/geo';
import { KNOWN_LOCALLY, KNOWN_WIDELY } from '../../functions/src/places/pack';
import { fold } from '../../functions/src/places/text';
import type { Entry } from './entry';

/** Sources disagree on these endings, and on how much of a hospital's pedigree to give. */
const OPTIONAL_WORDS = /(?<=..)아파트|(?<=과)의원$|의과대학|부속/g;
const METERS_PER_LAT = 111_000;

const keyOf = (name: string): string => fold(name).replace(OPTIONAL_WORDS, '');

/** How far apart two sources may put one place: a campus has many middles, and a shop has one. */
function spread({ kind, prominence }: Entry): number {
  if (kind === 'area') return 2500;
  if (prominence >= KNOWN_WIDELY) return 600;
  return prominence >= KNOWN_LOCALLY || kind === 'landmark' || kind === 'apartment' ? 250 : 70;
}

function otherKeysOf({ aliases = [], kind }: Entry, key: string): string[] {
  // The city's list puts the neighbourhood first: its 창동대림 is the map's 대림아파트.
  const shortened = kind === 'apartment' ? [key.slice(2), key.slice(3)] : [];
  return [...aliases.map(keyOf), ...shortened.filter((rest) => /^\D{2}/.test(rest))];
}

function areTogether(a: Entry, b: Entry): boolean {
  if ((a.kind === 'area') !== (b.kind === 'area')) return false;
  // 경복궁역 is also called 경복궁, and is not the palace.
  if (a.kind === 'station' && b.kind !== 'station' && !b.name.endsWith('역')) return false;
  // Nor is a restaurant of that name down the road.
  const isNamesake = a.kind !== b.kind && (b.kind === 'food' || b.kind === 'shop');
  const reach = isNamesake ? spread(b) : Math.max(spread(a), spread(b));
  return Math.abs(a.lat - b.lat) * METERS_PER_LAT <= reach && metersBetween(a, b) <= reach;
}

function absorb(kept: Entry, other: Entry): void {
  const names = [other.name, other.nameEn ?? other.name, ...(other.aliases ?? [])];
  kept.aliases = [...new Set([...(kept.aliases ?? []), ...names])];
  kept.nameEn ??= other.nameEn;
  kept.prominence = Math.max(kept.prominence, other.prominence);
  if (kept.kind !== 'area') kept.street ??= other.street;
}

/**
 * Makes one entry of those that lie together, where one's name is among the other's names. The
 * first one listed keeps its name and position. None of `settled` is merged away.
 */
export function mergeDuplicates(settled: Entry[], others: Entry[]): Entry[] {
  const byName = new Map<string, Entry[]>();
  const byOtherName = new Map<string, Entry[]>();
  const file = (index: Map<string, Entry[]>, key: string, entry: Entry): unknown =>
    index.get(key)?.push(entry) ?? index.set(key, [entry]);

  return [...settled, ...others].filter((entry, position) => {
    const key = keyOf(entry.name);
    const otherKeys = [...new Set(otherKeysOf(entry, key))].filter((other) => other !== key);
    const namesakes = [
      byName.get(key),
      byOtherName.get(key),
      ...otherKeys.map((k) => byName.get(k)),
    ];
    for (const candidates of position < settled.length ? [] : namesakes) {
      const twin = candidates?.find((candidate) => areTogether(candidate, entry));
      if (!twin) continue;
      absorb(twin, entry);
      return false;
    }
    file(byName, key, entry);
    for (const other of otherKeys) file(byOtherName, other, entry);
    return key !== '';
  });
}

import { boundaryFinder } from '../../functions/src/places/boundaries';
import { fold } from '../../functions/src/places/text';
import { buildBoundaries } from './buildBoundaries';
import type { Entry } from './entry';
import type { PlaceCollector } from './placeCollector';

function spellingsByName(brands: string[][]): Map<string, Set<string>> {
  const byName = new Map<string, Set<string>>();
  for (const spellings of brands) {
    for (const key of spellings.map(fold)) {
      byName.set(key, new Set([...(byName.get(key) ?? []), ...spellings]));
    }
  }
  return byName;
}

/**
 * Fills in what one mapper left out from what others wrote: a shop takes the address of the
 * building that it is in, and a chain's shop is found by every spelling of the chain.
 */
export function completeMapPlaces({ entries, buildings, brands }: PlaceCollector): Entry[] {
  const buildingAt = boundaryFinder(buildBoundaries(buildings.map(({ outline }) => [outline])));
  const spellings = spellingsByName(brands);
  return entries.map((entry) => {
    const building = entry.street || entry.kind === 'area' ? undefined : buildingAt(entry);
    const chain = spellings.get(fold(entry.name.replace(/ \S+점$/, ''))) ?? [];
    return {
      ...entry,
      aliases: [...(entry.aliases ?? []), ...chain],
      street: building === undefined ? entry.street : buildings[building].street,
    };
  });
}

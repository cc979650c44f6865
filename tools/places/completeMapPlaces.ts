import { boundaryFinder } from '../../functions/src/places/boundaries';
import { fold } from '../../functions/src/places/text';
import { buildBoundaries } from './buildBoundaries';
import type { Entry } from './entry';
import type { PlaceCollector } from './placeCollector';

/** Chains that the map spells only in Latin letters. */
const IN_HANGUL = Object.entries({
  '7-Eleven': '세븐일레븐',
  Adidas: '아디다스',
  'Apple Store': '애플스토어',
  'Baskin-Robbins': '배스킨라빈스',
  'Blue Bottle Coffee': '블루보틀',
  'Caffè Pascucci': '파스쿠찌',
  CGV: '씨지브이',
  Costco: '코스트코',
  CU: '씨유',
  "Domino's": '도미노피자',
  "Dunkin'": '던킨',
  IKEA: '이케아',
  Nike: '나이키',
  'Outback Steakhouse': '아웃백',
  'Shake Shack': '쉐이크쉑',
  Subway: '써브웨이',
  'The Coffee Bean & Tea Leaf': '커피빈',
  Uniqlo: '유니클로',
  Zara: '자라',
});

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
  const spellings = spellingsByName([...brands, ...IN_HANGUL]);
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

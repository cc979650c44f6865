/** Subway stations that are named after a railway station keep its 역. */
const KEEPS_SUFFIX = new Set(['서울', '부산', '대구', '동대구', '대전', '광주송정']);

/** Old names and dispatchers' names that no rule leads to. */
const KNOWN_AS = new Map([
  ['디엠시', '디지털미디어시티'],
  ['부교대', '교대'],
  ['신길온', '능길'],
  ['신길온천', '능길'],
]);

const BRACKETS = /\s*\(([^]*)\)/;

/** `쌍용(나사렛대)역` is named 쌍용, and also 나사렛대. */
export function splitName(published: string): { name: string; aliases: string[] } {
  const bare = published.replace(BRACKETS, '').replace(/(?<=..)역$/, '');
  const alias = BRACKETS.exec(published)?.[1];
  const isNote = !alias || /^(지하|분당|경의선)$/.test(alias);
  return { name: KEEPS_SUFFIX.has(bare) ? `${bare}역` : bare, aliases: isNote ? [] : [alias] };
}

/** It says "Station" only where the Korean name keeps its 역. */
export function englishName(published: string, korean: string): string | undefined {
  const bare = published
    .normalize('NFKC')
    .replace(BRACKETS, '')
    .replace(/[`‘’]/g, "'")
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/ station$/i, '')
    .replace(/^[a-z]/, (initial) => initial.toUpperCase());
  if (!bare) return undefined;
  return korean.endsWith('역') ? `${bare} Station` : bare;
}

/** Equal for every full spelling of one name. */
export function nameKey(published: string): string {
  const key = splitName(published).name.replace(/[^\p{L}\d]/gu, '');
  return KNOWN_AS.get(key) ?? key;
}

/**
 * Finds the one station of a line that a timetable means. Timetables clip names (강남구, 로데오,
 * 세종릉) and mark the newer of two namesakes (신판교, 1양원, 반월당2).
 */
export function matchName<Station extends { name: string; aliases: string[] }>(
  published: string,
  stations: Station[],
): Station | undefined {
  const key = nameKey(published);
  if (key.length < 2) return undefined;
  const unmarked = key.replace(/^[신\d](?=..)|\d$/, '');
  const clipped = new RegExp([...key].join('.*'));
  const tests: ((station: Station) => boolean)[] = [
    ({ name }) => nameKey(name) === key,
    ({ aliases }) => aliases.some((alias) => nameKey(alias) === key),
    ({ name }) => nameKey(name).startsWith(key),
    ({ name }) => nameKey(name) === unmarked,
    ({ name }) => nameKey(name).startsWith(unmarked),
    ({ name }) => key.length > 2 && clipped.test(name),
  ];
  for (const test of tests) {
    const found = stations.filter(test);
    if (found.length > 0) return found.length === 1 ? found[0] : undefined;
  }
  return undefined;
}

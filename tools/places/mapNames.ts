import type { Tags } from '../osm/types';
import { splitName } from '../transit/stations/names';
import type { Entry } from './entry';
import { withStationSuffix } from './stations';

const OTHER_NAME_TAGS = ['alt_name', 'short_name', 'official_name', 'loc_name', 'old_name', 'brand']
  .flatMap((tag) => [tag, `${tag}:ko`, `${tag}:en`])
  .concat('name', 'name:ko');

/** A name that means something only inside one complex or campus: 101동, B, 상가, 본관. */
const PART_OF_SOMETHING =
  /^(제?[\d\s-]+|[a-z][\d-]*|[가나다라마바사아자차카타파하])(동|호|호관|단지)?$|^(상가.{0,3}|[본별신]관동?|관리(사무소|동|실)|경비실|경로당|노인정|어린이집|유치원|[정후]문|(공영|지하)?주차장|체육관|강당|운동장|(농구|족구|축구|테니스|배드민턴)장|정자|쉼터|화장실)$/i;
const WITH_TRANSLATION = /^(.*[가-힣].*?)\s*\(([^가-힣]*[a-z]{3}[^가-힣]*)\)$/i;

const hasHangul = (text = ''): boolean => /[가-힣]/.test(text);

/** A mapped object's names, with the branch that tells one shop of a chain from the next. */
export function mapNames(tags: Tags): Pick<Entry, 'name' | 'nameEn' | 'aliases'> | undefined {
  const mapped = hasHangul(tags.name) ? tags.name : (tags['name:ko'] ?? tags.name);
  const first = mapped?.split(';')[0].normalize().trim();
  if (!first || PART_OF_SOMETHING.test(first)) return undefined;
  const [, name = first, translation] = WITH_TRANSLATION.exec(first) ?? [];
  const branch = tags.branch?.replace(/점?$/, '점');
  const namesBranch = !branch || name.includes(branch.slice(0, -1));
  const nameEn = [tags['name:en'], translation, tags.name].find((text) => text && !hasHangul(text));
  const aliases = OTHER_NAME_TAGS.flatMap((tag) => tags[tag]?.split(';') ?? []).filter(
    (alias) => alias !== name && !WITH_TRANSLATION.test(alias),
  );
  if (tags.railway === 'station') {
    return {
      name: withStationSuffix(splitName(name).name),
      nameEn: nameEn && withStationSuffix(nameEn),
      aliases: aliases.map((alias) => withStationSuffix(splitName(alias).name)),
    };
  }
  if (namesBranch) return { name, nameEn, aliases };
  return { name: `${name} ${branch}`, nameEn, aliases: [name, ...aliases] };
}

import { romanize } from 'es-hangul';

const STEM_AND_UNIT = /^(.+?)(대로|[로길시군구읍면동가])(?:(?<=로)(\d+[가-힣]*)길)?$/;

/** The library spells speech, where ㄴ slips in before these and ㅎ drops out. Names do neither. */
const SPELLED_AFRESH = /[가-힣]((?![야-얳여-옣요-욯유-윻이-잏하-힣])[가-힣])*/g;
const BEFORE_A_VOWEL: Record<string, string> = { k: 'g', l: 'r', p: 'b' };

export const spell = (text: string): string =>
  text
    .replace(SPELLED_AFRESH, (run) => `${romanize(run)}|`)
    .replace(/[klp](?=\|[yi])/g, (last) => BEFORE_A_VOWEL[last])
    .replaceAll('|', '');

/** A road or an area as signs spell it: Teheran-ro 87-gil, Yeoksam 1-dong. */
export function romanizeAddressPart(name: string): string {
  const [, stem = name, unit, branch] = STEM_AND_UNIT.exec(name) ?? [];
  const spelled = spell(stem)
    .replace(/(?<=[a-z])(?=\d)/g, ' ')
    .replace(/^./, (first) => first.toUpperCase());
  return spelled + (unit ? `-${spell(unit)}` : '') + (branch ? ` ${spell(branch)}-gil` : '');
}

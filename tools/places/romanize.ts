import { romanize } from 'es-hangul';

const STEM_AND_UNIT = /^(.+?)(대로|[로길시군구읍면동가])(?:(?<=로)(\d+[가-힣]*)길)?$/;

export const spell = (text: string): string => text.replace(/[가-힣]+/g, (run) => romanize(run));

/** A road or an area as signs spell it: Teheran-ro 87-gil, Yeoksam 1-dong. */
export function romanizeAddressPart(name: string): string {
  const [, stem = name, unit, branch] = STEM_AND_UNIT.exec(name) ?? [];
  const spelled = spell(stem)
    .replace(/(?<=[a-z])(?=\d)/g, ' ')
    .replace(/^./, (first) => first.toUpperCase());
  return spelled + (unit ? `-${spell(unit)}` : '') + (branch ? ` ${spell(branch)}-gil` : '');
}

import type { Entry } from './entry';

type Rule = [full: RegExp, short: string];

const UNIVERSITY: Rule[] = [
  [/여자대학교/, '여대'],
  [/외국어대학교/, '외대'],
  [/교육대학교/, '교대'],
  [/과학기술대학교/, '과기대'],
  [/체육대학교/, '체대'],
  [/대학교/, '대'],
];
const BRACKETS: Rule = [/(?<=..) ?\(.*\)|^\(.\)/, ''];
const BRANCH: Rule = [/ \S+점$/, ''];

/** Each rule works on what the ones before it left, and each step is a name that people use. */
const RULES: Partial<Record<Entry['kind'], Rule[]>> = {
  area: [[/(?<=..)[시군구읍면동]$|[- ](si|gun|gu|eup|myeon|dong)$/, '']],
  school: [
    [/ \S*캠퍼스$| \S+ Campus$/, ''],
    ...UNIVERSITY,
    [/여자(?=(상업)?[중고])/, '여'],
    [/외국어고/, '외고'],
    [/예술고/, '예고'],
    [/공업고/, '공고'],
    [/(?<=[초고])등학교|(?<=중)학교/, ''],
    [/^(서울|부산|대구|인천|광주|대전|울산)(?=..+초$)/, ''],
  ],
  clinic: [...UNIVERSITY, [/(?<=과)의원$/, '']],
  apartment: [[/(?<=..) ?아파트$/, '']],
  food: [BRANCH],
  shop: [BRANCH],
  landmark: [BRANCH, [/특별시|광역시/, '시'], [/^국립 ?(?=.{4})/, ''], ...UNIVERSITY],
  other: [BRANCH, ...UNIVERSITY],
};

/** How people shorten a name: 분당구 to 분당, 숙명여자고등학교 to 숙명여고. */
export function shortForms(name: string, kind: Entry['kind']): string[] {
  const forms = [name];
  for (const [full, short] of [BRACKETS, ...(RULES[kind] ?? [])]) {
    const latest = forms[forms.length - 1];
    if (full.test(latest)) forms.push(latest.replace(full, short));
  }
  return forms.slice(1);
}

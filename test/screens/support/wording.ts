import { resources } from '@/i18n/resources';
import type { Language } from './samples';

export const STRING_KEY = new RegExp(
  `\\b(${Object.keys(resources.en.translation).join('|')})\\.[a-z]\\w*`,
);
const LEFTOVERS = /\{\{|\bundefined\b|\bnull\b|\bNaN\b|\[object|Invalid Date/;

const OTHER_SCRIPT = { en: /[가-힣]/, ko: /[A-Za-z][a-z]/ };

/** Names that keep their own script. English search results give the Korean name on the signs. */
const KEPT = {
  en: /한국어|^[^·]*[가-힣][^·]* · .*(Seoul|-gu|-si)$/g,
  ko: /\d km|English|Apple|Pretendard|SIL Open Font License|OpenStreetMap|holidays-kr|Simulated|^development$|\.(ics|zip)|seulseul:\S+/g,
};

/** Texts that show the code's own names, or words of the other language. */
export function wordingFaults(texts: string[], language: Language) {
  return texts
    .filter(
      (text) =>
        STRING_KEY.test(text) ||
        LEFTOVERS.test(text) ||
        OTHER_SCRIPT[language].test(text.replace(KEPT[language], '')),
    )
    .map((text) => `untranslated: ${text}`);
}

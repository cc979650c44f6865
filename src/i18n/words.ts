import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ko } from 'date-fns/locale/ko';
import { createInstance, type TFunction } from 'i18next';
import type { Place } from '@/domain/place';
import { remembered } from '@/domain/remembered';
import { clockText, dayToDate, type Day, type Instant } from '@/domain/time';
import type { Named } from '@/domain/travel';
import { resources } from './resources';

type Language = keyof typeof resources;

const DATE_PATTERNS = {
  long: { ko: 'M월 d일 EEEE', en: 'EEEE, d MMMM' },
  short: { ko: 'M월 d일 (EEE)', en: 'EEE, d MMM' },
  withYear: { ko: 'yyyy년 M월 d일', en: 'd MMM yyyy' },
  month: { ko: 'yyyy년 M월', en: 'MMMM yyyy' },
  numeric: { ko: 'M/d', en: 'd/M' },
};

/** Everything that turns data into text, for screens, alerts and widgets alike. */
export interface Words {
  language: Language;
  zone: string;
  t: TFunction;
  clock(instant: Instant): string;
  date(day: Day, style: keyof typeof DATE_PATTERNS): string;
  /** Monday is 1. */
  weekday(weekday: number, width: 'narrow' | 'abbreviated' | 'wide'): string;
  duration(minutes: number): string;
  name(named: Named): string;
  address(place: Place): string;
}

const i18n = createInstance();
// Nothing here becomes HTML, so users' text needs no escaping.
void i18n.init({ resources, lng: 'ko', initAsync: false, interpolation: { escapeValue: false } });

function createWords(language: Language, zone: string): Words {
  // A month or a busy day asks for the same few texts over and over.
  const t = remembered(i18n.getFixedT(language)) as TFunction;
  const locale = language === 'ko' ? ko : enGB;
  const pick = (korean: string, english?: string): string =>
    (language === 'en' && english) || korean;
  return {
    language,
    zone,
    t,
    clock: (instant) => clockText(instant, zone),
    date: remembered((day, style) =>
      format(dayToDate(day), DATE_PATTERNS[style][language], { locale }),
    ),
    weekday: (weekday, width) => locale.localize.day((weekday % 7) as 0, { width }),
    duration(total) {
      const [hours, minutes] = [Math.floor(total / 60), total % 60];
      if (hours === 0) return t('common.minutes', { minutes });
      return t(minutes === 0 ? 'common.hours' : 'common.hoursMinutes', { hours, minutes });
    },
    name: ({ name, nameEn }) => pick(name, nameEn),
    address: ({ address, addressEn }) => pick(address, addressEn),
  };
}

const sharedWords = remembered(createWords);

/** Any language but Korean gets English. */
export function wordsFor(languageCode: string, zone: string): Words {
  return sharedWords(languageCode.startsWith('ko') ? 'ko' : 'en', zone);
}

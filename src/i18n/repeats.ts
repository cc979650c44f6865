import type { Repeat } from '@/domain/appointment';
import type { Words } from './words';

/** `Every Mon, Wed · until 31 Mar 2027` */
export function repeatText(repeat: Repeat | null, words: Words): string {
  const { t } = words;
  if (!repeat) return t('editor.rule.none');
  const days = [...repeat.weekdays].sort().map((weekday) => words.weekday(weekday, 'abbreviated'));
  const rule =
    repeat.rule === 'weekly' && days.length > 0
      ? t('editor.weeklyOn', { days: days.join(', ') })
      : t(`editor.rule.${repeat.rule}`);
  return repeat.until
    ? `${rule} · ${t('editor.untilDate', { date: words.date(repeat.until, 'withYear') })}`
    : rule;
}

import type { SourceEvent } from '@/domain/importing/source';
import { dayOf, type Instant } from '@/domain/time';
import { repeatText } from '@/i18n/repeats';
import { useToday, useWords } from '@/stores/hooks';

/** When an event next starts, and how it repeats. */
export function useWhenText({ repeat }: SourceEvent, start: Instant): string {
  const words = useWords();
  const day = dayOf(start, words.zone);
  const isThisYear = day.slice(0, 4) === useToday().slice(0, 4);
  const time = `${words.date(day, isThisYear ? 'short' : 'withYear')} ${words.clock(start)}`;
  return repeat ? `${time} · ${repeatText(repeat, words)}` : time;
}

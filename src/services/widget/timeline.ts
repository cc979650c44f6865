import { dayLink, detailLink } from '@/domain/links';
import type { Plan } from '@/domain/plan';
import type { Status } from '@/domain/status';
import { dayOf, type Instant } from '@/domain/time';
import type { Words } from '@/i18n/words';
import { paletteFor } from '@/theme/palette';
import type { WidgetColors, WidgetEntry } from './entries';

interface TimelineInputs {
  plans: Plan[];
  /** There are more appointments after `plans`. */
  isFull: boolean;
  statusOf(plan: Plan): Status;
  now: Instant;
  words: Words;
  themeColor: string;
}

function colorsFor(themeColor: string, dark: boolean): WidgetColors {
  const { surface, text, muted, accent } = paletteFor(themeColor, dark);
  return { background: surface, text, muted, accent: accent.text, accentSoft: accent.soft };
}

/** Each appointment shows until it starts, and then the next takes its place. */
export function widgetTimeline({
  plans,
  isFull,
  statusOf,
  now,
  words,
  themeColor,
}: TimelineInputs): WidgetEntry[] {
  const { t, clock } = words;
  const look = { light: colorsFor(themeColor, false), dark: colorsFor(themeColor, true) };
  const entries: WidgetEntry[] = [];
  let from = now;
  for (const plan of plans) {
    const { id, title, start } = plan.occurrence;
    if (start <= from || statusOf(plan) === 'arrived') continue;
    entries.push({
      ...look,
      from,
      title,
      link: detailLink(id),
      heading: words.date(dayOf(start, words.zone), 'short'),
      times: [
        {
          label: t(plan.prepMinutes > 0 ? 'common.getReady' : 'common.leave'),
          time: clock(plan.prepStartAt),
        },
        { label: t('common.starts'), time: clock(start) },
      ],
    });
    from = start;
  }
  const title = t(isFull ? 'alerts.widgetStale' : 'common.noUpcoming');
  return [
    ...entries,
    { ...look, from, title, link: dayLink(), heading: t('common.appName'), times: [] },
  ];
}

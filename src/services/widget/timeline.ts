import { dayLink, detailLink } from '@/domain/links';
import type { Plan } from '@/domain/plan';
import type { Status } from '@/domain/status';
import { dayOf, type Day, type Instant } from '@/domain/time';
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
  const [light, dark] = [colorsFor(themeColor, false), colorsFor(themeColor, true)];
  const [getReady, leave, starts] = [t('common.getReady'), t('common.leave'), t('common.starts')];
  const headings: Record<Day, string> = {};
  const entries: WidgetEntry[] = [];
  let from = now;
  for (const plan of plans) {
    const { id, title, start } = plan.occurrence;
    if (start <= from || statusOf(plan) === 'arrived') continue;
    const day = dayOf(start, words.zone);
    entries.push({
      light,
      dark,
      from,
      title,
      link: detailLink(id),
      heading: (headings[day] ??= words.date(day, 'short')),
      times: [
        { label: plan.prepMinutes > 0 ? getReady : leave, time: clock(plan.prepStartAt) },
        { label: starts, time: clock(start) },
      ],
    });
    from = start;
  }
  const title = t(isFull ? 'alerts.widgetStale' : 'common.noUpcoming');
  return [
    ...entries,
    { light, dark, from, title, link: dayLink(), heading: t('common.appName'), times: [] },
  ];
}

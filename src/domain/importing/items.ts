import equal from 'fast-deep-equal';
import {
  MAX_DURATION_MINUTES,
  MAX_TITLE,
  type Choices,
  type Repeat,
  type When,
} from '../appointment';
import { firstRepeatDay } from '../occurrences';
import type { Place } from '../place';
import {
  dayOf,
  instantAt,
  MINUTE,
  minuteOfDay,
  SEOUL,
  shiftDay,
  type Day,
  type Instant,
} from '../time';
import { keyFor } from './keys';
import { ImportRefusal, MAX_IMPORTED_EVENTS } from './limits';
import { plainName } from './locations';
import type { Batch, Item, SourceContext, SourceEvent } from './source';
import { clipText } from './text';

const DEFAULT_MINUTES = 60;

/** One timed instance of a source's event. */
export interface Happening {
  title: string;
  location: string;
  place?: Place;
  start: Instant;
  end: Instant;
  /** Where its series first put it. */
  original: Instant;
}

/** A repeat that an appointment can have. */
export interface Pattern {
  first: Happening;
  zone: string;
  weekdays: number[];
  until: Day | null;
}

/** Everything that one event of the source, repeating or not, holds from today on. */
export interface Group {
  key: string;
  origin: string;
  repeats: boolean;
  pattern?: Pattern;
  happenings: Happening[];
  choices?: Choices;
}

function whenOf({ start, end }: Happening, zone: string): When {
  const durationMinutes = Math.min(Math.ceil((end - start) / MINUTE), MAX_DURATION_MINUTES);
  return {
    day: dayOf(start, zone),
    startMinute: minuteOfDay(start, zone),
    durationMinutes: durationMinutes > 0 ? durationMinutes : DEFAULT_MINUTES,
    zone,
  };
}

function eventOf(happening: Happening, zone: string, untitled: string): SourceEvent {
  const title = clipText(happening.title, MAX_TITLE) || untitled;
  return {
    title,
    location: happening.location,
    when: whenOf(happening, zone),
    repeat: null,
    exceptions: {},
    skipped: {},
  };
}

function itemOf(
  { key: group, origin, choices }: Group,
  key: string,
  event: SourceEvent,
  place?: Place,
): Item {
  return {
    key,
    group,
    origin,
    event,
    placeKey: plainName(event.location) || group,
    place,
    choices,
  };
}

function repeatOf({ weekdays, until }: Pattern): Repeat {
  const days = [...new Set(weekdays)].sort();
  const rule = days.length === 7 ? 'daily' : days.join('') === '12345' ? 'weekdays' : 'weekly';
  return { rule, weekdays: rule === 'weekly' ? days : [], until, skipHolidays: false };
}

/** Begins today or later, unless an earlier import began it: then its past stays as it was. */
function openSeries(
  pattern: Pattern,
  seen: SourceEvent | undefined,
  context: SourceContext,
): SourceEvent {
  const event = eventOf(pattern.first, pattern.zone, context.untitled);
  const repeat = repeatOf(pattern);
  const today = dayOf(context.from, pattern.zone);
  const from = event.when.day > today ? event.when.day : today;
  const day =
    seen?.repeat && seen.when.day < today ? seen.when.day : (firstRepeatDay(repeat, from) ?? from);
  const series = { ...event, when: { ...event.when, day }, repeat, skipped: { ...seen?.skipped } };
  for (const [date, exception] of Object.entries(seen?.exceptions ?? {})) {
    if (date < today && (exception.when?.day ?? date) < today) series.exceptions[date] = exception;
  }
  return series;
}

/** Fits happenings onto a series' dates, and returns those dates and the happenings that fit none. */
function fit(
  series: SourceEvent,
  happenings: Happening[],
  untitled: string,
): { days: Set<Day>; loose: Happening[] } {
  const { when, repeat } = series;
  const days = new Set<Day>();
  const loose = happenings.filter((happening) => {
    const day = dayOf(happening.original, when.zone);
    const isSeriesDay = !!repeat && day >= when.day && firstRepeatDay(repeat, day) === day;
    if (!isSeriesDay || days.has(day)) return true;
    delete series.exceptions[day];
    // A deleted date never comes back to its series, and another location needs its own place.
    if (series.skipped[day] || (happening.location || series.location) !== series.location) {
      series.skipped[day] = true;
      return true;
    }
    const own = eventOf(happening, when.zone, untitled);
    const exception = {
      ...(own.title !== series.title && { title: own.title }),
      ...(!equal(own.when, { ...when, day }) && { when: own.when }),
    };
    if (exception.title || exception.when) series.exceptions[day] = exception;
    days.add(day);
    return false;
  });
  return { days, loose };
}

function singles(group: Group, happenings: Happening[], untitled: string): Item[] {
  const perDay = new Map<Day, number>();
  return happenings.map((happening) => {
    const event = eventOf(happening, SEOUL, untitled);
    if (!group.repeats) return itemOf(group, group.key, event, happening.place);
    const day = dayOf(happening.original, SEOUL);
    const nth = perDay.get(day) ?? 0;
    perDay.set(day, nth + 1);
    return itemOf(group, occurrenceKey(group, happening.original, nth), event, happening.place);
  });
}

/** By date and not by time, so that an occurrence keeps its choices when its series moves an hour. */
function occurrenceKey(group: Group, original: Instant, nth = 0): string {
  return keyFor(`${group.key}/${dayOf(original, SEOUL)}/${nth}`);
}

function push(batch: Batch, items: Item[]): void {
  if (batch.items.length + items.length > MAX_IMPORTED_EVENTS) throw new ImportRefusal('tooMany');
  for (const item of items) batch.items.push(item);
}

/** Adds an event as one series if an appointment can repeat that way, and else date by date. */
export function addGroup(batch: Batch, group: Group, context: SourceContext): void {
  const { pattern, happenings } = group;
  const series = pattern && openSeries(pattern, context.lastSeen(group.key), context);
  const fitted = series && fit(series, happenings, context.untitled);
  if (!series?.repeat || !fitted?.days.size)
    return push(batch, singles(group, happenings, context.untitled));

  const { when, repeat } = series;
  const today = dayOf(context.from, when.zone);
  let day = firstRepeatDay(repeat, when.day > today ? when.day : today);
  for (; day; day = firstRepeatDay(repeat, shiftDay(day, 1))) {
    if (fitted.days.has(day)) continue;
    const start = instantAt(day, when.startMinute, when.zone);
    if (start >= context.to) break;
    if (start >= context.from) series.skipped[day] = true;
  }
  push(batch, [
    itemOf(group, group.key, series, pattern?.first.place),
    ...singles(group, fitted.loose, context.untitled),
  ]);
}

/** Adds news of a few occurrences, such as an emailed change, and leaves the rest of their series alone. */
export function addChanges(
  batch: Batch,
  group: Group,
  cancelled: Instant[],
  context: SourceContext,
): void {
  for (const original of cancelled) batch.covered.add(occurrenceKey(group, original));
  const seen = context.lastSeen(group.key);
  if (!seen?.repeat) return push(batch, singles(group, group.happenings, context.untitled));
  const series = { ...seen, exceptions: { ...seen.exceptions }, skipped: { ...seen.skipped } };
  for (const original of cancelled) series.skipped[dayOf(original, series.when.zone)] = true;
  const { loose } = fit(series, group.happenings, series.title);
  push(batch, [itemOf(group, group.key, series), ...singles(group, loose, series.title)]);
}

export function addBackup(
  batch: Batch,
  group: Group,
  backup: NonNullable<Item['backup']>,
  location: string,
): void {
  const { place, ...event } = backup.event;
  const { exceptions, skipped } = backup;
  // Not counted against the limit: whatever the app exported, it takes back.
  batch.items.push({
    ...itemOf(group, group.key, { ...event, location, exceptions, skipped }, place),
    backup,
  });
}

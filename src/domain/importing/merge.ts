import equal from 'fast-deep-equal';
import { newAppointment, type Appointment, type Choices, type Repeat } from '../appointment';
import type { Place } from '../place';
import { firstRepeatDay } from '../occurrences';
import { applyDelete } from '../seriesEdits';
import type { Day } from '../time';
import type { Backup, Item, SourceEvent } from './source';

export function createFrom(
  { event, backup }: Item,
  id: string,
  place: Place,
  choices: Choices,
): Appointment {
  const { title, when, repeat, exceptions, skipped } = event;
  return {
    ...newAppointment(id, { title, place, when, repeat }, choices),
    exceptions,
    skipped,
    ...backup,
  };
}

function mergedRepeat(
  own: Repeat | null,
  seen: Repeat | null | undefined,
  source: Repeat | null,
): Repeat | null {
  if (equal(seen, source)) return own;
  if (!own || !source) return source;
  // An end that the user set, by deleting or editing "all following", stays.
  const endedByUser =
    own.until !== null &&
    own.until !== seen?.until &&
    (source.until === null || own.until < source.until);
  return {
    ...source,
    skipHolidays: own.skipHolidays,
    until: endedByUser ? own.until : source.until,
  };
}

/** Takes what the source has changed since it was `seen`, and keeps everything else as the user has it. */
export function withSourceChanges(
  own: Appointment,
  seen: SourceEvent | undefined,
  source: SourceEvent,
  today: Day,
): Appointment {
  const newer = <T>(mine: T, before: T | undefined, now: T): T => (equal(before, now) ? mine : now);
  const repeat = mergedRepeat(own.event.repeat, seen?.repeat, source.repeat);
  const hasPast = !!repeat && !!own.event.repeat && own.event.when.day < today;
  const begun = hasPast ? { day: own.event.when.day } : undefined;
  const when = newer(own.event.when, seen && { ...seen.when, ...begun }, {
    ...source.when,
    ...begun,
  });

  const exceptions = { ...own.exceptions };
  for (const day of Object.keys({ ...seen?.exceptions, ...source.exceptions })) {
    if (equal(seen?.exceptions[day], source.exceptions[day])) continue;
    const place = exceptions[day]?.place;
    if (place || source.exceptions[day])
      exceptions[day] = { ...source.exceptions[day], ...(place && { place }) };
    else delete exceptions[day];
  }
  return {
    ...own,
    event: { ...own.event, title: newer(own.event.title, seen?.title, source.title), when, repeat },
    exceptions,
    skipped: { ...own.skipped, ...source.skipped },
  };
}

/** An older export never undoes a later edit. */
export function withBackup(own: Appointment, backup: Backup): Appointment {
  if (backup.savedAt <= own.savedAt) return own;
  return {
    ...own,
    ...backup,
    skipped: { ...own.skipped, ...backup.skipped },
    savedAt: own.savedAt,
  };
}

/** Removes an appointment from today on. A series keeps its past. */
export function withoutFuture(own: Appointment, today: Day): Appointment {
  const { repeat, when } = own.event;
  const next = repeat ? firstRepeatDay(repeat, when.day > today ? when.day : today) : when.day;
  return next ? applyDelete(own, next, 'following') : own;
}

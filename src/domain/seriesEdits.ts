import equal from 'fast-deep-equal';
import type { Appointment, Choices, EventFields, Repeat, When } from './appointment';
import type { CheckedDraft } from './draft';
import { firstRepeatDay, type Occurrence } from './occurrences';
import { daysBetween, shiftDay, weekdayOf, type Day } from './time';

export const SCOPES = ['this', 'following', 'all'] as const;
export type Scope = (typeof SCOPES)[number];

/** Only what the user changed, so that an edit keeps what another phone changed meanwhile. */
export interface Edit {
  event: Partial<EventFields>;
  choices: Partial<Choices>;
}

function keep<T extends object>(record: T, wanted: (key: keyof T & string) => boolean): T {
  const entries = Object.entries(record).filter(([key]) => wanted(key as keyof T & string));
  return Object.fromEntries(entries) as T;
}

function changedFields<T extends object>(before: T, after: T): Partial<T> {
  return keep(after, (field) => !equal(before[field], after[field]));
}

export function editBetween(occurrence: Occurrence, draft: CheckedDraft): Edit {
  const { title, place, when, choices, appointment } = occurrence;
  return {
    event: changedFields({ title, place, when, repeat: appointment.event.repeat }, draft.event),
    choices: changedFields(choices, draft.choices),
  };
}

function isFirstDate({ event }: Appointment, day: Day): boolean {
  return !event.repeat || firstRepeatDay(event.repeat, event.when.day) === day;
}

/** Other dates can follow a move to a free weekday. Any other move would drop or double some. */
function othersCanFollow(repeat: Repeat, from: Day, to: Day): boolean {
  const days = daysBetween(from, to);
  const passed = Array.from({ length: Math.min(7, Math.abs(days)) }, (_, index) =>
    weekdayOf(shiftDay(from, Math.sign(days) * (index + 1))),
  );
  return passed.every((weekday) => repeat.rule === 'weekly' && !repeat.weekdays.includes(weekday));
}

/** The choices worth offering. A guest cannot split a series, and one date has no repeat. */
export function scopesFor({ appointment, originalDay, when }: Occurrence, edit?: Edit): Scope[] {
  const { repeat } = appointment.event;
  const endsSooner = (edit?.event.repeat?.until ?? originalDay) < originalDay;
  if (!repeat || endsSooner) return ['all'];
  if (appointment.invite) return ['this', 'all'];
  if (edit && 'repeat' in edit.event) return ['following', 'all'];
  const to = edit?.event.when?.day;
  if (!to) return [...SCOPES];
  const canLead = isFirstDate(appointment, originalDay) || othersCanFollow(repeat, when.day, to);
  return canLead && when.day === originalDay ? [...SCOPES] : ['this'];
}

function withEntry<T extends object>(map: Record<Day, T>, day: Day, entry: T): Record<Day, T> {
  const others = keep(map, (key) => key !== day);
  return Object.keys(entry).length > 0 ? { ...others, [day]: entry } : others;
}

function editOneDate(appointment: Appointment, day: Day, edit: Edit): Appointment {
  const { exceptions, dayChoices } = appointment;
  const { repeat, ...fields } = edit.event;
  return {
    ...appointment,
    exceptions: withEntry(exceptions, day, { ...exceptions[day], ...fields }),
    dayChoices: withEntry(dayChoices, day, { ...dayChoices[day], ...edit.choices }),
  };
}

/** Moving a weekly appointment from Monday to Tuesday moves its rule's Monday too. */
export function movedRepeat(repeat: Repeat | null, from: Day, to: Day): Repeat | null {
  const [before, after] = [weekdayOf(from), weekdayOf(to)];
  if (repeat?.rule !== 'weekly' || repeat.weekdays.includes(after)) return repeat;
  return { ...repeat, weekdays: repeat.weekdays.map((it) => (it === before ? after : it)) };
}

/** A series begins on another day only if the move takes its first date along. */
function movedFirstDay(repeat: Repeat, seriesFrom: Day, from: Day, to: Day): Day {
  const first = firstRepeatDay(repeat, seriesFrom) ?? seriesFrom;
  const days = daysBetween(from, to);
  const movesWithIt =
    repeat.rule === 'weekly' && weekdayOf(first) === weekdayOf(from) && Math.abs(days) < 7;
  return days !== 0 && (first === from || movesWithIt) ? shiftDay(first, days) : seriesFrom;
}

/** A series that is moved past its own end keeps the moved date. */
function endingNoSoonerThan(day: Day, repeat: Repeat | null): Repeat | null {
  return repeat?.until && repeat.until < day ? { ...repeat, until: day } : repeat;
}

function movedWhen({ event }: Appointment, occurrence: Occurrence, edit: Edit): When {
  const edited = edit.event.when ?? occurrence.when;
  if (!event.repeat) return edit.event.when ?? event.when;
  const day = movedFirstDay(event.repeat, event.when.day, occurrence.when.day, edited.day);
  return { ...event.when, ...changedFields(occurrence.when, edited), day };
}

/** One weekday of a series moves with its deleted dates, its exceptions and its last date. */
function withWeekdayMoved(appointment: Appointment, from: Day, to: Day): Appointment {
  const { event, exceptions, skipped, dayChoices } = appointment;
  const repeat = movedRepeat(event.repeat, from, to);
  if (!repeat || repeat === event.repeat) return appointment;
  const days = daysBetween(from, to) % 7;
  const moved = <T>(map: Record<Day, T>): Record<Day, T> =>
    Object.fromEntries(
      Object.entries(map).map(([day, it]) => [
        weekdayOf(day) === weekdayOf(from) && day <= (repeat.until ?? day)
          ? shiftDay(day, days)
          : day,
        it,
      ]),
    );
  const movedEnd = (until: Day): Day => {
    const last = shiftDay(from, 7 * Math.floor(daysBetween(from, until) / 7) + days);
    return [last, until, shiftDay(last, 6)].sort()[1];
  };
  return {
    ...appointment,
    event: { ...event, repeat: { ...repeat, until: repeat.until && movedEnd(repeat.until) } },
    exceptions: moved(exceptions),
    skipped: { ...skipped, ...moved(skipped) },
    dayChoices: moved(dayChoices),
  };
}

/** Other dates keep their own exceptions. The edited date gives up those that the series took over. */
function editEveryDate(appointment: Appointment, occurrence: Occurrence, edit: Edit): Appointment {
  const { event, choices, exceptions, dayChoices } = appointment;
  const { originalDay: day, title, place } = occurrence;
  const { when: edited = occurrence.when, ...fields } = edit.event;
  if (fields.repeat === null) {
    return {
      ...appointment,
      event: { title, place, ...fields, when: edited, repeat: null },
      choices: { ...occurrence.choices, ...edit.choices },
    };
  }

  const when = movedWhen(appointment, occurrence, edit);
  const takenOver = equal({ ...edited, day: when.day }, when) ? edit.event : fields;
  const except = <T extends object>(map: Record<Day, T>, changed: object): Record<Day, T> =>
    map[day]
      ? withEntry(
          map,
          day,
          keep(map[day], (field) => !(field in changed)),
        )
      : map;
  const changed: Appointment = {
    ...appointment,
    event: { ...event, ...fields, when },
    choices: { ...choices, ...edit.choices },
    exceptions: except(exceptions, takenOver),
    dayChoices: except(dayChoices, edit.choices),
  };
  const moved = fields.repeat
    ? changed
    : withWeekdayMoved(changed, occurrence.when.day, edited.day);
  return {
    ...moved,
    event: { ...moved.event, repeat: endingNoSoonerThan(when.day, moved.event.repeat) },
  };
}

function endedBefore(appointment: Appointment, day: Day): Appointment {
  const { event } = appointment;
  const repeat = event.repeat && { ...event.repeat, until: shiftDay(day, -1) };
  return { ...appointment, event: { ...event, repeat } };
}

export function continuedFrom(appointment: Appointment, day: Day, id: string): Appointment {
  const { event, exceptions, skipped, dayChoices } = appointment;
  const isLater = (date: Day): boolean => date >= day;
  return {
    ...appointment,
    id,
    splitFrom: appointment.id,
    event: { ...event, when: { ...event.when, day } },
    exceptions: keep(exceptions, isLater),
    skipped: keep(skipped, isLater),
    dayChoices: keep(dayChoices, isLater),
  };
}

/** The records to store. The first holds the edited date. */
export function applyEdit(
  appointment: Appointment,
  occurrence: Occurrence,
  edit: Edit,
  scope: Scope,
  newId: string,
): Appointment[] {
  const day = occurrence.originalDay;
  if (scope === 'this' && appointment.event.repeat) return [editOneDate(appointment, day, edit)];
  if (scope === 'all' || isFirstDate(appointment, day)) {
    return [editEveryDate(appointment, occurrence, edit)];
  }
  const rest = editEveryDate(continuedFrom(appointment, day, newId), occurrence, edit);
  const { repeat, when } = rest.event;
  return [rest, endedBefore(appointment, repeat && when.day < day ? when.day : day)];
}

export function applyDelete(appointment: Appointment, day: Day, scope: Scope): Appointment {
  if (scope === 'this' && appointment.event.repeat) {
    return { ...appointment, skipped: { ...appointment.skipped, [day]: true } };
  }
  return scope === 'all' || isFirstDate(appointment, day)
    ? { ...appointment, deleted: true }
    : endedBefore(appointment, day);
}

/** Takes back one delete, and nothing that has changed since. */
export function undoDelete(
  current: Appointment,
  before: Appointment,
  day: Day,
  scope: Scope,
): Appointment {
  const { deleted, skipped, event } = applyDelete(before, day, scope);
  if (deleted) return { ...current, deleted: false };
  if (skipped[day]) return { ...current, skipped: keep(current.skipped, (date) => date !== day) };
  if (!equal(current.event.repeat, event.repeat)) return current;
  return { ...current, event: { ...current.event, repeat: before.event.repeat } };
}

export function isEmptyEdit({ event, choices }: Edit): boolean {
  return Object.keys({ ...event, ...choices }).length === 0;
}

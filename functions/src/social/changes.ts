import { isDeepStrictEqual } from 'node:util';
import type { NoticeDoc } from '@/api/schemas/documents';
import { newAppointment, type Appointment, type EventFields } from '@/domain/appointment';
import { pointKey } from '@/domain/geo';
import { occurrenceOn, type Occurrence } from '@/domain/occurrences';
import { DEFAULT_SETTINGS, defaultChoices } from '@/domain/settings';
import type { Day } from '@/domain/time';

/** What a notice says about an appointment. */
export type News = Omit<
  Extract<NoticeDoc, { appointmentId: string }>,
  'appointmentId' | 'fromId' | 'fromName'
>;

type Shared = Pick<Appointment, 'event' | 'exceptions' | 'skipped'>;
type Details = Pick<EventFields, 'title' | 'place' | 'when'> & Partial<Pick<EventFields, 'repeat'>>;

/** A longer list from one write would bury the guest's other notifications. */
const MAX_NEWS_PER_WRITE = 5;

export function aboutWhole(
  kind: News['kind'],
  { title, place, when }: Details,
  changes: News['changes'] = [],
): News {
  return { kind, day: null, changes, title, place, when };
}

export const NO_LAST_DAY = '9999-12-31';

export function lastDayOf({ repeat }: EventFields): Day {
  return repeat?.until ?? NO_LAST_DAY;
}

export function newsOfRemoval(event: EventFields): News {
  return { ...aboutWhole('removed', event), day: event.repeat && lastDayOf(event) };
}

/** Everything that places it in time, apart from a series' last day. */
function timing({ when, repeat }: Details): unknown {
  return [when, repeat && { ...repeat, weekdays: new Set(repeat.weekdays), until: null }];
}

function differences(before: Details, after: Details): News['changes'] {
  const where = ({ place }: Details): string => `${pointKey(place)} ${place.name}`;
  return [
    ...(isDeepStrictEqual(timing(before), timing(after)) ? [] : ['time' as const]),
    ...(where(before) === where(after) ? [] : ['place' as const]),
  ];
}

function newsOfChange(before: Details, after: Details): News[] {
  const changes = differences(before, after);
  return changes.length > 0 ? [aboutWhole('changed', after, changes)] : [];
}

function occurrenceOf({ event, exceptions, skipped }: Shared, day: Day): Occurrence | undefined {
  const blank = newAppointment('', event, defaultChoices(DEFAULT_SETTINGS));
  return occurrenceOn({ ...blank, exceptions, skipped }, day);
}

function newsOfDays(before: Shared, after: Shared): News[] {
  const days = Object.keys({ ...before.exceptions, ...after.exceptions, ...after.skipped }).sort();
  return days.flatMap((day) => {
    const [was, is] = [occurrenceOf(before, day), occurrenceOf(after, day)];
    if (was && after.skipped[day]) return { ...aboutWhole('cancelled', was), day };
    return was && is ? newsOfChange(was, is).map((news) => ({ ...news, day })) : [];
  });
}

/** What guests must hear about an edit: a new time or place, or occurrences that are gone. */
export function newsOfEdit(before: Shared, after: Shared): News[] {
  const ofWhole = newsOfChange(before.event, after.event);
  const ofDays = newsOfDays(before, after).filter(
    ({ kind }) => kind === 'cancelled' || ofWhole.length === 0,
  );
  const [oldEnd, newEnd] = [lastDayOf(before.event), lastDayOf(after.event)];
  if (before.event.repeat && newEnd < oldEnd) {
    ofWhole.push({ ...aboutWhole('ended', after.event), day: newEnd });
  } else if (newEnd > oldEnd && ofWhole.length === 0) {
    ofWhole.push(aboutWhole('changed', after.event, ['time']));
  }
  return [...ofWhole, ...ofDays].slice(0, MAX_NEWS_PER_WRITE);
}

/** A series that takes over from another starts later by nature, which is no news. */
export function newsOfSplit(earlier: EventFields, later: EventFields): News[] {
  return newsOfChange({ ...earlier, when: { ...earlier.when, day: later.when.day } }, later);
}

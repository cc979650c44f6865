import { groupBy } from '../groupBy';
import { overlaps } from '../ics/instances';
import { DAY, dayOf, minuteOfDay, SEOUL, weekdayOf } from '../time';
import { addGroup, type Happening, type Pattern } from './items';
import type { Job } from './job';
import { keyFor } from './keys';
import { emptyBatch, type Batch, type SourceContext, type Window } from './source';

/** A series' last days do not show all its weekdays, so its recent past is read too. */
export const LOOK_BACK = 28 * DAY;

/** The phone lists instances, having applied the rules and exceptions itself. */
export interface PhoneInstance extends Happening {
  calendarId: string;
  /** The same for every instance of one event, and for no event on another phone. */
  identity: string;
  allDay: boolean;
  /** `plain` is every day or every week. `changed` is an instance edited apart from its series. */
  repeat: 'none' | 'plain' | 'other' | 'changed';
}

function patternOf(instances: PhoneInstance[], { to }: Window): Pattern | undefined {
  const regular = instances.filter(({ repeat }) => repeat === 'plain');
  // A series in a zone with summer time does not keep its hour in Seoul.
  if (new Set(regular.map(({ start }) => minuteOfDay(start, SEOUL))).size !== 1) return undefined;
  const last = regular[regular.length - 1].start;
  return {
    first: regular[0],
    zone: SEOUL,
    weekdays: regular.map(({ start }) => weekdayOf(dayOf(start, SEOUL))),
    until: last + 7 * DAY >= to ? null : dayOf(last, SEOUL),
  };
}

/** `calendarIds` are the calendars that were read, including those with nothing left in them. */
export function* batchFromPhone(
  calendarIds: string[],
  instances: PhoneInstance[],
  context: SourceContext,
): Job<Batch> {
  const events = groupBy(instances, ({ identity }) => identity);
  const batch = { ...emptyBatch(), covered: new Set(calendarIds) };
  let done = 0;
  for (const [identity, all] of events) {
    // On a day with both, the series' own instance keeps the date and the moved one stands alone.
    all.sort(
      (a, b) =>
        Number(a.repeat === 'changed') - Number(b.repeat === 'changed') || a.start - b.start,
    );
    const coming = all.filter((instance) => overlaps(instance, context.from, context.to));
    const happenings = coming.filter(({ allDay }) => !allDay);
    if (happenings.length < coming.length) batch.allDay++;
    const repeats = all.length > 1 || all[0].repeat !== 'none';
    const pattern = patternOf(
      all.filter(({ allDay }) => !allDay),
      context,
    );
    addGroup(
      batch,
      { key: keyFor(identity), origin: all[0].calendarId, repeats, pattern, happenings },
      context,
    );
    yield ++done / events.size;
  }
  return batch;
}

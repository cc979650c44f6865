import { firstRepeatDay } from '../occurrences';
import { dayOf, instantAt, shiftDay, type Instant } from '../time';
import { isOnline } from './locations';
import type { Link, PlaceMemory, SourceEvent } from './source';

/** The events that wait for one answer to "Where is this?". */
export interface Waiting {
  placeKey: string;
  /** The soonest of them, and when it next starts. */
  event: SourceEvent;
  start: Instant;
  count: number;
  hidden: boolean;
  /** Its source has a new location, and its alerts still lead to the old one. */
  moved: boolean;
}

/** A video call needs no trip, so nobody is asked for its place. */
export function isHidden({ location }: SourceEvent, memory: PlaceMemory | undefined): boolean {
  return memory?.hidden ?? isOnline(location);
}

export function nextStart(
  { when, repeat, skipped, exceptions }: SourceEvent,
  after: Instant,
): Instant | undefined {
  const startOf = ({ day, startMinute, zone }: typeof when): Instant =>
    instantAt(day, startMinute, zone);
  const starts = repeat
    ? Object.values(exceptions).flatMap((it) => (it.when ? startOf(it.when) : []))
    : [startOf(when)];
  if (repeat) {
    const today = dayOf(after, when.zone);
    let day = firstRepeatDay(repeat, when.day > today ? when.day : today);
    while (day && (skipped[day] || exceptions[day]?.when || startOf({ ...when, day }) < after)) {
      day = firstRepeatDay(repeat, shiftDay(day, 1));
    }
    if (day) starts.push(startOf({ ...when, day }));
  }
  return starts.filter((start) => start >= after).sort((a, b) => a - b)[0];
}

/** The locations without a place whose events start in `[from, to)`, soonest first. */
export function listWaiting(
  links: readonly Link[],
  recall: (placeKey: string) => PlaceMemory | undefined,
  from: Instant,
  to = Infinity,
): Waiting[] {
  const groups = new Map<string, Waiting>();
  for (const { needsPlace, placeKey, event, appointmentId } of links) {
    const start = needsPlace ? nextStart(event, from) : undefined;
    if (start === undefined || start >= to) continue;
    const group = groups.get(placeKey) ?? {
      placeKey,
      event,
      start,
      count: 0,
      hidden: isHidden(event, recall(placeKey)),
      moved: false,
    };
    groups.set(placeKey, group);
    group.count++;
    group.moved ||= appointmentId !== null;
    if (start < group.start) Object.assign(group, { event, start });
  }
  return [...groups.values()].sort((a, b) => a.start - b.start);
}

import { DAY, HOUR, MINUTE, type Instant } from '../time';
import type { IcsEvent, Rule, Series, Stamp, Wall } from './event';
import { expandRule, midnightOf } from './recurrence';

export interface Instance {
  /** The series' main event, or the change that applies to this instance. */
  event: IcsEvent;
  /** Where the series first put it, which names it however it is moved. */
  original: Wall;
  start: Instant;
  end: Instant;
}

/** A stamp on the clock of the series that it refers to. A bare date means that day's occurrence. */
function wallIn(main: IcsEvent, { wall, zone, isDate }: Stamp): Wall {
  const timeOfDay = main.start - midnightOf(main.start);
  if (main.allDay && zone?.name === 'UTC' && zone !== main.zone && wall % (15 * MINUTE) === 0) {
    // Outlook writes the author's midnight in UTC, which east of Greenwich is on the day before.
    return midnightOf(wall + 13 * HOUR) + timeOfDay;
  }
  if (isDate || main.allDay) return midnightOf(wall) + timeOfDay;
  return !zone || zone === main.zone ? wall : main.zone.toWall(zone.toInstant(wall));
}

/** Stands for "no end" in some files, and is too near the last date for zone arithmetic. */
const FOREVER = Date.UTC(9999, 0);

export function lastWall(main: IcsEvent, { until }: Rule): Wall {
  if (!until || until.wall >= FOREVER) return Infinity;
  return until.isDate ? until.wall + DAY - 1 : wallIn(main, until);
}

export function instanceAt(
  event: IcsEvent,
  wall: Wall,
  original = wall,
  length = event.length,
): Instance {
  const start = event.zone.toInstant(wall);
  const lastDay = length.days ? event.zone.toInstant(wall + length.days * DAY) : start;
  return { event, original, start, end: lastDay + length.milliseconds };
}

/** The newest change to each occurrence, by its original start. */
export function changesOf({ main, changes }: Series): Map<Wall, IcsEvent> {
  const newest = new Map<Wall, IcsEvent>();
  for (const change of changes) {
    if (!change.replaces) continue;
    const original = wallIn(main ?? change, change.replaces.start);
    const other = newest.get(original);
    if (!other || change.revision() >= other.revision()) newest.set(original, change);
  }
  return newest;
}

function exclusionTest(main: IcsEvent): (wall: Wall) => boolean {
  const walls = new Set(main.excluded.map((stamp) => wallIn(main, stamp)));
  const days = new Set(main.excluded.filter(({ isDate }) => isDate).map(({ wall }) => wall));
  return (wall) => walls.has(wall) || days.has(midnightOf(wall));
}

function unchangedInstances(
  main: IcsEvent,
  changes: Map<Wall, IcsEvent>,
  from: Instant,
  to: Instant,
): Instance[] {
  const shifts = [...changes]
    .filter(([, event]) => event.replaces?.andLater)
    .map(([since, event]) => ({
      since,
      event,
      by: main.zone.toWall(event.zone.toInstant(event.start)) - since,
    }))
    .sort((a, b) => b.since - a.since);
  const reach = [{ event: main, by: 0 }, ...shifts].reduce(
    (most, { event: { length }, by }) =>
      Math.max(most, Math.abs(by) + (length.days + 1) * DAY + length.milliseconds),
    0,
  );

  const lengths = new Map<Wall, IcsEvent['length'] | undefined>([[main.start, undefined]]);
  for (const rule of main.rules) {
    const last = Math.min(to + reach, lastWall(main, rule));
    for (const wall of expandRule(rule, main.start, from - reach, last))
      lengths.set(wall, undefined);
  }
  for (const { start, length } of main.added) lengths.set(wallIn(main, start), length);

  const found: Instance[] = [];
  lengths.forEach((length, wall) => {
    if (changes.has(wall)) return;
    const shift = shifts.find(({ since }) => since < wall);
    const event = shift ? { ...shift.event, zone: main.zone } : main;
    found.push(instanceAt(event, wall + (shift?.by ?? 0), wall, length));
  });
  return found;
}

export const repeats = ({ rules, added }: IcsEvent): boolean => rules.length + added.length > 0;

/** An event with no length counts at its start. */
export function overlaps(
  { start, end }: Pick<Instance, 'start' | 'end'>,
  from: Instant,
  to: Instant,
): boolean {
  return start < to && (end > from || start >= from);
}

/** A series' instances that overlap `[from, to)`, in order of start, without the cancelled ones. */
export function instancesBetween(series: Series, from: Instant, to: Instant): Instance[] {
  const { main } = series;
  if (main?.cancelled) return [];

  if (main && !repeats(main) && !series.changes.length && !main.excluded.length) {
    const only = instanceAt(main, main.start);
    return overlaps(only, from, to) ? [only] : [];
  }

  const changes = changesOf(series);
  const found = main ? unchangedInstances(main, changes, from, to) : [];
  changes.forEach((event, original) => found.push(instanceAt(event, event.start, original)));
  const isExcluded = main && exclusionTest(main);
  return found
    .filter(
      (instance) =>
        !instance.event.cancelled &&
        overlaps(instance, from, to) &&
        !isExcluded?.(instance.original),
    )
    .sort((a, b) => a.start - b.start);
}

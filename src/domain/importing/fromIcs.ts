import equal from 'fast-deep-equal';
import { newAppointment } from '../appointment';
import { unlessBroken, type IcsEvent, type Series } from '../ics/event';
import {
  changesOf,
  instanceAt,
  instancesBetween,
  lastWall,
  repeats,
  type Instance,
} from '../ics/instances';
import type { IcsFile } from '../ics/read';
import { expandRule, midnightOf, weekdayAt } from '../ics/recurrence';
import { locationOf } from '../ics/write';
import { namedZone } from '../ics/zones';
import { occurrenceOn, occurrencesBetween } from '../occurrences';
import { DAY, dayOf, SEOUL, type Instant } from '../time';
import { addBackup, addChanges, addGroup, type Happening, type Pattern } from './items';
import type { Job } from './job';
import { keyOfUid } from './keys';
import { placeAt, tidyLocation } from './locations';
import {
  backupSchema,
  emptyBatch,
  FILE_ORIGIN,
  type Backup,
  type Batch,
  type SourceContext,
  type Window,
} from './source';

const YEAR = 366 * DAY;
/** How far ahead a series' own changes and deleted dates are kept. */
const LONGEST_SERIES = 10 * YEAR;
const FURTHEST_EVENT = 100 * YEAR;

function happeningOf(
  { event, original, start, end }: Instance,
  main: IcsEvent | undefined,
  backup?: Backup,
): Happening {
  const located = event.location || !main ? event : main;
  const location = tidyLocation(located.location);
  const exported = backup && tidyLocation(locationOf(backup.event.place)) === location;
  // Other calendars keep our coordinates even when the user types a new location over them.
  const pinned =
    !backup && location && located.point ? placeAt(location, located.point) : undefined;
  return {
    title: event.title || (main?.title ?? ''),
    location,
    place: exported ? backup.event.place : pinned,
    start,
    end,
    original: (main ?? event).zone.toInstant(original),
  };
}

function patternOf({ main, changes }: Series, backup?: Backup): Pattern | undefined {
  if (!main?.zone.name || main.allDay || main.rules.length !== 1) return undefined;
  const [rule] = main.rules;
  const { freq, interval, count, until, weekStart, byDay, ...filters } = rule;
  const isPlain =
    (freq === 'DAILY' || freq === 'WEEKLY') &&
    interval === 1 &&
    !Object.values(filters).some(Boolean);
  if (!isPlain || changes.some(({ replaces }) => replaces?.andLater)) return undefined;

  // Neither UTC nor Seoul changes its clocks, and the editor should show the weekdays the user knows.
  const zone = main.zone.name === 'UTC' ? SEOUL : main.zone.name;
  const first = happeningOf(instanceAt(main, main.start), main, backup);
  const shift = weekdayAt(namedZone(zone).toWall(first.start)) - weekdayAt(main.start) + 7;
  const weekdays =
    byDay?.map(({ weekday }) => weekday) ??
    (freq === 'DAILY' ? [1, 2, 3, 4, 5, 6, 7] : [weekdayAt(main.start)]);
  const last = count
    ? (expandRule(
        rule,
        main.start,
        main.start,
        Math.min(lastWall(main, rule), main.start + 5 * LONGEST_SERIES),
      ).at(-1) ?? main.start)
    : main.start + midnightOf(lastWall(main, rule) - main.start);
  return {
    first,
    zone,
    weekdays: weekdays.map((weekday) => ((weekday - 1 + shift) % 7) + 1),
    until: Number.isFinite(last) ? dayOf(main.zone.toInstant(last), zone) : null,
  };
}

/** The appointment that `writeIcs` put into an event, if it is whole. */
function readBackup(record: string | undefined): Backup | undefined {
  try {
    return record ? backupSchema.parse(JSON.parse(record)) : undefined;
  } catch {
    return undefined;
  }
}

/** False once another calendar has edited the event, which leaves the exported record behind. */
function stillMatches(backup: Backup, series: Series, { from, to }: Window): boolean {
  const appointment = { ...newAppointment('', backup.event, backup.choices), ...backup };
  const single = backup.event.repeat ? undefined : occurrenceOn(appointment, backup.event.when.day);
  const ours = single ? [single] : occurrencesBetween([appointment], from, to);
  const theirs = instancesBetween(
    series,
    Math.min(from, single?.start ?? from),
    Math.max(to, single?.end ?? to),
  );
  const line = (start: Instant, end: Instant, ...texts: string[]): string =>
    `${start} ${end} ${texts.join().normalize('NFC').replace(/\s/g, '')}`;
  return equal(
    ours.map(({ start, end, title, place }) => line(start, end, title, locationOf(place))).sort(),
    theirs.map(({ start, end, event }) => line(start, end, event.title, event.location)).sort(),
  );
}

/** A series is read past the horizon as far as its last change, and a single event at any date. */
function readsUntil(
  { main, changes }: Series,
  pattern: Pattern | undefined,
  { from, to }: Window,
): Instant {
  if (!main || !repeats(main)) return from + FURTHEST_EVENT;
  if (!pattern) return to;
  const stamps = [
    ...main.excluded,
    ...main.added.map(({ start }) => start),
    ...changes.flatMap(({ replaces }) => replaces?.start ?? []),
  ];
  const walls = [
    ...stamps.map(({ wall }) => wall),
    ...changes.map(({ start }) => start),
    main.start,
  ];
  return Math.min(
    from + LONGEST_SERIES,
    walls.reduce((latest, wall) => Math.max(latest, wall + 2 * DAY), to),
  );
}

function addSeries(batch: Batch, series: Series, context: SourceContext): void {
  const { main, changes } = series;
  const backup = readBackup(main?.record);
  const group = {
    key: keyOfUid(series.uid),
    origin: FILE_ORIGIN,
    repeats: !main || repeats(main) || changes.length > 0,
    happenings: [],
    choices: backup?.choices,
  };
  if (backup && stillMatches(backup, series, context)) {
    return addBackup(batch, group, backup, tidyLocation(locationOf(backup.event.place)));
  }

  const pattern = patternOf(series, backup);
  const to = readsUntil(series, pattern, context);
  const instances = instancesBetween(series, context.from, to);
  const happenings = instances
    .filter(({ event }) => !event.allDay)
    .map((instance) => happeningOf(instance, main, backup));
  if (happenings.length < instances.length) batch.allDay++;
  else if (!instances.length && main && !main.cancelled && main.start < context.to) batch.past++;

  if (main) {
    batch.covered.add(group.key);
    return addGroup(batch, { ...group, pattern, happenings }, { ...context, to });
  }
  const cancelled = [...changesOf(series)]
    .filter(([, change]) => change.cancelled || change.allDay)
    .map(([original, change]) => change.zone.toInstant(original));
  addChanges(batch, { ...group, happenings }, cancelled, context);
}

export function* batchFromIcs(file: IcsFile, context: SourceContext): Job<Batch> {
  const batch = { ...emptyBatch(), broken: [...file.broken] };
  let done = 0;
  for (const series of file.series) {
    unlessBroken(
      () => series.main?.title ?? '',
      batch.broken,
      () => addSeries(batch, series, context),
    );
    yield ++done / file.series.length;
  }
  return batch;
}

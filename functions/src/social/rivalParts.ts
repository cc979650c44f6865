import type { Split } from '@/domain/seriesParts';
import { shiftDay, type Day } from '@/domain/time';
import { NO_LAST_DAY } from './changes';

/** One part of a series, with its owner's choices. These functions change it in place. */
export interface FlatPart {
  id: string;
  splitFrom: string | null;
  split?: Split;
  fields: Map<string, unknown>;
}

const UNTIL = 'event.until';
export const dayIn = (field: string): Day | undefined => /\.(\d{4}-\d\d-\d\d)$/.exec(field)?.[1];

function firstDay({ fields, split }: FlatPart): Day {
  const day = fields.get('event.day') as Day;
  return split && split.day < day ? split.day : day;
}

function lastDay(part: FlatPart): Day {
  const until = (part.fields.get(UNTIL) as Day | null) ?? NO_LAST_DAY;
  return part.fields.get('event.repeat') || until < firstDay(part) ? until : firstDay(part);
}

const holds = (part: FlatPart, day: Day): boolean => firstDay(part) <= day && day <= lastDay(part);
export const hasDays = (part: FlatPart): boolean => holds(part, firstDay(part));
const startsIn = (part: FlatPart, other: FlatPart): boolean =>
  hasDays(part) && holds(other, firstDay(part));
const knows = (part: FlatPart, other: FlatPart): boolean => !!part.split?.known.includes(other.id);
const follows = (part: FlatPart, other: FlatPart): boolean =>
  part.splitFrom === other.id || knows(part, other);
const wereMadeApart = (a: FlatPart, b: FlatPart): boolean => !follows(a, b) && !follows(b, a);
const areMerged = (...parts: FlatPart[]): boolean => parts.every(({ split }) => split?.merged);
const byFirstDay = (a: FlatPart, b: FlatPart): number => firstDay(a).localeCompare(firstDay(b));

function endBefore(part: FlatPart, next: FlatPart): void {
  if (startsIn(next, part)) part.fields.set(UNTIL, shiftDay(firstDay(next), -1));
}

/** The first day never changes hands, and neither does a date before it. */
function copy(from: FlatPart, to: FlatPart, isWanted: (field: string) => boolean): void {
  for (const [field, value] of from.fields) {
    const isPast = (dayIn(field) ?? NO_LAST_DAY) < firstDay(to);
    if (field !== 'event.day' && !isPast && isWanted(field)) to.fields.set(field, value);
  }
}

/** Gives the result of making the part's edit after hearing of its rivals. */
function replay(part: FlatPart, { edited }: Split, rivals: FlatPart[]): void {
  const before = rivals.filter((it) => firstDay(it) < firstDay(part));
  const after = rivals.slice(before.length);
  const source = before.at(-1);
  if (source) {
    const own = startsIn(part, source) ? edited : [...edited, UNTIL];
    copy(source, part, (field) => !own.includes(field));
    part.splitFrom = source.id;
  }
  for (const rival of before) endBefore(rival, part);
  for (const rival of after) {
    const isOnItsDays = (field: string): boolean =>
      rival === after.at(-1) || (field !== UNTIL && (dayIn(field) ?? '') <= lastDay(rival));
    copy(part, rival, (field) => edited.includes(field) && isOnItsDays(field));
    if (!part.fields.get('event.repeat'))
      rival.fields.set('event.day', part.fields.get('event.day'));
    endBefore(part, rival);
  }
  for (const it of [part, ...rivals]) {
    it.split = { day: firstDay(it), edited: [], known: [], ...it.split, merged: true };
  }
}

function rivalsOf(part: FlatPart, parts: FlatPart[]): FlatPart[] {
  const isMergedUnseen = (other: FlatPart): boolean => areMerged(other) && !knows(part, other);
  const rivals = parts
    .slice(0, parts.indexOf(part))
    .filter((other) => wereMadeApart(part, other) || isMergedUnseen(other))
    .filter((other) => startsIn(part, other) || startsIn(other, part));
  // A parent that was sent along with this part may since have taken in another phone's edit.
  const parent = parts.find((it) => it.id === part.splitFrom && isMergedUnseen(it) && hasDays(it));
  if (parent && !rivals.some((it) => startsIn(part, it))) rivals.push(parent);
  return rivals.sort(byFirstDay);
}

/**
 * Leaves each day to one part, where phones have split a series without hearing of each other.
 * Parts that one user chose to overlap stay as they are. `parts` are in order of arrival.
 */
export function settleRivals(parts: FlatPart[]): void {
  for (const part of parts) {
    if (!part.split || part.split.merged) continue;
    const rivals = rivalsOf(part, parts);
    if (rivals.length > 0) replay(part, part.split, rivals);
  }
  // A phone ends the earlier part with a write of its own, which can come after all of the above.
  for (const part of [...parts].reverse()) {
    const cutters = parts.filter(({ split }) => split && shiftDay(split.day, -1) === lastDay(part));
    for (const other of parts) {
      const keepsItsDay =
        byFirstDay(part, other) === 0 && parts.indexOf(part) <= parts.indexOf(other);
      const wasCutTooLate = cutters.some(
        (cutter) => cutter !== other && (wereMadeApart(cutter, other) || areMerged(cutter, other)),
      );
      if (!keepsItsDay && (wasCutTooLate || areMerged(part, other))) endBefore(part, other);
    }
  }
}

/**
 * Gives a new part what another phone had done to single dates of the series that it was cut from.
 * What either of the two has come to hold since the part arrived is its own.
 */
export function inheritDates<P extends FlatPart>(
  part: P,
  parts: P[],
  isUnwrittenSince: (it: P) => boolean,
): void {
  const parent = parts.find(({ id }) => id === part.splitFrom);
  const { split, fields } = part;
  if (!parent || !split || split.merged) return;
  copy(parent, part, (field) => {
    const day = dayIn(field) ?? '';
    if (day < split.day || split.edited.includes(field)) return false;
    return (
      (isUnwrittenSince(part) || !fields.has(field)) &&
      (isUnwrittenSince(parent) || !holds(parent, day))
    );
  });
}

/** Passes on what a phone wrote to a part, not knowing that those days had gone to another. */
export function passOn(part: FlatPart, parts: FlatPart[], written: string[]): void {
  const others = parts.filter((it) => it !== part && it.split);
  for (const field of written) {
    const day = dayIn(field);
    if (field === UNTIL || holds(part, day ?? firstDay(part))) continue;
    const hasOwn = (it: FlatPart): boolean =>
      !!day &&
      firstDay(it) <= day &&
      firstDay(it) > firstDay(part) &&
      !!it.split?.edited.includes(field);
    if (others.some(hasOwn)) continue;
    const heirs = others.filter((it) =>
      day ? holds(it, day) : hasDays(it) && byFirstDay(part, it) <= 0,
    );
    for (const heir of heirs) copy(part, heir, (it) => it === field);
    // So that a repeated trigger finds nothing to pass on. The rules let no deleted date go.
    if (day && heirs.length > 0 && !field.startsWith('skipped.')) part.fields.delete(field);
  }
}

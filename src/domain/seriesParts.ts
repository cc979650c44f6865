import equal from 'fast-deep-equal';
import { z } from 'zod';
import { appointmentSchema, daySchema, type Appointment } from './appointment';
import { shiftDay } from './time';

// "All following" cuts a series into parts, each a record that names the one before in `splitFrom`.

/** What the server needs to fit a new part among those that another phone made meanwhile. */
export const splitSchema = z.object({
  /** The first day that it took over. */
  day: daySchema,
  /** The fields, as `fieldsOf` names them, that its user set. It only inherited the rest. */
  edited: z.array(z.string()),
  /** The ids of the parts that its phone knew to be no rivals for its days. */
  known: z.array(z.string()),
  /** Set by the server on a part that it has fitted with another. */
  merged: z.boolean().optional(),
});
export type Split = z.infer<typeof splitSchema>;

export const partSchema = appointmentSchema.extend({
  /** Kept until the server has the part. */
  split: splitSchema.optional(),
  /** It came from another of the user's phones. */
  madeElsewhere: z.boolean().optional(),
});
export type Part = z.infer<typeof partSchema>;

const MAPS = ['exceptions', 'skipped', 'choices', 'dayChoices'] as const;
type Content = Partial<Pick<Appointment, 'event'> & Record<(typeof MAPS)[number], object>>;

/** Each value that an edit can set by itself. A part's first and last day stand apart. */
export function fieldsOf(content: Content): Map<string, unknown> {
  const fields = new Map<string, unknown>();
  for (const name of MAPS) {
    for (const [key, value] of Object.entries(content[name] ?? {}))
      fields.set(`${name}.${key}`, value);
  }
  if (!content.event) return fields;
  const { title, place, when, repeat } = content.event;
  const { day, ...time } = when;
  const { until = null, ...rule } = repeat ?? {};
  const event = { title, place, day, when: time, until, repeat: repeat && rule };
  for (const [key, value] of Object.entries(event)) fields.set(`event.${key}`, value);
  return fields;
}

export function changedFields(before: Content, after: Content): string[] {
  const [was, is] = [fieldsOf(before), fieldsOf(after)];
  return [...new Set([...was.keys(), ...is.keys()])].filter(
    (it) => !equal(was.get(it), is.get(it)),
  );
}

/** Notes an edit of a part that the server does not have yet. */
export function withEditNoted(before: Appointment, after: Part): Part {
  if (!after.split) return after;
  const edited = [...new Set([...after.split.edited, ...changedFields(before, after)])];
  return { ...after, split: { ...after.split, edited } };
}

/** True of a part that gave all its dates to another. */
export function holdsNothing({ event: { when, repeat } }: Pick<Appointment, 'event'>): boolean {
  return !!repeat?.until && repeat.until < when.day;
}

/** `splitFrom` is whatever its owner wrote, so it counts only within that owner's appointments. */
export function partsOfSeries(part: Appointment, records: readonly Appointment[]): Appointment[] {
  const owners = records.filter(({ invite }) => invite?.ownerId === part.invite?.ownerId);
  const links = owners.flatMap(({ id, splitFrom }) => (splitFrom ? [[id, splitFrom]] : []));
  const ids = new Set([part.id]);
  for (const id of ids) {
    for (const link of links) if (link.includes(id)) link.forEach((it) => ids.add(it));
  }
  return owners.filter(({ id }) => ids.has(id));
}

/** For the part that takes over from `whole`, which is now `ended` and has `unsent` edits. */
export function splitOf(
  whole: Part,
  ended: Appointment,
  unsent: string[],
  records: readonly Appointment[],
): Split {
  const { when, repeat } = whole.event;
  // Another phone's part can arrive before the end that it gave to this one.
  const isRival = ({ madeElsewhere, deleted, event }: Part): boolean =>
    !!madeElsewhere &&
    !deleted &&
    when.day < event.when.day &&
    event.when.day <= (repeat?.until ?? event.when.day);
  const isUnsent = ({ id }: Appointment): boolean => id === whole.id && !!whole.split;
  return {
    day: shiftDay(ended.event.repeat?.until ?? when.day, 1),
    edited: whole.split?.edited ?? unsent,
    known: partsOfSeries(whole, records).flatMap((part) =>
      isRival(part) || isUnsent(part) ? [] : part.id,
    ),
  };
}

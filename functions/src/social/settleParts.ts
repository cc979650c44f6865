import { isDeepStrictEqual } from 'node:util';
import type { DocumentSnapshot, Transaction } from 'firebase-admin/firestore';
import { appointmentDocSchema, paths, planDocSchema } from '@/api/schemas/documents';
import { fieldsOf } from '@/domain/seriesParts';
import { db, stamped } from '../store';
import { hasDays, inheritDates, passOn, settleRivals, type FlatPart } from './rivalParts';
import { continuationsOf } from './splits';

interface StoredPart extends FlatPart {
  shared: DocumentSnapshot;
  plan: DocumentSnapshot;
}

/** Every part of one series, in order of arrival. */
async function readSeries(
  transaction: Transaction,
  id: string,
  ownerId: string,
): Promise<DocumentSnapshot[]> {
  const found: DocumentSnapshot[] = [];
  const ids = new Set([id]);
  for (const next of ids) {
    const shared = await transaction.get(db().doc(paths.appointment(next)));
    if (shared.get('ownerId') === ownerId) {
      found.push(shared);
      if (shared.get('splitFrom')) ids.add(shared.get('splitFrom'));
    }
    const { docs } = await transaction.get(continuationsOf(next, ownerId).select());
    for (const later of docs) ids.add(later.id);
  }
  return found.sort((a, b) => (a.createTime! < b.createTime! ? -1 : 1));
}

async function readPart(
  transaction: Transaction,
  shared: DocumentSnapshot,
): Promise<StoredPart | undefined> {
  const { id } = shared;
  const appointment = appointmentDocSchema.safeParse(shared.data()).data;
  if (appointment?.deleted !== false) return undefined;
  const plan = await transaction.get(db().doc(paths.plan(appointment.ownerId, id)));
  const chosen = planDocSchema.safeParse(plan.data() ?? {}).data;
  if (!chosen) return undefined;
  const { splitFrom, split } = appointment;
  return {
    id,
    shared,
    plan,
    splitFrom,
    split: split && { ...split, edited: [...split.edited, ...(chosen.split?.edited ?? [])] },
    fields: fieldsOf({ ...appointment, ...chosen }),
  };
}

function documentsOf({
  splitFrom,
  split,
  fields,
  shared,
  plan,
}: StoredPart): Record<'shared' | 'plan', object> {
  const under = (name: string): Record<string, unknown> =>
    Object.fromEntries(
      [...fields].flatMap(([field, value]) =>
        field.startsWith(`${name}.`) ? [[field.slice(name.length + 1), value]] : [],
      ),
    );
  const { title, place, day, when, until, repeat } = under('event');
  return {
    shared: {
      event: {
        title,
        place,
        when: { ...(when as object), day },
        repeat: repeat && { ...repeat, until },
      },
      exceptions: under('exceptions'),
      skipped: under('skipped'),
      splitFrom,
      ...(split && { split: { ...split, edited: shared.get('split.edited') ?? [] } }),
    },
    plan: {
      choices: under('choices'),
      dayChoices: under('dayChoices'),
      ...(split?.merged && { split: { edited: plan.get('split.edited') ?? [], merged: true } }),
    },
  };
}

async function reviseSeries(
  id: string,
  ownerId: string,
  revise: (part: StoredPart, parts: StoredPart[]) => void,
): Promise<void> {
  await db().runTransaction(async (transaction) => {
    const series = await readSeries(transaction, id, ownerId);
    if (series.length < 2) return;
    const parts = (await Promise.all(series.map((it) => readPart(transaction, it)))).filter(
      (it) => !!it,
    );
    const before = parts.map(documentsOf);
    const written = parts.find((it) => it.id === id);
    if (written) revise(written, parts);

    for (const [index, part] of parts.entries()) {
      if (!hasDays(part) && !part.fields.get('event.repeat')) {
        const guestIds: string[] = part.shared.get('guestIds') ?? [];
        transaction.set(part.shared.ref, stamped({ ownerId, guestIds, deleted: true }));
        continue;
      }
      const after = documentsOf(part);
      for (const name of ['shared', 'plan'] as const) {
        const isNew = part[name].exists && !isDeepStrictEqual(before[index][name], after[name]);
        if (isNew) transaction.update(part[name].ref, stamped(after[name]));
      }
    }
  });
}

export function settleNewPart(id: string, ownerId: string): Promise<void> {
  return reviseSeries(id, ownerId, (part, parts) => {
    inheritDates(part, parts, ({ shared, plan }) =>
      [shared, plan].every(
        ({ updateTime }) => !updateTime || updateTime <= part.shared.createTime!,
      ),
    );
    settleRivals(parts);
  });
}

/** For a write from a phone that may not have heard how its series has been split since. */
export async function settleLateWrite(
  id: string,
  ownerId: string,
  written: string[],
): Promise<void> {
  if (written.length === 0) return;
  // Most appointments were never split, and need no transaction.
  const shared = await db().doc(paths.appointment(id)).get();
  if (shared.get('ownerId') !== ownerId || !shared.get('event.repeat')) return;
  if (!shared.get('splitFrom') && (await continuationsOf(id, ownerId).select().get()).empty) return;
  await reviseSeries(id, ownerId, (part, parts) => {
    settleRivals(parts);
    passOn(part, parts, written);
  });
}

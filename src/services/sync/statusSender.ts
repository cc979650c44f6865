import { paths } from '@/api/schemas/documents';
import { isAttending } from '@/domain/appointment';
import { groupBy } from '@/domain/groupBy';
import { occurrenceOn, splitOccurrenceId } from '@/domain/occurrences';
import type { Progress } from '@/domain/status';
import { DAY } from '@/domain/time';
import type { Appointments } from '../appointments/appointments';
import type { Statuses } from '../appointments/statuses';
import type { Identify } from '../auth/identify';
import type { Base } from '../base';
import { coalesce } from '../serial';
import type { Row } from '../storage/row';
import { sharedDocIn } from './appointmentMapping';
import { changesOf, withoutMarks } from './copies';
import type { Mirror } from './mirror';
import { allFinished, type Writer } from './writer';

/** All that friends learn of the user's progress. */
const PUBLIC = /^(status|statusAt|start|eta)$/;

interface Parts {
  appointments: Appointments;
  statuses: Statuses;
  copies: Mirror['copies'];
  identify: Identify;
  writer: Writer;
}

/** Sends the user's status in shared appointments. It waits for no feed and no other write. */
interface StatusSender {
  send(): Promise<void>;
  countUnsent(): number;
}

export function createStatusSender({ platform: { clock } }: Base, parts: Parts): StatusSender {
  const { appointments, statuses, copies, identify, writer } = parts;
  const appointmentOf = ({ value }: Row<Progress>): string =>
    splitOccurrenceId(value.occurrenceId).appointmentId;

  /** Ticking off a thing to bring also starts a record, which is no news to anyone. */
  function isNews(row: Row<Progress>): boolean {
    const { status, eta, start } = row.value;
    if (start < clock.now() - DAY) return false;
    return (row.sent || status !== 'idle' || eta !== null) && changesOf(row, PUBLIC).length > 0;
  }
  const news = (): Row<Progress>[] =>
    [...statuses.table.store.getState().rows.values()].filter(isNews);

  function hasAudience({ value }: Row<Progress>): boolean {
    const { appointmentId: id, originalDay } = splitOccurrenceId(value.occurrenceId);
    const appointment = appointments.table.get(id);
    const occurrence = appointment && occurrenceOn(appointment, originalDay);
    if (occurrence?.id !== value.occurrenceId || occurrence.end <= clock.now()) return false;
    return (
      isAttending(occurrence.appointment) && !!sharedDocIn(copies.get(id), id)?.guestIds.length
    );
  }

  async function send(row: Row<Progress>): Promise<void> {
    if (!hasAudience(row)) return;
    const { occurrenceId: id, status, statusAt, start, eta } = row.value;
    const { appointmentId, originalDay: day } = splitOccurrenceId(id);
    const path = paths.participant(appointmentId, (await identify()).uid);
    const write = { path, fields: { status, statusAt, start, eta, day } };
    if (writer.wasRefused(write)) return;
    const revise = (how: (current: Row<Progress>) => Row<Progress>): Promise<void> =>
      statuses.table.reviseRows([id], (rows) => {
        const current = rows.get(id);
        return current ? [[id, how(current)]] : [];
      });
    await revise((current) => ({ ...current, sent: true }));
    if (await writer.put(write)) await revise((it) => withoutMarks(it, changesOf(row, PUBLIC)));
  }

  return {
    countUnsent: () => news().filter(hasAudience).length,
    send: coalesce(() =>
      allFinished(
        [...groupBy(news(), appointmentOf)].map(async ([id, rows]) => {
          await Promise.all([appointments.table.fetch(id), copies.fetch(id)]);
          // A series has one status for all its dates, so its latest goes last.
          for (const row of rows.sort((a, b) => a.value.statusAt - b.value.statusAt))
            await send(row);
        }),
      ),
    ),
  };
}

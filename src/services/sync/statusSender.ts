import { paths } from '@/api/schemas/documents';
import { isAttending } from '@/domain/appointment';
import { occurrenceOn, splitOccurrenceId } from '@/domain/occurrences';
import type { Progress } from '@/domain/status';
import { DAY, type Instant } from '@/domain/time';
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

/** Ticking off a thing to bring also starts a record, which is no news to anyone. */
function isNews(row: Row<Progress>, now: Instant): boolean {
  const { status, eta, start } = row.value;
  if (start < now - DAY) return false;
  return (row.sent || status !== 'idle' || eta !== null) && changesOf(row, PUBLIC).length > 0;
}

/** Sends the user's status in shared appointments. It waits for no feed and no other write. */
export function createStatusSender({ platform }: Base, parts: Parts): () => Promise<void> {
  const { appointments, statuses, copies, identify, writer } = parts;

  const revise = (id: string, how: (row: Row<Progress>) => Row<Progress>): Promise<void> =>
    statuses.table.reviseRows([id], (rows) => {
      const row = rows.get(id);
      return row ? [[id, how(row)]] : [];
    });

  async function hasAudience(appointmentId: string, day: string): Promise<boolean> {
    const appointment = await appointments.table.fetch(appointmentId);
    const occurrence = appointment && isAttending(appointment) && occurrenceOn(appointment, day);
    if (!occurrence || occurrence.originalDay !== day) return false;
    if (occurrence.end <= platform.clock.now()) return false;
    return !!sharedDocIn(await copies.fetch(appointmentId), appointmentId)?.guestIds.length;
  }

  async function send(row: Row<Progress>): Promise<void> {
    const { occurrenceId, status, statusAt, start, eta } = row.value;
    const { appointmentId, originalDay: day } = splitOccurrenceId(occurrenceId);
    if (!(await hasAudience(appointmentId, day))) return;
    const path = paths.participant(appointmentId, (await identify()).uid);
    const write = { path, fields: { status, statusAt, start, eta, day } };
    if (writer.wasRefused(write)) return;
    await revise(occurrenceId, (current) => ({ ...current, sent: true }));
    if (!(await writer.put(write))) return;
    await revise(occurrenceId, (current) => withoutMarks(current, changesOf(row, PUBLIC)));
  }

  return coalesce(async () => {
    const news = [...statuses.table.store.getState().rows.values()].filter((row) =>
      isNews(row, platform.clock.now()),
    );
    // A series has one status for all its dates, so its latest goes last.
    const lanes = new Map<string, Promise<void>>();
    for (const row of news.sort((a, b) => a.value.statusAt - b.value.statusAt)) {
      const { appointmentId } = splitOccurrenceId(row.value.occurrenceId);
      lanes.set(appointmentId, lanes.get(appointmentId)?.then(() => send(row)) ?? send(row));
    }
    await allFinished([...lanes.values()]);
  });
}

import { z } from 'zod';
import { noticeDocSchema, paths, type NoticeDoc } from '@/api/schemas/documents';
import { dayLink, detailLink } from '@/domain/links';
import { occurrenceOn } from '@/domain/occurrences';
import { HOUR, instantAt, MINUTE } from '@/domain/time';
import type { Message } from '../alerts/messages';
import type { Tray } from '../alerts/tray';
import type { Appointments } from '../appointments/appointments';
import type { Base } from '../base';
import { appointmentIdOf } from '../sync/appointmentMapping';
import type { Sync } from '../sync/sync';
import { FRIENDS_LINK, invitationLink } from './links';
import { noticeText } from './noticeText';
import { nextOccurrence } from './sharing';

const REMEMBERED = 100;
/** After weeks away, more would bury the alerts. */
const SHOWN_AT_ONCE = 10;
/** A notice and its appointment come on different feeds, so the notice can be first. */
const WAIT_FOR_APPOINTMENT = HOUR;

const heardSchema = z.object({ id: z.string(), notice: noticeDocSchema, at: z.number() });
type Heard = z.infer<typeof heardSchema>;

interface Parts {
  sync: Sync;
  appointments: Appointments;
  tray: Tray;
}

/** Turns the server's notices into notifications, each once. */
export function showNotices(base: Base, { sync, appointments, tray }: Parts): void {
  const { clock } = base.platform;
  const listOf = <T>(name: string, item: z.ZodType<T>) =>
    base.db.cell<T[]>({ name, schema: z.array(item), initial: [], isCache: true });
  const seen = listOf('shownNotices', z.string());
  const early = listOf('earlyNotices', heardSchema);

  const messageOf = (notice: NoticeDoc, link: string): Message => ({
    ...noticeText(notice, base.words.getState()),
    link,
    channel: 'updates',
  });

  /** Nothing, for an appointment that is over or that the user has declined. */
  async function messageFor(notice: NoticeDoc): Promise<Message | 'early' | undefined> {
    const now = clock.now();
    if (!('appointmentId' in notice)) return messageOf(notice, FRIENDS_LINK);
    if (notice.kind === 'cancelled' || notice.kind === 'ended') return messageOf(notice, dayLink());
    if (notice.kind === 'removed') {
      const { day, startMinute, durationMinutes, zone } = notice.when;
      const end = instantAt(notice.day ?? day, startMinute, zone) + durationMinutes * MINUTE;
      return end > now ? messageOf(notice, dayLink()) : undefined;
    }
    const appointment = await appointments.table.fetch(notice.appointmentId);
    if (!appointment) return 'early';
    const answer = appointment.invite?.state;
    const occurrence = notice.day
      ? occurrenceOn(appointment, notice.day)
      : nextOccurrence(appointment, now);
    if (answer === 'declined' || !occurrence || occurrence.end <= now) return undefined;
    const { title, place, when } = occurrence;
    const link = answer === 'pending' ? invitationLink(appointment.id) : detailLink(occurrence.id);
    return messageOf({ ...notice, title, place, when }, link);
  }

  // A host who deletes their account leaves nothing on the server that a notice could name.
  sync.connection.onDocs(async (docs) => {
    for (const { path } of docs.filter(({ data }) => data.ownerId === '')) {
      const lost = await appointments.table.fetch(appointmentIdOf(path) ?? '');
      const next = lost && nextOccurrence(lost, clock.now());
      if (!lost?.invite || !next) continue;
      const { title, place, when } = next;
      const about = { appointmentId: lost.id, fromId: '', fromName: lost.invite.ownerName };
      const notice: NoticeDoc = {
        kind: 'cancelled',
        day: null,
        changes: [],
        title,
        place,
        when,
        ...about,
      };
      await base.track(tray.post(`notice/${lost.id}`, messageOf(notice, dayLink())));
    }
  }, 'first');

  sync.connection.onDocs(async (docs, { uid }) => {
    const folder = `${paths.notices(uid)}/`;
    const fresh = docs
      .filter(({ path }) => path.startsWith(folder))
      .map(({ path, data }) => ({
        id: path.slice(folder.length),
        notice: noticeDocSchema.parse(data),
        at: clock.now(),
      }))
      .filter(({ id }) => !seen.get().includes(id));

    const waiting: Heard[] = [];
    const due = new Map<string, Message>();
    for (const heard of [...early.get(), ...fresh]) {
      if (clock.now() - heard.at > WAIT_FOR_APPOINTMENT) continue;
      const message = await messageFor(heard.notice);
      if (message === 'early') waiting.push(heard);
      else if (message) due.set(`notice/${heard.id}`, message);
    }
    for (const shown of [...due].slice(-SHOWN_AT_ONCE)) await base.track(tray.post(...shown));
    if (waiting.length + early.get().length > 0)
      await early.update(() => waiting.slice(-SHOWN_AT_ONCE));
    if (fresh.length > 0)
      await seen.update((ids) => [...ids, ...fresh.map(({ id }) => id)].slice(-REMEMBERED));
  });
}

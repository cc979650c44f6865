import { z } from 'zod';
import { noticeDocSchema, paths, type NoticeDoc } from '@/api/schemas/documents';
import { dayLink, detailLink } from '@/domain/links';
import { occurrenceOn } from '@/domain/occurrences';
import type { Message } from '../alerts/messages';
import type { Tray } from '../alerts/tray';
import type { Appointments } from '../appointments/appointments';
import type { Base } from '../base';
import type { Sync } from '../sync/sync';
import { FRIENDS_LINK, invitationLink } from './links';
import { noticeText } from './noticeText';
import { nextOccurrence } from './sharing';

const REMEMBERED = 100;
/** After weeks away, more would bury the alerts. */
const SHOWN_AT_ONCE = 10;

interface Parts {
  sync: Sync;
  appointments: Appointments;
  tray: Tray;
}

/** Turns the server's notices into notifications, each once. */
export function showNotices(base: Base, { sync, appointments, tray }: Parts): void {
  const shown = base.db.cell<string[]>({
    name: 'shownNotices',
    schema: z.array(z.string()),
    initial: [],
    isCache: true,
  });

  /** Nothing, for an appointment that is over or that the user is no longer in. */
  async function messageFor(notice: NoticeDoc): Promise<Omit<Message, 'channel'> | undefined> {
    const words = base.words.getState();
    if (!('appointmentId' in notice)) return { ...noticeText(notice, words), link: FRIENDS_LINK };
    if (notice.kind === 'cancelled' || notice.kind === 'ended') {
      return { ...noticeText(notice, words), link: dayLink() };
    }
    const now = base.platform.clock.now();
    const appointment = await appointments.table.fetch(notice.appointmentId);
    if (!appointment || appointment.invite?.state === 'declined') return undefined;
    const occurrence = notice.day
      ? occurrenceOn(appointment, notice.day)
      : nextOccurrence(appointment, now);
    if (!occurrence || occurrence.end <= now) return undefined;
    const { title, place, when } = occurrence;
    const isOpen = appointment.invite?.state === 'pending';
    return {
      ...noticeText({ ...notice, title, place, when }, words),
      link: isOpen ? invitationLink(appointment.id) : detailLink(occurrence.id),
    };
  }

  sync.connection.onDocs(async (docs, { uid }, isBacklog) => {
    const folder = `${paths.notices(uid)}/`;
    const fresh = docs
      .filter(({ path }) => path.startsWith(folder))
      .map(({ path, data }) => ({ id: path.slice(folder.length), data }))
      .filter(({ id }) => !shown.get().includes(id));
    if (fresh.length === 0) return;
    for (const { id, data } of isBacklog ? [] : fresh.slice(-SHOWN_AT_ONCE)) {
      const notice = noticeDocSchema.safeParse(data).data;
      const message = notice && (await messageFor(notice));
      if (message) await base.track(tray.post(`notice/${id}`, { ...message, channel: 'updates' }));
    }
    await shown.update((ids) => [...ids, ...fresh.map(({ id }) => id)].slice(-REMEMBERED));
  });
}

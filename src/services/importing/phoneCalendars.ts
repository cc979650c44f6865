import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { batchFromPhone, LOOK_BACK, type PhoneInstance } from '@/domain/importing/fromPhone';
import { partOf, type Job } from '@/domain/importing/job';
import { ImportRefusal } from '@/domain/importing/limits';
import { tidyLocation } from '@/domain/importing/locations';
import type { Batch, SourceContext } from '@/domain/importing/source';
import { derived } from '@/stores/derived';
import type { Base } from '../base';
import { runJob, type Watch } from './pacing';
import type { PhoneCalendar, PhoneEvent } from './platform';

export interface PhoneCalendars {
  /** The ids of the calendars that are read again whenever the app opens. */
  followed: StoreApi<string[]>;
  follow(ids: string[]): Promise<void>;
  /** Asks for access if need be. */
  list(): Promise<PhoneCalendar[]>;
  read(ids: string[], context: SourceContext, watch?: Watch): Promise<Batch>;
}

function repeatOf({
  isDetached,
  originalId,
  recurrenceRule: rule,
}: PhoneEvent): PhoneInstance['repeat'] {
  if (isDetached || originalId) return 'changed';
  if (!rule) return 'none';
  return /^(daily|weekly)$/i.test(rule.frequency ?? '') && (rule.interval || 1) === 1
    ? 'plain'
    : 'other';
}

// Each property of a listed event is a call into native code, so this is sliced like a file.
function* readEvents(
  calendars: Map<string, PhoneEvent[]>,
  phoneId: string,
  context: SourceContext,
): Job<Batch> {
  const total = [...calendars.values()].reduce((sum, events) => sum + events.length, 0);
  const instances: PhoneInstance[] = [];
  for (const [calendarId, events] of calendars) {
    for (const event of events) {
      yield instances.length / total / 2;
      const start = new Date(event.startDate).getTime();
      if (event.status === 'canceled' || Number.isNaN(start)) continue;
      const repeat = repeatOf(event);
      const movedFrom = repeat === 'changed' && event.originalStartDate;
      instances.push({
        calendarId,
        identity: `${phoneId}/${event.originalId || event.id}`,
        title: event.title ?? '',
        location: tidyLocation(event.location ?? ''),
        start,
        end: new Date(event.endDate).getTime() || start,
        original: movedFrom ? new Date(movedFrom).getTime() : start,
        allDay: event.allDay,
        repeat,
      });
    }
  }
  return yield* partOf(batchFromPhone([...calendars.keys()], instances, context), 0.5, 1);
}

export function createPhoneCalendars({ db, platform }: Base): PhoneCalendars {
  const { calendar, crypto } = platform;
  const cell = db.cell({
    name: 'phoneCalendars',
    // Android numbers events from 1 on every phone, so `phoneId` keeps one account's phones apart.
    schema: z.object({ phoneId: z.string(), followed: z.array(z.string()) }),
    initial: { phoneId: '', followed: [] },
  });
  // Android lists no events for a calendar that is hidden in its own app.
  const readable = async (): Promise<PhoneCalendar[]> =>
    (await calendar.getCalendars()).filter(({ isVisible }) => isVisible !== false);

  return {
    followed: derived([cell.table.store], () => cell.get().followed),
    follow: (followed) => cell.update((current) => ({ ...current, followed })),
    async list() {
      if (!(await calendar.requestCalendarPermissions()).granted) throw new ImportRefusal('denied');
      return (await readable()).map(({ id, title, color }) => ({ id, title, color }));
    },
    async read(ids, context, watch) {
      await cell.update((current) => ({
        ...current,
        phoneId: current.phoneId || crypto.randomUUID(),
      }));
      const calendars = new Map<string, PhoneEvent[]>();
      // A calendar that is missing, as while its account is signed out, is not an emptied one.
      for (const { id } of await readable()) {
        if (!ids.includes(id)) continue;
        calendars.set(
          id,
          await calendar.listEvents([id], new Date(context.from - LOOK_BACK), new Date(context.to)),
        );
      }
      return runJob(readEvents(calendars, cell.get().phoneId, context), watch);
    },
  };
}

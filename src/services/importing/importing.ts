import { createStore, type StoreApi } from 'zustand/vanilla';
import { isAttending } from '@/domain/appointment';
import { readIcs } from '@/domain/ics/read';
import { writeIcs } from '@/domain/ics/write';
import { batchFromIcs } from '@/domain/importing/fromIcs';
import { checkFileSize, ImportRefusal, MAX_IMPORTED_EVENTS } from '@/domain/importing/limits';
import type { Step } from '@/domain/importing/plan';
import type { Batch } from '@/domain/importing/source';
import { dayOf } from '@/domain/time';
import type { Appointments } from '../appointments/appointments';
import type { RecentPlaces } from '../appointments/recentPlaces';
import type { Base } from '../base';
import { coalesce } from '../serial';
import { createLedger, type Ledger } from './ledger';
import { runJob, stretch, type Watch } from './pacing';
import { createPhoneCalendars, type PhoneCalendars } from './phoneCalendars';
import { createPlaceMatching, type PlaceMatching } from './placeMatching';
import type { PickedFile } from './platform';

/** What an import would do. No appointment changes until it is applied. */
export interface Preview {
  batch: Batch;
  steps: Step[];
  /** The phone's calendars that it was read from, if it is not a file's. */
  calendarIds?: string[];
}

export interface Importing
  extends Pick<Ledger, 'links' | 'places' | 'load'>, Pick<PlaceMatching, 'decide'> {
  calendars: Omit<PhoneCalendars, 'read'>;
  /** The file that the user last chose, on its way to the preview. */
  picked: StoreApi<{ file?: PickedFile }>;
  previewFile(file: PickedFile, watch?: Watch): Promise<Preview>;
  previewCalendars(ids: string[], watch?: Watch): Promise<Preview>;
  /** With `restore`, events that the user deleted here come back. */
  apply(
    preview: Preview,
    options?: Pick<Watch, 'onProgress'> & { restore?: boolean },
  ): Promise<Step[]>;
  /** Opens the share sheet with an .ics file. False when there is nothing to export. */
  exportFile(): Promise<boolean>;
}

export function createImporting(
  base: Base,
  { table }: Appointments,
  recentPlaces: RecentPlaces,
): Importing {
  const { db, device, platform, toasts, track, words } = base;
  const { clock } = platform;
  const ledger = createLedger(base, table);
  const calendars = createPhoneCalendars(base);
  const { lookUp, matchWaiting, decide } = createPlaceMatching(base, ledger, recentPlaces);

  async function preview(batch: Batch, watch: Watch): Promise<Preview> {
    const unplaced = batch.items
      .filter(({ place }) => !place)
      .map((item) => ({ ...item, appointmentId: null, needsPlace: true }));
    await lookUp(unplaced, stretch(watch, 0.6, 0.9));
    return { batch, steps: await ledger.plan(batch, stretch(watch, 0.9, 1)) };
  }

  const readFollowed = coalesce(async () => {
    const ids = calendars.followed.getState();
    if (ids.length === 0 || !(await platform.calendar.getCalendarPermissions()).granted) return;
    try {
      const batch = await calendars.read(ids, await ledger.context());
      await ledger.commit(() => batch);
    } catch (error) {
      if (!(error instanceof ImportRefusal)) throw error;
      toasts.getState().show({
        text: words.getState().t('importing.calendarsTooFull', { events: MAX_IMPORTED_EVENTS }),
      });
    }
  });
  function catchUp(): void {
    if (!device.getState().active || db.state.getState().phase !== 'open') return;
    // Far-off links stay unread until one that is near shows that there is something to look up.
    const hasWaiting = (): boolean =>
      ledger.links.values().some(({ needsPlace, event }) => needsPlace && event.location);
    void track(readFollowed().then(() => (hasWaiting() ? matchWaiting() : undefined)));
  }
  db.state.subscribe(({ phase }, before) => phase !== before.phase && catchUp());
  device.subscribe(
    ({ active, online }, before) =>
      (active !== before.active || (online && !before.online)) && catchUp(),
  );

  return {
    links: ledger.links,
    places: ledger.places,
    load: ledger.load,
    calendars,
    decide,
    picked: createStore(() => ({})),
    async previewFile(file, watch = {}) {
      checkFileSize(file.size);
      const bytes = new Uint8Array(await file.arrayBuffer());
      const read = await runJob(readIcs(bytes, clock.zone()), stretch(watch, 0, 0.4));
      return preview(
        await runJob(batchFromIcs(read, await ledger.context()), stretch(watch, 0.4, 0.6)),
        watch,
      );
    },
    async previewCalendars(calendarIds, watch = {}) {
      const batch = await calendars.read(
        calendarIds,
        await ledger.context(),
        stretch(watch, 0, 0.6),
      );
      return { ...(await preview(batch, watch)), calendarIds };
    },
    async apply({ batch, calendarIds }, options) {
      if (calendarIds) await calendars.follow(calendarIds);
      const steps = await ledger.commit(() => batch, options);
      void track(matchWaiting());
      return steps;
    },
    async exportFile() {
      await table.loadAll();
      if (!table.values().some(isAttending)) return false;
      const text = await runJob(writeIcs(table.values(), clock.now()));
      await platform.files.share({
        name: `seulseul-${dayOf(clock.now(), clock.zone())}.ics`,
        mimeType: 'text/calendar',
        text,
      });
      return true;
    },
  };
}

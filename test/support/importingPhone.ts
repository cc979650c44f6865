import { ApiError } from '@/api/client';
import { isAttending } from '@/domain/appointment';
import { listWaiting } from '@/domain/importing/waiting';
import { occurrencesBetween } from '@/domain/occurrences';
import { DAY, seoulIso } from '@/domain/time';
import { createCore } from '@/services/core';
import type { Preview } from '@/services/importing/importing';
import { stationPlace } from '../../dev/demo/drafts';
import { SimulatedPhone } from '../../dev/phone/phone';

const STATIONS = ['강남', '신촌', '잠실'].map((name) => ({
  ...stationPlace(name),
  kind: 'station',
}));

export const fileOf = (content: BlobPart) => new File([content], 'calendar.ics');

/** The app on a simulated phone, with a place search that always answers with three stations. */
export async function importingPhone() {
  const searches: string[] = [];
  let exported = '';
  const phone = new SimulatedPhone({
    permissions: { notifications: 'granted', calendar: 'granted' },
    user: { savesFile: async ({ text }) => void (exported = text) },
    launch(platform) {
      const core = createCore(platform);
      core.api.call = async (name, data, answer) => {
        if (name !== 'places') throw new ApiError('UNREACHABLE');
        searches.push((data as { query: string }).query);
        return answer.parse({ places: STATIONS });
      };
      return core;
    },
  });
  await phone.open().settings.change({ home: stationPlace('신림') });
  const core = () => phone.app!;
  const appointments = () => core().appointments.table.values().filter(isAttending);
  const occurrences = (days = 21) =>
    occurrencesBetween(appointments(), phone.clock.now(), phone.clock.now() + days * DAY);
  async function apply(preview: Preview, restore = false) {
    const steps = await core().importing.apply(preview, { restore });
    await phone.settled();
    return steps.flatMap(({ outcome }) => outcome ?? []);
  }

  return {
    phone,
    core,
    searches,
    appointments,
    occurrences,
    apply,
    /** `03-09 15:00 Title` for each coming occurrence. */
    agenda: (days?: number) =>
      occurrences(days).map(
        ({ start, title }) => `${seoulIso(start).slice(5, 16).replace('T', ' ')} ${title}`,
      ),
    waiting: () =>
      listWaiting(
        core().importing.links.values(),
        (key) => core().importing.places.get(key),
        phone.clock.now(),
      ),
    importFile: async (content: BlobPart, restore?: boolean) =>
      apply(await core().importing.previewFile(fileOf(content)), restore),
    exportFile: () =>
      core()
        .importing.exportFile()
        .then(() => exported),
    async restart() {
      await phone.settled();
      phone.kill();
      phone.open();
      await phone.settled();
      await core().appointments.table.loadAll();
    },
  };
}

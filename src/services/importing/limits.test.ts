import { beforeEach, expect, it, vi } from 'vitest';
import { shiftDay } from '@/domain/time';
import { calendar, meeting } from '../../../test/support/icsText';
import { fileOf, importingPhone } from '../../../test/support/importingPhone';

let app: Awaited<ReturnType<typeof importingPhone>>;
beforeEach(async () => void (app = await importingPhone()));

it('refuses a file over 20 MB without reading it', async () => {
  const arrayBuffer = vi.fn();
  await expect(
    app.core().importing.previewFile({ name: 'big.ics', size: 21 * 2 ** 20, arrayBuffer }),
  ).rejects.toThrow('tooLarge');
  expect(arrayBuffer).not.toHaveBeenCalled();
});

it('refuses a small file that repeats into too many events', async () => {
  const hourly = ['A', 'B', 'C'].map((title) =>
    meeting(title, '20270309T1500', '', 'RRULE:FREQ=HOURLY'),
  );
  await expect(app.importFile(calendar(...hourly))).rejects.toThrow('tooMany');
});

const day = (index) => shiftDay('2027-04-01', index).replaceAll('-', '');
const file = calendar(
  ...Array.from({ length: 300 }, (_, index) =>
    meeting(`E${index}`, `${day(index)}T1500`, '강남역'),
  ),
);

it('writes no more once the data has been erased', async () => {
  const preview = await app.core().importing.previewFile(fileOf(file));
  const stop = app.core().importing.links.store.subscribe(() => {
    stop();
    void app.core().db.erase();
  });
  await app.apply(preview);
  expect(app.appointments()).toEqual([]);
});

it('finishes an import that the disk interrupted, with no doubles', async () => {
  const preview = await app.core().importing.previewFile(fileOf(file));
  const onProgress = (share) => void (app.phone.disk.failWrites = share > 0.5);
  await expect(app.core().importing.apply(preview, { onProgress })).rejects.toThrow('unwritable');
  app.phone.disk.failWrites = false;
  await app.restart();
  await app.importFile(file);
  expect(app.appointments()).toHaveLength(300);
});

import fc from 'fast-check';
import ICAL from 'ical.js';
import { beforeEach, expect, it } from 'vitest';
import { newAppointment } from '@/domain/appointment';
import { readIcs } from '@/domain/ics/read';
import { writeIcs } from '@/domain/ics/write';
import { batchFromIcs } from '@/domain/importing/fromIcs';
import { finish } from '@/domain/importing/job';
import { backupSchema, windowAt } from '@/domain/importing/source';
import { DEFAULT_SETTINGS, defaultChoices } from '@/domain/settings';
import { SEOUL, shiftDay } from '@/domain/time';
import { draftFrom, stationPlace } from '../../../dev/demo/drafts';
import { importingPhone } from '../../../test/support/importingPhone';

let app: Awaited<ReturnType<typeof importingPhone>>;
const contents = (phone) =>
  phone
    .appointments()
    .map(({ id, savedAt, ...rest }) => rest)
    .sort((a, b) => a.event.title.localeCompare(b.event.title));

beforeEach(async () => {
  app = await importingPhone();
  const { appointments, settings } = app.core();
  const add = (sketch) =>
    appointments.create(draftFrom({ place: '강남', start: '09:00', ...sketch }, settings.get()));
  await add({ title: 'Last year', day: '2026-05-01' });
  await add({
    title: '저녁; 민지, 지훈',
    day: '2027-04-10',
    level: 'L4',
    mode: 'car',
    bring: ['선물'],
  });
  await add({
    title: 'Work',
    day: '2027-03-06',
    repeat: { rule: 'weekdays', until: '2027-05-31', skipHolidays: true },
  });
  const [first, second] = app.occurrences();
  await appointments.remove(first, 'this');
  await appointments.edit(
    second,
    {
      event: { place: stationPlace('잠실'), when: { ...second.when, startMinute: 600 } },
      choices: { level: 'L1' },
    },
    'this',
  );
});

it('gives the same appointments on a new phone, however often it is imported', async () => {
  const other = await importingPhone();
  const file = await app.exportFile();
  await other.importFile(file);
  await other.importFile(file);
  expect(contents(other)).toEqual(contents(app));
  expect(other.searches).toEqual([]);
  expect(await app.importFile(await other.exportFile())).toEqual([
    'unchanged',
    'unchanged',
    'unchanged',
  ]);
});

it('does not undo an edit made after the export', async () => {
  const file = await app.exportFile();
  app.phone.clock.advance(60_000);
  await app
    .core()
    .appointments.edit(
      app.occurrences()[2],
      { event: { title: 'New job' }, choices: {} },
      'following',
    );
  const edited = contents(app);
  await app.importFile(file);
  expect(contents(app)).toEqual(edited);
});

it('takes a time changed in another calendar, with the exported place and choices', async () => {
  const other = await importingPhone();
  await other.importFile((await app.exportFile()).replace('20270410T090000', '20270410T080000'));
  expect(other.appointments().find(({ choices }) => choices.level === 'L4')?.event).toMatchObject({
    place: stationPlace('강남'),
    when: { startMinute: 480 },
  });
});

it('gives another calendar the same times, in a zone with summer time too', async () => {
  const draft = draftFrom(
    {
      title: 'Abroad',
      place: '강남',
      day: '2027-03-11',
      start: '09:00',
      repeat: { rule: 'daily', until: '2027-04-05' },
    },
    DEFAULT_SETTINGS,
  );
  draft.event.when.zone = 'Europe/London';
  await app.core().appointments.create(draft);
  const events = new ICAL.Component(ICAL.parse(await app.exportFile())).getAllSubcomponents(
    'vevent',
  );
  const starts = [];
  const uid = (it) => it.getFirstPropertyValue('uid');
  for (const main of events.filter((it) => !it.hasProperty('recurrence-id'))) {
    const event = new ICAL.Event(main, {
      exceptions: events.filter((it) => it !== main && uid(it) === uid(main)),
    });
    for (let dates = event.iterator(), next; (next = dates.next());) {
      starts.push(event.getOccurrenceDetails(next).startDate.toUnixTime() * 1000);
    }
  }
  expect(starts.filter((start) => start > app.phone.clock.now()).sort()).toEqual(
    app.occurrences(100).map(({ start }) => start),
  );
});

it('reads back any appointment whole', () => {
  const now = app.phone.clock.now();
  const text = fc
    .string({ unit: fc.constantFrom(...'a가😀 ,;:"\\nN\n^'), maxLength: 25, size: 'max' })
    .map((it) => `x${it}x`);
  const day = fc.nat(300).map((offset) => shiftDay('2027-01-01', offset));
  const when = fc.record({
    day,
    startMinute: fc.nat(1439),
    durationMinutes: fc.integer({ min: 1, max: 4000 }),
    zone: fc.constantFrom(SEOUL, 'America/New_York', 'UTC'),
  });
  const place = fc.record({
    name: text,
    address: text,
    lat: fc.constant(37.5),
    lng: fc.constant(127),
  });
  const repeat = fc.record({
    rule: fc.constantFrom('daily', 'weekdays', 'weekly'),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    until: fc.constantFrom(null, '2027-12-31'),
    skipHolidays: fc.boolean(),
  });
  const changes = fc.dictionary(day, fc.record({ title: text, place, when }, { requiredKeys: [] }));
  fc.assert(
    fc.property(
      fc.record({ title: text, place, when, repeat: fc.option(repeat, { freq: 2 }) }),
      changes,
      fc.dictionary(day, fc.constant(true)),
      (event, exceptions, skipped) => {
        const appointment = {
          ...newAppointment('a', event, defaultChoices(DEFAULT_SETTINGS)),
          exceptions,
          skipped,
        };
        const file = finish(readIcs(Buffer.from(finish(writeIcs([appointment], now))), SEOUL));
        const { items } = finish(
          batchFromIcs(file, { ...windowAt(now, SEOUL), untitled: '', lastSeen: () => undefined }),
        );
        expect(items.map(({ backup }) => backup)).toEqual([backupSchema.parse(appointment)]);
      },
    ),
    { seed: 5, numRuns: 60 },
  );
});

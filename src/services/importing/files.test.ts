import { beforeEach, describe, expect, it } from 'vitest';
import { DAY } from '@/domain/time';
import { draftFrom, stationPlace } from '../../../dev/demo/drafts';
import { calendar, meeting, vevent } from '../../../test/support/icsText';
import { fileOf, importingPhone } from '../../../test/support/importingPhone';

let app: Awaited<ReturnType<typeof importingPhone>>;
beforeEach(async () => void (app = await importingPhone()));

const lunch = (start = '20270309T1500', location = '강남역', ...more) =>
  calendar(meeting('Lunch', start, location, ...more));
const weekly = (time = '0900', ...more) =>
  meeting('Class', `20270301T${time}`, '신촌역', 'RRULE:FREQ=WEEKLY;BYDAY=MO,WE;COUNT=6', ...more);
const changed = (day, start, location = '신촌역', ...more) =>
  meeting('Class', start, location, `RECURRENCE-ID;TZID=Asia/Seoul:${day}T090000`, ...more);

it('moves an imported event to its new time, with its level and three alerts', async () => {
  await app.importFile(lunch());
  await app.core().appointments.choose(app.occurrences()[0], { level: 'L3', mode: 'car' }, 'all');
  expect(await app.importFile(lunch('20270309T1600'))).toEqual(['updated']);
  expect(app.agenda()).toEqual(['03-09 16:00 Lunch']);
  expect(app.appointments()[0].choices).toMatchObject({ level: 'L3', mode: 'car' });
  expect(app.phone.state.pending).toHaveLength(3);
  expect(app.searches).toEqual(['강남역']);
});

it('restores a character that a fold has cut in two', async () => {
  const bytes = Buffer.from(calendar(meeting('회의', '20270309T1500', '강남역')));
  const cut = bytes.lastIndexOf('회의') + 1;
  await app.importFile(new Blob([bytes.subarray(0, cut), '\r\n ', bytes.subarray(cut)]));
  expect(app.agenda()).toEqual(['03-09 15:00 회의']);
});

it('reads a Windows zone name, and reports a broken event while the rest arrive', async () => {
  const outlook = vevent(
    'UID:1',
    'SUMMARY:Review',
    'LOCATION:강남역',
    'DTSTART;TZID=Pacific Standard Time:20270309T170000',
  );
  const preview = await app
    .core()
    .importing.previewFile(fileOf(calendar(meeting('Bad', '20271399T1500', ''), outlook)));
  expect(preview.batch.broken).toEqual([{ title: 'Bad', fault: 'time' }]);
  expect(app.agenda()).toEqual([]);
  await Promise.all([app.apply(preview), app.apply(preview)]);
  expect(app.agenda()).toEqual(['03-10 10:00 Review']);
});

it('imports a timetable with no UID and floating times once, in local time', async () => {
  const timetable = calendar(
    vevent(
      'SUMMARY:미적분',
      'LOCATION:신촌역',
      'DTSTART:20270302T103000',
      'RRULE:FREQ=WEEKLY;UNTIL=20270323',
    ),
  );
  await app.importFile(timetable);
  expect(await app.importFile(timetable)).toEqual(['unchanged']);
  expect(app.agenda()).toEqual(['03-16 10:30 미적분', '03-23 10:30 미적분']);
});

it('leaves out all-day and past events, and counts them', async () => {
  const { batch } = await app
    .core()
    .importing.previewFile(
      fileOf(
        calendar(vevent('DTSTART;VALUE=DATE:20270310'), meeting('Old', '20270301T1500', '강남역')),
      ),
    );
  expect(batch).toMatchObject({ items: [], allDay: 1, past: 1 });
});

it('gives two users who import one file different ids', async () => {
  const other = await importingPhone();
  await Promise.all([app.importFile(lunch()), other.importFile(lunch())]);
  expect(app.appointments()[0].id).not.toBe(other.appointments()[0].id);
});

describe('importing again', () => {
  it("keeps the user's edits to what the source has not changed", async () => {
    await app.importFile(lunch());
    await app
      .core()
      .appointments.edit(
        app.occurrences()[0],
        { event: { title: 'Mine', place: stationPlace('잠실') }, choices: {} },
        'all',
      );
    await app.importFile(lunch('20270309T1600'));
    expect(app.agenda()).toEqual(['03-09 16:00 Mine']);
    expect(app.occurrences()[0].place.name).toBe('잠실역');
  });

  it('respects a delete, unless asked to bring it back', async () => {
    await app.importFile(lunch());
    await app.core().appointments.remove(app.occurrences()[0], 'all');
    app.phone.clock.advance(60_000);
    await app.restart();
    expect(await app.importFile(lunch('20270309T1600'))).toEqual(['deleted']);
    expect(await app.importFile(lunch(), true)).toEqual(['added']);
  });

  it('keeps deleted dates and a shortened end when the series moves', async () => {
    await app.importFile(calendar(weekly()));
    await app.core().appointments.remove(app.occurrences()[2], 'following');
    await app.core().appointments.remove(app.occurrences()[0], 'this');
    await app.importFile(calendar(weekly('1000').replace('COUNT=6', 'COUNT=9')));
    expect(app.agenda()).toEqual(['03-15 10:00 Class']);
  });

  it('removes a cancelled event, and not one that the file merely lacks', async () => {
    await app.importFile(
      calendar(
        meeting('A', '20270310T1500', '강남역'),
        meeting('Lunch', '20270309T1500', '강남역'),
      ),
    );
    expect(await app.importFile(lunch(undefined, undefined, 'STATUS:CANCELLED'))).toEqual([
      'removed',
    ]);
    expect(app.agenda()).toEqual(['03-10 15:00 A']);
  });

  it('knows an event whose UID has changed, or that the user typed in', async () => {
    await app
      .core()
      .appointments.create(
        draftFrom(
          { title: 'Lunch', place: '강남', day: '2027-03-09', start: '15:00' },
          app.core().settings.get(),
        ),
      );
    const file = calendar(
      weekly(),
      meeting('Lunch', '20270309T1500', '강남역'),
      meeting('Club', '20270311T1500', '동방'),
    );
    await app.importFile(file);
    await app.importFile(file.replaceAll('UID:', 'UID:new-'));
    expect(app.appointments()).toHaveLength(2);
    expect(app.waiting()).toMatchObject([{ count: 1 }]);
  });

  it("updates what the user's other phone imported", async () => {
    const other = await importingPhone();
    await other.importFile(lunch());
    const [synced] = other.appointments();
    await app.core().appointments.table.update(synced.id, () => synced);
    await app.importFile(lunch('20270309T1600'));
    expect(app.agenda()).toEqual(['03-09 16:00 Lunch']);
  });
});

describe('repeats', () => {
  it('keeps moved, deleted and relocated dates', async () => {
    await app.importFile(
      calendar(
        weekly('0900', 'EXDATE:20270310T000000Z'),
        changed('20270315', '20270316T1100'),
        changed('20270317', '20270317T0900', '잠실역'),
      ),
    );
    expect(app.agenda()).toEqual(['03-16 11:00 Class', '03-17 09:00 Class']);
    expect(app.occurrences().map(({ place }) => place.name)).toEqual(['신촌역', '잠실역']);
  });

  it('brings back a date that the source restores', async () => {
    await app.importFile(calendar(weekly('0900', 'EXDATE:20270310T000000Z')));
    await app.importFile(calendar(weekly()));
    await app.importFile(calendar(weekly()));
    expect(app.agenda()).toEqual(['03-10 09:00 Class', '03-15 09:00 Class', '03-17 09:00 Class']);
  });

  it('applies an emailed change or cancellation to its one date', async () => {
    await app.importFile(calendar(weekly()));
    await app.importFile(calendar(changed('20270315', '20270315T1300')));
    await app.importFile(calendar('METHOD:CANCEL', changed('20270310', '20270310T0900')));
    expect(app.agenda()).toEqual(['03-15 13:00 Class', '03-17 09:00 Class']);
  });

  it("shows a rule written in UTC on Seoul's weekdays", async () => {
    await app.importFile(
      calendar(
        vevent(
          'SUMMARY:Run',
          'LOCATION:강남역',
          'DTSTART:20270307T220000Z',
          'RRULE:FREQ=WEEKLY;BYDAY=SU',
        ),
      ),
    );
    expect(app.appointments()[0].event).toMatchObject({
      when: { startMinute: 420, zone: 'Asia/Seoul' },
      repeat: { weekdays: [1] },
    });
  });

  it('takes other rules a year ahead, and gives later dates the same choices', async () => {
    const monthly = lunch('20270320T1500', '강남역', 'RRULE:FREQ=MONTHLY');
    expect(await app.importFile(monthly)).toHaveLength(12);
    app.phone.clock.advance(DAY);
    await app.core().appointments.choose(app.occurrences()[0], { level: 'L4' }, 'all');
    app.phone.clock.advance(20 * DAY);
    await app.importFile(monthly);
    expect(app.occurrences(400).at(-1)).toMatchObject({
      when: { day: '2028-03-20' },
      choices: { level: 'L4' },
    });
  });

  it('leaves no doubles when a weekly event becomes fortnightly', async () => {
    await app.importFile(lunch(undefined, undefined, 'RRULE:FREQ=WEEKLY'));
    await app.importFile(lunch(undefined, undefined, 'RRULE:FREQ=WEEKLY;INTERVAL=2'));
    expect(app.agenda()).toEqual(['03-09 15:00 Lunch', '03-23 15:00 Lunch']);
  });
});

describe('places', () => {
  it('keeps events with an unknown place waiting, and remembers the answer', async () => {
    await app.importFile(
      calendar(
        meeting('B', '20270311T1500', '동방'),
        meeting('A', '20270310T1500', '동 방'),
        meeting('Call', '20270312T1500', 'https://zoom.us/j/1'),
      ),
    );
    await app.restart();
    expect(app.agenda()).toEqual([]);
    expect(app.searches).toEqual(['동 방']);
    expect(app.waiting()).toMatchObject([{ count: 2, hidden: false }, { hidden: true }]);
    await app
      .core()
      .importing.decide(app.waiting()[0].placeKey, { place: stationPlace('신촌'), hidden: false });
    expect(app.agenda()).toEqual(['03-10 15:00 A', '03-11 15:00 B']);
    expect(await app.importFile(lunch(undefined, '동방'))).toEqual(['added']);
  });

  it('looks places up once back online, soonest first', async () => {
    app.phone.setAirplane(true);
    await app.importFile(
      calendar(meeting('B', '20270311T1500', '잠실역'), meeting('A', '20270310T1500', '강남역')),
    );
    app.phone.setAirplane(false);
    await app.phone.settled();
    expect(app.searches).toEqual(['강남역', '잠실역']);
    expect(app.agenda()).toHaveLength(2);
  });

  it('follows a new location, or asks about it', async () => {
    await app.importFile(lunch());
    await app.importFile(lunch(undefined, '잠실역'));
    expect(app.occurrences()[0].place.name).toBe('잠실역');
    await app.importFile(lunch(undefined, '새 사무실'));
    expect(app.waiting()).toMatchObject([{ moved: true }]);
  });
});

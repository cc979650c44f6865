import { beforeEach, expect, it } from 'vitest';
import { DAY, HOUR, shiftDay } from '@/domain/time';
import { calendar, meeting } from '../../../test/support/icsText';
import { importingPhone } from '../../../test/support/importingPhone';

let app: Awaited<ReturnType<typeof importingPhone>>;
beforeEach(async () => void (app = await importingPhone()));

function event(id, day, time, more = {}) {
  const start = Date.parse(`${day}T${time}+09:00`);
  return {
    id,
    title: id,
    location: '강남역',
    startDate: new Date(start).toISOString(),
    endDate: new Date(start + HOUR).toISOString(),
    ...more,
  };
}
const wednesdays = (weeks, interval = 1) =>
  Array.from({ length: weeks }, (_, week) =>
    event('Gym', shiftDay('2027-03-03', 7 * interval * week), '19:00', {
      recurrenceRule: { frequency: 'weekly', interval },
    }),
  );

const hold = (...events) =>
  app.phone.change({ calendars: [{ id: 'work', title: 'Work', events }] });
async function follow(...events) {
  hold(...events);
  return app.apply(await app.core().importing.previewCalendars(['work']));
}
async function reopen() {
  app.phone.leave();
  app.phone.open();
  await app.phone.settled();
}

it('follows additions, moves and deletions each time the app opens', async () => {
  await follow(
    event('A', '2027-03-10', '15:00'),
    event('B', '2027-03-11', '15:00'),
    event('Trip', '2027-03-12', '09:00', { allDay: true }),
  );
  await app.core().appointments.choose(app.occurrences()[0], { level: 'L3' }, 'all');
  hold(
    event('A', '2027-03-12', '16:00'),
    event('C', '2027-03-13', '10:00'),
    event('D', '2027-03-14', '10:00', { status: 'canceled' }),
  );
  await app.restart();
  expect(app.agenda()).toEqual(['03-12 16:00 A', '03-13 10:00 C']);
  expect(app.occurrences()[0].choices.level).toBe('L3');
});

it('makes one series of a weekly event, which the passing weeks leave untouched', async () => {
  await follow(...wednesdays(80));
  const [series] = app.appointments();
  expect(series.event.repeat).toMatchObject({ rule: 'weekly', weekdays: [3], until: null });
  for (let visit = 0; visit < 8; visit++) {
    app.phone.clock.advance(6 * DAY);
    await reopen();
    expect(app.appointments()).toEqual([series]);
  }
});

it.each([
  ['iOS', { id: 'Gym', isDetached: true, originalStartDate: '2027-03-17T10:00:00Z' }],
  ['Android', { id: '77', originalId: 'Gym' }],
])("follows a series' moved and deleted dates as %s lists them", async (_, detached) => {
  const [past, , , fourth] = wednesdays(4);
  await follow(...wednesdays(4));
  hold(past, event('Gym', '2027-03-18', '20:00', detached), fourth);
  await reopen();
  expect(app.agenda()).toEqual(['03-18 20:00 Gym', '03-24 19:00 Gym']);
});

it('takes a fortnightly event date by date', async () => {
  expect(await follow(...wednesdays(3, 2))).toEqual(['added', 'added']);
});

it('ends a deleted series today, and keeps its past', async () => {
  await follow(...wednesdays(80));
  app.phone.clock.advance(10 * DAY);
  hold();
  await reopen();
  expect(app.agenda()).toEqual([]);
  expect(app.appointments()[0].event.when.day).toBe('2027-03-10');
});

it('deletes nothing when a calendar is hidden or missing, or access is withdrawn', async () => {
  await follow(event('A', '2027-03-10', '15:00'));
  app.phone.change({ calendars: [{ id: 'work', title: 'Work', isVisible: false, events: [] }] });
  await reopen();
  app.phone.change({ calendars: [] });
  await reopen();
  app.phone.setPermission('calendar', 'denied');
  await reopen();
  expect(app.agenda()).toEqual(['03-10 15:00 A']);
});

it('does not bring back what the user deleted', async () => {
  await follow(event('A', '2027-03-10', '15:00'));
  await app.core().appointments.remove(app.occurrences()[0], 'all');
  app.phone.clock.advance(HOUR);
  await app.restart();
  expect(app.agenda()).toEqual([]);
});

it('keeps one appointment for an event that came from a file too', async () => {
  await app.importFile(calendar(meeting('A', '20270310T1500', '강남역')));
  await follow(event('A', '2027-03-10', '15:00'));
  hold(event('A', '2027-03-10', '17:00'));
  await reopen();
  expect(app.agenda()).toEqual(['03-10 17:00 A']);
});

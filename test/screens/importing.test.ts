import { dayLink } from '@/domain/links';
import { calendar, meeting, vevent } from '../support/icsText';
import { tour } from './support/tour';

tour('Files', { home: '신림' }, async (visitor) => {
  const { phone, page, sample, stop, tap, toggle, type, tab, whileCallsTo } = visitor;
  const { long, coffee, nowhere, names, stations } = sample;
  /** `content` is the file's text, or its size. */
  async function pickFile(button: string, content: string | number) {
    await page.evaluate((it) => {
      const file = new File([typeof it === 'number' ? new ArrayBuffer(it) : it], 'calendar.ics');
      window.simulator!.phone.user.picksFile = async () => file;
    }, content);
    await tap(button);
  }
  const file = calendar(
    meeting(sample.meeting, '20270309T1500', stations.other, 'RRULE:FREQ=WEEKLY'),
    meeting(long, '20270310T1900', nowhere),
    meeting(coffee, '20270311T1000', ''),
    meeting(names[0], '20279999T1900', ''),
    meeting(names[1], '20260101T1900', ''),
    vevent(`SUMMARY:${names[2]}`, 'DTSTART;VALUE=DATE:20270312'),
  );

  await tab('Settings');
  await tap('importing.export');
  await stop('export-nothing', 'importing.nothingToExport');
  await pickFile('importing.fromFile', 'hello');
  await stop('import-not-calendar', 'importing.problem.notCalendar.title');
  await pickFile('importing.otherFile', 21 * 2 ** 20);
  await stop('import-too-large', 'importing.problem.tooLarge.title');
  await pickFile('importing.otherFile', calendar());
  await stop('import-nothing', 'importing.preview.nothingTitle');
  await tap('common.close');

  await whileCallsTo('places', 'stall', async () => {
    await pickFile('importing.fromFile', calendar(meeting(coffee, '20270311T1000', names[3])));
    await stop('import-reading', 'importing.reading');
    await tap('common.back');
  });
  await pickFile('importing.fromFile', file);
  await stop('import-preview', 'importing.preview.title');
  await tap('importing.preview.import');
  await stop('import-done', 'importing.done.title');
  await tap('common.done');
  await Promise.all([page.waitForEvent('download'), tap('importing.export')]);
  await stop('settings-waiting', 'importing.waiting.title');

  await tab('Today');
  await stop('today-waiting', 'importing.waiting.open');
  await tap('importing.waiting.open');
  await stop('waiting', 'importing.waiting.intro');
  await tap('importing.waiting.hideFor', { title: coffee });
  await tap('importing.waiting.chooseFor', { title: long });
  await type('places.search', stations.other);
  await tap(stations.other);
  await stop('waiting-empty', 'importing.waiting.emptyTitle');
  await tap('importing.waiting.showHidden', { count: 1 });
  await stop('waiting-hidden', 'importing.waiting.noLocation');
  await tap('common.back');

  await phone.openUrl(dayLink('2027-03-10'));
  await tap(`${long},`);
  await tap('detail.delete');
  await tab('Settings');
  await pickFile('importing.fromFile', file);
  await toggle('switch', 'importing.preview.restore');
  await stop('import-again', 'importing.preview.restore');
});

tour(
  "The phone's calendars",
  { home: '신림', calendars: [], permissions: { calendar: 'denied' } },
  async (visitor) => {
    const { phone, sample, stop, tap, toggle, tab } = visitor;
    const event = {
      id: 'review',
      title: sample.long,
      location: sample.stations.other,
      startDate: '2027-03-10T15:00+09:00',
      endDate: '2027-03-10T16:00+09:00',
    };
    const setEvents = (events: (typeof event)[]) =>
      phone.simulate(
        (simulator, calendars) => simulator.phone.change({ calendars }),
        sample.calendars.map((title, index) => ({
          id: `${index}`,
          title,
          events: index ? [] : events,
        })),
      );

    await tab('Settings');
    await tap('importing.fromPhone');
    await stop('calendars-denied', 'importing.problem.denied.title');
    await phone.setPermission('calendar', 'granted');
    await stop('calendars-none', 'importing.calendars.noneTitle');
    await tap('common.back');
    await setEvents([event]);
    await tap('importing.fromPhone');
    await toggle('switch', sample.calendars[0]);
    await stop('calendars', 'importing.calendars.intro');
    await tap('importing.calendars.next');
    await stop('calendars-preview', 'importing.outcome.added');
    await tap('importing.preview.import');
    await stop('calendars-done', 'importing.done.text');
    await tap('common.done');

    await phone.leave();
    await setEvents([{ ...event, location: sample.nowhere }]);
    await phone.open();
    await tap('importing.waiting.title');
    await stop('waiting-moved', 'importing.waiting.moved');
    await tap('common.back');
    await phone.setPermission('calendar', 'denied');
    await stop('calendars-paused', 'importing.followingPaused');
    await phone.setPermission('calendar', 'granted');
    await tap('importing.fromPhone');
    await toggle('switch', sample.calendars[0]);
    await stop('calendars-stop', 'importing.calendars.stop');
    await tap('importing.calendars.stop');
    await stop('calendars-stopped', 'importing.calendars.stopped');
  },
);

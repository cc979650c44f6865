import { DAY, MINUTE } from '@/domain/time';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

/** Six mornings on which getting ready took longer than planned. */
const slowMornings = (now: number) =>
  [44, 38, 47, 41, 52, 43].map((minutes, index) => {
    const start = now - (index + 1) * DAY;
    const [moving, arrived] = [start - 40 * MINUTE, start + (minutes - 45) * MINUTE];
    return {
      occurrenceId: `morning${index}@2027-03-01`,
      start,
      status: 'arrived' as const,
      statusAt: arrived,
      eta: null,
      reachedAt: { preparing: moving - minutes * MINUTE, moving, arrived },
      level: 'L2' as const,
      plannedPrepMinutes: 30,
      packed: [],
    };
  });

tour('Settings', { home: LONG_PLACE, os: 'android' }, async (visitor) => {
  const { phone, sample, stop, tap, toggle, pick, type, tab, whileCallsTo } = visitor;
  await tab('Settings');
  await stop('settings', 'settings.usualTravel');
  await pick('common.mode.car');
  await tap('common.home');
  await type('places.search', sample.stations.home);
  await stop('settings-home', 'places.results');
  await tap(sample.stations.home);
  await type('settings.arriveEarly', '300');
  await stop('settings-too-many', 'settings.tooMany', { max: 60, value: 0 });
  await type('settings.arriveEarly', '10');
  await toggle('switch', 'settings.autoStatus');
  await stop('settings-auto-status', 'settings.autoStatusWhy');
  await tap('settings.autoStatusAgree');

  await tap('settings.check.title');
  await tap('settings.check.send');
  await stop('alert-check', 'settings.check.none');
  await phone.setPermission('notifications', 'denied');
  await phone.setPermission('backgroundLocation', 'denied');
  await stop('alert-check-blocked', 'alerts.blocked');
  await phone.setPermission('notifications', 'granted');
  await tap('common.back');

  await whileCallsTo('sources', 'fail', async () => {
    await whileCallsTo('sources', 'stall', async () => {
      await tap('settings.sources');
      await stop('sources-loading', 'settings.inTheApp');
    });
    await stop('sources-failed', 'settings.sourcesOffline');
  });
  await tap('common.retry');
  await stop('sources', 'settings.travelData');
  await tap('common.back');

  await tap('pace.title');
  await stop('pace-empty', 'pace.emptyTitle');
  await phone.core(
    ({ statuses }, mornings) =>
      Promise.all(mornings.map((it) => statuses.table.update(it.occurrenceId, () => it))),
    slowMornings(await phone.now()),
  );
  await stop('pace', 'pace.chart');
  await tap('common.back');
  await tab('Today');
  await stop('today-pace', 'pace.use', { minutes: 44 });
  await tap('pace.use', { minutes: 44 });
  await tab('Settings');
  await tap('account.erase.solo.action');
  await stop('erase-solo', 'account.erase.solo.text');
  await tap('account.erase.confirm');
  await stop('erased', 'account.erase.solo.done');
});

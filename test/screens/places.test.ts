import { MAX_LINE_LENGTH } from '@/domain/quickAdd/parse';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

/** The phone looks for its position until the returned function makes it give up. */
function stallLocating() {
  const { location } = window.simulator!.phone.app!.platform;
  const { getCurrentPositionAsync } = location;
  const { promise, reject } = Promise.withResolvers<never>();
  location.getCurrentPositionAsync = () => promise;
  return () => {
    Object.assign(location, { getCurrentPositionAsync });
    reject(new Error('No signal'));
  };
}

tour('Place search', { home: '신림', permissions: { location: 'denied' } }, async (visitor) => {
  const { phone, page, sample, stop, tap, type, whileCallsTo } = visitor;
  await phone.core((core, place) => core.recentPlaces.remember(place), LONG_PLACE);
  await tap('common.addAppointment');
  await tap('editor.choosePlace');
  await stop('search', 'places.recent');
  await tap('places.current');
  await stop('search-location-off', 'places.locationDenied');

  await whileCallsTo('places', 'stall', async () => {
    await type('places.search', sample.stations.home);
    await stop('search-loading', 'editor.where');
  });
  await type('places.search', sample.nowhere);
  await stop('search-nothing', 'places.nothingTitle', { query: sample.nowhere });
  await tap('places.ownName', { name: sample.nowhere });
  await whileCallsTo('places', 'fail', async () => {
    await type('places.search', sample.stations.other);
    await stop('search-failed', 'places.failed');
  });
  await tap('common.retry');
  await stop('search-nearby', 'places.results');
  await tap('common.cancel');
  await phone.setAirplane(true);
  await stop('search-offline', 'places.offline');
  await phone.setPermission('location', 'granted');
  const failToLocate = await page.evaluateHandle(stallLocating);
  await tap('places.current');
  await stop('search-locating', 'places.locating');
  await failToLocate.evaluate((it) => it());
  await stop('search-location-failed', 'places.locationFailed');
  await tap('places.current');
  await stop('editor-offline', 'places.unnamedPosition');
});

tour('Quick add', { home: '신림' }, async ({ phone, sample, stop, sees, tap, type }) => {
  await tap('today.planSomething');
  await type('quickAdd.label', sample.lines.guess);
  await sees('editor.ownMinutes');
  await stop('quick-add-guess', 'quickAdd.guess', { value: '19:00' });
  await type('quickAdd.label', sample.lines.lost);
  await stop('quick-add-not-found', 'quickAdd.choosePlace');
  await type('quickAdd.label', sample.long.repeat(10));
  await stop('quick-add-too-long', 'quickAdd.tooLong', { length: MAX_LINE_LENGTH });
  await tap('quickAdd.clear');
  await phone.setAirplane(true);
  await type('quickAdd.label', sample.lines.offline);
  await stop('quick-add-offline', 'quickAdd.choosePlace');
  await phone.setAirplane(false);
  await type('quickAdd.label', sample.lines.sure);
  await stop('quick-add', 'editor.ownMinutes');
  await tap('common.save');
  await stop('today-tomorrow', `${sample.coffee} ·`);
});

import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

tour('The editor', { home: '신림' }, async (visitor) => {
  const { phone, words, sample, stop, tap, toggle, pick, type, whileCallsTo, openDetail } = visitor;
  const series = await phone.add({
    title: sample.meeting,
    place: LONG_PLACE,
    start: '18:00',
    repeat: { rule: 'daily' },
  });
  await phone.core((core, place) => core.recentPlaces.remember(place), LONG_PLACE);

  await tap('common.addAppointment');
  await stop('editor-new', 'editor.previewHint');
  await tap('common.save');
  await stop('editor-missing', 'editor.error.titleMissing');
  await type('editor.title', sample.long);
  await tap('editor.choosePlace');
  await type('places.search', sample.stations.other);
  await whileCallsTo('plan', 'stall', async () => {
    await tap(sample.stations.other);
    await stop('editor-loading', 'editor.ownMinutes');
  });
  await tap('editor.start');
  await pick('common.hourOption', { value: 19 });
  await stop('editor-time', 'common.done');
  await pick('common.minuteOption', { value: 10 });
  await stop('editor-conflict', 'common.conflict');
  await tap('editor.date');
  await stop('editor-date', words.date('2027-03-01', 'month'));
  await tap(words.date('2027-03-09', 'long'));

  await tap('editor.repeat');
  await pick('editor.rule.weekly');
  await stop('editor-repeat', 'editor.skipHolidays');
  await tap('editor.until');
  await stop('editor-until', words.date('2027-03-01', 'month'));
  await tap(words.date('2027-03-02', 'long'));
  await toggle('checkbox', words.weekday(2, 'wide'));
  await toggle('switch', 'editor.ownMinutes');
  await type('editor.travelTime', '999');
  await type('editor.prepMinutes', '999');
  await type('common.bring', sample.long);
  await type('editor.title', `${sample.long}!`);
  await tap('editor.end');
  await pick('common.hourOption', { value: 19 });
  await tap('common.done');
  await tap('common.save');
  await stop('editor-errors', 'editor.error.titleTooLong');
  await tap('common.close');
  await stop('editor-discard', 'editor.discardTitle');
  await tap('editor.keepEditing');

  await type('editor.title', sample.long);
  await tap('editor.endsNextDay');
  await pick('editor.rule.none');
  await type('editor.travelTime', '120');
  await type('editor.prepMinutes', '100');
  await type('common.bring', sample.things.join());
  await pick('common.color.green');
  await stop('editor-own-minutes', 'editor.travelTime');
  await tap('common.save');
  await stop('saved-with-conflict', 'editor.savedWithConflict');

  await openDetail(series, '2027-03-12');
  await tap('detail.edit');
  await type('editor.title', sample.coffee);
  await stop('editor-editing', 'editor.edit');
  await tap('common.save');
  await stop('editor-scope', 'editor.whichToChange');
  await tap('editor.scope.following');
  await tap('detail.edit');
  await type('editor.title', sample.long);
  await tap('common.close');
  await tap('editor.discard');
  await stop('detail-edited', 'detail.plan');
  await phone.setZone('America/Los_Angeles');
  await tap('detail.edit');
  await stop('editor-abroad', 'editor.edit');
});

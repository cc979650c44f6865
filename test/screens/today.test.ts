import { dayLink } from '@/domain/links';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

tour('Today and Calendar', { home: '신림' }, async (visitor) => {
  const { phone, words, sample, stop, tap, find, pick, tab } = visitor;
  const { long, meeting, coffee } = sample;
  await phone.add({ title: long, place: LONG_PLACE, start: '15:00', minutes: 70 });
  await phone.add({
    title: coffee,
    place: '성수',
    start: '17:00',
    color: '#EC4899',
    alreadyOut: true,
  });
  await phone.add({
    title: meeting,
    place: '강남',
    start: '22:00',
    minutes: 180,
    color: '#8B5CF6',
    repeat: { rule: 'weekly', weekdays: [2, 5] },
  });
  await phone.setClock('13:15');
  await stop('today-question', 'common.originQuestion');
  await tap('common.startFrom.home');
  await stop('today', long);

  const day = '2027-03-11';
  await phone.add({ title: long, place: '강남', day, start: '10:00', minutes: 90 });
  await phone.add({ title: meeting, place: '잠실', day, start: '10:30', color: '#F59E0B' });
  await phone.add({ title: coffee, place: '성수', day, start: '11:45', minutes: 10 });
  await pick(words.date(day, 'long'));
  await stop('today-conflicts', words.date(day, 'long'));
  await phone.openUrl(dayLink('2027-05-13'));
  await stop('today-holiday', 'today.nothingPlanned');
  await tap('today.backToToday');

  await phone.setPermission('notifications', 'denied');
  await phone.setAirplane(true);
  await stop('today-offline-alerts-off', 'today.offline');
  await phone.setAirplane(false);
  await phone.setPermission('notifications', 'granted');

  await tab('Calendar');
  await stop('calendar', 'calendar.upNext');
  // On an arrow, every tap counts.
  await find('button', 'common.nextMonth').click({ clickCount: 6 });
  await stop('calendar-holidays', words.date('2027-09-01', 'month'));
  await find('button', 'common.nextMonth').click({ clickCount: 4 });
  await stop('calendar-provisional', 'calendar.provisional');
  await tap('calendar.thisMonth');
  await phone.setClock('22:30');
  await tap(words.date('2027-03-09', 'long'));
  await stop('today-under-way', 'today.underWay');
});

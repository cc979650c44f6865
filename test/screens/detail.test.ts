import { routeTaking } from '../support/routes';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

const JEJU = { name: '제주공항', nameEn: 'Jeju Airport', address: '', lat: 33.507, lng: 126.493 };
const FOR_ANOTHER_TRIP = { minutes: 15, path: 'elsewhere' };

tour('Detail', { home: '신림' }, async (visitor) => {
  const { phone, sample, stop, tap, toggle, openDetail } = visitor;
  const { long, meeting, coffee } = sample;
  const show = async (sketch: Parameters<typeof phone.add>[0]) =>
    openDetail(await phone.add(sketch), sketch.day);

  await show({
    title: long,
    place: LONG_PLACE,
    start: '21:00',
    minutes: 240,
    bring: sample.things,
    repeat: { rule: 'weekly', weekdays: [2, 4, 6], until: '2027-12-31', skipHolidays: true },
  });
  await stop('detail', 'common.basis.timetable');
  await toggle('switch', 'detail.lastTrainAlert');
  await stop('detail-last-train', 'detail.lastTrain');
  await tap('detail.directions');
  await stop('detail-directions', 'detail.openIn');
  await tap('detail.mapApp.kakao');
  await visitor.stopInHeroSheet('detail-delete-scope', 'detail.delete', 'detail.whichToDelete');
  await tap('editor.scope.this');
  await stop('deleted', 'common.undo');
  await tap('common.undo');

  await show({
    title: meeting,
    place: '강남',
    start: '21:30',
    mode: 'car',
    typedTravel: FOR_ANOTHER_TRIP,
  });
  await stop('detail-car-conflict', 'editor.typedCleared');
  await tap('detail.delete');
  await stop('deleted-single', 'detail.deleted');
  await show({ title: coffee, place: '잠실', day: '2027-03-15', start: '04:00' });
  await stop('detail-no-train', 'common.caveat.noService');
  await show({ title: meeting, place: JEJU, day: '2027-03-17', start: '15:00' });
  await stop('detail-out-of-reach', 'common.caveat.noRoad');
  await show({ title: coffee, place: '신림', day: '2027-03-19', start: '15:00' });
  await stop('detail-at-home', 'detail.alreadyThere');
  await phone.setTraffic({ trains: { line: '2호선', lateMinutes: 6 } });
  await show({ title: meeting, place: '성수', start: '13:10' });
  await stop('detail-live', 'common.basis.realtime');
  await phone.answerPlans((request) => ({ ...routeTaking(47, request), busesUncovered: true }));
  await show({ title: coffee, place: '삼성', day: '2027-03-21', start: '15:00' });
  await stop('detail-no-buses', 'detail.busesUncovered');
  await phone.setAirplane(true);
  await show({ title: meeting, place: '성수', day: '2027-03-22', start: '22:00' });
  await stop('detail-offline', 'detail.lastTrainUnknown');
  await openDetail('unknown');
  await stop('detail-gone', 'detail.goneTitle');
  await tap('today.backToToday');
  await stop('today-get-ready', 'today.getReady');
});

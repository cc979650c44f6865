import { MINUTE } from '@/domain/time';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

tour('A trip', { home: '신림' }, async (visitor) => {
  const { phone, page, say, sample, stop, press, tap, toggle, pick, type } = visitor;
  await phone.answerPlans(({ mode }) => (mode === 'car' ? 20 : undefined));
  const id = await phone.add({
    title: sample.long,
    place: LONG_PLACE,
    start: '15:00',
    bring: sample.things,
  });
  const leaveAt = await phone.core(
    async (core, it) => (await core.plans.find(it))!.leaveAt,
    `${id}@2027-03-09`,
  );
  const openCountdown = () => tap(`${sample.long} ·`);

  await phone.setClock(leaveAt - 16 * MINUTE);
  await stop('today-late-start', 'today.getReady');
  await openCountdown();
  await stop('countdown-late-start', 'trip.untilTheDoor');
  await tap('trip.startAtLevel', { level: say('common.level.L1') });
  await toggle('checkbox', sample.things[0]);
  await type('common.addThing', sample.coffee);
  await tap('common.add');
  await stop('countdown', '1/3');

  await phone.setClock(leaveAt + 14 * MINUTE);
  await stop('running-late', 'trip.switch');
  const [, shareLabel] = /([\p{L}]{2,})/u.exec(say('trip.share', { message: '' }))!;
  await press(page.getByRole('button', { name: shareLabel }));
  await tap('common.close');
  await stop('today-leave-now', 'today.leave');
  await openCountdown();
  await tap('trip.switch');
  await tap('common.statusAction.moving');
  await stop('on-the-way', 'today.arriving');
  await tap('trip.wholePlan');
  await pick('common.status.preparing');
  await stop('detail-status', 'detail.status');
  await pick('common.status.moving');
  await tap('common.back');
  await stop('today-on-the-way', 'today.moving');
  await openCountdown();
  await tap('common.statusAction.arrived');
  await stop('today-all-done', 'today.allDone');
});

import { LINK_PREFIX } from '@/domain/links';
import { invitationFrom, newFriend, takeName } from './support/people';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

tour('Invitations', { home: '신림' }, async (visitor) => {
  const { phone, say, sample, stop, sees, tap, pick, tab, whileCallsTo } = visitor;
  const day = '2027-03-09';
  await takeName(phone, sample.ownName);
  await phone.add({ title: sample.meeting, place: '잠실', start: '14:00' });
  const owner = await newFriend(phone, sample.longName);
  await invitationFrom(owner, phone, {
    title: sample.long,
    place: LONG_PLACE,
    day: '2027-03-10',
    start: '19:00',
    repeat: { rule: 'weekly', weekdays: [3, 5] },
  });
  const clash = { title: sample.coffee, place: '강남', day, start: '15:00' };
  const declined = await invitationFrom(owner, phone, clash);

  await tab('Friends');
  await stop('friends-invitations', `${say('friends.section.invitations')} 2`);
  await tap(sample.coffee);
  await stop('invitation-conflict', 'common.conflict');
  await tap('friends.action.decline');
  await stop('invitation-declined', `${say('friends.section.invitations')} 1`);
  await phone.openUrl(`${LINK_PREFIX}invitation/${declined}`);
  await stop('invitation-gone', 'friends.invitation.gone');
  await tap('common.close');

  await whileCallsTo('plan', 'stall', async () => {
    await tap(sample.long);
    await stop('invitation-loading', 'friends.invitation.plan');
  });
  await pick('common.level.L3');
  await stop('invitation', 'common.basis.timetable');
  await tap('friends.action.accept');
  await stop('detail-guest', 'friends.people.owner');
  await tap('detail.edit');
  await stop('editor-guest', 'editor.guest', { name: sample.longName });
  await pick('common.mode.car');
  await tap('common.save');
  await tap('editor.scope.all');
  await tap('friends.people.leave');
  await stop('participants-leave', 'friends.people.leaveText');
  await tap('friends.people.leave');
  await sees('friends.code.mine');
  await stop('left', 'friends.section.friend');
});

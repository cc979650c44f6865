import { MINUTE } from '@/domain/time';
import { guestSays, newFriend } from './support/people';
import { LONG_PLACE } from './support/samples';
import { tour } from './support/tour';

const START = Date.parse('2027-03-09T15:00+09:00');

tour('Sharing', { home: '신림' }, async (visitor) => {
  const { phone, say, find, sample, stop, sees, tap, toggle, type, openDetail } = visitor;
  const { longName, names } = sample;
  const id = await phone.add({
    title: sample.long,
    place: LONG_PLACE,
    start: '15:00',
    minutes: 90,
  });
  await openDetail(id);
  await tap('detail.share');
  await stop('share-name', 'account.name.ask');
  await type('account.name.label', sample.ownName);
  await tap('account.name.next');
  await stop('share-no-friends', 'friends.empty');
  await tap('friends.share.addFriends');

  const friends = [];
  for (const name of [longName, ...names.slice(0, 3)]) friends.push(await newFriend(phone, name));
  await stop('friends', `${say('friends.section.friend')} 4`);
  await openDetail(id);
  await tap('detail.share');
  await stop('share', 'friends.share.title');
  for (const name of [longName, ...names.slice(0, 3)]) await toggle('checkbox', name);
  await phone.setAirplane(true);
  await tap('friends.share.sendTo', { count: 4 });
  await stop('share-offline', 'account.problem.unreachable');
  await phone.setAirplane(false);
  await tap('friends.share.sendTo', { count: 4 });
  await find('checkbox', longName).waitFor({ state: 'hidden' });
  await stop('share-sent', 'friends.people.title');

  const trip = { invite: 'accepted', day: '2027-03-09', start: START, statusAt: await phone.now() };
  await guestSays(friends[0], id, { ...trip, status: 'moving', eta: START + 75 * MINUTE });
  await guestSays(friends[1], id, { ...trip, status: 'preparing' });
  await guestSays(friends[2], id, { invite: 'declined' });
  for (const name of names.slice(3)) await newFriend(phone, name);
  await stop('participants', 'friends.people.declined');
  await tap(names[2]);
  await stop('participants-remove', 'friends.people.uninviteText');
  await tap('friends.people.uninvite');
  await find('button', names[2]).waitFor({ state: 'hidden' });
  await tap('friends.people.invite');
  await find('textbox', 'friends.share.search').waitFor();
  await stop('share-many', 'friends.share.title');
  await type('friends.share.search', sample.nowhere);
  await stop('share-no-match', 'friends.share.noMatch');
  await tap('common.close');

  await tap('common.back');
  await visitor.tab('Today');
  await stop('today-friend-chips', 'common.status.moving');
  await phone.setAirplane(true);
  await phone.advance(3);
  await stop('today-last-seen', 'friends.people.lastSeen', { time: '12:00' });
  await openDetail(id);
  await stop('participants-last-seen', 'friends.people.lastSeen', { time: '12:00' });

  await tap('detail.edit');
  await tap(visitor.words.name(LONG_PLACE));
  await tap('common.home');
  await stop('editor-reveals-home', 'friends.share.home');
  await tap('common.save');
  await sees('detail.alreadyThere');
  await tap('detail.share');
  await stop('share-home', 'friends.share.homeConfirm');
  await tap('friends.share.homeConfirm');
  await sees('friends.share.title');
  await tap('common.close');
  await tap('common.back');
  await visitor.tab('Settings');
  await stop('settings-unsent', 'account.sync.unsent', { count: 1 });
});

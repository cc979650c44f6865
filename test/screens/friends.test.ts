import { friendLink } from '@/services/friends/links';
import { codeOf } from '../browser/support/friends';
import { newPerson } from '../emulator/server/people';
import { tour } from './support/tour';

tour('Friends', { home: '신림' }, async (visitor) => {
  const { phone, say, find, sample, stop, sees, tap, type, tab } = visitor;
  const [asked, asking, stranger] = sample.names;
  const actionFor = (action: string, name: string) =>
    say('friends.actionFor', { action: say(action), name });
  const setConnection = (phase: 'closed' | 'lost' | 'live') =>
    phone.core((core, it) => core.social.sync.connection.state.setState({ phase: it }), phase);
  async function act(action: string, name: string) {
    const label = actionFor(`friends.action.${action}`, name);
    await tap(label);
    await find('button', label).waitFor({ state: 'hidden' });
  }

  await tab('Friends');
  await stop('friends-name', 'account.name.ask');
  await tap('account.name.next');
  await stop('friends-name-missing', 'account.name.missing');
  await type('account.name.label', sample.ownName);
  await tap('account.name.next');
  await stop('friends-empty', 'friends.empty');
  await setConnection('closed');
  await stop('friends-loading', 'friends.code.mine');
  await setConnection('lost');
  await stop('friends-unreachable', 'account.unreachable');
  await setConnection('live');
  await tap('friends.code.share');
  await visitor.stopInHeroSheet('friends-qr', 'friends.code.qr', 'friends.code.qrText');
  await tap('common.close');
  await type('friends.add.label', '1234');
  await tap('friends.add.button');
  await stop('friends-bad-code', 'friends.add.malformed');

  await phone.openUrl(friendLink('1234'));
  await stop('friends-bad-link', 'friends.add.unknownCode');
  await tap('common.close');
  await phone.openUrl(friendLink((await newPerson(asked)).code));
  await stop('friends-link', 'friends.add.linked');
  await tap('friends.add.button');
  await sees('friends.section.asked');

  const code = await codeOf(phone);
  const friend = await newPerson(sample.longName);
  await type('friends.add.label', friend.code);
  await tap('friends.add.button');
  await stop('friends-asked', `${say('friends.section.asked')} 2`);
  for (const person of [friend, await newPerson(asking), await newPerson(stranger)])
    await person.friends('add', { code });
  await stop('friends-requests', `${say('friends.section.asking')} 2`);
  await tap(actionFor('friends.options', stranger));
  await stop('friends-manage-request', 'friends.manageRequest');
  await tap('common.cancel');
  await act('accept', asking);
  await act('decline', stranger);
  await act('cancel', asked);
  await tap(actionFor('friends.options', sample.longName));
  await stop('friends-manage', 'friends.manageFriend');
  await tap('friends.action.block');
  await find('button', 'common.cancel').waitFor({ state: 'hidden' });
  await stop('friends-blocked', `${say('friends.section.blocked')} 1`);
  await act('unblock', sample.longName);
  await phone.setAirplane(true);
  await stop('friends-offline', 'account.offline');
  await phone.setAirplane(false);
  await tap(actionFor('friends.options', asking));
  await tap('friends.action.remove');
  await sees('friends.empty');
});

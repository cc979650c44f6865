import { randomUUID } from 'node:crypto';
import { takeName } from './support/people';
import { tour } from './support/tour';

tour('The account', { home: '신림' }, async (visitor) => {
  const { phone, say, find, sample, stop, sees, tap, type, tab } = visitor;
  const login = randomUUID();
  const setConnection = (phase: 'signedOut' | 'live') =>
    phone.core((core, it) => core.social.sync.connection.state.setState({ phase: it }), phase);
  const setRefused = (refused: number) =>
    phone.core((core, it) => core.social.sync.backlog.setState({ refused: it }), refused);

  await takeName(phone, sample.names[0]);
  await tab('Settings');
  await tap('account.name.label');
  await type('account.name.label', sample.long);
  await tap('common.save');
  await stop('account-name', 'account.name.tooLong', { max: 20 });
  await type('account.name.label', sample.ownName);
  await tap('common.save');
  await find('button', `${say('account.name.label')} ${sample.ownName}`).waitFor();
  await tap('account.erase.shared.action');
  await stop('erase-shared', 'account.erase.shared.text');
  await tap('common.cancel');
  await setConnection('signedOut');
  await stop('account-orphaned', 'account.orphaned');
  await setConnection('live');

  await phone.willSignInAs(null);
  await tap('account.signIn');
  await stop('sign-in', 'account.signInText');
  await tap('account.signInWith.naver');
  await stop('sign-in-cancelled', 'account.problem.cancelled');
  await phone.willSignInAs(login);
  await tap('account.signIn');
  await tap('account.signInWith.kakao');
  await stop('signed-in', 'account.sync.current');
  await setConnection('signedOut');
  await setRefused(2);
  await stop('account-expired', 'account.expired');
  await setConnection('live');
  await setRefused(0);

  await phone.setAirplane(true);
  await phone.add({ title: sample.long, place: '강남', start: '15:00' });
  await stop('account-unsent', 'account.sync.unsent', { count: 1 });
  await tap('account.erase.account.action');
  await tap('account.erase.confirm');
  await stop('erase-account-offline', 'account.problem.unreachable');
  await tap('common.cancel');
  await tap('account.signOut');
  await stop('sign-out', 'account.signOutText');
  await tap('account.signOut');
  await stop('sign-out-unsent', 'account.unsentText');
  await tap('account.discard');
  await stop('signed-out', 'account.signedOut');

  await phone.setAirplane(false);
  await tap('account.returning');
  await tap('account.signInWith.kakao');
  await tab('Settings');
  await sees('account.sync.current');
  await tap('account.erase.account.action');
  await stop('erase-account', 'account.erase.account.text');
  await tap('account.erase.confirm');
  await stop('account-erased', 'account.erase.account.done');
});

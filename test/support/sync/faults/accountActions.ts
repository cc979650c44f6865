import { randomUUID } from 'node:crypto';
import type { Provider } from '@/api/schemas/account';
import { share } from '../syncPhone';
import type { Action, Cast } from './cast';

const AGENDA = [
  '03-09 19:00 Dinner transit',
  '03-09 21:00 Film car accepted',
  '09-20 10:00 Dentist walk',
];
const MINA = { name: 'Mina', home: '신림역', contacts: ['Jun friend'], agenda: AGENDA };
const JUN = { contacts: ['Mina friend'], agenda: { length: 2 }, notices: [] };
const EMPTY = { name: undefined, provider: null, home: undefined, agenda: [], alerts: [] };

/** Mina hosts one appointment, attends another, and has a third in a month that is not in memory. */
async function livedIn(cast: Cast) {
  const { mina, jun } = await cast.friends();
  await share(await mina.add(), mina, jun);
  const film = await jun.add({ title: 'Film', start: '21:00' });
  await share(film, jun, mina);
  await mina.edit(film, { choices: { mode: 'car' } });
  await mina.add({ title: 'Dentist', day: '2027-09-20', start: '10:00', mode: 'walk' });
  return mina;
}

const firstSignIn =
  (provider: Provider): Action =>
  async (cast) => {
    const mina = await livedIn(cast);
    return {
      user: mina,
      act: () => mina.signIn(cast.login, provider),
      isOffered: () => !mina.session.provider,
      afterwards: () => cast.tablet(provider),
      result: { mina: { ...MINA, provider }, tablet: MINA, jun: JUN },
    };
  };

const signInToExisting =
  (provider: Provider): Action =>
  async (cast) => {
    const tablet = await cast.tablet(provider);
    await tablet.liveAt('성수');
    await tablet.add({ title: 'Yoga', day: '2027-10-01' });
    const mina = await livedIn(cast);
    const both = { ...MINA, home: '성수역', agenda: [...AGENDA, '10-01 19:00 Yoga transit'] };
    return {
      user: mina,
      act: () => mina.signIn(cast.login, provider),
      isOffered: () => !mina.session.provider,
      afterwards: () => tablet.reopen(),
      result: { mina: { ...both, provider }, tablet: both, jun: JUN },
    };
  };

const deleting =
  (provider: Provider | null): Action =>
  async (cast) => {
    const mina = await livedIn(cast);
    if (provider) await mina.signIn(cast.login, provider);
    return {
      user: mina,
      act: () => mina.social.account.deleteEverything(),
      result: {
        mina: { ...EMPTY, contacts: [] },
        jun: {
          contacts: [],
          agenda: ['03-09 21:00 Film transit'],
          company: [],
          notices: ['Mina cancelled an appointment'],
        },
      },
    };
  };

export const ACCOUNT_ACTIONS: Record<string, Action> = {
  'a first sign-in with Kakao': firstSignIn('kakao'),
  'a first sign-in with Apple': firstSignIn('apple'),
  'signing in to an existing Naver account': signInToExisting('naver'),
  'signing in to an existing Apple account': signInToExisting('apple'),

  async 'restoring on a new phone'(cast) {
    await (await livedIn(cast)).signIn(cast.login);
    const tablet = await cast.phone('tablet');
    return {
      user: tablet,
      act: () => tablet.signIn(cast.login),
      isOffered: () => !tablet.session.provider,
      result: { mina: MINA, tablet: { ...MINA, notices: [] }, jun: JUN },
    };
  },

  async 'signing out with a change unsent'(cast) {
    const mina = await livedIn(cast);
    await mina.signIn(cast.login);
    const id = randomUUID();
    return {
      user: mina,
      async act() {
        if (!mina.record(id)) await mina.add({ title: 'Yoga', day: '2027-03-10' }, id);
        const { unsent } = await mina.social.account.signOut();
        if (unsent > 0) mina.core.toasts.getState().show({ text: 'The sheet asks again' });
      },
      isOffered: () => !!mina.session.provider,
      afterwards: () => cast.tablet(),
      result: {
        mina: { ...EMPTY, contacts: [] },
        tablet: { ...MINA, agenda: AGENDA.toSpliced(2, 0, '03-10 19:00 Yoga transit') },
        jun: JUN,
      },
    };
  },

  'deleting an account': deleting('kakao'),
  'deleting the data of a user with no account': deleting(null),
};

import { share } from '../syncPhone';
import type { Action, Cast } from './cast';

async function asked(cast: Cast) {
  const [mina, jun] = await Promise.all([cast.named('Mina'), cast.named('Jun')]);
  await mina.social.friends.add(jun.code);
  return { mina, jun, isOffered: () => jun.contacts().includes('Mina asking') };
}

const parting =
  (how: 'remove' | 'block', contacts: string[]): Action =>
  async (cast) => {
    const { mina, jun } = await cast.friends();
    await share(await mina.add(), mina, jun);
    await share(await jun.add({ title: 'Film', start: '21:00' }), jun, mina);
    return {
      user: mina,
      act: () => mina.social.friends.act(how, jun.uid),
      isOffered: () => mina.contacts().includes('Jun friend'),
      result: {
        mina: { contacts, agenda: ['03-09 19:00 Dinner transit'], company: [], notices: [] },
        jun: {
          contacts: [],
          agenda: ['03-09 21:00 Film transit'],
          notices: ['Mina removed you from an appointment'],
        },
      },
    };
  };

export const FRIEND_ACTIONS: Record<string, Action> = {
  async 'choosing a name'(cast) {
    const mina = await cast.phone('mina', '신림');
    await mina.add();
    return {
      user: mina,
      act: () => mina.social.profile.setName('Mina'),
      result: { mina: { name: 'Mina', agenda: ['03-09 19:00 Dinner transit'] } },
    };
  },

  async 'changing a name'(cast) {
    const { mina } = await cast.friends();
    return {
      user: mina,
      act: () => mina.social.profile.setName('민아'),
      result: { mina: { name: '민아' }, jun: { contacts: ['민아 friend'] } },
    };
  },

  async 'adding a friend'(cast) {
    const [mina, jun] = await Promise.all([cast.named('Mina'), cast.named('Jun')]);
    return {
      user: mina,
      act: () => mina.social.friends.add(jun.code),
      result: {
        mina: { contacts: ['Jun asked'] },
        jun: { contacts: ['Mina asking'], notices: ['Mina wants to be friends'] },
      },
    };
  },

  async 'accepting a friend'(cast) {
    const { mina, jun, isOffered } = await asked(cast);
    return {
      user: jun,
      act: () => jun.social.friends.act('accept', mina.uid),
      isOffered,
      result: {
        mina: { contacts: ['Jun friend'], notices: ['You and Jun are now friends'] },
        jun: { contacts: ['Mina friend'] },
      },
    };
  },

  async 'declining a friend'(cast) {
    const { mina, jun, isOffered } = await asked(cast);
    return {
      user: jun,
      act: () => jun.social.friends.act('decline', mina.uid),
      isOffered,
      result: { mina: { contacts: [], notices: [] }, jun: { contacts: [] } },
    };
  },

  'removing a friend': parting('remove', []),
  'blocking a friend': parting('block', ['Jun blocked']),
};

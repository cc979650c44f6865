import { share, TODAY, type SyncPhone } from '../syncPhone';
import type { Action, Cast } from './cast';

const TOMORROW = '2027-03-10';
const TWO_DAYS = { repeat: { rule: 'daily', until: TOMORROW } } as const;
const DINNER = '03-09 19:00 Dinner transit';

async function invited(cast: Cast) {
  const { mina, jun } = await cast.friends();
  const id = await mina.add();
  await mina.social.sharing.invite(id, [jun.uid]);
  return { mina, jun, id };
}

async function shared(cast: Cast, sketch = {}) {
  const { mina, jun } = await cast.friends();
  const id = await mina.add(sketch);
  await share(id, mina, jun);
  await jun.edit(id, { choices: { mode: 'car' } });
  await jun.phone.settled();
  return { mina, jun, id };
}

const atEight = (user: SyncPhone, id: string, day = TODAY) => ({
  event: { when: { ...user.occurrence(id, day).when, startMinute: 20 * 60 } },
});

export const SHARING_ACTIONS: Record<string, Action> = {
  async sharing(cast) {
    const { mina, jun } = await cast.friends();
    const id = await mina.add();
    return {
      user: mina,
      act: () => mina.social.sharing.invite(id, [jun.uid]),
      isOffered: () => mina.company(id).companions.length === 0,
      result: {
        mina: { agenda: [DINNER], company: ['Jun pending idle'] },
        jun: { agenda: [`${DINNER} pending`], alerts: [], notices: ['Mina invited you'] },
      },
    };
  },

  async 'accepting an invitation'(cast) {
    const { jun, id } = await invited(cast);
    return {
      user: jun,
      act: () => jun.social.sharing.accept(id, { mode: 'car' }),
      isOffered: () => jun.record(id)?.invite?.state === 'pending',
      result: {
        mina: { company: ['Jun accepted idle'] },
        jun: { agenda: ['03-09 19:00 Dinner car accepted'], alerts: { length: 3 } },
      },
    };
  },

  async 'declining an invitation'(cast) {
    const { jun, id } = await invited(cast);
    return {
      user: jun,
      act: () => jun.social.sharing.decline(id),
      isOffered: () => jun.record(id)?.invite?.state === 'pending',
      result: { mina: { company: ['Jun declined idle'] }, jun: { agenda: [], notices: [] } },
    };
  },

  async 'leaving a split series'(cast) {
    const { mina, jun, id } = await shared(cast, TWO_DAYS);
    const later = await mina.edit(id, { event: { title: 'Supper' } }, 'following', TOMORROW);
    while (!jun.record(later!.id)) await cast.world.settled();
    return {
      user: jun,
      act: () => jun.social.sharing.leave(id),
      isOffered: () => jun.record(id)?.invite?.state === 'accepted',
      result: { mina: { company: ['Jun declined idle'] }, jun: { agenda: [], alerts: [] } },
    };
  },

  async 'removing a guest'(cast) {
    const { mina, jun, id } = await shared(cast);
    return {
      user: mina,
      act: () => mina.social.sharing.uninvite(id, jun.uid),
      isOffered: () => mina.company(id).companions.length > 0,
      result: {
        mina: { agenda: [DINNER], company: [] },
        jun: { agenda: [], alerts: [], notices: ['Mina removed you from an appointment'] },
      },
    };
  },

  async "an owner's edit"(cast) {
    const { mina, id } = await shared(cast);
    return {
      user: mina,
      act: () => mina.edit(id, atEight(mina, id)),
      result: {
        mina: { agenda: ['03-09 20:00 Dinner transit'] },
        jun: { agenda: ['03-09 20:00 Dinner car accepted'], notices: ['Mina changed the time'] },
      },
    };
  },

  async "an owner's delete"(cast) {
    const { mina, id } = await shared(cast);
    return {
      user: mina,
      act: () =>
        mina.core.appointments.remove(mina.occurrence(id), 'all').then(() => mina.reopen()),
      isOffered: () => mina.record(id)?.deleted === false,
      result: {
        mina: { agenda: [], alerts: [] },
        jun: { agenda: [], alerts: [], notices: ['Mina cancelled an appointment'] },
      },
    };
  },

  async 'splitting a shared series'(cast) {
    const { mina, id } = await shared(cast, TWO_DAYS);
    await mina.signIn(cast.login);
    await cast.tablet();
    const agenda = [DINNER, '03-10 20:00 Dinner transit'];
    return {
      user: mina,
      act: () => mina.edit(id, atEight(mina, id, TOMORROW), 'following', TOMORROW),
      isOffered: () => !!mina.occurrence(id, TOMORROW),
      result: {
        mina: { agenda },
        tablet: { agenda },
        jun: {
          agenda: ['03-09 19:00 Dinner car accepted', '03-10 20:00 Dinner car accepted'],
          notices: ['Mina changed the time'],
        },
      },
    };
  },

  async 'reconnecting after both phones split a shared series'(cast) {
    const { mina, jun, id } = await shared(cast, {
      repeat: { rule: 'daily', until: '2027-03-11' },
    });
    await mina.signIn(cast.login);
    const tablet = await cast.tablet();
    tablet.phone.setAirplane(true);
    await tablet.edit(id, atEight(tablet, id, '2027-03-11'), 'following', '2027-03-11');
    const supper = { event: { title: 'Supper' }, choices: { mode: 'walk' as const } };
    const later = await mina.edit(id, supper, 'following', TOMORROW);
    while (!jun.record(later!.id)) await cast.world.settled();
    const agenda = [DINNER, '03-10 19:00 Supper walk', '03-11 20:00 Supper walk'];
    return {
      user: tablet,
      act: async () => tablet.phone.setAirplane(false),
      result: {
        mina: { agenda },
        tablet: { agenda },
        jun: {
          agenda: agenda.map((line) => line.replace(/\w+$/, 'car accepted')),
          notices: ['Mina changed the time'],
        },
      },
    };
  },

  async 'a status from a notification'(cast) {
    const { jun, id } = await shared(cast);
    const [prep] = jun.alertsFor(id);
    jun.phone.clock.set(prep.at);
    return {
      user: jun,
      // The first press takes the notification away, so a second is in the app.
      act: () =>
        jun.phone.state.tray.some((alert) => alert.id === prep.id)
          ? jun.phone.press(prep.id, 'preparing')
          : jun.setStatus(id, 'preparing'),
      isOffered: () => jun.core.statuses.table.values().length === 0,
      result: {
        mina: { company: ['Jun accepted preparing'] },
        jun: { agenda: ['03-09 19:00 Dinner car accepted preparing'] },
      },
    };
  },
};

import { memoryWorld, withFakeTimers } from '../support/sync/memoryWorld';
import { describe, expect, test } from 'vitest';
import { UNDO_WINDOW } from '@/domain/appointment';
import { stationPlace } from '../../dev/demo/drafts';
import { Cast } from '../support/sync/faults/cast';
import { share, type SyncPhone } from '../support/sync/syncPhone';

withFakeTimers();

/** What a user does to the date with that number in March. */
function editorOf(user: SyncPhone) {
  const on = (date: number) => user.occurrencesOn(`2027-03-${date}`)[0];
  return {
    remove: (date, scope) => user.core.appointments.remove(on(date), scope),
    start: (date) => user.setStatus(on(date).appointment.id, 'preparing', on(date).originalDay),
    edit(date, scope, { hour, day, mode, repeat, ...event }) {
      const { when, appointment } = on(date);
      if (hour) event.when = { ...when, startMinute: hour * 60 };
      if (day) event.when = { ...when, day };
      if (repeat !== undefined) event.repeat = repeat && { ...appointment.event.repeat, ...repeat };
      return user.core.appointments.edit(on(date), { event, choices: mode ? { mode } : {} }, scope);
    },
  };
}

describe.each(['phone', 'tablet'])('edits made apart, when the %s connects first', (first) => {
  async function apart(work, repeat = { rule: 'daily', until: '2027-03-14' }) {
    const world = memoryWorld();
    world.delayTriggers();
    const cast = new Cast(world);
    const { mina, jun } = await cast.friends();
    await share(await mina.add({ day: '2027-03-10', repeat }), mina, jun);
    await mina.signIn(cast.login);
    const phones = [mina, await cast.tablet()];
    for (const { phone } of phones) phone.setAirplane(true);
    await work(...phones.map(editorOf));
    for (const user of first === 'phone' ? phones : phones.toReversed()) {
      user.phone.clock.advance(UNDO_WINDOW);
      user.phone.setAirplane(false);
      await user.reopen();
      await world.settled();
    }
    const views = await cast.views();
    const events = ({ agenda }) => agenda.map((line) => line.split(' ', 3).join(' '));
    expect(await phones[1].records()).toEqual(await mina.records());
    expect(events(views.jun)).toEqual(events(views.mina));
    return { ...views, user: mina, cast };
  }

  test('two splits at one date become one series with both edits', async () => {
    const { mina, tablet, jun } = await apart(async (phone, tablet) => {
      await phone.edit(13, 'following', { title: 'Supper' });
      await tablet.edit(13, 'following', { hour: 20, mode: 'car' });
    });
    expect(mina.agenda.slice(2)).toEqual([
      '03-12 19:00 Dinner transit',
      '03-13 20:00 Supper car',
      '03-14 20:00 Supper car',
    ]);
    for (const { alerts } of [mina, tablet, jun]) expect(alerts).toHaveLength(5 * 4);
    expect(jun.notices.slice(-2)).toEqual(['Mina invited you', 'Mina changed the time']);
  });

  test('splits at two dates each hold from their own date on', async () => {
    const { mina, jun } = await apart(async (phone, tablet) => {
      await phone.edit(11, 'following', { title: 'Supper', mode: 'car' });
      await tablet.edit(13, 'following', { hour: 20 });
    });
    expect(mina.agenda).toEqual([
      '03-10 19:00 Dinner transit',
      '03-11 19:00 Supper car',
      '03-12 19:00 Supper car',
      '03-13 20:00 Supper car',
      '03-14 20:00 Supper car',
    ]);
    expect(jun.notices.slice(-2)).toEqual(['Mina invited you', 'Mina changed the time']);
  });

  test('single dates keep what either phone did to them', async () => {
    const { mina } = await apart(async (phone, tablet) => {
      await phone.edit(11, 'following', { title: 'Supper' });
      await phone.edit(13, 'this', { title: 'Feast', mode: 'walk' });
      await phone.remove(14, 'this');
      await tablet.edit(13, 'following', { hour: 20 });
      await tablet.edit(11, 'this', { hour: 18, mode: 'car' });
      await tablet.remove(12, 'this');
    });
    expect(mina.agenda.slice(1)).toEqual(['03-11 18:00 Supper car', '03-13 20:00 Feast walk']);
  });

  test('single dates keep their edits when only the other phone splits', async () => {
    const { mina } = await apart(async (phone, tablet) => {
      await phone.edit(12, 'following', { title: 'Supper' });
      await tablet.edit(13, 'this', { hour: 18, mode: 'car' });
      await tablet.remove(14, 'this');
    });
    expect(mina.agenda.slice(2)).toEqual(['03-12 19:00 Supper transit', '03-13 18:00 Supper car']);
  });

  test('an edit of every date, made before a split, reaches the merged series', async () => {
    const { user } = await apart(async (phone, tablet) => {
      await phone.edit(10, 'all', { place: stationPlace('성수') });
      await phone.edit(12, 'following', { hour: 20 });
      await tablet.edit(12, 'following', { title: 'Supper' });
    });
    expect(user.occurrencesOn('2027-03-14')).toMatchObject([
      { title: 'Supper', place: { name: '성수역' }, when: { startMinute: 20 * 60 } },
    ]);
  });

  test('a merged series can be split again like any other', async () => {
    const { user, cast } = await apart(async (phone, tablet) => {
      await phone.edit(11, 'following', { title: 'Supper' });
      await tablet.edit(12, 'following', { hour: 20 });
    });
    await editorOf(user).edit(14, 'following', { mode: 'car' });
    await editorOf(user).edit(13, 'all', { title: 'Tea' });
    await cast.world.settled();
    expect((await cast.views()).tablet.agenda.slice(3)).toEqual([
      '03-13 20:00 Tea transit',
      '03-14 20:00 Supper car',
    ]);
  });

  test('a split lands between two of the other phone', async () => {
    const { mina } = await apart(async (phone, tablet) => {
      await phone.edit(11, 'following', { title: 'Supper' });
      await phone.edit(14, 'following', { mode: 'car' });
      await tablet.edit(13, 'following', { hour: 20 });
    });
    expect(mina.agenda.slice(2)).toEqual([
      '03-12 19:00 Supper transit',
      '03-13 20:00 Supper transit',
      '03-14 20:00 Supper car',
    ]);
  });

  test('a weekday that one phone moved comes once a week', async () => {
    const { mina } = await apart(
      async (phone, tablet) => {
        await phone.edit(17, 'following', { day: '2027-03-18' });
        await tablet.edit(17, 'following', { title: 'Supper' });
      },
      { rule: 'weekly', weekdays: [3], until: '2027-03-27' },
    );
    expect(mina.agenda.slice(1)).toEqual([
      '03-18 19:00 Supper transit',
      '03-25 19:00 Supper transit',
    ]);
  });

  test.each([undefined, null])(
    'a repeat that is turned off stays off (both: %s)',
    async (repeat) => {
      const { mina } = await apart(async (phone, tablet) => {
        await phone.edit(11, 'following', { repeat: null, hour: 20 });
        await tablet.edit(11, 'following', { repeat, title: 'Supper' });
      });
      expect(mina.agenda.slice(1)).toEqual(['03-11 20:00 Supper transit']);
    },
  );

  test('a new rule for the series does not run on into the other phone’s part', async () => {
    const { mina } = await apart(async (phone, tablet) => {
      await phone.edit(13, 'following', { title: 'Supper' });
      await tablet.edit(10, 'all', { repeat: { skipHolidays: true } });
    });
    expect(mina.agenda).toHaveLength(5);
  });

  test('a status stays with its date', async () => {
    const views = await apart(async (...editors) => {
      for (const editor of editors) {
        await editor.edit(11, 'following', { title: 'Supper' });
        await editor.start(11);
      }
    });
    for (const { agenda } of [views.mina, views.tablet]) {
      expect(agenda[1]).toBe('03-11 19:00 Supper transit preparing');
    }
  });

  test('what one phone did by itself stays as it was done', async () => {
    const { mina } = await apart(async (phone) => {
      await phone.edit(13, 'this', { title: 'Dropped' });
      await phone.edit(14, 'this', { title: 'Replaced' });
      await phone.edit(13, 'following', { title: 'Supper', hour: 21 });
      await phone.edit(14, 'this', { title: 'Feast' });
      await phone.edit(10, 'all', { title: 'Tea', repeat: { until: '2027-03-13' } });
    });
    expect(mina.agenda.slice(2)).toEqual([
      '03-12 19:00 Tea transit',
      '03-13 19:00 Dropped transit',
      '03-13 21:00 Supper transit',
      '03-14 21:00 Feast transit',
    ]);
  });
});

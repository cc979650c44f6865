import { expect, test } from 'vitest';
import { Cast } from '../support/sync/faults/cast';
import { memoryWorld, withFakeTimers } from '../support/sync/memoryWorld';
import { share } from '../support/sync/syncPhone';

withFakeTimers();

test('a former friend hears only of the appointments that were still ahead of them', async () => {
  const world = memoryWorld();
  const { mina, jun } = await new Cast(world).friends();
  const day = '2027-03-01';
  for (const sketch of [
    { title: 'Over', day },
    { title: 'Ended', day, repeat: { rule: 'daily', until: '2027-03-08' } },
    { title: 'Endless', day, repeat: { rule: 'weekly', weekdays: [1] } },
    { title: 'Left' },
  ]) {
    await share(await mina.add(sketch, sketch.title), mina, jun);
  }
  await jun.social.sharing.leave('Left');
  await world.settled();
  jun.phone.change({ tray: [] });

  await mina.social.friends.act('remove', jun.uid);
  await world.settled();
  expect(jun.notices()).toMatchObject([
    { title: 'Mina removed you from an appointment', body: 'Endless · Gangnam Station' },
  ]);
  expect([await jun.records(), jun.phone.state.pending]).toEqual([{}, []]);
});

test('a guest who is removed from one part of a split series is out of the others', async () => {
  const world = memoryWorld();
  const { mina, jun } = await new Cast(world).friends();
  const id = await mina.add({ repeat: { rule: 'daily' } });
  await share(id, mina, jun);
  const later = await mina.edit(id, { event: { title: 'Supper' } }, 'following', '2027-03-12');
  await world.settled();
  expect(Object.keys(await jun.records())).toHaveLength(2);

  await mina.social.sharing.uninvite(later.id, jun.uid);
  await world.settled();
  expect([await jun.records(), jun.phone.state.pending]).toEqual([{}, []]);
});

import { doc, getDoc } from 'firebase/firestore';
import { describe, expect, test } from 'vitest';
import { paths } from '@/api/schemas/documents';
import { createLocalPushGateway } from '../../../dev/providers/pushGateway';
import { namedPhone, OVER_GRPC, twoFriends } from '../../support/sync/emulatorPhones';
import { share } from '../../support/sync/syncPhone';

describe('friends', OVER_GRPC, () => {
  test('a request can be cancelled, declined and accepted, and both lists follow', async () => {
    const [mina, jun] = [await namedPhone('Mina'), await namedPhone('Jun')];
    const lists = () => [mina.contacts(), jun.contacts()];
    async function ask() {
      expect(await mina.social.friends.add(jun.code)).toEqual({
        outcome: 'requested',
        name: 'Jun',
      });
      await expect.poll(lists).toEqual([['Jun asked'], ['Mina asking']]);
    }

    await ask();
    await expect.poll(() => jun.notices()[0]?.title).toBe('Mina wants to be friends');
    await mina.social.friends.act('cancel', jun.uid);
    await expect.poll(lists).toEqual([[], []]);
    await ask();
    await jun.social.friends.act('decline', mina.uid);
    await expect.poll(lists).toEqual([[], []]);
    await ask();
    await jun.social.friends.act('accept', mina.uid);
    await mina.social.profile.setName(' 민아 ');
    await expect.poll(lists).toEqual([['Jun friend'], ['민아 friend']]);

    jun.phone.setAirplane(true);
    await jun.restart();
    expect(jun.contacts()).toEqual(['민아 friend']);
  });

  test('blocking ends the friendship and what was shared, until it is lifted', async () => {
    const { mina, jun } = await twoFriends();
    const id = await mina.add();
    await share(id, mina, jun);
    await jun.social.friends.act('block', mina.uid);
    await expect.poll(() => [mina.contacts(), jun.contacts()]).toEqual([[], ['Mina blocked']]);
    await expect.poll(() => [jun.record(id), mina.company(id).companions]).toEqual([undefined, []]);
    await jun.social.friends.act('unblock', mina.uid);
    await expect.poll(jun.contacts).toEqual([]);
  });

  test('a push makes a sleeping phone fetch its notice', async () => {
    const push = createLocalPushGateway();
    const [mina, jun] = [
      await namedPhone('Mina'),
      await namedPhone('Jun', '잠실', { server: { push } }),
    ];
    const registered = await getDoc(doc(jun.client.firestore, paths.push(jun.uid)));
    expect(registered.get('token')).toBe(await push.register());

    jun.phone.leave();
    await jun.phone.settled();
    await mina.social.friends.add(jun.code);
    expect(jun.notices()).toEqual([]);
    const notice = { kind: 'friendRequest', fromId: mina.uid, fromName: 'Mina' } as const;
    for (const id of ['first', 'repeated']) {
      await push.send(jun.uid, { id, notice });
      await jun.phone.settled();
      expect(jun.notices()).toHaveLength(1);
    }
  });
});

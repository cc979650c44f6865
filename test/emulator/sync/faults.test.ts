import { setTimeout } from 'node:timers/promises';
import { describe, expect, test } from 'vitest';
import { eventually, newPhone, OVER_GRPC } from '../../support/sync/emulatorPhones';
import { ACCOUNT_ACTIONS } from '../../support/sync/faults/accountActions';
import { FRIEND_ACTIONS } from '../../support/sync/faults/friendActions';
import { play, type Breakage } from '../../support/sync/faults/play';
import { SHARING_ACTIONS } from '../../support/sync/faults/sharingActions';

const ACTIONS = Object.entries({ ...FRIEND_ACTIONS, ...SHARING_ACTIONS, ...ACCOUNT_ACTIONS });

async function playOnEmulators(action, breakage?: Breakage) {
  const phones: ReturnType<typeof newPhone>[] = [];
  const linger = () => setTimeout(20);
  const world = {
    linger,
    newPhone: () => phones[phones.push(newPhone()) - 1],
    async settled() {
      await linger();
      for (const { phone } of phones) await phone.settled();
    },
  };
  const { cast, result, points } = await play(world, action, breakage);
  await eventually(async () => {
    const views = await cast.views();
    expect(views, JSON.stringify(breakage)).toMatchObject(result);
    for (const { backlog } of Object.values(views))
      expect(backlog).toEqual({ unsent: 0, refused: 0 });
  });
  for (const { phone } of phones) phone.kill();
  return points;
}

// Too slow for `npm test`. The in-memory server takes every other kind of fault.
describe.runIf(process.env.EVERY_FAULT)('on the real rules and Auth', OVER_GRPC, () => {
  test.each(ACTIONS)(
    '%s survives the loss of each request and of each answer',
    async (name, action) => {
      // What is uploaded after a sign-in is the same for every provider.
      const kinds = ['call', 'signIn', ...(name.includes('Apple') ? [] : ['write'])];
      const sent = (await playOnEmulators(action)).filter(
        ({ kind, isUsers }) => isUsers && kinds.includes(kind),
      );
      for (const point of sent) {
        for (const failure of ['requestLost', 'answerLost'] as const) {
          await playOnEmulators(action, { ...point, failure });
        }
      }
    },
  );
});

import { deleteApp, onLog } from 'firebase/app';
import { afterEach, beforeEach, onTestFinished, vi } from 'vitest';
import { FUNCTIONS_PATH } from '../../../dev/stack';
import { newClient, stack } from '../stack';
import { befriend, SyncPhone, type SyncPhoneOptions } from './syncPhone';

// The Firestore emulator now and then garbles a gRPC stream, which only the SDK's Node build uses.
// The SDK logs that and waits a minute, so the test's own error does not name the cause.
const GARBLED = /Received message larger than max/;
let garbling: string | undefined;
onLog(({ message }) => {
  if (GARBLED.test(message)) garbling = message;
});
beforeEach(() => void (garbling = undefined));
afterEach(({ task }) => {
  if (garbling && task.result?.state === 'fail') throw new Error(garbling);
});

/** Repeats a failed test only if that happened. Vitest 4.1 drops a condition that is a function. */
export const OVER_GRPC = { retry: { count: 2, condition: GARBLED } };

/** Repeats a check until it passes, since nothing says when the emulator's triggers are done. */
export const eventually = <T>(check: () => Promise<T>) => vi.waitFor(check, { timeout: 30_000 });

/** A newly installed app on the emulators. Its Firebase user outlives a kill, as on a phone. */
export function newPhone(options: SyncPhoneOptions = {}) {
  const client = newClient();
  const server = {
    functionsUrl: stack().url + FUNCTIONS_PATH,
    firebase: () => client,
    ...options.server,
  };
  const user = new SyncPhone({ ...options, server });
  onTestFinished(() => {
    user.phone.kill();
    return deleteApp(client.auth.app);
  });
  return Object.assign(user, { client });
}

export async function namedPhone(name: string, home = '신림', options?: SyncPhoneOptions) {
  const user = newPhone(options);
  await user.liveAt(home);
  await user.social.profile.setName(name);
  await user.phone.settled();
  return user;
}

export async function twoFriends(options?: SyncPhoneOptions) {
  const mina = await namedPhone('Mina', '신림', options);
  const jun = await namedPhone('Jun', '잠실', options);
  await befriend(mina, jun);
  return { mina, jun };
}

import { deleteApp } from 'firebase/app';
import { onTestFinished } from 'vitest';
import { FUNCTIONS_PATH } from '../../../dev/stack';
import { newClient, stack } from '../stack';
import { befriend, SyncPhone, type SyncPhoneOptions } from './syncPhone';

/** The Firestore emulator now and then garbles a gRPC stream, which only the SDK's Node build uses. */
export const OVER_GRPC = { retry: 2 };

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

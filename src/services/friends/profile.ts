import { paths, profileDocSchema } from '@/api/schemas/documents';
import { displayNameSchema, type FriendsRequest } from '@/api/schemas/social';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import { ignoreOutage, type Cloud } from '../sync/cloud';
import type { Sync } from '../sync/sync';

export interface Profile {
  /** The first name given also makes an anonymous user, with a friend code. */
  setName(displayName: string): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  sync: Sync;
}

export function createProfile(base: Base, { cloud, session, sync }: Parts): Profile {
  async function refresh(user: User): Promise<void> {
    const before = session.get().profile;
    const doc = await cloud.read(paths.profile(user.uid));
    const profile = profileDocSchema.safeParse(doc?.data).data;
    if (profile && session.get().profile === before) await session.change({ profile }, user);
  }

  // Only an account has other phones that can set its name, and only screens show it.
  sync.connection.state.subscribe(({ user }) => {
    if (!user?.provider || !base.device.getState().active) return;
    void base.track(refresh(user).catch(ignoreOutage));
  });

  return {
    async setName(typed) {
      const displayName = displayNameSchema.parse(typed);
      if (!session.get().uid) await cloud.signOut();
      if (!session.get().provider && !(await cloud.user())) await cloud.signInAnonymously();
      const user = await sync.identify();
      const request: FriendsRequest = { action: 'createProfile', displayName };
      const profile =
        session.get().profile ?? (await cloud.call('friends', request, profileDocSchema));
      if (profile.displayName !== displayName) {
        await cloud.write({ path: paths.profile(user.uid), fields: { displayName } });
      }
      await session.change({ profile: { ...profile, displayName } }, user);
      void sync.exchange();
    },
  };
}

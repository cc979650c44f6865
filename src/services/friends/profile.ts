import { paths, profileDocSchema } from '@/api/schemas/documents';
import { displayNameSchema, type FriendsRequest } from '@/api/schemas/social';
import type { Session } from '../auth/session';
import type { Cloud } from '../sync/cloud';
import type { Sync } from '../sync/sync';

export interface Profile {
  /** The first name given also makes an anonymous user, with a friend code. */
  setName(displayName: string): Promise<void>;
  /** Fetches the name and code, which another phone may have set. */
  refresh(): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  sync: Sync;
}

export function createProfile({ cloud, session, sync }: Parts): Profile {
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
    refresh: () =>
      sync.connection.whenCurrent(async (user) => {
        const before = session.get().profile;
        const doc = await cloud.read(paths.profile(user.uid));
        const profile = profileDocSchema.safeParse(doc?.data).data;
        if (profile && session.get().profile === before) await session.change({ profile }, user);
      }),
  };
}

import { ApiError } from '@/api/client';
import { paths, profileDocSchema, type ProfileDoc } from '@/api/schemas/documents';
import { displayNameSchema, type FriendsRequest } from '@/api/schemas/social';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import type { Cloud } from '../sync/cloud';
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
  // Another phone may have set the name, or this one without hearing back. Only screens show it.
  sync.onExchange(async (user) => {
    if (!base.device.getState().active) return;
    const before = session.get().profile;
    const profile = await fetchProfile(user).catch((error: unknown) => {
      sync.connection.close('lost');
      throw error;
    });
    if (profile && session.get().profile === before) await session.change({ profile }, user);
  });

  async function fetchProfile({ uid }: User): Promise<ProfileDoc | undefined> {
    const doc = await cloud.read(paths.profile(uid));
    const profile = profileDocSchema.optional().safeParse(doc?.data);
    if (!profile.success) throw new ApiError('BAD_ANSWER');
    return profile.data;
  }

  return {
    async setName(typed) {
      const displayName = displayNameSchema.parse(typed);
      if (!session.get().uid) await cloud.signOut();
      if (!session.get().provider && !(await cloud.user())) await cloud.signInAnonymously();
      const user = await sync.identify();
      const request: FriendsRequest = { action: 'createProfile', displayName };
      const known = session.get().profile;
      const profile = known ?? (await cloud.call('friends', request, profileDocSchema));
      if (known || profile.displayName !== displayName) {
        await cloud.write({ path: paths.profile(user.uid), fields: { displayName } });
      }
      await session.change({ profile: { ...profile, displayName } }, user);
      void sync.exchange();
    },
  };
}

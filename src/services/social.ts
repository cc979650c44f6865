import type { StoreApi } from 'zustand/vanilla';
import type { Tray } from './alerts/tray';
import type { Appointments } from './appointments/appointments';
import type { Statuses } from './appointments/statuses';
import { createAccount, type Account } from './auth/account';
import { createSession, type SessionState } from './auth/session';
import type { Base } from './base';
import { createFriends, type Friends } from './friends/friends';
import { showNotices } from './friends/notices';
import { createProfile, type Profile } from './friends/profile';
import { createRosters, type Rosters } from './friends/rosters';
import { createSharing, type Sharing } from './friends/sharing';
import type { Planner } from './planner/planner';
import type { Cloud } from './sync/cloud';
import { createSync, type Sync } from './sync/sync';

/** Everything that involves another person or another phone. */
export interface Social {
  /** False in a build without Firebase. */
  available: boolean;
  session: StoreApi<SessionState>;
  account: Account;
  profile: Profile;
  friends: Friends;
  sharing: Sharing;
  rosters: Rosters;
  sync: Sync;
}

interface Parts {
  cloud: Cloud;
  appointments: Appointments;
  statuses: Statuses;
  planner: Planner;
  tray: Tray;
}

export function createSocial(base: Base, given: Parts): Social {
  const session = createSession(base);
  const sync = createSync(base, { ...given, session });
  const parts = { ...given, session, sync };
  const friends = createFriends(base, parts);
  const sharing = createSharing(base, parts);
  showNotices(base, parts);
  return {
    available: given.cloud.available,
    session: session.store,
    account: createAccount(base, parts),
    profile: createProfile(base, parts),
    friends,
    sharing,
    rosters: createRosters(base, parts),
    sync,
  };
}

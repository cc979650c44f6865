import { z } from 'zod';
import { paths } from '@/api/schemas/documents';
import type { Base } from '../base';
import { ignoreOutage, type Cloud } from '../sync/cloud';
import type { Sync } from '../sync/sync';
import type { Session, User } from './session';

export interface Push {
  /** Stops the user's pushes from coming to this phone, if the server can be reached. */
  withdraw(): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  sync: Sync;
}

/** A push only makes the phone look sooner. What it says comes from the stored notice. */
export function connectPush(base: Base, { cloud, session, sync }: Parts): Push {
  const { push } = base.platform;
  const registered = base.db.cell({
    name: 'pushToken',
    schema: z.object({ uid: z.string(), token: z.string() }),
    initial: { uid: '', token: '' },
    isCache: true,
  });

  async function register(user: User): Promise<void> {
    const { uid } = user;
    const token = await push?.register();
    if (!token || (registered.get().uid === uid && registered.get().token === token)) return;
    await cloud.write({ path: paths.push(uid), fields: { token } });
    await session.storeFor(user, () => registered.update(() => ({ uid, token })));
  }

  if (push) {
    push.onAction(() => void base.track(sync.exchange()));
    sync.connection.state.subscribe(
      ({ user }) => user && void base.track(register(user).catch(ignoreOutage)),
    );
  }

  return {
    async withdraw() {
      const { uid } = registered.get();
      if (!uid) return;
      await cloud.write({ path: paths.push(uid), fields: { token: null } }).catch(ignoreOutage);
    },
  };
}

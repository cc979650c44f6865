import { ApiError } from '@/api/client';
import {
  deleteResponseSchema,
  prepareMergeResponseSchema,
  signInResponseSchema,
  type AccountRequest,
  type Provider,
} from '@/api/schemas/account';
import type { Base } from '../base';
import type { Planner } from '../planner/planner';
import {
  failedWith,
  ignoreOutage,
  REFUSED,
  SIGNED_OUT,
  UNREACHABLE,
  type Cloud,
} from '../sync/cloud';
import type { Sync } from '../sync/sync';
import { offeredProviders, promptForApple, promptForCode } from './prompts';
import { connectPush } from './push';
import { SOLO, type Session } from './session';

export interface Account {
  providers: Provider[];
  /** Resolves once the account's data is on the phone, or is left for the next connection. */
  signIn(provider: Provider): Promise<void>;
  /**
   * Sends what it can, then empties the phone. If changes would be lost it does nothing and says
   * how many, unless the user has agreed to discard them.
   */
  signOut(options?: { discard: boolean }): Promise<{ unsent: number }>;
  /** Erases the server's data, then the phone's. After a failure it can be called again. */
  deleteEverything(): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  sync: Sync;
  planner: Planner;
}

export function createAccount(base: Base, parts: Parts): Account {
  const { cloud, session, sync, planner } = parts;
  const { platform, db } = base;
  const push = connectPush(base, parts);

  function requireNetwork(): void {
    if (!base.device.getState().online) throw new ApiError(UNREACHABLE);
  }

  /** The ticket is the proof, after the switch, of who the phone's user was. */
  async function prepareMerge(): Promise<void> {
    const request: AccountRequest = { action: 'prepareMerge' };
    const { ticket } = await cloud.call('account', request, prepareMergeResponseSchema);
    await session.change({ mergeTicket: ticket });
  }

  async function switchUser(provider: Provider): Promise<void> {
    if (provider === 'apple') {
      const { proof, link } = await promptForApple(platform);
      await session.change({ joining: provider });
      await cloud.signInWithApple(proof, prepareMerge);
      // Deleting the account asks again if this never arrives.
      await cloud.call('account', link).catch(ignoreOutage);
      return;
    }
    const request = await promptForCode(platform, provider);
    const { uid, customToken } = await cloud.call('account', request, signInResponseSchema);
    const before = await cloud.user();
    if (before?.isAnonymous && before.uid !== uid) await prepareMerge();
    await session.change({ joining: provider });
    await cloud.signInWithToken(customToken);
  }

  async function emptyPhone(): Promise<void> {
    const { notifications } = platform;
    const { uid, erasing } = session.get();
    if (uid || erasing) {
      await session.change({ ...SOLO, erasing: true });
      await cloud.signOut().catch(ignoreOutage);
    }
    for (const { identifier } of await notifications.getAllScheduledNotificationsAsync()) {
      await notifications.cancelScheduledNotificationAsync(identifier);
    }
    for (const { request } of await notifications.getPresentedNotificationsAsync()) {
      await notifications.dismissNotificationAsync(request.identifier);
    }
    await db.erase();
    // With no records left, this clears the widget and the geofences too.
    await planner.apply();
  }

  async function deleteOnServer(): Promise<void> {
    const isDeleted = async (): Promise<boolean> => {
      const request: AccountRequest = { action: 'delete' };
      return (await cloud.call('account', request, deleteResponseSchema)).outcome === 'deleted';
    };
    // Nobody can sign in as an anonymous or deleted user again, so only the phone is left to empty.
    const { provider, deleting } = session.get();
    if ((!provider || deleting) && !(await cloud.user())) return;
    requireNetwork();
    await session.change({ deleting: true }, await sync.identify());
    try {
      if (await isDeleted()) return;
      await cloud.call('account', (await promptForApple(platform)).link);
      if (!(await isDeleted())) throw new ApiError(REFUSED);
    } catch (error) {
      // An earlier attempt got through, and its answer was lost.
      if (!failedWith(error, SIGNED_OUT)) throw error;
    }
  }

  db.onOpen(() => {
    if (session.get().erasing) void base.track(emptyPhone());
  });

  return {
    providers: cloud.available ? offeredProviders(platform) : [],
    async signIn(provider) {
      requireNetwork();
      await switchUser(provider);
      await sync.identify().catch(ignoreOutage).finally(sync.exchange);
    },
    async signOut({ discard } = { discard: false }) {
      if (!discard) {
        sync.endUndo();
        await sync.retry();
        const unsent = await sync.countUnsent();
        if (unsent > 0) return { unsent };
      }
      await push.withdraw();
      await emptyPhone();
      return { unsent: 0 };
    },
    async deleteEverything() {
      await db.open();
      if (session.get().uid && cloud.available) await deleteOnServer();
      await emptyPhone();
    },
  };
}

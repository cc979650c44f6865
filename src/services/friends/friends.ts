import type { StoreApi } from 'zustand/vanilla';
import { blockedDocSchema, friendshipDocSchema, paths } from '@/api/schemas/documents';
import {
  addFriendResponseSchema,
  type AddFriendResponse,
  type FriendsRequest,
} from '@/api/schemas/social';
import { derived } from '@/stores/derived';
import type { Session } from '../auth/session';
import type { Base } from '../base';
import type { Cloud } from '../sync/cloud';
import type { Sync } from '../sync/sync';

export interface Contact {
  id: string;
  name: string;
  /** `asking` wants to be the user's friend, and `asked` has yet to answer the user. */
  standing: 'friend' | 'asking' | 'asked' | 'blocked';
}

export type FriendAction = Extract<FriendsRequest, { friendId: string }>['action'];

export interface Friends {
  /** In order of name. Stored, so that it shows offline. */
  contacts: StoreApi<Contact[]>;
  add(code: string): Promise<AddFriendResponse>;
  act(action: FriendAction, friendId: string): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  sync: Sync;
}

export function createFriends({ db }: Base, { cloud, session, sync }: Parts): Friends {
  // Both are keyed by their documents' paths.
  const friendships = db.table({ name: 'friendships', schema: friendshipDocSchema });
  const blocks = db.table({ name: 'blocks', schema: blockedDocSchema });

  sync.connection.onDocs(async (docs, { uid }) => {
    await friendships.updateMany([], () =>
      docs
        .filter(({ path }) => path.startsWith(`${paths.friendships}/`))
        .map(({ path, data }) => {
          const friendship = friendshipDocSchema.safeParse(data).data;
          return [path, friendship?.state === 'ended' ? undefined : friendship];
        }),
    );
    await blocks.updateMany([], () =>
      docs
        .filter(({ path }) => path === paths.blocked(uid))
        .map(({ path, data }) => [path, blockedDocSchema.safeParse(data).data]),
    );
  });

  function listContacts(): Contact[] {
    const { uid } = session.get();
    if (!uid) return [];
    const blocked = Object.entries(blocks.get(paths.blocked(uid))?.names ?? {});
    const contacts = new Map<string, Contact>();
    for (const { memberIds, names, state, requestedBy } of friendships.values()) {
      const id = memberIds.find((member) => member !== uid);
      if (!id || !memberIds.includes(uid)) continue;
      const request = requestedBy === uid ? 'asked' : 'asking';
      const standing = state === 'accepted' ? 'friend' : request;
      contacts.set(id, { id, name: names[id] ?? '', standing });
    }
    for (const [id, name] of blocked) contacts.set(id, { id, name, standing: 'blocked' });
    const { compare } = new Intl.Collator('ko');
    return [...contacts.values()].sort((a, b) => compare(a.name, b.name));
  }

  return {
    contacts: derived([friendships.store, blocks.store, session.store], listContacts),
    async add(code) {
      await sync.identify();
      const request: FriendsRequest = { action: 'add', code };
      return cloud.call('friends', request, addFriendResponseSchema);
    },
    async act(action, friendId) {
      await sync.identify();
      await cloud.call('friends', { action, friendId } satisfies FriendsRequest);
    },
  };
}

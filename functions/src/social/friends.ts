import type { Transaction } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import type { FriendshipDoc } from '@/api/schemas/documents';
import { friendsRequestSchema, MAX_FRIENDS, type AddFriendResponse } from '@/api/schemas/social';
import { HOUR } from '@/domain/time';
import { parseRequest, requireUser, type Caller } from '../http/callable';
import { db } from '../store';
import { findCodeOwner } from './codeLookup';
import {
  endedFriendship,
  friendshipsOf,
  readBlocked,
  readFriendship,
  writeBlock,
  writeFriendship,
} from './friendships';
import { separate } from './members';
import type { Notify } from './notices';
import { createProfile, isClosed, readProfile, requireOpen } from './profiles';

interface Asked extends AddFriendResponse {
  written?: FriendshipDoc;
}

async function hasRoomForFriends(uid: string): Promise<boolean> {
  const friends = await friendshipsOf(uid).where('state', '==', 'accepted').count().get();
  return friends.data().count < MAX_FRIENDS;
}

async function ask(transaction: Transaction, uid: string, otherId: string): Promise<Asked> {
  const [mine, theirs, blockedByMe, blockedByThem, friendship, theyLeft] = await Promise.all([
    readProfile(transaction, uid),
    readProfile(transaction, otherId),
    readBlocked(transaction, uid),
    readBlocked(transaction, otherId),
    readFriendship(transaction, uid, otherId),
    isClosed(transaction, otherId),
    requireOpen(transaction, uid),
  ]);
  if (!mine) throw new HttpsError('failed-precondition', 'Choose a display name first.');
  if (!theirs || theyLeft || blockedByThem.has(uid)) return { outcome: 'unknownCode' };

  const name = theirs.displayName;
  if (blockedByMe.has(otherId)) return { outcome: 'blocked', name };
  if (friendship?.state === 'accepted') return { outcome: 'alreadyFriends', name };
  if (friendship?.requestedBy === uid) return { outcome: 'alreadyRequested', name };

  const theyAsked = friendship?.requestedBy === otherId;
  const written: FriendshipDoc = {
    memberIds: [uid, otherId],
    names: { [uid]: mine.displayName, [otherId]: name },
    state: theyAsked ? 'accepted' : 'pending',
    requestedBy: theyAsked ? otherId : uid,
  };
  writeFriendship(transaction, written);
  return { outcome: theyAsked ? 'accepted' : 'requested', name, written };
}

/** At most one of each kind an hour, so that asking and cancelling cannot pester anyone. */
function announce(notify: Notify, fromId: string, friendship: FriendshipDoc): Promise<void> {
  const kind = friendship.state === 'accepted' ? 'friendAccepted' : 'friendRequest';
  return notify(
    friendship.memberIds.filter((id) => id !== fromId),
    `${kind}-${fromId}-${Math.floor(Date.now() / HOUR)}`,
    { kind, fromId, fromName: friendship.names[fromId] },
  );
}

async function add(
  uid: string,
  otherId: string | undefined,
  notify: Notify,
): Promise<AddFriendResponse> {
  if (!otherId) return { outcome: 'unknownCode' };
  if (otherId === uid) return { outcome: 'ownCode' };
  if (!(await hasRoomForFriends(uid))) return { outcome: 'tooManyFriends' };
  const { written, ...response } = await db().runTransaction((transaction) =>
    ask(transaction, uid, otherId),
  );
  if (written) await announce(notify, uid, written);
  return response;
}

async function accept(uid: string, otherId: string, notify: Notify): Promise<void> {
  const written = await db().runTransaction(async (transaction) => {
    const friendship = await readFriendship(transaction, uid, otherId);
    if (friendship?.state === 'accepted') return undefined;
    if (friendship?.requestedBy !== otherId) {
      throw new HttpsError('not-found', 'There is no request from this person.');
    }
    const accepted: FriendshipDoc = { ...friendship, state: 'accepted' };
    writeFriendship(transaction, accepted);
    return accepted;
  });
  if (written) await announce(notify, uid, written);
}

function dropRequest(fromId: string, toId: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const friendship = await readFriendship(transaction, fromId, toId);
    if (friendship?.state === 'pending' && friendship.requestedBy === fromId) {
      writeFriendship(transaction, endedFriendship(friendship.memberIds));
    }
  });
}

async function part(uid: string, otherId: string, how: 'remove' | 'block'): Promise<void> {
  await db().runTransaction(async (transaction) => {
    const friendship = await readFriendship(transaction, uid, otherId);
    const theirs = await readProfile(transaction, otherId);
    if (!friendship?.memberIds.includes(uid) || !theirs) return;
    if (how === 'block') writeBlock(transaction, uid, otherId, theirs.displayName);
    if (friendship.state !== 'ended') {
      writeFriendship(transaction, endedFriendship(friendship.memberIds));
    }
  });
  await separate(uid, otherId);
}

function unblock(uid: string, otherId: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const blocked = await readBlocked(transaction, uid);
    if (blocked.has(otherId)) writeBlock(transaction, uid, otherId, null);
  });
}

export async function handleFriends(
  data: unknown,
  caller: Caller,
  notify: Notify,
): Promise<object | void> {
  const { uid } = requireUser(caller);
  const request = parseRequest(friendsRequestSchema, data);
  switch (request.action) {
    case 'createProfile':
      return createProfile(uid, request.displayName);
    case 'add':
      return add(uid, await findCodeOwner(request.code, uid, caller.address), notify);
    case 'accept':
      return accept(uid, request.friendId, notify);
    case 'decline':
      return dropRequest(request.friendId, uid);
    case 'cancel':
      return dropRequest(uid, request.friendId);
    case 'remove':
    case 'block':
      return part(uid, request.friendId, request.action);
    case 'unblock':
      return unblock(uid, request.friendId);
  }
}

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
import type { Notifying, Tell } from './notices';
import { createProfile, isClosed, readProfile, requireOpen } from './profiles';
import { separate } from './removals';

async function hasRoomForFriends(uid: string): Promise<boolean> {
  const friends = await friendshipsOf(uid).where('state', '==', 'accepted').count().get();
  return friends.data().count < MAX_FRIENDS;
}

/** At most one notice of each kind an hour, so that asking and cancelling cannot pester anyone. */
async function writeAndAnnounce(
  transaction: Transaction,
  tell: Tell,
  fromId: string,
  friendship: FriendshipDoc,
): Promise<void> {
  const kind = friendship.state === 'accepted' ? 'friendAccepted' : 'friendRequest';
  await tell(
    friendship.memberIds.filter((id) => id !== fromId),
    `${kind}-${fromId}-${Math.floor(Date.now() / HOUR)}`,
    { kind, fromId, fromName: friendship.names[fromId] },
  );
  writeFriendship(transaction, friendship);
}

async function ask(
  transaction: Transaction,
  tell: Tell,
  uid: string,
  otherId: string,
): Promise<AddFriendResponse> {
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
  await writeAndAnnounce(transaction, tell, uid, {
    memberIds: [uid, otherId],
    names: { [uid]: mine.displayName, [otherId]: name },
    state: theyAsked ? 'accepted' : 'pending',
    requestedBy: theyAsked ? otherId : uid,
  });
  return { outcome: theyAsked ? 'accepted' : 'requested', name };
}

async function add(
  uid: string,
  otherId: string | undefined,
  notifying: Notifying,
): Promise<AddFriendResponse> {
  if (!otherId) return { outcome: 'unknownCode' };
  if (otherId === uid) return { outcome: 'ownCode' };
  if (!(await hasRoomForFriends(uid))) return { outcome: 'tooManyFriends' };
  return notifying((transaction, tell) => ask(transaction, tell, uid, otherId));
}

function accept(uid: string, otherId: string, notifying: Notifying): Promise<void> {
  return notifying(async (transaction, tell) => {
    const friendship = await readFriendship(transaction, uid, otherId);
    if (friendship?.state === 'accepted') return;
    if (friendship?.requestedBy !== otherId) {
      throw new HttpsError('not-found', 'There is no request from this person.');
    }
    await writeAndAnnounce(transaction, tell, uid, { ...friendship, state: 'accepted' });
  });
}

function dropRequest(fromId: string, toId: string): Promise<void> {
  return db().runTransaction(async (transaction) => {
    const friendship = await readFriendship(transaction, fromId, toId);
    if (friendship?.state === 'pending' && friendship.requestedBy === fromId) {
      writeFriendship(transaction, endedFriendship(friendship.memberIds));
    }
  });
}

async function part(
  uid: string,
  otherId: string,
  how: 'remove' | 'block',
  notifying: Notifying,
): Promise<void> {
  // The friendship ends last, since without it the user has no button with which to try again.
  await separate(uid, otherId, notifying);
  await db().runTransaction(async (transaction) => {
    const friendship = await readFriendship(transaction, uid, otherId);
    const theirs = await readProfile(transaction, otherId);
    if (!friendship?.memberIds.includes(uid) || !theirs) return;
    if (how === 'block') writeBlock(transaction, uid, otherId, theirs.displayName);
    if (friendship.state !== 'ended') {
      writeFriendship(transaction, endedFriendship(friendship.memberIds));
    }
  });
  // For an invitation that came in between.
  await separate(uid, otherId, notifying);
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
  notifying: Notifying,
): Promise<object | void> {
  const { uid } = requireUser(caller);
  const request = parseRequest(friendsRequestSchema, data);
  switch (request.action) {
    case 'createProfile':
      return createProfile(uid, request.displayName);
    case 'add':
      return add(uid, await findCodeOwner(request.code, uid, caller.address), notifying);
    case 'accept':
      return accept(uid, request.friendId, notifying);
    case 'decline':
      return dropRequest(request.friendId, uid);
    case 'cancel':
      return dropRequest(uid, request.friendId);
    case 'remove':
    case 'block':
      return part(uid, request.friendId, request.action, notifying);
    case 'unblock':
      return unblock(uid, request.friendId);
  }
}

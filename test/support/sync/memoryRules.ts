import { appointmentDocSchema } from '@/api/schemas/documents';
import type { Fields } from '@/services/sync/cloud';

// The part of firestore.rules that a well-behaved phone can run into.

const isMemberOf = (appointment: Fields | undefined, uid: string) =>
  [appointment?.ownerId, appointment?.guestIds].flat().includes(uid);

export function mayRead(uid: string, path: string, find: (path: string) => Fields | undefined) {
  const [collection, id, , participant] = path.split('/');
  if (collection !== 'appointments') return true;
  return participant === uid || isMemberOf(find(`${collection}/${id}`), uid);
}

/** An appointment is whole, and nothing deleted comes back. */
function isOwnersWrite(before: Fields, after: Fields) {
  if (after.deleted) return !('event' in after);
  const keepsSkips = Object.keys(before.skipped ?? {}).every((day) => day in Object(after.skipped));
  return !before.deleted && keepsSkips && appointmentDocSchema.safeParse(after).success;
}

export function mayWrite(uid: string, path: string, before: Fields, after: Fields) {
  const [collection, id, , participant] = path.split('/');
  if (Object(before.split).merged && after.split !== before.split && !after.deleted) return false;
  if (collection !== 'appointments') return id === uid;
  if (!participant) {
    const isOwner = after.ownerId === uid && (before.ownerId ?? uid) === uid;
    return isOwner && isOwnersWrite(before, after);
  }
  const repeatsDecline = Object.keys(after).every((field) => after[field] === before[field]);
  return (
    participant === uid &&
    (before.invite === 'declined'
      ? repeatsDecline
      : before.invite === 'pending' || before.invite === 'accepted')
  );
}

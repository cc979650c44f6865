import type { AppointmentDoc, ParticipantDoc } from '@/api/schemas/documents';
import type { Occurrence } from '@/domain/occurrences';
import { isSameTrip, type Status } from '@/domain/status';
import type { Instant } from '@/domain/time';

/** Someone else in an appointment, as things stand for one of its dates. */
export interface Companion {
  id: string;
  name: string;
  isOwner: boolean;
  /** Undefined until the phone has heard. */
  answer?: 'pending' | 'accepted' | 'declined';
  status: Status;
  eta: Instant | null;
}

interface Known {
  /** Says who is in. It is always kept current, where `participants` may be old or missing. */
  shared: AppointmentDoc | undefined;
  participants: ParticipantDoc[];
  uid: string | null;
}

function progressOf(
  participant: ParticipantDoc | undefined,
  occurrence: Occurrence,
  now: Instant,
): Pick<Companion, 'status' | 'eta'> {
  const { status = 'idle', start = null, day, eta = null } = participant ?? {};
  const isThisTrip =
    start !== null && day === occurrence.originalDay && isSameTrip({ start }, occurrence);
  return isThisTrip && now < occurrence.end ? { status, eta } : { status: 'idle', eta: null };
}

/** The owner first, then guests in the order invited, then those who said no. */
export function companionsOf(known: Known, occurrence: Occurrence, now: Instant): Companion[] {
  const { shared, participants, uid } = known;
  if (!shared || shared.deleted) return [];
  const memberIds = [shared.ownerId, ...shared.guestIds].filter((id) => id in shared.names);
  const members = memberIds.map((id): Companion => {
    const isOwner = id === shared.ownerId;
    const participant = participants.find(({ profileId }) => profileId === id);
    const invite = isOwner ? 'accepted' : participant?.invite;
    const answer = invite && (invite === 'accepted' ? invite : 'pending');
    const name = shared.names[id];
    return { id, name, isOwner, answer, ...progressOf(participant, occurrence, now) };
  });
  const declined = participants
    .filter(({ profileId, invite }) => invite === 'declined' && !memberIds.includes(profileId))
    .map(({ profileId: id, name }): Companion => {
      return { id, name, isOwner: false, answer: 'declined', status: 'idle', eta: null };
    });
  return [...members, ...declined].filter(({ id }) => id !== uid);
}

import { ApiError } from '@/api/client';
import type { AccountRequest } from '@/api/schemas/account';
import { createSerial } from '../serial';
import { failedWith, REFUSED, SIGNED_OUT, type Cloud } from '../sync/cloud';
import type { Session, User } from './session';

interface Parts {
  cloud: Cloud;
  session: Session;
  /** Makes the next connection fetch everything. */
  rewind(): Promise<void>;
  /** Makes the phone's records new again, when the user they were uploaded as is out of reach. */
  disown(): Promise<void>;
}

/** Says who the phone speaks for, once any change of user has been seen through. */
export type Identify = () => Promise<User>;

export function createIdentify({ cloud, session, rewind, disown }: Parts): Identify {
  const serial = createSerial();

  async function merge(ticket: string, user: User): Promise<void> {
    try {
      await cloud.call('account', { action: 'merge', ticket } satisfies AccountRequest);
    } catch (error) {
      if (!failedWith(error, REFUSED)) throw error;
      await disown();
    }
    await session.change({ mergeTicket: null }, user);
  }

  return () =>
    serial(async () => {
      const known = await cloud.user();
      const { uid, provider, joining, mergeTicket, erasing } = session.get();
      if (!known || erasing) throw new ApiError(SIGNED_OUT);
      const user = { uid: known.uid, provider: known.isAnonymous ? null : (joining ?? provider) };
      if (user.uid !== uid) {
        if (uid && !mergeTicket) await disown();
        await rewind();
        await session.change({ ...user, joining: null, profile: null, deleting: false });
      } else if (user.provider !== provider) {
        await session.change({ ...user, joining: null }, user);
      }
      if (mergeTicket && user.provider) await merge(mergeTicket, user);
      return user;
    });
}

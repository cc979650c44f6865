import equal from 'fast-deep-equal';
import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { ApiError } from '@/api/client';
import type { Identify } from '../auth/identify';
import type { Session, User } from '../auth/session';
import type { Base } from '../base';
import { failedWith, SIGNED_OUT, UNREACHABLE, type Cloud, type Doc } from './cloud';
import { advance, cursorPast, cursorSchema, feedsOf, type Cursor } from './feeds';
import { isReadable } from './readable';
import { within } from './within';

export type Phase = 'closed' | 'live' | 'lost' | 'signedOut';

/** It is given only documents that fit their schemas. */
type Receiver = (docs: Doc[], user: User) => Promise<void>;

/** The listeners on a user's feeds. They are open while the app is on screen or has work to do. */
export interface Connection {
  state: StoreApi<{ phase: Phase; user?: User }>;
  /** Receivers run in the order in which they were added. The `first` sees the records as they were. */
  onDocs(receiver: Receiver, turn?: 'first'): void;
  /** Runs a task once the phone has all that the server knows. */
  whenCurrent<T>(task: (user: User) => Promise<T>): Promise<T>;
  close(phase?: 'lost'): void;
  closeIfIdle(): void;
  rewind(): Promise<void>;
}

interface Parts {
  cloud: Cloud;
  session: Session;
  identify: Identify;
}

interface Line {
  user: User;
  current: Promise<void>;
  hangUp(): void;
}

/** A server that stays silent this long counts as lost. */
const ANSWER_LIMIT = 10_000;
/** For a phone that may have years of appointments to fetch. */
const BACKLOG_LIMIT = 120_000;

export function createConnection(base: Base, { cloud, session, identify }: Parts): Connection {
  const state: Connection['state'] = createStore(() => ({ phase: 'closed' as Phase }));
  const cursors = base.db.cell<Record<string, Cursor>>({
    name: 'cursors',
    schema: z.record(z.string(), cursorSchema),
    initial: {},
  });
  const receivers: Receiver[] = [];
  let line: Line | undefined;
  let tasks = 0;
  let timedOut = false;
  const isJoining = (user: User): boolean =>
    !!user.provider && Object.keys(cursors.get()).length === 0;

  function close(phase: Phase = 'closed'): void {
    line?.hangUp();
    line = undefined;
    state.setState({ phase, user: undefined });
  }

  async function store(answers: Map<string, Doc[]>, user: User, isFirst: boolean): Promise<void> {
    // Notices from before this phone joined the account are no news.
    const passed = isJoining(user)
      ? { notices: cursorPast(answers.get('notices') ?? []) }
      : undefined;
    if (passed) answers.delete('notices');
    const unread = new Set([...answers.values()].flat().filter((doc) => !isReadable(doc)));
    const docs = [...answers.values()].flat().filter((doc) => !unread.has(doc));
    if (docs.length > 0) for (const receive of receivers) await receive(docs, user);
    if (unread.size > 0 && !Object.values(cursors.get()).some(({ isHeld }) => isHeld)) {
      base.toasts.getState().show({ text: base.words.getState().t('account.unreadableToast') });
    }
    await cursors.update((before) => {
      const after: Record<string, Cursor> = { ...before, ...passed };
      for (const [name, found] of answers) {
        after[name] = advance(
          before[name],
          found,
          isFirst,
          found.filter((doc) => unread.has(doc)),
        );
      }
      return after;
    });
  }

  function open(user: User): Line {
    const feeds = Object.entries(feedsOf(user));
    // The first answers are stored together, since an appointment is spread over several feeds.
    const first = new Map<string, Doc[]>(feeds.map(([name]) => [name, []]));
    const silent = new Set(first.keys());
    // So are later ones that arrive while the store is busy.
    let gathered = first;
    let hangUp = (): void => {};
    let isOpen = true;
    const lost = (): void => void (isOpen && close('lost'));

    const current = new Promise<void>((resolve, reject) => {
      function take(answers: Map<string, Doc[]>): void {
        const isFirst = answers === first;
        const storing = session.storeFor(user, async () => {
          gathered = new Map();
          try {
            if (isOpen) await store(answers, user, isFirst);
          } catch (error) {
            // No later answer may move the cursor past this one.
            lost();
            base.report(error);
          }
          if (isOpen && isFirst) state.setState({ phase: 'live', user });
          resolve();
        });
        void base.track(storing.catch(lost));
      }
      const stops = feeds.map(([name, feed]) =>
        cloud.follow(feed, cursors.get()[name]?.after ?? 0, {
          lost,
          next(docs) {
            const isBatchNew = silent.delete(name) ? silent.size === 0 : gathered.size === 0;
            gathered.set(name, [...(gathered.get(name) ?? []), ...docs]);
            if (isBatchNew) take(gathered);
          },
        }),
      );
      hangUp = () => {
        isOpen = false;
        stops.forEach((stop) => stop());
        reject(new ApiError(UNREACHABLE));
      };
    });
    const limit = timedOut || isJoining(user) ? BACKLOG_LIMIT : ANSWER_LIMIT;
    timedOut = false;
    within(limit, current).catch(() => {
      timedOut = isOpen;
      lost();
    });
    return { user, current, hangUp };
  }

  async function connect(): Promise<User> {
    const user = await identify().catch((error: unknown) => {
      if (session.get().uid) close(failedWith(error, SIGNED_OUT) ? 'signedOut' : 'lost');
      throw error;
    });
    if (!base.device.getState().online) throw new ApiError(UNREACHABLE);
    if (line && !equal(line.user, user)) close();
    line ??= open(user);
    await line.current;
    return user;
  }

  function closeIfIdle(): void {
    if (line && tasks === 0 && !base.device.getState().active) close();
  }

  return {
    state,
    closeIfIdle,
    close,
    onDocs: (receiver, turn) =>
      void (turn ? receivers.unshift(receiver) : receivers.push(receiver)),
    async rewind() {
      close();
      // An answer that is being stored would put the last user's cursors back.
      await session.change({});
      await cursors.update(() => ({}));
    },
    async whenCurrent(task) {
      tasks += 1;
      try {
        return await task(await connect());
      } finally {
        tasks -= 1;
        closeIfIdle();
      }
    },
  };
}

import { randomUUID } from 'node:crypto';
import { setImmediate } from 'node:timers/promises';
import axios from 'axios';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { afterEach, beforeEach, expect, vi } from 'vitest';
import { ApiError } from '@/api/client';
import { createWork } from '@/services/work';
import { standInSignIn } from '../../../dev/providers/signIn';
import { createFunctions } from '../../../functions/src/createFunctions';
import { memoryAdmin } from './memoryAdmin';
import { createMemoryServer } from './memoryServer';
import { SyncPhone } from './syncPhone';

vi.mock('firebase-admin/auth', () => ({ getAuth: vi.fn() }));
vi.mock('firebase-admin/firestore', async () => {
  const { FieldValue, Timestamp } = await import('./memoryAdmin');
  return { FieldValue, Timestamp, getFirestore: vi.fn() };
});

const TRIGGERS = {
  onAppointmentWritten: /^appointments\/(?<id>[^/]+)$/,
  onParticipantUpdated: /^appointments\/(?<id>[^/]+)\/participants\/(?<uid>[^/]+)$/,
  onProfileUpdated: /^profiles\/(?<uid>[^/]+)$/,
  onPlanUpdated: /^profiles\/(?<uid>[^/]+)\/plans\/(?<id>[^/]+)$/,
};
const functions = createFunctions({ packsDir: '', now: Date.now, signIn: standInSignIn });
const OUTAGE = new ApiError('INTERNAL');

async function turns(count: number) {
  for (let turn = 0; turn < count; turn++) await setImmediate();
}

/** Also fails a test in which a trigger or a phone logs an error. */
export function withFakeTimers() {
  beforeEach(() => {
    vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout'] });
    vi.spyOn(console, 'error');
  });
  afterEach(() => {
    const errors = vi.mocked(console.error).mock.calls;
    vi.useRealTimers();
    vi.restoreAllMocks();
    expect(errors).toEqual([]);
  });
}

/** Phones and the real functions, on the in-memory server. It needs fake timers. */
export function memoryWorld() {
  const server = createMemoryServer();
  const phones: SyncPhone[] = [];
  const triggers = createWork(console.error);
  const admin = memoryAdmin(server, () => {
    if (world.commitFails()) throw OUTAGE;
  });
  vi.mocked(getFirestore).mockReset().mockReturnValue(admin.firestore);
  // Only crash reports go this way, and they stay on the phone for a test to find.
  axios.defaults.adapter = () => Promise.reject(new Error('Network Error'));
  vi.mocked(getAuth).mockReset().mockReturnValue(admin.auth);

  server.answer = (name, data, user) => {
    const firebase = { sign_in_provider: user?.isAnonymous ? 'anonymous' : 'custom' };
    const auth = user && { uid: user.uid, token: { firebase } };
    const rawRequest = { get: () => randomUUID(), rawBody: JSON.stringify(data) };
    return functions[name].run({ data, auth, rawRequest }).catch((error) => {
      throw error.httpErrorCode ? new ApiError(error.httpErrorCode.canonicalName) : error;
    });
  };

  async function fire(name: string, event: object) {
    await setImmediate();
    try {
      await functions[name].run(event);
    } catch (error) {
      if (error !== OUTAGE) throw error;
      await fire(name, event);
    }
  }

  let commits = 0;
  server.commits.on((changes) => {
    commits += 1;
    for (const { path, before, after } of changes) {
      for (const [name, pattern] of Object.entries(TRIGGERS)) {
        const params = pattern.exec(path)?.groups;
        if (!params || (name.endsWith('Updated') && !(before && after))) continue;
        const data = {
          before: admin.snapshotOf(path, before),
          after: admin.snapshotOf(path, after),
        };
        void triggers.track(world.deliver(() => fire(name, { data, params })));
      }
    }
  });

  const world = {
    server,
    phones,
    /** Asked before each of the functions' own writes. */
    commitFails: () => false,
    /** Runs each trigger. Firebase may do that late, or more than once. */
    deliver: (trigger: () => Promise<void>) => trigger(),
    /** As on a real server, where a phone has sent all that it has before a trigger starts. */
    delayTriggers() {
      world.deliver = async (trigger) => {
        await turns(25);
        await trigger();
      };
    },
    newPhone() {
      const cloud = server.connect();
      phones.push(
        new SyncPhone({ cloudFor: () => cloud, server: { functionsUrl: 'http://127.0.0.1' } }),
      );
      return phones.at(-1)!;
    },
    /** Waits until no phone or trigger has anything left to do. */
    async settled() {
      for (let seen = -1; seen !== commits;) {
        seen = commits;
        await triggers.settled();
        await setImmediate();
        for (const { phone } of phones) await phone.settled();
      }
    },
    /** Longer than the app waits for an exchange. */
    async linger() {
      await vi.advanceTimersByTimeAsync(30_000);
      await turns(10);
    },
  };
  return world;
}

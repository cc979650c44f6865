import equal from 'fast-deep-equal';
import { z } from 'zod';
import type { Api } from '@/api/client';
import { crashReportSchema, MAX_CRASH_REPORTS, type CrashReport } from '@/api/schemas/crash';
import type { Platform } from '../platform';
import { coalesce, createSerial } from '../serial';
import { parseStored } from '../storage/disk';
import { describeError } from './describeError';

/** Outside the database, which may be what failed. */
const QUEUE_KEY = 'seulseul:crashes';
/** How long a dying app waits for its report to be stored. */
const LAST_WORDS = 500;

const queueSchema = z.array(crashReportSchema);

type CrashPlatform = Pick<
  Platform,
  'os' | 'device' | 'clock' | 'storage' | 'network' | 'errors'
> & {
  appVersion: string;
};

interface CrashReporter {
  /** Stores a report and tries to send it. It never fails. */
  report(error: unknown): Promise<void>;
}

/** Also takes over the global handler, and sends what is waiting now and at each reconnect. */
export function createCrashReporter(platform: CrashPlatform, api: Api): CrashReporter {
  const { os, device, appVersion, clock, storage, network, errors } = platform;
  const inTurn = createSerial();
  const seen = new Set<string>();

  async function readQueue(): Promise<CrashReport[]> {
    const [[, text]] = await storage.multiGet([QUEUE_KEY]);
    return parseStored(queueSchema, text ?? '[]') ?? [];
  }

  const changeQueue = (change: (queue: CrashReport[]) => CrashReport[]): Promise<void> =>
    inTurn(async () => {
      const queue = change(await readQueue()).slice(-MAX_CRASH_REPORTS);
      await storage.multiSet([[QUEUE_KEY, JSON.stringify(queue)]]);
    }).catch(() => undefined);

  const send = coalesce(async () => {
    try {
      const reports = await inTurn(readQueue);
      if (reports.length === 0) return;
      await api.call('reportCrash', { reports }, z.unknown());
      await changeQueue((queue) => queue.filter((it) => !reports.some((sent) => equal(it, sent))));
    } catch {
      // They stay queued for the next launch or reconnect.
    }
  });

  /** A fault that recurs every minute is reported once a launch. */
  async function keep(error: unknown, fatal: boolean): Promise<void> {
    const fault = { ...describeError(error), fatal };
    const key = JSON.stringify(fault);
    if (seen.has(key)) return;
    seen.add(key);
    const { osVersion, modelName: model } = device;
    await changeQueue((queue) => [
      ...queue,
      { ...fault, at: clock.now(), os, osVersion, model, appVersion },
    ]);
  }

  const systemHandler = errors.getGlobalHandler();
  errors.setGlobalHandler((error: unknown, isFatal) => {
    const kept = keep(error, isFatal ?? false);
    void kept.then(send);
    if (!isFatal) return systemHandler(error, isFatal);
    const patience = new Promise((resolve) => setTimeout(resolve, LAST_WORDS));
    void Promise.race([kept, patience]).then(() => systemHandler(error, isFatal));
  });
  network.addEventListener(({ isConnected }) => void (isConnected && send()));
  void send();

  return { report: (error) => keep(error, false).then(send) };
}

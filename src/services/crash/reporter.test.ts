import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { crashRequestSchema, MAX_CRASH_REPORTS } from '@/api/schemas/crash';
import { MemoryDisk } from '../../../dev/phone/disk';
import { describeError } from './describeError';
import { createCrashReporter } from './reporter';

function launch({ storage = new MemoryDisk(), online = true } = {}) {
  const app = { storage, online, received: [], systemHandler: vi.fn() };
  const platform = {
    os: 'android',
    appVersion: '1.0.0',
    device: { osVersion: '15', modelName: 'Phone' },
    clock: { now: () => 1000 },
    storage,
    network: { addEventListener: (listener) => (app.onNetwork = listener) },
    errors: {
      getGlobalHandler: () => app.systemHandler,
      setGlobalHandler: (handler) => (app.throwUncaught = handler),
    },
  };
  async function call(_name, data) {
    if (!app.online) throw new Error('unreachable');
    app.received.push(...crashRequestSchema.parse(data).reports);
  }
  return Object.assign(app, createCrashReporter(platform, { call }));
}

const fault = (name) => new TypeError(`${name} is not a function`);

describe('crash reports', () => {
  it('sends a fault once, however often it recurs', async () => {
    const app = launch();
    const error = fault('plan');
    await Promise.all([app.report(error), app.report(error)]);
    await app.report(error);
    expect(app.received).toMatchObject([
      { name: 'TypeError', message: 'plan is not a function', fatal: false, os: 'android' },
    ]);
    expect(app.received[0].frames[0]).toMatch(/^fault \(reporter\.test\.ts:\d+:\d+\)$/);
  });

  it('stores a fatal error before the system ends the app, and sends it at the next launch', async () => {
    const app = launch({ online: false });
    const atDeath = new Promise((resolve) =>
      app.systemHandler.mockImplementation(() => resolve(new Map(app.storage.values))),
    );
    app.throwUncaught(fault('draw'), true);
    const next = launch({ storage: new MemoryDisk(await atDeath) });
    await expect.poll(() => next.received).toMatchObject([{ fatal: true }]);
  });

  it('keeps only the newest while offline, and sends them on reconnecting', async () => {
    const app = launch({ online: false });
    for (let count = 1; count <= 30; count++) await app.report(fault(`step${count}`));
    app.online = true;
    app.onNetwork({ isConnected: true });
    await expect.poll(() => app.received).toHaveLength(MAX_CRASH_REPORTS);
    expect(app.received.at(-1).message).toBe('step30 is not a function');
  });

  it('passes an error on to the system when nothing can be stored', async () => {
    const app = launch();
    app.storage.failWrites = true;
    const error = fault('save');
    app.throwUncaught(error, true);
    await expect.poll(() => app.systemHandler.mock.calls).toEqual([[error, true]]);
  });
});

describe('what a report says', () => {
  it('holds no title, place, position or token', () => {
    const secret = fc.constantFrom(
      '치과 예약',
      'Dinner with Mina',
      '37.49795',
      'eyJhbGciOi.eyJzdWIi',
    );
    const wording = fc.constantFrom(
      (text) => text,
      (text) => `Could not save ${text}`,
      (text) => `JSON Parse error: Unexpected token ${text}`,
      (text) => `Bad record\n    at ${text} (index.js:1:2)`,
      (text) => `Cannot read property '${text}' of undefined`,
    );
    const throwing = fc.constantFrom(
      (text) => new Error(text),
      (text) => Object.assign(new Error(), { code: text, name: text }),
      (text) => ({ name: text }),
      (text) => text,
    );
    fc.assert(
      fc.property(secret, wording, throwing, (text, word, make) => {
        expect(JSON.stringify(describeError(make(word(text))))).not.toContain(text);
      }),
      { seed: 1, numRuns: 400 },
    );
  });

  it("keeps a library's error code and Hermes's frames, without the installation's path", () => {
    const error = Object.assign(new Error('Missing permissions on 치과'), {
      code: 'permission-denied',
    });
    error.stack = [
      `Error: ${error.message}`,
      '    at flush (address at /var/containers/Bundle/0A1B/Seulseul.app/main.jsbundle:1:90210)',
      '    at forEach (native)',
      '    at ?anon_0_ (address at index.android.bundle:1:512)',
    ].join('\n');
    expect(describeError(error)).toEqual({
      name: 'Error',
      message: 'permission-denied',
      frames: ['flush (main.jsbundle:1:90210)', '?anon_0_ (index.android.bundle:1:512)'],
    });
  });
});

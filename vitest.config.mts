import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const MINUTE = 60_000;

/** A cold function on a busy two-core machine can take many seconds to answer. */
const patience = {
  testTimeout: 3 * MINUTE,
  hookTimeout: 2 * MINUTE,
  expect: { poll: { timeout: MINUTE / 2 } },
};

const inChromium = {
  globalSetup: ['test/support/startStack.ts', 'test/browser/support/exportPage.ts'],
  setupFiles: ['test/support/emulatorHosts.ts', 'test/browser/support/eachTest.ts'],
  ...patience,
};

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('src', import.meta.url)) } },
  test: {
    // Emulator and browser tests mostly wait, so two workers pay even on two cores.
    maxWorkers: Math.max(2, Math.floor(availableParallelism() / 2)),
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['{src,functions/src,tools,dev}/**/*.test.ts', 'test/simulation/**/*.test.ts'],
          testTimeout: 2 * MINUTE,
        },
      },
      {
        extends: true,
        test: {
          name: 'emulator',
          include: ['test/emulator/**/*.test.ts'],
          globalSetup: ['test/support/startStack.ts'],
          setupFiles: ['test/support/emulatorHosts.ts'],
          ...patience,
        },
      },
      {
        extends: true,
        test: {
          name: 'browser',
          include: ['test/browser/**/*.test.ts'],
          // Last, so that the page is built while the others run.
          sequence: { groupOrder: 1 },
          ...inChromium,
        },
      },
      {
        extends: true,
        test: {
          name: 'screens',
          include: ['test/screens/**/*.test.ts'],
          ...inChromium,
          testTimeout: 10 * MINUTE,
        },
      },
      {
        extends: true,
        test: {
          name: 'real-data',
          include: ['test/real-data/**/*.test.ts'],
          globalSetup: ['test/real-data/setup.ts'],
          testTimeout: 10 * MINUTE,
          hookTimeout: 10 * MINUTE,
        },
      },
    ],
  },
});

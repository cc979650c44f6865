import { z } from 'zod';
import type { StoreApi } from 'zustand/vanilla';
import { createApi, type Api } from '@/api/client';
import { wordsFor, type Words } from '@/i18n/words';
import { derived } from '@/stores/derived';
import { createDeviceStore, type DeviceState } from '@/stores/device';
import { createToastStore, type ToastState } from '@/stores/toasts';
import { createCrashReporter } from './crash/reporter';
import type { Platform } from './platform';
import { createSettings, type SettingsService } from './settings';
import { createDatabase, type Database } from './storage/database';
import { StorageError } from './storage/disk';
import { createWork, type Work } from './work';

/** What every service stands on. */
export interface Base extends Work {
  platform: Platform;
  db: Database;
  api: Api;
  settings: SettingsService;
  device: StoreApi<DeviceState>;
  words: StoreApi<Words>;
  toasts: StoreApi<ToastState>;
  /** Tells the user of a storage failure, and the developers of anything else. */
  report(error: unknown): void;
}

export function createBase(platform: Platform): Base {
  const db = createDatabase(platform);
  const settings = createSettings(db);
  const device = createDeviceStore(platform);
  const toasts = createToastStore();
  const words = derived([settings.store, device], () => {
    const { language } = settings.get();
    const { languageCode, zone } = device.getState();
    return wordsFor(language === 'system' ? languageCode : language, zone);
  });

  const caller = db.cell({ name: 'caller', schema: z.string(), initial: '', isCache: true });
  const api = createApi(platform.functionsUrl, async () => {
    if (!caller.get()) await caller.update((id) => id || platform.crypto.randomUUID());
    return caller.get();
  });

  const crashes = createCrashReporter(platform, api);

  function report(error: unknown): void {
    if (!(error instanceof StorageError)) return void crashes.report(error);
    // A store that will not open has a screen of its own.
    if (db.state.getState().phase !== 'open') return;
    toasts.getState().show({ text: words.getState().t(`common.storage.${error.problem}`) });
  }

  return { platform, db, api, settings, device, words, toasts, report, ...createWork(report) };
}

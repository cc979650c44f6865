import type { StoreApi } from 'zustand/vanilla';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { derived } from '@/stores/derived';
import type { Cell, Database } from './storage/database';

export interface SettingsService extends Cell<Settings> {
  store: StoreApi<Settings>;
  change(changes: Partial<Settings>): Promise<void>;
}

export function createSettings(db: Database): SettingsService {
  const cell = db.cell({
    name: 'settings',
    schema: settingsSchema,
    initial: DEFAULT_SETTINGS,
    syncDepth: 1,
  });
  return {
    ...cell,
    store: derived([cell.table.store], cell.get),
    change: (changes) => cell.update((current) => ({ ...current, ...changes })),
  };
}

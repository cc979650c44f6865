import type { StoreApi } from 'zustand/vanilla';
import type { Level } from '@/domain/appointment';
import { DEFAULT_SETTINGS, settingsSchema, type Settings } from '@/domain/settings';
import { derived } from '@/stores/derived';
import type { Cell, Database } from './storage/database';

export interface SettingsService extends Cell<Settings> {
  store: StoreApi<Settings>;
  change(changes: Partial<Settings>): Promise<void>;
  setLevelMinutes(level: Level, minutes: number): Promise<void>;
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
    setLevelMinutes: (level, minutes) =>
      cell.update((current) => ({
        ...current,
        levelMinutes: { ...current.levelMinutes, [level]: minutes },
      })),
  };
}

import { z } from 'zod';
import { colorSchema, levelSchema, prepMinutesSchema, type Choices } from './appointment';
import { placeSchema } from './place';
import { modeSchema } from './travel';

export const MAX_ARRIVE_EARLY_MINUTES = 60;
export const LANGUAGE_CHOICES = ['system', 'ko', 'en'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export const settingsSchema = z.object({
  /** Null until onboarding ends. */
  home: placeSchema.nullable(),
  defaultMode: modeSchema,
  defaultLevel: levelSchema,
  levelMinutes: z.record(levelSchema, prepMinutesSchema),
  arriveEarlyMinutes: z.number().int().min(0).max(MAX_ARRIVE_EARLY_MINUTES),
  /** The last answer to "Already out", offered again next time. */
  alreadyOut: z.boolean(),
  nightReminder: z.boolean(),
  remindAgain: z.boolean(),
  /** Sets "on the way" and "arrived" from geofences. */
  autoStatus: z.boolean(),
  themeColor: colorSchema,
  appearance: z.enum(APPEARANCES),
  language: z.enum(LANGUAGE_CHOICES),
});
export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = {
  home: null,
  defaultMode: 'transit',
  defaultLevel: 'L2',
  levelMinutes: { L1: 10, L2: 30, L3: 50, L4: 80 },
  arriveEarlyMinutes: 0,
  alreadyOut: false,
  nightReminder: true,
  remindAgain: false,
  autoStatus: false,
  themeColor: '#2563EB',
  appearance: 'system',
  language: 'system',
};

export function defaultChoices(settings: Settings): Choices {
  return {
    mode: settings.defaultMode,
    level: settings.defaultLevel,
    prepMinutes: null,
    color: settings.themeColor,
    typedTravel: null,
    startFrom: null,
    alreadyOut: settings.alreadyOut,
    bring: [],
    lastTrainAlert: false,
  };
}

import { z } from 'zod';

export const MAX_CRASH_REPORTS = 20;
export const MAX_CRASH_FRAMES = 20;
export const MAX_CRASH_TEXT = 200;

const textSchema = z.string().max(MAX_CRASH_TEXT);

export const crashReportSchema = z.object({
  name: textSchema,
  message: textSchema,
  frames: z.array(textSchema).max(MAX_CRASH_FRAMES),
  fatal: z.boolean(),
  at: z.number(),
  os: z.enum(['ios', 'android']),
  osVersion: textSchema.nullable(),
  model: textSchema.nullable(),
  appVersion: textSchema,
});
export type CrashReport = z.infer<typeof crashReportSchema>;

export const crashRequestSchema = z.object({
  reports: z.array(crashReportSchema).min(1).max(MAX_CRASH_REPORTS),
});

import type { Platform } from '@/services/platform';

export type HomeWidget = Platform['widget'] & {
  /** Only Android asks the app to redraw. iOS steps through the entries that it was given. */
  onRefresh?(refresh: () => Promise<void>): void;
};

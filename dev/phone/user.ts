import type { Platform } from '@/services/platform';
import type { PermissionName } from './state';

/** Whoever answers the system's own prompts: a person in the browser, or a test. */
export interface PhoneUser {
  allows(permission: PermissionName): Promise<boolean>;
  /** The app has gone to the background, behind the system's settings. */
  seesSettings(): void;
  seesShareSheet(text: string): void;
  seesOtherApp(url: string): void;
  /** A login's id. Null refuses consent, and undefined closes the page. */
  signsIn(site: string): Promise<string | null | undefined>;
  picksFile: Platform['files']['pick'];
  savesFile: Platform['files']['share'];
}

export const AGREEABLE_USER: PhoneUser = {
  allows: async () => true,
  seesSettings: () => {},
  seesShareSheet: () => {},
  seesOtherApp: () => {},
  signsIn: async () => undefined,
  picksFile: async () => undefined,
  savesFile: async () => {},
};

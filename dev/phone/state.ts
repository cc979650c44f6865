import type { LocationRegion } from 'expo-location';
import type {
  NotificationAction,
  NotificationChannel,
  NotificationContentInput,
} from 'expo-notifications';
import type { Point } from '@/domain/geo';
import { type Instant, SEOUL } from '@/domain/time';
import type { Platform } from '@/services/platform';
import type { WidgetEntry } from '@/services/widget/entries';
import type { SimulatedCalendar } from './calendar';

export type PermissionName = 'notifications' | 'location' | 'backgroundLocation' | 'calendar';
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export interface PhoneAlert {
  id: string;
  /** When it is due, or was shown. */
  at: Instant;
  title: string;
  body: string;
  content: NotificationContentInput;
  channelId?: string;
}

/** What the phone's system holds for the app. It outlives the app's process, and is plain JSON. */
export interface PhoneState {
  os: Platform['os'];
  language: string;
  fontScale: number;
  zone: string;
  position: Point;
  airplane: boolean;
  /** `stopped` is a force-stop: nothing wakes the app until the user opens it. */
  app: 'active' | 'background' | 'killed' | 'stopped';
  permissions: Record<PermissionName, PermissionState>;
  backgroundRefresh: boolean;
  /** Soonest first. */
  pending: PhoneAlert[];
  /** Oldest first. */
  tray: PhoneAlert[];
  categories: Record<string, NotificationAction[]>;
  channels: Record<string, NotificationChannel>;
  notificationTasks: string[];
  backgroundTasks: string[];
  /** By task name. */
  geofences: Record<string, LocationRegion[]>;
  widget: WidgetEntry[];
  calendars: SimulatedCalendar[];
  /** What the app handed to the share sheet, and the addresses it opened in other apps. */
  shared: string[];
  openedUrls: string[];
}

export type PhoneSetup = Partial<
  Omit<PhoneState, 'permissions'> & { permissions: Partial<PhoneState['permissions']> }
>;

/** Inside the geofence around the demo home. */
const NEAR_SILLIM_STATION = { lat: 37.4833, lng: 126.9287 };

export function newPhoneState(setup: PhoneSetup = {}): PhoneState {
  return {
    os: 'ios',
    language: 'en',
    fontScale: 1,
    zone: SEOUL,
    position: NEAR_SILLIM_STATION,
    airplane: false,
    app: 'killed',
    backgroundRefresh: true,
    pending: [],
    tray: [],
    categories: {},
    channels: {},
    notificationTasks: [],
    backgroundTasks: [],
    geofences: {},
    widget: [],
    calendars: [],
    shared: [],
    openedUrls: [],
    ...setup,
    permissions: {
      notifications: 'undetermined',
      location: 'undetermined',
      backgroundLocation: 'undetermined',
      calendar: 'undetermined',
      ...setup.permissions,
    },
  };
}

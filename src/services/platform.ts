import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type NetInfo from '@react-native-community/netinfo';
import type * as BackgroundTask from 'expo-background-task';
import type * as Crypto from 'expo-crypto';
import type * as Device from 'expo-device';
import type * as Location from 'expo-location';
import type * as Notifications from 'expo-notifications';
import type * as TaskManager from 'expo-task-manager';
import type { Auth } from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import type { ComponentType } from 'react';
import type { AppState, ErrorUtils, Linking, Share } from 'react-native';
import type { Place } from '@/domain/place';
import type { Instant } from '@/domain/time';
import type { Leg } from '@/domain/travel';
import type { SignInPlatform } from './auth/platform';
import type { ImportPlatform } from './importing/platform';
import type { WidgetEntry } from './widget/entries';

export interface Clock {
  now(): Instant;
  zone(): string;
  /** Calls back as each minute begins, and whenever the time or zone is set. */
  onTick(listener: () => void): () => void;
}

export interface RouteMapProps {
  origin: Place;
  destination: Place;
  legs: Leg[];
}

/** Everything outside the app. Each entry point builds one, cut at the libraries' own APIs. */
export interface Platform extends SignInPlatform, ImportPlatform {
  os: 'ios' | 'android';
  device: Pick<typeof Device, 'manufacturer' | 'modelName' | 'osVersion'>;
  appVersion: string;
  clock: Clock;
  /** The phone's language, `ko`. */
  languageCode(): string;
  /** The phone's text size, 1 by default. */
  fontScale(): number;
  crypto: Pick<typeof Crypto, 'randomUUID'>;
  storage: Pick<AsyncStorageStatic, 'getAllKeys' | 'multiGet' | 'multiSet' | 'multiRemove'>;
  network: Pick<typeof NetInfo, 'addEventListener'>;
  appState: Pick<AppState, 'addEventListener' | 'currentState'>;
  linking: Pick<Linking, 'addEventListener' | 'getInitialURL' | 'openSettings' | 'openURL'>;
  share: Pick<typeof Share, 'share'>;
  errors: Pick<ErrorUtils, 'getGlobalHandler' | 'setGlobalHandler'>;
  notifications: Pick<
    typeof Notifications,
    | 'AndroidImportance'
    | 'DEFAULT_ACTION_IDENTIFIER'
    | 'SchedulableTriggerInputTypes'
    | 'addNotificationResponseReceivedListener'
    | 'cancelScheduledNotificationAsync'
    | 'clearLastNotificationResponse'
    | 'dismissNotificationAsync'
    | 'getAllScheduledNotificationsAsync'
    | 'getLastNotificationResponse'
    | 'getNotificationChannelAsync'
    | 'getPermissionsAsync'
    | 'getPresentedNotificationsAsync'
    | 'registerTaskAsync'
    | 'requestPermissionsAsync'
    | 'scheduleNotificationAsync'
    | 'setNotificationCategoryAsync'
    | 'setNotificationChannelAsync'
    | 'setNotificationHandler'
  >;
  location: Pick<
    typeof Location,
    | 'GeofencingEventType'
    | 'getBackgroundPermissionsAsync'
    | 'getCurrentPositionAsync'
    | 'getForegroundPermissionsAsync'
    | 'hasStartedGeofencingAsync'
    | 'requestBackgroundPermissionsAsync'
    | 'requestForegroundPermissionsAsync'
    | 'startGeofencingAsync'
    | 'stopGeofencingAsync'
  >;
  taskManager: Pick<typeof TaskManager, 'defineTask'>;
  backgroundTask: Pick<
    typeof BackgroundTask,
    'BackgroundTaskResult' | 'BackgroundTaskStatus' | 'getStatusAsync' | 'registerTaskAsync'
  >;
  /** The first entry is for now. iOS shows the later ones by itself, each from its time. */
  widget: { show(entries: WidgetEntry[]): Promise<void> };
  /** Without one, Detail draws a route diagram. */
  RouteMap?: ComponentType<RouteMapProps>;
  /** Where the functions answer. Without it, the app plans from distance. */
  functionsUrl?: string;
  /** Called on first use, so a solo user never starts Firebase. */
  firebase?: () => { auth: Auth; firestore: Firestore };
}

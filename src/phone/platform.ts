import AsyncStorage from '@react-native-async-storage/async-storage';
import * as backgroundTask from 'expo-background-task';
import Constants from 'expo-constants';
import * as crypto from 'expo-crypto';
import * as device from 'expo-device';
import { getLocales } from 'expo-localization';
import * as location from 'expo-location';
import * as notifications from 'expo-notifications';
import * as taskManager from 'expo-task-manager';
import { AppState, Linking, PixelRatio, Share, Platform as System } from 'react-native';
import { homeWidget } from '@/features/widget';
import type { Platform } from '@/services/platform';
import { clock } from './clock';
import { firebasePlatform } from './firebase';
import { importPlatform } from './importing';
import { network } from './network';
import { RouteMap } from './RouteMap';
import { signInPlatform } from './signIn';

const os = System.OS === 'ios' ? 'ios' : 'android';
// Android crashes when a map mounts without a key.
const hasMap = os === 'ios' || !!process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY;

export const phonePlatform: Platform = {
  ...firebasePlatform,
  ...signInPlatform,
  ...importPlatform,
  os,
  device,
  appVersion: Constants.expoConfig?.version ?? 'unknown',
  clock,
  languageCode: () => getLocales()[0].languageCode ?? 'ko',
  fontScale: () => PixelRatio.getFontScale(),
  crypto,
  storage: AsyncStorage,
  network,
  appState: AppState,
  linking: Linking,
  share: Share,
  errors: ErrorUtils,
  notifications,
  location,
  taskManager,
  backgroundTask,
  widget: homeWidget,
  RouteMap: hasMap ? RouteMap : undefined,
};

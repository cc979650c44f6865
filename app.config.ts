// Lets this file import other TypeScript files.
import 'tsx/cjs';
import type { ConfigContext, ExpoConfig } from 'expo/config';
import { withPlugins } from 'expo/config-plugins';
import type { WithAndroidWidgetsParams } from 'react-native-android-widget';
import * as android from './plugins/android';
import * as ios from './plugins/ios';
import { SYSTEM_TEXTS } from './plugins/systemTexts';
import { withPrivateWidgetPicture } from './plugins/widgetPicture';
import { APP_ID } from './src/domain/directions';
import { LINK_PREFIX } from './src/domain/links';
import { WIDGET_NAME } from './src/services/widget/entries';
import { paletteFor, SWATCHES } from './src/theme/palette';

/** Both stores want a higher number with each upload. */
const BUILD_NUMBER = 1;

const texts = SYSTEM_TEXTS.en;
const night = paletteFor(SWATCHES.blue, true).background;

const androidWidgets: WithAndroidWidgetsParams = {
  widgets: [
    {
      name: WIDGET_NAME,
      label: '@string/widget_label',
      description: texts.widgetDescription,
      previewImage: './assets/widget-preview-en.png',
      minWidth: '140dp',
      minHeight: '120dp',
      targetCellWidth: 3,
      targetCellHeight: 2,
      resizeMode: 'horizontal|vertical',
      updatePeriodMillis: 30 * 60_000,
    },
  ],
};

const iosWidgets = {
  bundleIdentifier: `${APP_ID}.widget`,
  groupIdentifier: `group.${APP_ID}`,
  widgets: [
    {
      name: WIDGET_NAME,
      displayName: texts.widgetName,
      description: texts.widgetDescription,
      ios: { supportedFamilies: ['systemSmall', 'systemMedium'] },
    },
  ],
};

const release: ExpoConfig = {
  name: texts.name,
  slug: 'seulseul',
  scheme: LINK_PREFIX.replace('://', ''),
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  primaryColor: SWATCHES.blue,
  icon: './assets/icon.png',
  locales: Object.fromEntries(
    Object.entries(SYSTEM_TEXTS).map(([language, translated]) => [
      language,
      { ios: ios.infoStrings(translated), android: android.androidStrings(translated) },
    ]),
  ),
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: String(BUILD_NUMBER),
    appleTeamId: process.env.APPLE_TEAM_ID || undefined,
    usesAppleSignIn: true,
    config: { usesNonExemptEncryption: false },
    entitlements: { 'com.apple.developer.usernotifications.time-sensitive': true },
    // A solo user's appointments are nowhere else.
    infoPlist: { RCTAsyncStorageExcludeFromBackup: false },
  },
  android: {
    package: APP_ID,
    versionCode: BUILD_NUMBER,
    allowBackup: true,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-foreground.png',
      backgroundImage: './assets/adaptive-background.png',
      monochromeImage: './assets/adaptive-monochrome.png',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    'expo-apple-authentication',
    'expo-background-task',
    'expo-web-browser',
    ['expo-calendar', { calendarPermission: texts.calendar, remindersPermission: false }],
    ['expo-localization', { supportedLocales: Object.keys(SYSTEM_TEXTS), supportsRTL: false }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: texts.location,
        locationAlwaysAndWhenInUsePermission: texts.backgroundLocation,
        locationAlwaysPermission: false,
        motionUsagePermission: false,
        // The library refuses geofences without these two.
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: false,
      },
    ],
    ['expo-notifications', { icon: './assets/notification.png', color: SWATCHES.blue }],
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 180, backgroundColor: night },
    ],
    ['expo-widgets', iosWidgets],
    ['react-native-android-widget', androidWidgets],
    ['react-native-maps', { androidGoogleMapsApiKey: process.env.EXPO_PUBLIC_ANDROID_MAPS_KEY }],
  ],
};

// Plugins that are added first run last, so these see what the libraries' plugins wrote.
export default ({ config }: ConfigContext): ExpoConfig =>
  withPlugins({ ...config, ...release }, [
    android.withExactAlarms,
    android.withLargeStorage,
    android.withTranslatableStrings,
    android.withKoreanWidgetPreview,
    withPrivateWidgetPicture,
    ios.withoutUnusedCapabilities,
    ios.withTranslatedWidget,
    ios.withTimeForButtons,
  ]);

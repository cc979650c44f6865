import { cpSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withGradleProperties,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { WIDGET_NAME } from '../src/services/widget/entries';
import { SYSTEM_TEXTS, type SystemTexts } from './systemTexts';

/** The default of 6 MB would not hold one large imported calendar. */
const STORAGE_MB = 200;
/** react-native-android-widget names a widget's resources after it. */
const WIDGET_RESOURCE = WIDGET_NAME.toLowerCase();

export function androidStrings(texts: SystemTexts): Record<string, string> {
  return {
    app_name: texts.name,
    widget_label: texts.widgetName,
    [`widget_${WIDGET_RESOURCE}_description`]: texts.widgetDescription,
  };
}

/** Without these, Android 12 and later may deliver an alert an hour late. */
export const withExactAlarms: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const others = (manifest['uses-permission'] ?? []).filter(
      ({ $ }) => !$['android:name'].endsWith('_EXACT_ALARM'),
    );
    const exact = [
      { 'android:name': 'android.permission.SCHEDULE_EXACT_ALARM', 'android:maxSdkVersion': '32' },
      { 'android:name': 'android.permission.USE_EXACT_ALARM' },
    ];
    manifest['uses-permission'] = [...others, ...exact.map(($) => ({ $ }))];
    return mod;
  });

export const withLargeStorage: ConfigPlugin = (config) =>
  withGradleProperties(config, (mod) => {
    AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      mod.modResults,
      'AsyncStorage_db_size_in_MB',
      String(STORAGE_MB),
    );
    return mod;
  });

/** The widget library writes one language, and marks it as not to be translated. */
export const withTranslatableStrings: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(androidStrings(SYSTEM_TEXTS.en)).map(([name, value]) =>
      AndroidConfig.Resources.buildResourceItem({ name, value, translatable: true }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

export const withKoreanWidgetPreview: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const { projectRoot, platformProjectRoot } = mod.modRequest;
      cpSync(
        join(projectRoot, 'assets/widget-preview-ko.png'),
        join(platformProjectRoot, `app/src/main/res/drawable-ko/${WIDGET_RESOURCE}_preview.png`),
      );
      return mod;
    },
  ]);

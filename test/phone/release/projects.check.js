import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, describe, expect, test } from '@jest/globals';
import plist from '@expo/plist';
import { AndroidConfig, IOSConfig } from 'expo/config-plugins';
import { expo, ROOT } from './expo';

const folder = mkdtempSync(join(tmpdir(), 'seulseul-prebuild-'));
const read = (file) => readFileSync(join(folder, file), 'utf8');

beforeAll(() => {
  for (const file of ['package.json', 'tsconfig.json', 'app.config.ts']) {
    cpSync(join(ROOT, file), join(folder, file));
  }
  for (const name of ['node_modules', 'src', 'plugins', 'assets']) {
    symlinkSync(join(ROOT, name), join(folder, name));
  }
  return expo(['prebuild', '--no-install'], folder, { EXPO_PUBLIC_ANDROID_MAPS_KEY: 'maps-key' });
});
afterAll(() => rmSync(folder, { recursive: true }));

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  let manifest;
  beforeAll(async () => {
    const file = join(folder, MAIN, 'AndroidManifest.xml');
    manifest = await AndroidConfig.Manifest.readAndroidManifestAsync(file);
  });

  test('asks for exact alarms, and for nothing that the app does not use', () => {
    const asked = manifest.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => Object.values($).join(' up to ').replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_BACKGROUND_LOCATION',
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'INTERNET',
      'READ_CALENDAR',
      'SCHEDULE_EXACT_ALARM up to 32',
      'USE_EXACT_ALARM',
      'VIBRATE',
      // expo-calendar will not read without it.
      'WRITE_CALENDAR',
    ]);
  });

  test('has its identifier, its scheme and the map key from the environment', () => {
    expect(read('android/app/build.gradle')).toContain("applicationId 'kr.seulseul.app'");
    expect(AndroidConfig.Scheme.getSchemesFromManifest(manifest)).toEqual(['seulseul']);
    const { getMainApplicationMetaDataValue: metaData } = AndroidConfig.Manifest;
    expect(metaData(manifest, 'com.google.android.geo.API_KEY')).toBe('maps-key');
  });

  test('has room for a large store, and backs it up', () => {
    expect(read('android/gradle.properties')).toContain('AsyncStorage_db_size_in_MB=200');
    expect(manifest.manifest.application[0].$['android:allowBackup']).toBe('true');
  });

  test('has a widget that refreshes every half hour', () => {
    const [receiver] = manifest.manifest.application[0].receiver;
    expect(receiver.$['android:label']).toBe('@string/widget_label');
    const provider = read(`${MAIN}/res/xml/widgetprovider_nextappointment.xml`);
    expect(provider).toContain('updatePeriodMillis="1800000"');
  });

  test("replaces the widget library's open provider with one that checks its caller", async () => {
    const LIBRARY = 'node_modules/react-native-android-widget/android/src/main';
    const providersOf = (it) => it.manifest.application[0].provider.map(({ $ }) => ({ ...$ }));
    const [open, ...others] = providersOf(
      await AndroidConfig.Manifest.readAndroidManifestAsync(
        join(folder, LIBRARY, 'AndroidManifestNew.xml'),
      ),
    );
    const openClass = `com.reactnativeandroidwidget${open['android:name']}`;
    expect(others).toEqual([]);
    expect(providersOf(manifest)).toEqual([
      { 'android:name': openClass, 'tools:node': 'remove' },
      { ...open, 'android:name': 'kr.seulseul.app.widget.WidgetPictureProvider' },
    ]);
    expect(JSON.stringify(manifest.manifest.queries)).toContain('android.intent.category.HOME');

    const ours = read(`${MAIN}/java/kr/seulseul/app/widget/WidgetPictureProvider.java`);
    const theirs = read(`${LIBRARY}/java/${openClass.replaceAll('.', '/')}.java`);
    const waysIn = (source) => source.match(/public \w+ (open\w+|call)\(/g);
    expect(ours).toContain(`class WidgetPictureProvider extends ${openClass} `);
    expect(waysIn(ours)).toEqual(waysIn(theirs));
    expect(ours).toMatch(
      /if \(!callerIsSystemHost\(\) && !callerIsChosenLauncher\(\)\) {[^}]*throw [^}]*}\s*return super/,
    );
  });

  test.each([
    ['values', 'drawable', 'Seulseul', 'Next appointment'],
    ['values-b+ko', 'drawable-ko', '슬슬', '다음 약속'],
  ])('names the app and its widget in %s', (values, drawable, name, widget) => {
    const strings = read(`${MAIN}/res/${values}/strings.xml`);
    expect(strings).toMatch(new RegExp(`"app_name".*${name}`));
    expect(strings).toMatch(new RegExp(`"widget_label".*${widget}`));
    expect(strings).toMatch(/"widget_nextappointment_description"(?! translatable="false")/);
    expect(existsSync(join(folder, MAIN, 'res', drawable, 'nextappointment_preview.png'))).toBe(
      true,
    );
  });
});

describe('the iOS project', () => {
  const readPlist = (file) => ({ ...plist.parse(read(`ios/Seulseul/${file}`)) });

  test('explains each permission in both languages, and asks for no other', () => {
    const info = readPlist('Info.plist');
    const keys = Object.keys(info).filter((key) => key.endsWith('UsageDescription'));
    expect(keys.sort()).toEqual([
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSLocationAlwaysAndWhenInUseUsageDescription',
      'NSLocationWhenInUseUsageDescription',
    ]);
    const korean = read('ios/Seulseul/Supporting/ko.lproj/InfoPlist.strings');
    for (const key of [...keys, 'CFBundleDisplayName']) {
      expect(info[key]).not.toContain('PRODUCT_NAME');
      expect(korean).toMatch(new RegExp(`${key}"? = "[가-힣]`));
    }
  });

  test('can wake in the background, opens its links and backs its store up', () => {
    const info = readPlist('Info.plist');
    expect(info.UIBackgroundModes.sort()).toEqual(['fetch', 'location', 'processing']);
    expect(info).toMatchObject({
      CFBundleDisplayName: 'Seulseul',
      CFBundleURLTypes: [{ CFBundleURLSchemes: ['seulseul', 'kr.seulseul.app'] }],
      BGTaskSchedulerPermittedIdentifiers: ['com.expo.modules.backgroundtask.processing'],
      RCTAsyncStorageExcludeFromBackup: false,
    });
  });

  test('is entitled to time-sensitive alerts, sign-in and its widget, and no more', () => {
    expect(readPlist('Seulseul.entitlements')).toEqual({
      'com.apple.developer.applesignin': ['Default'],
      'com.apple.developer.usernotifications.time-sensitive': true,
      'com.apple.security.application-groups': ['group.kr.seulseul.app'],
    });
  });

  test("builds the widget gallery's Korean texts into the widget", () => {
    const project = IOSConfig.XcodeUtils.getPbxproj(folder);
    const [target] = IOSConfig.Target.findNativeTargetByName(project, 'ExpoWidgetsTarget');
    const files = project.pbxResourcesBuildPhaseObj(target).files.map(({ value }) => {
      const { fileRef } = project.pbxBuildFileSection()[value];
      return read(`ios/${JSON.parse(project.pbxFileReferenceSection()[fileRef].path)}`);
    });
    expect(files.join()).toContain('"Next appointment" = "다음 약속";');
    expect(files.join()).toContain('"CFBundleDisplayName" = "슬슬";');
    expect(read('ios/ExpoWidgetsTarget/NextAppointment.swift')).toContain('("Next appointment")');
  });

  test('asks for time after a notification button', () => {
    expect(read('ios/Seulseul/AppDelegate.swift')).toContain('ButtonTime.register()');
    expect(read('ios/Seulseul.xcodeproj/project.pbxproj')).toContain('ButtonTime.swift in Sources');
  });
});

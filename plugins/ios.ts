import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  CodeGenerator,
  IOSConfig,
  withAppDelegate,
  withEntitlementsPlist,
  withInfoPlist,
  withXcodeProject,
  type ConfigPlugin,
} from 'expo/config-plugins';
import { SYSTEM_TEXTS, type SystemTexts } from './systemTexts';

/** The target that expo-widgets adds. */
const WIDGET_TARGET = 'ExpoWidgetsTarget';

export function infoStrings(texts: SystemTexts): Record<string, string> {
  return {
    CFBundleDisplayName: texts.name,
    CFBundleName: texts.name,
    NSLocationWhenInUseUsageDescription: texts.location,
    NSLocationAlwaysAndWhenInUseUsageDescription: texts.backgroundLocation,
    NSCalendarsUsageDescription: texts.calendar,
    NSCalendarsFullAccessUsageDescription: texts.calendar,
  };
}

/** The libraries declare push and Live Activities whether or not an app uses them. */
export const withoutUnusedCapabilities: ConfigPlugin = (config) =>
  withInfoPlist(
    withEntitlementsPlist(config, (mod) => {
      delete mod.modResults['aps-environment'];
      return mod;
    }),
    (mod) => {
      mod.modResults.NSSupportsLiveActivities = false;
      return mod;
    },
  );

/** The widget gallery looks its English texts up in the widget's own bundle, which has no strings. */
export const withTranslatedWidget: ConfigPlugin = (config) =>
  withXcodeProject(config, (mod) => {
    const project = mod.modResults;
    const [targetUuid] = IOSConfig.Target.findNativeTargetByName(project, WIDGET_TARGET);
    if (!project.buildPhase('Resources', targetUuid)) {
      project.addBuildPhase([], 'PBXResourcesBuildPhase', 'Resources', targetUuid);
    }
    const { widgetName, widgetDescription } = SYSTEM_TEXTS.en;
    for (const [language, texts] of Object.entries(SYSTEM_TEXTS)) {
      const groupName = `WidgetStrings/${language}.lproj`;
      const tables = {
        InfoPlist: { CFBundleDisplayName: texts.name },
        Localizable: {
          [widgetName]: texts.widgetName,
          [widgetDescription]: texts.widgetDescription,
        },
      };
      mkdirSync(join(mod.modRequest.platformProjectRoot, groupName), { recursive: true });
      IOSConfig.XcodeUtils.ensureGroupRecursively(project, groupName);
      for (const [table, strings] of Object.entries(tables)) {
        const filepath = `${groupName}/${table}.strings`;
        const lines = Object.entries(strings).map(
          ([key, text]) => `${JSON.stringify(key)} = ${JSON.stringify(text)};\n`,
        );
        writeFileSync(join(mod.modRequest.platformProjectRoot, filepath), lines.join(''));
        const file = { filepath, groupName, project, targetUuid, isBuildFile: true };
        IOSConfig.XcodeUtils.addResourceFileToGroup(file);
      }
    }
    return mod;
  });

const BUTTON_TIME_SOURCE = `internal import ExpoNotifications
import UIKit
import UserNotifications

final class ButtonTime: NotificationDelegate {
  static func register() {
    NotificationCenterManager.shared.addDelegate(ButtonTime())
  }

  func didReceive(_ response: UNNotificationResponse, completionHandler: @escaping () -> Void) -> Bool {
    var task = UIBackgroundTaskIdentifier.invalid
    let finish = {
      guard task != .invalid else { return }
      UIApplication.shared.endBackgroundTask(task)
      task = .invalid
    }
    task = UIApplication.shared.beginBackgroundTask { finish() }
    DispatchQueue.main.asyncAfter(deadline: .now() + 25) { finish() }
    // Left unhandled, so that the library keeps the press for JavaScript.
    return false
  }
}
`;

/**
 * expo-notifications tells iOS that a button press is dealt with before JavaScript has seen it, and
 * iOS may then suspend the app. This asks for the time to store the status and send it to friends.
 */
export const withTimeForButtons: ConfigPlugin = (config) =>
  withAppDelegate(
    IOSConfig.XcodeProjectFile.withBuildSourceFile(config, {
      filePath: 'ButtonTime.swift',
      contents: BUTTON_TIME_SOURCE,
      overwrite: true,
    }),
    (mod) => {
      mod.modResults.contents = CodeGenerator.mergeContents({
        tag: 'button-time',
        src: mod.modResults.contents,
        newSrc: '    ButtonTime.register()',
        anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
        offset: 0,
        comment: '//',
      }).contents;
      return mod;
    },
  );

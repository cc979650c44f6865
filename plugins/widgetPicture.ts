import { mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withPlugins,
  type ConfigPlugin,
} from 'expo/config-plugins';
import equal from 'fast-deep-equal';
import { APP_ID } from '../src/domain/directions';

const PACKAGE = `${APP_ID}.widget`;
const CLASS = 'WidgetPictureProvider';
const OPEN_PROVIDER = 'com.reactnativeandroidwidget.RNWidgetImageProvider';

const PROVIDERS = [
  { 'android:name': OPEN_PROVIDER, 'tools:node': 'remove' },
  {
    'android:name': `${PACKAGE}.${CLASS}`,
    // The address that the library gives the launcher.
    'android:authorities': '${applicationId}.rnwidget.imageprovider',
    'android:exported': 'true',
  },
];

/** Android 11 and later hide other apps, the launcher too, unless the manifest asks about them. */
const LAUNCHER_QUERY = {
  intent: [
    {
      action: [{ $: { 'android:name': 'android.intent.action.MAIN' } }],
      category: [{ $: { 'android:name': 'android.intent.category.HOME' } }],
    },
  ],
};

const SOURCE = `package ${PACKAGE};

import android.Manifest;
import android.content.Intent;
import android.content.pm.PackageManager;
import android.content.pm.ResolveInfo;
import android.net.Uri;
import android.os.ParcelFileDescriptor;
import java.io.FileNotFoundException;

public class ${CLASS} extends ${OPEN_PROVIDER} {
  // Every way of opening a provider's file ends here.
  @Override
  public ParcelFileDescriptor openFile(Uri uri, String mode) throws FileNotFoundException {
    if (!callerIsSystemHost() && !callerIsChosenLauncher()) {
      // An image view survives this exception, and not a SecurityException.
      throw new FileNotFoundException("Only the home screen may read the widget.");
    }
    return super.openFile(uri, mode);
  }

  private boolean callerIsSystemHost() {
    return getContext().checkCallingPermission(Manifest.permission.BIND_APPWIDGET)
        == PackageManager.PERMISSION_GRANTED;
  }

  // A launcher from the store cannot hold that permission, and any app can claim to be one.
  private boolean callerIsChosenLauncher() {
    Intent home = new Intent(Intent.ACTION_MAIN).addCategory(Intent.CATEGORY_HOME);
    ResolveInfo chosen =
        getContext().getPackageManager().resolveActivity(home, PackageManager.MATCH_DEFAULT_ONLY);
    return chosen != null && chosen.activityInfo.packageName.equals(getCallingPackage());
  }
}
`;

const withProviderSource: ConfigPlugin = (config) =>
  withDangerousMod(config, [
    'android',
    (mod) => {
      const sources = join(mod.modRequest.platformProjectRoot, 'app/src/main/java');
      const folder = join(sources, ...PACKAGE.split('.'));
      mkdirSync(folder, { recursive: true });
      writeFileSync(join(folder, `${CLASS}.java`), SOURCE);
      return mod;
    },
  ]);

type Application = AndroidConfig.Manifest.ManifestApplication & {
  provider?: { $: { 'android:name': string } }[];
};

const withProviderReplaced: ConfigPlugin = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application: Application = AndroidConfig.Manifest.getMainApplicationOrThrow({ manifest });
    const others = (application.provider ?? []).filter(({ $ }) =>
      PROVIDERS.every((ours) => ours['android:name'] !== $['android:name']),
    );
    application.provider = [...others, ...PROVIDERS.map(($) => ({ $ }))];
    if (!manifest.queries.some((query) => equal(query, LAUNCHER_QUERY))) {
      manifest.queries.push(LAUNCHER_QUERY);
    }
    return mod;
  });

/**
 * react-native-android-widget serves the widget's picture, under a guessable name, to any app that
 * asks. This puts a provider that checks who is asking at the same address.
 */
export const withPrivateWidgetPicture: ConfigPlugin = (config) =>
  withPlugins(config, [withProviderSource, withProviderReplaced]);

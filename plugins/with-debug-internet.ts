import path from 'node:path';

import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withDangerousMod } from 'expo/config-plugins';

const DEBUG_BUILD_TYPES = ['debug', 'debugOptimized'];
const INTERNET_PERMISSION = 'android.permission.INTERNET';

/** The main manifest blocks INTERNET, which development builds need to reach Metro. */
export default function withDebugInternet(config: ExpoConfig): ExpoConfig {
  return withDangerousMod(config, [
    'android',
    async (mod) => {
      const sourceDirectory = path.join(mod.modRequest.platformProjectRoot, 'app/src');
      for (const buildType of DEBUG_BUILD_TYPES) {
        await addInternetPermission(path.join(sourceDirectory, buildType, 'AndroidManifest.xml'));
      }
      return mod;
    },
  ]);
}

async function addInternetPermission(manifestPath: string): Promise<void> {
  const document = await AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
  const otherPermissions = (document.manifest['uses-permission'] ?? []).filter(
    (permission) => permission.$['android:name'] !== INTERNET_PERMISSION,
  );
  // A build type's manifest has priority, so "replace" discards the main manifest's "remove".
  document.manifest['uses-permission'] = [
    ...otherPermissions,
    { $: { 'android:name': INTERNET_PERMISSION, 'tools:node': 'replace' } },
  ];
  await AndroidConfig.Manifest.writeAndroidManifestAsync(manifestPath, document);
}

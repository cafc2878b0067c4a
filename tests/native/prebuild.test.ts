import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { AndroidConfig } from 'expo/config-plugins';

import en from '@/assets/locales/en.json';
import zhHant from '@/assets/locales/zh-Hant.json';
import { THEMES } from '@/constants/theme';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const PREBUILD_INPUTS = ['app.config.ts', 'assets', 'modules', 'package.json', 'plugins'];
const PREBUILD_TIMEOUT_MS = 240_000;
const RESOURCES = 'android/app/src/main/res';
const INFO_PLIST = 'ios/Fitfolio/Info.plist';
const APP_ENTITLEMENTS = 'ios/Fitfolio/Fitfolio.entitlements';

let projectRoot: string;

function runExpoScript(script: string, scriptArguments: string[]): string {
  return execFileSync(process.execPath, [require.resolve(script), ...scriptArguments], {
    cwd: projectRoot,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

function resolveLinkedModules(platform: 'android' | 'apple'): string {
  return runExpoScript('expo/bin/autolinking', ['resolve', '--platform', platform, '--json']);
}

/** Removes the whitespace between XML tags. */
function readProjectFile(relativePath: string): string {
  return readFileSync(path.join(projectRoot, relativePath), 'utf8').replace(/>\s+</g, '><');
}

function readManifest(sourceSet: string): Promise<AndroidConfig.Manifest.AndroidManifest> {
  const manifestPath = path.join(projectRoot, 'android/app/src', sourceSet, 'AndroidManifest.xml');
  return AndroidConfig.Manifest.readAndroidManifestAsync(manifestPath);
}

async function readApplication(): Promise<AndroidConfig.Manifest.ManifestApplication> {
  return AndroidConfig.Manifest.getMainApplicationOrThrow(await readManifest('main'));
}

async function listPermissions(sourceSet: string, mergeRule?: string): Promise<string[]> {
  const { manifest } = await readManifest(sourceSet);
  return (manifest['uses-permission'] ?? [])
    .filter((permission) => permission.$['tools:node'] === mergeRule)
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''))
    .sort();
}

// Prebuild rewrites package.json, so it runs in a copy.
beforeAll(() => {
  projectRoot = mkdtempSync(path.join(tmpdir(), 'fitfolio-prebuild-'));
  for (const input of PREBUILD_INPUTS) {
    cpSync(path.join(REPOSITORY_ROOT, input), path.join(projectRoot, input), { recursive: true });
  }
  symlinkSync(path.join(REPOSITORY_ROOT, 'node_modules'), path.join(projectRoot, 'node_modules'));
  runExpoScript('expo/bin/cli', ['prebuild', '--no-install']);
}, PREBUILD_TIMEOUT_MS);

afterAll(() => rmSync(projectRoot, { recursive: true, force: true }));

describe('Android project', () => {
  test('removes the internet, microphone, media and overlay permissions', async () => {
    expect(await listPermissions('main', 'remove')).toEqual([
      'INTERNET',
      'READ_EXTERNAL_STORAGE',
      'READ_MEDIA_IMAGES',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
    ]);
  });

  test('requests only the biometric, vibration and legacy camera storage permissions', async () => {
    expect(await listPermissions('main')).toEqual([
      'USE_BIOMETRIC',
      'USE_FINGERPRINT',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test.each(['debug', 'debugOptimized'])('restores INTERNET in the %s manifest', async (name) => {
    expect(await listPermissions(name, 'replace')).toEqual(['INTERNET']);
  });

  test('disables backup and references the data extraction rules', async () => {
    expect((await readApplication()).$).toMatchObject({
      'android:allowBackup': 'false',
      'android:dataExtractionRules': '@xml/data_extraction_rules',
    });
  });

  test.each(['root', 'file', 'database', 'sharedpref', 'external'])(
    'excludes the %s domain from cloud backup',
    (domain) => {
      expect(readProjectFile(`${RESOURCES}/xml/data_extraction_rules.xml`)).toMatch(
        new RegExp(`<cloud-backup>.*<exclude domain="${domain}" path="\\." />.*</cloud-backup>`),
      );
    },
  );

  test('leaves device-to-device transfer enabled', () => {
    const rules = readProjectFile(`${RESOURCES}/xml/data_extraction_rules.xml`);

    expect(rules).not.toContain('device-transfer');
  });

  test('registers the widget provider without exporting it', async () => {
    expect((await readApplication()).receiver).toMatchObject([
      {
        $: {
          'android:name': 'app.fitfolio.sizeswidget.SizesWidgetProvider',
          'android:exported': 'false',
        },
        'meta-data': [{ $: { 'android:resource': '@xml/sizes_widget_info' } }],
      },
    ]);
  });

  test('links the local widget module instead of expo-widgets', () => {
    const linkedModules = resolveLinkedModules('android');

    expect(linkedModules).toContain('app.fitfolio.sizeswidget.SizesWidgetModule');
    expect(linkedModules).not.toContain('expo-widgets');
  });

  test('declares English and Traditional Chinese', () => {
    expect(readProjectFile(`${RESOURCES}/xml/locales_config.xml`)).toContain(
      '<locale android:name="en"/><locale android:name="zh-Hant"/>',
    );
  });

  test.each([
    ['values', THEMES.light.colors],
    ['values-night', THEMES.dark.colors],
  ])('uses the theme colours in %s', (directory, { accent, hero }) => {
    const appColors = readProjectFile(`${RESOURCES}/${directory}/colors.xml`);
    const widgetColors = readProjectFile(
      `modules/sizes-widget/android/src/main/res/${directory}/colors.xml`,
    );

    expect(appColors).toContain(`<color name="colorAccent">${accent}</color>`);
    expect(appColors).toContain(`<color name="splashscreen_background">${hero}</color>`);
    expect(widgetColors).toContain(`<color name="sizes_widget_background">${hero}</color>`);
  });
});

describe('iOS project', () => {
  test('has no push entitlement', () => {
    expect(readProjectFile(APP_ENTITLEMENTS)).not.toContain('aps-environment');
  });

  test('declares no microphone use, Live Activities or background modes', () => {
    expect(readProjectFile(INFO_PLIST)).not.toMatch(/Microphone|LiveActivities|UIBackgroundModes/);
  });

  test('links the subscriber that excludes user data from backups', () => {
    expect(resolveLinkedModules('apple')).toContain('BackupExclusionSubscriber');
  });

  test.each(Object.entries(en.ios))('sets %s in Info.plist', (key, description) => {
    expect(readProjectFile(INFO_PLIST)).toContain(
      `<key>${key}</key><string>${description}</string>`,
    );
  });

  test('translates every usage description into Traditional Chinese', () => {
    const strings = readProjectFile('ios/Fitfolio/Supporting/zh-Hant.lproj/InfoPlist.strings');

    expect(Object.keys(zhHant.ios)).toEqual(Object.keys(en.ios));
    for (const description of Object.values(zhHant.ios)) {
      expect(strings).toContain(description);
    }
  });

  test.each([APP_ENTITLEMENTS, 'ios/ExpoWidgetsTarget/ExpoWidgetsTarget.entitlements'])(
    'grants the app group in %s',
    (entitlementsPath) => {
      expect(readProjectFile(entitlementsPath)).toContain(
        '<key>com.apple.security.application-groups</key><array><string>group.app.fitfolio</string>',
      );
    },
  );

  test('has a widget extension target', () => {
    const project = readProjectFile('ios/Fitfolio.xcodeproj/project.pbxproj');

    expect(project).toContain('com.apple.product-type.app-extension');
    expect(project).toMatch(/PRODUCT_BUNDLE_IDENTIFIER = "?app\.fitfolio\.widgets/);
  });

  test('offers the widget on the home screen and the lock screen', () => {
    expect(readProjectFile('ios/ExpoWidgetsTarget/SizesWidget.swift')).toContain(
      '.supportedFamilies([.systemSmall, .systemMedium, .accessoryRectangular])',
    );
  });
});

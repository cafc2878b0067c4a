import type { ExpoConfig } from 'expo/config';
import { AndroidConfig, withAndroidManifest } from 'expo/config-plugins';

const PROVIDER_CLASS = 'app.fitfolio.sizeswidget.SizesWidgetProvider';

// The system delivers widget broadcasts to a receiver that is not exported.
const RECEIVER = {
  $: {
    'android:name': PROVIDER_CLASS,
    'android:exported': 'false',
    'android:label': '@string/sizes_widget_name',
  } as const,
  'intent-filter': [
    { action: [{ $: { 'android:name': 'android.appwidget.action.APPWIDGET_UPDATE' } }] },
  ],
  'meta-data': [
    {
      $: {
        'android:name': 'android.appwidget.provider',
        'android:resource': '@xml/sizes_widget_info',
      },
    },
  ],
};

/** Registers the AppWidgetProvider of modules/sizes-widget. */
export default function withAndroidWidget(config: ExpoConfig): ExpoConfig {
  return withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    const otherReceivers = (application.receiver ?? []).filter(
      (receiver) => receiver.$['android:name'] !== PROVIDER_CLASS,
    );
    application.receiver = [...otherReceivers, RECEIVER];
    return mod;
  });
}

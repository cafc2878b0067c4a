import type { ExpoConfig } from 'expo/config';
import {
  AndroidConfig,
  withAndroidColors,
  withAndroidColorsNight,
  withAndroidStyles,
} from 'expo/config-plugins';

type AccentColors = { light: string; dark: string };

const COLOR_NAME = 'colorAccent';

/**
 * Colours Android's date dialog, alerts and text cursor. The date picker's own plugin is not used,
 * because it forces a light dialog in dark mode.
 */
export default function withAccentColor(config: ExpoConfig, colors: AccentColors): ExpoConfig {
  return withAndroidStyles(withColorResources(config, colors), (mod) => {
    mod.modResults = AndroidConfig.Styles.assignStylesValue(mod.modResults, {
      add: true,
      parent: AndroidConfig.Styles.getAppThemeGroup(),
      name: 'colorAccent',
      value: `@color/${COLOR_NAME}`,
    });
    return mod;
  });
}

function withColorResources(config: ExpoConfig, colors: AccentColors): ExpoConfig {
  const { assignColorValue } = AndroidConfig.Colors;
  const lightConfig = withAndroidColors(config, (mod) => {
    mod.modResults = assignColorValue(mod.modResults, { name: COLOR_NAME, value: colors.light });
    return mod;
  });
  return withAndroidColorsNight(lightConfig, (mod) => {
    mod.modResults = assignColorValue(mod.modResults, { name: COLOR_NAME, value: colors.dark });
    return mod;
  });
}

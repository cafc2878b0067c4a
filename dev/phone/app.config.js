const path = require('node:path');

const { getConfig } = require('expo/config');

// This project only serves JavaScript to the development build that the root project compiles.
// It shares that build's identity, and has no plugins or assets of its own.
const { exp: rootConfig } = getConfig(path.resolve(__dirname, '../..'), { skipPlugins: true });
const { name, slug, scheme, version, platforms, orientation, userInterfaceStyle, experiments } =
  rootConfig;

module.exports = {
  name,
  slug,
  scheme,
  version,
  platforms,
  orientation,
  userInterfaceStyle,
  experiments,
  ios: { bundleIdentifier: rootConfig.ios.bundleIdentifier },
  android: { package: rootConfig.android.package },
};

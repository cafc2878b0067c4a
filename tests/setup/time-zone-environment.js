const ReactNativeEnvironment = require('@react-native/jest-preset/jest/react-native-env');

/**
 * Adds a global setTimeZone. Inside a test, process.env is a copy that the engine never reads,
 * whereas this module runs outside the sandbox.
 */
module.exports = class TimeZoneEnvironment extends ReactNativeEnvironment {
  #initialTimeZone = process.env.TZ;

  async setup() {
    await super.setup();
    this.global.setTimeZone = (timeZone) => {
      process.env.TZ = timeZone;
    };
  }

  async teardown() {
    if (this.#initialTimeZone === undefined) delete process.env.TZ;
    else process.env.TZ = this.#initialTimeZone;
    await super.teardown();
  }
};

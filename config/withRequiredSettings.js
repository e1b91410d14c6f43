const { withAndroidManifest, withInfoPlist } = require("expo/config-plugins");

const COMMON_SETTING_NAMES = [
  "FIREBASE_API_KEY",
  "FIREBASE_PROJECT_ID",
  "MEDIA_BASE_URL",
  "FACEBOOK_PAGE_URL",
  "SUPPORT_EMAIL",
];
// Android crashes when a map mounts without a key, and has no push token without the services file.
const ANDROID_SETTING_NAMES = [
  "GOOGLE_MAPS_ANDROID_API_KEY",
  "GOOGLE_SERVICES_FILE",
];

function assertSettingsPresent(settings, names, platformName) {
  const missingNames = names.filter((name) => !settings[name]?.trim());
  if (missingNames.length > 0) {
    throw new Error(
      `The ${platformName} build needs these settings in .env: ${missingNames.join(", ")}`,
    );
  }
}

/** A config plugin that stops the generation of a native project whose operator `settings` are incomplete. */
module.exports = function withRequiredSettings(config, settings) {
  const iosConfig = withInfoPlist(config, (modConfig) => {
    assertSettingsPresent(settings, COMMON_SETTING_NAMES, "iOS");
    return modConfig;
  });
  return withAndroidManifest(iosConfig, (modConfig) => {
    assertSettingsPresent(
      settings,
      [...COMMON_SETTING_NAMES, ...ANDROID_SETTING_NAMES],
      "Android",
    );
    return modConfig;
  });
};

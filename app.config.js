const withRequiredSettings = require("./config/withRequiredSettings");
const {
  APP_BUNDLE_ID,
  APP_NAME,
  APP_SCHEME,
} = require("./functions/domain/deployment.js");
const { version } = require("./package.json");

const BUILD_NUMBER = 1;
const BRAND_COLOR = "#B94929";
const DARK_BRAND_COLOR = "#5C1615";

// Expo's template and the libraries' manifests declare these, and the app uses none of them.
// WRITE_EXTERNAL_STORAGE stays, because expo-image-picker's camera needs it before Android 10.
const UNUSED_ANDROID_PERMISSIONS = [
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
];

function buildPlugins(settings) {
  const plugins = [
    ["expo-router", { sitemap: false }],
    [
      "expo-splash-screen",
      {
        image: "./assets/splash-icon.png",
        imageWidth: 200,
        backgroundColor: BRAND_COLOR,
        dark: {
          image: "./assets/splash-icon.png",
          backgroundColor: DARK_BRAND_COLOR,
        },
      },
    ],
    ["expo-audio", { microphonePermission: false, recordAudioAndroid: false }],
    // An option set to false here would remove expo-audio's background mode.
    "expo-video",
    [
      "expo-image-picker",
      {
        cameraPermission:
          "Glendi uses the camera so you can take a photo for the gallery or your profile.",
        photosPermission:
          "Glendi opens your photos so you can choose one for the gallery or your profile.",
        microphonePermission: false,
      },
    ],
    [
      "expo-location",
      {
        locationWhenInUsePermission:
          "Glendi uses your location to show you on the map and how far away places are. It stays on your phone.",
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        locationFullAccuracyPermission: false,
        motionUsagePermission: false,
      },
    ],
    [
      "expo-notifications",
      {
        icon: "./assets/notification-icon.png",
        color: BRAND_COLOR,
        enableBackgroundRemoteNotifications: true,
      },
    ],
    "./config/withAsyncStorageSize",
    [
      "react-native-maps",
      { androidGoogleMapsApiKey: settings.GOOGLE_MAPS_ANDROID_API_KEY },
    ],
  ];
  // Sentry's plugin uploads source maps during a release build, and fails the build without a token.
  return settings.SENTRY_AUTH_TOKEN
    ? [...plugins, "@sentry/react-native"]
    : plugins;
}

module.exports = function createAppConfig() {
  const settings = process.env;
  const config = {
    name: APP_NAME,
    slug: APP_SCHEME,
    scheme: APP_SCHEME,
    version,
    platforms: ["ios", "android"],
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./assets/icon.png",
    ios: {
      bundleIdentifier: APP_BUNDLE_ID,
      buildNumber: String(BUILD_NUMBER),
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_BUNDLE_ID,
      versionCode: BUILD_NUMBER,
      // A backup would copy the session, the outbox and private conversations to another phone.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./assets/adaptive-icon.png",
        monochromeImage: "./assets/adaptive-icon.png",
        backgroundColor: BRAND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
      googleServicesFile: settings.GOOGLE_SERVICES_FILE,
    },
    plugins: buildPlugins(settings),
    experiments: { reactCompiler: true },
    extra: {
      firebaseApiKey: settings.FIREBASE_API_KEY,
      firebaseProjectId: settings.FIREBASE_PROJECT_ID,
      mediaBaseUrl: settings.MEDIA_BASE_URL,
      facebookPageUrl: settings.FACEBOOK_PAGE_URL,
      supportEmail: settings.SUPPORT_EMAIL,
      sentryDsn: settings.SENTRY_DSN,
    },
  };
  return withRequiredSettings(config, settings);
};

import { execFileSync } from "node:child_process";
import path from "node:path";
import sharp from "sharp";
import { REPOSITORY_ROOT } from "../../dev/backend/repositoryRoot.cjs";

const OPERATOR_SETTINGS = {
  FIREBASE_API_KEY: "test-firebase-key",
  FIREBASE_PROJECT_ID: "demo-glendi",
  MEDIA_BASE_URL: "https://media.example.com",
  FACEBOOK_PAGE_URL: "https://facebook.example.com/glendi",
  SUPPORT_EMAIL: "support@example.com",
  GOOGLE_MAPS_ANDROID_API_KEY: "test-maps-key",
  GOOGLE_SERVICES_FILE: "google-services.json",
};

/** Runs the config plugins as `expo prebuild` does, without writing the native projects. */
function introspectConfig(settings) {
  const configJson = execFileSync(
    "npx",
    ["expo", "config", "--type", "introspect", "--json"],
    {
      cwd: REPOSITORY_ROOT,
      env: {
        ...process.env,
        ...settings,
        EXPO_NO_DOTENV: "1",
        EXPO_NO_TELEMETRY: "1",
        EXPO_OFFLINE: "1",
      },
      stdio: "pipe",
    },
  );
  return JSON.parse(configJson);
}

function getAttributes(elements) {
  return elements.map((element) => element.$);
}

const config = introspectConfig(OPERATOR_SETTINGS);
const { ios, android } = config._internal.modResults;

describe("Info.plist", () => {
  const { infoPlist } = ios;

  test("identifies the app as Glendi", () => {
    expect([
      infoPlist.CFBundleDisplayName,
      config.ios.bundleIdentifier,
    ]).toEqual(["Glendi", "app.glendi.guide"]);
  });

  test("registers the link scheme", () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain(
      "glendi",
    );
  });

  test("explains the three permissions that the app uses, and declares no other", () => {
    const usageEntries = Object.entries(infoPlist).filter(([key]) =>
      key.includes("UsageDescription"),
    );

    expect(Object.fromEntries(usageEntries)).toEqual({
      NSCameraUsageDescription:
        "Glendi uses the camera so you can take a photo for the gallery or your profile.",
      NSLocationWhenInUseUsageDescription:
        "Glendi uses your location to show you on the map and how far away places are. It stays on your phone.",
      NSPhotoLibraryUsageDescription:
        "Glendi opens your photos so you can choose one for the gallery or your profile.",
    });
  });

  test.each(["audio", "remote-notification"])(
    "declares the %s background mode",
    (mode) => {
      expect(infoPlist.UIBackgroundModes).toContain(mode);
    },
  );

  test("follows the system's light or dark mode", () => {
    expect(infoPlist.UIUserInterfaceStyle).toBe("Automatic");
  });
});

describe("AndroidManifest.xml", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;

  function getPermissionNames(mergeRule) {
    return getAttributes(manifest["uses-permission"])
      .filter((permission) => permission["tools:node"] === mergeRule)
      .map((permission) =>
        permission["android:name"].replace("android.permission.", ""),
      )
      .sort();
  }

  test("has the app's package name", () => {
    expect(manifest.$.package).toBe("app.glendi.guide");
  });

  test("registers the link scheme", () => {
    const dataElements = application.activity[0]["intent-filter"].flatMap(
      (filter) => filter.data ?? [],
    );

    expect(getAttributes(dataElements)).toEqual([
      { "android:scheme": "glendi" },
    ]);
  });

  test("requests only permissions that the app uses", () => {
    expect(getPermissionNames(undefined)).toEqual([
      "ACCESS_COARSE_LOCATION",
      "ACCESS_FINE_LOCATION",
      "FOREGROUND_SERVICE",
      "FOREGROUND_SERVICE_MEDIA_PLAYBACK",
      "INTERNET",
      "MODIFY_AUDIO_SETTINGS",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("removes the unused permissions that libraries would merge in", () => {
    expect(getPermissionNames("remove")).toEqual([
      "READ_EXTERNAL_STORAGE",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
    ]);
  });

  test("declares the media playback service", () => {
    expect(getAttributes(application.service)).toMatchObject([
      {
        "android:name": "expo.modules.audio.service.AudioControlsService",
        "android:foregroundServiceType": "mediaPlayback",
      },
    ]);
  });

  test("holds the Maps key", () => {
    expect(getAttributes(application["meta-data"])).toContainEqual({
      "android:name": "com.google.android.geo.API_KEY",
      "android:value": "test-maps-key",
    });
  });

  test("excludes the app's data from backups", () => {
    expect(application.$["android:allowBackup"]).toBe("false");
  });
});

test("raises AsyncStorage's size limit on Android", () => {
  expect(android.gradleProperties).toContainEqual({
    type: "property",
    key: "AsyncStorage_db_size_in_MB",
    value: "50",
  });
});

test.each([
  ["store icon, which Apple requires to be opaque,", config.icon, false],
  [
    "adaptive icon's foreground",
    config.android.adaptiveIcon.foregroundImage,
    true,
  ],
])("the %s is a 1024 px square", async (_description, imagePath, hasAlpha) => {
  const metadata = await sharp(
    path.join(REPOSITORY_ROOT, imagePath),
  ).metadata();

  expect(metadata).toMatchObject({ width: 1024, height: 1024, hasAlpha });
});

test.each(["GOOGLE_MAPS_ANDROID_API_KEY", "FIREBASE_PROJECT_ID"])(
  "a native build without %s fails with a message that names it",
  (settingName) => {
    expect(() =>
      introspectConfig({ ...OPERATOR_SETTINGS, [settingName]: "" }),
    ).toThrow(`build needs these settings in .env: ${settingName}`);
  },
);

import { execFileSync } from "node:child_process";

const OPERATOR_SETTINGS = {
  FIREBASE_API_KEY: "test-key",
  FIREBASE_PROJECT_ID: "demo-glendi",
  MEDIA_BASE_URL: "https://media.example.com",
  FACEBOOK_PAGE_URL: "https://facebook.example.com/glendi",
  SUPPORT_EMAIL: "support@example.com",
  GOOGLE_MAPS_ANDROID_API_KEY: "test-key",
  GOOGLE_SERVICES_FILE: "google-services.json",
};

let modResults;

beforeAll(() => {
  const configJson = execFileSync(
    process.execPath,
    [
      require.resolve("expo/bin/cli"),
      "config",
      "--type",
      "introspect",
      "--json",
    ],
    {
      env: { ...process.env, ...OPERATOR_SETTINGS, EXPO_OFFLINE: "1" },
    },
  );
  modResults = JSON.parse(configJson)._internal.modResults;
});

test("the generated Info.plist has the audio background mode", () => {
  expect(modResults.ios.infoPlist.UIBackgroundModes).toContain("audio");
});

test("the generated Android manifest declares the media playback service", () => {
  const services =
    modResults.android.manifest.manifest.application[0].service.map(
      (service) => service.$,
    );

  expect(services).toContainEqual(
    expect.objectContaining({
      "android:name": "expo.modules.audio.service.AudioControlsService",
      "android:foregroundServiceType": "mediaPlayback",
    }),
  );
});

test.each(["FOREGROUND_SERVICE", "FOREGROUND_SERVICE_MEDIA_PLAYBACK"])(
  "the generated Android manifest requests %s",
  (permissionName) => {
    const permissions = modResults.android.manifest.manifest["uses-permission"];

    expect(permissions).toContainEqual({
      $: { "android:name": `android.permission.${permissionName}` },
    });
  },
);

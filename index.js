import { registerRootComponent } from "expo";
import Constants from "expo-constants";
import AppRoot from "./components/AppRoot";
import { createFirebaseClient } from "./lib/adapters/firebaseClient";
import { createPhoneServices } from "./lib/adapters/phoneServices";
import { getAppSetting } from "./lib/appSettings";
import { startCrashReporting } from "./lib/crashReporting/startCrashReporting";
import { subscribeToReminderUpdates } from "./lib/notifications/reminderSync";

const { extra, slug, version } = Constants.expoConfig;
startCrashReporting({ dsn: extra.sentryDsn, release: `${slug}@${version}` });

const services = createPhoneServices({
  firebase: createFirebaseClient({
    apiKey: getAppSetting("firebaseApiKey"),
    projectId: getAppSetting("firebaseProjectId"),
  }),
  mediaBaseUrl: getAppSetting("mediaBaseUrl"),
});

// A background push starts this module without rendering a component.
subscribeToReminderUpdates(services);

registerRootComponent(() => <AppRoot services={services} />);

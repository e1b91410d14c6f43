import NetInfo from "@react-native-community/netinfo";
import { captureException, init } from "@sentry/react-native";
import { setErrorReporter } from "../reportError";
import { scrubEvent } from "./scrubEvent";

async function prepareEvent(event) {
  const { isConnected } = await NetInfo.fetch();
  return isConnected === false ? null : scrubEvent(event);
}

/** Sends unhandled errors and those passed to `reportError` to the Sentry project `dsn`, if there is one. */
export function startCrashReporting({ dsn, release }) {
  if (!dsn) return;
  init({
    dsn,
    release,
    beforeSend: prepareEvent,
    // The native SDKs store events while offline and send their own without calling beforeSend.
    enableNative: false,
    enableAutoSessionTracking: false,
    maxBreadcrumbs: 0,
    sendClientReports: false,
    sendDefaultPii: false,
  });
  setErrorReporter(captureException);
}

import { captureException } from "@sentry/react-native";

/** Sends a handled `error` to Sentry. Has no effect unless the entry point has started crash reporting. */
export function reportError(error) {
  captureException(error);
}

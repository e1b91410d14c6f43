import { createDocumentFileStore } from "./documentFileStore";
import { NativeDateTimeControl } from "./NativeDateTimeControl";
import NativeMapCanvas from "./NativeMapCanvas";
import { createNativePushGateway } from "./nativePushGateway";
import { createNativeReminderScheduler } from "./nativeReminderScheduler";
import { createObjectMediaStore } from "./objectMediaStore";

/** Returns the `services` of a phone that uses the given Firebase client and media address. */
export function createPhoneServices({ firebase, mediaBaseUrl }) {
  const fileStore = createDocumentFileStore();
  return {
    firebase,
    fileStore,
    mediaBaseUrl,
    mediaStore: createObjectMediaStore({ firebase, fileStore, mediaBaseUrl }),
    pushGateway: createNativePushGateway(),
    reminderScheduler: createNativeReminderScheduler(),
    MapCanvas: NativeMapCanvas,
    DateTimeControl: NativeDateTimeControl,
  };
}

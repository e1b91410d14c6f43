import { usePathname } from "expo-router";
import { useEffect, useState } from "react";
import { ROOM_CONVERSATION_ID } from "../../functions/domain/conversationId";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { REPORTS_PATH } from "../notifications/notificationRoutes";
import { reportError } from "../reportError";
import { useForegroundEffect } from "./useForegroundEffect";
import { useOutboxItems } from "./useOutbox";

/** Returns whether the user is doing something that leads to notifications, which explains the prompt. */
function useIsPermissionRelevant() {
  const { isEditor } = useSession();
  const pathname = usePathname();
  const mutations = useOutboxItems("mutations");
  const messages = useOutboxItems("messages");
  return (
    mutations.some(
      ({ type, payload }) => type === "setAttendance" && payload.isAttending,
    ) ||
    messages.some(
      ({ payload }) => payload.conversationId !== ROOM_CONVERSATION_ID,
    ) ||
    (isEditor && pathname === REPORTS_PATH)
  );
}

/** Returns whether notifications are permitted, or null until that is known. Prompts once per installation. */
export function useNotificationPermission() {
  const { reminderScheduler } = useServices();
  const [hasPermission, setHasPermission] = useState(null);
  const [hasRequested, saveHasRequested] = useLocalSetting(
    "hasRequestedNotificationPermission",
  );
  const shouldRequest =
    useIsPermissionRelevant() && hasPermission === false && !hasRequested;

  useEffect(() => {
    reminderScheduler.hasPermission().then(setHasPermission, reportError);
  }, [reminderScheduler]);

  // The user can change the permission in the system settings.
  useForegroundEffect(() =>
    reminderScheduler.hasPermission().then(setHasPermission, reportError),
  );

  useEffect(() => {
    if (shouldRequest) {
      saveHasRequested(true);
      reminderScheduler.requestPermission().then(setHasPermission, reportError);
    }
  }, [shouldRequest, saveHasRequested, reminderScheduler]);

  return hasPermission;
}

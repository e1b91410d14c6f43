import { useEffect } from "react";
import { useServices } from "../../lib/contexts/ServicesContext";
import { useSession } from "../../lib/contexts/SessionContext";
import { useEventReminders } from "../../lib/hooks/useEventReminders";
import { useNotificationPermission } from "../../lib/hooks/useNotificationPermission";
import { useNotificationRouting } from "../../lib/hooks/useNotificationRouting";
import { usePushRegistration } from "../../lib/hooks/usePushRegistration";
import { reportError } from "../../lib/reportError";

/** Runs every notification effect and renders nothing. It stays mounted for guests, to complete a sign-out. */
export default function NotificationCoordinator() {
  const { reminderScheduler } = useServices();
  const { userId } = useSession();
  const hasPermission = useNotificationPermission();

  usePushRegistration({ userId, hasPermission });
  useEventReminders({ hasPermission });
  useNotificationRouting();

  // Delivered notifications name the previous account's contacts and events.
  useEffect(() => {
    if (userId === null) {
      reminderScheduler.dismissDeliveredNotifications().catch(reportError);
    }
  }, [reminderScheduler, userId]);

  return null;
}

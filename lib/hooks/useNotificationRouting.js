import { usePathname, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import {
  getNotificationPath,
  shouldPresentNotification,
} from "../notifications/notificationRoutes";

/** Opens the screen of a tapped notification, and suppresses banners for the open conversation. */
export function useNotificationRouting() {
  const { pushGateway, reminderScheduler } = useServices();
  const router = useRouter();
  const pathname = usePathname();

  const handleTap = useEffectEvent((data) => {
    const path = getNotificationPath(data);
    if (path && path !== pathname) {
      router.push(path);
    }
  });

  useEffect(() => pushGateway.onTap(handleTap), [pushGateway]);
  useEffect(() => reminderScheduler.onTap(handleTap), [reminderScheduler]);

  useEffect(() => {
    pushGateway.setForegroundFilter((data) =>
      shouldPresentNotification(data, pathname),
    );
  }, [pushGateway, pathname]);
}

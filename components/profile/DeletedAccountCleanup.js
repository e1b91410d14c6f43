import AsyncStorage from "@react-native-async-storage/async-storage";
import { Image } from "expo-image";
import { useEffect, useEffectEvent } from "react";
import { useLocalSetting } from "../../lib/contexts/LocalSettingsContext";
import { useServices } from "../../lib/contexts/ServicesContext";
import { useSession } from "../../lib/contexts/SessionContext";
import { removeStoredOutboxes } from "../../lib/offline/removeStoredOutboxes";
import { APPROVED_PHOTOS_CACHE_KEY } from "../../lib/photos/photoFeed";
import { reportError } from "../../lib/reportError";

/**
 * Removes the personal data that a sign-out leaves on the phone, once the session of the `deletingUserId` setting has
 * ended. The setting is stored, so this also runs if the user left the screen or the app during the request.
 */
export default function DeletedAccountCleanup() {
  const services = useServices();
  const { userId } = useSession();
  const [deletingUserId, saveDeletingUserId] =
    useLocalSetting("deletingUserId");
  const [, saveGuestDisplayName] = useLocalSetting("guestDisplayName");
  const [, saveGuestStay] = useLocalSetting("guestStay");
  const [, saveAccommodationLocation] = useLocalSetting(
    "accommodationLocation",
  );
  const isCleanupDue = Boolean(deletingUserId) && deletingUserId !== userId;

  const removePersonalData = useEffectEvent(async () => {
    saveGuestDisplayName("");
    saveGuestStay(null);
    saveAccommodationLocation(null);
    await removeStoredOutboxes(services, AsyncStorage, deletingUserId);
    await AsyncStorage.removeItem(APPROVED_PHOTOS_CACHE_KEY);
    services.fileStore.deletePickedImages();
    await Image.clearDiskCache();
    await saveDeletingUserId(null);
  });

  useEffect(() => {
    if (isCleanupDue) removePersonalData().catch(reportError);
  }, [isCleanupDue]);

  return null;
}

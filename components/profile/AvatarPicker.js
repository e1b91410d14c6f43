import { randomUUID } from "expo-crypto";
import { StyleSheet, View } from "react-native";
import {
  useOptionSheet,
  useToastMessage,
} from "../../lib/contexts/OverlayContext";
import { useServices } from "../../lib/contexts/ServicesContext";
import { useSession } from "../../lib/contexts/SessionContext";
import { RADII, SPACING } from "../../lib/designTokens";
import { getReasonMessage } from "../../lib/errorMessages";
import { useImagePicker } from "../../lib/hooks/useImagePicker";
import { useOutbox, useOutboxItems } from "../../lib/hooks/useOutbox";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { useUploadQueue } from "../../lib/hooks/useUploadQueue";
import { getQueuedFileName } from "../../lib/offline/queuedUploads";
import AppIcon from "../AppIcon";
import NoticeBanner from "../NoticeBanner";
import PressableControl from "../PressableControl";
import StatusPill from "../StatusPill";
import UserAvatar from "../UserAvatar";

const AVATAR_TARGET_KEY = "avatar";
const SOURCE_OPTIONS = [
  { value: "camera", label: "Take a photo", icon: "camera" },
  { value: "library", label: "Choose from library", icon: "images" },
];
const DELETE_OPTION = {
  value: "delete",
  label: "Remove photo",
  icon: "trash",
  isDestructive: true,
};
const DISCARD_OPTION = {
  value: "discard",
  label: "Discard unsaved change",
  icon: "close-circle",
};

function getAvatarUrl(profile, latestChange, fileStore) {
  if (!latestChange || latestChange.status === "failed")
    return profile.avatarUrl;
  return latestChange.type === "saveAvatar"
    ? fileStore.getFileUri(getQueuedFileName(latestChange.id))
    : null;
}

/** The signed-in user's avatar, as a button that changes it. A queued change shows at once. */
export default function AvatarPicker() {
  const styles = useThemedStyles(createStyles);
  const { fileStore } = useServices();
  const { profile, isSuspended } = useSession();
  const selectOption = useOptionSheet();
  const showToast = useToastMessage();
  const outbox = useOutbox("uploads");
  const latestChange = useOutboxItems("uploads").find(
    (item) => item.targetKey === AVATAR_TARGET_KEY,
  );
  const hasFailed = latestChange?.status === "failed";
  const avatarUrl = getAvatarUrl(profile, latestChange, fileStore);

  function showFailure(message) {
    showToast({ kind: "error", title: "Photo not changed", message });
  }

  const enqueueUpload = useUploadQueue({ onError: showFailure });

  function enqueueAvatar({ uri }) {
    enqueueUpload(uri, {
      id: randomUUID(),
      targetKey: AVATAR_TARGET_KEY,
      type: "saveAvatar",
      payload: {},
    });
  }

  const { pickImage, isPicking } = useImagePicker({
    purpose: "avatar",
    onRecover: enqueueAvatar,
    onError: showFailure,
  });

  async function handlePress() {
    const choice = await selectOption({
      title: "Profile photo",
      options: [
        ...SOURCE_OPTIONS,
        hasFailed && DISCARD_OPTION,
        avatarUrl && DELETE_OPTION,
      ].filter(Boolean),
    });
    if (choice === "discard") {
      outbox.discard(latestChange.id);
    } else if (choice === "delete") {
      outbox.enqueue({
        targetKey: AVATAR_TARGET_KEY,
        type: "deleteAvatar",
        payload: {},
      });
    } else if (choice && isSuspended) {
      showFailure(getReasonMessage("suspended"));
    } else if (choice) {
      const image = await pickImage(choice);
      if (image) enqueueAvatar(image);
    }
  }

  return (
    <View style={styles.container}>
      <PressableControl
        label="Change profile photo"
        isDisabled={isPicking}
        onPress={handlePress}
      >
        <UserAvatar
          displayName={profile.displayName}
          avatarUrl={avatarUrl}
          size={90}
        />
        <View style={styles.badge}>
          <AppIcon name="camera" size={14} color="onFill" />
        </View>
      </PressableControl>
      {latestChange?.status === "queued" && (
        <StatusPill
          icon="time"
          label="Saving photo"
          tone="neutral"
          style={styles.pill}
        />
      )}
      {hasFailed && (
        <NoticeBanner
          tone="error"
          title="Photo not changed"
          message={getReasonMessage(latestChange.reason)}
          actionLabel="Try again"
          onActionPress={() => outbox.retry(latestChange.id)}
          style={styles.notice}
        />
      )}
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    container: { alignSelf: "stretch", alignItems: "center", gap: SPACING.sm },
    badge: {
      position: "absolute",
      right: -2,
      bottom: -2,
      padding: 6,
      borderRadius: RADII.pill,
      borderWidth: 2,
      borderColor: palette.page,
      backgroundColor: palette.accentFill,
    },
    pill: { alignSelf: "center" },
    notice: { alignSelf: "stretch" },
  });
}

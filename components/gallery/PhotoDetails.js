import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { useServices } from "../../lib/contexts/ServicesContext";
import { SPACING } from "../../lib/designTokens";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useOutbox } from "../../lib/hooks/useOutbox";
import { describePhotoStatus } from "../../lib/photos/photoStatus";
import { getPhotoUris } from "../../lib/photos/photoUris";
import { formatRecentTime } from "../../lib/timeLabels";
import AppText from "../AppText";
import PillButton from "../PillButton";
import StatusPill from "../StatusPill";
import PhotoUploadSheet from "./PhotoUploadSheet";

const SHORT_CAPTION_LENGTH = 60;

function DetailLine({ text }) {
  return (
    <AppText variant="detail" color="onPhotoDetail" align="center">
      {text}
    </AppText>
  );
}

function FailedUploadAction({ photo, onReplace }) {
  const { uri } = getPhotoUris(useServices(), photo);
  const outbox = useOutbox("uploads");
  const [isEditing, setIsEditing] = useState(false);

  function handleQueue() {
    onReplace();
    outbox.discard(photo.id);
  }

  if (photo.reason !== "blocked-term") {
    return (
      <PillButton
        icon="refresh"
        label="Try again"
        onPress={() => outbox.retry(photo.id)}
      />
    );
  }
  return (
    <>
      <PillButton
        icon="create"
        label="Edit caption"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <PhotoUploadSheet
          initialImage={{ uri, width: photo.width, height: photo.height }}
          initialCaption={photo.caption}
          onQueue={handleQueue}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

/** The text under a photo in the viewer: its caption and time, and for its owner the status. */
export default function PhotoDetails({ photo, onReplace }) {
  const nowMs = useCurrentTime();
  const status = describePhotoStatus(photo);

  return (
    <ScrollView
      alwaysBounceVertical={false}
      style={styles.container}
      contentContainerStyle={styles.content}
    >
      {status && (
        <StatusPill
          label={status.label}
          icon={status.icon}
          tone={status.tone}
          style={styles.pill}
        />
      )}
      {status && <DetailLine text={status.message} />}
      {photo.status === "failed" && (
        <FailedUploadAction photo={photo} onReplace={onReplace} />
      )}
      {Boolean(photo.caption) && (
        <AppText
          variant={
            photo.caption.length > SHORT_CAPTION_LENGTH ? "bodyBold" : "figure"
          }
          color="onPhoto"
          align="center"
        >
          {photo.caption}
        </AppText>
      )}
      {!status && (
        <DetailLine
          text={`Added ${formatRecentTime(photo.createdAt, nowMs)}`}
        />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: { alignSelf: "center" },
  container: { flexGrow: 0, maxHeight: "35%" },
  // The minimum fits two lines of caption, so that most swipes do not resize the photo.
  content: {
    minHeight: 92,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.gutter,
  },
});

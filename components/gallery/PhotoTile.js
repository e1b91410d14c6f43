import { router } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../lib/contexts/ServicesContext";
import { RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import {
  describePhotoStatus,
  getPhotoLabel,
} from "../../lib/photos/photoStatus";
import { getPhotoUris } from "../../lib/photos/photoUris";
import AppText from "../AppText";
import PressableControl from "../PressableControl";
import RemoteImage from "../RemoteImage";
import StatusPill from "../StatusPill";

/** A square thumbnail that opens the viewer on the feed named `feedName`. */
function PhotoTile({ photo, feedName, limitCount, style }) {
  const styles = useThemedStyles(createStyles);
  const { thumbnailUri } = getPhotoUris(useServices(), photo);
  const status = describePhotoStatus(photo);
  const hasFailed = photo.status === "failed";
  const footerText = hasFailed ? status.message : photo.caption;

  return (
    <PressableControl
      label={[getPhotoLabel(photo), status?.label].filter(Boolean).join(", ")}
      onPress={() =>
        router.navigate({
          pathname: "/gallery/[id]",
          params: { id: photo.id, feedName, limitCount },
        })
      }
      style={style}
    >
      <RemoteImage uri={thumbnailUri} style={styles.image}>
        {status && (
          <StatusPill
            label={status.label}

            tone={status.tone}
            style={styles.pill}
          />
        )}
        <View style={styles.footer}>
          {Boolean(footerText) && (
            <View style={styles.caption}>
              <AppText
                variant="captionBold"
                color="onPhoto"
                numberOfLines={hasFailed ? 4 : 1}
              >
                {footerText}
              </AppText>
            </View>
          )}
          {photo.status === "queued" && photo.progress > 0 && (
            <View style={styles.progressTrack}>
              <View
                style={[
                  styles.progressFill,
                  { width: `${photo.progress * 100}%` },
                ]}
              />
            </View>
          )}
        </View>
      </RemoteImage>
    </PressableControl>
  );
}

export default memo(PhotoTile);

function createStyles(palette) {
  return StyleSheet.create({
    image: { aspectRatio: 1, borderRadius: RADII.tile },
    pill: { margin: SPACING.sm, maxWidth: "90%" },
    footer: { position: "absolute", right: 0, bottom: 0, left: 0 },
    caption: {
      paddingHorizontal: SPACING.md,
      paddingVertical: SPACING.sm,
      backgroundColor: palette.photoScrim,
    },
    progressTrack: { backgroundColor: palette.accentTint },
    progressFill: { height: 6, backgroundColor: palette.accent },
  });
}

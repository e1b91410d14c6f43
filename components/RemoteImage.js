import { Image } from "expo-image";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";
import { useClientState } from "../lib/contexts/ClientStateContext";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import AppIcon from "./AppIcon";

/**
 * A cached image sized by `style`, with `children` drawn over it. If `uri` is null or fails to load,
 * it shows `fallback`, or `fallbackIcon`. Without `label` it is decorative.
 */
export default function RemoteImage({
  uri,
  label,
  fallback,
  fallbackIcon = "image-outline",
  contentFit = "cover",
  style,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  // The failed URI is stored, not a flag, because lists recycle this component with another `uri`.
  const [failedUri, setFailedUri] = useState(null);
  const hasImage = Boolean(uri) && uri !== failedUri;
  const { connectionStore } = useClientState();

  // expo-image never repeats a failed download, and a tab stays mounted for as long as the app runs.
  useEffect(() => {
    if (failedUri === null) return undefined;
    return connectionStore.subscribe(() => {
      if (connectionStore.getState().isConnected) setFailedUri(null);
    });
  }, [connectionStore, failedUri]);

  return (
    <View style={[styles.frame, style]}>
      {hasImage ? (
        <Image
          source={{ uri }}
          recyclingKey={uri}
          accessible={Boolean(label)}
          accessibilityLabel={label}
          contentFit={contentFit}
          cachePolicy="memory-disk"
          onError={() => setFailedUri(uri)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <View
          testID="image-fallback"
          style={[StyleSheet.absoluteFill, styles.fallback]}
        >
          {fallback ?? <AppIcon name={fallbackIcon} size={28} color="accent" />}
        </View>
      )}
      {children}
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    frame: { overflow: "hidden", backgroundColor: palette.accentTint },
    fallback: { alignItems: "center", justifyContent: "center" },
  });
}

import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import PhotoCaption from "../PhotoCaption";
import PressableControl from "../PressableControl";
import RemoteImage from "../RemoteImage";
import BrandGradient from "./BrandGradient";

/** A pressable photo, with `pills` along its top and `children` as its caption. */
export default function PhotoCard({
  imageUrl,
  minHeight,
  pills,
  captionStyle,
  children,
  ...controlProps
}) {
  return (
    <PressableControl {...controlProps}>
      <RemoteImage
        uri={imageUrl}
        fallback={<BrandGradient />}
        style={[styles.photo, { minHeight }]}
      >
        <View style={styles.pills}>{pills}</View>
        <PhotoCaption style={captionStyle}>{children}</PhotoCaption>
      </RemoteImage>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  photo: { flexGrow: 1, borderRadius: RADII.panel },
  pills: { padding: SPACING.md },
});

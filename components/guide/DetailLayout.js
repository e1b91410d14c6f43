import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { useState } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { GRADIENTS, SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import BackButton from "../BackButton";
import PhotoCaption from "../PhotoCaption";
import RemoteImage from "../RemoteImage";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import BrandGradient from "./BrandGradient";

const MAX_PHOTO_HEIGHT = 400;
const MAX_HERO_TITLE_LENGTH = 40;
const HEADER_HEIGHT = 64;
const CAPTION_HEIGHT = 130;
const CONTENT_OVERLAP = 22;

/**
 * A detail screen: a photo with `pills`, `title` and `caption`, overlapped by the first of `children`.
 * Once the title scrolls up to the back button, a solid header replaces that button.
 */
export default function DetailLayout({
  title,
  imageUrl,
  pills,
  caption,
  footer,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const photoHeight = Math.min(
    MAX_PHOTO_HEIGHT,
    useWindowDimensions().height / 2,
  );
  const [isHeaderVisible, setIsHeaderVisible] = useState(false);
  const headerBottom = insets.top + HEADER_HEIGHT;

  function handleScroll({ nativeEvent }) {
    setIsHeaderVisible(
      nativeEvent.contentOffset.y > photoHeight - CAPTION_HEIGHT - headerBottom,
    );
  }

  return (
    <ScreenContainer isFullBleed footer={footer}>
      {isFocused && !isHeaderVisible && <StatusBar style="light" />}
      {isHeaderVisible ? (
        <View style={styles.header}>
          <ScreenHeader title={title} />
        </View>
      ) : (
        <BackButton
          variant="overPhoto"
          style={[styles.backButton, { marginTop: insets.top }]}
        />
      )}
      <ScrollView onScroll={handleScroll} scrollEventThrottle={32}>
        <RemoteImage
          uri={imageUrl}
          fallback={<BrandGradient />}
          style={{ minHeight: photoHeight }}
        >
          <LinearGradient
            colors={GRADIENTS.photoTop}
            style={{ height: headerBottom }}
          />
          <PhotoCaption style={styles.caption}>
            <View style={styles.pills}>{pills}</View>
            <AppText
              role="heading"
              variant={title.length > MAX_HERO_TITLE_LENGTH ? "title" : "hero"}
              color="onPhoto"
              maxFontSizeMultiplier={1.3}
            >
              {title}
            </AppText>
            {caption}
          </PhotoCaption>
        </RemoteImage>
        <View style={styles.content}>{children}</View>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  header: { position: "absolute", top: 0, left: 0, right: 0, zIndex: 1 },
  backButton: { position: "absolute", top: 10, left: SPACING.lg, zIndex: 1 },
  caption: {
    gap: 6,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: CONTENT_OVERLAP + SPACING.lg,
  },
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    gap: SPACING.sm,
  },
  content: {
    gap: SPACING.xl,
    marginTop: -CONTENT_OVERLAP,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.xxl,
  },
});

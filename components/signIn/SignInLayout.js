import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { APP_NAME } from "../../functions/domain/deployment";
import {
  getTintColor,
  GRADIENTS,
  RADII,
  SPACING,
} from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import BackButton from "../BackButton";
import BrandMark from "../BrandMark";
import FormScrollView from "../FormScrollView";
import ScreenContainer from "../ScreenContainer";

const SHEET_RADIUS = 28;
const HERO_HEIGHT_RATIO = 0.25;
// The distance from the caret to the keyboard, which leaves the error and the submit button visible.
const CARET_OFFSET = 140;

/** The frame of each sign-in step: `title` and `message` on the gradient, and `children` on a sheet. */
export default function SignInLayout({ title, message, onClose, children }) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const heroHeight = useWindowDimensions().height * HERO_HEIGHT_RATIO;

  const header = (
    <View style={[styles.header, { paddingTop: insets.top + SPACING.md }]}>
      <BrandMark size={44} />
      <AppText variant="heading" color="onPhoto" style={styles.appName}>
        {APP_NAME}
      </AppText>
      <BackButton
        isModal
        variant="overPhoto"
        onPress={onClose}
        style={styles.closeButton}
      />
    </View>
  );

  return (
    <ScreenContainer header={header} hasMiniPlayer={false}>
      {isFocused && <StatusBar style="light" />}
      <FormScrollView
        bounces={false}
        bottomOffset={CARET_OFFSET}
        contentContainerStyle={styles.content}
      >
        <LinearGradient
          colors={GRADIENTS.signIn}
          style={[styles.hero, { minHeight: heroHeight }]}
        >
          <View style={styles.circle} />
          <AppText role="heading" variant="hero" color="onPhoto">
            {title}
          </AppText>
          <AppText color="onPhotoDetail">{message}</AppText>
        </LinearGradient>
        <View style={styles.sheet}>{children}</View>
      </FormScrollView>
    </ScreenContainer>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      paddingHorizontal: SPACING.xl,
      paddingBottom: SPACING.md,
      backgroundColor: GRADIENTS.signIn[0],
    },
    appName: { flex: 1 },
    closeButton: { backgroundColor: palette.onPhotoFaint },
    content: { gap: 0, padding: 0 },
    hero: {
      justifyContent: "flex-end",
      gap: SPACING.sm,
      padding: SPACING.xl,
      paddingBottom: SPACING.xxl + SHEET_RADIUS,
      overflow: "hidden",
    },
    circle: {
      position: "absolute",
      top: SPACING.sm,
      right: -70,
      width: 240,
      height: 240,
      borderRadius: RADII.pill,
      backgroundColor: getTintColor(GRADIENTS.brand[0]),
    },
    sheet: {
      gap: SPACING.lg,
      marginTop: -SHEET_RADIUS,
      padding: SPACING.xl,
      borderTopLeftRadius: SHEET_RADIUS,
      borderTopRightRadius: SHEET_RADIUS,
      backgroundColor: palette.page,
    },
  });
}

import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import BackButton from "../BackButton";
import RoundIconButton from "../RoundIconButton";
import TitleBlock from "../TitleBlock";

/** The header is above `children`, not over them, because the native controls use every corner of the video. */
export default function VideoPlayerLayout({ title, onNextPress, children }) {
  const styles = useThemedStyles(createStyles);
  const isFocused = useIsFocused();

  return (
    <SafeAreaView style={styles.screen}>
      {isFocused && <StatusBar style="light" />}
      <View style={styles.header}>
        <BackButton isModal variant="overPhoto" />
        <TitleBlock
          role="heading"
          title={title}
          color="onPhoto"
          numberOfLines={2}
        />
        {onNextPress && (
          <RoundIconButton
            icon="play-skip-forward"
            label="Next video"
            variant="overPhoto"
            onPress={onNextPress}
          />
        )}
      </View>
      {children}
    </SafeAreaView>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.mediaBackground },
    header: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.sm,
      padding: SPACING.sm,
    },
  });
}

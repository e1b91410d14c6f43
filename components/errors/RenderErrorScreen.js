import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import EmptyListNotice from "../EmptyListNotice";
import ScreenContainer from "../ScreenContainer";
import PillButton from "../PillButton";
import StickyBar from "../StickyBar";
import UsefulNumberList from "../usefulNumbers/UsefulNumberList";

/** Shown outside the router, so it lists the useful numbers itself instead of linking to them. */
export default function RenderErrorScreen({ onRetry }) {
  const [areNumbersVisible, setAreNumbersVisible] = useState(false);

  if (areNumbersVisible) {
    const footer = (
      <StickyBar>
        <PillButton
          label="Try again"
          onPress={onRetry}
          style={styles.retryButton}
        />
      </StickyBar>
    );
    return (
      <ScreenContainer hasMiniPlayer={false} footer={footer}>
        <UsefulNumberList />
      </ScreenContainer>
    );
  }

  return (
    <ScreenContainer hasMiniPlayer={false}>
      <ScrollView contentContainerStyle={styles.content}>
        <EmptyListNotice
          size="large"
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Glendi couldn't show that screen. Your plan and anything waiting to be sent are safe."
          actions={[
            { label: "Try again", onPress: onRetry },
            {
              label: "Useful numbers",
              icon: "call-outline",
              onPress: () => setAreNumbersVisible(true),
            },
          ]}
        />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
  retryButton: { flex: 1 },
});

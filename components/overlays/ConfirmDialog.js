import { ScrollView, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import IconTile from "../IconTile";
import PillButton from "../PillButton";
import SurfaceCard from "../SurfaceCard";
import OverlayBackdrop from "./OverlayBackdrop";

/** A null `cancelLabel` leaves only the confirm button. */
export default function ConfirmDialog({
  title,
  message,
  icon = "help-circle",
  confirmLabel = "OK",
  cancelLabel = "Cancel",
  isDestructive = false,
  onResolve,
}) {
  return (
    <OverlayBackdrop onDismiss={() => onResolve(null)} style={styles.backdrop}>
      <SurfaceCard
        testID="confirm-dialog"
        role="alertdialog"
        style={styles.dialog}
      >
        <ScrollView
          alwaysBounceVertical={false}
          contentContainerStyle={styles.content}
        >
          <IconTile
            isRound
            icon={icon}
            size={60}
            color={isDestructive ? "error" : "accent"}
          />
          <AppText role="heading" variant="heading" align="center">
            {title}
          </AppText>
          {Boolean(message) && (
            <AppText color="secondaryText" align="center">
              {message}
            </AppText>
          )}
        </ScrollView>
        <View style={styles.buttons}>
          {cancelLabel && (
            <PillButton
              label={cancelLabel}
              variant="outline"
              onPress={() => onResolve(false)}
              style={styles.button}
            />
          )}
          <PillButton
            label={confirmLabel}
            variant={isDestructive ? "danger" : "primary"}
            onPress={() => onResolve(true)}
            style={styles.button}
          />
        </View>
      </SurfaceCard>
    </OverlayBackdrop>
  );
}

const styles = StyleSheet.create({
  backdrop: {
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: SPACING.xl,
    paddingVertical: 64,
  },
  dialog: {
    flexShrink: 1,
    gap: SPACING.xl,
    width: "100%",
    maxWidth: 400,
    padding: SPACING.xl,
    borderRadius: RADII.panel,
  },
  content: { alignItems: "center", gap: SPACING.md },
  buttons: { flexDirection: "row", flexWrap: "wrap-reverse", gap: SPACING.md },
  button: { flexGrow: 1, minWidth: "45%" },
});

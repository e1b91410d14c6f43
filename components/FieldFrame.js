import { StyleSheet, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import AppText from "./AppText";

/** The label above a form control, and its `errorMessage` (or `hint`) and `counterText` beneath. */
export default function FieldFrame({
  label,
  hint,
  errorMessage,
  counterText,
  style,
  children,
}) {
  const footerText = errorMessage || hint;

  return (
    <View style={[styles.field, style]}>
      {Boolean(label) && <AppText variant="detailBold">{label}</AppText>}
      {children}
      {Boolean(footerText || counterText) && (
        <View style={styles.footer}>
          <AppText
            role={errorMessage ? "alert" : undefined}
            aria-live="polite"
            variant={errorMessage ? "detailMedium" : "caption"}
            color={errorMessage ? "error" : "secondaryText"}
            style={styles.footerText}
          >
            {footerText}
          </AppText>
          {Boolean(counterText) && (
            <AppText variant="caption" color="secondaryText">
              {counterText}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  footer: { flexDirection: "row", gap: SPACING.md },
  footerText: { flex: 1 },
});

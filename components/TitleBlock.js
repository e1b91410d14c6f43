import { StyleSheet, View } from "react-native";
import AppText from "./AppText";

/** A title over an optional secondary line. It takes the free width of a row. */
export default function TitleBlock({
  title,
  subtitle,
  variant = "rowTitle",
  children,
  ...titleProps
}) {
  return (
    <View style={styles.block}>
      <AppText variant={variant} {...titleProps}>
        {title}
      </AppText>
      {Boolean(subtitle) && (
        <AppText
          variant="detail"
          color="secondaryText"
          numberOfLines={titleProps.numberOfLines}
        >
          {subtitle}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  block: { flex: 1, gap: 2 },
});

import { StyleSheet, View } from "react-native";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

/** A small icon followed by `text`. */
export default function MetadataLine({
  icon,
  text,
  color = "secondaryText",
  iconColor,
  variant = "detail",
  numberOfLines = 1,
}) {
  return (
    <View style={styles.line}>
      <AppIcon name={icon} size={13} color={iconColor ?? color} />
      <AppText
        variant={variant}
        color={color}
        numberOfLines={numberOfLines}
        style={styles.text}
      >
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexShrink: 1, flexDirection: "row", alignItems: "center", gap: 5 },
  text: { flexShrink: 1 },
});

import { StyleSheet, View } from "react-native";
import { getTintColor, RADII } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import AppIcon from "./AppIcon";

/** An icon on a tint of its own colour. `color` is a palette key or a "#RRGGBB" value. */
export default function IconTile({
  icon,
  color = "accent",
  size = 42,
  isRound = false,
  style,
}) {
  const palette = usePalette();
  const iconColor = palette[color] ?? color;
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? RADII.pill : RADII.control,
    backgroundColor: getTintColor(iconColor),
  };

  return (
    <View style={[styles.tile, shapeStyle, style]}>
      <AppIcon name={icon} size={Math.round(size * 0.47)} color={iconColor} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
});

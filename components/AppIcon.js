import Ionicons from "@expo/vector-icons/Ionicons";
import { usePalette } from "../lib/hooks/usePalette";

/** A decorative Ionicon, hidden from screen readers. `color` is a palette key or a colour value. */
export default function AppIcon({ name, size = 20, color = "text", style }) {
  const palette = usePalette();

  return (
    <Ionicons
      aria-hidden
      name={name}
      size={size}
      color={palette[color] ?? color}
      style={style}
    />
  );
}

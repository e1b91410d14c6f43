import { getButtonAppearance } from "../lib/buttonVariants";
import { MIN_TOUCH_SIZE, RADII } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import AppIcon from "./AppIcon";
import PressableControl from "./PressableControl";

export default function RoundIconButton({
  icon,
  variant = "control",
  size = MIN_TOUCH_SIZE,
  style,
  ...controlProps
}) {
  const { contentColor, surfaceStyle } = getButtonAppearance(
    usePalette(),
    variant,
  );

  return (
    <PressableControl
      hitSlop={Math.max(0, (MIN_TOUCH_SIZE - size) / 2)}
      style={[
        { width: size, height: size, borderRadius: RADII.pill },
        surfaceStyle,
        style,
      ]}
      {...controlProps}
    >
      <AppIcon
        name={icon}
        size={Math.round(size * 0.48)}
        color={contentColor}
      />
    </PressableControl>
  );
}

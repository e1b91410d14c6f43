import { View } from "react-native";
import { RADII } from "../lib/designTokens";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import RemoteImage from "./RemoteImage";

function buildMonogram(displayName) {
  const words = displayName.trim().split(/\s+/).slice(0, 2);
  // Destructuring takes a whole code point, where `word[0]` would split a surrogate pair.
  return words
    .map(([firstCharacter]) => firstCharacter)
    .join("")
    .toUpperCase();
}

/** Shows `avatarUrl`, else the initials of `displayName`, else a person icon. It is decorative. */
export default function UserAvatar({ displayName, avatarUrl, size = 44 }) {
  const fallback = displayName ? (
    <AppText
      variant="rowTitle"
      color="accent"
      allowFontScaling={false}
      style={{ fontSize: size * 0.36, lineHeight: size * 0.5 }}
    >
      {buildMonogram(displayName)}
    </AppText>
  ) : (
    <AppIcon name="person" size={size * 0.45} color="accent" />
  );

  return (
    <View aria-hidden>
      <RemoteImage
        uri={avatarUrl}
        fallback={fallback}
        style={{ width: size, height: size, borderRadius: RADII.pill }}
      />
    </View>
  );
}

import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import markImage from "../assets/splash-icon.png";
import { GRADIENTS, RADII } from "../lib/designTokens";

/** The app's logo on the brand gradient. It is decorative. */
export default function BrandMark({ size, isRound = false }) {
  const shapeStyle = {
    width: size,
    height: size,
    borderRadius: isRound ? size / 2 : RADII.control,
  };

  return (
    <LinearGradient
      aria-hidden
      colors={GRADIENTS.brand}
      style={[styles.tile, shapeStyle]}
    >
      <Image source={markImage} contentFit="contain" style={styles.mark} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: "center", justifyContent: "center" },
  mark: { width: "96%", height: "96%" },
});

import { Image } from "expo-image";
import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import markImage from "../../assets/splash-icon.png";
import { GRADIENTS } from "../../lib/designTokens";

/** Replaces a missing photo that has white text over it. */
export default function BrandGradient() {
  return (
    <LinearGradient
      aria-hidden
      colors={GRADIENTS.brand}
      style={StyleSheet.absoluteFill}
    >
      <Image source={markImage} contentFit="contain" style={styles.watermark} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  watermark: {
    position: "absolute",
    top: -40,
    right: -64,
    width: 260,
    height: 260,
    opacity: 0.18,
  },
});

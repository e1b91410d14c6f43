import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet } from "react-native";
import { GRADIENTS } from "../../lib/designTokens";

/** Replaces a missing photo that has white text over it. */
export default function BrandGradient() {
  return (
    <LinearGradient colors={GRADIENTS.brand} style={StyleSheet.absoluteFill} />
  );
}

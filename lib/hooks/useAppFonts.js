import { Manrope_400Regular } from "@expo-google-fonts/manrope/400Regular";
import { Manrope_500Medium } from "@expo-google-fonts/manrope/500Medium";
import { Manrope_700Bold } from "@expo-google-fonts/manrope/700Bold";
import Ionicons from "@expo/vector-icons/Ionicons";
import { useFonts } from "expo-font";
import { useEffect } from "react";
import { reportError } from "../reportError";

const FONT_SOURCES = {
  Manrope_400Regular,
  Manrope_500Medium,
  Manrope_700Bold,
  ...Ionicons.font,
};

/** Returns true once the fonts have loaded or failed. After a failure the system font is used. */
export function useAppFonts() {
  const [isLoaded, error] = useFonts(FONT_SOURCES);

  useEffect(() => {
    if (error) {
      reportError(error);
    }
  }, [error]);

  return isLoaded || Boolean(error);
}

import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect } from "react";
import { Appearance, useColorScheme } from "react-native";
import { PALETTES } from "../designTokens";
import { reportError } from "../reportError";
import { useLocalSetting } from "./LocalSettingsContext";
import { PaletteContext } from "./PaletteContext";

/** Provides the palette selected by the `appearance` setting: "light", "dark" or "system". */
export function AppearanceProvider({ children }) {
  const [appearance] = useLocalSetting("appearance");
  const systemColorScheme = useColorScheme() === "dark" ? "dark" : "light";
  const colorSchemeOverride = appearance === "system" ? null : appearance;
  const palette = PALETTES[colorSchemeOverride ?? systemColorScheme];

  // The keyboard, date pickers and share sheet follow the native colour scheme.
  useEffect(() => {
    Appearance.setColorScheme(colorSchemeOverride ?? "auto");
  }, [colorSchemeOverride]);

  useEffect(() => {
    setBackgroundColorAsync(palette.page).catch(reportError);
  }, [palette]);

  return (
    <PaletteContext value={palette}>
      <StatusBar style={palette.colorScheme === "dark" ? "light" : "dark"} />
      {children}
    </PaletteContext>
  );
}

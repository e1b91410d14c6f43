import { createContext, useCallback, useContext } from "react";
import { useStoreState } from "../hooks/useStoreState";

export const LocalSettingsContext = createContext(null);

/** Returns `[value, saveValue]` for one of the settings in lib/offline/localSettings.js. */
export function useLocalSetting(name) {
  const { store, saveSetting } = useContext(LocalSettingsContext);
  const value = useStoreState(store, (settings) => settings[name]);
  const saveValue = useCallback(
    (nextValue) => saveSetting(name, nextValue),
    [name, saveSetting],
  );
  return [value, saveValue];
}

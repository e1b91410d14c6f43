import { usePalette } from "./usePalette";

const styleCaches = { light: new WeakMap(), dark: new WeakMap() };

function getCachedStyles(createStyles, palette) {
  const styleCache = styleCaches[palette.colorScheme];
  if (!styleCache.has(createStyles)) {
    styleCache.set(createStyles, createStyles(palette));
  }
  return styleCache.get(createStyles);
}

/** Returns `createStyles(palette)`, computed once per colour scheme for all instances of a component. */
export function useThemedStyles(createStyles) {
  return getCachedStyles(createStyles, usePalette());
}

import { use } from "react";
import { PaletteContext } from "../contexts/PaletteContext";

export function usePalette() {
  return use(PaletteContext);
}

import { createContext } from "react";
import { PALETTES } from "../designTokens";

export const PaletteContext = createContext(PALETTES.light);

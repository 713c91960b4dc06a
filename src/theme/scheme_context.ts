import { createContext, useContext } from "react";

import { PALETTES, type Palette, type Scheme } from "./palette";

export const SchemeContext = createContext<Scheme>("light");

export function usePalette(): Palette {
  return PALETTES[useContext(SchemeContext)];
}

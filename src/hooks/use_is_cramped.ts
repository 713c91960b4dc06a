import { useWindowDimensions } from "react-native";

import { display } from "@/api/display/display";

const ROOMY_WIDTH = 260;

/** Whether large text leaves too little width to put things side by side. */
export function useIsCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / (fontScale * display.manualTextScale) < ROOMY_WIDTH;
}

import { Platform } from "react-native";

/** A `tabIndex` that lets a browser's keyboard scroll an area with nothing to focus inside it. */
export const KEYBOARD_SCROLLABLE = Platform.OS === "web" ? 0 : undefined;

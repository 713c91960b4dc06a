import { useSyncExternalStore } from "react";
import { AppState } from "react-native";

import { localDay } from "@/core/time";

function onAppStateChange(notify: () => void): () => void {
  const subscription = AppState.addEventListener("change", notify);
  return () => subscription.remove();
}

/** An app left in the background can wake up days later. */
export function useToday(): string {
  return useSyncExternalStore(onAppStateChange, () => localDay());
}

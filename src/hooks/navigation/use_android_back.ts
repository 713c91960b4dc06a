import { useEffect, useEffectEvent } from "react";
import { BackHandler, Platform } from "react-native";

/** Takes over Android's back button. The handler that was activated last gets it. */
export function useAndroidBack(onBack: () => void, isActive = true): void {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== "android" || !isActive) return;
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}

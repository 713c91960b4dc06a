import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { type ReactElement, useEffect } from "react";
import { useStore } from "zustand";

import { BlockedScreen } from "@/components/shell/blocked_screen";
import { StoreNotices } from "@/components/shell/store_notices";
import { AppProviders } from "@/providers/app_providers";
import { notebookStore } from "@/stores/notebook/notebook_store";
import { FONT_FILES } from "@/theme/typography";

import { GuardedNavigator } from "./guarded_navigator";
import { startUp } from "./start_up";

void SplashScreen.preventAutoHideAsync();

export function App(): ReactElement {
  const phase = useStore(notebookStore, (state) => state.phase);
  const [hasFonts, fontError] = useFonts(FONT_FILES);
  const isReady = phase !== "opening" && (hasFonts || fontError !== null);
  useEffect(startUp, []);
  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return (
    <AppProviders>
      {isReady &&
        (phase === "open" ? (
          <StoreNotices>
            <GuardedNavigator />
          </StoreNotices>
        ) : (
          <BlockedScreen phase={phase} onRetry={startUp} />
        ))}
    </AppProviders>
  );
}

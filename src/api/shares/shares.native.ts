import * as Linking from "expo-linking";
import { ShareIntentModule, getShareExtensionKey, parseShareIntent } from "expo-share-intent";
import { AppState, BackHandler, Platform, ToastAndroid } from "react-native";

import type { Shares } from "./shares";

// The iOS extension opens the app with this address. Swift traps on one with no fragment.
const EXTENSION_URL = /^[\w.+-]+:\/\/dataUrl=.+#(text|weburl|media|file)$/;

function requestShare(url: string | null): void {
  if (Platform.OS === "android") void ShareIntentModule?.getShareIntent("");
  else if (url && EXTENSION_URL.test(url)) void ShareIntentModule?.getShareIntent(url);
}

// The library's module rather than its hook, which holds one share and wipes it in the background.
export const shares: Shares = {
  listen(receive) {
    ShareIntentModule?.addListener("onChange", ({ value }) => {
      // Not `webUrl`, which cuts ordinary links short.
      const { text, meta } = parseShareIntent(value, {});
      const content = { title: meta?.title ?? "", text: meta?.pageUrl ?? text ?? "", url: "" };
      void receive(content).then(() => ShareIntentModule?.clearShareIntent(getShareExtensionKey()));
    });
    Linking.addEventListener("url", ({ url }) => requestShare(url));
    // Android can start a new activity for a share while this runtime lives on.
    AppState.addEventListener("change", (state) => state === "active" && requestShare(null));
    requestShare(Linking.getLinkingURL());
  },
  returnToSource(message) {
    if (Platform.OS !== "android") return;
    if (message) ToastAndroid.show(message, ToastAndroid.SHORT);
    BackHandler.exitApp();
  },
};

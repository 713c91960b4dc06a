// Lets Expo load our config plugin, which is TypeScript.
import "tsx/cjs";

import type { ExpoConfig } from "expo/config";

import { version } from "./package.json";

const NAME = "Golf Tip Notebook";
const APP_ID = "app.golftipnotebook";
const GREEN = "#2a7e3b";

const config: ExpoConfig = {
  name: NAME,
  slug: "golf-tip-notebook",
  scheme: "golftipnotebook",
  version,
  orientation: "portrait",
  userInterfaceStyle: "automatic",
  icon: "./assets/icon.png",
  locales: { ja: "./assets/ja.json" },
  experiments: { reactCompiler: true },
  ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false } },
  android: {
    package: APP_ID,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: "./assets/mark.png", backgroundColor: GREEN },
    blockedPermissions: [
      "CAMERA",
      "RECORD_AUDIO",
      "READ_EXTERNAL_STORAGE",
      "WRITE_EXTERNAL_STORAGE",
      "SYSTEM_ALERT_WINDOW",
    ].map((permission) => `android.permission.${permission}`),
  },
  web: { output: "single", favicon: "./assets/icon.png" },
  plugins: [
    [
      "expo-share-intent",
      {
        iosActivationRules: {
          // YouTube's app shares its links as text.
          NSExtensionActivationSupportsText: true,
          NSExtensionActivationSupportsWebURLWithMaxCount: 1,
          NSExtensionActivationSupportsWebPageWithMaxCount: 1,
        },
        // The default freezes the source app on real iPhones.
        iosHideView: false,
        iosShareExtensionName: "Golf Tips",
        // The library sends the page's base address, which can be the site's front page.
        preprocessorInjectJS: "metas.pageUrl = location.href;",
        androidIntentFilters: ["text/plain"],
      },
    ],
    ["./tools/prebuild/with_whole_shares.ts", { extensionFolder: "GolfTips" }],
    [
      "expo-image-picker",
      {
        photosPermission: "Photos that you choose are added to your notes.",
        cameraPermission: false,
        microphonePermission: false,
      },
    ],
    ["expo-localization", { supportedLocales: ["en", "ja"] }],
    ["expo-splash-screen", { image: "./assets/mark.png", imageWidth: 220, backgroundColor: GREEN }],
  ],
};

export default config;

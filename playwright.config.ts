import { defineConfig } from "@playwright/test";

import { PHONE, launchOptions } from "./tools/web/chromium";

export default defineConfig({
  testDir: "e2e",
  outputDir: "build/e2e",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: "75%",
  timeout: 90_000,
  expect: { timeout: 10_000 },
  reporter: "list",
  use: { ...PHONE, locale: "en-US", actionTimeout: 15_000, launchOptions: launchOptions() },
});

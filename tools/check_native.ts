// Checks the projects that `expo prebuild` writes, and the phone bundles. It needs no SDK.
import { execSync } from "node:child_process";
import {
  cpSync,
  mkdirSync,
  readFileSync,
  readdirSync,
  rmSync,
  statSync,
  symlinkSync,
} from "node:fs";
import path from "node:path";

const PROJECT = "build/native";
const BUNDLES = "build/bundles";
const MAX_BUNDLE_BYTES = 8_000_000;
const ALLOWED_PERMISSIONS = ["INTERNET", "VIBRATE"];
const BLOCKED_PERMISSIONS = [
  "CAMERA",
  "RECORD_AUDIO",
  "READ_EXTERNAL_STORAGE",
  "WRITE_EXTERNAL_STORAGE",
  "SYSTEM_ALERT_WINDOW",
];

function expo(command: string, cwd = "."): void {
  const env = { ...process.env, CI: "1", EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" };
  execSync(`npx expo ${command}`, { cwd, env, stdio: ["ignore", "ignore", "inherit"] });
}

function prebuild(): void {
  // In a copy, so that a developer's own ios/ and android/ stay as they are.
  rmSync(PROJECT, { recursive: true, force: true });
  mkdirSync(PROJECT, { recursive: true });
  for (const name of ["package.json", "app.config.ts", "assets", "tools/prebuild"])
    cpSync(name, path.join(PROJECT, name), { recursive: true });
  symlinkSync(path.resolve("node_modules"), path.join(PROJECT, "node_modules"), "junction");
  expo("prebuild --no-install", PROJECT);
}

function read(file: string): string {
  return readFileSync(path.join(PROJECT, file), "utf8").replace(/>\s+</g, "><");
}

function bundleBytes(platform: string): number {
  const folder = path.join(BUNDLES, "_expo/static/js", platform);
  return readdirSync(folder).reduce((sum, name) => sum + statSync(path.join(folder, name)).size, 0);
}

prebuild();
// Hermes's compiler has no build for Arm Linux.
const hasCompiler = !(process.platform === "linux" && process.arch !== "x64");
expo(
  `export --platform ios --platform android --output-dir ${BUNDLES} ${hasCompiler ? "" : "--no-bytecode"}`,
);

const manifest = read("android/app/src/main/AndroidManifest.xml");
const extension = read("ios/GolfTips/ShareExtension-Info.plist");
const app = read("ios/GolfTipNotebook/Info.plist");
const permissions = Array.from(
  manifest.matchAll(/<uses-permission android:name="[\w.]+\.(\w+)"([^>]*)>/g),
  ([, name = "", rest = ""]) => ({ name, isRemoved: rest.includes('tools:node="remove"') }),
);

const checks: Record<string, boolean> = {
  "The iOS extension takes text": extension.includes("SupportsText</key><true/>"),
  "The iOS extension takes URLs": extension.includes("SupportsWebURLWithMaxCount</key><integer>1"),
  "The iOS extension takes web pages": extension.includes(
    "SupportsWebPageWithMaxCount</key><integer>1",
  ),
  "The iOS extension shows its view": /hideView[^=\n]*= false/.test(
    read("ios/GolfTips/ShareViewController.swift"),
  ),
  "The iOS extension joins a link and its words": read(
    "ios/GolfTips/ShareViewController.swift",
  ).includes("parts.joined"),
  "Android keeps a share that arrives early": read(
    "android/app/src/main/java/app/golftipnotebook/MainActivity.kt",
  ).includes("ExpoShareIntentSingleton.intent = intent"),
  "iOS asks for no camera or microphone": !/NS(Camera|Microphone)UsageDescription/.test(app),
  "Android takes shared text":
    /action\.SEND"\/>(?:(?!<\/intent-filter>).)*mimeType="text\/plain"/.test(manifest),
  "Android's cloud backup is off": manifest.includes('android:allowBackup="false"'),
  "Android asks for nothing more": permissions.every(
    ({ name, isRemoved }) => isRemoved || ALLOWED_PERMISSIONS.includes(name),
  ),
  "No library can add the camera, microphone, storage or overlay": BLOCKED_PERMISSIONS.every(
    (blocked) => permissions.some(({ name, isRemoved }) => name === blocked && isRemoved),
  ),
};
for (const platform of ["ios", "android"]) {
  const bytes = bundleBytes(platform);
  checks[`The ${platform} bundle is under 8 MB (${(bytes / 1e6).toFixed(2)} MB)`] =
    bytes < MAX_BUNDLE_BYTES;
}

for (const [name, passed] of Object.entries(checks))
  console.log(`${passed ? "ok    " : "FAILED"} ${name}`);
process.exitCode = Number(Object.values(checks).includes(false));

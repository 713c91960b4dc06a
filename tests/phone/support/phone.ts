import { act, fireEvent, render, screen } from "@testing-library/react-native";
import * as Linking from "expo-linking";
import { AppState, Platform } from "react-native";

import { files } from "@/api/files/files";
import { OpenNotebook } from "@/core/persistence/open_notebook";

import { shareModule } from "./share_module";

const EXTENSION_URL = "golftipnotebook://dataUrl=golftipnotebookShareKey?nonce=1#text";

export const SLOW = { timeout: 20_000 };

export const find = (testID: string) => screen.findByTestId(testID, {}, SLOW);

export async function launch(app) {
  render(app);
  await act(async () => undefined);
}

export async function press(finding) {
  const element = await finding;
  await act(async () => void fireEvent.press(element));
}

export const isAndroid = Platform.OS === "android";

const payload = (text) =>
  isAndroid
    ? { text, type: "text", meta: { title: null } }
    : JSON.stringify({ text, type: "text" });

export function shareBeforeLaunch(text: string) {
  shareModule.held = payload(text);
  Linking.getLinkingURL.mockReturnValue(isAndroid ? null : EXTENSION_URL);
}

export function shareWhileRunning(text: string) {
  return act(async () => {
    if (isAndroid) return shareModule.emit(payload(text));
    shareModule.held = payload(text);
    Linking.addEventListener.mock.calls.forEach(([, listener]) => listener({ url: EXTENSION_URL }));
  });
}

export function setAppState(state: string) {
  return act(async () =>
    AppState.addEventListener.mock.calls.forEach(([, listener]) => listener(state)),
  );
}

/** What a launch would find if the app were killed now. */
export async function onDisk() {
  return (await OpenNotebook.open(files)).notebook;
}

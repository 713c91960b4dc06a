import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { fetch } from "expo/fetch";
import { BackHandler } from "react-native";

import { App } from "@/app/app";
import { OpenNotebook } from "@/core/persistence/open_notebook";
import { toastStore } from "@/stores/ui/toast_store";

import {
  SLOW,
  find,
  isAndroid,
  launch,
  onDisk,
  press,
  setAppState,
  shareBeforeLaunch,
  shareWhileRunning,
} from "./support/phone";
import { shareModule } from "./support/share_module";

const VIDEO = "https://youtu.be/Lag0Putt1Ab?si=Qw3rTyU1OpAsDfG_";

function type(text) {
  const selection = { start: text.length, end: text.length };
  fireEvent(screen.getByTestId("editor-body"), "change", {
    nativeEvent: { text, eventCount: 1, selection },
  });
}

// One app in one runtime, as on a phone, so the steps run in order.
test("shares reach the notebook from a cold start, twice over, and in the middle of editing", async () => {
  const exitApp = jest.spyOn(BackHandler, "exitApp").mockImplementation(() => undefined);
  const tidy = jest.spyOn(OpenNotebook.prototype, "tidy");
  // On a slow machine a toast can be gone before the screen is asked for it.
  const toasts = [];
  toastStore.subscribe(({ message }) => toasts.push(message));
  shareBeforeLaunch(`Lag drill ${VIDEO}`);
  await launch(<App />);

  expect(await find("capture-url")).toHaveTextContent(VIDEO);
  await waitFor(
    () => expect(shareModule.clearShareIntent).toHaveBeenCalledWith("golftipnotebookShareKey"),
    SLOW,
  );
  expect((await onDisk()).shares.list()).toMatchObject([{ url: VIDEO, text: "Lag drill" }]);
  // The launch's own catching up must leave alone a link that has just failed.
  await waitFor(() => expect(tidy).toHaveBeenCalled(), SLOW);
  await act(() => tidy.mock.results[0].value);
  expect(fetch.mock.calls.map(([url]) => url)).toEqual([VIDEO]);
  const { credentials, headers } = fetch.mock.calls[0][1];
  expect([credentials, headers["User-Agent"]]).toEqual(["omit", expect.stringContaining("Bot")]);
  await press(screen.getByText("Putting"));
  await press(find("capture-save"));
  await waitFor(() => expect(toasts).toContain("Saved to Putting"), SLOW);
  expect(exitApp).toHaveBeenCalledTimes(Number(isAndroid));
  expect(await find("note-row")).toHaveTextContent(/youtu.beLag drillPutting/);

  await shareWhileRunning(`Lag drill ${VIDEO}`);
  await press(find("capture-save"));
  await screen.findByText("Already saved — save again?", {}, SLOW);
  expect((await onDisk()).notes.list()).toHaveLength(1);
  await press(find("capture-save-again"));
  await waitFor(() => expect(screen.getAllByTestId("note-row")).toHaveLength(2), SLOW);

  await press(find("note-add"));
  await find("editor-body");
  type("Half a thought");
  expect(screen.getByTestId("editor-body").props).toMatchObject({ defaultValue: "Half a thought" });
  await setAppState("background");
  expect((await onDisk()).noteDrafts.list()).toMatchObject([
    { fields: { body: "Half a thought" } },
  ]);
  await setAppState("active");
  type("A whole thought");
  await shareWhileRunning("Plain words");
  expect((await onDisk()).noteDrafts.list()).toMatchObject([
    { fields: { body: "A whole thought" } },
  ]);
  await press(find("capture-save"));
  await press(find("editor-save"));
  expect(await find("note-body")).toHaveTextContent("A whole thought");
  const notebook = await onDisk();
  expect([
    notebook.notes.list().length,
    notebook.noteDrafts.list(),
    notebook.shares.list(),
  ]).toEqual([4, [], []]);
});

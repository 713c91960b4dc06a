import { screen } from "@testing-library/react-native";

import { files } from "@/api/files/files";
import { App } from "@/app/app";
import { put } from "@/core/notebook/edits";
import { newNoteDraft, noteFieldsOf } from "@/core/notes/note_form";
import { OpenNotebook } from "@/core/persistence/open_notebook";

import { aNote, aPreview } from "../support/records";
import { SLOW, find, launch, press, shareBeforeLaunch, shareWhileRunning } from "./support/phone";

const VIDEO = "https://youtu.be/Lag0Putt1Ab";

let mockCrashes = true;
jest.mock("@/components/editor/toolbar", () => ({
  Toolbar() {
    if (mockCrashes) throw new Error("Drawing failed");
    return null;
  },
}));

// Only here does a share reach a running app. In a browser each one is a new launch.
test("a share that was put aside shows when it is sent again, and leads to its note's draft", async () => {
  jest.spyOn(console, "error").mockImplementation(() => undefined);
  const store = await OpenNotebook.open(files);
  const note = aNote({ url: VIDEO, preview: aPreview() });
  const base = noteFieldsOf(store.notebook, note);
  await store.commit([
    put("notes", note),
    put("noteDrafts", newNoteDraft(note.id, base, { ...base, title: "Half a title" })),
  ]);
  shareBeforeLaunch(VIDEO);
  await launch(<App />);

  await press(screen.findByText("Go to your notes", {}, SLOW));
  expect(await find("note-row")).toBeOnTheScreen();
  expect(screen.queryByTestId("capture-url")).toBeNull();

  mockCrashes = false;
  await shareWhileRunning(VIDEO);
  await press(find("capture-saved-copy"));
  expect(await find("editor-title")).toHaveDisplayValue("Half a title");
});

import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import { files } from "@/api/files/files";
import { App } from "@/app/app";
import { put } from "@/core/notebook/edits";
import { OpenNotebook } from "@/core/persistence/open_notebook";

import { addNoteWithPhoto } from "../support/notebooks";
import { aRound, aSpeed } from "../support/records";
import { SLOW, find, isAndroid, launch, onDisk, press } from "./support/phone";

test("every screen mounts on the phone's components, and going back asks before discarding", async () => {
  const backHandlers = new Set();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_event, handler) => {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  });
  const androidBack = () =>
    act(async () => [...backHandlers].reverse().some((handler) => handler()));

  const store = await OpenNotebook.open(files);
  await addNoteWithPhoto(store, { title: "Lesson", body: "# Drills\n- [ ] Gate" });
  await store.commit([
    put("rounds", aRound({ outManual: 45, inManual: 36 })),
    put("speedEntries", aSpeed()),
  ]);
  await launch(<App />);

  await press(find("note-row"));
  await press(find("note-check"));
  expect(await find("note-progress")).toHaveTextContent("1/1");
  await press(find("note-photo"));
  await press(find("viewer-close"));
  await press(find("note-edit"));
  fireEvent.changeText(await find("editor-title"), "Changed");
  await (isAndroid ? androidBack() : press(find("editor-cancel")));
  await press(screen.findByText("Discard", {}, SLOW));
  await press(find("back"));
  expect((await onDisk()).notes.list()).toMatchObject([
    { title: "Lesson", body: "# Drills\n- [x] Gate" },
  ]);

  await press(find("tab-rounds"));
  await press(find("round-row"));
  expect(await find("round-total")).toHaveTextContent("81");
  expect(await find("round-date")).toBeOnTheScreen();
  await press(find("tab-speed"));
  expect(await find("speed-stats")).toHaveTextContent(/Best 98.5/);

  await press(find("tab-settings"));
  await press(find("settings-clubs"));
  await press(find("label-add"));
  fireEvent.changeText(await find("label-name"), "LW");
  await press(find("label-save"));
  await waitFor(async () => expect((await onDisk()).clubs.list()).toHaveLength(13), SLOW);
});

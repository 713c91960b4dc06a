import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import NetInfo from "@react-native-community/netinfo";
import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";
import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { ImageManipulator } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";
import * as Linking from "expo-linking";
import { shareAsync } from "expo-sharing";
import { codegenNativeCommands } from "react-native";

import { backupFiles } from "@/api/backup/backup_files";
import { pasteImage } from "@/api/clipboard";
import { display } from "@/api/display/display";
import { files } from "@/api/files/files";
import { openInBrowser } from "@/api/links/links";
import { watchConnection } from "@/api/network/connection";
import { pickPhotos } from "@/api/photos/photo_library";
import { toJpeg } from "@/api/photos/to_jpeg";
import { scratch } from "@/api/scratch/scratch";
import { shares } from "@/api/shares/shares";
import { createTextFieldAdapter } from "@/api/text_field/text_field";
import { DateInput } from "@/components/ui/date_input/date_input";
import { UiProvider } from "@/components/ui/ui_provider";
import { withCaret } from "@/core/notes/text_commands";
import { BodyController } from "@/stores/editor/body_controller";
import { PhotoIntake } from "@/stores/photos/photo_intake";
import { answerQuestion, questionStore } from "@/stores/ui/question_store";

import { fileStoreContract } from "../support/file_store_contract";
import { isAndroid } from "./support/phone";
import { shareModule } from "./support/share_module";

const bytes = (...values) => new Uint8Array(values);
const settle = () => new Promise((resume) => setTimeout(resume, 0));

describe("the documents directory", () => fileStoreContract(() => files));

test("scratch files are cleared, and nothing outside the cache is touched", async () => {
  await files.write("photos/kept.jpg", bytes(1));
  const uri = scratch.write(bytes(2));
  expect([...(await scratch.read(uri))]).toEqual([2]);
  scratch.discard(files.knownUri("photos/kept.jpg"));
  scratch.discard("data:image/png;base64,AA==");
  scratch.clear();
  expect([new File(uri).exists, await files.list("photos")]).toEqual([false, ["kept.jpg"]]);
});

test("a backup is written in pieces, shared by name and read back in pieces", async () => {
  const outgoing = backupFiles.create("backup.json");
  await outgoing.append(bytes(1, 2));
  await outgoing.append(bytes(3));
  const copy = new File(Paths.cache, "picked");
  shareAsync.mockImplementationOnce(async (uri) => new File(uri).copySync(copy));
  await outgoing.deliver();
  const [uri] = shareAsync.mock.lastCall;
  expect([uri.endsWith("/backup.json"), new File(uri).exists]).toEqual([true, isAndroid]);

  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri }] });
  const incoming = await backupFiles.choose();
  const pieces = [await incoming.read(2), await incoming.read(2), await incoming.read(2)];
  incoming.close();
  expect([incoming.size, pieces.map((piece) => [...piece]), copy.exists]).toEqual([
    3,
    [[1, 2], [3], []],
    false,
  ]);
});

test("cancelled pickers give nothing", async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect([await backupFiles.choose(), await pickPhotos(3)]).toEqual([null, { uris: [] }]);
});

test("a refused photo library points to the system settings", async () => {
  launchImageLibraryAsync.mockRejectedValueOnce(new Error("User rejected permissions"));
  const adding = new PhotoIntake("note", { get: () => [], set: jest.fn() }).add("pick");
  await settle();
  expect(questionStore.getState().asked.title).toMatch(/system settings/);
  answerQuestion(true);
  await adding;
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

test.each([
  [false, null, { fault: "clipboardEmpty" }],
  [true, null, { fault: "pasteDenied" }],
  [true, { data: "data:image/jpeg;base64,AA==" }, { uris: ["data:image/jpeg;base64,AA=="] }],
])("a clipboard that has an image: %s, and gives %j", async (hasImage, image, expected) => {
  Clipboard.hasImageAsync.mockResolvedValue(hasImage);
  Clipboard.getImageAsync.mockResolvedValue(image);
  expect(await pasteImage()).toEqual(expected);
});

test.each([
  [
    [3024, 4032],
    [1536, 2048],
  ],
  [
    [90, 60],
    [90, 60],
  ],
])(
  "a photo of %j is re-encoded at %j, and its copies are removed",
  async ([width, height], expected) => {
    const [source, output] = [scratch.write(bytes(1)), scratch.write(bytes(2))];
    const release = jest.fn();
    const context = (size) => ({
      release,
      resize: context,
      renderAsync: async () => ({
        ...size,
        release,
        saveAsync: async () => ({ ...size, uri: output }),
      }),
    });
    ImageManipulator.manipulate.mockReturnValue(context({ width, height }));
    const jpeg = await toJpeg(source, 2048);
    expect([jpeg.width, jpeg.height, [...jpeg.bytes]]).toEqual([...expected, [2]]);
    expect([new File(source).exists, new File(output).exists]).toEqual([false, false]);
    expect(release).toHaveBeenCalled();
  },
);

test("the connection is watched without pings, and an unknown one counts as online", () => {
  const seen = [];
  watchConnection((isOnline) => seen.push(isOnline));
  expect(NetInfo.configure.mock.lastCall[0].reachabilityShouldRun()).toBe(false);
  expect(NetInfo.configure.mock.invocationCallOrder[0]).toBeLessThan(
    NetInfo.addEventListener.mock.invocationCallOrder[0],
  );
  [null, false, true].forEach((isConnected) =>
    NetInfo.addEventListener.mock.lastCall[0]({ isConnected }),
  );
  expect(seen).toEqual([true, false, true]);
});

test("a link opens with a lower-case scheme, and text is left to the system to scale", async () => {
  await openInBrowser("Https://example.com/Tip");
  expect([Linking.openURL.mock.lastCall, display.manualTextScale]).toEqual([
    ["https://example.com/Tip"],
    1,
  ]);
});

test("a share is cleared only once it is written down, and Safari's title and own address come with it", async () => {
  let written;
  const receive = jest.fn(() => new Promise((resolve) => (written = resolve)));
  Linking.getLinkingURL.mockReturnValue("golftipnotebook://dataUrl=key");
  shares.listen(receive);
  expect(shareModule.getShareIntent.mock.calls).toEqual(isAndroid ? [[""]] : []);

  const url = "https://swing.academy/a,b";
  shareModule.emit(
    JSON.stringify({
      weburls: [
        { url: "https://swing.academy/", meta: JSON.stringify({ title: "Grip", pageUrl: url }) },
      ],
    }),
  );
  await settle();
  expect(receive).toHaveBeenCalledWith({ title: "Grip", text: url, url: "" });
  expect(shareModule.clearShareIntent).not.toHaveBeenCalled();
  written();
  await settle();
  expect(shareModule.clearShareIntent).toHaveBeenCalledTimes(1);

  shareModule.emit({ text: null, type: "text" });
  expect(receive).toHaveBeenLastCalledWith({ title: "", text: "", url: "" });
});

test("a command writes text and caret together, with the count of the last key", () => {
  const adapter = createTextFieldAdapter();
  const field = { focus: jest.fn() };
  const selection = { start: 1, end: 1 };
  expect(adapter.readChange({ nativeEvent: { text: "a", eventCount: 7, selection } })).toEqual({
    text: "a",
    selection,
  });
  adapter.write(field, { text: "- a", selection: { start: 2, end: 3 } });
  expect(codegenNativeCommands().setTextAndSelection.mock.calls).toEqual([[field, 7, "- a", 2, 3]]);
});

test("a caret that iOS reports late does not undo a continued list", () => {
  const body = new BodyController(withCaret("- a", 3), jest.fn());
  const typed = withCaret("- a\n", 4);
  body.handleChange({ nativeEvent: { ...typed, eventCount: 1 } });
  body.handleSelection(typed);
  expect([body.defaultText.getState(), body.selection]).toEqual(["- a\n- ", { start: 6, end: 6 }]);
});

test("the platform's date picker gives a local calendar day", () => {
  const onChange = jest.fn();
  const open = jest.spyOn(DateTimePickerAndroid, "open").mockImplementation(() => undefined);
  render(
    <UiProvider scheme="light">
      <DateInput label="Date" value="2027-01-06" onChange={onChange} testID="date" />
    </UiProvider>,
  );
  const lateEvening = new Date(2027, 0, 9, 23, 30);
  if (isAndroid) {
    fireEvent.press(screen.getByText("Jan 6, 2027"));
    open.mock.lastCall[0].onValueChange({}, lateEvening);
  } else {
    fireEvent(screen.getByTestId("date"), "change", {
      nativeEvent: { timestamp: lateEvening.getTime() },
    });
  }
  expect(onChange.mock.calls).toEqual([["2027-01-09"]]);
});

import { put } from "@/core/notebook/edits";
import { deleteNote } from "@/core/notes/note_edits";
import { RefusedError } from "@/core/preview/download";
import { PreviewLoader } from "@/core/preview/preview_loader";
import { placeholderPreview } from "@/core/preview/preview_state";

import { aJpeg, openWith } from "../support/notebooks";
import { aNote, aPreview, newId } from "../support/records";

const PAGE = {
  title: "Lag putting drill",
  siteName: "YouTube",
  thumbnailUrl: "https://i.example/a.jpg",
  kind: "video",
};

async function setUp(count = 1, fields = {}) {
  const notes = Array.from({ length: count }, (_, index) => {
    const url = `https://example.com/${index}`;
    return aNote({ url, preview: placeholderPreview(url), ...fields });
  });
  const store = await openWith(notes.map((note) => put("notes", note)));
  const fetcher = { fetch: jest.fn(async () => PAGE), fetchImage: jest.fn(async () => aJpeg()) };
  const network = { isOnline: true };
  const storeThumbnail = async (image) => {
    const path = `thumbs/${newId()}.jpg`;
    await store.files.write(path, image);
    return path;
  };
  const loader = new PreviewLoader(store, {
    fetcher,
    storeThumbnail,
    isOnline: () => network.isOnline,
  });
  const { id } = notes[0];
  return { store, fetcher, network, loader, id, note: () => store.notebook.notes.get(id) };
}

test("a preview becomes searchable, and moves neither the title nor the note", async () => {
  const { loader, id, note, fetcher } = await setUp(1, { title: "Mine" });
  const { updatedAt } = note();
  await Promise.all([loader.load(id), loader.load(id)]);
  await loader.load(id);
  expect(note()).toMatchObject({
    title: "Mine",
    updatedAt,
    searchText: expect.stringContaining("lag putting"),
  });
  expect(note().preview).toMatchObject({
    status: "ok",
    thumbnailPath: expect.any(String),
    thumbnailMissing: false,
  });
  expect(fetcher.fetch).toHaveBeenCalledTimes(1);
});

test("offline, nothing is sent and no try is spent", async () => {
  const { loader, id, note, fetcher, network } = await setUp();
  network.isOnline = false;
  for (let opened = 0; opened < 5; opened++) await loader.load(id);
  expect(note().preview).toMatchObject({ status: "failed", title: "example.com" });
  expect(fetcher.fetch).not.toHaveBeenCalled();
  network.isOnline = true;
  await loader.catchUp();
  expect(note().preview.status).toBe("ok");
});

test.each([
  [new Error("Timed out"), 3],
  [new RefusedError(), 1],
])("after %s, unasked tries stop at %i but opening the note still tries", async (error, tries) => {
  const { loader, id, note, fetcher } = await setUp();
  fetcher.fetch.mockRejectedValue(error);
  for (let launch = 0; launch < 6; launch++) await loader.catchUp();
  expect(fetcher.fetch).toHaveBeenCalledTimes(tries);
  fetcher.fetch.mockResolvedValue(PAGE);
  await loader.load(id);
  expect(note().preview.status).toBe("ok");
});

test("a launch resumes older links, and leaves alone one that has just failed", async () => {
  const { loader, id, note, fetcher } = await setUp(3);
  fetcher.fetch.mockRejectedValue(new Error("Timed out"));
  await loader.load(id);
  await loader.resume();
  expect([fetcher.fetch.mock.calls.length, note().preview.tries]).toEqual([3, 1]);
});

test("catching up fetches three at a time", async () => {
  const { loader, fetcher } = await setUp(10);
  let [running, most] = [0, 0];
  fetcher.fetch.mockImplementation(async () => {
    most = Math.max(most, ++running);
    await new Promise((resume) => setTimeout(resume, 1));
    running--;
    return PAGE;
  });
  await Promise.all([loader.catchUp(), loader.catchUp()]);
  expect([most, fetcher.fetch.mock.calls.length]).toEqual([3, 10]);
});

test("a failed thumbnail keeps the title, and a failed second look keeps it too", async () => {
  const { loader, id, note, fetcher } = await setUp();
  fetcher.fetchImage.mockRejectedValue(new Error());
  await loader.load(id);
  fetcher.fetch.mockRejectedValue(new Error());
  await loader.load(id);
  expect(note().preview).toMatchObject({
    status: "ok",
    title: PAGE.title,
    thumbnailPath: null,
    thumbnailMissing: true,
  });
});

test("a thumbnail that a backup lacked is fetched on opening", async () => {
  const { loader, id, note } = await setUp(1, { preview: aPreview({ thumbnailMissing: true }) });
  await loader.load(id);
  expect(note().preview.thumbnailPath).toMatch(/^thumbs\//);
});

test("a late answer for a changed link is dropped", async () => {
  const { loader, id, note, store } = await setUp();
  const loading = loader.load(id);
  void store.commit([put("notes", { ...note(), url: "https://other.example" })]);
  await loading;
  expect(note().preview.status).toBe("pending");
});

test("a late thumbnail for a deleted note leaves neither note nor file", async () => {
  const { loader, id, note, store, fetcher } = await setUp();
  fetcher.fetchImage.mockImplementation(async () => {
    await store.commit(deleteNote(note()));
    return aJpeg();
  });
  await loader.load(id);
  expect([note(), await store.files.list("thumbs")]).toEqual([undefined, []]);
});

test("a fetch that times out as the app returns is tried again at once", async () => {
  const { loader, id, note, fetcher } = await setUp();
  fetcher.fetch.mockRejectedValueOnce(new Error("Timed out"));
  await Promise.all([loader.load(id), loader.catchUp()]);
  expect(note().preview.status).toBe("ok");
});

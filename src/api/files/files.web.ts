import { createStore, get, promisifyRequest } from "idb-keyval";

import type { DeviceFiles } from "./files";
import { WriterLock } from "./writer_lock.web";

const database = createStore("golf-tip-notebook", "files");
const lock = new WriterLock();
const objectUrls = new Map<string, string>();

async function read<Content>(path: string): Promise<Content> {
  const content = await get<Content>(path, database);
  if (content === undefined) throw new Error(`${path} does not exist`);
  return content;
}

async function change(steps: (store: IDBObjectStore) => void): Promise<void> {
  lock.assertHeld();
  await database("readwrite", (store) => {
    steps(store);
    return promisifyRequest(store.transaction);
  });
}

export const files: DeviceFiles = {
  async list(folder) {
    const range = IDBKeyRange.bound(`${folder}/`, `${folder}/\uffff`);
    const paths = await database("readonly", (store) => promisifyRequest(store.getAllKeys(range)));
    return paths.map((path) => String(path).slice(folder.length + 1));
  },
  readText: read,
  readBytes: read,
  write: (path, content) => change((store) => store.put(content, path)),
  rename: (from, to) =>
    change((store) => {
      const source = store.get(from);
      source.onsuccess = () => {
        if (source.result === undefined) return store.transaction.abort();
        store.add(source.result, to);
        store.delete(from);
      };
    }),
  async remove(path) {
    await change((store) => store.delete(path));
    URL.revokeObjectURL(objectUrls.get(path) ?? "");
    objectUrls.delete(path);
  },
  knownUri: (path) => objectUrls.get(path) ?? null,
  async loadUri(path) {
    const bytes = await read<Uint8Array<ArrayBuffer>>(path);
    const url =
      objectUrls.get(path) ?? URL.createObjectURL(new Blob([bytes], { type: "image/jpeg" }));
    objectUrls.set(path, url);
    return url;
  },
  becomeWriter: (handOver) => lock.acquire(handOver),
};

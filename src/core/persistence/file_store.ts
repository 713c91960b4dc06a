/** The app's documents directory. A path is "folder/name", and folders appear on first write. */
export interface FileStore {
  /** The names in a folder, or none when it does not exist. */
  list(folder: string): Promise<string[]>;
  readText(path: string): Promise<string>;
  readBytes(path: string): Promise<Uint8Array>;
  /** Not atomic: a kill can leave part of the content. */
  write(path: string, content: string | Uint8Array): Promise<void>;
  /** Atomic. Rejects when `to` exists, because a phone cannot replace a file in one step. */
  rename(from: string, to: string): Promise<void>;
  /** Does nothing when the file is already gone. */
  remove(path: string): Promise<void>;
}

/** For leftovers: a file that cannot be removed now is found again at the next launch. */
export async function removeLeftovers(files: FileStore, paths: Iterable<string>): Promise<void> {
  for (const path of paths) await files.remove(path).catch(() => undefined);
}

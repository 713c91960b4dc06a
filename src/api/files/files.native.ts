import { Directory, File, Paths } from "expo-file-system";

import type { DeviceFiles } from "./files";

// Resolved on every use and never stored: iOS moves the documents directory when the app updates.
function fileAt(path: string): File {
  return new File(Paths.document, path);
}

export const files: DeviceFiles = {
  async list(folder) {
    const directory = new Directory(Paths.document, folder);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  readText: async (path) => fileAt(path).text(),
  readBytes: async (path) => fileAt(path).bytes(),
  async write(path, content) {
    const file = fileAt(path);
    file.create({ intermediates: true, overwrite: true });
    file.write(content);
  },
  async rename(from, to) {
    fileAt(from).moveSync(fileAt(to));
  },
  async remove(path) {
    const file = fileAt(path);
    if (file.exists) file.delete();
  },
  knownUri: (path) => fileAt(path).uri,
  loadUri: async (path) => fileAt(path).uri,
  // A phone runs one JavaScript runtime, and a second React tree shares its stores.
  becomeWriter: async () => undefined,
};

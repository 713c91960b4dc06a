import { Directory, File, Paths } from "expo-file-system";

import { newId } from "@/api/ids";

import type { Scratch } from "./scratch";

export const SCRATCH_FOLDER = "scratch";
// The pickers and the image library keep their copies in folders of these names.
const TEMPORARY_FOLDERS = [SCRATCH_FOLDER, "DocumentPicker", "ImagePicker", "ImageManipulator"];

function removeQuietly(entry: File | Directory): void {
  try {
    if (entry.exists) entry.delete();
  } catch {
    // It is in the cache directory, which the system empties by itself.
  }
}

export const scratch: Scratch = {
  write(bytes) {
    const file = new File(Paths.cache, SCRATCH_FOLDER, newId());
    file.create({ intermediates: true });
    file.write(bytes);
    return file.uri;
  },
  read: async (uri) => new File(uri).bytes(),
  discard(uri) {
    if (uri.startsWith(Paths.cache.uri)) removeQuietly(new File(uri));
  },
  clear() {
    TEMPORARY_FOLDERS.forEach((folder) => removeQuietly(new Directory(Paths.cache, folder)));
  },
};

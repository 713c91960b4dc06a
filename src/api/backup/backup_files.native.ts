import { getDocumentAsync } from "expo-document-picker";
import { File, FileMode, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";

import { SCRATCH_FOLDER, scratch } from "@/api/scratch/scratch.native";

import type { BackupFiles } from "./backup_files";

export const backupFiles: BackupFiles = {
  create(name) {
    const file = new File(Paths.cache, SCRATCH_FOLDER, name);
    file.create({ intermediates: true, overwrite: true });
    const discard = (): void => scratch.discard(file.uri);
    return {
      // Not `write` with `append`, which on iOS crashes rather than throws when the disk is full.
      async append(bytes) {
        const handle = file.open(FileMode.Append);
        try {
          handle.writeBytes(bytes);
        } finally {
          handle.close();
        }
      },
      async deliver() {
        await shareAsync(file.uri, { mimeType: "application/json", UTI: "public.json" });
        // On Android the receiving app may still be reading, so the file stays until next launch.
        if (Platform.OS === "ios") discard();
      },
      discard,
    };
  },
  async choose() {
    // Any type: mail and cloud drives relabel JSON.
    const { assets } = await getDocumentAsync({ type: "*/*", copyToCacheDirectory: true });
    if (!assets?.[0]) return null;
    const file = new File(assets[0].uri);
    const handle = file.open(FileMode.ReadOnly);
    return {
      size: file.size,
      read: async (length) => handle.readBytes(length),
      close() {
        handle.close();
        scratch.discard(file.uri);
      },
    };
  },
};

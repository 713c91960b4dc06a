import { getDocumentAsync } from "expo-document-picker";

import type { BackupFiles } from "./backup_files";

const DOWNLOAD_GRACE_MS = 60_000;

export const backupFiles: BackupFiles = {
  create(name) {
    // The browser keeps blobs outside the page's heap.
    const parts: Blob[] = [];
    return {
      append: async (bytes) => void parts.push(new Blob([new Uint8Array(bytes)])),
      async deliver() {
        const href = URL.createObjectURL(new Blob(parts, { type: "application/json" }));
        Object.assign(document.createElement("a"), { href, download: name }).click();
        setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_GRACE_MS);
      },
      discard: () => void parts.splice(0),
    };
  },
  async choose() {
    const { assets } = await getDocumentAsync({ base64: false });
    const { file, uri } = assets?.[0] ?? {};
    if (!file || !uri) return null;
    let offset = 0;
    return {
      size: file.size,
      read: async (length) =>
        new Uint8Array(await file.slice(offset, (offset += length)).arrayBuffer()),
      close: () => URL.revokeObjectURL(uri),
    };
  },
};

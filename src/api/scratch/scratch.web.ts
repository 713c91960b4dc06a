import type { Scratch } from "./scratch";

export const scratch: Scratch = {
  write: (bytes) => URL.createObjectURL(new Blob([new Uint8Array(bytes)])),
  read: async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer()),
  discard: (uri) => URL.revokeObjectURL(uri),
  // Object URLs end with the page.
  clear: () => undefined,
};

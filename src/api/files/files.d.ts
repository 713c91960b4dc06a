import type { FileStore } from "@/core/persistence/file_store";

export interface DeviceFiles extends FileStore {
  /** An address that an image view can show, or null until `loadUri` has made one. */
  knownUri(path: string): string | null;
  loadUri(path: string): Promise<string>;
  /**
   * Resolves once this is the only writer. When another wants its turn, `handOver` saves what is
   * left and answers whether it may have it.
   */
  becomeWriter(handOver: () => Promise<boolean>): Promise<void>;
}

export const files: DeviceFiles;

/** Short-lived files, for libraries that take and give addresses rather than bytes. */
export interface Scratch {
  write(bytes: Uint8Array): string;
  read(uri: string): Promise<Uint8Array>;
  /** Never throws, and touches only the app's own temporary files. */
  discard(uri: string): void;
  /** Removes what an earlier run left behind. */
  clear(): void;
}

export const scratch: Scratch;

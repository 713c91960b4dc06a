import type { SharedContent } from "@/core/capture/split_share";

export interface Shares {
  /** The source keeps each share until the promise for it resolves, so a kill loses none. */
  listen(receive: (content: SharedContent) => Promise<void>): void;
  /** Goes back to the app that shared, where the system allows it, and says `message` there. */
  returnToSource(message: string | null): void;
}

export const shares: Shares;

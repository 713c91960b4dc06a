import type { ReactElement } from "react";

import { useCloseWhen } from "@/hooks/navigation/use_app_navigation";
import { useNotebook } from "@/hooks/notebook/use_notebook";

import { CaptureForm } from "./capture_form";

/** Shows the waiting shares one after another, oldest first, and closes after the last. */
export function CaptureQueue(): ReactElement | null {
  const queue = useNotebook((notebook) => notebook.shares.list());
  const [share] = queue;
  useCloseWhen(!share);
  return share ? <CaptureForm key={share.id} share={share} behind={queue.length - 1} /> : null;
}

import { useEffect, useState } from "react";

import { DraftWriter } from "@/stores/drafts/draft_writer";

export function useDraftWriter(): DraftWriter {
  const [writer] = useState(() => new DraftWriter());
  useEffect(() => () => writer.flush(), [writer]);
  return writer;
}

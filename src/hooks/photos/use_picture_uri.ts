import { useEffect, useState } from "react";

import { files } from "@/api/files/files";

export function usePictureUri(path: string): string | null {
  const [loaded, setLoaded] = useState<{ path: string; uri: string } | null>(null);
  const known = loaded?.path === path ? loaded.uri : files.knownUri(path);
  useEffect(() => {
    if (known) return;
    let isWanted = true;
    files.loadUri(path).then(
      (uri) => isWanted && setLoaded({ path, uri }),
      // A missing file leaves its frame empty.
      () => undefined,
    );
    return () => void (isWanted = false);
  }, [path, known]);
  return known;
}

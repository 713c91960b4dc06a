import { AppState } from "react-native";
import { createStore } from "zustand/vanilla";

import { files } from "@/api/files/files";
import { newId } from "@/api/ids";
import { streamingFetch } from "@/api/network/streaming_fetch";
import { toJpeg } from "@/api/photos/to_jpeg";
import { scratch } from "@/api/scratch/scratch";
import { picturePath } from "@/core/notebook/picture_files";
import type { OpenNotebook } from "@/core/persistence/open_notebook";
import { HttpPreviewFetcher } from "@/core/preview/preview_fetcher";
import { PreviewLoader } from "@/core/preview/preview_loader";
import { pause } from "@/core/time";
import { openedNotebook } from "@/stores/notebook/notebook_store";

const THUMBNAIL_EDGE = 640;

export const connectionStore = createStore<{ isOnline: boolean }>()(() => ({ isOnline: true }));

const loaders = new WeakMap<OpenNotebook, PreviewLoader>();

// Android stops timers in the background, which is where a quick Save leaves the fetch.
function pauseIfInFront(): Promise<void> | void {
  if (AppState.currentState === "active") return pause();
}

async function storeThumbnail(image: Uint8Array): Promise<string> {
  const { bytes } = await toJpeg(scratch.write(image), THUMBNAIL_EDGE);
  const path = picturePath("thumbs", newId());
  await files.write(path, bytes);
  return path;
}

export function previews(): PreviewLoader {
  const opened = openedNotebook();
  const loader =
    loaders.get(opened) ??
    new PreviewLoader(opened, {
      fetcher: new HttpPreviewFetcher({ fetch: streamingFetch, pause: pauseIfInFront }),
      isOnline: () => connectionStore.getState().isOnline,
      storeThumbnail,
    });
  loaders.set(opened, loader);
  return loader;
}

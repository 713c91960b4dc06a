import { launchImageLibraryAsync } from "expo-image-picker";
import { openSettings } from "expo-linking";

type PickedPhotos = { uris: string[] } | { fault: "libraryDenied" | "unreadable" };

/** The system's picker needs no permission of its own, but the system can still refuse it. */
export async function pickPhotos(selectionLimit: number): Promise<PickedPhotos> {
  try {
    const { assets } = await launchImageLibraryAsync({
      mediaTypes: "images",
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit,
    });
    return { uris: assets?.map((asset) => asset.uri) ?? [] };
  } catch (error) {
    return { fault: /permission/i.test(String(error)) ? "libraryDenied" : "unreadable" };
  }
}

export function openSystemSettings(): void {
  openSettings().catch(() => undefined);
}

import { getImageAsync, hasImageAsync, setStringAsync } from "expo-clipboard";

type PastedImage = { uris: string[] } | { fault: "clipboardEmpty" | "pasteDenied" };

export async function pasteImage(): Promise<PastedImage> {
  try {
    // On iOS a refused paste looks like an empty clipboard, but asking first tells them apart.
    if (!(await hasImageAsync())) return { fault: "clipboardEmpty" };
    const image = await getImageAsync({ format: "jpeg" });
    return image ? { uris: [image.data] } : { fault: "pasteDenied" };
  } catch {
    return { fault: "pasteDenied" };
  }
}

export async function copyText(text: string): Promise<boolean> {
  return setStringAsync(text).catch(() => false);
}

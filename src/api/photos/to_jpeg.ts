import { ImageManipulator, type ImageRef, SaveFormat } from "expo-image-manipulator";

import { scratch } from "@/api/scratch/scratch";

const QUALITY = 0.85;

interface Jpeg {
  bytes: Uint8Array;
  width: number;
  height: number;
}

/** Re-encodes from the pixels alone, so the result is upright and has no location data. */
export async function toJpeg(uri: string, longestEdge: number): Promise<Jpeg> {
  const context = ImageManipulator.manipulate(uri);
  const rendered: ImageRef[] = [];
  try {
    let image = await context.renderAsync();
    rendered.push(image);
    const scale = longestEdge / Math.max(image.width, image.height);
    if (scale < 1) {
      const scaled = (edge: number): number => Math.max(1, Math.round(edge * scale));
      image = await context
        .resize({ width: scaled(image.width), height: scaled(image.height) })
        .renderAsync();
      rendered.push(image);
    }
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: QUALITY });
    const bytes = await scratch.read(saved.uri).finally(() => scratch.discard(saved.uri));
    return { bytes, width: saved.width, height: saved.height };
  } finally {
    // A camera photo is some 50 MB of pixels, too much to leave to the garbage collector.
    [...rendered, context].forEach((shared) => shared.release());
    scratch.discard(uri);
  }
}

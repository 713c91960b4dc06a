import type { Page } from "@playwright/test";

/** A green with a flag on it, drawn by the browser. */
export async function drawPicture(page: Page, width: number, height: number, type = "image/jpeg") {
  const dataUrl = await page.evaluate(
    ({ width, height, type }) => {
      const canvas = Object.assign(document.createElement("canvas"), { width, height });
      const pen = canvas.getContext("2d");
      pen.scale(width / 160, height / 90);
      const paint = (color, shape) => {
        pen.fillStyle = color;
        pen.fill(new Path2D(shape));
      };
      paint("#bfe3f5", "M0 0H160V90H0Z");
      paint("#2f6b3c", "M0 40Q25 22 55 36T110 32T160 30V90H0Z");
      paint("#5aa85c", "M0 52Q70 36 160 50V90H0Z");
      paint("#8fd07f", "M30 68a55 14 0 1 0 110 0a55 14 0 1 0 -110 0");
      paint("#ffffff", "M99 26h1.4v40h-1.4ZM60 73a2 2 0 1 0 4 0a2 2 0 1 0 -4 0");
      paint("#f2c230", "M100.4 26l14 5l-14 5Z");
      return canvas.toDataURL(type);
    },
    { width, height, type },
  );
  return Buffer.from(dataUrl.split(",")[1], "base64");
}

export function jpegFile(buffer: Buffer, name = "swing.jpg") {
  return { name, mimeType: "image/jpeg", buffer };
}

/** Adds Exif data that turns the picture a quarter and carries a marker where GPS data goes. */
export function withExif(jpeg: Buffer, marker: string) {
  const orientation = Buffer.from("4d4d002a00000008000101120003000000010006000000000000", "hex");
  const exif = Buffer.concat([Buffer.from("Exif\0\0"), orientation, Buffer.from(marker)]);
  const header = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  return Buffer.concat([jpeg.subarray(0, 2), header, exif, jpeg.subarray(2)]);
}

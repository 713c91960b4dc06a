import { imageDimensionsFromData } from "image-dimensions";

import { joinBytes } from "@/core/bytes";

import { type PageDescription, describePage } from "./describe_page";
import { RefusedError, type Transport, download } from "./download";
import { PageTagReader } from "./page_tags";

const HTML_TYPE = /^\s*(text\/html|application\/xhtml\+xml)\b/i;
// A small file can unpack to more pixels than a phone has memory for.
const MAX_IMAGE_PIXELS = 40_000_000;

/** Both calls reject on any failure, with `RefusedError` where a retry would not help. */
export interface PreviewFetcher {
  fetch(url: string): Promise<PageDescription>;
  fetchImage(url: string): Promise<Uint8Array>;
}

export class HttpPreviewFetcher implements PreviewFetcher {
  constructor(private readonly transport: Transport) {}

  async fetch(url: string): Promise<PageDescription> {
    let reader: PageTagReader | undefined;
    const { finalUrl } = await download(this.transport, url, {
      accept: "text/html,application/xhtml+xml",
      open: (contentType) => {
        if (!HTML_TYPE.test(contentType)) throw new RefusedError("Not a web page");
        reader = new PageTagReader(contentType);
        return reader.push.bind(reader);
      },
    });
    const page = reader && describePage(reader.finish(), finalUrl);
    if (!page) throw new RefusedError("The page has no title of its own");
    return page;
  }

  async fetchImage(url: string): Promise<Uint8Array> {
    const chunks: Uint8Array[] = [];
    const { isCapped } = await download(this.transport, url, {
      accept: "image/jpeg,image/png,image/webp,image/*",
      open: () => (bytes) => {
        chunks.push(bytes);
        return false;
      },
    });
    const image = joinBytes(chunks);
    const size = imageDimensionsFromData(image);
    if (isCapped || !size || size.width * size.height > MAX_IMAGE_PIXELS) {
      throw new RefusedError("Not a usable image");
    }
    return image;
  }
}

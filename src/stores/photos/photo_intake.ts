import { createStore } from "zustand/vanilla";

import { pasteImage } from "@/api/clipboard";
import { files } from "@/api/files/files";
import { newId } from "@/api/ids";
import { openSystemSettings, pickPhotos } from "@/api/photos/photo_library";
import { toJpeg } from "@/api/photos/to_jpeg";
import { scratch } from "@/api/scratch/scratch";
import { LIMITS } from "@/core/limits";
import { picturePath } from "@/core/notebook/picture_files";
import type { Photo } from "@/core/notebook/records";
import { now } from "@/core/time";
import { i18n } from "@/i18n/i18n";
import { flushDrafts } from "@/stores/drafts/draft_writer";
import { openedNotebook } from "@/stores/notebook/notebook_store";
import { ask } from "@/stores/ui/question_store";

const PHOTO_EDGE = 2048;

type PhotoFault = "unreadable" | "notStored" | "clipboardEmpty" | "pasteDenied" | "full";

function describe(fault: PhotoFault): string {
  return i18n.t(`photos.${fault}`, { limit: LIMITS.photos });
}

async function askToOpenSettings(): Promise<void> {
  const choices = [{ answer: true, label: i18n.t("photos.openSettings") }];
  if (await ask({ title: i18n.t("photos.libraryDenied"), choices })) openSystemSettings();
}

/** Turns picked and pasted images into one editor's photos, one image at a time. */
export class PhotoIntake {
  readonly progress = createStore(() => ({ preparing: 0 }));
  private work: Promise<void> = Promise.resolve();
  private isClosed = false;

  constructor(
    private readonly noteId: string,
    private readonly attached: { get(): Photo[]; set(photos: Photo[]): void },
  ) {}

  async add(source: "pick" | "paste"): Promise<void> {
    // The system may end the app while its picker is in front.
    flushDrafts();
    const room = LIMITS.photos - this.attached.get().length - this.progress.getState().preparing;
    const result =
      room <= 0
        ? { fault: "full" as const }
        : await (source === "pick" ? pickPhotos(room) : pasteImage());
    if ("fault" in result) {
      await (result.fault === "libraryDenied"
        ? askToOpenSettings()
        : ask({ title: describe(result.fault) }));
      return;
    }
    this.countPreparing(result.uris.length);
    this.work = this.work.then(() => this.prepareAll(result.uris));
  }

  remove(photo: Photo): void {
    this.attached.set(this.attached.get().filter(({ id }) => id !== photo.id));
  }

  whenReady(): Promise<void> {
    return this.work;
  }

  close(): void {
    this.isClosed = true;
  }

  private countPreparing(change: number): void {
    this.progress.setState(({ preparing }) => ({ preparing: preparing + change }));
  }

  private async prepareAll(uris: readonly string[]): Promise<void> {
    const messages = new Set<string>();
    let leftOut = 0;
    for (const uri of uris) {
      if (this.isClosed || this.attached.get().length >= LIMITS.photos) {
        leftOut++;
        scratch.discard(uri);
      } else {
        const fault = await this.prepare(uri);
        if (fault) messages.add(describe(fault));
      }
      this.countPreparing(-1);
    }
    if (leftOut > 0)
      messages.add(i18n.t("photos.leftOut", { count: leftOut, limit: LIMITS.photos }));
    if (messages.size > 0 && !this.isClosed) void ask({ title: Array.from(messages).join("\n") });
  }

  private async prepare(uri: string): Promise<PhotoFault | null> {
    const jpeg = await toJpeg(uri, PHOTO_EDGE).catch(() => null);
    if (!jpeg) return "unreadable";
    const id = newId();
    const path = picturePath("photos", id);
    const isStored = await files.write(path, jpeg.bytes).then(
      () => true,
      () => false,
    );
    if (!isStored || this.isClosed) {
      openedNotebook().releasePictures([path]);
      return "notStored";
    }
    const { width, height } = jpeg;
    this.attached.set([
      ...this.attached.get(),
      { id, noteId: this.noteId, path, width, height, createdAt: now() },
    ]);
    flushDrafts();
    return null;
  }
}

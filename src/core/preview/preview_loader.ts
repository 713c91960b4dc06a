import { put } from "@/core/notebook/edits";
import type { LinkPreview, Note, PendingShare } from "@/core/notebook/records";
import type { OpenNotebook } from "@/core/persistence/open_notebook";
import { withSearchText } from "@/core/search/search_text";
import { now } from "@/core/time";

import { RefusedError } from "./download";
import type { PreviewFetcher } from "./preview_fetcher";
import { MAX_TRIES, isUnfinished, needsFetchOnOpen, placeholderPreview } from "./preview_state";

const PARALLEL_FETCHES = 3;

interface PreviewPorts {
  fetcher: PreviewFetcher;
  isOnline(): boolean;
  /** Stores a downscaled copy of the image and returns its path. */
  storeThumbnail(image: Uint8Array): Promise<string>;
}

function jobKey(id: string, url: string | null | undefined): string {
  return `${id} ${url}`;
}

/** Fills in the previews of notes and of shares that are waiting to become notes. */
export class PreviewLoader {
  private readonly running = new Map<string, Promise<void>>();
  private readonly tried = new Set<string>();
  private backlog: string[] = [];
  private workers = 0;

  constructor(
    private readonly store: OpenNotebook,
    private readonly ports: PreviewPorts,
  ) {}

  /** For a link that the user has just shared, typed or opened. */
  load(id: string): Promise<void> {
    const owner = this.ownerOf(id);
    if (!owner?.url || !needsFetchOnOpen(owner.preview)) return Promise.resolve();
    const key = jobKey(id, owner.url);
    this.tried.add(id);
    const job =
      this.running.get(key) ??
      this.fetchInto(id, owner.url).finally(() => this.running.delete(key));
    this.running.set(key, job);
    return job;
  }

  /** Finishes previews that were saved offline or cut short, a few at a time. */
  catchUp(): Promise<void> {
    return this.finish(() => true);
  }

  /** Catches up on what earlier launches left. A link that has just failed is not asked again. */
  resume(): Promise<void> {
    return this.finish((id) => !this.tried.has(id));
  }

  private async finish(isDue: (id: string) => boolean): Promise<void> {
    await this.store.whenWhole();
    const { notes, shares } = this.store.notebook;
    const due = [...shares.list(), ...notes.list()]
      .filter(({ id, preview }) => isUnfinished(preview) && isDue(id))
      .map(({ id }) => id);
    this.backlog = Array.from(new Set([...due.reverse(), ...this.backlog]));
    const idle = PARALLEL_FETCHES - this.workers;
    await Promise.all(Array.from({ length: idle }, () => this.workThroughBacklog()));
  }

  private async workThroughBacklog(): Promise<void> {
    this.workers++;
    for (let id = this.backlog.pop(); id && this.ports.isOnline(); id = this.backlog.pop()) {
      // A fetch that was suspended with the app is about to time out, and is no new try.
      await this.running.get(jobKey(id, this.ownerOf(id)?.url));
      if (isUnfinished(this.ownerOf(id)?.preview ?? null)) await this.load(id);
    }
    this.workers--;
  }

  private async fetchInto(id: string, url: string): Promise<void> {
    const thumbnailUrl = await this.fetchPage(id, url);
    if (!thumbnailUrl) return;
    try {
      const image = await this.ports.fetcher.fetchImage(thumbnailUrl);
      const thumbnailPath = await this.ports.storeThumbnail(image);
      if (!this.update(id, url, () => ({ thumbnailPath, thumbnailMissing: false }))) {
        this.store.releasePictures([thumbnailPath]);
        await this.store.flush();
      }
    } catch {
      // The title is already stored, and `thumbnailMissing` brings another try.
    }
  }

  /** Returns the thumbnail's address, when there is one to fetch. */
  private async fetchPage(id: string, url: string): Promise<string | null> {
    if (!this.ports.isOnline()) {
      this.fail(id, url, 0);
      return null;
    }
    try {
      const { thumbnailUrl, ...page } = await this.ports.fetcher.fetch(url);
      const isWanted = this.update(id, url, ({ status, tries }) => ({
        ...page,
        status: "ok",
        fetchedAt: now(),
        thumbnailMissing: thumbnailUrl !== null,
        tries: status === "ok" ? tries + 1 : 0,
      }));
      return isWanted ? thumbnailUrl : null;
    } catch (error) {
      this.fail(id, url, error instanceof RefusedError ? MAX_TRIES : 1);
      return null;
    }
  }

  private fail(id: string, url: string, triesSpent: number): void {
    this.update(id, url, ({ status, tries }) => ({
      status: status === "ok" ? "ok" : "failed",
      tries: Math.min(MAX_TRIES, tries + triesSpent),
    }));
  }

  /** Returns false, and drops the answer, when the note is gone or has another link by now. */
  private update(
    id: string,
    url: string,
    change: (preview: LinkPreview) => Partial<LinkPreview>,
  ): boolean {
    const owner = this.ownerOf(id);
    if (owner?.url !== url) return false;
    const before = owner.preview ?? placeholderPreview(url);
    const preview = { ...before, ...change(before) };
    if (JSON.stringify(preview) === JSON.stringify(owner.preview)) return true;
    void this.store.commit([
      "body" in owner
        ? put("notes", withSearchText({ ...owner, preview }))
        : put("shares", { ...owner, preview }),
    ]);
    return true;
  }

  private ownerOf(id: string): Note | PendingShare | undefined {
    return this.store.notebook.notes.get(id) ?? this.store.notebook.shares.get(id);
  }
}

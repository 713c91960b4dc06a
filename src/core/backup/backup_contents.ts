import { ORDERS } from "@/core/notebook/orders";
import type { Photo, Records, Tables } from "@/core/notebook/records";

import { BackupError, type BackupList, RECORD_LISTS, type RecordList } from "./backup_format";
import type { BackupSettings } from "./backup_records";

/** A checked backup. Its pictures are already on disk, under names that nothing uses yet. */
export interface Backup extends Pick<Tables, RecordList | "photos"> {
  exportedAt: string;
  settings: BackupSettings | null;
  stagedPictures: readonly string[];
}

export type RecordLists = { [List in RecordList]: Records[List][] };

export interface StagedPictures {
  photos: (Omit<Photo, "createdAt"> & { createdAt: string | null })[];
  /** Paths by the note's id. */
  thumbnails: Map<string, string>;
}

export function wrongRecord(list: BackupList, index: number, field: string): BackupError {
  return new BackupError({ cause: "record", list, position: index + 1, field });
}

function indexById<Item extends { id: string }>(
  list: BackupList,
  items: Item[],
): Map<string, Item> {
  const byId = new Map<string, Item>();
  items.forEach((item, index) => {
    if (byId.has(item.id)) throw wrongRecord(list, index, "id");
    byId.set(item.id, item);
  });
  return byId;
}

/** Checks what the records say about each other, and gives the notes their pictures. */
export function linkRecords(
  records: RecordLists,
  pictures: StagedPictures,
): Pick<Backup, RecordList | "photos"> {
  RECORD_LISTS.forEach((list) => indexById<{ id: string }>(list, records[list]));
  const notesById = indexById("notes", records.notes);
  const clubsById = indexById("clubs", records.clubs);
  const photosById = indexById("photos", pictures.photos);

  records.speedEntries.forEach((entry, index) => {
    if (!clubsById.has(entry.clubId)) throw wrongRecord("speedEntries", index, "clubId");
  });
  const photos = pictures.photos.map((photo, index) => {
    const note = notesById.get(photo.noteId);
    if (!note?.photoIds.includes(photo.id)) throw wrongRecord("photos", index, "noteId");
    return { ...photo, createdAt: photo.createdAt ?? note.createdAt };
  });
  const notes = records.notes.map((note, index) => {
    if (note.photoIds.some((id) => photosById.get(id)?.noteId !== note.id)) {
      throw wrongRecord("notes", index, "photoIds");
    }
    const thumbnailPath = pictures.thumbnails.get(note.id);
    if (!note.preview || !thumbnailPath) return note;
    return { ...note, preview: { ...note.preview, thumbnailPath, thumbnailMissing: false } };
  });
  return {
    ...records,
    categories: records.categories.sort(ORDERS.categories),
    clubs: records.clubs.sort(ORDERS.clubs),
    notes,
    photos,
  };
}

import { type Notebook, TABLE_NAMES } from "./notebook";
import type { LinkPreview, Records, TableName } from "./records";

export const PICTURE_FOLDERS = ["photos", "thumbs"] as const;

export type PictureFolder = (typeof PICTURE_FOLDERS)[number];

function thumbnailOf({ preview }: { preview: LinkPreview | null }): string[] {
  return preview?.thumbnailPath ? [preview.thumbnailPath] : [];
}

const PICTURES_OF: { [Name in TableName]?: (record: Records[Name]) => string[] } = {
  notes: thumbnailOf,
  shares: thumbnailOf,
  photos: (photo) => [photo.path],
  noteDrafts: (draft) => draft.fields.photos.map((photo) => photo.path),
};

/** Every picture gets a new name, so a path that fell out of use never comes back. */
export function picturePath(folder: PictureFolder, newId: string): string {
  return `${folder}/${newId}.jpg`;
}

export function picturesOf<Name extends TableName>(
  table: Name,
  record: Records[Name] | null | undefined,
): string[] {
  return (record && PICTURES_OF[table]?.(record)) ?? [];
}

export function picturesInUse(notebook: Notebook): Set<string> {
  const paths = new Set<string>();
  for (const table of TABLE_NAMES) {
    if (!PICTURES_OF[table]) continue;
    notebook[table].list().forEach((record) => {
      picturesOf(table, record).forEach((path) => paths.add(path));
    });
  }
  return paths;
}

import type { Language } from "@/core/language";

/** A category or a club. */
export interface Label {
  id: string;
  /** For a built-in that was never renamed, the English name; screens show it localized. */
  name: string;
  sortOrder: number;
  builtIn: boolean;
  renamed: boolean;
  createdAt: string;
  updatedAt: string;
}

export const LINK_KINDS = ["video", "article", "social", "other"] as const;

export type LinkKind = (typeof LINK_KINDS)[number];

export interface LinkPreview {
  title: string;
  siteName: string;
  thumbnailPath: string | null;
  kind: LinkKind;
  fetchedAt: string;
  status: "pending" | "ok" | "failed";
  /** Fetches spent on this link. It bounds the ones that the user did not ask for. */
  tries: number;
  /** The page names a picture that is not on the phone. */
  thumbnailMissing: boolean;
}

export interface Note {
  id: string;
  title: string;
  body: string;
  categoryId: string | null;
  url: string | null;
  preview: LinkPreview | null;
  photoIds: string[];
  pinned: boolean;
  source: "manual" | "share";
  createdAt: string;
  updatedAt: string;
  searchText: string;
}

export interface Photo {
  id: string;
  noteId: string;
  path: string;
  width: number;
  height: number;
  createdAt: string;
}

export interface Hole {
  number: number;
  strokes: number | null;
  note: string;
}

export interface Round {
  id: string;
  date: string;
  course: string;
  holes: Hole[];
  outManual: number | null;
  inManual: number | null;
  out: number | null;
  in: number | null;
  total: number | null;
  createdAt: string;
  updatedAt: string;
}

export interface SpeedEntry {
  id: string;
  clubId: string;
  mph: number;
  date: string;
  note: string;
  createdAt: string;
}

export interface Settings {
  id: "settings";
  language: Language | "system";
  lastCategoryId: string | null;
  lastClubId: string | null;
  lastExportAt: string | null;
  /** How many damaged files the user has been told about. */
  damageSeen: number;
}

/** A share that has arrived but is not saved yet. Its id becomes the note's. */
export interface PendingShare {
  id: string;
  url: string | null;
  text: string;
  pageTitle: string;
  preview: LinkPreview | null;
  ownWords: string;
  /** Left out until the user chooses, so that the last used category applies. */
  categoryId?: string | null;
  createdAt: string;
}

export interface TextSelection {
  start: number;
  end: number;
}

/** The note editor's fields, exactly as typed. */
export interface NoteFields {
  title: string;
  body: string;
  url: string;
  categoryId: string | null;
  photos: Photo[];
  /** The title that a template filled in, which alone does not make a note. */
  templateTitle: string;
}

/** The round editor's fields, exactly as typed. */
export interface RoundFields {
  date: string;
  course: string;
  holes: { strokes: string; note: string }[];
  outManual: string;
  inManual: string;
}

/** Unsaved work. It has the id of the record it edits, or will become. */
export interface Draft<Fields> {
  id: string;
  /** The fields when the editor opened. */
  base: Fields;
  fields: Fields;
  createdAt: string;
}

export interface NoteDraft extends Draft<NoteFields> {
  selection: TextSelection;
}

export type RoundDraft = Draft<RoundFields>;

export interface Records {
  notes: Note;
  photos: Photo;
  categories: Label;
  clubs: Label;
  rounds: Round;
  speedEntries: SpeedEntry;
  settings: Settings;
  shares: PendingShare;
  noteDrafts: NoteDraft;
  roundDrafts: RoundDraft;
}

export type TableName = keyof Records;

export type Tables = { [Name in TableName]: readonly Records[Name][] };

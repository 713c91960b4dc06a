import { z } from "zod";

import { type LabelTable, isBuiltInName } from "@/core/labels/built_ins";
import { NAME_LIMITS } from "@/core/labels/label_edits";
import { LANGUAGES } from "@/core/language";
import { LIMITS } from "@/core/limits";
import { parseWebUrl } from "@/core/links/web_url";
import {
  LINK_KINDS,
  type Label,
  type Note,
  type Round,
  type SpeedEntry,
} from "@/core/notebook/records";
import { placeholderPreview } from "@/core/preview/preview_state";
import { HOLES_IN_ROUND, NINE_SCORE, STROKES, scoreOf } from "@/core/rounds/scoring";
import { withSearchText } from "@/core/search/search_text";
import { MPH } from "@/core/speed/speed_form";
import { fetchedLine } from "@/core/text/clean";
import { isBlank } from "@/core/text/length";
import { calendarDay, limitedText } from "@/core/text/rules";
import { storedNumber } from "@/core/text/typed_number";
import { EPOCH } from "@/core/time";

const id = z.string().min(1).max(200);

/** Tools that rewrite JSON leave out nulls, or write null for what is empty. */
function orElse<Value, Fallback>(
  schema: z.ZodType<Value>,
  fallback: Fallback,
): z.ZodType<Value | Fallback> {
  return schema.nullish().transform((value) => value ?? fallback);
}

// A time with no offset could be anywhere, so it is refused rather than guessed.
export const instant = z
  .string()
  .transform((text) => text.replace(" ", "T").replace(/(T.*[+-]\d\d)(\d\d)$/, "$1:$2"))
  .pipe(z.iso.datetime({ offset: true }))
  .transform((text) => new Date(text).toISOString())
  .refine((text) => text.length === EPOCH.length);

function labelRecord(table: LabelTable): z.ZodType<Label> {
  return z
    .object({
      id,
      name: limitedText(NAME_LIMITS[table]).refine((name) => !isBlank(name)),
      sortOrder: z.int(),
      builtIn: z.boolean(),
      renamed: z.boolean().nullish(),
      createdAt: orElse(instant, EPOCH),
      updatedAt: instant.nullish(),
    })
    .transform((label) => {
      const renamed = label.builtIn && (label.renamed === true || !isBuiltInName(label.name));
      const isSeed = label.builtIn && !renamed;
      return {
        ...label,
        renamed,
        updatedAt: label.updatedAt ?? (isSeed ? EPOCH : label.createdAt),
      };
    });
}

function fetchedText(limit: number): z.ZodType<string> {
  return z
    .string()
    .nullish()
    .transform((text) => fetchedLine(text, limit));
}

// The file's thumbnail path is never used as a path. It only says that there was a picture.
const previewRecord = z
  .object({
    title: fetchedText(LIMITS.previewTitle),
    siteName: fetchedText(LIMITS.siteName),
    thumbnailPath: z.string().nullish(),
    kind: z.enum(LINK_KINDS),
    fetchedAt: orElse(instant, EPOCH),
    status: z.enum(["pending", "ok", "failed"]),
    tries: orElse(z.int().min(0), 0),
    thumbnailMissing: orElse(z.boolean(), false),
  })
  .transform((preview) => ({
    ...preview,
    thumbnailPath: null,
    thumbnailMissing: preview.thumbnailMissing || Boolean(preview.thumbnailPath),
  }));

const noteRecord: z.ZodType<Note> = z
  .object({
    id,
    title: orElse(limitedText(LIMITS.title), ""),
    body: orElse(limitedText(LIMITS.body), ""),
    categoryId: orElse(z.string(), null),
    url: orElse(z.string(), "")
      .transform((url) => url || null)
      .refine((url) => url === null || parseWebUrl(url) !== null),
    preview: orElse(previewRecord, null),
    photoIds: z
      .array(id)
      .max(LIMITS.photos)
      .refine((ids) => new Set(ids).size === ids.length),
    pinned: z.boolean(),
    source: z.enum(["manual", "share"]),
    createdAt: instant,
    updatedAt: instant,
  })
  .transform(({ url, preview, ...note }) =>
    withSearchText({
      ...note,
      url,
      preview: url === null ? null : preview?.title ? preview : placeholderPreview(url),
    }),
  );

const holeRecord = z.object({
  number: z.int(),
  strokes: orElse(storedNumber(STROKES), null),
  note: orElse(limitedText(LIMITS.holeNote), ""),
});

const roundRecord: z.ZodType<Round> = z
  .object({
    id,
    date: calendarDay,
    course: orElse(limitedText(LIMITS.course), ""),
    holes: z
      .array(holeRecord)
      .length(HOLES_IN_ROUND)
      .transform((holes) => holes.sort((a, b) => a.number - b.number))
      .refine((holes) => holes.every((hole, index) => hole.number === index + 1)),
    outManual: orElse(storedNumber(NINE_SCORE), null),
    inManual: orElse(storedNumber(NINE_SCORE), null),
    createdAt: instant,
    updatedAt: instant,
  })
  .transform((round) => ({ ...round, ...scoreOf(round) }));

const speedRecord: z.ZodType<SpeedEntry> = z.object({
  id,
  clubId: id,
  mph: storedNumber(MPH),
  date: calendarDay,
  note: orElse(limitedText(LIMITS.speedNote), ""),
  createdAt: instant,
});

export const RECORD_RULES = {
  categories: labelRecord("categories"),
  clubs: labelRecord("clubs"),
  notes: noteRecord,
  rounds: roundRecord,
  speedEntries: speedRecord,
} as const;

export const thumbnailRecord = z.object({ noteId: id, base64: z.string() });

export const photoRecord = thumbnailRecord.extend({ id, createdAt: instant.nullish() });

export const settingsRecord = z.object({
  language: z.enum(["system", ...LANGUAGES]),
  lastCategoryId: orElse(z.string(), null),
  lastClubId: orElse(z.string(), null),
});

export type BackupSettings = z.output<typeof settingsRecord>;

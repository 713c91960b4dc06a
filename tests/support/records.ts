import { seedLabels } from "@/core/labels/built_ins";
import { put } from "@/core/notebook/edits";
import { roundFieldsOf, roundForm } from "@/core/rounds/round_form";
import { scoreOf } from "@/core/rounds/scoring";
import { withSearchText } from "@/core/search/search_text";

const CREATED = "2026-11-03T09:00:00.000Z";

let lastId = 0;

export function newId() {
  return `id-${String(++lastId).padStart(6, "0")}`;
}

export function categoryId(name: string) {
  return seedLabels("categories").find((label) => label.name === name).id;
}

export function clubId(name: string) {
  return seedLabels("clubs").find((label) => label.name === name).id;
}

export function aPreview(fields = {}) {
  return {
    title: "Lag putting drill",
    siteName: "YouTube",
    thumbnailPath: null,
    kind: "video",
    fetchedAt: CREATED,
    status: "ok",
    tries: 0,
    thumbnailMissing: false,
    ...fields,
  };
}

export function aNote(fields = {}) {
  return withSearchText({
    id: newId(),
    title: "",
    body: "",
    categoryId: null,
    url: null,
    preview: null,
    photoIds: [],
    pinned: false,
    source: "manual",
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  });
}

export function aLabel(fields = {}) {
  return {
    id: newId(),
    name: "Wedges",
    sortOrder: 20,
    builtIn: false,
    renamed: false,
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  };
}

export function aRound(fields = {}) {
  const values = roundForm.parse(roundFieldsOf(undefined));
  const holes = values.holes.map((hole, index) => ({ number: index + 1, ...hole }));
  const round = {
    id: newId(),
    ...values,
    holes,
    date: "2026-11-07",
    createdAt: CREATED,
    updatedAt: CREATED,
    ...fields,
  };
  return { ...round, ...scoreOf(round) };
}

export function aSpeed(fields = {}) {
  return {
    id: newId(),
    clubId: clubId("Driver"),
    mph: 98.5,
    date: "2026-11-05",
    note: "",
    createdAt: CREATED,
    ...fields,
  };
}

export function putNotes(...notes) {
  return notes.map((fields) => put("notes", aNote(fields)));
}

import { receiveShare, saveShare } from "@/core/capture/share_edits";
import { splitShare } from "@/core/capture/split_share";
import { sameLinkAs } from "@/core/links/same_link";
import { typedUrl } from "@/core/links/web_url";
import { parseInline } from "@/core/notes/inline_grammar";
import { withPeriods } from "@/core/notes/note_periods";
import { addLine, nextPracticeBody } from "@/core/notes/practice";
import { readingView } from "@/core/notes/reading_view";
import { continueList, toggleBold, toggleLines, withCaret } from "@/core/notes/text_commands";
import { describePage } from "@/core/preview/describe_page";
import { PageTagReader } from "@/core/preview/page_tags";
import { roundFieldsOf, roundForm } from "@/core/rounds/round_form";
import { roundStats } from "@/core/rounds/scoring";
import { ALL_CATEGORIES, NoteFinder } from "@/core/search/note_finder";
import { rowText } from "@/core/search/row_text";
import { queryWords } from "@/core/search/search_text";
import { speedForm } from "@/core/speed/speed_form";
import { statsByClub } from "@/core/speed/speed_stats";

import pages from "../fixtures/preview_pages.json";
import sameLinks from "../fixtures/same_link.json";
import searches from "../fixtures/search.json";
import shareTexts from "../fixtures/share_texts.json";
import specBackup from "../fixtures/spec_backup.json";
import { contentsOf, exported, importInto, openWith, restart } from "./notebooks";
import { aNote } from "./records";

const BODY =
  "> **「左肩」**を回す https://a.example/x\n# メニュー\n- [x] 30y\n# What worked\n９．Tempo";
const SHIFT_JIS_TITLE = [
  0x3c, 0x74, 0x69, 0x74, 0x6c, 0x65, 0x3e, 0x83, 0x70, 0x83, 0x5e, 0x81, 0x5b,
];

const utf8 = (text) => new TextEncoder().encode(text);

function readPage(bytes, contentType, url) {
  const reader = new PageTagReader(contentType);
  reader.push(bytes);
  return describePage(reader.finish(), url);
}

async function moveToNewPhone() {
  const [old, next] = [await openWith(), await openWith()];
  await importInto(old, utf8(`\ufeff${JSON.stringify(specBackup)}`), "replace", 50);
  await old.commit(
    receiveShare(old.notebook, "shared", { title: "", text: "\ud83d砂\ufeff🏌", url: "" }),
  );
  await old.commit(saveShare(old.notebook, "shared", null));
  const report = await importInto(next, await exported(old), "merge");
  const store = await restart(next);
  const { notes, photos, rounds, speedEntries } = contentsOf(store);
  return [
    report,
    withPeriods(notes, "2026-11-04").map(
      (entry) => entry.period ?? entry.searchText.replace(/\ud83d(?![\udc00-\udfff])/, "\ufffd"),
    ),
    photos,
    roundStats(rounds),
    [...statsByClub(speedEntries)],
  ];
}

/** A walk through every part of `core`, whose results must be the same on every engine. */
export async function run() {
  const selected = { text: BODY, selection: { start: 0, end: BODY.length } };
  return {
    shares: shareTexts.map(({ text }) => splitShare({ title: "", text, url: "" })),
    links: [
      sameLinks.map(({ a, b }) => sameLinkAs(a)(b)),
      ["youtu.be/x", "ftp://x", "https://"].map((url) => typedUrl.safeParse(url).success),
    ],
    searches: searches.map(({ note, query }) =>
      new NoteFinder()
        .find([aNote({ title: "T", body: note })], queryWords(query), ALL_CATEGORIES, 20)
        .notes.map((found) => rowText(found, queryWords(query))),
    ),
    pages: [
      ...pages.map(({ html, url, finalUrl }) => readPage(utf8(html), "text/html", finalUrl ?? url)),
      readPage(
        new Uint8Array([...SHIFT_JIS_TITLE, ...utf8("</title>")]),
        "text/html; charset=shift_jis",
        "https://a.example",
      ),
    ],
    notes: [
      readingView(BODY),
      parseInline(BODY),
      nextPracticeBody(addLine(BODY, 3, "More"), "ja"),
      toggleBold(selected),
      toggleLines(selected, "check"),
      continueList(BODY, withCaret(`${BODY}\n`, BODY.length + 1)),
    ],
    forms: [
      speedForm.parse({ mph: "９８，５", date: "2027-01-09", note: "" }),
      roundForm.parse({ ...roundFieldsOf(undefined), date: "2027-01-09", outManual: "４４" }),
    ],
    backup: await moveToNewPhone(),
  };
}

import { PRACTICE_MENU, findBuiltIn } from "@/core/labels/built_ins";
import type { Language, Localized } from "@/core/language";
import type { Notebook } from "@/core/notebook/notebook";
import type { NoteFields } from "@/core/notebook/records";
import { isBlank } from "@/core/text/length";

import { parseBody } from "./line_grammar";
import { type SectionRole, filledLines, headingText, holdsChecklist, roleOf } from "./sections";

interface Template {
  name: Localized;
  sections: readonly SectionRole[];
  category?: Localized;
}

export const TEMPLATE_IDS = ["lesson", "practice"] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

const TEMPLATES: Readonly<Record<TemplateId, Template>> = {
  lesson: {
    name: { en: "Lesson", ja: "レッスン" },
    sections: ["focus", "fault", "fix", "feel", "drills"],
  },
  practice: {
    name: { en: "Practice", ja: "練習" },
    sections: ["menu", "worked", "next"],
    category: PRACTICE_MENU,
  },
};
// A longer body has been written in. This spares parsing it on every keystroke.
const LONGEST_UNTOUCHED = 400;

export interface TemplateContext {
  notebook: Notebook;
  language: Language;
  /** Today, as the interface writes dates. */
  today: string;
}

export function templateName(id: TemplateId, language: Language): string {
  return TEMPLATES[id].name[language];
}

export function templateBody(id: TemplateId, language: Language, drills = "- [ ] "): string {
  return TEMPLATES[id].sections
    .map((role) => `# ${headingText(role, language)}\n${holdsChecklist(role) ? drills : ""}`)
    .join("\n\n");
}

/** Where writing starts in a template's body: the end of the line under its first heading. */
export function firstBlankOf(body: string): number {
  return body.indexOf("\n", body.indexOf("\n") + 1);
}

/** A title that the user typed stays. */
export function applyTemplate(
  id: TemplateId,
  fields: NoteFields,
  { notebook, language, today }: TemplateContext,
): NoteFields {
  const { category } = TEMPLATES[id];
  const preset = category && findBuiltIn("categories", notebook.categories.list(), category);
  const templateTitle = `${templateName(id, language)} ${today}`;
  return {
    ...fields,
    title: hasOwnTitle(fields) ? fields.title : templateTitle,
    templateTitle,
    body: templateBody(id, language),
    categoryId: preset?.id ?? fields.categoryId,
  };
}

export function hasOwnTitle({ title, templateTitle }: NoteFields): boolean {
  return !isBlank(title) && title !== templateTitle;
}

/** Blank, or nothing but a template's headings and empty markers. */
export function isUnwritten(body: string): boolean {
  if (body.length > LONGEST_UNTOUCHED) return isBlank(body);
  return filledLines(parseBody(body)).every((line) => roleOf(line) !== null);
}

import { createStore } from "zustand/vanilla";

import { i18n } from "@/i18n/i18n";

export interface Choice<Answer = unknown> {
  answer: Answer;
  label: string;
  look?: "primary" | "secondary" | "danger";
  testID?: string;
}

export interface Question<Answer = unknown> {
  title: string;
  message?: string;
  choices?: readonly Choice<Answer>[];
  /** The label of the way out. "Cancel" when there are choices, else "OK". */
  dismissLabel?: string;
}

interface Asked extends Question {
  settle(answer: unknown): void;
}

export const questionStore = createStore<{ asked: Asked | null }>()(() => ({ asked: null }));

export function answerQuestion(answer: unknown): void {
  const { asked } = questionStore.getState();
  questionStore.setState({ asked: null });
  asked?.settle(answer);
}

/** Resolves to the chosen answer, or to null when the question is dismissed. */
export function ask<const Answer = never>(question: Question<Answer>): Promise<Answer | null> {
  answerQuestion(null);
  return new Promise((resolve) => {
    questionStore.setState({
      asked: { ...question, settle: (answer) => resolve(answer as Answer | null) },
    });
  });
}

export async function confirmDelete(
  title: string,
  message?: string,
  label?: string,
): Promise<boolean> {
  const choice = { answer: true, label: label ?? i18n.t("common.delete"), look: "danger" } as const;
  return (await ask({ title, message, choices: [choice] })) === true;
}

export async function confirmDiscard(): Promise<boolean> {
  const answer = await ask({
    title: i18n.t("discard.title"),
    choices: [{ answer: true, label: i18n.t("discard.confirm"), look: "danger" }],
    dismissLabel: i18n.t("discard.keep"),
  });
  return answer === true;
}

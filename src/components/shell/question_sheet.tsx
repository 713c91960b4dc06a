import { type ReactElement, useEffect } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard } from "react-native";
import { useStore } from "zustand";

import { Button } from "@/components/ui/buttons";
import { Sheet } from "@/components/ui/sheet";
import { Text } from "@/components/ui/text";
import { answerQuestion, questionStore } from "@/stores/ui/question_store";

function dismiss(): void {
  answerQuestion(null);
}

export function QuestionSheet(): ReactElement | null {
  const { t } = useTranslation();
  const asked = useStore(questionStore, (state) => state.asked);
  useEffect(() => {
    if (asked) Keyboard.dismiss();
  }, [asked]);
  if (!asked) return null;

  const { title, message, choices = [], dismissLabel } = asked;
  return (
    <Sheet title={title} onDismiss={dismiss}>
      {message !== undefined && <Text centered>{message}</Text>}
      {choices.map(({ answer, ...button }) => (
        <Button key={button.label} {...button} onPress={() => answerQuestion(answer)} />
      ))}
      <Button
        look={choices.length > 0 ? "plain" : "primary"}
        label={dismissLabel ?? t(choices.length > 0 ? "common.cancel" : "common.ok")}
        onPress={dismiss}
      />
    </Sheet>
  );
}

import type { ReactElement, Ref } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Card, Column, Row } from "@/components/ui/stacks";
import { Text } from "@/components/ui/text";
import type { ReadingView } from "@/core/notes/reading_view";
import { GUTTER } from "@/theme/metrics";

import { BodyLine } from "./body_line";
import { InlineText } from "./inline_text";

interface NoteBodyProps {
  noteId: string;
  view: ReadingView;
  words: readonly string[];
  /** The line to hand to `markedRef`, so that the screen can scroll to it. */
  markedIndex: number | undefined;
  markedRef: Ref<View>;
  onAdd(headingIndex: number): void;
}

export function NoteBody({
  noteId,
  view,
  words,
  markedIndex,
  markedRef,
  onAdd,
}: NoteBodyProps): ReactElement | null {
  const { t } = useTranslation();
  const { keyPoints, sections } = view;
  if (keyPoints.length + sections.length === 0) return null;
  return (
    <Column testID="note-body" gap={10}>
      {keyPoints.length > 0 && (
        <Card testID="note-key-point" padding={GUTTER} gap={6} backgroundColor="$accentSoft">
          <Row gap={6}>
            <Icon name="key" color="onAccentSoft" size={16} />
            <Text variant="caption" color="onAccentSoft" bold>
              {t("note.keyPoint")}
            </Text>
          </Row>
          {keyPoints.map((source, index) => (
            <InlineText
              key={index}
              source={source}
              words={words}
              variant="title"
              color="onAccentSoft"
            />
          ))}
        </Card>
      )}
      {sections.map(({ takesLines, lines }, sectionIndex) => (
        <Card
          key={sectionIndex}
          paddingHorizontal={GUTTER}
          paddingTop={takesLines ? 2 : 10}
          paddingBottom={takesLines && lines.length === 1 ? 2 : 10}
        >
          {lines.map(({ index, source }, place) => {
            const line = (
              <BodyLine
                key={index}
                noteId={noteId}
                index={index}
                source={source}
                words={words}
                onAdd={takesLines && place === 0 ? onAdd : undefined}
              />
            );
            return index === markedIndex ? (
              <View key={index} ref={markedRef} collapsable={false}>
                {line}
              </View>
            ) : (
              line
            );
          })}
        </Card>
      ))}
    </Column>
  );
}

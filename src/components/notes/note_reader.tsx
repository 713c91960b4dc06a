import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, View } from "react-native";
import { useStore } from "zustand";

import { PhotoGrid } from "@/components/photos/photo_grid";
import { Button } from "@/components/ui/buttons";
import { Screen } from "@/components/ui/screen";
import { Column, Row } from "@/components/ui/stacks";
import { Tap } from "@/components/ui/tap";
import { Highlighted, Span, Text } from "@/components/ui/text";
import { KEYBOARD_SCROLLABLE } from "@/config/keyboard_focus";
import type { Note } from "@/core/notebook/records";
import { givenTitle } from "@/core/notes/note_summary";
import type { Progress } from "@/core/notes/practice";
import { firstMatch, readingView } from "@/core/notes/reading_view";
import { highlighted } from "@/core/search/row_text";
import { useCategoryName } from "@/hooks/labels/use_labels";
import { useAppNavigation, useCloseWhen } from "@/hooks/navigation/use_app_navigation";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { useScrollToMatch } from "@/hooks/notes/use_scroll_to_match";
import { formatDate } from "@/i18n/formats";
import { currentNotebook } from "@/stores/notebook/notebook_store";
import { openLink, startNextPractice } from "@/stores/notes/note_actions";
import { connectionStore, previews } from "@/stores/previews/preview_store";
import { GUTTER } from "@/theme/metrics";

import { AddLineSheet } from "./add_line_sheet";
import { LinkCard } from "./link_card";
import { NoteBody } from "./note_body";
import { NoteHeader } from "./note_header";

const DOUBLE_TAP_MS = 400;
const NO_WORDS: readonly string[] = [];

const styles = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingBottom: GUTTER, gap: 10 },
  action: { flexGrow: 1, flexShrink: 1, paddingHorizontal: 8 },
});

function NoteTitle({
  note,
  words,
  progress,
}: {
  note: Note;
  words: readonly string[];
  progress: Progress | null;
}): ReactElement {
  const { t } = useTranslation();
  const category = useCategoryName(note.categoryId);
  const title = givenTitle(note);
  return (
    <Column gap={2} paddingHorizontal={4} paddingBottom={2}>
      {title !== "" && (
        <Text variant="title" role="heading" selectable numberOfLines={note.title ? undefined : 3}>
          <Highlighted stretches={highlighted(title, words)} />
        </Text>
      )}
      <Row gap={12} justifyContent="space-between">
        <Text variant="callout" color="muted" role={title ? undefined : "heading"}>
          <Span bold color="accent">
            {category}
          </Span>
          {` · ${formatDate(new Date(note.updatedAt), "day", t("languageCode"))}`}
        </Text>
        {progress && (
          <Text
            variant="headline"
            color="accent"
            testID="note-progress"
            accessibilityLabel={t("notes.progress", { ...progress })}
            style={{ flexShrink: 0 }}
          >
            {progress.done}/{progress.total}
          </Text>
        )}
      </Row>
    </Column>
  );
}

function OpenNote({ note, words }: { note: Note; words: readonly string[] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isOnline = useStore(connectionStore, (state) => state.isOnline);
  const [adding, setAdding] = useState<{ headingIndex: number | null } | null>(null);
  const { id, url, preview } = note;
  const view = readingView(note.body);
  const match = firstMatch(view, words);
  const { scroller, content, line, onLayout } = useScrollToMatch(match?.depth ?? 0);

  useEffect(() => {
    if (isOnline) void previews().load(id);
  }, [id, isOnline]);
  // A draft put aside after a crash comes first: a line added here would replace it.
  useEffect(() => {
    if (navigation.isFocused() && currentNotebook().noteDrafts.get(id))
      navigation.push("NoteEditor", { id });
  }, [id, navigation]);

  const addUnder = (headingIndex: number | null): void => setAdding({ headingIndex });
  const practiseAgain = (): void => {
    // The new note has this button in the same place, where a double tap would land.
    if (Math.abs(Date.now() - Date.parse(note.createdAt)) < DOUBLE_TAP_MS) return;
    const next = startNextPractice(note);
    navigation.push(next.isSaved ? "NoteDetail" : "NoteEditor", { id: next.id });
  };
  return (
    <Screen>
      <NoteHeader note={note} />
      <ScrollView ref={scroller} tabIndex={KEYBOARD_SCROLLABLE}>
        <View ref={content} collapsable={false} style={styles.content} onLayout={onLayout}>
          <NoteTitle note={note} words={words} progress={view.progress} />
          <NoteBody
            noteId={id}
            view={view}
            words={words}
            markedIndex={match?.index}
            markedRef={line}
            onAdd={addUnder}
          />
          <PhotoGrid note={note} />
          {url !== null && preview && (
            <Tap role="link" testID="note-link" onPress={() => openLink(url)}>
              <LinkCard
                preview={preview}
                words={words}
                footnote={isOnline ? undefined : t("link.offline")}
              />
            </Tap>
          )}
        </View>
      </ScrollView>
      <Row gap={8} flexWrap="wrap" paddingHorizontal={GUTTER} paddingVertical={10}>
        <Button
          inBar
          look="secondary"
          icon={view.progress ? undefined : "plus"}
          label={t("note.addLine")}
          testID="note-add-line"
          style={styles.action}
          onPress={() => addUnder(view.usualHeading)}
        />
        {view.progress && (
          <Button
            inBar
            icon="repeat"
            label={t("note.practiseAgain")}
            testID="note-practise-again"
            style={styles.action}
            onPress={practiseAgain}
          />
        )}
      </Row>
      {adding && (
        <AddLineSheet
          note={note}
          headingIndex={adding.headingIndex}
          onDone={() => setAdding(null)}
        />
      )}
    </Screen>
  );
}

export function NoteReader({
  id,
  words = NO_WORDS,
}: {
  id: string;
  words?: readonly string[];
}): ReactElement | null {
  const note = useNotebook((notebook) => notebook.notes.get(id));
  useCloseWhen(!note);
  return note ? <OpenNote note={note} words={words} /> : null;
}

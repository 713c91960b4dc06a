import { type ReactElement, memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/icon";
import { Cell, type CellPlace } from "@/components/ui/list";
import { Picture } from "@/components/ui/picture";
import { Tap } from "@/components/ui/tap";
import { Highlighted, Span, Text } from "@/components/ui/text";
import type { Note } from "@/core/notebook/records";
import { highlighted, rowText } from "@/core/search/row_text";
import { useCategoryName } from "@/hooks/labels/use_labels";
import { useNotebook } from "@/hooks/notebook/use_notebook";
import { formatShortDate } from "@/i18n/formats";
import { GUTTER } from "@/theme/metrics";
import { usePalette } from "@/theme/scheme_context";

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
    paddingHorizontal: GUTTER,
    paddingVertical: 12,
  },
  stacked: { flexDirection: "column-reverse", alignItems: "stretch" },
  words: { flexGrow: 1, flexShrink: 1, gap: 2 },
  thumbnail: {
    width: 76,
    height: 57,
    borderRadius: 8,
    alignItems: "center",
    justifyContent: "center",
  },
});

interface NoteRowProps extends CellPlace {
  note: Note;
  words: readonly string[];
  isCramped: boolean;
  onOpen(id: string): void;
}

function Thumbnail({ note }: { note: Note }): ReactElement | null {
  const frame = [styles.thumbnail, { backgroundColor: usePalette().accentSoft }];
  const photoPath = useNotebook((notebook) => notebook.photos.get(note.photoIds[0] ?? null)?.path);
  const path = note.preview?.thumbnailPath ?? photoPath;
  if (path) return <Picture path={path} style={frame} />;
  if (!note.preview) return null;
  return (
    <View style={frame}>
      <Icon name={note.preview.kind === "video" ? "play" : "link"} />
    </View>
  );
}

export const NoteRow = memo(function NoteRow({
  note,
  words,
  isCramped,
  onOpen,
  ...place
}: NoteRowProps): ReactElement {
  const { t } = useTranslation();
  const { accent } = usePalette();
  const category = useCategoryName(note.categoryId);
  const { title, snippet, progress } = rowText(note, words);
  const details = [
    progress && `${progress.done}/${progress.total}`,
    note.preview?.siteName,
    formatShortDate(new Date(note.updatedAt), t("languageCode")),
  ].filter(Boolean);
  return (
    <Cell {...place}>
      <Tap
        testID="note-row"
        style={[styles.row, isCramped && styles.stacked]}
        onPress={() => onOpen(note.id)}
      >
        <View style={styles.words}>
          <Text variant="headline" numberOfLines={isCramped ? 4 : 2}>
            {title.length > 0 ? (
              <Highlighted stretches={title} />
            ) : (
              t(note.photoIds.length > 0 ? "notes.photoOnly" : "notes.untitled")
            )}
          </Text>
          {snippet.length > 0 && (
            <Text variant="callout" numberOfLines={isCramped ? 4 : 2}>
              <Highlighted stretches={snippet} />
            </Text>
          )}
          <Text variant="caption" color="muted">
            <Span bold style={{ color: accent }}>
              {category}
            </Span>
            <Highlighted
              stretches={highlighted(` · ${details.join(" · ")}`, note.preview ? words : [])}
            />
          </Text>
        </View>
        <Thumbnail note={note} />
      </Tap>
    </Cell>
  );
});
